import { rentalCodeSchema } from '@domain/booking/fleet';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { getPoolKey, rentalVehicleSchema, type RentalVehicle } from '@domain/rental/availability';
import { isValidBlock, MAX_BLOCKS_PER_VEHICLE, type HostedVehicle } from '@domain/rental/blocks';
import type { Span } from '@domain/rental/period';
import { planPool, type Reservation } from '@domain/rental/pool';
import { retryOnConflict } from '../core/conflicts';
import { parseDocument } from '../core/documents';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { isDriverActive } from '../fleet/fleet';
import { listBlocks, lockBlocks, saveBlocks } from './blockStore';
import { compareByNumber, findFleet, findRentalVehicle } from './fleet';
import {
  applyFields,
  lockMoves,
  readSchedule,
  requireUnblocked,
  writeMoves,
  type Reassignment,
} from './moves';
import { listReservations } from './slots';

async function requireHostedVehicle(
  services: Services,
  { uid }: Caller,
  vehicleId: string,
): Promise<RentalVehicle> {
  const [vehicle, isActive] = await Promise.all([
    findRentalVehicle(services, vehicleId),
    isDriverActive(services, uid),
  ]);
  if (!vehicle) throw new CommandError('not_found');
  if (vehicle.driverId !== uid || !isActive) throw new CommandError('not_allowed');
  return vehicle;
}

/** The blocks that have not ended, without the one that has the times of `span`. */
function listOtherBlocks(blocks: readonly Span[], span: Span, now: number): Span[] {
  return blocks.filter(
    ({ from, until }) => until > now && (from !== span.from || until !== span.until),
  );
}

/** The moves that take the rentals of `reservations` off `vehicle`, or null if its pool has no room. */
async function planClearance(
  context: TransactionContext,
  vehicle: RentalVehicle,
  span: Span,
  reservations: readonly Reservation[],
): Promise<Reassignment[] | null> {
  if (reservations.length === 0) return [];
  const fleet = await findFleet(context, vehicle.stationId);
  if (!fleet) return null;
  const others = fleet.vehicles.filter(
    other => other.id !== vehicle.id && getPoolKey(other) === getPoolKey(vehicle),
  );
  const pool = { station: fleet.station, vehicle, vehicles: [vehicle, ...others] };
  const schedule = await readSchedule(context, pool);
  const movableIds = schedule.movable.map(({ bookingId }) => bookingId);
  if (reservations.some(({ bookingId }) => !movableIds.includes(bookingId))) return null;

  const plan = planPool(schedule, { ...span, quantity: 1, candidateIds: [vehicle.id] });
  return plan && lockMoves(context, pool, plan.moves);
}

async function addBlock(
  context: TransactionContext,
  vehicle: RentalVehicle,
  span: Span,
): Promise<void> {
  if (!isValidBlock(span, context.now)) throw new CommandError('block_invalid');
  const otherBlocks = listOtherBlocks(await lockBlocks(context, [vehicle.id]), span, context.now);
  if (otherBlocks.length >= MAX_BLOCKS_PER_VEHICLE) throw new CommandError('too_many_blocks');

  // A rental that takes slots reads the blocks in its transaction, and this reads the slots in its own.
  const reservations = await listReservations(context, [vehicle.id], span);
  const moved = await planClearance(context, vehicle, span, reservations);
  if (!moved) throw new CommandError('block_meets_booking', undefined, reservations[0]?.bookingId);
  await requireUnblocked(context, moved.map(applyFields));
  writeMoves(context, moved);
  saveBlocks(context, vehicle.id, [...otherBlocks, span]);
}

export async function blockVehicle(
  services: Services,
  caller: Caller,
  { vehicleId, ...span }: CommandRequest<'blockVehicle'>,
): Promise<null> {
  const vehicle = await requireHostedVehicle(services, caller, vehicleId);
  await retryOnConflict('time_taken', () =>
    transact(services, context => addBlock(context, vehicle, span)),
  );
  return null;
}

export async function unblockVehicle(
  services: Services,
  caller: Caller,
  { vehicleId, ...span }: CommandRequest<'unblockVehicle'>,
): Promise<null> {
  await requireHostedVehicle(services, caller, vehicleId);
  await transact(services, async context => {
    const blocks = await lockBlocks(context, [vehicleId]);
    saveBlocks(context, vehicleId, listOtherBlocks(blocks, span, context.now));
  });
  return null;
}

export async function listHostedVehicles(
  services: Services,
  { uid }: Caller,
): Promise<{ vehicles: HostedVehicle[] }> {
  const { docs } = await services.db.collection('vehicles').where('driverId', '==', uid).get();
  const hosted = docs
    .filter(document => rentalCodeSchema.safeParse(document.get('serviceCode')).success)
    .flatMap(document => parseDocument(services, rentalVehicleSchema, document) ?? [])
    .filter(({ active }) => active)
    .sort(compareByNumber);
  const now = services.clock.now();
  const hostedIds = hosted.map(({ id }) => id);
  const allBlocks = await listBlocks(services, hostedIds);
  const vehicles = hosted.map(vehicle => ({
    ...vehicle,
    blocks: allBlocks
      .filter(({ vehicleId, until }) => vehicleId === vehicle.id && until > now)
      .map(({ from, until }) => ({ from, until })),
  }));
  return { vehicles };
}
