import { randomInt } from 'node:crypto';
import type { Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { PICKUP_CODE_LENGTH, type PickupCode } from '@domain/rental/booking';
import { calculateDepositOre } from '@domain/rental/deposit';
import { licenceFor, mayOperate } from '@domain/rental/licence';
import { validatePeriod } from '@domain/rental/period';
import { confirmBooking, type Draft } from '../payments/confirmBooking';
import { transitionBooking } from '../bookings/transition';
import { isConflict, retryOnConflict } from '../core/conflicts';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import type { TransactionContext } from '../core/transact';
import { allocateNewRental } from './allocation';
import { requireOffer, type RentalOffer } from './offer';
import { checkRiderLimit } from './riderLimit';
import { pickupCodeRef } from './slots';
import { buildTerms } from './store';

type Request = CommandRequest<'confirmRental'>;

function draftRental(
  services: Services,
  { uid }: Caller,
  request: Request,
  { pool, tariff, poolFields }: RentalOffer,
): Draft<Rental> {
  const { station, vehicle } = pool;
  const { quantity } = request;
  if (quantity > 1 && vehicle.serviceCode !== 'bike_rental')
    throw new CommandError('invalid_input');
  const problem = validatePeriod(request, station, services.clock.now());
  if (problem) throw new CommandError(problem);
  if (!mayOperate(vehicle, request.declaration)) throw new CommandError('licence_needed');
  if (vehicle.driverId === uid) throw new CommandError('own_vehicle');

  const terms = buildTerms(tariff, request);
  if (calculateDepositOre({ tariff, quantity }) !== request.seenDepositOre) {
    throw new CommandError('price_changed', terms.quoteOre);
  }
  return {
    ...poolFields,
    ...terms,
    kind: 'rental',
    serviceCode: vehicle.serviceCode,
    vehicleId: vehicle.id,
    dropoff: null,
    estDistanceM: 0,
    tariff,
    declaration: licenceFor(vehicle) === 'none' ? null : request.declaration,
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
  return transitionBooking(context, rental, 'confirmed', 'system');
}

export function confirmRental(
  services: Services,
  caller: Caller,
  request: Request,
): Promise<TransitionResult> {
  return retryOnConflict('time_taken', async isRetry => {
    // `draft` sets it, and has succeeded before any slot is taken.
    let offer!: RentalOffer;
    try {
      return await confirmBooking<Rental>(services, caller, request, {
        async draft() {
          offer = await requireOffer(services, request);
          return draftRental(services, caller, request, offer);
        },
        checkConflicts: checkRiderLimit,
        reserve: (context, rental) => allocateNewRental(context, offer.pool, rental, isRetry),
        promote,
      });
    } catch (error) {
      const isOnlyVehicleTaken = isConflict(error) && offer.pool.vehicles.length === 1;
      throw isOnlyVehicleTaken ? new CommandError('time_taken') : error;
    }
  });
}
