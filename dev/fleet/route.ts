import { bearing, between, distanceM, type Point } from '../../domain/geometry';

export interface Pose extends Point {
  heading: number;
}

/** `count` poses at even distances along a path. The last is the path's end. */
export function stepsAlong(path: readonly Point[], count: number): Pose[] {
  let totalM = 0;
  const legs = path.flatMap((to, index) => {
    const from = path[index - 1] ?? to;
    const lengthM = distanceM(from, to);
    totalM += lengthM;
    return lengthM > 0 ? [{ from, to, lengthM, endM: totalM }] : [];
  });
  return Array.from({ length: count }, (_, step) => totalM * ((step + 1) / count)).flatMap(atM => {
    const leg = legs.find(({ endM }) => endM >= atM);
    if (!leg) return [];
    const point = between(leg.to, leg.from, (leg.endM - atM) / leg.lengthM);
    return [{ ...point, heading: bearing(leg.from, leg.to) }];
  });
}

/** The steps still to take for someone who has come as far as `position`. */
export function stepsLeft(steps: readonly Pose[], position: Point): Pose[] {
  const distances = steps.map(step => distanceM(step, position));
  return steps.slice(distances.indexOf(Math.min(...distances)));
}
