import type { Ride } from '@domain/booking/booking';
import type { Job } from '@domain/jobs';
import {
  LOOK_AGAIN_MS,
  MAX_DRIVER_DISTANCE_M,
  MAX_OFFERS,
  OFFER_MS,
  SEARCH_MS,
} from '@domain/ride/dispatch';
import { getSearchStartTime, MAX_OVERDUE_MS } from '@domain/ride/schedule';
import { SECOND } from '@domain/shared/time';
import { findBooking, updateBooking } from '../bookings/store';
import { transitionBooking } from '../bookings/transition';
import { retryOnConflict } from '../core/conflicts';
import type { Services } from '../core/services';
import { transact, type WriteContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { cancelIfCardless } from '../payments/renewal';
import { DriverClaim } from './claims';
import { findNearestDrivers, selectDrivers, type Candidate, type Demand } from './nearest';
import { closeOffer, createOffer, type OfferFailure } from './offerStore';
import { findLastPosition } from './positions';
import { notifyReservationEnded } from './reservations';

/** Short, so that a crashed run costs little of the search. A run commits only what is still valid. */
export const SEARCH_LEASE_MS = 10 * SECOND;

type Search = NonNullable<Ride['search']>;

export type SearchCriteria = Demand &
  Pick<Ride, 'riderId' | 'search' | 'reservation' | 'cancelledDriverIds'>;

export function searchJob(bookingId: string): Job {
  return { kind: 'search', bookingId };
}

/** The driver who has reserved the ride, if they can be asked, and otherwise the nearest. */
export async function findNextDriver(
  services: Services,
  ride: SearchCriteria,
  claim: DriverClaim,
): Promise<Candidate | undefined> {
  const { riderId, serviceCode, search, reservation, cancelledDriverIds } = ride;
  const excludedDriverIds = [riderId, ...cancelledDriverIds, ...(search?.askedDriverIds ?? [])];
  const options = { excludedDriverIds, claim };

  const reservedStatus = await findLastPosition(services, reservation?.driverId ?? null);
  if (reservedStatus) {
    const scan = { statuses: [reservedStatus], radiusM: MAX_DRIVER_DISTANCE_M };
    const selected = await selectDrivers(services, [{ demand: ride, scan }], options);
    if (selected.has(serviceCode)) return selected.get(serviceCode);
  }
  return (await findNearestDrivers(services, [ride], options)).get(serviceCode);
}

function isSearchOver({ search, scheduledFor }: Ride, now: number): boolean {
  if (!search) return now - (scheduledFor ?? now) > MAX_OVERDUE_MS;
  return search.askedDriverIds.length >= MAX_OFFERS || now >= search.startedAt + SEARCH_MS;
}

/**
 * Starts or continues the search: offers the ride to `candidate`, or waits if there is none. The commit
 * fails if another ride has locked `candidate`, so run it under `retryOnConflict`.
 */
export function dispatchNextOffer(
  context: WriteContext,
  ride: Ride,
  candidate: Candidate | undefined,
  previousResult: OfferFailure = 'expired',
): Ride {
  const { now } = context;
  const search: Search = { startedAt: now, askedDriverIds: [], ...ride.search, offer: null };
  const getDeadline = (ms: number): number => Math.min(now + ms, search.startedAt + SEARCH_MS);

  if (ride.search?.offer) closeOffer(context, ride.search.offer, previousResult);
  if (candidate) {
    search.offer = createOffer(context, ride, candidate, getDeadline(OFFER_MS));
    search.askedDriverIds = [...search.askedDriverIds, candidate.status.driverId];
  }
  enqueue(context, searchJob(ride.id), search.offer?.expiresAt ?? getDeadline(LOOK_AGAIN_MS));

  // A reservation is a right to the first offer, and ends with that offer.
  const keepsReservation =
    search.askedDriverIds.length === 0 || search.offer?.driverId === ride.reservation?.driverId;
  if (!keepsReservation && previousResult !== 'declined') notifyReservationEnded(context, ride);
  const changes = { search, reservation: keepsReservation ? ride.reservation : null };
  if (ride.state === 'searching') return updateBooking(context, ride, changes);
  return transitionBooking(context, ride, 'searching', 'system', changes);
}

async function tryAdvanceSearch(
  services: Services,
  snapshot: Ride,
  result: OfferFailure,
  claim: DriverClaim,
): Promise<number | void> {
  const { id, state, search, scheduledFor } = snapshot;
  const now = services.clock.now();
  const isOver = isSearchOver(snapshot, now);
  const candidate = isOver ? undefined : await findNextDriver(services, snapshot, claim);
  if (search && !search.offer && !isOver && !candidate) {
    return Math.min(now + LOOK_AGAIN_MS, search.startedAt + SEARCH_MS);
  }

  await transact(services, async context => {
    const ride = await findBooking(context, id, 'ride');
    if (ride?.state !== state || ride.scheduledFor !== scheduledFor) return;
    if (ride.search?.askedDriverIds.length !== search?.askedDriverIds.length) return;
    if (cancelIfCardless(context, ride) !== ride) return;
    if (!isSearchOver(ride, context.now)) {
      dispatchNextOffer(context, ride, candidate, result);
      return;
    }
    if (ride.search?.offer) closeOffer(context, ride.search.offer, result);
    transitionBooking(context, ride, 'no_driver', 'system', {
      search: ride.search && { ...ride.search, offer: null },
    });
  });
}

/**
 * Closes the pending offer of `snapshot` as `result`, and asks the next driver or gives up. It does
 * nothing if the search has moved on since `snapshot` was read. If there is nothing to write, it
 * resolves to the time to look again.
 */
export function advanceSearch(
  services: Services,
  snapshot: Ride,
  result: OfferFailure,
): Promise<number | void> {
  const claim = new DriverClaim(services, snapshot.id);
  return retryOnConflict('unexpected', () =>
    tryAdvanceSearch(services, snapshot, result, claim),
  ).finally(() => claim.release());
}

/** When the search next has something to do. Null once it is over. */
function getNextStepTime({ state, scheduledFor, search }: Ride): number | null {
  if (state === 'scheduled') return getSearchStartTime(scheduledFor ?? 0);
  return state === 'searching' ? (search?.offer?.expiresAt ?? 0) : null;
}

/** The job that starts a scheduled ride's search, expires offers, asks the next driver and gives up. */
export async function continueSearch(
  services: Services,
  { bookingId }: Job<'search'>,
): Promise<number | void> {
  const ride = await findBooking(services, bookingId, 'ride');
  const dueAt = ride && getNextStepTime(ride);
  if (!ride || dueAt === null) return;
  return dueAt > services.clock.now() ? dueAt : advanceSearch(services, ride, 'expired');
}
