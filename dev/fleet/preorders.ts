import { rideSchema, type Ride } from '@domain/booking/booking';
import { MAX_DRIVER_DISTANCE_M } from '@domain/ride/dispatch';
import { canTakeRide } from '@domain/ride/party';
import { distanceM } from '@domain/shared/geometry';
import { SECOND } from '@domain/shared/time';
import { adminDb } from '../admin';
import type { FleetDriver } from '../sample/fleet';

/** Leaves time to reserve a pre-order by hand, in driver mode. */
export const RESERVATION_DELAY_MS = 20 * SECOND;

export interface PreorderFeed {
  getRides(): Ride[];
  unsubscribe(): void;
}

/** One listener for the whole fleet, in place of each driver polling `listPreorders`. */
export function subscribeToPreorders(): PreorderFeed {
  let rides: Ride[] = [];
  const unsubscribe = adminDb()
    .collection('bookings')
    .where('state', '==', 'scheduled')
    .onSnapshot(
      ({ docs }) => (rides = docs.flatMap(doc => rideSchema.safeParse(doc.data()).data ?? [])),
      error => console.warn(`The simulated fleet has stopped reserving rides. ${String(error)}`),
    );
  return { getRides: () => rides, unsubscribe };
}

/** A driver reserves only what dispatch could offer them at their rank. */
export function shouldReserve({ vehicle, rank }: FleetDriver, ride: Ride, now: number): boolean {
  return (
    ride.reservation === null &&
    now - ride.updatedAt >= RESERVATION_DELAY_MS &&
    canTakeRide(vehicle, ride) &&
    distanceM(rank, ride.pickup) <= MAX_DRIVER_DISTANCE_M
  );
}
