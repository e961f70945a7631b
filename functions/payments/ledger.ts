import { z } from 'zod';
import type { Booking } from '@domain/booking/booking';
import { DAY } from '@domain/shared/time';
import type { Job } from '../jobs/job';

/** Card holds lapse after 5 to 7 days. */
const HOLD_LASTS_MS = 4 * DAY;
/** How often the server tries one charge or renewal before it turns to the rider. */
export const MAX_TRIES = 4;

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
  intent: z.string(),
  paymentMethodId: z.string(),
  providerId: z.string(),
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
  attempts: z.array(attemptSchema),
  renewAt: z.int().nullable(),
  /** The operator has let off whatever is not captured. */
  waived: z.boolean(),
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

export function openAttempt({ attempts }: Ledger): Attempt | undefined {
  return attempts.find(({ outcome }) => outcome === 'open');
}

/** Whether the server should ask the card for this by itself, for the first time or once more. */
export function worthTrying({ attempts }: Ledger, intent: string): boolean {
  const over = attempts.filter(attempt => attempt.intent === intent && attempt.outcome !== 'open');
  return over.length < MAX_TRIES && over.every(({ outcome }) => outcome === 'payment_timeout');
}

/** The holds that an open booking needs. */
export function fullCover({ kind, quoteOre, tariff }: Booking): Cover[] {
  return [
    { purpose: 'price', amountOre: quoteOre },
    { purpose: 'deposit', amountOre: kind === 'rental' ? tariff.depositOre : 0 },
  ];
}

/** When holds taken now must be taken again, or null if they will last. */
export function renewalTime({ scheduledFor }: Booking, now: number): number | null {
  return scheduledFor !== null && scheduledFor - now > HOLD_LASTS_MS ? scheduledFor - DAY : null;
}
