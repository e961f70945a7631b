import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Booking, Ride } from '@domain/booking/booking';
import { LOOK_AGAIN_MS, MAX_OFFERS, OFFER_MS, SEARCH_MS } from '@domain/ride/dispatch';
import type { Job } from '@domain/jobs';
import { SECOND } from '@domain/shared/time';
import type { Offer } from '@domain/ride/offer';
import { SEARCH_LEAD_MS } from '@domain/ride/schedule';
import { transitionBooking } from '../bookings/transition';
import { findBooking, updateBooking } from '../bookings/store';
import type { Services } from '../core/services';
import { transact, type TransactionContext, type WriteContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { cancelIfCardless } from '../payments/renewal';
import { driverLockRef } from './locks';
import { DISPATCH_RINGS_M, nearestDrivers, type Candidate, type Need } from './nearest';

/** Short, so that a crashed run costs little of the search. A run commits only what is still valid. */
export const SEARCH_LEASE_MS = 10 * SECOND;

type Search = NonNullable<Ride['search']>;
type OpenOffer = NonNullable<Search['offer']>;

export function searchJob(bookingId: string): Job {
  return { kind: 'search', bookingId };
}

export function offerRef(db: Firestore, id: string): DocumentReference {
  return db.doc(`offers/${id}`);
}

export async function nextDriver(
  services: Services,
  need: Need,
  exceptIds: string[],
): Promise<Candidate | undefined> {
  return (await nearestDrivers(services, [need], DISPATCH_RINGS_M, exceptIds)).get(need);
}

export function closeOffer(
  { db, tx }: WriteContext,
  offer: OpenOffer,
  result: 'declined' | 'expired',
): void {
  tx.update(offerRef(db, offer.id), { result });
  tx.delete(driverLockRef(db, offer.driverId));
}

/** Whatever ends a search, its pending offer expires in the same transaction. */
export function expireOfferAtEnd(context: WriteContext, before: Booking, after: Booking): void {
  const ended = before.state === 'searching' && after.endedAt !== null;
  if (ended && before.kind === 'ride' && before.search?.offer) {
    closeOffer(context, before.search.offer, 'expired');
  }
}

function makeOffer(
  { db, tx }: TransactionContext,
  ride: Ride,
  { status, toPickupS }: Candidate,
  expiresAt: number,
): OpenOffer {
  const { id } = db.collection('offers').doc();
  const { driverId, vehicleId } = status;
  const { id: bookingId, serviceCode, pickup, dropoff, scheduledFor } = ride;
  const trip = { serviceCode, pickup, dropoff, scheduledFor, distanceM: ride.estDistanceM };
  const card = { ...trip, fareOre: ride.quoteOre, toPickupS };
  const offer: Offer = {
    id,
    bookingId,
    driverId,
    vehicleId,
    expiresAt,
    result: 'pending',
    ...card,
  };
  tx.create(offerRef(db, id), offer);
  tx.create(driverLockRef(db, driverId), { bookingId });
  return { id, driverId, expiresAt };
}

function isOver({ startedAt, askedDriverIds }: Search, now: number): boolean {
  return askedDriverIds.length >= MAX_OFFERS || now >= startedAt + SEARCH_MS;
}

/** Starts or continues the search: asks the candidate if they are still free, or else waits. */
export async function dispatchNextOffer(
  context: TransactionContext,
  ride: Ride,
  candidate?: Candidate,
): Promise<Ride> {
  const { db, tx, now } = context;
  const lock = candidate && (await tx.get(driverLockRef(db, candidate.status.driverId)));
  const search: Search = { startedAt: now, askedDriverIds: [], ...ride.search, offer: null };
  const within = (ms: number) => Math.min(now + ms, search.startedAt + SEARCH_MS);

  if (ride.search?.offer) closeOffer(context, ride.search.offer, 'expired');
  if (candidate && !lock?.exists) {
    search.offer = makeOffer(context, ride, candidate, within(OFFER_MS));
    search.askedDriverIds = [...search.askedDriverIds, candidate.status.driverId];
  }
  // When another ride got to the candidate first, the next driver is looked for at once.
  enqueue(
    context,
    searchJob(ride.id),
    search.offer?.expiresAt ?? within(candidate ? 0 : LOOK_AGAIN_MS),
  );

  if (ride.state === 'searching') return updateBooking(context, ride, { search });
  return transitionBooking(context, ride, 'searching', 'system', { search });
}

/** When the search next has something to do. Null once it is over. */
function waitsUntil({ state, scheduledFor, search }: Ride): number | null {
  if (state === 'scheduled') return (scheduledFor ?? 0) - SEARCH_LEAD_MS;
  return state === 'searching' ? (search?.offer?.expiresAt ?? 0) : null;
}

/** The job that starts a scheduled ride's search, expires offers, asks the next driver and gives up. */
export async function continueSearch(
  services: Services,
  { bookingId }: Job<'search'>,
): Promise<number | void> {
  const seen = await findBooking(services, bookingId, 'ride');
  const dueAt = seen && waitsUntil(seen);
  const now = services.clock.now();
  if (!seen || dueAt === null) return;
  if (dueAt > now) return dueAt;

  const { search, riderId } = seen;
  const asked = search?.askedDriverIds ?? [];
  const over = search && isOver(search, now);
  const candidate = over ? undefined : await nextDriver(services, seen, [riderId, ...asked]);
  if (search && !search.offer && !over && !candidate) {
    return Math.min(now + LOOK_AGAIN_MS, search.startedAt + SEARCH_MS);
  }

  await transact(services, async context => {
    const ride = await findBooking(context, bookingId, 'ride');
    if (ride?.state !== seen.state) return;
    if ((ride.search?.askedDriverIds.length ?? 0) !== asked.length) return;
    if (cancelIfCardless(context, ride) !== ride) return;
    if (ride.search && isOver(ride.search, context.now))
      transitionBooking(context, ride, 'no_driver', 'system');
    else await dispatchNextOffer(context, ride, candidate);
  });
}
