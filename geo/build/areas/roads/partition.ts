import { UnionFind } from '../unionFind';

/** Small steps let dead ends and well-joined neighbours merge before loosely joined ones can. */
const SIZE_GROWTH = Math.SQRT2;

/**
 * Merges nodes into ever larger regions with few edges between them. Each round, a region joins
 * the neighbour with which it shares most edges for their sizes, so borders settle on fjords,
 * mountains and rivers.
 */
export class Partition {
  readonly regions: UnionFind;
  private cutEdges: Uint32Array;
  private maxSize = 2;

  constructor(
    private readonly laneEndNode: Uint32Array,
    private readonly nodeCount: number,
  ) {
    this.regions = new UnionFind(nodeCount);
    this.cutEdges = new Uint32Array(laneEndNode.length / 2).map((_, edge) => edge);
  }

  /** Merges regions up to `maxSize` nodes each. */
  growTo(maxSize: number): void {
    while (this.maxSize < maxSize) {
      this.maxSize = Math.min(Math.ceil(SIZE_GROWTH * this.maxSize), maxSize);
      this.mergeNeighbours();
    }
  }

  private mergeNeighbours(): void {
    const { regions, nodeCount } = this;
    const scores = new Float32Array(nodeCount);
    const partners = new Uint32Array(nodeCount);
    const candidates: number[] = [];

    function proposeMerge(region: number, partner: number, score: number): void {
      if (scores[region] === 0) candidates.push(region);
      if (score <= scores[region]!) return;
      scores[region] = score;
      partners[region] = partner;
    }

    const pairs = this.listRegionPairs();
    for (let start = 0, end = 0; start < pairs.length; start = end) {
      while (pairs[end] === pairs[start]) end++;
      const first = Math.floor(pairs[start]! / nodeCount);
      const second = pairs[start]! % nodeCount;
      const sizeFactor = regions.getSize(first) ** -0.5 + regions.getSize(second) ** -0.5;
      proposeMerge(first, second, (end - start) * sizeFactor);
      proposeMerge(second, first, (end - start) * sizeFactor);
    }

    for (const region of candidates.sort((a, b) => scores[b]! - scores[a]!)) {
      const partner = partners[region]!;
      if (regions.getSize(region) + regions.getSize(partner) <= this.maxSize) {
        regions.union(region, partner);
      }
    }
  }

  /** For each edge between two regions, `lowerRegion * nodeCount + higherRegion`. Sorted. */
  private listRegionPairs(): Float64Array {
    const getRegion = (lane: number) => this.regions.findRoot(this.laneEndNode[lane]!);
    this.cutEdges = this.cutEdges.filter(edge => getRegion(2 * edge) !== getRegion(2 * edge + 1));
    return new Float64Array(this.cutEdges)
      .map(edge => {
        const first = getRegion(2 * edge);
        const second = getRegion(2 * edge + 1);
        return Math.min(first, second) * this.nodeCount + Math.max(first, second);
      })
      .sort();
  }
}
