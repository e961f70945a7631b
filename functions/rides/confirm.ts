import { isLiveRide, type Ride } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { scheduleProblem, SEARCH_LEAD_MS } from '@domain/ride/schedule';
import { confirmBooking, type ConfirmSteps, type Draft } from '../payments/confirmBooking';
import { transitionBooking } from '../bookings/transition';
import { alreadyExists } from '../core/documents';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { enqueue } from '../jobs/job';
import { riderLockRef } from './locks';
import type { Candidate } from './nearest';
import { priceTrip } from './pricing';
import { dispatchNextOffer, nextDriver, searchJob } from './search';

type Request = CommandRequest<'confirmRide'>;

async function draftRide(services: Services, request: Request): Promise<Draft<Ride>> {
  const { serviceCode, scheduledFor, note } = request;
  const problem = scheduledFor !== null && scheduleProblem(scheduledFor, services.clock.now());
  if (problem) throw new CommandError(problem);
  const [row] = await priceTrip(services, request, [serviceCode]);
  if (!row) throw new CommandError('service_inactive');
  const { tariff, option } = row;
  if (!option.available) throw new CommandError(option.reason);

  return {
    kind: 'ride',
    serviceCode,
    scheduledFor,
    note,
    tariff,
    pickup: option.pickup,
    dropoff: option.dropoff,
    path: option.path,
    estimated: option.estimated,
    estDistanceM: option.distanceM,
    estDurationS: option.durationS,
    quoteOre: option.fare.totalOre,
    fareLines: option.fare.lines,
    rentalHours: null,
    stationId: null,
    driverId: null,
    visibleToDriver: null,
    driver: null,
    vehicleId: null,
    vehicle: null,
    search: null,
    approach: null,
    reachedPickupAt: null,
    startedAt: null,
    fareChange: null,
  };
}

export async function confirmRide(
  services: Services,
  caller: Caller,
  request: Request,
): Promise<TransitionResult> {
  const { scheduledFor } = request;
  let firstDriver: Promise<Candidate | undefined> | undefined;

  const steps: ConfirmSteps<Ride> = {
    async draft() {
      const draft = await draftRide(services, request);
      if (scheduledFor !== null) return draft;
      // Looked for while the bank is asked. If this fails, the search job looks again.
      firstDriver = nextDriver(services, draft, [caller.uid]).catch((error: unknown) => {
        services.log.warn(`No first driver was looked up for ${request.bookingId}.`, error);
        return undefined;
      });
      return draft;
    },
    checkConflicts(_draft, openBookings) {
      if (scheduledFor === null && openBookings.some(isLiveRide)) {
        throw new CommandError('ride_in_progress');
      }
    },
    reserve({ db, tx }, { id, riderId }) {
      if (scheduledFor === null) tx.create(riderLockRef(db, riderId), { bookingId: id });
    },
    async promote(context, ride) {
      if (ride.scheduledFor === null) return dispatchNextOffer(context, ride, await firstDriver);
      enqueue(context, searchJob(ride.id), ride.scheduledFor - SEARCH_LEAD_MS);
      return transitionBooking(context, ride, 'scheduled', 'system');
    },
  };

  try {
    return await confirmBooking(services, caller, request, steps);
  } catch (error) {
    throw alreadyExists(error) ? new CommandError('ride_in_progress') : error;
  } finally {
    // A function is frozen once it has answered, so nothing may be left running.
    await firstDriver;
  }
}
