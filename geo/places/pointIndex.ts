import Flatbush from 'flatbush';
import type { Point } from '@domain/shared/geometry';
import { toXy } from '../routing/mesh/plane';

/** A Flatbush as bytes, which the pack can store. No points give no bytes. */
export function indexPoints(points: readonly Point[]): Uint8Array {
  if (points.length === 0) return new Uint8Array();
  const index = new Flatbush(points.length, undefined, Float32Array);
  for (const point of points) {
    const { x, y } = toXy(point);
    index.add(x, y);
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** The position of the nearest of the indexed points, or -1. */
export function nearestIn(index: Uint8Array, point: Point, withinM = Infinity): number {
  if (index.length === 0) return -1;
  const { x, y } = toXy(point);
  return Flatbush.from(index.buffer, index.byteOffset).neighbors(x, y, 1, withinM)[0] ?? -1;
}
