import { hasEnded, type Booking, type BookingState } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import { sumOfLines, type FareLine } from '@domain/booking/fare';
import { canTransition, type Actor } from '@domain/booking/transitions';
import type { WriteContext } from '../core/transact';
import { updateBooking } from './store';

function buildEndFields(fareLines: FareLine[], now: number): Partial<Booking> {
  const finalOre = sumOfLines(fareLines);
  const receiptStatus = finalOre > 0 ? 'queued' : null;
  return { fareLines, finalOre, receiptStatus, paymentStatus: 'settling', endedAt: now };
}

/**
 * Moves a booking by the transition table, or refuses with `wrong_state`. One that is there already
 * is left as it is, so a repeated command is harmless. At an end, the rider is charged
 * `changes.fareLines`, or nothing without them.
 */
export function transitionBooking<B extends Booking>(
  context: WriteContext,
  booking: B,
  state: BookingState,
  actor: Actor,
  changes: Partial<B> = {},
): B {
  if (booking.state === state) return booking;
  if (!canTransition(booking, state, actor)) throw new CommandError('wrong_state');
  if (!hasEnded({ state })) return updateBooking(context, booking, { ...changes, state });

  const end = buildEndFields(changes.fareLines ?? [], context.now);
  return updateBooking(context, booking, { ...changes, ...end, state });
}
