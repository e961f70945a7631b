import { hasJustEnded, type Booking } from '@domain/booking/booking';
import type { Job } from '@domain/jobs';
import { buildRideRedaction } from '@domain/ride/redaction';
import { HOUR } from '@domain/shared/time';
import type { BookingEffect } from '../core/module';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { enqueue } from '../jobs/job';
import { findBooking, updateBooking } from './store';

const REDACT_AFTER_MS = HOUR;

export const enqueueRedaction: BookingEffect = (context, before, after) => {
  if (!hasJustEnded(before, after)) return;
  enqueue(context, { kind: 'redact', bookingId: after.id }, context.now + REDACT_AFTER_MS);
};

/** Removes the phone numbers, the driver's access and whereabouts, and the offers with their addresses. */
export async function redact(services: Services, { bookingId }: Job<'redact'>): Promise<void> {
  const offers = await services.db.collection('offers').where('bookingId', '==', bookingId).get();
  await transact(services, async context => {
    const booking = await findBooking(context, bookingId);
    for (const offer of offers.docs) context.tx.delete(offer.ref);
    if (!booking) return;
    updateBooking<Booking>(context, booking, {
      ...(booking.kind === 'ride' && buildRideRedaction(booking)),
      rider: { ...booking.rider, phone: null },
      driver: booking.driver && { ...booking.driver, phone: null },
      visibleToDriver: null,
    });
  });
}
