import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { hasJustEnded, type Booking } from '@domain/booking/booking';
import type { WriteContext } from '../core/transact';

/** There while the driver has an offer or a job. */
export function driverLockRef(db: Firestore, driverId: string): DocumentReference {
  return db.doc(`driverLocks/${driverId}`);
}

/** There while the rider has a ride that was booked for now. */
export function riderLockRef(db: Firestore, riderId: string): DocumentReference {
  return db.doc(`riderLocks/${riderId}`);
}

function freeLocks({ db, tx }: WriteContext, booking: Booking): void {
  if (booking.kind !== 'ride') return;
  if (booking.scheduledFor === null) tx.delete(riderLockRef(db, booking.riderId));
  if (booking.driverId) tx.delete(driverLockRef(db, booking.driverId));
}

export function freeLocksAtEnd(context: WriteContext, before: Booking, after: Booking): void {
  if (hasJustEnded(before, after)) freeLocks(context, after);
}

/** Only a failed Confirm frees locks. After a later failed charge they may belong to another ride. */
export function freeLocksIfUnconfirmed(context: WriteContext, booking: Booking): void {
  if (booking.state === 'requested') freeLocks(context, booking);
}
