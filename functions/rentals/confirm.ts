import { randomInt } from 'node:crypto';
import type { Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { PICKUP_CODE_LENGTH, type PickupCode } from '@domain/rental/booking';
import { licenceFor, mayOperate } from '@domain/rental/licence';
import { endOf, periodProblem } from '@domain/rental/period';
import { handOverFrom, rentalFare } from '@domain/rental/terms';
import { HOUR, SECOND } from '@domain/shared/time';
import { confirmBooking, type Draft } from '../payments/confirmBooking';
import { transitionBooking } from '../bookings/transition';
import { activeTariff } from '../fleet/fleet';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import type { TransactionContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { assignmentOf, vehicleAtStation } from './fleet';
import { heldSpan, pickupCodeRef, refuseIfTaken, takeSlots } from './slots';

type Request = CommandRequest<'confirmRental'>;

async function draftRental(
  services: Services,
  { uid }: Caller,
  request: Request,
): Promise<Draft<Rental>> {
  const { station, vehicle } = await vehicleAtStation(services, request);
  const problem = periodProblem(request, station.openingHours, services.clock.now());
  if (problem) throw new CommandError(problem);
  if (!mayOperate(vehicle, request.declaration)) throw new CommandError('licence_needed');

  const [tariff, assignment] = await Promise.all([
    activeTariff(services, vehicle.serviceCode),
    assignmentOf(services, vehicle, uid),
  ]);
  const { totalOre, lines } = rentalFare(tariff, request.hours);
  if (tariff.depositOre !== request.seenDepositOre)
    throw new CommandError('price_changed', totalOre);
  return {
    ...assignment,
    kind: 'rental',
    serviceCode: vehicle.serviceCode,
    stationId: station.id,
    pickup: { label: station.name, lat: station.lat, lng: station.lng },
    dropoff: null,
    scheduledFor: request.start,
    rentalHours: request.hours,
    endsAt: endOf(request),
    estDistanceM: 0,
    estDurationS: (request.hours * HOUR) / SECOND,
    tariff,
    quoteOre: totalOre,
    fareLines: lines,
    declaration: licenceFor(vehicle) === 'none' ? null : request.declaration,
    quantity: 1,
    extraVehicles: [],
    isWithdrawn: false,
    keepsCancelFee: false,
    returnedAt: null,
    extendingTo: null,
    delay: null,
    handOver: null,
    depositKept: null,
  };
}

function newPickupCode(): PickupCode {
  const code = String(randomInt(10 ** PICKUP_CODE_LENGTH)).padStart(PICKUP_CODE_LENGTH, '0');
  return { code, wrongTries: 0 };
}

function promote(context: TransactionContext, rental: Rental): Rental {
  context.tx.set(pickupCodeRef(context.db, rental), newPickupCode());
  enqueue(context, { kind: 'watchRental', bookingId: rental.id }, handOverFrom(rental));
  return transitionBooking(context, rental, 'confirmed', 'system');
}

export function confirmRental(
  services: Services,
  caller: Caller,
  request: Request,
): Promise<TransitionResult> {
  return confirmBooking<Rental>(services, caller, request, {
    draft: () => draftRental(services, caller, request),
    reserve: (context, rental) => takeSlots(context, rental, heldSpan(rental)),
    promote,
  }).catch(refuseIfTaken);
}
