import { collection, deleteField, doc, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { bookingSchema, type Ride } from '@domain/booking/booking';
import { vehicleSchema, type Vehicle } from '@domain/booking/fleet';
import type { DriverStatus } from '@domain/ride/driverStatus';
import { offerSchema, type Offer } from '@domain/ride/offer';
import { SECOND } from '@domain/shared/time';
import type { FirebaseClient } from '@/services/firebase';
import { listenToQuery, type Listener, type Unsubscribe } from '@/services/listen';

/**
 * Without a signal this stays pending, so no button may wait for it. It merges, to keep the fields
 * that the server sets.
 */
export function writeDriverStatus(
  { db }: FirebaseClient,
  status: Omit<DriverStatus, 'visibleToRider'>,
): Promise<void> {
  return setDoc(doc(db, 'driverStatus', status.driverId), status, { merge: true });
}

/** If this fails, the server passes the driver over once the last position is a minute old. */
export function writeDriverOffline({ db }: FirebaseClient, driverId: string): Promise<void> {
  const offline = {
    online: false,
    lat: deleteField(),
    lng: deleteField(),
    heading: deleteField(),
    // Only statuses of format version 1 have it.
    geohash: deleteField(),
  };
  return updateDoc(doc(db, 'driverStatus', driverId), offline).catch(() => undefined);
}

export function listenToOwnVehicles(
  { db }: FirebaseClient,
  driverId: string,
  listener: Listener<Vehicle[]>,
): Unsubscribe {
  const own = query(collection(db, 'vehicles'), where('driverId', '==', driverId));
  return listenToQuery(own, vehicleSchema, listener);
}

export function listenToOffers(
  { db }: FirebaseClient,
  driverId: string,
  listener: Listener<Offer[]>,
): Unsubscribe {
  const pending = query(
    collection(db, 'offers'),
    where('driverId', '==', driverId),
    where('result', '==', 'pending'),
  );
  return listenToQuery(pending, offerSchema, listener);
}

/** The driver's live ride, and those that ended within the hour. */
export function listenToJobs(
  { db }: FirebaseClient,
  driverId: string,
  { onData, onLink }: Listener<Ride[]>,
): Unsubscribe {
  const jobs = query(
    collection(db, 'bookings'),
    where('visibleToDriver', '==', driverId),
    where('kind', '==', 'ride'),
  );
  return listenToQuery(jobs, bookingSchema, {
    onData: bookings => onData(bookings.filter(booking => booking.kind === 'ride')),
    onLink,
  });
}

/** After a sign-out the write would be refused. Without a signal, sign-out goes ahead anyway. */
export function writeOfflineAtSignOut(firebase: FirebaseClient, driverId: string): Unsubscribe {
  return firebase.auth.beforeAuthStateChanged(async user => {
    if (user) return;
    const timeout = new Promise(resolve => setTimeout(resolve, 2 * SECOND));
    await Promise.race([writeDriverOffline(firebase, driverId), timeout]);
  });
}
