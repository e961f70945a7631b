import createGraph from 'ngraph.graph';
import { nba } from 'ngraph.path';
import { gapM, type Xy } from '@geo/routing/mesh/plane';
import { bendAt, fastestPace, lastBendOf, type StreetGraph } from '@geo/routing/street/graph';

/** ngraph.path's quickest finder on our graph. It gives the states from one to another, or none. */
export function peerRouter(graph: StreetGraph): (from: number, to: number) => number[] {
  const { stateLane, firstTurn, turnTarget, turnCostS, laneSeconds } = graph;
  const peer = createGraph<Xy, number>();
  stateLane.forEach((lane, state) => peer.addNode(state, bendAt(graph, lastBendOf(graph, lane))));
  stateLane.forEach((_, state) => {
    for (let turn = firstTurn[state]!; turn < firstTurn[state + 1]!; turn++) {
      const next = turnTarget[turn]!;
      peer.addLink(state, next, turnCostS[turn]! + laneSeconds[stateLane[next]!]!);
    }
  });

  const pace = fastestPace(graph);
  const finder = nba<Xy, number>(peer, {
    oriented: true,
    distance: (_from, _to, link) => link.data,
    heuristic: (from, to) => pace * gapM(from.data, to.data),
  });
  return (from, to) =>
    finder
      .find(from, to)
      .map(node => Number(node.id))
      .reverse();
}
