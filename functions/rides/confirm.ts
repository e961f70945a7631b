import { isLiveRide, type Ride } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { isDuplicateRide, scheduleProblem } from '@domain/ride/schedule';
import { transitionBooking } from '../bookings/transition';
import { alreadyExists } from '../core/documents';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import type { TransactionContext } from '../core/transact';
import { activeTariff } from '../fleet/fleet';
import { confirmBooking, type ConfirmSteps, type Draft } from '../payments/confirmBooking';
import { DriverClaim } from './claims';
import { riderLockRef } from './locks';
import type { Candidate } from './nearest';
import { priceTrip } from './pricing';
import { dispatchNextOffer, findNextDriver, type SearchCriteria } from './search';
import { createTripRouter, requireRoutedTrip, type RoutedTrip } from './tripRouting';
import { validateParty } from './vehicles';

type Request = CommandRequest<'confirmRide'>;

/** The fields of a ride that no driver has been asked for yet. */
export const NEW_RIDE_FIELDS = {
  rentalHours: null,
  stationId: null,
  driverId: null,
  visibleToDriver: null,
  driver: null,
  vehicleId: null,
  vehicle: null,
  passedStopCount: 0,
  changeCount: 0,
  changedAt: null,
  reservation: null,
  replacement: null,
  replacesBookingId: null,
  cancelledDriverIds: [],
  search: null,
  approach: null,
  reachedPickupAt: null,
  startedAt: null,
  completedAt: null,
  fareChange: null,
  drivenPath: null,
} satisfies Partial<Ride>;

interface SearchingSteps extends Pick<ConfirmSteps<Ride>, 'draft' | 'checkConflicts'> {
  /** What the search needs of the ride, which is known before its price. */
  criteria: Promise<SearchCriteria>;
  startSearch(
    context: TransactionContext,
    ride: Ride,
    candidate: Candidate | undefined,
  ): Ride | Promise<Ride>;
}

/** Books a ride that searches at once. Its first driver is looked for while the bank is asked. */
export async function bookAndSearch(
  services: Services,
  riderId: string,
  request: Pick<Request, 'bookingId' | 'paymentMethodId' | 'seenPriceOre'>,
  { criteria, draft, checkConflicts, startSearch }: SearchingSteps,
): Promise<TransitionResult> {
  const claim = new DriverClaim(services, request.bookingId);
  // If the lookup fails, the search job looks again. If `criteria` rejects, so does `draft`.
  const firstDriver = criteria
    .then(ride => findNextDriver(services, ride, claim))
    .catch(error => {
      if (!(error instanceof CommandError)) {
        services.log.warn(`No first driver was looked up for ${request.bookingId}.`, error);
      }
      return undefined;
    });
  try {
    return await confirmBooking<Ride>(services, { uid: riderId }, request, {
      draft,
      checkConflicts,
      reserve({ db, tx }, { id, scheduledFor }) {
        if (scheduledFor === null) tx.create(riderLockRef(db, riderId), { bookingId: id });
      },
      async promote(context, ride, isRetry) {
        const candidate = await (isRetry ? findNextDriver(services, ride, claim) : firstDriver);
        return startSearch(context, ride, candidate);
      },
    });
  } catch (error) {
    throw alreadyExists(error) ? new CommandError('ride_in_progress') : error;
  } finally {
    // A function is frozen once it has answered, so nothing may be left running.
    await firstDriver;
    claim.release();
  }
}

async function routeRequest(services: Services, request: Request): Promise<RoutedTrip> {
  const routeTrip = await createTripRouter(services, request, [request.serviceCode]);
  return requireRoutedTrip(routeTrip(request.serviceCode));
}

async function draftRide(
  services: Services,
  request: Request,
  routing: Promise<RoutedTrip>,
): Promise<Draft<Ride>> {
  const { serviceCode, note, passengers, needs, anotherVehicle } = request;
  const [tariff, routedTrip, partyError] = await Promise.all([
    activeTariff(services, serviceCode),
    routing,
    validateParty(services, serviceCode, request),
  ]);
  if (partyError) throw new CommandError(partyError);

  return {
    ...NEW_RIDE_FIELDS,
    ...priceTrip(tariff, routedTrip),
    kind: 'ride',
    serviceCode,
    tariff,
    note,
    passengers,
    needs,
    anotherVehicle,
  };
}

export function confirmRide(
  services: Services,
  caller: Caller,
  request: Request,
): Promise<TransitionResult> {
  const { scheduledFor, anotherVehicle } = request;
  if (scheduledFor === null) {
    const routing = routeRequest(services, request);
    return bookAndSearch(services, caller.uid, request, {
      criteria: routing.then(trip => ({
        ...request,
        ...NEW_RIDE_FIELDS,
        ...trip,
        riderId: caller.uid,
      })),
      draft: () => draftRide(services, request, routing),
      checkConflicts(_draft, openBookings) {
        if (openBookings.some(isLiveRide)) throw new CommandError('ride_in_progress');
      },
      startSearch: dispatchNextOffer,
    });
  }
  return confirmBooking<Ride>(services, caller, request, {
    async draft() {
      const scheduleError = scheduleProblem(scheduledFor, services.clock.now());
      if (scheduleError) throw new CommandError(scheduleError);
      return draftRide(services, request, routeRequest(services, request));
    },
    checkConflicts(draft, openBookings) {
      if (!anotherVehicle && openBookings.some(other => isDuplicateRide(draft, other))) {
        throw new CommandError('duplicate_ride');
      }
    },
    reserve: () => undefined,
    promote: (context, ride) => transitionBooking(context, ride, 'scheduled', 'system'),
  });
}
