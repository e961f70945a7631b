import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { hasJustEnded, type Ride } from '@domain/booking/booking';
import type { Offer } from '@domain/ride/offer';
import type { BookingEffect } from '../core/module';
import type { WriteContext } from '../core/transact';
import { driverLockRef } from './locks';
import type { Candidate } from './nearest';

type PendingOffer = Pick<Offer, 'id' | 'driverId' | 'expiresAt'>;
export type OfferFailure = 'declined' | 'expired';

export function getOfferRef(db: Firestore, id: string): DocumentReference {
  return db.doc(`offers/${id}`);
}

function describeRoute(ride: Ride): Pick<Offer, 'stops' | 'dropoff' | 'distanceM' | 'fareOre'> {
  const { stops, dropoff, estDistanceM, quoteOre } = ride;
  return { stops, dropoff, distanceM: estDistanceM, fareOre: quoteOre };
}

export function createOffer(
  { db, tx }: WriteContext,
  ride: Ride,
  { status: { driverId, vehicleId }, toPickupS }: Candidate,
  expiresAt: number,
): PendingOffer {
  const pending = { id: db.collection('offers').doc().id, driverId, expiresAt };
  const { id: bookingId, serviceCode, pickup, scheduledFor, passengers, needs, note } = ride;
  const offer: Offer = {
    ...pending,
    ...describeRoute(ride),
    bookingId,
    vehicleId,
    result: 'pending',
    serviceCode,
    pickup,
    scheduledFor,
    passengers,
    needs,
    note,
    toPickupS,
  };
  tx.create(getOfferRef(db, offer.id), offer);
  tx.create(driverLockRef(db, driverId), { bookingId });
  return pending;
}

export function closeOffer(
  { db, tx }: WriteContext,
  offer: PendingOffer,
  result: OfferFailure,
): void {
  tx.update(getOfferRef(db, offer.id), { result });
  tx.delete(driverLockRef(db, offer.driverId));
}

/** A pending offer expires when its ride ends, and follows the rider's changes until then. */
export const syncPendingOffer: BookingEffect = (context, before, after) => {
  if (before.kind !== 'ride' || after.kind !== 'ride' || !after.search?.offer) return;
  if (hasJustEnded(before, after)) {
    closeOffer(context, after.search.offer, 'expired');
  } else if (before.changeCount !== after.changeCount) {
    context.tx.update(getOfferRef(context.db, after.search.offer.id), describeRoute(after));
  }
};
