import { randomUUID } from 'node:crypto';
import { hasEnded, type Booking } from '@domain/booking/booking';
import { errorCodeOf, CommandError } from '@domain/errors';
import { bookingRef, updateBooking } from '../bookings/store';
import { retryOnConflict } from '../core/conflicts';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { enqueue, enqueueForSweep, getJobId } from '../jobs/job';
import { runJob } from '../jobs/runner';
import { readRecords, saveLedger, type Records } from './bills';
import type { ChosenCard } from './cards';
import type { PaymentIntent } from './intent';
import {
  getRenewalTime,
  GIVE_UP_AFTER_MS,
  holdsIn,
  holdsJob,
  openAttempt,
  type Attempt,
  type Bill,
  type Cover,
  type Failure,
  type Hold,
  type Ledger,
} from './ledger';
import { cardVendor } from '../core/paymentService';

/** With these intents the new holds take the place of all earlier ones. */
const REPLACING: PaymentIntent['kind'][] = ['confirm', 'renew', 'new_card', 'rebook'];

/** May read before it writes. It runs again, with `isRetry`, if a lock that it creates is taken. */
export type Promote<B extends Booking> = (
  context: TransactionContext,
  booking: B,
  isRetry: boolean,
) => B | Promise<B>;

/** Step one: notes the holds that are about to be asked for, and when to give up on them. */
export function beginAttempt(
  context: TransactionContext,
  bill: Bill,
  intent: PaymentIntent,
  { paymentMethodId, providerId, card }: ChosenCard,
  cover: Cover[],
): Bill {
  const unused = { holdId: '', capturedOre: 0, failedCaptures: 0, declinedCaptures: 0 };
  const holds = cover
    .filter(({ amountOre }) => amountOre > 0)
    .map((part): Hold => ({ ...part, ...unused, key: randomUUID(), status: 'asked' }));
  const giveUpAt = context.now + GIVE_UP_AFTER_MS;
  bill.ledger.attempts.push({
    intent,
    paymentMethodId,
    providerId,
    card,
    holds,
    giveUpAt,
    outcome: 'open',
  });
  saveLedger(context, bill);
  enqueueForSweep(context, holdsJob(bill.booking.id), giveUpAt);
  return bill;
}

/** The vendor's id of the hold, or null when the card is declined. Safe to repeat. */
export async function authorise(
  services: Services,
  { riderId }: Ledger,
  { providerId }: Attempt,
  { key, amountOre }: Hold,
): Promise<string | null> {
  try {
    const call = { key, userId: riderId, providerId, amountOre };
    return (await cardVendor(services).authorise(call)).holdId;
  } catch (error) {
    if (errorCodeOf(error) === 'card_declined') return null;
    throw error;
  }
}

/** Step two: asks for each hold in turn, noting the answers on the attempt. */
async function askVendor(
  services: Services,
  ledger: Ledger,
  attempt: Attempt,
): Promise<Failure | null> {
  try {
    for (const [index, hold] of attempt.holds.entries()) {
      const holdId = await authorise(services, ledger, attempt, hold);
      if (holdId === null) {
        for (const unheld of attempt.holds.slice(index)) unheld.status = 'declined';
        return hold.purpose === 'deposit' ? 'deposit_declined' : 'card_declined';
      }
      hold.holdId = holdId;
      hold.status = 'held';
    }
    return null;
  } catch (error) {
    services.log.warn(`The card vendor did not answer for booking ${ledger.bookingId}.`, error);
    return 'payment_timeout';
  }
}

function getAttemptResult({ outcome }: Attempt, { booking, ledger }: Records): Bill | Failure {
  if (outcome !== 'kept' && outcome !== 'open') return outcome;
  return booking ? { booking, ledger } : 'payment_timeout';
}

