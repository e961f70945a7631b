import fc from 'fast-check';
import { expect, it } from 'vitest';
import { packOf } from '../../../test/osm/pack';
import { createPeerRouter } from '../../../test/osm/peer';
import { gridTown } from '../../../test/osm/town';
import { areaFiles } from '../../storage/areaFiles';
import { readArrays } from '../../storage/arrayFiles';
import { toDayIndex } from '../calendar';
import { createDriveFinder } from './drives';
import { edgeOf, getLaneLine, type StreetGraph } from './graph';
import { Topology, TrafficRules, type Profile } from './trafficRules';

const graph = readArrays<StreetGraph>(areaFiles(packOf(gridTown(900, 1814).toPbf()).packDir).graph);
const topology = new Topology(graph);
const findDrive = createDriveFinder(topology, graph);
const states = Array.from({ length: topology.stateCount }, (_, state) => state);
const anyEdge = fc.nat(graph.edgeLengthM.length - 1);
const getMidpoint = (edge: number) => [{ edge, share: 0.5, ...getLaneLine(graph, 2 * edge)[1]! }];

it('limits some edges of the test town to their cells, and has histories in it', () => {
  expect(graph.edgeScope.filter(scope => scope !== 0).length).toBeGreaterThan(500);
  expect(graph.historyLane.length).toBeGreaterThan(5);
});

it.each<Profile>([
  { vehicle: 'car', dayIndex: toDayIndex(0, 15) },
  { vehicle: 'car', dayIndex: toDayIndex(6, 15) },
  { vehicle: 'taxi', dayIndex: toDayIndex(4, 15) },
  { vehicle: 'taxi' },
])('finds a drive as cheap as ngraph.path does on the whole graph, for %j', profile => {
  const rules = new TrafficRules(topology, profile);
  const findPeerCost = createPeerRouter(rules);
  const getHalfCost = (state: number) => rules.getLaneCost(topology.getLane(state)) / 2;

  fc.assert(
    fc.property(anyEdge, anyEdge, (from, to) => {
      fc.pre(from !== to);
      const ends = states.filter(state => edgeOf(topology.getLane(state)) === to);
      const peerCosts = [2 * from, 2 * from + 1].flatMap(start =>
        ends.map(end => getHalfCost(start) + findPeerCost(start, end) - getHalfCost(end)),
      );
      const drive = findDrive(rules, getMidpoint(from), getMidpoint(to));
      expect(drive?.cost ?? Infinity).toBeCloseTo(Math.min(...peerCosts), 2);
    }),
    { seed: 1905, numRuns: 100, unbiased: true },
  );
});
