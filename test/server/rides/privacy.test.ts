import { describe, expect, test } from 'vitest';
import { HOUR } from '@domain/shared/time';
import { addDriver, north, outcomeOf, rideAt, testServer } from '../harness';

const bookingId = 'ride';

async function getStatus(server) {
  return (await server.db.doc('driverStatus/driver').get()).data();
}

describe("the driver's status", () => {
  test.each([
    ['searching', undefined],
    ['accepted', 'rider'],
    ['in_progress', 'rider'],
    ['completed', undefined],
  ])('of a ride that is %s is visible to %s', async (state, expected) => {
    const server = await testServer();
    await rideAt(server, state);
    expect((await getStatus(server)).visibleToRider).toBe(expected);
  });

  test('is hidden from a rider who has cancelled', async () => {
    const server = await testServer();
    await rideAt(server, 'accepted');
    await server.call('rider', 'cancelRide', { bookingId, seenFeeOre: 0 });
    expect((await getStatus(server)).visibleToRider).toBeUndefined();
  });

  test.each([
    [{ driverId: 'other' }, false],
    [{ serviceCode: 'limo' }, false],
    [null, false],
    [{ colour: 'Red' }, true],
  ])('after the operator writes %j to its vehicle exists: %s', async (changes, expected) => {
    const server = await testServer();
    await addDriver(server, 'driver', north(500));
    await server.operatorWrites('vehicles/driver-vehicle', changes);
    expect((await getStatus(server)) !== undefined).toBe(expected);
  });

  test('with its position removed is no error', async () => {
    const server = await testServer();
    await rideAt(server, 'accepted');
    const { lat, lng, heading, ...offline } = await getStatus(server);
    await server.db.doc('driverStatus/driver').set({ ...offline, online: false });
    const cancel = server.call('rider', 'cancelRide', { bookingId, seenFeeOre: 0 });
    expect(await outcomeOf(cancel)).toBe('ok');
    expect(server.logged).toEqual([]);
  });
});

test("redaction removes the driver's approach and who was asked", async () => {
  const server = await testServer();
  await rideAt(server, 'completed');
  await server.advance(HOUR);
  expect(await server.booking(bookingId)).toMatchObject({
    approach: { path: '' },
    search: { askedDriverIds: [] },
  });
});