/** Decides an attempt in one transaction, unless another caller has. Either way, tells the result. */
function closeAttempt(
  services: Services,
  { bookingId, attempts }: Ledger,
  decide: (
    context: TransactionContext,
    booking: Booking | null,
    ledger: Ledger,
  ) => Promise<[Attempt, Booking | null]>,
): Promise<Bill | Failure> {
  const index = attempts.length - 1;
  return transact(services, async context => {
    const { booking: before, ledger } = await readRecords(context, bookingId);
    const stored = ledger.attempts[index];
    if (!stored) return 'payment_timeout';
    if (stored.outcome !== 'open') return getAttemptResult(stored, { booking: before, ledger });

    const [attempt, booking] = await decide(context, before, ledger);
    ledger.attempts[index] = attempt;
    if (booking && attempt.outcome === 'kept') ledger.renewAt = getRenewalTime({ booking, ledger });
    saveLedger(context, { booking, ledger });
    // A first Confirm leaves nothing to capture or release, and `payWithCard` captures for itself.
    const leavesWork = index > 0 && attempt.intent.kind !== 'settle';
    if (attempt.outcome !== 'kept' || leavesWork) enqueue(context, holdsJob(bookingId));
    return getAttemptResult(attempt, { booking, ledger });
  });
}

/** Step three. */
function keepHolds<B extends Booking>(
  services: Services,
  asked: Ledger,
  attempt: Attempt,
  promote: Promote<B>,
  isRetry: boolean,
): Promise<Bill | Failure> {
  return closeAttempt(services, asked, async (context, before, ledger) => {
    if (!before) throw new CommandError('not_found');
    const kept: Attempt = { ...attempt, outcome: 'kept' };
    const booking: Booking = await promote(context, before as B, isRetry);
    if (!REPLACING.includes(attempt.intent.kind) || hasEnded(booking)) return [kept, booking];

    for (const replaced of holdsIn(ledger, 'held')) replaced.status = 'spare';
    const { paymentMethodId, card, holds } = attempt;
    const paymentIntentId = holds[0]?.holdId ?? '';
    return [
      kept,
      updateBooking(context, booking, {
        paymentStatus: 'held',
        paymentMethodId,
        card,
        paymentIntentId,
      }),
    ];
  });
}

/** Undoes step one of the ledger's last attempt. The holds job releases whatever the vendor holds. */
export function abandon(
  services: Services,
  asked: Ledger,
  attempt: Attempt,
  outcome: Failure,
): Promise<Bill | Failure> {
  const holds = attempt.holds.map((hold): Hold =>
    hold.status === 'held' ? { ...hold, status: 'spare' } : hold,
  );
  return closeAttempt(services, asked, async (context, booking) => {
    const abandoned = { ...attempt, holds, outcome };
    if (!booking) return [abandoned, null];
    for (const rollBack of context.registry.rollbacks) rollBack(context, booking);
    if (booking.state === 'requested') context.tx.delete(bookingRef(context.db, booking.id));
    return [abandoned, booking];
  });
}

/** Steps two and three of the ledger's open attempt. `promote` is committed at most once. */
export async function finishAttempt<B extends Booking>(
  services: Services,
  ledger: Ledger,
  promote: Promote<B>,
): Promise<Bill> {
  const attempt = openAttempt(ledger);
  if (!attempt) throw new Error(`Booking ${ledger.bookingId} has no open attempt.`);

  const failure = await askVendor(services, ledger, attempt);
  const result = failure
    ? await abandon(services, ledger, attempt, failure)
    : await retryOnConflict('payment_timeout', isRetry =>
        keepHolds(services, ledger, attempt, promote, isRetry),
      ).catch(async (error: unknown) => {
        await abandon(services, ledger, attempt, 'payment_timeout');
        throw error;
      });
  if (typeof result !== 'string') return result;

  // The price was held before the deposit was declined: free it before the rider tries again.
  if (result === 'deposit_declined') await runJob(services, getJobId(holdsJob(ledger.bookingId)));
  throw new CommandError(result);
}
