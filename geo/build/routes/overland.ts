import type { Spot } from '../../routing/mesh/mesh';
import { gapM, lineLengthM, subdivided } from '../../routing/mesh/plane';
import { lineRoundShore, type Terrain } from '../../routing/mesh/terrain';

/** How often a car can join or leave a road. */
const JUNCTION_EVERY_M = 1500;

/** A road between two spots that keeps to the land, or null when that takes a long detour. */
export function layRoad(terrain: Terrain, from: Spot, to: Spot): Spot[] | null {
  const longestM = 2 * gapM(from, to) + 1000;
  const line = lineRoundShore(terrain, from, to, 1.5 * longestM + 5000);
  if (!line || lineLengthM(line) > longestM) return null;
  return subdivided(line, JUNCTION_EVERY_M).flatMap(place => terrain.mesh.locate(place) ?? []);
}
