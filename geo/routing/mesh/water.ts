import { distanceM, pathLengthM, type Point } from '@domain/shared/geometry';
import type { Routers, Vessel } from '../../types';
import type { Mesh, Spot } from './mesh';
import { gapM, toPath, toXy, type Xy } from './plane';
import { sameBothWays } from './sameBothWays';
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

/** Where a boat can lie for a place. */
export function afloat(mesh: Mesh, place: Xy): Spot | null {
  return mesh.snap(place, FARTHEST_INLAND_M, 'water');
}

/** Positive on water and negative on land, up to `FARTHEST_INLAND_M` either way. */
export function measureOffshoreDistanceM(mesh: Mesh, point: Point): number {
  const spot = mesh.locate(toXy(point));
  if (!spot) return FARTHEST_INLAND_M;
  const [shore] = mesh.shoreSpots(spot, FARTHEST_INLAND_M, 'land');
  const awayM = shore ? gapM(spot, shore) : FARTHEST_INLAND_M;
  return mesh.isWet(spot.triangle) ? awayM : -awayM;
}

export function sailingLine(terrain: Terrain, from: Xy, to: Xy): Spot[] | null {
  const start = afloat(terrain.mesh, from);
  const end = afloat(terrain.mesh, to);
  return start && end && lineRoundShore(terrain, start, end);
}

function sailingTimeS(lengthM: number, vessel: Vessel): number {
  const { knots, castOffAndMoorS } = VESSELS[vessel];
  const slowM = Math.min(lengthM, 2 * HARBOUR.reachM);
  const underWayS = (slowM / HARBOUR.knots + (lengthM - slowM) / knots) / KNOT_MS;
  return Math.round(castOffAndMoorS + underWayS);
}

export function waterRouter(terrain: Terrain): Routers['water'] {
  const passage = sameBothWays((from, to) => {
    const line = sailingLine(terrain, toXy(from), toXy(to));
    return line && { path: toPath(from, distanceM(from, to) > 0 ? line : [], to) };
  });

  return (from, to, vessel) => {
    const path = passage(from, to)?.path;
    if (!path) return null;
    const lengthM = Math.ceil(pathLengthM(path));
    return { distanceM: lengthM, durationS: sailingTimeS(lengthM, vessel), estimated: false, path };
  };
}
