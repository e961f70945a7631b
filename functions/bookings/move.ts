import { hasEnded, type Booking, type BookingState } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import { sumOfLines, type FareLine } from '@domain/booking/fare';
import { HOUR } from '@domain/shared/time';
import { canTransition, type Actor } from '@domain/booking/transitions';
import type { Work } from '../core/transact';
import { enqueue } from '../jobs/job';
import { holdsJob } from '../payments/ledger';
import { updateBooking } from './store';

const REDACT_AFTER_MS = HOUR;

function ending(fareLines: FareLine[], now: number): Partial<Booking> {
  const finalOre = sumOfLines(fareLines);
  const receiptStatus = finalOre > 0 ? 'queued' : null;
  return { fareLines, finalOre, receiptStatus, paymentStatus: 'settling', endedAt: now };
}

/**
 * Moves a booking by the transition table, or refuses with `wrong_state`. One that is there already
 * is left as it is, so a repeated command is harmless. At an end, the rider is charged
 * `changes.fareLines`, or nothing without them.
 */
export function move<B extends Booking>(
  work: Work,
  booking: B,
  state: BookingState,
  actor: Actor,
  changes: Partial<B> = {},
): B {
  if (booking.state === state) return booking;
  if (!canTransition(booking, state, actor)) throw new CommandError('wrong_state');
  if (!hasEnded({ state })) return updateBooking(work, booking, { ...changes, state });

  enqueue(work, holdsJob(booking.id));
  enqueue(work, { kind: 'redact', bookingId: booking.id }, work.now + REDACT_AFTER_MS);
  const end = ending(changes.fareLines ?? [], work.now);
  return updateBooking(work, booking, { ...changes, ...end, state });
}
