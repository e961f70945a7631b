import { isLiveRide, OPEN_STATES, type Booking } from '@domain/booking/booking';
import { isWithdrawn } from '../outcome';

type Bookings = Record<string, Booking>;

/** Of the live rides, the one that has come furthest. */
function findCurrentRide(bookings: Bookings): Booking | undefined {
  return Object.values(bookings)
    .filter(isLiveRide)
    .sort((a, b) => getProgress(b) - getProgress(a))[0];
}

function getProgress({ state }: Booking): number {
  return OPEN_STATES.findIndex(openState => openState === state);
}

/** The ride that has just gone live or ended. No other ride takes the screen from the current one. */
export function findRideToShow(before: Bookings, after: Bookings): Booking | undefined {
  const current = findCurrentRide(before);
  if (!current) return findCurrentRide(after);
  const updated = after[current.id];
  return updated && !isLiveRide(updated) && !isWithdrawn(updated) ? updated : undefined;
}
