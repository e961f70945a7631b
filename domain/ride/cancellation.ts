import { hasEnded, type Ride } from '../booking/booking';
import { CANCEL_FEE_ORE } from '../booking/cancellation';
import { MINUTE } from '../shared/time';

export const FREE_AFTER_ACCEPT_MS = 2 * MINUTE;
export const LATE_MS = 5 * MINUTE;
/** How long a driver waits at the pickup before the rider counts as absent. */
export const ABSENT_WAIT_MS = 5 * MINUTE;
const SILENT_BEFORE_PICKUP_MS = 10 * MINUTE;
const SILENT_IN_PROGRESS_MS = 30 * MINUTE;

export type CancelGround =
  | 'not_accepted'
  | 'just_accepted'
  | 'driver_late'
  | 'driver_silent'
  | 'driver_not_at_pickup'
  /** The only ground with a fee. */
  | 'driver_committed';

export type Cancellation =
  { allowed: false } | { allowed: true; feeOre: number; ground: CancelGround };

type RideSoFar = Pick<
  Ride,
  'state' | 'approach' | 'scheduledFor' | 'reachedPickupAt' | 'startedAt'
>;

/** The driver's last sign of life: a position, or a step of the ride. */
export function lastHeardAt(ride: RideSoFar, positionAt: number | null, now: number): number {
  // The driver's app dates its own positions, so one from the future proves nothing.
  const credible = positionAt !== null && positionAt <= now + MINUTE;
  return Math.max(
    credible ? positionAt : 0,
    ride.approach?.acceptedAt ?? 0,
    ride.reachedPickupAt ?? 0,
    ride.startedAt ?? 0,
  );
}

function groundFor(ride: RideSoFar, positionAt: number | null, now: number): CancelGround | null {
  const { state, approach, reachedPickupAt } = ride;
  if (hasEnded(ride) || state === 'requested') return null;
  if (!approach) return 'not_accepted';

  const claimsArrival = state === 'arrived' || state === 'in_progress';
  if (claimsArrival && reachedPickupAt === null) return 'driver_not_at_pickup';

  const silence = now - lastHeardAt(ride, positionAt, now);
  if (state === 'in_progress') return silence >= SILENT_IN_PROGRESS_MS ? 'driver_silent' : null;
  if (silence >= SILENT_BEFORE_PICKUP_MS) return 'driver_silent';
  if (now - approach.acceptedAt <= FREE_AFTER_ACCEPT_MS) return 'just_accepted';

  const promisedAt = Math.max(approach.etaAt, ride.scheduledFor ?? 0);
  return (reachedPickupAt ?? now) - promisedAt > LATE_MS ? 'driver_late' : 'driver_committed';
}

/** Whether the rider can cancel now. `positionAt` is the time of the driver's last position. */
export function rideCancellation(
  ride: RideSoFar,
  positionAt: number | null,
  now: number,
): Cancellation {
  const ground = groundFor(ride, positionAt, now);
  if (!ground) return { allowed: false };
  return { allowed: true, ground, feeOre: ground === 'driver_committed' ? CANCEL_FEE_ORE : 0 };
}

/** From when the driver may cancel with `rider_absent`. Null unless they wait at the pickup. */
export function getRiderAbsentTime({
  state,
  reachedPickupAt,
  scheduledFor,
}: Pick<Ride, 'state' | 'reachedPickupAt' | 'scheduledFor'>): number | null {
  if (state !== 'arrived' || reachedPickupAt === null) return null;
  return Math.max(reachedPickupAt, scheduledFor ?? 0) + ABSENT_WAIT_MS;
}
