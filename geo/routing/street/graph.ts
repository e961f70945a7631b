import type { Xy } from '../mesh/plane';

/** An edge is a street between two nodes. Lane `2e` runs along edge `e`, and `2e + 1` back. */
export interface Geometry {
  laneEndNode: Uint32Array;
  /** x and y of each node. */
  nodePositions: Float32Array;
  /** Edge `e` has the bends from `firstBend[e]` up to `firstBend[e + 1]` between its nodes. */
  firstBend: Uint32Array;
  /** x and y of each bend, in `GRID_M` from the point before it. */
  bendOffsets: Int16Array;
  /** A Flatbush in which item `i` covers `EDGES_PER_BLOCK` edges from `i * EDGES_PER_BLOCK`. */
  blockIndex: Uint8Array;
  edgeLengthM: Float32Array;
  /** The direction in which each lane starts, in 256ths of a clockwise circle. */
  laneBearing: Uint8Array;
}

/**
 * A search moves from state to state. The first states are the plain lanes. The rest are
 * histories: a lane together with how the car came there, where a restriction depends on that.
 */
export interface Restrictions {
  historyLane: Uint32Array;
  /** Rows of four: a state, the next lane, and the state that follows for a car and for a taxi. */
  transitions: Int32Array;
}

export interface LaneGraph extends Geometry, Restrictions {
  /** `EDGE` bits. */
  edgeFlags: Uint8Array;
  /** From 0 for a trunk road to 6 for a service road. */
  edgeRank: Uint8Array;
  /** `LANE` bits of each lane, for an ordinary car and for a taxi. */
  carFlags: Uint8Array;
  taxiFlags: Uint8Array;
  /** Seconds per metre, traffic lights included. */
  lanePace: Float32Array;
  /** The season in which an edge, or the barrier at a node, is closed. Season 0 is never. */
  edgeSeason: Uint16Array;
  nodeSeason: Uint16Array;
  seasonDays: Uint8Array;
}

/** Nested cells of the graph. Cell 0 holds all the others. */
export interface Hierarchy {
  /** The smallest cell that holds each node. */
  nodeCell: Uint32Array;
  cellParent: Uint32Array;
  /** A best route needs an edge only if the route starts or ends in this cell. */
  edgeScope: Uint32Array;
}

export interface StreetGraph extends LaneGraph, Hierarchy {
  /** Edges of one number can all be reached from each other. 0 is in no such network. */
  edgeNetwork: Uint16Array;
  /** The lanes, open or closed, at whose end a road passes out of the data. */
  gateLanes: Uint32Array;
}

export const EDGE = { isMain: 1, isFerry: 2, canTurnRound: 4, isNamed: 8 };

export const LANE = {
  isClosed: 1,
  isLocal: 2,
  /** These two describe the barrier at the lane's end. */
  isExitClosed: 4,
  isExitLocal: 8,
  isDeadEnd: 16,
  /** A trip may start and end on its edge. */
  hasKerb: 32,
  /** Its edge or its end node has a season. */
  isSeasonal: 64,
  /** It has rows in `transitions`. */
  isRestricted: 128,
};

export const NO_STATE = -1;
export const GRID_M = 0.25;
export const EDGES_PER_BLOCK = 8;

export const edgeOf = (lane: number): number => lane >> 1;
export const reverseOf = (lane: number): number => lane ^ 1;
export const isBackward = (lane: number): boolean => (lane & 1) === 1;

export function getLaneEnd({ laneEndNode, nodePositions }: Geometry, lane: number): Xy {
  const node = laneEndNode[lane]!;
  return { x: nodePositions[2 * node]!, y: nodePositions[2 * node + 1]! };
}

export function getLaneLine(graph: Geometry, lane: number): Xy[] {
  const { firstBend, bendOffsets } = graph;
  const edge = edgeOf(lane);
  let { x, y } = getLaneEnd(graph, 2 * edge + 1);
  const line = [{ x, y }];
  for (let bend = firstBend[edge]!; bend < firstBend[edge + 1]!; bend++) {
    x += GRID_M * bendOffsets[2 * bend]!;
    y += GRID_M * bendOffsets[2 * bend + 1]!;
    line.push({ x, y });
  }
  line.push(getLaneEnd(graph, 2 * edge));
  return isBackward(lane) ? line.reverse() : line;
}

/** Links the lanes that start at each node into a circular list: each lane gives the next. */
export function linkSiblingLanes(laneEndNode: Uint32Array, nodeCount: number): Uint32Array {
  const siblings = new Uint32Array(laneEndNode.length);
  const firstLanes = new Int32Array(nodeCount).fill(-1);
  for (let lane = 0; lane < siblings.length; lane++) {
    const node = laneEndNode[reverseOf(lane)]!;
    const first = firstLanes[node]!;
    if (first < 0) {
      firstLanes[node] = siblings[lane] = lane;
    } else {
      siblings[lane] = siblings[first]!;
      siblings[first] = lane;
    }
  }
  return siblings;
}
