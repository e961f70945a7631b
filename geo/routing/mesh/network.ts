import FlatQueue from 'flatqueue';
import { isClosedOn } from '../calendar';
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
  /** The season in which each arc is closed. */
  arcSeasons: Uint16Array;
  seasonDays: Uint8Array;
  /** For each node, its cost from each of a few landmarks, or 0 where there is no way. */
  landmarkCosts: Float32Array;
}

/** A spot on a route, and the kind of way that leads to it. */
export interface Step {
  spot: Spot;
  by: WayKind;
  /** When that way is closed. */
  season?: number;
}

interface SearchOptions {
  /** Over open ground or water alone, or by the known ways too. */
  by: 'open' | 'any';
  costLimit?: number;
  /** Avoids the ways that are closed on this day. */
  detourDayIndex?: number;
}

type ArcVisitor = (from: number, to: number, cost: number, kind: number, season: number) => void;

const OPEN = WAY_KINDS.indexOf('open');
const NONE = -1;
const LEAST_COST = Math.min(...Object.values(DRIVING).map(way => way.cost));
/** Keeps a detour to the known roads, or it would cross the mountain beside the closed one. */
const DETOUR_OPEN_COST = 10;
/** Overestimating a long passage makes its search three times as fast, and its line up to 2% longer. */
const LONG_PASSAGE = { minM: 150_000, excessWeight: 0.1 };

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
        if (other !== node) visit(node, other, this.distance(other, x, y), OPEN, 0);
      }
    }
    for (let arc = firstArc[node]!; arc < firstArc[node + 1]!; arc++) {
      const { arcTargets, arcCosts, arcKinds, arcSeasons } = this.arrays;
      visit(node, arcTargets[arc]!, arcCosts[arc]!, arcKinds[arc]!, arcSeasons[arc]!);
    }
  }

  /** A* search. */
  cheapest(from: Spot, to: Spot, options: SearchOptions): Step[] | null {
    const { by, costLimit = Infinity, detourDayIndex } = options;
    if (from.triangle === to.triangle) return this.steps(from, NONE, to);
    const { queue, costs, previous, reachedBy, marks } = this;
    const reached = ++this.lastMark;
    const settled = ++this.lastMark;
    const estimateCost = this.createEstimator(to, by);
    const openCost = detourDayIndex === undefined ? 1 : DETOUR_OPEN_COST;
    const gapTo = (node: number, { x, y }: Xy) => this.distance(node, x, y);
    const relax: ArcVisitor = (source, node, arcCost, kind, season) => {
      if (kind !== OPEN && by === 'open') return;
      if (season !== 0 && isClosedOn(this.arrays.seasonDays, season, detourDayIndex)) return;
      const cost =
        (source === NONE ? 0 : costs[source]!) + (kind === OPEN ? openCost : 1) * arcCost;
      if (marks[node] === settled || (marks[node] === reached && costs[node]! <= cost)) return;
      marks[node] = reached;
      costs[node] = cost;
      previous[node] = source;
      reachedBy[node] = kind;
      queue.push(node, cost + estimateCost(node));
    };

    queue.clear();
    for (const node of this.nodesIn(from.triangle)) relax(NONE, node, gapTo(node, from), OPEN, 0);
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

  /** Estimates the cost from a node to `goal`, by the straight line or by a landmark. */
  private createEstimator(goal: Spot, by: SearchOptions['by']): (node: number) => number {
    const costPerM = by === 'open' ? 1 : LEAST_COST;
    const excessWeight = by === 'open' ? LONG_PASSAGE.excessWeight : 0;
    const { landmarkCosts } = this.arrays;
    const landmarkCount = landmarkCosts.length / this.size;
    const goalRanges = Array.from({ length: landmarkCount }, (_, landmark) => {
      const costs = [...this.nodesIn(goal.triangle)].map(
        node => landmarkCosts[node * landmarkCount + landmark]!,
      );
      return { min: Math.min(...costs), max: Math.max(...costs) };
    });
    return node => {
      let bound = costPerM * this.distance(node, goal.x, goal.y);
      for (let landmark = 0; landmark < landmarkCount; landmark++) {
        const cost = landmarkCosts[node * landmarkCount + landmark]!;
        const { min, max } = goalRanges[landmark]!;
        bound = Math.max(bound, cost - max, min - cost);
      }
      return bound + excessWeight * Math.max(bound - LONG_PASSAGE.minM, 0);
    };
  }

  private steps(from: Spot, lastNode: number, to: Spot): Step[] {
    const steps: Step[] = [{ spot: to, by: 'open' }];
    for (let node = lastNode; node !== NONE; node = this.previous[node]!) {
      const by = WAY_KINDS[this.reachedBy[node]!]!;
      // A node belongs to one way, so all its arcs have one season.
      const season = by === 'open' ? 0 : this.arrays.arcSeasons[this.arrays.firstArc[node]!];
      steps.push({ spot: this.spotOf(node), by, season });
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
