import { expect, test } from 'vitest';
import { MINUTE } from '@domain/shared/time';
import { AKER_BRYGGE, north, outcomeOf, rideAt, sendPosition, testServer } from '../harness';
import { acceptPendingOffer, setUpPreorder, TOMORROW } from './support';

const bookingId = 'ride';

function reportAbsent(server) {
  return outcomeOf(server.call('driver', 'cancelJob', { bookingId, reason: 'rider_absent' }));
}

test.each([
  [5 * MINUTE - 1, 'wait_not_over'],
  [5 * MINUTE, 'ok'],
])('%i ms after the arrival gives %s, and no replacement', async (waitMs, expected) => {
  const server = await testServer();
  await rideAt(server, 'arrived');
  server.now += waitMs;
  expect(await reportAbsent(server)).toBe(expected);
  expect((await server.booking(bookingId)).replacement).toBeNull();
});

test.each([
  [5 * MINUTE - 1, 'wait_not_over'],
  [5 * MINUTE, 'ok'],
])('%i ms after the booked time, with an early arrival, gives %s', async (waitMs, expected) => {
  const server = await setUpPreorder();
  server.now = TOMORROW - 15 * MINUTE;
  await sendPosition(server, 'driver', AKER_BRYGGE);
  await server.runJobs();
  await acceptPendingOffer(server);
  await server.call('driver', 'markArrived', { bookingId, position: AKER_BRYGGE });
  server.now = TOMORROW + waitMs;
  expect(await reportAbsent(server)).toBe(expected);
});

test('is refused to a driver who tapped Arrived 2 km away', async () => {
  const server = await testServer();
  await rideAt(server, 'driver_arriving');
  const farAway = { bookingId, position: north(2000), confirmedFar: true };
  await server.call('driver', 'markArrived', farAway);
  server.now += 10 * MINUTE;
  expect(await reportAbsent(server)).toBe('not_at_pickup');
});

test('is refused to a driver who has left the pickup', async () => {
  const server = await testServer();
  await rideAt(server, 'arrived');
  server.now += 10 * MINUTE;
  await sendPosition(server, 'driver', north(2000));
  expect(await reportAbsent(server)).toBe('not_at_pickup');
});
