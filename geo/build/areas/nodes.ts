import type { Position } from 'geojson';
import type { Point } from '@domain/shared/geometry';
import type { Bounds } from '../../mapPack';

const UNITS_PER_DEGREE = 1e7;

/** Nodes in order, each by its number in the `NodeTable`. */
export type Run = number[];

export const isClosed = (run: Run): boolean => run[0] === run.at(-1);

/**
 * Numbers the nodes from 0 and keeps their positions. A city region has over ten million, which is
 * too many for a Map of objects.
 */
export class NodeTable {
  count = 0;
  private ids = new Float64Array(1024);
  private coordinates = new Int32Array(2048);
  /** A hash table, at most half full, of each node's number plus one. */
  private slots = new Uint32Array(2048);

  /** The number of the node with this OpenStreetMap id, or -1. */
  find(id: number): number {
    return this.slots[this.slotOf(id)]! - 1;
  }

  /** A point of our own making has no id. */
  add({ lat, lng }: Point, id = 0): number {
    if (this.count === this.ids.length) this.grow();
    const node = this.count++;
    this.ids[node] = id;
    this.coordinates[2 * node] = Math.round(lng * UNITS_PER_DEGREE);
    this.coordinates[2 * node + 1] = Math.round(lat * UNITS_PER_DEGREE);
    this.enter(node);
    return node;
  }

  point = (node: number): Point => ({
    lat: this.coordinates[2 * node + 1]! / UNITS_PER_DEGREE,
    lng: this.coordinates[2 * node]! / UNITS_PER_DEGREE,
  });

  position = (node: number): Position => {
    const { lat, lng } = this.point(node);
    return [lng, lat];
  };

  getBounds(run: Run): Bounds {
    const bounds: Bounds = [180, 90, -180, -90];
    for (const node of run) {
      for (let axis = 0; axis < 2; axis++) {
        const degrees = this.coordinates[2 * node + axis]! / UNITS_PER_DEGREE;
        bounds[axis] = Math.min(bounds[axis]!, degrees);
        bounds[axis + 2] = Math.max(bounds[axis + 2]!, degrees);
      }
    }
    return bounds;
  }

  private enter(node: number): void {
    const id = this.ids[node]!;
    if (id !== 0) this.slots[this.slotOf(id)] = node + 1;
  }

  private slotOf(id: number): number {
    const { slots, ids } = this;
    const mask = slots.length - 1;
    let slot = Math.imul(id, 0x9e3779b1) >>> Math.clz32(mask);
    while (slots[slot] !== 0 && ids[slots[slot]! - 1] !== id) slot = (slot + 1) & mask;
    return slot;
  }

  private grow(): void {
    const { ids, coordinates, count } = this;
    this.ids = new Float64Array(2 * count);
    this.ids.set(ids);
    this.coordinates = new Int32Array(4 * count);
    this.coordinates.set(coordinates);
    this.slots = new Uint32Array(4 * count);
    for (let node = 0; node < count; node++) this.enter(node);
  }
}
