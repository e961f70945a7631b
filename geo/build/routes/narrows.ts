import type { Spot } from '../../routing/mesh/mesh';
import { gapM, lineLengthM, type Xy } from '../../routing/mesh/plane';
import { lineRoundShore, type Terrain } from '../../routing/mesh/terrain';
import type { Way } from './weave';

const TOWN_RADIUS_M = 2500;
const MAX_SPAN_M = 140;
const MIN_DETOUR_M = 4000;
/** The search zigzags through large triangles, so it needs far more than the detour itself. */
const SEARCH_LIMIT_M = 20_000;
const MIN_SPACING_M = 1000;

/**
 * A bridge over each narrow inlet or river mouth by a town that is a long way round. No list has
 * all such bridges, and without them a quay across the street is miles away. None opens an island.
 */
export function bridgeNarrows(terrain: Terrain, towns: Xy[]): Way[] {
  const { mesh } = terrain;

  function isLongWayRound(from: Spot, to: Spot): boolean {
    if (mesh.bodyOf(from.triangle) !== mesh.bodyOf(to.triangle)) return false;
    const line = lineRoundShore(terrain, from, to, SEARCH_LIMIT_M);
    return !line || lineLengthM(line) > MIN_DETOUR_M;
  }

  const spans = towns
    .flatMap(town => mesh.shoreSpots(town, TOWN_RADIUS_M, 'land'))
    .flatMap(from => {
      const to = mesh.shoreSpots(from, MAX_SPAN_M, 'land').find(spot => isLongWayRound(from, spot));
      return to ? { from, to, lengthM: gapM(from, to) } : [];
    });

  const bridges: Way[] = [];
  for (const { from, to } of spans.sort((a, b) => a.lengthM - b.lengthM)) {
    if (bridges.some(({ line }) => gapM(line[0]!, from) < MIN_SPACING_M)) continue;
    bridges.push({ kind: 'bridge', line: [from, to] });
  }
  return bridges;
}
