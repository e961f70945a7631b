import fc from 'fast-check';
import { expect, it } from 'vitest';
import { hasEnded, rentalSchema } from '@domain/booking/booking';
import { getHeldSpan } from '@domain/rental/period';
import { listVehicleIds } from '@domain/rental/vehicles';
import { HALF_HOUR, HOUR, MINUTE, stepsBetween } from '@domain/shared/time';
import { outcomeOf, START, testServer, type TestServer } from './harness';
import { addBikes, addQuay, changeRental, handOver, rent, rentBikes } from './harness/rentals';

const step = fc.record({
  kind: fc.constantFrom(
    'book',
    'book',
    'book',
    'change',
    'change',
    'extend',
    'extend',
    'block',
    'handOver',
    'cancel',
  ),
  vehicleId: fc.constantFrom('terna', 'bike1', 'bike2', 'bike3', 'bike4'),
  rentalIndex: fc.nat(20),
  start: fc.nat(10).map(halfHours => START + halfHours * HALF_HOUR),
  hours: fc.integer({ min: 1, max: 3 }),
  quantity: fc.integer({ min: 1, max: 2 }),
  isDeclined: fc.nat(7).map(roll => roll === 7),
});

async function listOpenRentals(server: TestServer) {
  return (await server.all('bookings'))
    .map(data => rentalSchema.parse(data))
    .filter(rental => !hasEnded(rental));
}

async function runStep(
  server: TestServer,
  stepIndex: number,
  { kind, vehicleId, rentalIndex, start, hours, quantity, isDeclined },
) {
  if (isDeclined) server.bank.plan('authorise', 'decline');
  if (kind === 'block') {
    return server.call('host', 'blockVehicle', {
      vehicleId,
      from: start,
      until: start + hours * HOUR,
    });
  }
  const rentals = await listOpenRentals(server);
  const rental = rentals[rentalIndex % rentals.length];
  if (kind === 'book' || !rental) {
    const rider = stepIndex % 2 === 0 ? 'kari' : 'ola';
    const request = { bookingId: `rental${stepIndex}`, vehicleId, start, hours };
    return vehicleId === 'terna'
      ? rent(server, rider, request)
      : rentBikes(server, rider, { ...request, quantity });
  }

  const { id: bookingId, riderId, serviceCode, rentalHours } = rental;
  if (kind === 'change') {
    return changeRental(server, bookingId, {
      start,
      hours,
      quantity: serviceCode === 'bike_rental' ? quantity : 1,
    });
  }
  if (kind === 'extend')
    return server.call(riderId, 'extendRental', { bookingId, hours: rentalHours + hours });
  if (kind === 'cancel') return server.call(riderId, 'cancelRental', { bookingId, seenFeeOre: 0 });
  const [earliest] = rentals.sort((a, b) => a.scheduledFor - b.scheduledFor);
  return handOver(server, earliest.id);
}

function listHalfHours(vehicleId: string, { from, until }): string[] {
  return stepsBetween(from, until, HALF_HOUR).map(at => `${vehicleId}_${at}`);
}

/** Slot ids are unique, so two rentals on one vehicle and half-hour cannot both match them. */
async function expectExclusiveUse(server: TestServer) {
  const [rentals, blocks, slots] = await Promise.all([
    listOpenRentals(server),
    server.all('vehicleBlocks'),
    server.db.collection('slots').get(),
  ]);
  const rented = rentals.flatMap(rental =>
    listVehicleIds(rental)
      .flatMap(vehicleId => listHalfHours(vehicleId, getHeldSpan(rental)))
      .map(slotId => [slotId, rental.id]),
  );
  const blocked = blocks.flatMap(({ vehicleId, spans }) =>
    spans.flatMap(span => listHalfHours(vehicleId, span)),
  );

  expect(rented.sort()).toEqual(slots.docs.map(slot => [slot.id, slot.get('bookingId')]).sort());
  expect(rented.filter(([slotId]) => blocked.includes(slotId))).toEqual([]);
  expect(rentals.filter(rental => listVehicleIds(rental).length !== rental.quantity)).toEqual([]);
}

it(
  'no sequence of bookings, changes, extensions and blocks gives one vehicle to two renters',
  { timeout: 2 * MINUTE },
  async () => {
    const outcomes = new Set<string>();
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 25, maxLength: 25 }),
      async steps => {
        const server = await addBikes(await addQuay(await testServer()), 4);
        for (const [index, each] of steps.entries()) {
          const outcome = await outcomeOf(runStep(server, index, each));
          expect(outcome).not.toBe('unexpected');
          outcomes.add(`${each.kind}: ${outcome}`);
          await expectExclusiveUse(server);
        }
      },
    );
    await fc.assert(property, { seed: 17, numRuns: 6, endOnFailure: true });

    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        ...['book', 'change', 'extend'].flatMap(kind => [`${kind}: ok`, `${kind}: time_taken`]),
        'block: ok',
        'block: block_meets_booking',
      ]),
    );
  },
);
