import { contains, type Area } from '@geo/mapPack';
import { edgeOf, type Turns } from '@geo/routing/street/graph';
import type { Layout } from './edges';

/** With this much lane, streets that are cut off from the rest are a town of their own. */
const OWN_NETWORK_M = 40_000;

/**
 * For each edge, the number of the network in which a car can both reach it and leave it. Scraps
 * get 0: a yard behind a barrier, or a street that joins the rest only outside the extract.
 */
export function findNetworks(layout: Layout, turns: Turns, areas: Area[]): Uint16Array {
  const components = strongComponents(turns);
  const lengthsM = new Float64Array(components.length);
  const sizes = new Uint32Array(components.length);
  components.forEach((component, state) => {
    lengthsM[component]! += layout.edge(turns.stateLane[state]!).lengthM;
    sizes[component]!++;
  });
  const circuitM = (component: number) => (sizes[component]! > 1 ? lengthsM[component]! : 0);

  const largest = new Map<Area, number>();
  components.forEach((component, state) => {
    for (const area of areas) {
      const best = largest.get(area);
      if (circuitM(component) <= (best === undefined ? 0 : circuitM(best))) continue;
      if (contains(area.bounds, layout.pointOn(turns.stateLane[state]!, 0)))
        largest.set(area, component);
    }
  });

  const kept = new Set(largest.values());
  const numbers = new Map<number, number>();
  const networks = new Uint16Array(layout.edges.length);
  components.forEach((component, state) => {
    if (!kept.has(component) && circuitM(component) < OWN_NETWORK_M) return;
    if (!numbers.has(component)) numbers.set(component, numbers.size + 1);
    networks[edgeOf(turns.stateLane[state]!)] = numbers.get(component)!;
  });
  return networks;
}

/** Tarjan's algorithm without recursion. A component is named by one of its states. */
function strongComponents({ firstTurn, turnTarget, stateLane }: Turns): Int32Array {
  const count = stateLane.length;
  const components = new Int32Array(count).fill(-1);
  const order = new Uint32Array(count);
  const lowest = new Uint32Array(count);
  const nextTurn = firstTurn.slice();
  const [trail, unplaced]: [number[], number[]] = [[], []];
  let visited = 0;

  function enter(state: number): void {
    order[state] = lowest[state] = ++visited;
    trail.push(state);
    unplaced.push(state);
  }

  function leave(state: number): void {
    trail.pop();
    const parent = trail.at(-1) ?? state;
    lowest[parent] = Math.min(lowest[parent]!, lowest[state]!);
    if (lowest[state] !== order[state]) return;
    while (components[state]! < 0) components[unplaced.pop()!] = state;
  }

  for (let root = 0; root < count; root++) {
    if (order[root] === 0) enter(root);
    while (trail.length > 0) {
      const state = trail.at(-1)!;
      if (nextTurn[state] === firstTurn[state + 1]) {
        leave(state);
        continue;
      }
      const next = turnTarget[nextTurn[state]!++]!;
      if (order[next] === 0) enter(next);
      else if (components[next]! < 0) lowest[state] = Math.min(lowest[state]!, order[next]!);
    }
  }
  return components;
}
