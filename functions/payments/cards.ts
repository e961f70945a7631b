import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { CommandError } from '@domain/errors';
import { HOUR } from '@domain/shared/time';
import type { PaymentMethod } from '@domain/account/user';
import { countTurn, limitRef, type Limit } from '../core/limits';
import type { Work } from '../core/transact';
import type { Attempt } from './ledger';

/** How often one rider may have a card tried, by Confirm and by settling up. */
export const CARD_TRIES: Limit = { max: 60, windowMs: HOUR };

export type ChosenCard = Pick<Attempt, 'paymentMethodId' | 'providerId'>;

/** What `presentCard` needs the transaction to have read. */
export function cardRefs(db: Firestore, uid: string, paymentMethodId: string): DocumentReference[] {
  return [db.doc(`paymentMethods/${paymentMethodId}`), limitRef(db, `cardTries:${uid}`)];
}

/** Checks that the card is the rider's own, and counts the try. */
export function presentCard(
  work: Work,
  uid: string,
  [method, counter]: DocumentSnapshot[],
): ChosenCard {
  const card = method?.data() as PaymentMethod | undefined;
  if (card?.userId !== uid || !counter) throw new CommandError('card_missing');
  countTurn(work, counter, CARD_TRIES);
  return { paymentMethodId: card.id, providerId: card.providerId };
}
