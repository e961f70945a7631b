import type { Booking } from '@domain/booking/booking';
import type { AutomaticCancelReason } from '@domain/booking/cancellation';
import { SEARCH_LEAD_MS } from '@domain/ride/schedule';
import { canTransition } from '@domain/booking/transitions';
import { move } from '../bookings/move';
import { findBooking, updateBooking } from '../bookings/store';
import type { Services } from '../core/services';
import { transact, type Work } from '../core/transact';
import { addHolds } from './addHolds';
import { fullCover } from './ledger';

export function renewHolds(services: Services, bookingId: string): Promise<void> {
  return addHolds(services, {
    bookingId,
    intent: 'renew',
    reserve: (_work, booking, { renewAt }) =>
      booking.paymentStatus === 'held' && renewAt !== null ? { cover: fullCover(booking) } : null,
  });
}

export function askForCard(services: Services, bookingId: string): Promise<void> {
  return transact(services, async work => {
    const booking = await findBooking(work, bookingId);
    if (booking?.paymentStatus === 'held') {
      updateBooking(work, booking, { paymentStatus: 'needs_card' });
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

export function cancelIfCardless<B extends Booking>(work: Work, booking: B): B {
  if (work.now < (cardDeadline(booking) ?? Infinity)) return booking;
  const cancelReason: AutomaticCancelReason = 'card_failed';
  return move<Booking>(work, booking, 'cancelled_by_rider', 'system', { cancelReason }) as B;
}
