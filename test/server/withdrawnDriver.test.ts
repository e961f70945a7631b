import { describe, expect, test } from 'vitest';
import { MINUTE } from '@domain/shared/time';
import { outcomeOf, rideAt, testServer } from './harness';
import { addQuay, at, handOver, rent } from './harness/rentals';

function withdrawDriver(server, uid) {
  return server.operatorWrites(`driverProfiles/${uid}`, { active: false });
}

/** The booking `kari`, from 13:00 to 15:00. */
async function createServerWithRental() {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  return server;
}

describe('a withdrawn host', () => {
  test('can finish a rental after being made active again', async () => {
    const server = await createServerWithRental();
    await withdrawDriver(server, 'host');
    await server.operatorWrites('driverProfiles/host', { active: true });
    server.now = at('13:00');
    expect(await handOver(server, 'kari')).toEqual({ state: 'active' });
  });

  test('gets no extension', async () => {
    const server = await createServerWithRental();
    await withdrawDriver(server, 'host');
    const extension = server.call('kari', 'extendRental', { bookingId: 'kari', hours: 3 });
    expect(await outcomeOf(extension)).toBe('vehicle_inactive');
  });

  test('leaves the renter a free cancel after the start', async () => {
    const server = await createServerWithRental();
    await withdrawDriver(server, 'host');
    server.now = at('13:10');
    await server.call('kari', 'cancelRental', { bookingId: 'kari', seenFeeOre: 50_00 });
    expect((await server.booking('kari')).finalOre).toBe(0);
  });

  test('has their open bookings logged for the operator', async () => {
    const server = await createServerWithRental();
    await withdrawDriver(server, 'host');
    expect(server.logged).toEqual([expect.stringMatching(/host .* open bookings: kari\./)]);
  });
});

test('a withdrawn driver leaves the rider a free cancel', async () => {
  const server = await testServer();
  await rideAt(server, 'driver_arriving');
  await withdrawDriver(server, 'driver');
  server.now += 3 * MINUTE;
  await server.call('rider', 'cancelRide', { bookingId: 'ride', seenFeeOre: 50_00 });
  expect((await server.booking('ride')).finalOre).toBe(0);
});
