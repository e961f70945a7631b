import fc from 'fast-check';
import { expect, it } from 'vitest';
import { overlaps } from './period';
import { listUnobstructed, planPool } from './pool';

const VEHICLE_IDS = ['a', 'b', 'c'];

const span = fc
  .tuple(fc.nat(12), fc.integer({ min: 1, max: 5 }))
  .map(([from, length]) => ({ from, until: from + length }));

/** A valid schedule, built by dropping each entry that clashes with an earlier one, and a request. */
const problem = fc
  .record({
    entries: fc.array(
      fc.record({ span, vehicleId: fc.constantFrom(...VEHICLE_IDS), roll: fc.nat(3) }),
      { minLength: 5, maxLength: 12 },
    ),
    requested: span,
    quantity: fc.integer({ min: 1, max: 2 }),
  })
  .map(({ entries, requested, quantity }) => {
    const schedule = { vehicleIds: VEHICLE_IDS, movable: [], obstacles: [] };
    for (const [index, { span, vehicleId, roll }] of entries.entries()) {
      const entry = { ...span, vehicleId, bookingId: `rental${index}` };
      if (hasClash([...schedule.movable, ...schedule.obstacles, entry])) continue;
      (roll === 0 ? schedule.obstacles : schedule.movable).push(entry);
    }
    const candidateIds = listUnobstructed(VEHICLE_IDS, schedule.obstacles, requested);
    return { schedule, request: { ...requested, quantity, candidateIds } };
  });

function hasClash(uses): boolean {
  return uses.some((use, index) =>
    uses.slice(0, index).some(other => other.vehicleId === use.vehicleId && overlaps(other, use)),
  );
}

function canAssignExhaustively([first, ...rest], assigned): boolean {
  if (!first) return true;
  return listUnobstructed(VEHICLE_IDS, assigned, first).some(vehicleId =>
    canAssignExhaustively(rest, [...assigned, { ...first, vehicleId }]),
  );
}

const samples = fc.sample(problem, { seed: 17, numRuns: 3000 }).map(({ schedule, request }) => ({
  schedule,
  request,
  plan: planPool(schedule, request),
}));

it('finds a plan exactly when an exhaustive search does', () => {
  const disagreeing = samples.filter(({ schedule, request, plan }) => {
    const demands = [...Array(request.quantity).fill(request), ...schedule.movable];
    return canAssignExhaustively(demands, schedule.obstacles) !== (plan !== null);
  });
  expect(disagreeing).toEqual([]);
  expect(samples.filter(({ plan }) => plan?.moves.length > 1).length).toBeGreaterThan(20);
});

it('gives the whole quantity, and no vehicle to two at once', () => {
  for (const { schedule, request, plan } of samples.filter(sample => sample.plan)) {
    const moved = schedule.movable.map(reservation => {
      const move = plan.moves.find(({ bookingId }) => bookingId === reservation.bookingId);
      return { ...reservation, vehicleId: move?.toVehicleId ?? reservation.vehicleId };
    });
    const granted = plan.vehicleIds.map(vehicleId => ({ ...request, vehicleId }));
    expect(granted).toHaveLength(request.quantity);
    expect(hasClash([...schedule.obstacles, ...moved, ...granted])).toBe(false);
  }
});

it('moves nobody when enough vehicles are free', () => {
  for (const { schedule, request, plan } of samples) {
    const freeIds = listUnobstructed(request.candidateIds, schedule.movable, request);
    if (freeIds.length >= request.quantity) expect(plan.moves).toEqual([]);
  }
});

it('plans within a month of 900 rentals on 30 bikes, and moves only that day’s', () => {
  const vehicleIds = Array.from({ length: 30 }, (_, index) => `bike${index}`);
  const movable = Array.from({ length: 900 }, (_, index) => {
    const from = Math.floor(index / 30) * 24 + (index % 2) * 4;
    return { bookingId: String(index), vehicleId: vehicleIds[index % 30], from, until: from + 4 };
  });
  const plan = planPool(
    { vehicleIds, movable, obstacles: [] },
    { from: 2, until: 6, quantity: 8, candidateIds: vehicleIds },
  );
  expect(plan.moves).toHaveLength(8);
});
