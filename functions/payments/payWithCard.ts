import { hasEnded, type Booking } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { ownBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/subject';
import { jobId } from '../jobs/job';
import { runJob } from '../jobs/runner';
import { addHolds } from './addHolds';
import { cardRefs, presentCard } from './cards';
import { fullCover, holdsJob, type Cover } from './ledger';

function missingCover(booking: Booking): Cover[] | null {
  if (booking.paymentStatus === 'due') return [{ purpose: 'rest', amountOre: booking.dueOre }];
  if (booking.paymentStatus === 'needs_card') return fullCover(booking);
  if (booking.finalOre === 0) throw new CommandError('wrong_state');
  return null;
}

/** Settles a payment due, or replaces a card whose holds could not be renewed. */
export async function payWithCard(
  services: Services,
  caller: Caller,
  { bookingId, paymentMethodId }: CommandRequest<'payWithCard'>,
): Promise<null> {
  const settling = hasEnded(await ownBooking(services, caller, 'rider', bookingId));
  await addHolds(services, {
    bookingId,
    intent: settling ? 'settle' : 'new_card',
    async reserve(work, booking) {
      const cover = missingCover(booking);
      if (!cover) return null;
      const documents = await work.tx.getAll(...cardRefs(work.db, caller.uid, paymentMethodId));
      return { cover, card: presentCard(work, caller.uid, documents) };
    },
    promote(_work, booking) {
      if (!settling && hasEnded(booking)) throw new CommandError('wrong_state');
      return booking;
    },
  });
  await runJob(services, jobId(holdsJob(bookingId)));
  return null;
}
