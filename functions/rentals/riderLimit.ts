import { OPEN_STATES, type Booking, type Rental } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import { exceedsRiderLimit } from '@domain/rental/limits';
import { parseBooking } from '../bookings/store';
import type { TransactionContext } from '../core/transact';
import { cardRefs, presentCard, type ChosenCard } from '../payments/cards';
import type { Draft } from '../payments/confirmBooking';
import { requireAllocation, type Allocation } from './allocation';
import type { Pool } from './fleet';

export function checkRiderLimit(rental: Draft<Rental>, otherBookings: Booking[]): void {
  const others = otherBookings.filter(booking => booking.kind === 'rental');
  if (exceedsRiderLimit(rental, others)) throw new CommandError('too_many_bookings');
}

/**
 * Plans `changes` to a rental's period or quantity within its rider's limit. Like Confirm, it reads and
 * then writes the rider's card counter, so their concurrent commands cannot exceed the limit together.
 */
export async function planWithinLimit(
  context: TransactionContext,
  pool: Pool,
  rental: Rental,
  changes: Partial<Rental>,
): Promise<{ allocation: Allocation; card: ChosenCard }> {
  const { db, tx } = context;
  const { id, riderId, paymentMethodId } = rental;
  const cardDocuments = await tx.getAll(...cardRefs(db, riderId, paymentMethodId));
  const { docs } = await db
    .collection('bookings')
    .where('riderId', '==', riderId)
    .where('state', 'in', OPEN_STATES)
    .get();
  const others = docs
    .filter(document => document.id !== id)
    .flatMap(document => parseBooking(document) ?? []);
  checkRiderLimit({ ...rental, ...changes }, others);
  const allocation = await requireAllocation(context, pool, rental, changes);
  return { allocation, card: presentCard(context, riderId, cardDocuments) };
}
