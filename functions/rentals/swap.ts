import type { Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { canReplace, getBookedPoolKey, getPoolKey } from '@domain/rental/availability';
import { getPeriod, validatePeriod } from '@domain/rental/period';
import { requireOwnedBooking } from '../bookings/store';
import { retryOnConflict } from '../core/conflicts';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { applyAllocation, findAllocation } from './allocation';
import { buildPoolFields, findRentalVehicle, requirePool } from './fleet';
import { listOutSpans } from './moves';
import { getDelay } from './readiness';
import { listStationRentals } from './store';

async function swapVehicle(
  context: TransactionContext,
  rental: Rental,
  vehicleId: string,
): Promise<void> {
  // Only a withdrawn rental may leave its station.
  const named = rental.isWithdrawn ? await findRentalVehicle(context, vehicleId) : null;
  const stationId = named?.stationId ?? rental.stationId;
  const pool = await requirePool(context, { stationId, vehicleId });
  const needsSwap = rental.delay === 'waiting' || rental.isWithdrawn;
  if (rental.state !== 'confirmed') throw new CommandError('wrong_state');
  if (!needsSwap && getPoolKey(pool.vehicle) === getBookedPoolKey(rental)) return;
  if (!needsSwap) throw new CommandError('wrong_state');
  if (rental.extendingTo !== null) throw new CommandError('extension_pending');
  if (pool.vehicle.driverId === rental.riderId) throw new CommandError('own_vehicle');
  if (!canReplace(pool.vehicle, rental)) throw new CommandError('no_replacement');
  const problem = validatePeriod(getPeriod(rental), pool.station, rental.scheduledFor);
  if (problem && stationId !== rental.stationId) throw new CommandError(problem);

  const { now } = context;
  const changes = {
    ...(await buildPoolFields(context, pool)),
    isWithdrawn: false,
    delay: getDelay(rental, [], now),
  };
  const out = await listStationRentals(context, stationId, 'active');
  const avoid = out.flatMap(other => listOutSpans(other, now));
  const allocation = await findAllocation(context, pool, rental, { changes, avoid });
  if (!allocation) throw new CommandError('time_taken');
  applyAllocation(context, allocation);
}

export async function swapRentalVehicle(
  services: Services,
  caller: Caller,
  { bookingId, vehicleId }: CommandRequest<'swapRentalVehicle'>,
): Promise<null> {
  await retryOnConflict('time_taken', () =>
    transact(services, async context => {
      const rental = await requireOwnedBooking(context, caller, 'rider', bookingId, 'rental');
      await swapVehicle(context, rental, vehicleId);
    }),
  );
  return null;
}
