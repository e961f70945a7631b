import { contains, type Area } from '@geo/mapPack';
import { toPoint } from '@geo/routing/mesh/plane';
import { edgeOf, getLaneEnd, NO_STATE, reverseOf } from '@geo/routing/street/graph';
import type { TrafficRules } from '@geo/routing/street/trafficRules';
import { grown } from '../box';

/** With this much lane, streets that are cut off from the rest are a town of their own. */
const OWN_NETWORK_M = 40_000;
/** A node on an area's edge can be rounded to just outside it. */
const ROUNDING_DEGREES = 1e-5;

/**
 * For each edge, the number of the network in which a vehicle can both reach it and leave it. Scraps
 * get 0: a yard behind a barrier, or a street that joins the rest only outside the extract.
 */
export function findNetworks(rules: TrafficRules, areas: Area[]): Uint16Array {
  const { topology } = rules;
  const { graph } = topology;
  const components = findStrongComponents(rules);
  const lengthsM = new Float64Array(components.length);
  const sizes = new Uint32Array(components.length);
  components.forEach((component, state) => {
    lengthsM[component]! += graph.edgeLengthM[edgeOf(topology.getLane(state))]!;
    sizes[component]!++;
  });
  const circuitM = (component: number) => (sizes[component]! > 1 ? lengthsM[component]! : 0);

  const largest = new Map<Area, number>();
  components.forEach((component, state) => {
    for (const area of areas) {
      const best = largest.get(area);
      if (circuitM(component) <= (best === undefined ? 0 : circuitM(best))) continue;
      const point = toPoint(getLaneEnd(graph, topology.getLane(state)));
      if (contains(grown(area.bounds, ROUNDING_DEGREES), point)) largest.set(area, component);
    }
  });

  const kept = new Set(largest.values());
  const numbers = new Map<number, number>();
  const networks = new Uint16Array(graph.edgeLengthM.length);
  components.forEach((component, state) => {
    if (!kept.has(component) && circuitM(component) < OWN_NETWORK_M) return;
    if (!numbers.has(component)) numbers.set(component, numbers.size + 1);
    networks[edgeOf(topology.getLane(state))] = numbers.get(component)!;
  });
  return networks;
}

/** Tarjan's algorithm without recursion. A component is named by one of its states. */
function findStrongComponents(rules: TrafficRules): Int32Array {
  const { topology } = rules;
  const count = topology.stateCount;
  const components = new Int32Array(count).fill(-1);
  const order = new Uint32Array(count);
  const lowest = new Uint32Array(count);
  /** The lane that each state tries next, or -1 when it has tried all. */
  const nextLanes = new Int32Array(count);
  const [trail, unplaced]: [number[], number[]] = [[], []];
  let visited = 0;

  function enter(state: number): void {
    order[state] = lowest[state] = ++visited;
    nextLanes[state] = reverseOf(topology.getLane(state));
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

  function takeNextTurn(state: number): number {
    const lane = topology.getLane(state);
    const next = nextLanes[state]!;
    const sibling = topology.siblings[next]!;
    nextLanes[state] = sibling === reverseOf(lane) ? -1 : sibling;
    return rules.getNextState(state, lane, next);
  }

  for (let root = 0; root < count; root++) {
    if (order[root] === 0) enter(root);
    while (trail.length > 0) {
      const state = trail.at(-1)!;
      if (nextLanes[state]! < 0) {
        leave(state);
        continue;
      }
      const next = takeNextTurn(state);
      if (next === NO_STATE) continue;
      if (order[next] === 0) enter(next);
      else if (components[next]! < 0) lowest[state] = Math.min(lowest[state]!, order[next]!);
    }
  }
  return components;
}
