import type { Position } from 'geojson';
import { between, distanceM } from '@domain/shared/geometry';
import { LONGEST_STRAIGHT_M, side, toXy, type Xy } from '../../routing/mesh/plane';
import type { Surfaces } from '../terrain';
import type { Lattice } from './lattice';

/** Going round a smaller lake is part of any road's ordinary winding. */
const SMALLEST_WATER_M2 = 25_000_000;

/** Long legs are cut up first, or they would bend away from where the source has them. */
export function projected(positions: Position[]): Xy[] {
  const points = positions.map(([lng, lat]) => ({ lat: lat!, lng: lng! }));
  const line: Xy[] = [];
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    const legs = Math.ceil(distanceM(from, to) / LONGEST_STRAIGHT_M);
    for (let leg = 1; leg < legs; leg++) line.push(toXy(between(from, to, leg / legs)));
    line.push(toXy(to));
  });
  return line;
}

/** The closed shorelines of the large waters in and around Norway, and of their islands. */
export function shoresOf(waters: Surfaces[], lattice: Lattice): Xy[][] {
  const isNear = (ring: Xy[]) => ring.some(lattice.covers);
  return waters
    .flatMap(water => water.features)
    .flatMap(({ geometry }) => {
      const [outline = [], ...islands] = geometry.coordinates;
      const shore = projected(outline);
      if (areaM2(shore) < SMALLEST_WATER_M2 || !isNear(shore)) return [];
      return [shore, ...islands.map(projected).filter(isNear)];
    });
}

function areaM2(ring: Xy[]): number {
  const doubled = ring.reduce((sum, to, at) => sum + side(ring[0]!, ring.at(at - 1)!, to), 0);
  return Math.abs(doubled) / 2;
}
