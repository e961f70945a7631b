import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { hasEnded, type Booking, type Rental } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import { exceedsRiderLimit } from '@domain/rental/limits';
import type { TransactionContext } from '../core/transact';
import {
  cardRefs,
  listOpenOrUnpaidBookings,
  presentCard,
  type ChosenCard,
} from '../payments/cards';
import type { Draft } from '../payments/confirmBooking';
import { requireAllocation, type Allocation } from './allocation';
import { findBookedPool, type Pool } from './fleet';

/** What a change to a rental's period or quantity is planned from. */
export interface PlanInputs {
  pool: Pool;
  cardDocuments: DocumentSnapshot[];
  /** The rider's other open bookings. */
  otherBookings: Booking[];
}

export function checkRiderLimit(rental: Draft<Rental>, otherBookings: Booking[]): void {
  const others = otherBookings.filter(booking => booking.kind === 'rental');
  if (exceedsRiderLimit(rental, others)) throw new CommandError('too_many_bookings');
}

export async function readPlanInputs(
  context: TransactionContext,
  rental: Rental,
): Promise<PlanInputs> {
  const { db, tx } = context;
  const { id, riderId, paymentMethodId } = rental;
  const cardRead = tx.getAll(...cardRefs(db, riderId, paymentMethodId));
  const [pool, cardDocuments, bookings] = await Promise.all([
    findBookedPool(context, rental),
    cardRead,
    listOpenOrUnpaidBookings(db, riderId, cardRead),
  ]);
  if (!pool) throw new CommandError('vehicle_inactive');
  const otherBookings = bookings.filter(other => other.id !== id && !hasEnded(other));
  return { pool, cardDocuments, otherBookings };
}

/**
 * Plans `changes` to a rental's period or quantity within its rider's limit. Like Confirm, it writes
 * the rider's card counter, so their concurrent commands cannot exceed the limit together.
 */
export async function planWithinLimit(
  context: TransactionContext,
  { pool, cardDocuments, otherBookings }: PlanInputs,
  rental: Rental,
  changes: Partial<Rental>,
): Promise<{ allocation: Allocation; card: ChosenCard }> {
  checkRiderLimit({ ...rental, ...changes }, otherBookings);
  const allocation = await requireAllocation(context, pool, rental, changes);
  return { allocation, card: presentCard(context, rental.riderId, cardDocuments) };
}
