import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@domain/shared/time';
import { TrackRecorder } from '../../tracks';
import { AKER_BRYGGE, GREFSEN, outcomeOf, rideAt, START, testServer } from '../harness';

const bookingId = 'ride';
const atPickup = { bookingId, position: AKER_BRYGGE };

test('steps that arrive together at the destination keep their times and the quote', async () => {
  const server = await testServer();
  const { quoteOre } = await rideAt(server, 'driver_arriving');
  const [arrivedAt, startedAt] = [START + 3 * MINUTE, START + 4 * MINUTE];
  const { track, now: completedAt } = new TrackRecorder({
    seed: 1,
    start: AKER_BRYGGE,
    startAt: startedAt,
  }).driveInTraffic([GREFSEN]);

  server.now = completedAt + 10 * MINUTE;
  await server.call('driver', 'markArrived', { ...atPickup, at: arrivedAt });
  await server.call('driver', 'startTrip', { ...atPickup, at: startedAt });
  await server.call('driver', 'completeTrip', { bookingId, track, at: completedAt });
  expect(await server.booking(bookingId)).toMatchObject({
    reachedPickupAt: arrivedAt,
    startedAt,
    completedAt,
    finalOre: quoteOre,
  });
});

test.each([
  ['the acceptance', START - DAY, START],
  ["the server's clock", START + DAY, START + HOUR],
])("a step's time is clamped to %s", async (_title, at, expected) => {
  const server = await testServer();
  await rideAt(server, 'accepted');
  server.now += HOUR;
  await server.call('driver', 'markArrived', { ...atPickup, at });
  expect((await server.booking(bookingId)).reachedPickupAt).toBe(expected);
});

test('a step that is refused is logged with its booking', async () => {
  const server = await testServer();
  await rideAt(server, 'accepted');
  await server.call('rider', 'cancelRide', { bookingId, seenFeeOre: 0 });
  await outcomeOf(server.call('driver', 'markArrived', atPickup));
  expect(server.logged).toEqual([
    'The step arrived of booking ride by driver driver was refused: wrong_state.',
  ]);
});
