import type { Xy } from '../mesh/plane';

/**
 * The search moves from state to state. A state is a lane, or a lane together with how the car
 * came there, where a turn restriction depends on that. The first states are the plain lanes.
 */
export interface Turns {
  stateLane: Uint32Array;
  /** The legal turns at the end of state `s` are those from `firstTurn[s]` to `firstTurn[s + 1]`. */
  firstTurn: Uint32Array;
  turnTarget: Uint32Array;
  turnDelayS: Uint16Array;
  /** What the turn counts for when choosing the route: its delay, or more. */
  turnCostS: Uint16Array;
}

/** An edge is a street between two junctions. Lane `2e` runs along edge `e`, and `2e + 1` back. */
export interface StreetGraph extends Turns {
  /** x and y of each point of each edge, from `firstBend[e]` to `firstBend[e + 1]`. */
  bends: Float32Array;
  firstBend: Uint32Array;
  /** A Flatbush of the edges. */
  edgeIndex: Uint8Array;
  edgeLengthM: Float32Array;
  edgeFlags: Uint8Array;
  /** Edges of one number can all be reached from each other. 0 is in no such network. */
  edgeNetwork: Uint16Array;
  /** Infinity for a lane that is closed to cars. */
  laneSeconds: Float32Array;
  /** The lanes, open or closed, at whose end a road passes out of the data. */
  gateLanes: Uint32Array;
}

export const EDGE = { canStop: 1, isMain: 2 };

export const edgeOf = (lane: number): number => lane >> 1;
export const reverseOf = (lane: number): number => lane ^ 1;
export const isBackward = (lane: number): boolean => (lane & 1) === 1;

export function bendAt({ bends }: StreetGraph, bend: number): Xy {
  return { x: bends[2 * bend]!, y: bends[2 * bend + 1]! };
}

export function lastBendOf({ firstBend }: StreetGraph, lane: number): number {
  return isBackward(lane) ? firstBend[edgeOf(lane)]! : firstBend[edgeOf(lane) + 1]! - 1;
}

export function lineOf(graph: StreetGraph, lane: number): Xy[] {
  const edge = edgeOf(lane);
  const line: Xy[] = [];
  for (let bend = graph.firstBend[edge]!; bend < graph.firstBend[edge + 1]!; bend++) {
    line.push(bendAt(graph, bend));
  }
  return isBackward(lane) ? line.reverse() : line;
}

/** The fewest seconds that a metre on the plane takes anywhere in the graph. */
export function fastestPace({ laneSeconds, edgeLengthM }: StreetGraph): number {
  let pace = Infinity;
  for (let lane = 0; lane < laneSeconds.length; lane++) {
    const lengthM = edgeLengthM[edgeOf(lane)]!;
    if (lengthM > 0) pace = Math.min(pace, laneSeconds[lane]! / lengthM);
  }
  return 0.99 * pace; // The plane's metres are slightly off.
}
