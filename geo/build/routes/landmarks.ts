import FlatQueue from 'flatqueue';
import type { Network } from '../../routing/mesh/network';
import { toXy } from '../../routing/mesh/plane';
import type { Terrain } from '../../routing/mesh/terrain';

/** On the mainland's shore at its far ends: Svinesund, Lindesnes, Stad and Grense Jakobselv. */
const LANDMARKS = [
  { lat: 59.1, lng: 11.25 },
  { lat: 57.99, lng: 7.05 },
  { lat: 62.19, lng: 5.13 },
  { lat: 69.78, lng: 30.8 },
];
const MAX_SNAP_M = 5000;

/** `landmarkCosts` for the network. Land and water share no node, so one table serves both. */
export function measureLandmarkCosts({ mesh, network }: Terrain): Float32Array {
  const table = new Float32Array(LANDMARKS.length * network.size);
  LANDMARKS.forEach((point, landmark) => {
    const sources = (['land', 'water'] as const)
      .flatMap(side => mesh.snap(toXy(point), MAX_SNAP_M, side) ?? [])
      .flatMap(({ triangle }) => network.nodesIn(triangle)[0] ?? []);
    measureCostsFrom(network, sources).forEach((cost, node) => {
      if (cost < Infinity) table[node * LANDMARKS.length + landmark] = cost;
    });
  });
  return table;
}

/** Dijkstra's algorithm over the whole network. */
function measureCostsFrom(network: Network, sources: number[]): Float64Array {
  const costs = new Float64Array(network.size).fill(Infinity);
  const queue = new FlatQueue<number>();

  function relax(from: number, to: number, arcCost: number): void {
    if (costs[from]! + arcCost < costs[to]!) queue.push(to, (costs[to] = costs[from]! + arcCost));
  }

  for (const node of sources) queue.push(node, (costs[node] = 0));
  while (queue.length > 0) {
    const isCurrent = queue.peekValue() === costs[queue.peek()!];
    const node = queue.pop()!;
    if (isCurrent) network.visitArcs(node, relax);
  }
  return costs;
}
