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
import { createTripPricer, requirePricedTrip } from './pricing';
import { dispatchNextOffer, findNextDriver } from './search';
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
  search: null,
  approach: null,
  reachedPickupAt: null,
  startedAt: null,
  completedAt: null,
  fareChange: null,
  drivenPath: null,
} satisfies Partial<Ride>;

interface SearchingSteps extends Pick<ConfirmSteps<Ride>, 'draft' | 'checkConflicts'> {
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
  { draft: buildDraft, checkConflicts, startSearch }: SearchingSteps,
): Promise<TransitionResult> {
  const claim = new DriverClaim(services, request.bookingId);
  let firstDriver: Promise<Candidate | undefined> | undefined;
  try {
    return await confirmBooking<Ride>(services, { uid: riderId }, request, {
      async draft() {
        const draft = await buildDraft();
        // If this fails, the search job looks again.
        firstDriver = findNextDriver(services, { ...draft, riderId }, claim).catch(error => {
          services.log.warn(`No first driver was looked up for ${request.bookingId}.`, error);
          return undefined;
        });
        return draft;
      },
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

async function draftRide(services: Services, request: Request): Promise<Draft<Ride>> {
  const { serviceCode, scheduledFor, note, passengers, needs, anotherVehicle } = request;
  const scheduleError =
    scheduledFor !== null && scheduleProblem(scheduledFor, services.clock.now());
  if (scheduleError) throw new CommandError(scheduleError);
  const [tariff, priceTrip, partyError] = await Promise.all([
    activeTariff(services, serviceCode),
    createTripPricer(services, request, [serviceCode]),
    validateParty(services, serviceCode, request),
  ]);
  const pricedTrip = requirePricedTrip(priceTrip(tariff));
  if (partyError) throw new CommandError(partyError);

  return {
    ...NEW_RIDE_FIELDS,
    ...pricedTrip,
    kind: 'ride',
    serviceCode,
    tariff,
    note,
    passengers,
    needs,
    anotherVehicle,
    replacesBookingId: null,
    cancelledDriverIds: [],
  };
}

export function confirmRide(
  services: Services,
  caller: Caller,
  request: Request,
): Promise<TransitionResult> {
  const { scheduledFor, anotherVehicle } = request;
  if (scheduledFor === null) {
    return bookAndSearch(services, caller.uid, request, {
      draft: () => draftRide(services, request),
      checkConflicts(_draft, openBookings) {
        if (openBookings.some(isLiveRide)) throw new CommandError('ride_in_progress');
      },
      startSearch: dispatchNextOffer,
    });
  }
  return confirmBooking<Ride>(services, caller, request, {
    draft: () => draftRide(services, request),
    checkConflicts(draft, openBookings) {
      if (!anotherVehicle && openBookings.some(other => isDuplicateRide(draft, other))) {
        throw new CommandError('duplicate_ride');
      }
    },
    reserve: () => undefined,
    promote: (context, ride) => transitionBooking(context, ride, 'scheduled', 'system'),
  });
}
