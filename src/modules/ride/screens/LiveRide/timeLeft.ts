import type { Ride } from '@domain/booking/booking';
import { secondsLeft } from '@domain/ride/eta';
import { listLegs, type Leg } from '@domain/ride/stops';
import { decodePath, type Point } from '@domain/shared/geometry';
import { SECOND } from '@domain/shared/time';

/** What the vehicle has left to drive: to the pickup, or once the rider is aboard, to the end. */
export function listRemainingLegs(ride: Ride): Leg[] {
  const { state, approach, pickup } = ride;
  if (state === 'in_progress') return listLegs(ride).slice(ride.passedStopCount);
  if (!approach || state === 'arrived') return [];
  const durationS = (approach.etaAt - approach.acceptedAt) / SECOND;
  return [{ to: pickup, path: decodePath(approach.path), durationS }];
}

/** `position` counts on the first leg only, since a return trip passes the same points twice. */
export function calculateSecondsLeft(legs: readonly Leg[], position: Point | undefined): number {
  return legs.reduce(
    (sum, { path, durationS }, index) =>
      sum + (index === 0 && position ? secondsLeft(path, durationS, position) : durationS),
    0,
  );
}
