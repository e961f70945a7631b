import FlatQueue from 'flatqueue';
import type { Xy } from '../mesh/plane';
import { NO_STATE, type Hierarchy } from './graph';
import type { Topology, TrafficRules } from './trafficRules';

/** From any node, the rest of a route costs at least `offset + costPerM` times the way to here. */
export interface Goal extends Xy {
  costPerM: number;
  offset: number;
}

const NO_GOAL: Goal = { x: 0, y: 0, costPerM: 0, offset: 0 };

/**
 * A* over the states, on the edges whose scope is open. A state's cost is that of reaching the
 * start of its lane. The arrays are kept between searches, so a short trip touches little.
 */
export class LaneSearch {
  readonly costs: Float64Array;
  readonly parents: Int32Array;
  private readonly queue = new FlatQueue<number>();
  /** `mark` for a reached state or an open cell, and `mark + 1` for a settled state. */
  private readonly stateMarks: Uint32Array;
  private readonly cellMarks: Uint32Array;
  private mark = 0;
  private goal = NO_GOAL;

  constructor(
    private readonly topology: Topology,
    private readonly hierarchy: Hierarchy,
  ) {
    this.costs = new Float64Array(topology.stateCount);
    this.parents = new Int32Array(topology.stateCount);
    this.stateMarks = new Uint32Array(topology.stateCount);
    this.cellMarks = new Uint32Array(hierarchy.cellParent.length);
  }

  /** Starts a search in which only cell 0 is open. Without `goal`, it is Dijkstra's. */
  reset(goal = NO_GOAL): void {
    this.queue.clear();
    this.mark += 2;
    this.cellMarks[0] = this.mark;
    this.goal = goal;
  }

  /** Opens every cell that holds the end of `lane`. */
  openCellsAt(lane: number): void {
    const { nodeCell, cellParent } = this.hierarchy;
    let cell = nodeCell[this.topology.graph.laneEndNode[lane]!]!;
    for (; cell !== 0; cell = cellParent[cell]!) this.cellMarks[cell] = this.mark;
  }

  /** Reaches the states that follow `state`, given the cost at the end of its lane. */
  expand(rules: TrafficRules, state: number, endCost: number, parent: number): void {
    const { topology, costs, parents, stateMarks, cellMarks, mark } = this;
    const { edgeScope } = this.hierarchy;
    const lane = topology.getLane(state);
    const remainingCost = this.estimateRemainingCost(lane);
    const back = lane ^ 1;
    let next = back;
    do {
      const isInScope = cellMarks[edgeScope[next >> 1]!] === mark;
      const target = isInScope ? rules.getNextState(state, lane, next) : -1;
      if (target >= 0 && stateMarks[target] !== mark + 1) {
        const cost = endCost + rules.getTurnCost(lane, next);
        if (stateMarks[target] !== mark || cost < costs[target]!) {
          stateMarks[target] = mark;
          costs[target] = cost;
          parents[target] = parent;
          this.queue.push(target, cost + remainingCost);
        }
      }
      next = topology.siblings[next]!;
    } while (next !== back);
  }

  /** The next state in order, or `NO_STATE` when none can be on a route under `costLimit`. */
  settleNext(costLimit = Infinity): number {
    const { queue, stateMarks, mark } = this;
    while (queue.length > 0 && queue.peekValue()! < costLimit) {
      const state = queue.pop()!;
      if (stateMarks[state] !== mark) continue;
      stateMarks[state] = mark + 1;
      return state;
    }
    return NO_STATE;
  }

  private estimateRemainingCost(lane: number): number {
    const { x, y, costPerM, offset } = this.goal;
    const { laneEndNode, nodePositions } = this.topology.graph;
    const node = laneEndNode[lane]!;
    const east = nodePositions[2 * node]! - x;
    const north = nodePositions[2 * node + 1]! - y;
    return offset + costPerM * Math.sqrt(east * east + north * north);
  }
}
