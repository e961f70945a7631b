import { hasEnded, type Rental } from '@domain/booking/booking';
import { handOverFrom } from '@domain/rental/terms';
import { DAY } from '@domain/shared/time';
import { transitionBooking } from '../bookings/transition';
import { findBooking, updateBooking } from '../bookings/store';
import { transact, type TransactionContext } from '../core/transact';
import type { JobHandler } from '../core/module';
import { enqueueNotice } from '../notifications/events';
import { currentDelay } from './delays';

async function watchUncollected(
  context: TransactionContext,
  rental: Rental,
): Promise<number | void> {
  const next = [handOverFrom(rental), rental.scheduledFor, rental.endsAt].find(
    at => at > context.now,
  );
  if (next === undefined) {
    transitionBooking(context, rental, 'cancelled_by_driver', 'system', {
      cancelReason: 'not_collected',
    });
  } else if (context.now >= handOverFrom(rental)) {
    const delay = await currentDelay(context, rental);
    if (delay !== rental.delay) updateBooking(context, rental, { delay });
  }
  return next;
}

/** Only people can say what became of a vehicle, so the operator is reminded daily until they do. */
function watchOut(context: TransactionContext, rental: Rental): number {
  const daysLate = Math.floor((context.now - rental.endsAt) / DAY);
  if (daysLate < 0) return rental.endsAt;
  if (daysLate === 0) {
    enqueueNotice(context, rental, { party: 'rider', event: 'overdue' });
    enqueueNotice(context, rental, { party: 'driver', event: 'overdue' });
  } else {
    context.log.error(
      `Rental ${rental.id} is over a day late. End it before its card holds lapse.`,
    );
  }
  return rental.endsAt + (daysLate + 1) * DAY;
}

/**
 * Looks at a rental half an hour before its start and at its start, for a vehicle that is not back,
 * and at its end, when it is overdue if still out, and lapses if nobody has acted on it.
 */
export const watchRental: JobHandler<'watchRental'> = (services, { bookingId }) =>
  transact(services, async context => {
    const rental = await findBooking(context, bookingId, 'rental');
    if (!rental || hasEnded(rental)) return;
    return rental.state === 'active'
      ? watchOut(context, rental)
      : watchUncollected(context, rental);
  });
