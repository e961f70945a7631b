import { addTo } from '../../groups';
import { gapM } from '../mesh/plane';
import { reverseOf, type Hierarchy, type LaneGraph } from './graph';
import { LaneSearch, type Goal } from './laneSearch';
import type { StreetSpot } from './spots';
import { DISTANCE_COST_S_PER_M, type Topology, type TrafficRules } from './trafficRules';

/** The lanes driven, from a share of the first one to a share of the last one. */
export interface Drive {
  lanes: number[];
  startShare: number;
  endShare: number;
  cost: number;
}

/** The legal drive of least cost from any of the starts to any of the ends. */
export type DriveFinder = (
  rules: TrafficRules,
  starts: StreetSpot[],
  ends: StreetSpot[],
) => Drive | null;

interface LaneSpot {
  lane: number;
  share: number;
  extraS: number;
}

export function createDriveFinder(topology: Topology, hierarchy: Hierarchy): DriveFinder {
  const search = new LaneSearch(topology, hierarchy);
  const minCostPerM = findMinCostPerM(topology.graph);

  /** A negative parent is the bitwise complement of an index into `starts`. */
  function traceDrive(lastState: number, starts: LaneSpot[]): Pick<Drive, 'lanes' | 'startShare'> {
    const lanes: number[] = [];
    let state = lastState;
    for (; state >= 0; state = search.parents[state]!) lanes.push(topology.getLane(state));
    const start = starts[~state]!;
    lanes.push(start.lane);
    return { lanes: lanes.reverse(), startShare: start.share };
  }

  return (rules, startSpots, endSpots) => {
    const [starts, ends] = [listLaneSpots(rules, startSpots), listLaneSpots(rules, endSpots)];
    if (starts.length === 0 || ends.length === 0) return null;
    const endsByLane = new Map<number, LaneSpot[]>();
    for (const end of ends) addTo(endsByLane, end.lane, end);

    search.reset(createGoal(endSpots, [...endsByLane.keys()], minCostPerM));
    for (const { lane } of starts) search.openCellsAt(lane);
    for (const { lane } of ends) search.openCellsAt(reverseOf(lane));
    starts.forEach(({ lane, share, extraS }, index) => {
      search.expand(rules, lane, extraS + (1 - share) * rules.getLaneCost(lane), ~index);
    });

    let best = findSingleLaneDrive(rules, starts, endsByLane);
    for (let state; (state = search.takeNext(best?.cost)) >= 0;) {
      const lane = topology.getLane(state);
      const startCost = search.costs[state]!;
      const laneCost = rules.getLaneCost(lane);
      search.expand(rules, state, startCost + laneCost, state);
      if (!search.isGoalLane[lane]) continue;
      for (const { share, extraS } of endsByLane.get(lane)!) {
        const cost = startCost + share * laneCost + extraS;
        if (!best || cost < best.cost)
          best = { ...traceDrive(state, starts), endShare: share, cost };
      }
    }
    return best;
  };
}

/** The least that a metre on the plane costs anywhere in the graph. */
export function findMinCostPerM({ lanePace }: LaneGraph): number {
  let pace = Infinity;
  for (let lane = 0; lane < lanePace.length; lane++) pace = Math.min(pace, lanePace[lane]!);
  return 0.98 * (pace + DISTANCE_COST_S_PER_M); // The plane's metres are slightly off.
}

function listLaneSpots(rules: TrafficRules, spots: StreetSpot[]): LaneSpot[] {
  return spots
    .flatMap(({ edge, share, extraS = 0 }) => [
      { lane: 2 * edge, share, extraS },
      { lane: 2 * edge + 1, share: 1 - share, extraS },
    ])
    .filter(({ lane }) => rules.isOpen(lane));
}

function findSingleLaneDrive(
  rules: TrafficRules,
  starts: LaneSpot[],
  endsByLane: Map<number, LaneSpot[]>,
): Drive | null {
  let best: Drive | null = null;
  for (const { lane, share, extraS } of starts) {
    for (const end of endsByLane.get(lane) ?? []) {
      const cost = extraS + (end.share - share) * rules.getLaneCost(lane) + end.extraS;
      if (end.share < share || (best && best.cost <= cost)) continue;
      best = { lanes: [lane], startShare: share, endShare: end.share, cost };
    }
  }
  return best;
}

/** Steers towards the cheapest end, with an offset that keeps the estimate low for the others. */
function createGoal(ends: StreetSpot[], lanes: number[], costPerM: number): Goal {
  const cheapest = ends.reduce((best, end) =>
    (end.extraS ?? 0) < (best.extraS ?? 0) ? end : best,
  );
  const offset = ends.reduce(
    (least, end) => Math.min(least, (end.extraS ?? 0) - costPerM * gapM(end, cheapest)),
    Infinity,
  );
  return { x: cheapest.x, y: cheapest.y, costPerM, offset, lanes };
}
