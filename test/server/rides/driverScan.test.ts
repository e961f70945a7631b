import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_DRIVER_DISTANCE_M } from '@domain/ride/dispatch';
import { shifted, type Point } from '@domain/shared/geometry';
import { scanDrivers } from '../../../functions/rides/driverScan';
import { AKER_BRYGGE, sendPosition, testServer, type TestServer } from '../harness';

async function listDriverIdsInWidestScan(server: TestServer, centre: Point) {
  const scans = [];
  for await (const scan of scanDrivers({ db: server.db, log: console }, 'taxi', centre)) {
    scans.push(scan);
  }
  return scans.at(-1).statuses.map(({ driverId }) => driverId);
}

test('the widest scan reaches the maximum distance in every direction, from any pickup', async () => {
  const server = await testServer();
  const directions = { east: [0, 1], north: [1, 0], south: [-1, 0], west: [0, -1] };
  const pickups = fc.record({
    lat: fc.noBias(fc.double({ min: 58, max: 71, noNaN: true })),
    lng: fc.noBias(fc.double({ min: 5, max: 31, noNaN: true })),
  });
  for (const pickup of fc.sample(pickups, { seed: 1, numRuns: 10 })) {
    for (const [driverId, [north, east]] of Object.entries(directions)) {
      const position = shifted(pickup, north * MAX_DRIVER_DISTANCE_M, east * MAX_DRIVER_DISTANCE_M);
      await sendPosition(server, driverId, position);
    }
    const driverIds = await listDriverIdsInWidestScan(server, pickup);
    expect(driverIds.sort()).toEqual(Object.keys(directions));
  }
});

test('concurrent scans from pickups 20 m apart share one query', async () => {
  const server = await testServer();
  await sendPosition(server, 'driver', AKER_BRYGGE);
  const [first, second] = await Promise.all(
    [AKER_BRYGGE, shifted(AKER_BRYGGE, 20, 0)].map(pickup =>
      scanDrivers({ db: server.db, log: console }, 'taxi', pickup).next(),
    ),
  );
  expect(first.value.statuses).toHaveLength(1);
  expect(second.value.statuses).toBe(first.value.statuses);
});
