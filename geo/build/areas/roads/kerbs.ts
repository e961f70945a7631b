import { EDGE, edgeOf, LANE, reverseOf } from '@geo/routing/street/graph';
import type { TrafficRules } from '@geo/routing/street/trafficRules';
import { UnionFind } from '../unionFind';
import type { Layout } from './layout';
import type { RoadSurvey } from './survey';

/** A fenced quay has less road than this. */
const MAX_QUAY_ROAD_M = 5000;

/** Sets `hasKerb` on both lanes of each edge where a trip by the vehicle of `rules` may end. */
export function markKerbs(
  survey: RoadSurvey,
  layout: Layout,
  rules: TrafficRules,
  edgeNetwork: Uint16Array,
): void {
  const isOnFencedQuay = createFencedQuayTest(survey, layout, rules);
  for (let lane = 0; lane < layout.laneCount; lane++) {
    const edge = edgeOf(lane);
    if (edgeNetwork[edge] === 0 || !layout.getRoad(lane).rules.canStop) continue;
    if (!isOnFencedQuay(edge)) rules.laneFlags[lane]! |= LANE.hasKerb;
  }
}

/**
 * Roads behind a gate can be in the network by way of a ferry. A rider who can walk to them from
 * a larger set of roads is set down at the gate, and not shipped round to its other side.
 */
function createFencedQuayTest(
  survey: RoadSurvey,
  layout: Layout,
  { topology, laneFlags }: TrafficRules,
): (edge: number) => boolean {
  const { edgeFlags, edgeLengthM, laneEndNode } = topology.graph;
  const isRoad = (lane: number) =>
    !(edgeFlags[edgeOf(lane)]! & EDGE.isFerry) &&
    !(laneFlags[lane]! & laneFlags[reverseOf(lane)]! & LANE.isClosed);

  const drivable = new UnionFind(edgeLengthM.length);
  const edgeAtNode = new Int32Array(layout.sourceNodes.length).fill(-1);
  laneEndNode.forEach((node, lane) => {
    if (!isRoad(lane) || laneFlags[lane]! & LANE.isExitClosed) return;
    if (edgeAtNode[node]! >= 0) drivable.union(edgeAtNode[node]!, edgeOf(lane));
    edgeAtNode[node] = edgeOf(lane);
  });

  const walkable = survey.getWalkableSets();
  const getWalkableSet = (edge: number) => walkable.findRoot(layout.getSourceEndNode(2 * edge));
  const drivableM = new Float64Array(edgeLengthM.length);
  const largestDrivableM = new Map<number, number>();
  edgeLengthM.forEach((lengthM, edge) => {
    if (!isRoad(2 * edge)) return;
    const totalM = (drivableM[drivable.findRoot(edge)]! += lengthM);
    const set = getWalkableSet(edge);
    if (totalM > (largestDrivableM.get(set) ?? 0)) largestDrivableM.set(set, totalM);
  });

  return edge => {
    const totalM = drivableM[drivable.findRoot(edge)]!;
    return totalM < MAX_QUAY_ROAD_M && totalM < largestDrivableM.get(getWalkableSet(edge))!;
  };
}
