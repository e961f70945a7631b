import { randomInt } from 'node:crypto';
import type { Rental } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import { getHeldSpan, overlaps } from '@domain/rental/period';
import {
  listUnobstructed,
  planPool,
  type PoolPlan,
  type PoolRequest,
  type VehicleSpan,
} from '@domain/rental/pool';
import { listVehicleIds } from '@domain/rental/vehicles';
import { updateBooking } from '../bookings/store';
import type { TransactionContext, WriteContext } from '../core/transact';
import type { Pool } from './fleet';
import {
  applyFields,
  buildVehicleFields,
  lockMoves,
  readSchedule,
  requireUnblocked,
  writeMoves,
  type Reassignment,
} from './moves';

/** The vehicles for a rental, and the other rentals that move to make room. */
export interface Allocation {
  rental: Rental;
  /** The requested changes, and the fields that name the vehicles. */
  changes: Partial<Rental>;
  moved: Reassignment[];
}

interface Options {
  /** Applied to the rental before it is planned for. */
  changes: Partial<Rental>;
  /** Further times that neither this rental nor a moved one may be given. */
  avoid?: readonly VehicleSpan[];
}

/** Takes vehicles that are free as they are, and reads the pool's whole schedule only to move others. */
async function planVehicles(
  context: TransactionContext,
  pool: Pool,
  rental: Rental,
  { changes, avoid = [] }: Options,
): Promise<PoolPlan | null> {
  const target = { ...rental, ...changes };
  const { id, state, quantity } = target;
  const poolIds = pool.vehicles.map(vehicle => vehicle.id);
  // With one vehicle there is nothing to choose: its slots decide.
  if (poolIds.length === 1 && quantity === 1 && state === 'requested') {
    return { vehicleIds: poolIds, moves: [] };
  }

  const span = getHeldSpan(target);
  const nearby = await readSchedule(context, pool, id, span);
  const ownIds = listVehicleIds(target).filter(vehicleId => poolIds.includes(vehicleId));
  const allowedIds = state === 'active' ? ownIds : [...new Set([...ownIds, ...poolIds])];
  // A rental may go on waiting for its own vehicle when the previous renter is overdue.
  const obstacles = nearby.obstacles.filter(
    obstacle =>
      state === 'requested' ||
      !(ownIds.includes(obstacle.vehicleId) && overlaps(obstacle, getHeldSpan(rental))),
  );
  const candidateIds = listUnobstructed(allowedIds, [...obstacles, ...avoid], span);
  const request: PoolRequest = { ...span, quantity, candidateIds };
  const plan = planPool(nearby, request);
  if (!plan || plan.moves.length === 0) return plan;

  const schedule = await readSchedule(context, pool, id);
  return planPool({ ...schedule, obstacles: [...schedule.obstacles, ...avoid] }, request);
}

/** Only reads. Null if the pool cannot cover the rental. Run its transaction under `retryOnConflict`. */
export async function findAllocation(
  context: TransactionContext,
  pool: Pool,
  rental: Rental,
  options: Options,
): Promise<Allocation | null> {
  const { changes } = options;
  const target = { ...rental, ...changes };
  const plan = await planVehicles(context, pool, rental, options);
  if (!plan) return null;
  const fields = buildVehicleFields(target, pool, plan.vehicleIds);
  const moved = await lockMoves(context, pool, plan.moves);
  await requireUnblocked(context, [{ ...target, ...fields }, ...moved.map(applyFields)]);
  return { rental, changes: { ...changes, ...fields }, moved };
}

export async function requireAllocation(
  context: TransactionContext,
  pool: Pool,
  rental: Rental,
  changes: Partial<Rental>,
): Promise<Allocation> {
  const allocation = await findAllocation(context, pool, rental, { changes });
  if (!allocation) throw new CommandError('time_taken');
  return allocation;
}

/** Writes the allocation of a stored rental. */
export function applyAllocation(
  context: WriteContext,
  { rental, changes, moved }: Allocation,
): Rental {
  writeMoves(context, moved, { before: [rental], after: [{ ...rental, ...changes }] });
  return updateBooking(context, rental, changes);
}

/** Takes slots for a rental that is about to be created, and returns it with its vehicles. */
export async function allocateNewRental(
  context: TransactionContext,
  pool: Pool,
  rental: Rental,
  isRetry: boolean,
): Promise<Rental> {
  // Riders who lost a race for the same bike would otherwise all turn to the same next one.
  const offset = isRetry ? randomInt(pool.vehicles.length) : 0;
  const vehicles = [...pool.vehicles.slice(offset), ...pool.vehicles.slice(0, offset)];
  const { changes, moved } = await requireAllocation(context, { ...pool, vehicles }, rental, {});
  const allocated = { ...rental, ...changes };
  writeMoves(context, moved, { before: [], after: [allocated] });
  return allocated;
}
