import Flatbush from 'flatbush';
import { gapM, towards, type Xy } from '../mesh/plane';
import {
  edgeOf,
  EDGES_PER_BLOCK,
  getLaneEnd,
  getLaneLine,
  isBackward,
  LANE,
  type Geometry,
  type StreetGraph,
} from './graph';
import type { TrafficRules } from './trafficRules';

/** A place on an edge. */
export interface StreetSpot extends Xy {
  edge: number;
  /** From 0 at the edge's start to 1 at its end. */
  share: number;
  /** What it costs to start or end a route here, where there is a choice. */
  extraS?: number;
}

export interface SpotFinder {
  /** The nearest place where a car can stop, get to and get away from. At a corner, each street. */
  kerbs(rules: TrafficRules, place: Xy, withinM: number): StreetSpot[];
  /** Every road that a moving car with this position may be on, motorways and tunnels too. */
  under(place: Xy): StreetSpot[];
  /** Where roads pass out of the data. */
  gates: StreetSpot[];
}

/** Most places have a street this near, which spares a wider search. */
const FIRST_LOOK_M = 50;
const SAME_CORNER_M = 0.5;
const GPS_ERROR_M = 25;

export function spotFinder(graph: StreetGraph): SpotFinder {
  const index = Flatbush.from(graph.blockIndex.buffer, graph.blockIndex.byteOffset);
  const edgeCount = graph.edgeLengthM.length;

  function findSpots(place: Xy, radiusM: number, filter: (edge: number) => boolean): StreetSpot[] {
    const { x, y } = place;
    const spots: StreetSpot[] = [];
    for (const block of index.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)) {
      const endEdge = Math.min((block + 1) * EDGES_PER_BLOCK, edgeCount);
      for (let edge = block * EDGES_PER_BLOCK; edge < endEdge; edge++) {
        const spot = filter(edge) && projectOntoEdge(graph, edge, place);
        if (spot && gapM(spot, place) <= radiusM) spots.push(spot);
      }
    }
    return spots;
  }

  function kerbs(rules: TrafficRules, place: Xy, withinM: number): StreetSpot[] {
    const hasKerb = (edge: number) =>
      (rules.laneFlags[2 * edge]! & LANE.hasKerb) !== 0 &&
      (rules.isOpen(2 * edge) || rules.isOpen(2 * edge + 1));
    for (let radiusM = FIRST_LOOK_M; ; radiusM *= 3) {
      const spots = findSpots(place, Math.min(radiusM, withinM), hasKerb);
      if (spots.length === 0 && radiusM < withinM) continue;
      const nearestM = spots.reduce((least, spot) => Math.min(least, gapM(spot, place)), Infinity);
      return spots.filter(spot => gapM(spot, place) <= nearestM + SAME_CORNER_M);
    }
  }

  return {
    kerbs,
    under: place => findSpots(place, GPS_ERROR_M, () => true),
    gates: Array.from(graph.gateLanes, lane => endOf(graph, lane)),
  };
}

export function endOf(graph: Geometry, lane: number): StreetSpot {
  const { x, y } = getLaneEnd(graph, lane);
  return { x, y, edge: edgeOf(lane), share: isBackward(lane) ? 0 : 1 };
}

function projectOntoEdge(graph: Geometry, edge: number, place: Xy): StreetSpot {
  const line = getLaneLine(graph, 2 * edge);
  let nearest = { foot: line[0]!, awayM: Infinity, alongM: 0 };
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const legM = gapM(from, to);
    const along = (place.x - from.x) * (to.x - from.x) + (place.y - from.y) * (to.y - from.y);
    const share = Math.min(Math.max(along / (legM ** 2 || 1), 0), 1);
    const foot = towards(from, to, share);
    const awayM = gapM(foot, place);
    if (awayM < nearest.awayM) nearest = { foot, awayM, alongM: lengthM + share * legM };
    lengthM += legM;
  }
  return { x: nearest.foot.x, y: nearest.foot.y, edge, share: nearest.alongM / (lengthM || 1) };
}
