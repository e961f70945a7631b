import { join } from 'node:path';
import { readArrays } from '../../storage/arrayFiles';
import { Mesh, type MeshArrays, type Spot } from './mesh';
import { Network, type NetworkArrays } from './network';
import { tighten } from './tighten';

export interface Terrain {
  mesh: Mesh;
  network: Network;
}

export function routingDir(packDir: string, part: 'mesh' | 'network' | 'driving'): string {
  return join(packDir, 'server', 'routing', part);
}

export function openTerrain(packDir: string): Terrain {
  return {
    mesh: new Mesh(readArrays<MeshArrays>(routingDir(packDir, 'mesh'))),
    network: new Network(readArrays<NetworkArrays>(routingDir(packDir, 'network'))),
  };
}

/** The short way between two spots that never crosses the shore, or null when there is none. */
export function lineRoundShore(
  { mesh, network }: Terrain,
  from: Spot,
  to: Spot,
  searchLimitM = Infinity,
): Spot[] | null {
  if (mesh.bodyOf(from.triangle) !== mesh.bodyOf(to.triangle)) return null;
  if (mesh.sightLine(from, to)) return [from, to];
  const zigzag = network
    .cheapest(from, to, { by: 'open', costLimit: searchLimitM })
    ?.map(step => step.spot);
  return zigzag ? tighten(mesh, zigzag) : null;
}
