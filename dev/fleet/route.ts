import { bearing, between, distanceM, pathLengthM, type Point } from '@domain/shared/geometry';
import { corners } from '@domain/ride/track';

export interface Pose extends Point {
  heading: number;
}

/** How far a step may cut a bend: about half a street's width, or a share of a long step. */
const STRAY = { metres: 8, shareOfStep: 0.1 };

/**
 * Some `count` poses along a path, ending at its end. The map glides straight from each to the
 * next, so every corner gets one.
 */
export function stepsAlong(path: readonly Point[], count: number): Pose[] {
  const stepM = pathLengthM(path) / count;
  if (stepM === 0) return [];
  const outline = corners(path, Math.max(STRAY.metres, STRAY.shareOfStep * stepM));
  return outline.slice(1).flatMap((to, index) => {
    const from = outline[index] ?? to;
    const steps = Math.max(1, Math.floor(distanceM(from, to) / stepM));
    return Array.from({ length: steps }, (_, step) => ({
      ...between(to, from, 1 - (step + 1) / steps),
      heading: bearing(from, to),
    }));
  });
}

/** The steps still to take for someone who has come as far as `position`. */
export function stepsLeft(steps: readonly Pose[], position: Point): Pose[] {
  const distances = steps.map(step => distanceM(step, position));
  return steps.slice(distances.indexOf(Math.min(...distances)));
}
