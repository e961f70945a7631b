import createGraph from 'ngraph.graph';
import { nba } from 'ngraph.path';
import { gapM, type Xy } from '@geo/routing/mesh/plane';
import { findMinCostPerM } from '@geo/routing/street/drives';
import { getLaneEnd, NO_STATE, reverseOf } from '@geo/routing/street/graph';
import type { TrafficRules } from '@geo/routing/street/trafficRules';

/**
 * ngraph.path's quickest finder on every state and turn of our graph. It gives the least cost from
 * the end of one state to the end of another, or Infinity.
 */
export function createPeerRouter(rules: TrafficRules): (from: number, to: number) => number {
  const { topology } = rules;
  const peer = createGraph<Xy, number>();
  for (let state = 0; state < topology.stateCount; state++) {
    const lane = topology.getLane(state);
    peer.addNode(state, getLaneEnd(topology.graph, lane));
    let next = reverseOf(lane);
    do {
      const target = rules.getNextState(state, lane, next);
      const cost = rules.getTurnCost(lane, next) + rules.getLaneCost(next);
      if (rules.isOpen(lane) && target !== NO_STATE) peer.addLink(state, target, cost);
      next = topology.siblings[next]!;
    } while (next !== reverseOf(lane));
  }

  const costPerM = findMinCostPerM(topology.graph);
  const finder = nba<Xy, number>(peer, {
    oriented: true,
    distance: (_from, _to, link) => link.data,
    heuristic: (from, to) => costPerM * gapM(from.data, to.data),
  });
  return (from, to) => {
    const [last, ...earlier] = finder.find(from, to).map(({ id }) => id);
    if (last === undefined) return Infinity;
    const getLinkCost = (state: typeof last, index: number) =>
      peer.getLink(state, earlier[index - 1] ?? last)!.data;
    return earlier.map(getLinkCost).reduce((sum, cost) => sum + cost, 0);
  };
}
