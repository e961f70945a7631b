import type { Booking, Ride } from '../booking/booking';
import { DAY, MINUTE } from '../shared/time';
import { isSameWaypoint } from './stops';

export const MIN_AHEAD_MS = 30 * MINUTE;
export const MAX_AHEAD_MS = 30 * DAY;
/** A scheduled ride looks for its driver this long before its time. */
export const SEARCH_LEAD_MS = 15 * MINUTE;

/** After an outage, no search starts for a ride that is more overdue than this. */
export const MAX_OVERDUE_MS = 30 * MINUTE;

export function getSearchStartTime(scheduledFor: number): number {
  return scheduledFor - SEARCH_LEAD_MS;
}

/** While this holds, a ride can be reserved, and its time can be changed. */
export function isBeforeSearch(
  { state, scheduledFor }: Pick<Ride, 'state' | 'scheduledFor'>,
  now: number,
): boolean {
  return state === 'scheduled' && scheduledFor !== null && now < getSearchStartTime(scheduledFor);
}

/** Why a ride cannot be scheduled for that time, or null when it can. */
export function scheduleProblem(
  scheduledFor: number,
  now: number,
): 'too_soon' | 'too_far_ahead' | null {
  if (scheduledFor - now < MIN_AHEAD_MS) return 'too_soon';
  return scheduledFor - now > MAX_AHEAD_MS ? 'too_far_ahead' : null;
}

/** Whether `other` has the same service, time and ends as `ride`. */
export function isDuplicateRide(
  ride: Pick<Ride, 'serviceCode' | 'scheduledFor' | 'pickup' | 'dropoff'>,
  other: Booking,
): other is Ride {
  return (
    other.kind === 'ride' &&
    other.serviceCode === ride.serviceCode &&
    other.scheduledFor === ride.scheduledFor &&
    isSameWaypoint(other.pickup, ride.pickup) &&
    isSameWaypoint(other.dropoff, ride.dropoff)
  );
}
