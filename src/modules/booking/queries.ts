import { and, collection, doc, or, query, where } from 'firebase/firestore';
import { bookingSchema, OPEN_STATES, type Booking } from '@domain/booking/booking';
import { driverStatusSchema, type DriverStatus } from '@domain/ride/driverStatus';
import type { FirebaseClient } from '@/services/firebase';
import { listenToDoc, listenToQuery, type Listener, type Unsubscribe } from '@/services/listen';

/** A `requested` booking is not the rider's yet: it vanishes if the card is declined. */
const BOOKED_STATES = OPEN_STATES.filter(state => state !== 'requested');

/** A rider's bookings that are under way, ahead or unpaid. */
export function listenToOpenBookings(
  { db }: FirebaseClient,
  riderId: string,
  listener: Listener<Booking[]>,
): Unsubscribe {
  const open = or(where('state', 'in', BOOKED_STATES), where('paymentStatus', '==', 'due'));
  const mine = query(collection(db, 'bookings'), and(where('riderId', '==', riderId), open));
  return listenToQuery(mine, bookingSchema, listener);
}

export function listenToBooking(
  { db }: FirebaseClient,
  bookingId: string,
  listener: Listener<Booking | null>,
): Unsubscribe {
  return listenToDoc(doc(db, 'bookings', bookingId), bookingSchema, listener);
}

export function listenToDriverPosition(
  { db }: FirebaseClient,
  driverId: string,
  listener: Listener<DriverStatus | null>,
): Unsubscribe {
  return listenToDoc(doc(db, 'driverStatus', driverId), driverStatusSchema, listener);
}
