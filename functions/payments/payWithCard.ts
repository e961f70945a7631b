import { hasEnded, type Booking } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { requireOwnedBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { getJobId } from '../jobs/job';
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
  const settling = hasEnded(await requireOwnedBooking(services, caller, 'rider', bookingId));
  await addHolds(services, {
    bookingId,
    intent: { kind: settling ? 'settle' : 'new_card' },
    async reserve(context, booking) {
      const cover = missingCover(booking);
      if (!cover) return null;
      const documents = await context.tx.getAll(
        ...cardRefs(context.db, caller.uid, paymentMethodId),
      );
      return { cover, card: presentCard(context, caller.uid, documents) };
    },
    promote(_context, booking) {
      if (!settling && hasEnded(booking)) throw new CommandError('wrong_state');
      return booking;
    },
  });
  await runJob(services, getJobId(holdsJob(bookingId)));
  return null;
}
