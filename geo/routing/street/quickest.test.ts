import fc from 'fast-check';
import { expect, it } from 'vitest';
import { packOf } from '../../../test/osm/pack';
import { peerRouter } from '../../../test/osm/peer';
import { gridTown } from '../../../test/osm/town';
import { areaFiles } from '../../storage/areaFiles';
import { readArrays } from '../../storage/arrayFiles';
import { driveFinder } from './quickest';

it('finds a drive as quick as ngraph.path does, between any two streets of a network', () => {
  const graph = readArrays(areaFiles(packOf(gridTown(400, 1814).toPbf()).packDir).graph);
  const [findDrive, peer] = [driveFinder(graph), peerRouter(graph)];
  const seconds = state => graph.laneSeconds[graph.stateLane[state]];
  const lanesOf = edge => [2 * edge, 2 * edge + 1].filter(lane => seconds(lane) < Infinity);

  /** From the middle of the first lane to the middle of the last. NaN for an illegal turn. */
  function costOf(states) {
    if (states.length === 0) return Infinity;
    return states.slice(1).reduce((sum, next, at) => {
      const turn = graph.turnTarget.indexOf(next, graph.firstTurn[states[at]]);
      const isLegal = turn >= 0 && turn < graph.firstTurn[states[at] + 1];
      return (
        sum + (isLegal ? graph.turnCostS[turn] : NaN) + (seconds(states[at]) + seconds(next)) / 2
      );
    }, 0);
  }

  const edge = fc.constantFrom(
    ...[...graph.edgeNetwork.keys()].filter(at => graph.edgeNetwork[at]),
  );
  fc.assert(
    fc.property(edge, edge, (from, to) => {
      fc.pre(from !== to);
      const [start, end] = [from, to].map(one => {
        const bend = 2 * (graph.firstBend[one] + 1);
        return [{ edge: one, share: 0.5, x: graph.bends[bend], y: graph.bends[bend + 1] }];
      });
      const best = Math.min(
        ...lanesOf(from).flatMap(a => lanesOf(to).map(b => costOf(peer(a, b)))),
      );
      expect(costOf(findDrive(start, end).states)).toBeCloseTo(best, 2);
    }),
    { seed: 1905, numRuns: 200, unbiased: true },
  );
});
