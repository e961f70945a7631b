import FlatQueue from 'flatqueue';
import type { Spot } from './mesh';
import type { Xy } from './plane';
import { DRIVING, WAY_KINDS, type WayKind } from './ways';

/**
 * The graph that both routers search. Its nodes are the middle of each mesh edge that is not
 * shore, and the points of the known roads. Nodes of one triangle reach each other over open
 * ground or water, at the cost of their distance. Roads and links are listed arcs.
 */
export interface NetworkArrays {
  /** x and y of each node. */
  places: Float64Array;
  /** For each node, the triangle it is in, and the one across its edge or else -1. */
  triangles: Int32Array;
  /** Triangle `t` has the nodes `members[firstMember[t]]` up to `members[firstMember[t + 1]]`. */
  firstMember: Uint32Array;
  members: Uint32Array;
  /** Node `n` has the arcs from `firstArc[n]` up to `firstArc[n + 1]`. */
  firstArc: Uint32Array;
  arcTargets: Uint32Array;
  arcCosts: Float32Array;
  /** Indexes into WAY_KINDS. */
  arcKinds: Uint8Array;
}

/** A spot on a route, and the kind of way that leads to it. */
export interface Step {
  spot: Spot;
  by: WayKind;
}

type ArcVisitor = (from: number, to: number, cost: number, kind: number) => void;

const OPEN = WAY_KINDS.indexOf('open');
const NONE = -1;
const LEAST_COST = Math.min(...Object.values(DRIVING).map(way => way.cost));

export class Network {
  readonly size: number;
  private readonly queue = new FlatQueue<number>();
  private readonly costs: Float64Array;
  private readonly previous: Int32Array;
  private readonly reachedBy: Uint8Array;
  /** Each search has new marks for reached and settled nodes, so none has to clear the arrays. */
  private readonly marks: Uint32Array;
  private lastMark = 0;

  constructor(readonly arrays: NetworkArrays) {
    this.size = arrays.places.length / 2;
    this.costs = new Float64Array(this.size);
    this.previous = new Int32Array(this.size);
    this.reachedBy = new Uint8Array(this.size);
    this.marks = new Uint32Array(this.size);
  }

  spotOf(node: number): Spot {
    const { places, triangles } = this.arrays;
    return { x: places[2 * node]!, y: places[2 * node + 1]!, triangle: triangles[2 * node]! };
  }

  nodesIn(triangle: number): Uint32Array {
    const { members, firstMember } = this.arrays;
    return members.subarray(firstMember[triangle], firstMember[triangle + 1]);
  }

  visitArcs(node: number, visit: ArcVisitor): void {
    const { places, triangles, firstMember, members, firstArc } = this.arrays;
    const x = places[2 * node]!;
    const y = places[2 * node + 1]!;
    for (let slot = 2 * node; slot < 2 * node + 2 && triangles[slot] !== NONE; slot++) {
      const triangle = triangles[slot]!;
      for (let at = firstMember[triangle]!; at < firstMember[triangle + 1]!; at++) {
        const other = members[at]!;
        if (other !== node) visit(node, other, this.distance(other, x, y), OPEN);
      }
    }
    for (let arc = firstArc[node]!; arc < firstArc[node + 1]!; arc++) {
      const { arcTargets, arcCosts, arcKinds } = this.arrays;
      visit(node, arcTargets[arc]!, arcCosts[arc]!, arcKinds[arc]!);
    }
  }

  /** A* search, over open ground or water alone, or by the known ways too. */
  cheapest(from: Spot, to: Spot, by: 'open' | 'any', costLimit = Infinity): Step[] | null {
    if (from.triangle === to.triangle) return this.steps(from, NONE, to);
    const { queue, costs, previous, reachedBy, marks } = this;
    const reached = ++this.lastMark;
    const settled = ++this.lastMark;
    const leastCost = by === 'open' ? 1 : LEAST_COST;
    const gapTo = (node: number, { x, y }: Xy) => this.distance(node, x, y);
    const relax: ArcVisitor = (source, node, arcCost, kind) => {
      if (kind !== OPEN && by === 'open') return;
      const cost = source === NONE ? arcCost : costs[source]! + arcCost;
      if (marks[node] === settled || (marks[node] === reached && costs[node]! <= cost)) return;
      marks[node] = reached;
      costs[node] = cost;
      previous[node] = source;
      reachedBy[node] = kind;
      queue.push(node, cost + leastCost * gapTo(node, to));
    };

    queue.clear();
    for (const node of this.nodesIn(from.triangle)) relax(NONE, node, gapTo(node, from), OPEN);
    let best = { node: NONE, cost: costLimit };
    while (queue.length > 0 && queue.peekValue()! < best.cost) {
      const node = queue.pop()!;
      if (marks[node] === settled) continue;
      marks[node] = settled;
      if (this.touches(node, to.triangle)) {
        const cost = costs[node]! + gapTo(node, to);
        if (cost < best.cost) best = { node, cost };
      }
      this.visitArcs(node, relax);
    }
    return best.node === NONE ? null : this.steps(from, best.node, to);
  }

  private steps(from: Spot, lastNode: number, to: Spot): Step[] {
    const steps: Step[] = [{ spot: to, by: 'open' }];
    for (let node = lastNode; node !== NONE; node = this.previous[node]!) {
      steps.push({ spot: this.spotOf(node), by: WAY_KINDS[this.reachedBy[node]!]! });
    }
    steps.push({ spot: from, by: 'open' });
    return steps.reverse();
  }

  private touches(node: number, triangle: number): boolean {
    const { triangles } = this.arrays;
    return triangles[2 * node] === triangle || triangles[2 * node + 1] === triangle;
  }

  private distance(node: number, x: number, y: number): number {
    const east = this.arrays.places[2 * node]! - x;
    const north = this.arrays.places[2 * node + 1]! - y;
    return Math.sqrt(east * east + north * north);
  }
}
