import { gapM, towards, type Xy } from '@geo/routing/mesh/plane';

export interface Projection {
  point: Xy;
  distanceM: number;
  /** The ends of the segment that `point` is on. */
  from: Xy;
  to: Xy;
}

/** The point of `lines` that is nearest to `target`. */
export function projectOntoLines(target: Xy, lines: Xy[][]): Projection | undefined {
  let nearest: Projection | undefined;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const from = line[index - 1]!;
      const to = line[index]!;
      const point = projectOntoSegment(target, from, to);
      const distanceM = gapM(point, target);
      if (!nearest || distanceM < nearest.distanceM) nearest = { point, distanceM, from, to };
    }
  }
  return nearest;
}

function projectOntoSegment(target: Xy, from: Xy, to: Xy): Xy {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const fraction = ((target.x - from.x) * dx + (target.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  return towards(from, to, Math.min(Math.max(fraction, 0), 1));
}
