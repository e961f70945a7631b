import type { Spot } from '../../routing/mesh';
import { gapM, lineLengthM, subdivided, type Xy } from '../../routing/plane';
import { lineRoundShore, type Terrain } from '../../routing/terrain';
import type { Roads } from '../terrain';
import type { Lattice } from './lattice';
import { projected } from './shores';
import type { Way } from './weave';

/** How often a car can join or leave a road. */
const JUNCTION_EVERY_M = 1500;
/** The trunk roads are drawn for a world map, and stray this far into the fjords. */
const FARTHEST_ASTRAY_M = 2000;
/** How many points in a row may have strayed to the wrong shore. */
const MOST_SKIPPED = 4;

/** A road between two spots that keeps to the land, or null when that takes a long detour. */
export function layRoad(terrain: Terrain, from: Spot, to: Spot): Spot[] | null {
  const longestM = 2 * gapM(from, to) + 1000;
  const line = lineRoundShore(terrain, from, to, 1.5 * longestM + 5000);
  if (!line || lineLengthM(line) > longestM) return null;
  return subdivided(line, JUNCTION_EVERY_M).flatMap(place => terrain.mesh.locate(place) ?? []);
}

/** Moves the trunk roads ashore. They break at the water's edge, as only a link may cross it. */
export function trunkWays(terrain: Terrain, roads: Roads, lattice: Lattice): Way[] {
  return roads.features.flatMap(({ geometry, properties }) => {
    const kind = properties.kind === 'motorway' ? 'motorway' : 'trunk';
    const ashore = (place: Xy) =>
      lattice.covers(place) ? terrain.mesh.snap(place, FARTHEST_ASTRAY_M, 'land') : null;
    const spots = projected(geometry.coordinates).map(ashore);
    return joinUp(terrain, spots).map((line): Way => ({ kind, line }));
  });
}

function joinUp(terrain: Terrain, spots: (Spot | null)[]): Spot[][] {
  const lines: Spot[][] = [];
  for (let at = 0; at < spots.length; at++) {
    const first = spots[at];
    if (!first) continue;
    const line = [first];
    for (let next = at + 1; next <= at + 1 + MOST_SKIPPED; next++) {
      const to = spots[next];
      const leg = to && layRoad(terrain, line.at(-1)!, to);
      if (!leg) continue;
      line.push(...leg.slice(1));
      at = next;
    }
    if (line.length > 1) lines.push(line);
  }
  return lines;
}
