import { collection, query, where } from 'firebase/firestore';
import { paymentMethodSchema, type PaymentMethod } from '@domain/account/user';
import type { FirebaseClient } from '@/services/firebase';
import { listenToQuery, type Listener, type Unsubscribe } from '@/services/listen';

export function listenToCards(
  { db }: FirebaseClient,
  uid: string,
  listener: Listener<PaymentMethod[]>,
): Unsubscribe {
  const cards = query(collection(db, 'paymentMethods'), where('userId', '==', uid));
  return listenToQuery(cards, paymentMethodSchema, listener);
}
