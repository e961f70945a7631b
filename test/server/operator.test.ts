import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { sampleDocuments } from '../../dev/sample';
import { getBookingReference } from '@domain/account/reference';
import { DAY, MINUTE } from '@domain/shared/time';
import { fromRoot } from '../../scripts/root';
import { addRider, bookRide, north, outcomeOf, put, rideAt, testServer } from './harness';
import { rent } from './harness/rentals';

const GUIDE = readFileSync(fromRoot('docs/operator.md'), 'utf8');
/** The guide's JSON blocks, by the document path that precedes each. */
const EXAMPLES = Object.fromEntries(
  [...GUIDE.matchAll(/`(\w+\/\w+)`\s+```json([^`]+)```/g)].map(([, path, json]) => [
    path,
    JSON.parse(json),
  ]),
);
const FLEET_PATHS = Object.keys(EXAMPLES).filter(path => !path.startsWith('operatorRequests'));

async function createServerFromGuide() {
  const server = await testServer();
  await Promise.all([addRider(server, 'rider'), addRider(server, 'DRIVER_UID')]);
  for (const path of FLEET_PATHS) {
    await put(server, { [path]: EXAMPLES[path] });
    await server.operatorWrites(path, {});
  }
  return server;
}

async function readDocument(server, path) {
  return (await server.db.doc(path).get()).data();
}

describe('the examples in docs/operator.md', () => {
  test('are all found by this test', () => {
    expect(Object.keys(EXAMPLES)).toHaveLength(GUIDE.match(/```json/g).length);
  });

  test('pass validation unchanged', async () => {
    const server = await createServerFromGuide();
    for (const path of FLEET_PATHS)
      expect(await readDocument(server, path)).toEqual(EXAMPLES[path]);
    expect(server.logged).toEqual([]);
  });

  test('price a taxi ride', async () => {
    const server = await createServerFromGuide();
    const ride = await bookRide(server, { dropoff: { ...north(6000), label: '6 km and 10 min' } });
    expect(ride.quoteOre).toBe(215_00);
  });

  test('put a boat up for rent', async () => {
    const server = await createServerFromGuide();
    const boat = { stationId: 'flam', vehicleId: 'huldra' };
    const prices = { seenPriceOre: 900_00, seenDepositOre: 2000_00 };
    expect(await rent(server, 'rider', { ...boat, ...prices })).toEqual({ state: 'confirmed' });
  });

  test('close a booking', async () => {
    const server = await testServer();
    await rideAt(server, 'accepted', { bookingId: 'BOOKING_ID' });
    await server.operatorWrites('operatorRequests/first', EXAMPLES['operatorRequests/first']);
    expect(await server.booking('BOOKING_ID')).toMatchObject({
      cancelReason: 'operator',
      finalOre: 0,
    });
  });

  test.each([
    ['decline', 'Done.', 'released'],
    ['timeout_after', 'has not yet said whether it took the money', 'paid'],
  ])(
    'waive a payment only if no capture can have succeeded: %s',
    async (failure, expectedResult, paymentStatus) => {
      const server = await testServer();
      const path = 'operatorRequests/second';
      await rideAt(server, 'completed', { bookingId: 'BOOKING_ID' });
      server.bank.plan('capture', ...Array(4).fill(failure));
      await server.advance(5 * MINUTE);
      await server.operatorWrites(path, EXAMPLES[path]);
      await server.advance(DAY);

      expect((await readDocument(server, path)).result).toContain(expectedResult);
      expect(await server.booking('BOOKING_ID')).toMatchObject({ paymentStatus, dueOre: 0 });
    },
  );
});

describe('a booking reference in a request', () => {
  test.each(['bookingId', 'reference'])('is accepted as %s, however it is typed', async field => {
    const server = await testServer();
    await rideAt(server, 'completed', { bookingId: 'other' });
    const ride = await rideAt(server, 'accepted');
    const typed = ` ${getBookingReference(ride).toLowerCase().replace('-', ' ')}`;
    await server.operatorWrites('operatorRequests/one', { action: 'close', [field]: typed });
    expect((await server.booking('ride')).cancelReason).toBe('operator');
  });

  test('is resolved to the booking and its rider by find', async () => {
    const server = await testServer();
    const reference = getBookingReference(await rideAt(server, 'accepted'));
    await server.operatorWrites('operatorRequests/one', { action: 'find', reference });
    expect(await server.all('operatorRequests')).toMatchObject([
      { result: `${reference} is bookings/ride, made by users/rider.` },
    ]);
  });

  test('that two bookings share closes neither', async () => {
    const server = await testServer();
    const ride = await rideAt(server, 'accepted');
    const reference = getBookingReference(ride);
    let index = 0;
    while (getBookingReference({ ...ride, id: `twin${index}` }) !== reference) index++;
    await put(server, { [`bookings/twin${index}`]: { ...ride, id: `twin${index}` } });
    await server.operatorWrites('operatorRequests/one', { action: 'close', reference });

    expect((await readDocument(server, 'operatorRequests/one')).result).toContain(
      `ride, twin${index}`,
    );
    expect((await server.booking('ride')).state).toBe('accepted');
  });
});

describe('validation of console documents', () => {
  test('accepts the sample data', async () => {
    const server = await testServer();
    const documents = sampleDocuments();
    await put(server, documents);
    await Promise.all(Object.keys(documents).map(path => server.operatorWrites(path, {})));
    expect(server.logged).toEqual([]);
  });

  test('rewrites values that were typed as padded strings', async () => {
    const server = await createServerFromGuide();
    const path = 'vehicles/huldra';
    const entries = Object.entries(EXAMPLES[path]).map(([name, value]) => [name, ` ${value} `]);
    await server.operatorWrites(path, Object.fromEntries(entries));
    expect(await readDocument(server, path)).toEqual(EXAMPLES[path]);
  });

  test('does not recreate a deleted document', async () => {
    const server = await testServer();
    await server.operatorWrites('serviceTypes/taxi', null);
    expect(await readDocument(server, 'serviceTypes/taxi')).toBeUndefined();
  });

  test.each([
    ['vehicles/huldra', 'stationId', 'flåm'],
    ['vehicles/huldra', 'lengthM', null],
    ['vehicles/ek12345', 'driverId', 'driver_uid'],
    ['vehicles/ek12345', 'aktiv', false],
    ['rentalStations/flam', 'lat', 7.11566],
  ])('logs the path and field for %s with %s: %j', async (path, field, value) => {
    const server = await createServerFromGuide();
    await server.operatorWrites(path, { [field]: value });
    expect(server.logged).toEqual([expect.stringMatching(`^${path} .*${field}`)]);
  });

  test('logs a driver profile whose id is no uid', async () => {
    const server = await testServer();
    await server.operatorWrites('driverProfiles/unknown', { active: true });
    expect(server.logged).toEqual([expect.stringContaining('no user has this uid')]);
  });

  test('takes a tariff typed in kroner off sale', async () => {
    const server = await createServerFromGuide();
    const kroner = { baseOre: 58, perKmOre: 12, perMinOre: 8, minFareOre: 129 };
    await server.operatorWrites('serviceTypes/taxi', kroner);
    expect(await outcomeOf(bookRide(server))).toBe('service_inactive');
  });
});
