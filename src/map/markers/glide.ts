import { between, distanceM, type Point } from '@domain/shared/geometry';
import type { VehiclePosition } from '../types';

/** A little over the two seconds between a driver's positions, so that a late one leaves no halt. */
const LONGEST_GLIDE_MS = 2_200;
/** After a gap this long, sliding would draw a drive that never happened. */
const LONGEST_GLIDE_M = 2_000;

export interface Pose extends Point {
  heading: number;
}

/** A marker on its way from where it was drawn to the latest known position. */
export interface Glide {
  from: Pose;
  to: VehiclePosition;
  startsAt: number;
  endsAt: number;
}

/** The glide to follow once `position` has arrived. One no newer than the last changes nothing. */
export function glideTo(current: Glide | null, position: VehiclePosition, now: number): Glide {
  if (!current) return { from: position, to: position, startsAt: now, endsAt: now };
  if (position.at <= current.to.at) return current;

  const from = poseAt(current, now);
  const durationMs =
    distanceM(from, position) > LONGEST_GLIDE_M
      ? 0
      : Math.min(position.at - current.to.at, LONGEST_GLIDE_MS);
  return { from, to: position, startsAt: now, endsAt: now + durationMs };
}

export function poseAt({ from, to, startsAt, endsAt }: Glide, now: number): Pose {
  if (now >= endsAt) return to;
  const share = Math.max(0, now - startsAt) / (endsAt - startsAt);
  const heading = from.heading + shortTurn(from.heading, to.heading) * share;
  return { ...between(from, to, share), heading: (heading + 360) % 360 };
}

/** Degrees to turn, from -180 (left) to 180 (right). */
function shortTurn(from: number, to: number): number {
  return ((((to - from) % 360) + 540) % 360) - 180;
}
