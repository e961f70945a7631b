import { z } from 'zod';
import { paymentMethodSchema, type PaymentMethod } from '@domain/account/user';
import { listenToCards } from './queries';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { reportLink } from '@/services/lists';
import { createPersistedStore } from '@/services/persistedStore';

/** `cards` is null until the server's list has been seen. */
export const useCards = createPersistedStore(
  'cards',
  { version: 1, schema: z.object({ cards: z.array(paymentMethodSchema).nullable() }) },
  { cards: null },
);

export function followCards(firebase: FirebaseClient, uid: string): Unsubscribe {
  return listenToCards(firebase, uid, {
    onData: cards => useCards.setState({ cards }),
    onLink: reportLink('cards'),
  });
}

/** Makes a new card usable without waiting for the listener. */
export function rememberCard(card: PaymentMethod): void {
  const cards = useCards.getState().cards ?? [];
  if (!cards.some(({ id }) => id === card.id)) useCards.setState({ cards: [...cards, card] });
}
