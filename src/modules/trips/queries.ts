import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import { bookingSchema, type Booking } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import type { FirebaseClient } from '@/services/firebase';
import { listenToQuery, parseDocs, type Listener, type Unsubscribe } from '@/services/listen';

export const TRIPS_PER_PAGE = 20;

function pageOfEnded({ db }: FirebaseClient, riderId: string): Query {
  return query(
    collection(db, 'bookings'),
    where('riderId', '==', riderId),
    where('endedAt', '>', 0),
    orderBy('endedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(TRIPS_PER_PAGE),
  );
}

/** The first page of a rider's ended bookings, newest first. */
export function listenToRecentTrips(
  firebase: FirebaseClient,
  riderId: string,
  listener: Listener<Booking[]>,
): Unsubscribe {
  return listenToQuery(pageOfEnded(firebase, riderId), bookingSchema, listener);
}

export async function fetchTripsBefore(
  firebase: FirebaseClient,
  last: Booking,
): Promise<Booking[]> {
  const page = query(pageOfEnded(firebase, last.riderId), startAfter(last.endedAt, last.id));
  const { docs } = await getDocsFromServer(page).catch(() => {
    throw new CommandError('unreachable');
  });
  return parseDocs(docs, bookingSchema);
}
