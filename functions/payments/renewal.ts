import type { Booking } from '@domain/booking/booking';
import { SEARCH_LEAD_MS } from '@domain/ride/schedule';
import { canTransition } from '@domain/booking/transitions';
import { transitionBooking } from '../bookings/transition';
import { findBooking, updateBooking } from '../bookings/store';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { addHolds } from './addHolds';
import { fullCover } from './ledger';

export async function renewHolds(services: Services, bookingId: string): Promise<void> {
  await addHolds(services, {
    bookingId,
    intent: { kind: 'renew' },
    reserve: (_context, booking, { renewAt }) =>
      booking.paymentStatus === 'held' && renewAt !== null ? { cover: fullCover(booking) } : null,
  });
}

export function askForCard(services: Services, bookingId: string): Promise<void> {
  return transact(services, async context => {
    const booking = await findBooking(context, bookingId);
    if (booking?.paymentStatus === 'held') {
      updateBooking(context, booking, { paymentStatus: 'needs_card' });
    }
  });
}

/** When a booking that waits for another card is given up. Null if it waits for none. */
export function cardDeadline(booking: Booking): number | null {
  const { paymentStatus, scheduledFor, kind } = booking;
  if (paymentStatus !== 'needs_card' || scheduledFor === null) return null;
  if (!canTransition(booking, 'cancelled_by_rider', 'system')) return null;
  return kind === 'ride' ? scheduledFor - SEARCH_LEAD_MS : scheduledFor;
}

export function cancelIfCardless<B extends Booking>(context: TransactionContext, booking: B): B {
  if (context.now < (cardDeadline(booking) ?? Infinity)) return booking;
  return transitionBooking<Booking>(context, booking, 'cancelled_by_rider', 'system', {
    cancelReason: 'card_failed',
  }) as B;
}
