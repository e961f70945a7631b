import type { Rental } from '@domain/booking/booking';
import { getHeldSpan, nextHalfHour } from '@domain/rental/period';
import {
  listUnobstructed,
  type Move,
  type PoolSchedule,
  type VehicleSpan,
} from '@domain/rental/pool';
import { isOverdue } from '@domain/rental/terms';
import { listVehicleIds } from '@domain/rental/vehicles';
import { HALF_HOUR } from '@domain/shared/time';
import { bookingRef, parseBooking, updateBooking } from '../bookings/store';
import { StalePlanError } from '../core/conflicts';
import type { TransactionContext, WriteContext } from '../core/transact';
import { listBlocks, lockBlocks } from './blockStore';
import { compareByNumber, type Pool } from './fleet';
import { listReservations, replaceSlots } from './slots';
import { listStationRentals } from './store';

const ALL_TIME = { from: 0, until: Number.MAX_SAFE_INTEGER };

type VehicleFields = Pick<Rental, 'vehicleId' | 'vehicle' | 'extraVehicles'>;

/** A rental, and the vehicles that it is about to have. */
export interface Reassignment {
  rental: Rental;
  fields: VehicleFields;
}

/** How long a rental that is out keeps each vehicle from others. An overdue one also takes the next start. */
export function listOutSpans(rental: Rental, now: number): VehicleSpan[] {
  const overdueUntil = isOverdue(rental, now) ? nextHalfHour(now) + HALF_HOUR : 0;
  const from = Math.min(rental.scheduledFor, now);
  const until = Math.max(getHeldSpan(rental).until, overdueUntil);
  return listVehicleIds(rental).map(vehicleId => ({ vehicleId, from, until }));
}

/**
 * What is planned for the pool during `window`, apart from the rental `exceptId`. It reads outside the
 * transaction and locks nothing. A plan from a stale schedule fails in `lockMoves` or at the commit.
 */
export async function readSchedule(
  { db, now }: TransactionContext,
  { station, vehicles }: Pool,
  exceptId?: string,
  window = ALL_TIME,
): Promise<PoolSchedule> {
  const vehicleIds = vehicles.map(({ id }) => id);
  const [reservations, blocks, active] = await Promise.all([
    listReservations({ db }, vehicleIds, window),
    listBlocks({ db }, vehicleIds),
    listStationRentals({ db }, station.id, 'active'),
  ]);
  const fixedIds = [exceptId, ...active.map(({ id }) => id)];
  const out = active.filter(({ id }) => id !== exceptId).flatMap(other => listOutSpans(other, now));
  return {
    vehicleIds,
    movable: reservations.filter(({ bookingId }) => !fixedIds.includes(bookingId)),
    obstacles: [...blocks, ...out],
  };
}

/** Gives `rental` the vehicles `vehicleIds`, each of which is in `pool` or already the rental's. */
export function buildVehicleFields(
  rental: Rental,
  pool: Pool,
  vehicleIds: readonly string[],
): VehicleFields {
  const known = [
    ...pool.vehicles,
    { id: rental.vehicleId, plateOrName: rental.vehicle.plateOrName },
    ...rental.extraVehicles,
  ];
  const [first, ...extraVehicles] = vehicleIds
    .flatMap(id => known.find(vehicle => vehicle.id === id) ?? [])
    .map(({ id, plateOrName }) => ({ id, plateOrName }))
    .sort(compareByNumber);
  if (!first) throw new Error(`Rental ${rental.id} was given no vehicle.`);
  const vehicle = { ...rental.vehicle, plateOrName: first.plateOrName };
  return { vehicleId: first.id, vehicle, extraVehicles };
}

/** Reads the rentals of `moves` in the transaction, and checks that each can still be moved so. */
export async function lockMoves(
  { db, tx }: TransactionContext,
  pool: Pool,
  moves: readonly Move[],
): Promise<Reassignment[]> {
  const bookingIds = [...new Set(moves.map(({ bookingId }) => bookingId))];
  if (bookingIds.length === 0) return [];
  const documents = await tx.getAll(...bookingIds.map(id => bookingRef(db, id)));

  return documents.map(document => {
    const rental = parseBooking(document);
    if (rental?.kind !== 'rental' || !['requested', 'confirmed'].includes(rental.state)) {
      throw new StalePlanError(`Rental ${document.id} has started or ended.`);
    }
    const ownMoves = moves.filter(({ bookingId }) => bookingId === rental.id);
    const keptIds = listVehicleIds(rental).filter(
      id => !ownMoves.some(({ fromVehicleId }) => fromVehicleId === id),
    );
    const vehicleIds = new Set([...keptIds, ...ownMoves.map(({ toVehicleId }) => toVehicleId)]);
    if (vehicleIds.size !== rental.quantity) {
      throw new StalePlanError(`Rental ${rental.id} has other vehicles than planned for.`);
    }
    return { rental, fields: buildVehicleFields(rental, pool, [...vehicleIds]) };
  });
}

export function applyFields({ rental, fields }: Reassignment): Rental {
  return { ...rental, ...fields };
}

/** Checks in the transaction that no block meets `rentals`, as they are about to be written. */
export async function requireUnblocked(
  context: TransactionContext,
  rentals: readonly Rental[],
): Promise<void> {
  if (rentals.length === 0) return;
  const blocks = await lockBlocks(context, rentals.flatMap(listVehicleIds));
  for (const rental of rentals) {
    const unblockedIds = listUnobstructed(listVehicleIds(rental), blocks, getHeldSpan(rental));
    if (unblockedIds.length < rental.quantity) {
      throw new StalePlanError(`A vehicle of rental ${rental.id} is blocked.`);
    }
  }
}

/** Writes `moved`, and exchanges their slots together with those of the rental that they make room for. */
export function writeMoves(
  context: WriteContext,
  moved: readonly Reassignment[],
  own: { before: Rental[]; after: Rental[] } = { before: [], after: [] },
): void {
  replaceSlots(
    context,
    [...own.before, ...moved.map(({ rental }) => rental)],
    [...own.after, ...moved.map(applyFields)],
  );
  for (const { rental, fields } of moved) updateBooking(context, rental, fields);
}
