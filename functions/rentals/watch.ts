import { hasEnded, type Rental } from '@domain/booking/booking';
import { handOverFrom } from '@domain/rental/terms';
import { DAY } from '@domain/shared/time';
import { move } from '../bookings/move';
import { findBooking, updateBooking } from '../bookings/store';
import { transact, type Work } from '../core/transact';
import type { JobHandler } from '../jobs/job';
import { enqueueNotice } from '../notifications/events';
import { currentDelay } from './delays';

async function watchUncollected(work: Work, rental: Rental): Promise<number | void> {
  const next = [handOverFrom(rental), rental.scheduledFor, rental.endsAt].find(at => at > work.now);
  if (next === undefined) {
    move(work, rental, 'cancelled_by_driver', 'system', { cancelReason: 'not_collected' });
  } else if (work.now >= handOverFrom(rental)) {
    const delay = await currentDelay(work, rental);
    if (delay !== rental.delay) updateBooking(work, rental, { delay });
  }
  return next;
}

/** Only people can say what became of a vehicle, so the operator is reminded daily until they do. */
function watchOut(work: Work, rental: Rental): number {
  const daysLate = Math.floor((work.now - rental.endsAt) / DAY);
  if (daysLate < 0) return rental.endsAt;
  if (daysLate === 0) {
    enqueueNotice(work, rental, ['rider', 'overdue']);
    enqueueNotice(work, rental, ['driver', 'overdue']);
  } else {
    work.log.error(`Rental ${rental.id} is over a day late. End it before its card holds lapse.`);
  }
  return rental.endsAt + (daysLate + 1) * DAY;
}

/**
 * Looks at a rental half an hour before its start and at its start, for a vehicle that is not back,
 * and at its end, when it is overdue if still out, and lapses if nobody has acted on it.
 */
export const watchRental: JobHandler = (services, { bookingId }) =>
  transact(services, async work => {
    const rental = await findBooking(work, bookingId, 'rental');
    if (!rental || hasEnded(rental)) return;
    return rental.state === 'active' ? watchOut(work, rental) : watchUncollected(work, rental);
  });
