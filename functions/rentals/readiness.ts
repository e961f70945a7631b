import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { driverProfileSchema } from '@domain/account/driverProfile';
import type { Rental } from '@domain/booking/booking';
import { vehicleSchema } from '@domain/booking/fleet';
import type { VehicleSpan } from '@domain/rental/pool';
import { stationSchema } from '@domain/rental/station';
import { HAND_OVER_EARLY_MS, handOverFrom, isOverdue } from '@domain/rental/terms';
import { listVehicleIds, sharesVehicle } from '@domain/rental/vehicles';
import { MINUTE } from '@domain/shared/time';
import { updateBooking } from '../bookings/store';
import type { TransactionContext } from '../core/transact';
import type { Reader } from '../fleet/fleet';
import { applyAllocation, findAllocation, type Allocation } from './allocation';
import { buildPoolFields, findBookedPool } from './fleet';
import { listStationRentals } from './store';

/** A mistyped document passes, since it does not show that the operator meant to withdraw anything. */
function passesCheck<Schema extends z.ZodType>(
  document: DocumentSnapshot | undefined,
  schema: Schema,
  check: (data: z.output<Schema>) => boolean,
): boolean {
  if (!document?.exists || document.get('active') === false) return false;
  const parsed = schema.safeParse({ ...document.data(), id: document.id });
  return !parsed.success || check(parsed.data);
}

/** Whether the operator still offers the rental's station, host and vehicles as they were booked. */
export async function isInService({ db }: Reader, rental: Rental): Promise<boolean> {
  const { stationId, driverId, serviceCode } = rental;
  const [station, host, ...vehicles] = await db.getAll(
    db.doc(`rentalStations/${stationId}`),
    db.doc(`driverProfiles/${driverId}`),
    ...listVehicleIds(rental).map(id => db.doc(`vehicles/${id}`)),
  );
  const isVehicleInService = (document: DocumentSnapshot): boolean =>
    passesCheck(
      document,
      vehicleSchema,
      vehicle =>
        vehicle.stationId === stationId &&
        vehicle.driverId === driverId &&
        vehicle.serviceCode === serviceCode,
    );
  return (
    passesCheck(station, stationSchema, ({ serviceCodes }) => serviceCodes.includes(serviceCode)) &&
    passesCheck(host, driverProfileSchema, ({ active }) => active) &&
    vehicles.every(isVehicleInService)
  );
}

/** What a confirmed rental's `delay` should be, given the rentals that are `out` at its station. */
export function getDelay(rental: Rental, out: readonly Rental[], now: number): Rental['delay'] {
  if (out.some(other => isOverdue(other, now) && sharesVehicle(other, rental))) return 'waiting';
  const hasWaited = rental.delay !== null || rental.isWithdrawn;
  return hasWaited && now > rental.scheduledFor ? 'over' : null;
}

/** Covers every rental that can be handed over now, or two of them would keep displacing each other. */
function listAbsentSpans(out: readonly Rental[], now: number): VehicleSpan[] {
  const until = now + HAND_OVER_EARLY_MS + MINUTE;
  return out.flatMap(listVehicleIds).map(vehicleId => ({ vehicleId, from: now, until }));
}

async function findRelocation(
  context: TransactionContext,
  rental: Rental,
  avoid: readonly VehicleSpan[],
): Promise<Allocation | null> {
  const pool = await findBookedPool(context, rental);
  if (!pool) return null;
  const changes = {
    ...(await buildPoolFields(context, pool)),
    isWithdrawn: false,
    delay: getDelay(rental, [], context.now),
  };
  return findAllocation(context, pool, rental, { changes, avoid });
}

/**
 * Moves a confirmed rental within its pool when a vehicle is withdrawn, or is not back when the hand-over
 * opens. If the pool has no other, it records that on the rental, which tells the renter.
 */
export async function reviewReadiness(context: TransactionContext, rental: Rental): Promise<void> {
  const { now } = context;
  const isWithdrawn = !(await isInService(context, rental));
  const isDue = now >= handOverFrom(rental);
  const out = isDue ? await listStationRentals(context, rental.stationId, 'active') : [];

  if (isWithdrawn || out.some(other => sharesVehicle(other, rental))) {
    const avoid = isWithdrawn ? [] : listAbsentSpans(out, now);
    const relocation = await findRelocation(context, rental, avoid);
    if (relocation) return void applyAllocation(context, relocation);
  }
  const delay = getDelay(rental, out, now);
  if (delay !== rental.delay || isWithdrawn !== rental.isWithdrawn) {
    updateBooking(context, rental, { delay, isWithdrawn });
  }
}
