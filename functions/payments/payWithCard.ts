import { hasEnded } from '@domain/booking/booking';
import type { CommandRequest, CommandResult } from '@domain/commands';
import { CommandError } from '@domain/errors';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact } from '../core/transact';
import { enqueue } from '../jobs/job';
import { addHolds } from './addHolds';
import { requireBill } from './bills';
import { cardRefs, presentCard } from './cards';
import { capture } from './holdCalls';
import { fullCover, holdsIn, holdsJob, isSettlementHold, type Bill, type Cover } from './ledger';
import { findNextCapture, getUnpaidOre } from './settlement';

type PaymentResult = CommandResult<'payWithCard'>;

function getMissingCover({ booking, ledger }: Bill): Cover[] | null {
  if (booking.paymentStatus === 'needs_card') return fullCover(booking);
  if (booking.finalOre === 0) throw new CommandError('wrong_state');
  const isAuthorised = holdsIn(ledger, 'held').some(hold => isSettlementHold(ledger, hold));
  if (booking.paymentStatus !== 'due' || isAuthorised) return null;
  return [{ purpose: 'rest', amountOre: booking.dueOre }];
}

/** Tries the next capture. Resolves to whether that paid the booking and left no hold. */
async function tryNextCapture(services: Services, bill: Bill): Promise<boolean> {
  const share = findNextCapture(bill);
  if (!share) return false;
  try {
    await capture(services, bill.ledger, share);
  } catch (error) {
    services.log.warn(`The payment due on booking ${bill.booking.id} was not captured.`, error);
    return false;
  }
  return share.amountOre === getUnpaidOre(bill) && holdsIn(bill.ledger, 'held').length === 1;
}

/** Captures before it answers, so that the answer is true. The holds job does whatever is left. */
async function captureDuePayment(services: Services, authorised: Bill): Promise<PaymentResult> {
  if (await tryNextCapture(services, authorised)) return { paymentStatus: 'paid' };
  const bookingId = authorised.booking.id;
  const bill = await transact(services, async context => {
    const current = await requireBill(context, bookingId);
    enqueue(context, holdsJob(bookingId));
    return current;
  });
  const { paymentStatus } = bill.booking;
  if (paymentStatus !== 'due') return { paymentStatus };
  throw new CommandError(findNextCapture(bill) ? 'payment_timeout' : 'card_declined');
}

/** Settles a payment due, or replaces a card whose holds could not be renewed. */
export async function payWithCard(
  services: Services,
  caller: Caller,
  { bookingId, paymentMethodId }: CommandRequest<'payWithCard'>,
): Promise<PaymentResult> {
  let isSettling = false;
  const bill = await addHolds(services, {
    bookingId,
    intent(booking) {
      if (booking.riderId !== caller.uid) throw new CommandError('not_allowed');
      isSettling = hasEnded(booking);
      return { kind: isSettling ? 'settle' : 'new_card' };
    },
    async reserve(context, booking, ledger) {
      const cover = getMissingCover({ booking, ledger });
      if (!cover) return null;
      const documents = await context.tx.getAll(
        ...cardRefs(context.db, caller.uid, paymentMethodId),
      );
      return { cover, card: presentCard(context, caller.uid, documents) };
    },
    promote(_context, booking) {
      if (!isSettling && hasEnded(booking)) throw new CommandError('wrong_state');
      return booking;
    },
  });
  if (!isSettling) return { paymentStatus: 'held' };
  return captureDuePayment(services, bill ?? (await requireBill(services, bookingId)));
}
