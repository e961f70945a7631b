import { z } from 'zod';
import { cardSummarySchema, type Booking } from '@domain/booking/booking';
import type { Job } from '@domain/jobs';
import { calculateDepositOre } from '@domain/rental/deposit';
import { DAY, MINUTE } from '@domain/shared/time';
import { paymentIntentSchema, type PaymentIntent } from './intent';

/** Card holds lapse after 5 to 7 days. */
const HOLD_LASTS_MS = 4 * DAY;
/** How often the server tries one charge or renewal before it turns to the rider. */
export const MAX_TRIES = 4;
/** An attempt still open after this is abandoned. A caller that outlives it gets that result. */
export const GIVE_UP_AFTER_MS = MINUTE;

const holdSchema = z.object({
  /** The idempotency key of its authorisation. */
  key: z.string(),
  /** `rest` is whatever the other two did not cover when the booking ended. */
  purpose: z.enum(['price', 'deposit', 'rest']),
  amountOre: z.int(),
  /** `asked`: the vendor may or may not hold it. `spare`: held, and to be released. */
  status: z.enum(['asked', 'declined', 'held', 'spare', 'captured', 'released']),
  holdId: z.string(),
  capturedOre: z.int(),
  failedCaptures: z.int(),
  /** Only a definite no earns the next capture a new key. */
  declinedCaptures: z.int(),
});
export type Hold = z.infer<typeof holdSchema>;
export type Cover = Pick<Hold, 'purpose' | 'amountOre'>;

/** Holds asked of one card together: all are kept, or none. */
const attemptSchema = z.object({
  /** What they are for. A call with the intent of the open attempt joins it. */
  intent: paymentIntentSchema,
  paymentMethodId: z.string(),
  providerId: z.string(),
  card: cardSummarySchema.nullable().default(null),
  holds: z.array(holdSchema),
  giveUpAt: z.int(),
  outcome: z.enum(['open', 'kept', 'card_declined', 'deposit_declined', 'payment_timeout']),
});
export type Attempt = z.infer<typeof attemptSchema>;
export type Failure = Exclude<Attempt['outcome'], 'open' | 'kept'>;

/**
 * `ledgers/{bookingId}`: every hold that was asked for, written before the vendor is called. It
 * outlives a booking that was abandoned, so that its holds are released and no key is used twice.
 */
export const ledgerSchema = z.object({
  bookingId: z.string(),
  riderId: z.string(),
  /** Of the Confirm that made the booking, or null where that was not recorded. */
  requestHash: z.string().nullable().default(null),
  attempts: z.array(attemptSchema),
  renewAt: z.int().nullable(),
  /** The operator has let off whatever is not captured. */
  waived: z.boolean(),
  /** Its retention period counts from here. */
  updatedAt: z.int().optional(),
});
export type Ledger = z.infer<typeof ledgerSchema>;

export interface Bill {
  booking: Booking;
  ledger: Ledger;
}

export function holdsJob(bookingId: string): Job {
  return { kind: 'holds', bookingId };
}

export function holdsIn({ attempts }: Ledger, status: Hold['status']): Hold[] {
  return attempts.flatMap(({ holds }) => holds).filter(hold => hold.status === status);
}

/** True for a hold that the rider asked for, to settle a payment due. */
export function isSettlementHold({ attempts }: Ledger, { key }: Hold): boolean {
  return attempts.some(
    ({ intent, holds }) => intent.kind === 'settle' && holds.some(hold => hold.key === key),
  );
}

export interface CardPayment extends Pick<Attempt, 'paymentMethodId' | 'card'> {
  amountOre: number;
}

/** What has been captured from each card, in the order that the cards were first charged. */
export function listCardPayments({ attempts }: Ledger): CardPayment[] {
  const payments = new Map<string, CardPayment>();
  for (const { paymentMethodId, card, holds } of attempts) {
    for (const { capturedOre } of holds.filter(({ status }) => status === 'captured')) {
      const amountOre = (payments.get(paymentMethodId)?.amountOre ?? 0) + capturedOre;
      payments.set(paymentMethodId, { paymentMethodId, card, amountOre });
    }
  }
  return [...payments.values()];
}

export function openAttempt({ attempts }: Ledger): Attempt | undefined {
  return attempts.find(({ outcome }) => outcome === 'open');
}

/** Whether the server should ask the card for this by itself, for the first time or once more. */
export function shouldRetry({ attempts }: Ledger, kind: PaymentIntent['kind']): boolean {
  // A booking that is moved to a later time can need a second renewal.
  const lastKeptIndex = attempts.map(({ outcome }) => outcome).lastIndexOf('kept');
  const counted = kind === 'renew' ? attempts.slice(lastKeptIndex + 1) : attempts;
  const over = counted.filter(
    attempt => attempt.intent.kind === kind && attempt.outcome !== 'open',
  );
  return over.length < MAX_TRIES && over.every(({ outcome }) => outcome === 'payment_timeout');
}

/** The holds that an open booking needs. */
export function fullCover(booking: Booking): Cover[] {
  return [
    { purpose: 'price', amountOre: booking.quoteOre },
    { purpose: 'deposit', amountOre: booking.kind === 'rental' ? calculateDepositOre(booking) : 0 },
  ];
}

/** When the booking's holds must be taken again, or null if the oldest lasts until its start. */
export function getRenewalTime({ booking: { scheduledFor }, ledger }: Bill): number | null {
  const oldest = ledger.attempts.find(({ holds }) => holds.some(({ status }) => status === 'held'));
  if (!oldest || scheduledFor === null) return null;
  const takenAt = oldest.giveUpAt - GIVE_UP_AFTER_MS;
  return scheduledFor - takenAt > HOLD_LASTS_MS ? scheduledFor - DAY : null;
}
