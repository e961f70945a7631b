import { collection, query, where } from 'firebase/firestore';
import { rentalSchema, type Rental } from '@domain/booking/booking';
import type { FirebaseClient } from '@/services/firebase';
import { listenToQuery, type Unsubscribe } from '@/services/listen';

/** A host's open rentals, and those that ended within the hour. */
export function listenToHostedRentals(
  { db }: FirebaseClient,
  hostId: string,
  onData: (rentals: Rental[]) => void,
): Unsubscribe {
  const hosted = query(
    collection(db, 'bookings'),
    where('visibleToDriver', '==', hostId),
    where('kind', '==', 'rental'),
  );
  return listenToQuery(hosted, rentalSchema, { onData });
}
