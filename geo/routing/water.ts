import { pathLengthM, type Point } from '../../domain/geometry';
import type { Routers, Vessel } from '../types';
import type { Spot } from './mesh';
import { toPath, toXy, type Xy } from './plane';
import { lineRoundShore, type Terrain } from './terrain';

/** The coarse shore leaves out docks and river mouths, so a quay can seem this far inland. */
const FARTHEST_INLAND_M = 2000;

const KNOT_MS = 1852 / 3600;
/** Harbours have a speed limit, taken to hold this far from each quay. */
const HARBOUR = { reachM: 300, knots: 5 };
const VESSELS: Record<Vessel, { knots: number; castOffAndMoorS: number }> = {
  boat: { knots: 20, castOffAndMoorS: 3 * 60 },
  yacht: { knots: 13, castOffAndMoorS: 8 * 60 },
};

export function sailingLine(terrain: Terrain, from: Xy, to: Xy): Spot[] | null {
  const start = terrain.mesh.snap(from, FARTHEST_INLAND_M, 'water');
  const end = terrain.mesh.snap(to, FARTHEST_INLAND_M, 'water');
  return start && end && lineRoundShore(terrain, start, end);
}

function sailingTimeS(distanceM: number, vessel: Vessel): number {
  const { knots, castOffAndMoorS } = VESSELS[vessel];
  const slowM = Math.min(distanceM, 2 * HARBOUR.reachM);
  const underWayS = (slowM / HARBOUR.knots + (distanceM - slowM) / knots) / KNOT_MS;
  return Math.round(castOffAndMoorS + underWayS);
}

export function waterRouter(terrain: Terrain): Routers['water'] {
  // A quote asks for the same trip by each kind of vessel.
  let last: { trip: string; path: Point[] | null } | undefined;

  return (from, to, vessel) => {
    const trip = [from.lat, from.lng, to.lat, to.lng].join();
    if (last?.trip !== trip) {
      const line = sailingLine(terrain, toXy(from), toXy(to));
      last = { trip, path: line && toPath(from, line, to) };
    }
    if (!last.path) return null;
    const distanceM = Math.ceil(pathLengthM(last.path));
    const durationS = sailingTimeS(distanceM, vessel);
    return { distanceM, durationS, estimated: false, path: [...last.path] };
  };
}
