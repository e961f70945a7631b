import Flatbush from 'flatbush';
import { edgeOf, isBackward, linkSiblingLanes, reverseOf } from '@geo/routing/street/graph';
import type { NodeTable, Run } from '../nodes';
import { countNodeUses, createRamps } from './landings';
import type { Passage } from './rules';
import type { Road, RoadSurvey } from './survey';

/** The part of a road between two junctions or barriers, as indexes into its run. */
interface Edge {
  road: Road;
  start: number;
  end: number;
}

/** The roads cut into edges, with what meets where. Lanes are numbered as in `Geometry`. */
export class Layout {
  readonly laneCount: number;
  readonly laneEndNode: Uint32Array;
  /** For each node of the graph, its number in the `NodeTable`. */
  readonly sourceNodes: number[] = [];
  private readonly edges: Edge[];
  private readonly siblings: Uint32Array;

  constructor(survey: RoadSurvey) {
    const roads = survey.roads.concat(createRamps(survey));
    this.edges = sortSpatially(removeCopies(splitAtJunctions(roads, survey), roads), survey.nodes);
    this.laneCount = 2 * this.edges.length;
    this.laneEndNode = new Uint32Array(this.laneCount);
    const graphNodes = new Int32Array(survey.nodes.count).fill(-1);
    for (let lane = 0; lane < this.laneCount; lane++) {
      const source = this.getSourceEndNode(lane);
      if (graphNodes[source]! < 0) graphNodes[source] = this.sourceNodes.push(source) - 1;
      this.laneEndNode[lane] = graphNodes[source]!;
    }
    this.siblings = linkSiblingLanes(this.laneEndNode, this.sourceNodes.length);
  }

  getRoad(lane: number): Road {
    return this.edges[edgeOf(lane)]!.road;
  }

  getPassage(lane: number): Passage {
    return this.getRoad(lane).rules.directions[isBackward(lane) ? 1 : 0];
  }

  getRun(edge: number): Run {
    const { road, start, end } = this.edges[edge]!;
    return road.run.slice(start, end + 1);
  }

  /** The node at the lane's end, by its number in the `NodeTable`. */
  getSourceEndNode(lane: number): number {
    const { road, start, end } = this.edges[edgeOf(lane)]!;
    return road.run[isBackward(lane) ? start : end]!;
  }

  /** The lanes, open or closed, that start where this one ends. The way back comes first. */
  listLanesAfter(lane: number): number[] {
    const back = reverseOf(lane);
    const lanes = [back];
    for (let next = this.siblings[back]!; next !== back; next = this.siblings[next]!) {
      lanes.push(next);
    }
    return lanes;
  }
}

function splitAtJunctions(roads: Road[], { barriers, nodes }: RoadSurvey): Edge[] {
  const useCounts = countNodeUses(roads, nodes.count);
  for (const node of barriers.keys()) useCounts[node]!++;

  const edges: Edge[] = [];
  for (const road of roads) {
    const { run } = road;
    let start = 0;
    for (let end = 1; end < run.length; end++) {
      if (end < run.length - 1 && useCounts[run[end]!]! < 2) continue;
      const isRepeatedNode = end - start === 1 && run[start] === run[end];
      if (!isRepeatedNode) edges.push({ road, start, end });
      start = end;
    }
  }
  return edges;
}

/** Overlapping extracts can each bring a part of one way, and the parts can overlap too. */
function removeCopies(edges: Edge[], roads: Road[]): Edge[] {
  const wayIds = Float64Array.from(roads, ({ wayId }) => wayId).sort();
  const repeatedIds = new Set(wayIds.filter((id, index) => id === wayIds[index - 1]));
  const seen = new Set<string>();
  return edges.filter(({ road: { wayId, run }, start }) => {
    if (!repeatedIds.has(wayId)) return true;
    const key = [wayId, run[start], run[start + 1]].join();
    return !seen.has(key) && seen.add(key);
  });
}

/** Puts neighbours together, so that a search reads few pages of memory and blocks are compact. */
function sortSpatially(edges: Edge[], nodes: NodeTable): Edge[] {
  const index = new Flatbush(edges.length, undefined, Float32Array);
  for (const { road, start, end } of edges) {
    const { lat, lng } = nodes.point(road.run[(start + end) >> 1]!);
    index.add(lng, lat);
  }
  index.finish();
  return index.search(-180, -90, 180, 90).map(edge => edges[edge]!);
}
