import { countPeakOverlap, overlaps, type Span } from './period';

/** Bounds the search, which backtracks only around blocks and vehicles that are out. */
const MAX_DEAD_ENDS = 20_000;

export interface VehicleSpan extends Span {
  vehicleId: string;
}

/** One vehicle of one rental. */
export interface Reservation extends VehicleSpan {
  bookingId: string;
}

/** Identical vehicles, and what is planned for them. */
export interface PoolSchedule {
  vehicleIds: readonly string[];
  /** Of rentals that have not started. Each may keep its vehicle, or move to another. */
  movable: readonly Reservation[];
  /** Times that nothing may be moved into. */
  obstacles: readonly VehicleSpan[];
}

export interface PoolRequest extends Span {
  quantity: number;
  /** The vehicles that it may take, the preferred first. */
  candidateIds: readonly string[];
}

export interface Move {
  bookingId: string;
  fromVehicleId: string;
  toVehicleId: string;
}

export interface PoolPlan {
  vehicleIds: string[];
  moves: Move[];
}

/** A span that needs one vehicle. Those of the request have no reservation. */
interface Demand extends Span {
  candidateIds: readonly string[];
  reservation?: Reservation;
}

export function listUnobstructed(
  vehicleIds: readonly string[],
  obstacles: readonly VehicleSpan[],
  span: Span,
): string[] {
  const overlapping = obstacles.filter(obstacle => overlaps(obstacle, span));
  return vehicleIds.filter(id => !overlapping.some(({ vehicleId }) => vehicleId === id));
}

/** In order of start. The sort is stable, so a reservation comes before a request that starts with it. */
function listDemands(
  { vehicleIds, movable, obstacles }: PoolSchedule,
  request: PoolRequest,
): Demand[] {
  const reserved = movable.map((reservation): Demand => {
    const { vehicleId, from, until } = reservation;
    const others = listUnobstructed(vehicleIds, obstacles, reservation);
    return { from, until, reservation, candidateIds: [...new Set([vehicleId, ...others])] };
  });
  const requested = Array.from({ length: request.quantity }, (): Demand => request);
  return [...reserved, ...requested].sort((a, b) => a.from - b.from);
}

/** The candidates of `demand`, those that displace the fewest `later` reservations first. */
function rankCandidates(demand: Demand, later: readonly Demand[]): string[] {
  const overlapping = later.filter(other => overlaps(other, demand));
  const countDisplaced = (id: string): number =>
    overlapping.filter(({ reservation }) => reservation?.vehicleId === id).length;
  return [...demand.candidateIds].sort((a, b) => countDisplaced(a) - countDisplaced(b));
}

/**
 * A vehicle id for each demand, by depth-first search in order of start. Free vehicles that the same
 * later demands accept are equivalent, so only one of them is tried, and a failed state is not revisited.
 */
function assignVehicles(
  demands: readonly Demand[],
  vehicleIds: readonly string[],
): string[] | null {
  const deadEnds = new Set<string>();
  const rejectingIndexes = new Map(
    vehicleIds.map(id => [
      id,
      demands.flatMap(({ candidateIds }, index) => (candidateIds.includes(id) ? [] : [index])),
    ]),
  );

  function assignFrom(index: number, busyUntil: ReadonlyMap<string, number>): string[] | null {
    const demand = demands[index];
    if (!demand) return [];
    const getFreeTime = (id: string): number => Math.max(busyUntil.get(id) ?? 0, demand.from);
    const getEquivalenceKey = (id: string): string =>
      `${getFreeTime(id)}/${rejectingIndexes.get(id)?.filter(other => other >= index)}`;
    const stateKey = `${index} ${vehicleIds.map(getEquivalenceKey).sort().join(' ')}`;
    if (deadEnds.has(stateKey) || deadEnds.size >= MAX_DEAD_ENDS) return null;

    const triedKeys = new Set<string>();
    for (const id of rankCandidates(demand, demands.slice(index + 1))) {
      if (getFreeTime(id) > demand.from || triedKeys.has(getEquivalenceKey(id))) continue;
      triedKeys.add(getEquivalenceKey(id));
      const rest = assignFrom(index + 1, new Map(busyUntil).set(id, demand.until));
      if (rest) return [id, ...rest];
    }
    deadEnds.add(stateKey);
    return null;
  }

  return assignFrom(0, new Map());
}

/** The vehicles for `request` and the moves that make room for it, or null if the pool cannot cover it. */
export function planPool(schedule: PoolSchedule, request: PoolRequest): PoolPlan | null {
  const { vehicleIds, movable } = schedule;
  const unreservedCount = vehicleIds.length - countPeakOverlap(movable, request);
  if (request.quantity > Math.min(unreservedCount, request.candidateIds.length)) return null;

  const demands = listDemands(schedule, request);
  const assignedIds = assignVehicles(demands, vehicleIds);
  if (!assignedIds) return null;

  const plan: PoolPlan = { vehicleIds: [], moves: [] };
  for (const [index, toVehicleId] of assignedIds.entries()) {
    const reservation = demands[index]?.reservation;
    if (!reservation) {
      plan.vehicleIds.push(toVehicleId);
    } else if (reservation.vehicleId !== toVehicleId) {
      const { bookingId, vehicleId: fromVehicleId } = reservation;
      plan.moves.push({ bookingId, fromVehicleId, toVehicleId });
    }
  }
  return plan;
}
