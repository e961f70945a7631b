import { pathLengthM, type Point } from '@domain/shared/geometry';
import { edgeOf, isBackward, reverseOf } from '@geo/routing/street/graph';
import { addTo } from '../groups';
import type { Passage } from './rules';
import type { Road, RoadSurvey } from './survey';

/** The part of a road between two junctions or barriers. */
export interface Edge extends Road {
  lengthM: number;
}

/** The roads cut into edges, with what meets where. Lanes are numbered as in `StreetGraph`. */
export class Layout {
  readonly edges: Edge[];
  private readonly lanesByNode = new Map<number, number[]>();

  constructor(private readonly survey: RoadSurvey) {
    this.edges = splitAtJunctions(survey);
    for (let lane = 0; lane < this.laneCount; lane++) {
      addTo(this.lanesByNode, this.nodeOn(lane, 0), lane);
    }
  }

  get laneCount(): number {
    return 2 * this.edges.length;
  }

  edge(lane: number): Edge {
    return this.edges[edgeOf(lane)]!;
  }

  passage(lane: number): Passage {
    return this.edge(lane).rules.directions[isBackward(lane) ? 1 : 0];
  }

  isOpen = (lane: number): boolean => this.passage(lane).access !== 'closed';

  /** Counts in the lane's direction. A negative index counts from its end. */
  nodeOn(lane: number, index: number): number {
    return this.edge(lane).run.at(isBackward(lane) ? -1 - index : index)!;
  }

  pointOn(lane: number, index: number): Point {
    return this.survey.nodes.point(this.nodeOn(lane, index));
  }

  /** How many edges meet at the lane's end, its own included. */
  armsAfter(lane: number): number {
    return this.lanesByNode.get(this.nodeOn(lane, -1))!.length;
  }

  /** The open lanes that start where this one ends, the way back included. */
  lanesAfter(lane: number): number[] {
    return this.lanesByNode.get(this.nodeOn(lane, -1))!.filter(this.isOpen);
  }

  /** Overlapping extracts can each bring a copy of an edge, so the nodes tell as well. */
  turnsRound(lane: number, next: number): boolean {
    return next === reverseOf(lane) || this.nodeOn(lane, -2) === this.nodeOn(next, 1);
  }
}

function splitAtJunctions({ roads, barriers, nodes }: RoadSurvey): Edge[] {
  const uses = new Uint8ClampedArray(nodes.count);
  for (const { run } of roads) for (const node of run) uses[node]!++;
  const splits = (node: number) => uses[node]! > 1 || (barriers.get(node) ?? 'open') !== 'open';

  const edges: Edge[] = [];
  for (const road of roads) {
    let start = 0;
    for (let end = 1; end < road.run.length; end++) {
      if (end < road.run.length - 1 && !splits(road.run[end]!)) continue;
      const run = road.run.slice(start, end + 1);
      start = end;
      const isRepeatedNode = run.length === 2 && run[0] === run[1];
      if (!isRepeatedNode) edges.push({ ...road, run, lengthM: pathLengthM(run.map(nodes.point)) });
    }
  }
  return edges;
}
