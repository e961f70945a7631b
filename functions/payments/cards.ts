import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { bookingSchema, type Booking } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import { HOUR } from '@domain/shared/time';
import { paymentMethodSchema } from '@domain/account/user';
import { recordRateLimitUse, limitRef, type RateLimit } from '../core/limits';
import type { TransactionContext } from '../core/transact';
import type { Attempt } from './ledger';

/** How often one rider may have a card tried, by Confirm and by settling up. */
export const CARD_TRIES: RateLimit = { max: 60, windowMs: HOUR };

export type ChosenCard = Pick<Attempt, 'paymentMethodId' | 'providerId' | 'card'>;

/** What `presentCard` needs the transaction to have read. */
export function cardRefs(db: Firestore, uid: string, paymentMethodId: string): DocumentReference[] {
  return [db.doc(`paymentMethods/${paymentMethodId}`), limitRef(db, `cardTries:${uid}`)];
}

/** Checks that the card is the rider's own, and counts the try. */
export function presentCard(
  context: TransactionContext,
  uid: string,
  [method, counter]: DocumentSnapshot[],
): ChosenCard {
  const card = method?.exists ? paymentMethodSchema.parse(method.data()) : null;
  if (card?.userId !== uid || !counter) throw new CommandError('card_missing');
  recordRateLimitUse(context, counter, CARD_TRIES);
  const { id, providerId, brand, last4 } = card;
  return { paymentMethodId: id, providerId, card: { brand, last4 } };
}

/**
 * The rider's open and unpaid bookings, read concurrently with `cardRead`: the transaction's read of
 * `cardRefs`. The query takes no lock. But every `presentCard` writes the card counter, so a concurrent
 * command is either in this list, or conflicts with the transaction and is in the list on its retry.
 */
export async function listOpenOrUnpaidBookings(
  db: Firestore,
  riderId: string,
  cardRead: Promise<DocumentSnapshot[]>,
): Promise<Booking[]> {
  const query = db
    .collection('bookings')
    .where('riderId', '==', riderId)
    .where('paymentStatus', 'in', ['pending', 'held', 'needs_card', 'due']);
  const [snapshot, [, counter]] = await Promise.all([query.get(), cardRead]);
  const isStale = counter?.updateTime !== undefined && counter.updateTime > snapshot.readTime;
  const { docs } = isStale ? await query.get() : snapshot;
  return docs.map(document => bookingSchema.parse(document.data()));
}
