import FlatQueue from 'flatqueue';
import type { Xy } from '../mesh/plane';
import type { Hierarchy } from './graph';
import type { Topology, TrafficRules } from './trafficRules';

/** From any node, the rest of a route costs at least `offset + costPerM` times the way to here. */
export interface Goal extends Xy {
  costPerM: number;
  offset: number;
  /** The lanes on which a route may end. */
  lanes: number[];
}

const NO_GOAL: Goal = { x: 0, y: 0, costPerM: 0, offset: 0, lanes: [] };
const NONE = -1;

/**
 * A* over the states, on the edges whose scope is open. A state's cost is that of reaching the
 * start of its lane. Where a lane has only one way on, that is followed at once without queueing,
 * so a state can be taken again at a lower cost. The arrays are kept between searches.
 */
export class LaneSearch {
  readonly costs: Float64Array;
  readonly parents: Int32Array;
  /** 1 for each of the goal's lanes. */
  readonly isGoalLane: Uint8Array;
  private readonly queue = new FlatQueue<number>();
  /** `mark` for a waiting state or an open cell, and `mark + 1` for a state that has been taken. */
  private readonly stateMarks: Uint32Array;
  private readonly cellMarks: Uint32Array;
  private mark = 0;
  private goal = NO_GOAL;
  private unqueuedState = NONE;

  constructor(
    private readonly topology: Topology,
    private readonly hierarchy: Hierarchy,
  ) {
    this.costs = new Float64Array(topology.stateCount);
    this.parents = new Int32Array(topology.stateCount);
    this.isGoalLane = new Uint8Array(topology.laneCount);
    this.stateMarks = new Uint32Array(topology.stateCount);
    this.cellMarks = new Uint32Array(hierarchy.cellParent.length);
  }

  /** Starts a search in which only cell 0 is open. Without `goal`, it is Dijkstra's. */
  reset(goal = NO_GOAL): void {
    this.queue.clear();
    this.unqueuedState = NONE;
    this.mark += 2;
    this.cellMarks[0] = this.mark;
    for (const lane of this.goal.lanes) this.isGoalLane[lane] = 0;
    for (const lane of goal.lanes) this.isGoalLane[lane] = 1;
    this.goal = goal;
  }

  /** Opens every cell that holds the end of `lane`. */
  openCellsAt(lane: number): void {
    const { nodeCell, cellParent } = this.hierarchy;
    let cell = nodeCell[this.topology.graph.laneEndNode[lane]!]!;
    for (; cell !== 0; cell = cellParent[cell]!) this.cellMarks[cell] = this.mark;
  }

  /**
   * Reaches the states that follow `state`, given the cost at the end of its lane. `parent` is
   * `state` itself, or a negative number for a state that the search starts from.
   */
  expand(rules: TrafficRules, state: number, endCost: number, parent: number): void {
    const { topology, cellMarks, mark } = this;
    const { siblings } = topology;
    const { edgeScope } = this.hierarchy;
    const lane = topology.getLane(state);
    const back = lane ^ 1;

    let exitCount = 0;
    for (let next = siblings[back]!; next !== back; next = siblings[next]!) {
      if (cellMarks[edgeScope[next >> 1]!] === mark) exitCount++;
    }
    const mayTurnRound = parent < 0 || this.canUTurnHelp(rules, state, back);
    let next = back;
    do {
      const isCandidate = next === back ? mayTurnRound : cellMarks[edgeScope[next >> 1]!] === mark;
      const target = isCandidate ? rules.getNextState(state, lane, next) : NONE;
      if (target >= 0 && this.relax(target, endCost + rules.getTurnCost(lane, next), parent)) {
        if (exitCount === 1 && !mayTurnRound) this.unqueuedState = target;
        else this.queue.push(target, this.costs[target]! + this.estimateRemainingCost(lane));
      }
      next = siblings[next]!;
    } while (next !== back);
  }

  /** The next state to expand, or -1 when none can be on a route under `costLimit`. */
  takeNext(costLimit = Infinity): number {
    const { queue, stateMarks, mark } = this;
    let state = this.unqueuedState;
    this.unqueuedState = NONE;
    while (state === NONE || stateMarks[state] !== mark) {
      if (queue.length === 0 || queue.peekValue()! >= costLimit) return NONE;
      state = queue.pop()!;
    }
    stateMarks[state] = mark + 1;
    return state;
  }

  private relax(state: number, cost: number, parent: number): boolean {
    if (this.stateMarks[state]! >= this.mark && cost >= this.costs[state]!) return false;
    this.stateMarks[state] = this.mark;
    this.costs[state] = cost;
    this.parents[state] = parent;
    return true;
  }

  /** Going back to a node where the car could already take every turn gains nothing. */
  private canUTurnHelp(rules: TrafficRules, state: number, back: number): boolean {
    const previous = this.parents[state]!;
    return previous < 0 || this.isGoalLane[back] === 1 || !rules.allowsEveryTurn(previous);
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
