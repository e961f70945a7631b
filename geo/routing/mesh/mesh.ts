import Flatbush from 'flatbush';
import { gapM, side, towards, type Xy } from './plane';

/**
 * Land and water cut into triangles, none of which straddles the shore. Triangle `t` has the
 * edges `3t`, `3t + 1` and `3t + 2`, which run clockwise.
 */
export interface MeshArrays {
  /** x and y of each vertex. */
  vertices: Float64Array;
  /** For each edge, the vertex it starts at. */
  starts: Uint32Array;
  /** For each edge, the same edge in the triangle next door, or -1 at the mesh's rim. */
  twins: Int32Array;
  /** For each triangle, the land mass or body of water that it is part of. */
  bodies: Uint16Array;
  /** For each body, 1 when it is water. */
  wet: Uint8Array;
  /** The edges with water on their own side and land on the other, and a Flatbush of them. */
  shoreEdges: Uint32Array;
  shoreIndex: Uint8Array;
}

/** A place strictly inside a known triangle. */
export interface Spot extends Xy {
  triangle: number;
}

const FARTHEST_FROM_SHORE_M = 200_000;

export const triangleOf = (edge: number): number => Math.floor(edge / 3);
export const nextEdge = (edge: number): number => (edge % 3 === 2 ? edge - 2 : edge + 1);

export class Mesh {
  private readonly shore: Flatbush;

  constructor(readonly arrays: MeshArrays) {
    this.shore = Flatbush.from(arrays.shoreIndex.buffer, arrays.shoreIndex.byteOffset);
  }

  bodyOf(triangle: number): number {
    return this.arrays.bodies[triangle]!;
  }

  isWet(triangle: number): boolean {
    return this.arrays.wet[this.bodyOf(triangle)] === 1;
  }

  twinOf(edge: number): number {
    return this.arrays.twins[edge]!;
  }

  startOf(edge: number): Xy {
    const { vertices, starts } = this.arrays;
    return { x: vertices[2 * starts[edge]!]!, y: vertices[2 * starts[edge]! + 1]! };
  }

  endOf(edge: number): Xy {
    return this.startOf(nextEdge(edge));
  }

  /** A spot that is `share` of the way along an edge, and a hair inside its triangle. */
  spotOn(edge: number, share: number): Spot {
    const offCorners = Math.min(0.999, Math.max(0.001, share));
    const onEdge = towards(this.startOf(edge), this.endOf(edge), offCorners);
    const { x, y } = towards(onEdge, this.endOf(nextEdge(edge)), 1e-4);
    return { x, y, triangle: triangleOf(edge) };
  }

  /** Null when the place is beyond the mesh. */
  locate({ x, y }: Xy): Spot | null {
    const [nearest] = this.shore.neighbors(x, y, 1, FARTHEST_FROM_SHORE_M);
    if (nearest === undefined) return null;
    const from = this.spotOn(this.arrays.shoreEdges[nearest]!, 0.5);
    const spot = { x, y, triangle: from.triangle };
    for (;;) {
      const edge = this.exitEdge(spot.triangle, from, spot);
      if (edge < 0) return spot;
      if (this.twinOf(edge) < 0) return null;
      spot.triangle = triangleOf(this.twinOf(edge));
    }
  }

  /** The edges that the straight line crosses, in order, or null when it meets the shore. */
  sightLine(from: Spot, to: Spot): number[] | null {
    const body = this.bodyOf(from.triangle);
    const crossed: number[] = [];
    for (let triangle = from.triangle; triangle !== to.triangle;) {
      const edge = this.exitEdge(triangle, from, to);
      if (edge < 0) return null;
      triangle = triangleOf(this.twinOf(edge));
      if (this.bodyOf(triangle) !== body) return null;
      crossed.push(edge);
    }
    return crossed;
  }

  /** The nearest spot of each stretch of shore within reach, on one side of it. Nearest first. */
  shoreSpots(place: Xy, withinM: number, on: 'land' | 'water'): Spot[] {
    return this.shore
      .search(place.x - withinM, place.y - withinM, place.x + withinM, place.y + withinM)
      .map(item => this.arrays.shoreEdges[item]!)
      .map(edge => this.nearestOn(on === 'water' ? edge : this.twinOf(edge), place))
      .filter(spot => gapM(place, spot) <= withinM)
      .sort((a, b) => gapM(place, a) - gapM(place, b));
  }

  /** The place itself when it is on that side of the shore, or else the nearest spot that is. */
  snap(place: Xy, withinM: number, on: 'land' | 'water'): Spot | null {
    const spot = this.locate(place);
    if (!spot || this.isWet(spot.triangle) === (on === 'water')) return spot;
    return this.shoreSpots(place, withinM, on)[0] ?? null;
  }

  private nearestOn(edge: number, { x, y }: Xy): Spot {
    const a = this.startOf(edge);
    const b = this.endOf(edge);
    const share = ((x - a.x) * (b.x - a.x) + (y - a.y) * (b.y - a.y)) / gapM(a, b) ** 2;
    return this.spotOn(edge, share);
  }

  /** The edge by which the line leaves the triangle, or -1 when it ends inside. */
  private exitEdge(triangle: number, from: Xy, to: Xy): number {
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      const left = this.startOf(edge);
      const right = this.endOf(edge);
      if (side(from, to, left) >= 0 && side(from, to, right) < 0) {
        return side(left, right, to) >= 0 ? edge : -1;
      }
    }
    return -1;
  }
}
