import Flatbush from 'flatbush';
import { gapM, towards, type Xy } from '../mesh/plane';
import { bendAt, EDGE, edgeOf, isBackward, lastBendOf, type StreetGraph } from './graph';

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
  kerbs(place: Xy, withinM: number): StreetSpot[];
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
  const index = Flatbush.from(graph.edgeIndex.buffer, graph.edgeIndex.byteOffset);
  const hasKerb = (edge: number) =>
    graph.edgeNetwork[edge] !== 0 && (graph.edgeFlags[edge]! & EDGE.canStop) !== 0;

  function within(place: Xy, reachM: number, wanted?: (edge: number) => boolean): StreetSpot[] {
    return index
      .search(place.x - reachM, place.y - reachM, place.x + reachM, place.y + reachM, wanted)
      .map(edge => nearestOn(graph, edge, place))
      .filter(spot => gapM(spot, place) <= reachM);
  }

  function kerbs(place: Xy, withinM: number, reachM = FIRST_LOOK_M): StreetSpot[] {
    const spots = within(place, Math.min(reachM, withinM), hasKerb);
    if (spots.length === 0 && reachM < withinM) return kerbs(place, withinM, 3 * reachM);
    const nearestM = Math.min(...spots.map(spot => gapM(spot, place)));
    return spots.filter(spot => gapM(spot, place) <= nearestM + SAME_CORNER_M);
  }

  return {
    kerbs,
    under: place => within(place, GPS_ERROR_M),
    gates: Array.from(graph.gateLanes, lane => endOf(graph, lane)),
  };
}

export function endOf(graph: StreetGraph, lane: number): StreetSpot {
  const { x, y } = bendAt(graph, lastBendOf(graph, lane));
  return { x, y, edge: edgeOf(lane), share: isBackward(lane) ? 0 : 1 };
}

function nearestOn(graph: StreetGraph, edge: number, place: Xy): StreetSpot {
  let from = bendAt(graph, graph.firstBend[edge]!);
  let nearest = { foot: from, alongM: 0 };
  let lengthM = 0;
  for (let bend = graph.firstBend[edge]! + 1; bend < graph.firstBend[edge + 1]!; bend++) {
    const to = bendAt(graph, bend);
    const legM = gapM(from, to);
    const along = (place.x - from.x) * (to.x - from.x) + (place.y - from.y) * (to.y - from.y);
    const share = Math.min(Math.max(along / (legM ** 2 || 1), 0), 1);
    const foot = towards(from, to, share);
    if (gapM(foot, place) < gapM(nearest.foot, place)) {
      nearest = { foot, alongM: lengthM + share * legM };
    }
    lengthM += legM;
    from = to;
  }
  return { x: nearest.foot.x, y: nearest.foot.y, edge, share: nearest.alongM / (lengthM || 1) };
}
