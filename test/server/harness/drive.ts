import { between, distanceM, type Point } from '@domain/shared/geometry';
import type { TrackPoint } from '@domain/ride/track';

/** Drives through the points at 10 m/s, moving the clock, and gives the recorded track. */
export function drive(clock: { now: number }, ...points: Point[]): TrackPoint[] {
  return points.flatMap((to, index) => {
    const from = points[index - 1] ?? to;
    const fixes = Math.max(1, Math.round(distanceM(from, to) / 20));
    return Array.from({ length: fixes }, (_, fix) => ({
      ...between(from, to, (fix + 1) / fixes),
      at: (clock.now += index === 0 ? 0 : 2000),
    }));
  });
}
