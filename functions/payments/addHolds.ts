import { isDeepStrictEqual } from 'node:util';
import type { Booking } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { beginAttempt, finishAttempt, type Promote } from './attempts';
import { requireBill } from './bills';
import type { ChosenCard } from './cards';
import type { PaymentIntent } from './intent';
import { openAttempt, type Bill, type Cover, type Ledger } from './ledger';
import { cardVendor } from '../core/paymentService';

interface HoldRequest {
  cover: Cover[];
  /** By default, the card that the booking last used. */
  card?: ChosenCard;
}

export interface FurtherHolds<B extends Booking> {
  bookingId: string;
  /**
   * Names what they are for. A second call with the same intent joins one that is under way.
   * A function runs before any other step, so it can also refuse the caller.
   */
  intent: PaymentIntent | ((booking: B) => PaymentIntent);
  /**
   * Checks the booking, takes any locks, and says what to hold, or null when nothing is needed.
   * The module's rollback gives the locks up.
   */
  reserve(
    context: TransactionContext,
    booking: B,
    ledger: Ledger,
  ): HoldRequest | null | Promise<HoldRequest | null>;
  /** Applies the change once the card has agreed. If it refuses, the holds are released. */
  promote?: Promote<B>;
}

/**
 * Takes further holds for a booking, in Confirm's three steps. Check first whose booking it is.
 * Resolves to the bill with the new holds, or to null if none were needed.
 */
export async function addHolds<B extends Booking>(
  services: Services,
  {
    bookingId,
    intent: intentSource,
    reserve,
    promote = (_context, booking) => booking,
  }: FurtherHolds<B>,
): Promise<Bill | null> {
  cardVendor(services);
  const ledger = await transact(services, async context => {
    const bill = await requireBill(context, bookingId);
    const intent =
      typeof intentSource === 'function' ? intentSource(bill.booking as B) : intentSource;
    const underWay = openAttempt(bill.ledger);
    if (isDeepStrictEqual(underWay?.intent, intent)) return bill.ledger;
    if (underWay) throw new CommandError('payment_timeout');

    const request = await reserve(context, bill.booking as B, bill.ledger);
    if (!request) return null;
    const card =
      request.card ?? bill.ledger.attempts.filter(({ outcome }) => outcome === 'kept').pop();
    if (!card) throw new CommandError('card_missing');
    return beginAttempt(context, bill, intent, card, request.cover).ledger;
  });
  return ledger && finishAttempt(services, ledger, promote);
}
