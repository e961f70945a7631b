import type { Services } from '../core/services';
import { transact } from '../core/transact';
import type { Job } from '../jobs/job';
import { findBooking, updateBooking } from './store';

/** Takes away the phone numbers, the driver's access, and the offers with their addresses. */
export async function redact(services: Services, { bookingId }: Job): Promise<void> {
  const offers = await services.db.collection('offers').where('bookingId', '==', bookingId).get();
  await transact(services, async work => {
    const booking = await findBooking(work, bookingId);
    for (const offer of offers.docs) work.tx.delete(offer.ref);
    if (!booking) return;
    updateBooking(work, booking, {
      rider: { ...booking.rider, phone: null },
      driver: booking.driver && { ...booking.driver, phone: null },
      visibleToDriver: null,
    });
  });
}
