import { hasEnded, type Ride } from '../booking/booking';
import type { Stop } from '../shared/places';
import { isBeforeSearch, scheduleProblem } from './schedule';
import { isSameWaypoint, MAX_STOPS } from './stops';

/** Changes that the card declined count too. */
export const MAX_CHANGE_ATTEMPTS = 20;

/** What a rider can change of a booked ride. */
export type RidePlan = Pick<Ride, 'stops' | 'dropoff' | 'scheduledFor'>;

export function canChangeRoute(ride: Pick<Ride, 'state'>): boolean {
  return ride.state !== 'requested' && !hasEnded(ride);
}

/** The stops already passed, then `stops`, which may or may not begin by repeating them. */
function prependPassedStops(ride: Ride, stops: readonly Stop[]): Stop[] {
  const passedStops = ride.stops.slice(0, ride.passedStopCount);
  const repeatedCount = passedStops.reduce(
    (count, passed) => count + Number(isSameWaypoint(passed, stops[count])),
    0,
  );
  return [...passedStops, ...stops.slice(repeatedCount)];
}

/** The ride's plan after `change`. A field that is missing or null stays as it is. */
export function applyChange(ride: Ride, change: Partial<RidePlan>): RidePlan {
  return {
    stops: change.stops ? prependPassedStops(ride, change.stops) : ride.stops,
    dropoff: change.dropoff ?? ride.dropoff,
    scheduledFor: change.scheduledFor ?? ride.scheduledFor,
  };
}

/** Why `ride` cannot take `plan` now, or null when it can. */
export function validateChange(
  ride: Ride,
  { stops, scheduledFor }: RidePlan,
  now: number,
): 'wrong_state' | 'too_many_stops' | ReturnType<typeof scheduleProblem> {
  if (!canChangeRoute(ride)) return 'wrong_state';
  if (stops.length > MAX_STOPS) return 'too_many_stops';
  if (scheduledFor === null || scheduledFor === ride.scheduledFor) return null;
  return isBeforeSearch(ride, now) ? scheduleProblem(scheduledFor, now) : 'wrong_state';
}
