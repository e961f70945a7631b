import { randomUUID } from 'node:crypto';
import { hasEnded, type Booking } from '@domain/booking/booking';
import { errorCodeOf, CommandError } from '@domain/errors';
import { MINUTE } from '@domain/shared/time';
import { bookingRef, updateBooking } from '../bookings/store';
import type { Services } from '../core/services';
import { transact, type Work } from '../core/transact';
import { enqueue, jobId } from '../jobs/job';
import { runJob } from '../jobs/runner';
import { readRecords, saveLedger } from './bills';
import type { ChosenCard } from './cards';
import {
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
import { cardVendor } from './paymentService';

/** As long as a function may run. An attempt still open after this has lost its caller. */
export const GIVE_UP_AFTER_MS = MINUTE;

/** With these intents the new holds take the place of all earlier ones. */
const REPLACING = ['confirm', 'renew', 'new_card'];

export type Promote<B extends Booking> = (work: Work, booking: B) => B | Promise<B>;

/** Step one: notes the holds that are about to be asked for, and when to give up on them. */
export function beginAttempt(
  work: Work,
  bill: Bill,
  intent: string,
  { paymentMethodId, providerId }: ChosenCard,
  cover: Cover[],
): Bill {
  const unused = { holdId: '', capturedOre: 0, failedCaptures: 0, declinedCaptures: 0 };
  const holds = cover
    .filter(({ amountOre }) => amountOre > 0)
    .map((part): Hold => ({ ...part, ...unused, key: randomUUID(), status: 'asked' }));
  const giveUpAt = work.now + GIVE_UP_AFTER_MS;
  bill.ledger.attempts.push({
    intent,
    paymentMethodId,
    providerId,
    holds,
    giveUpAt,
    outcome: 'open',
  });
  saveLedger(work, bill);
  enqueue(work, holdsJob(bill.booking.id), giveUpAt);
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

function resultOf({ outcome }: Attempt, booking: Booking | null): Booking | Failure {
  if (outcome === 'kept' || outcome === 'open') return booking ?? 'payment_timeout';
  return outcome;
}

/** Decides an attempt in one transaction, unless another caller has. Either way, tells the result. */
function closeAttempt(
  services: Services,
  { bookingId, attempts }: Ledger,
  decide: (
    work: Work,
    booking: Booking | null,
    ledger: Ledger,
  ) => Promise<[Attempt, Booking | null]>,
): Promise<Booking | Failure> {
  const index = attempts.length - 1;
  return transact(services, async work => {
    const { booking: before, ledger } = await readRecords(work, bookingId);
    const stored = ledger.attempts[index];
    if (!stored) return 'payment_timeout';
    if (stored.outcome !== 'open') return resultOf(stored, before);

    const [attempt, booking] = await decide(work, before, ledger);
    ledger.attempts[index] = attempt;
    saveLedger(work, { booking, ledger });
    // After a first Confirm that went well there is nothing to capture or release.
    if (attempt.outcome !== 'kept' || index > 0) enqueue(work, holdsJob(bookingId));
    return resultOf(attempt, booking);
  });
}

/** Step three. */
function keep<B extends Booking>(
  services: Services,
  asked: Ledger,
  attempt: Attempt,
  promote: Promote<B>,
): Promise<Booking | Failure> {
  return closeAttempt(services, asked, async (work, before, ledger) => {
    if (!before) throw new CommandError('not_found');
    const kept: Attempt = { ...attempt, outcome: 'kept' };
    const booking: Booking = await promote(work, before as B);
    if (!REPLACING.includes(attempt.intent) || hasEnded(booking)) return [kept, booking];

    for (const replaced of holdsIn(ledger, 'held')) replaced.status = 'spare';
    if (attempt.intent !== 'confirm') ledger.renewAt = null;
    const { paymentMethodId, holds } = attempt;
    const paymentIntentId = holds[0]?.holdId ?? '';
    return [
      kept,
      updateBooking(work, booking, { paymentStatus: 'held', paymentMethodId, paymentIntentId }),
    ];
  });
}

/** Undoes step one of the ledger's last attempt. The holds job releases whatever the vendor holds. */
export function abandon(
  services: Services,
  asked: Ledger,
  attempt: Attempt,
  outcome: Failure,
): Promise<Booking | Failure> {
  const holds = attempt.holds.map((hold): Hold =>
    hold.status === 'held' ? { ...hold, status: 'spare' } : hold,
  );
  return closeAttempt(services, asked, async (work, booking) => {
    const abandoned = { ...attempt, holds, outcome };
    if (!booking) return [abandoned, null];
    for (const subject of work.subjects) subject.afterAbandon?.(work, booking);
    if (booking.state === 'requested') work.tx.delete(bookingRef(work.db, booking.id));
    return [abandoned, booking];
  });
}

/** Steps two and three of the ledger's open attempt. `promote` is committed at most once. */
export async function finishAttempt<B extends Booking>(
  services: Services,
  ledger: Ledger,
  promote: Promote<B>,
): Promise<Booking> {
  const attempt = openAttempt(ledger);
  if (!attempt) throw new Error(`Booking ${ledger.bookingId} has no open attempt.`);

  const failure = await askVendor(services, ledger, attempt);
  const result = failure
    ? await abandon(services, ledger, attempt, failure)
    : await keep(services, ledger, attempt, promote).catch(async (error: unknown) => {
        await abandon(services, ledger, attempt, 'payment_timeout');
        throw error;
      });
  if (typeof result !== 'string') return result;

  // The price was held before the deposit was declined: free it before the rider tries again.
  if (result === 'deposit_declined') await runJob(services, jobId(holdsJob(ledger.bookingId)));
  throw new CommandError(result);
}
