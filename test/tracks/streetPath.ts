import { distanceM, type Point } from '@domain/shared/geometry';
import { Random } from './random';

const BLOCK_M = { min: 80, max: 400 };

/** A path through a street grid with uneven blocks, as long as its north and east extents together. */
export function createStreetPath(from: Point, to: Point, seed: number): Point[] {
  const random = new Random(seed);
  let corner: Point = { lat: from.lat, lng: from.lng };
  const path = [corner];
  while (distanceM(corner, to) > 0) {
    for (const axis of ['lat', 'lng'] as const) {
      const streetEnd = { ...corner, [axis]: to[axis] };
      const share = random.nextUniform(BLOCK_M.min, BLOCK_M.max) / distanceM(corner, streetEnd);
      const value = share < 1 ? corner[axis] + share * (to[axis] - corner[axis]) : to[axis];
      if (value === corner[axis]) continue;
      corner = { ...corner, [axis]: value };
      path.push(corner);
    }
  }
  return path;
}
