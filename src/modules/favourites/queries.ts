import { collection, orderBy, query } from 'firebase/firestore';
import { favouriteSchema, type Favourite } from '@domain/account/favourites';
import type { FirebaseClient } from '@/services/firebase';
import { listenToQuery, type Listener, type Unsubscribe } from '@/services/listen';

export function listenToFavourites(
  { db }: FirebaseClient,
  uid: string,
  listener: Listener<Favourite[]>,
): Unsubscribe {
  const places = query(collection(db, 'users', uid, 'places'), orderBy('createdAt'));
  return listenToQuery(places, favouriteSchema, listener);
}
