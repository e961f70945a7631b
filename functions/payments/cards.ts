import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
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
