import type { Feature, FeatureCollection, LineString } from 'geojson';
import { toPoint } from '../../routing/mesh/plane';
import { openTerrain } from '../../routing/mesh/terrain';
import { WAY_KINDS, type WayKind } from '../../routing/mesh/ways';

type Properties = { kind: WayKind };

/** The roads, bridges, tunnels and ferries of a pack, just as its road router follows them. */
export function drawnWays(packDir: string): FeatureCollection<LineString, Properties> {
  const { network } = openTerrain(packDir);
  const { firstArc, arcTargets, arcKinds } = network.arrays;
  const features: Feature<LineString, Properties>[] = [];
  for (let node = 0; node < network.size; node++) {
    const [first, end] = [firstArc[node]!, firstArc[node + 1]!];
    if (first === end) continue;
    // The nodes of a way are numbered in a row.
    if (!arcTargets.subarray(first, end).includes(node - 1)) {
      const properties = { kind: WAY_KINDS[arcKinds[first]!]! };
      features.push({
        type: 'Feature',
        properties,
        geometry: { type: 'LineString', coordinates: [] },
      });
    }
    const { lat, lng } = toPoint(network.spotOf(node));
    features.at(-1)!.geometry.coordinates.push([lng, lat]);
  }
  return { type: 'FeatureCollection', features };
}
