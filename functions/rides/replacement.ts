import type { Ride } from '@domain/booking/booking';
import { CommandError, type ErrorCode } from '@domain/errors';
import { MAX_OVERDUE_MS } from '@domain/ride/schedule';
import { SECOND } from '@domain/shared/time';
import { findBooking, updateBooking } from '../bookings/store';
import type { JobHandler } from '../core/module';
import type { Services } from '../core/services';
import { transact, type Source, type WriteContext } from '../core/transact';
import { bookAndSearch, NEW_RIDE_FIELDS } from './confirm';
import { priceTrip } from './pricing';
import { dispatchNextOffer } from './search';

/** Longer than the card vendor's timeout, and short enough that the rider still waits. */
export const REPLACEMENT_LEASE_MS = 20 * SECOND;
/** How often a card vendor that does not answer is asked. */
const MAX_PAYMENT_TRIES = 3;

type Replacement = NonNullable<Ride['replacement']>;
type CancelledRide = Ride & { replacement: Replacement; driverId: string };

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, Replacement['status']>> = {
  ride_in_progress: 'withdrawn',
  card_declined: 'declined',
  card_missing: 'declined',
};

export function isAwaitingReplacement(ride: Ride | null): ride is CancelledRide {
  return ride?.replacement?.status === 'pending' && ride.driverId !== null;
}

export function resolveReplacement(
  context: WriteContext,
  cancelled: CancelledRide,
  status: Replacement['status'],
): Ride {
  const replacement = { ...cancelled.replacement, status };
  return updateBooking<Ride>(context, cancelled, { replacement });
}

async function findCancelledRide(source: Source, bookingId: string): Promise<CancelledRide | null> {
  const ride = await findBooking(source, bookingId, 'ride');
  return isAwaitingReplacement(ride) ? ride : null;
}

async function bookReplacement(services: Services, cancelled: CancelledRide): Promise<void> {
  const { id, riderId, driverId, replacement, paymentMethodId, quoteOre } = cancelled;
  const neededAt = Math.max(cancelled.endedAt ?? 0, cancelled.scheduledFor ?? 0);
  if (services.clock.now() - neededAt > MAX_OVERDUE_MS) throw new CommandError('wrong_state');

  const request = { bookingId: replacement.bookingId, paymentMethodId, seenPriceOre: quoteOre };
  const draft = {
    ...cancelled,
    ...NEW_RIDE_FIELDS,
    fareLines: priceTrip(cancelled.tariff, cancelled).fareLines,
    replacesBookingId: id,
    cancelledDriverIds: [...cancelled.cancelledDriverIds, driverId],
  };
  await bookAndSearch(services, riderId, request, {
    criteria: Promise.resolve(draft),
    draft: async () => draft,
    async startSearch(context, ride, candidate) {
      // The rider may have cancelled while the card was asked. Refusing releases the new hold.
      const current = await findCancelledRide(context, id);
      if (!current) throw new CommandError('wrong_state');
      const searching = dispatchNextOffer(context, ride, candidate);
      resolveReplacement(context, current, 'booked');
      return searching;
    },
  });
}

/** Books the ride that takes over after a driver's cancel, or records why it could not. */
export const replaceRide: JobHandler<'replaceRide'> = async (services, { bookingId, tries }) => {
  const cancelled = await findCancelledRide(services, bookingId);
  if (!cancelled) return;
  try {
    await bookReplacement(services, cancelled);
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    if (error.code === 'payment_timeout' && tries < MAX_PAYMENT_TRIES) throw error;
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed';
    await transact(services, async context => {
      const current = await findCancelledRide(context, bookingId);
      if (current) resolveReplacement(context, current, status);
    });
  }
};
