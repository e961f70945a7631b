import { hasEnded, type Booking, type Ride } from '@domain/booking/booking';
import type { Vehicle } from '@domain/booking/fleet';
import { overlaps } from '@domain/rental/period';
import type { DriverStatus } from '@domain/ride/driverStatus';
import { MAX_REPLACEMENTS } from '@domain/ride/replacement';
import { SECOND } from '@domain/shared/time';
import type { Town } from './town';

export async function gatherRideEvidence({ server, agreedQuotes }: Town) {
  const { docs } = await server.db.collection('vehicles').get();
  return {
    agreedQuotes,
    rideHistories: [...server.history.values()].filter(
      (versions: Booking[]): versions is Ride[] => versions[0].kind === 'ride',
    ),
    vehiclesById: new Map(docs.map(document => [document.id, document.data() as Vehicle])),
    driverSchedules: await server.all<{ reservations: object }>('driverSchedules'),
    driverStatuses: await server.all<DriverStatus>('driverStatus'),
  };
}
type RideEvidence = Awaited<ReturnType<typeof gatherRideEvidence>>;

/** The final versions of the rides that `ride` replaces, the latest first. */
function listPredecessors({ replacesBookingId }: Ride, rideHistories: Ride[][]): Ride[] {
  const previous = rideHistories.find(([{ id }]) => id === replacesBookingId)?.at(-1);
  return previous ? [previous, ...listPredecessors(previous, rideHistories)] : [];
}

/** Each version of a ride that was reserved: for which time, and for how long that version stood. */
function listReservations(versions: Ride[]) {
  return versions.flatMap((ride, index) => {
    if (!ride.reservation || hasEnded(ride)) return [];
    return {
      bookingId: ride.id,
      driverId: ride.reservation.driverId,
      trip: { from: ride.scheduledFor, until: ride.scheduledFor + ride.estDurationS * SECOND },
      validity: { from: ride.updatedAt, until: versions[index + 1]?.updatedAt ?? Infinity },
    };
  });
}

export const RIDE_INVARIANTS: Record<string, (evidence: RideEvidence) => Iterable<string>> = {
  *'Every quote of a ride is one that its rider agreed to'({ rideHistories, agreedQuotes }) {
    for (const ride of rideHistories.flat()) {
      const [previous] = listPredecessors(ride, rideHistories);
      const isAgreed = agreedQuotes.some(
        ({ bookingId, priceOre }) => bookingId === ride.id && priceOre === ride.quoteOre,
      );
      if (!isAgreed && ride.quoteOre !== previous?.quoteOre)
        yield `${ride.id}: ${ride.quoteOre} øre`;
    }
  },

  *'No trip was replaced too often, or offered to a driver who had cancelled it'({
    rideHistories,
  }) {
    for (const ride of rideHistories.flat()) {
      const predecessors = listPredecessors(ride, rideHistories);
      if (predecessors.length > MAX_REPLACEMENTS) yield `${ride.id} is one replacement too many`;
      if (predecessors.some(({ replacement }) => replacement.status !== 'booked')) {
        yield `${ride.id} replaces a ride that was called off`;
      }
      const offeredId = ride.search?.offer?.driverId;
      if (predecessors.some(({ driverId }) => driverId === offeredId)) {
        yield `${ride.id} was offered to ${offeredId}`;
      }
    }
  },

  *'Every ride was offered only to vehicles that fit its party'({ rideHistories, vehiclesById }) {
    for (const { id, search, passengers, needs } of rideHistories.flat()) {
      if (!search?.offer) continue;
      const { seats, features = [] } = vehiclesById.get(`${search.offer.driverId}-vehicle`);
      if (seats < passengers || needs.some(need => !features.includes(need))) {
        yield `${id} was offered to ${search.offer.driverId}`;
      }
    }
  },

  *"No driver's reservations overlapped"({ rideHistories }) {
    const reservations = rideHistories.flatMap(listReservations);
    for (const first of reservations) {
      for (const second of reservations) {
        if (first.bookingId >= second.bookingId || first.driverId !== second.driverId) continue;
        if (overlaps(first.trip, second.trip) && overlaps(first.validity, second.validity)) {
          yield `${first.driverId}: both ${first.bookingId} and ${second.bookingId}`;
        }
      }
    }
  },

  *'No reservation, driven path or access to a position is left'(evidence) {
    yield* evidence.driverSchedules.flatMap(({ reservations }) => Object.keys(reservations));
    yield* evidence.driverStatuses.filter(each => each.visibleToRider).map(each => each.driverId);
    for (const versions of evidence.rideHistories) {
      const { id, reservation, drivenPath, approach } = versions.at(-1);
      if (reservation || drivenPath || approach?.path) yield `${id} was not redacted`;
    }
  },
};
