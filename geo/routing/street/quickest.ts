import FlatQueue from 'flatqueue';
import { gapM } from '../mesh/plane';
import { fastestPace, lastBendOf, type StreetGraph } from './graph';
import type { StreetSpot } from './spots';

/** The states driven through, from a share of the first one's lane to a share of the last one's. */
export interface Drive {
  states: number[];
  startShare: number;
  endShare: number;
}

/** The quickest legal drive from any of the starts to any of the ends. */
export type DriveFinder = (starts: StreetSpot[], ends: StreetSpot[]) => Drive | null;

interface LaneSpot {
  lane: number;
  share: number;
  extraS: number;
}

const NONE = -1;

/** A* over the states. Its arrays are kept between searches, so a short trip touches little. */
export function driveFinder(graph: StreetGraph): DriveFinder {
  const { stateLane, firstTurn, turnTarget, turnCostS, laneSeconds } = graph;
  const pace = fastestPace(graph);
  const laneEnds = listLaneEnds(graph);
  /** The cost of getting to the end of each state. */
  const costs = new Float64Array(stateLane.length);
  const cameFrom = new Int32Array(stateLane.length);
  // These hold the number of the search that last marked them.
  const reachedIn = new Uint32Array(stateLane.length);
  const settledIn = new Uint32Array(stateLane.length);
  const hasEndIn = new Uint32Array(laneSeconds.length);
  const queue = new FlatQueue<number>();
  let searches = 0;

  const onOpenLanes = (spots: StreetSpot[]): LaneSpot[] =>
    spots
      .flatMap(({ edge, share, extraS = 0 }) => [
        { lane: 2 * edge, share, extraS },
        { lane: 2 * edge + 1, share: 1 - share, extraS },
      ])
      .filter(({ lane }) => laneSeconds[lane]! < Infinity);

  /** A first state's `cameFrom` tells, counting down from -1, which start it is. */
  function traceBack(last: number, starts: LaneSpot[], end: LaneSpot): Drive {
    const states = [end.lane];
    let state = last;
    for (; state >= 0; state = cameFrom[state]!) states.push(state);
    return {
      states: states.reverse(),
      startShare: starts[NONE - state]!.share,
      endShare: end.share,
    };
  }

  return (startSpots, endSpots) => {
    const [starts, ends] = [onOpenLanes(startSpots), onOpenLanes(endSpots)];
    if (ends.length === 0) return null;
    const search = ++searches;
    const { x, y, leastExtraS } = aimAt(endSpots, pace);
    let best: Drive | null = null;
    let bestCost = Infinity;

    function reach(state: number, lane: number, cost: number, from: number): void {
      if (reachedIn[state] === search && cost >= costs[state]!) return;
      reachedIn[state] = search;
      costs[state] = cost;
      cameFrom[state] = from;
      const east = laneEnds[2 * lane]! - x;
      const north = laneEnds[2 * lane + 1]! - y;
      queue.push(state, cost + pace * Math.sqrt(east * east + north * north) + leastExtraS);
    }

    /** Tries the ends on a lane that the car is on from `share`, having cost so much until then. */
    function arrive(lane: number, share: number, cost: number, drive: (end: LaneSpot) => Drive) {
      for (const end of ends) {
        if (end.lane !== lane || end.share < share) continue;
        const total = cost + (end.share - share) * laneSeconds[lane]! + end.extraS;
        if (total < bestCost) [best, bestCost] = [drive(end), total];
      }
    }

    function arriveFrom(state: number, lane: number, cost: number): void {
      arrive(lane, 0, cost, end => traceBack(state, starts, end));
    }

    queue.clear();
    for (const { lane } of ends) hasEndIn[lane] = search;
    starts.forEach(({ lane, share, extraS }, index) => {
      reach(lane, lane, extraS + (1 - share) * laneSeconds[lane]!, NONE - index);
      if (hasEndIn[lane] !== search) return;
      arrive(lane, share, extraS, end => ({
        states: [lane],
        startShare: share,
        endShare: end.share,
      }));
    });

    while (queue.length > 0 && queue.peekValue()! < bestCost) {
      const state = queue.pop()!;
      if (settledIn[state] === search) continue;
      settledIn[state] = search;
      for (let turn = firstTurn[state]!; turn < firstTurn[state + 1]!; turn++) {
        const next = turnTarget[turn]!;
        const lane = stateLane[next]!;
        const cost = costs[state]! + turnCostS[turn]!;
        if (hasEndIn[lane] === search) arriveFrom(state, lane, cost);
        reach(next, lane, cost + laneSeconds[lane]!, state);
      }
    }
    return best;
  };
}

/** x and y of the end of each lane, stored contiguously for the search's inner loop. */
function listLaneEnds(graph: StreetGraph): Float32Array {
  const coordinates = new Float32Array(2 * graph.laneSeconds.length);
  for (let lane = 0; lane < graph.laneSeconds.length; lane++) {
    const bend = lastBendOf(graph, lane);
    coordinates[2 * lane] = graph.bends[2 * bend]!;
    coordinates[2 * lane + 1] = graph.bends[2 * bend + 1]!;
  }
  return coordinates;
}

/**
 * The cheapest end, to steer by. From anywhere, no end costs less than the beeline to this one
 * plus `leastExtraS`.
 */
function aimAt(ends: StreetSpot[], pace: number): { x: number; y: number; leastExtraS: number } {
  const aim = ends.reduce((best, end) => ((end.extraS ?? 0) < (best.extraS ?? 0) ? end : best));
  const leastExtraS = ends.reduce(
    (least, end) => Math.min(least, (end.extraS ?? 0) - pace * gapM(end, aim)),
    Infinity,
  );
  return { x: aim.x, y: aim.y, leastExtraS };
}
