import { z } from 'zod';
import { bookingSchema } from '@domain/booking/booking';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { listenToRecentTrips } from './queries';
import { reportLink } from '@/services/lists';
import { createPersistedStore } from '@/services/persistedStore';

/** The first page of past trips, or null until the server's has been seen. */
export const useRecentTrips = createPersistedStore(
  'trips',
  { version: 1, schema: z.object({ recent: z.array(bookingSchema).nullable() }) },
  { recent: null },
);

/** Starts at sign-in, so that Trips loads offline even if it was never opened online. */
export function followRecentTrips(firebase: FirebaseClient, uid: string): Unsubscribe {
  return listenToRecentTrips(firebase, uid, {
    onData: recent => useRecentTrips.setState({ recent }),
    onLink: reportLink('trips'),
  });
}
