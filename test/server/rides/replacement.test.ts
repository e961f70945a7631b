import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '@domain/shared/time';
import {
  addDriver,
  addRider,
  bookRide,
  NESODDTANGEN,
  north,
  outcomeOf,
  rideAt,
  sendPosition,
  testServer,
} from '../harness';
import {
  acceptPendingOffer,
  createStop,
  listAskedDriverIds,
  listNoticeEvents,
  setUpPreorder,
  TOMORROW,
} from './support';

const bookingId = 'ride';

async function setUpCancelledRide(changes = {}) {
  const server = await testServer();
  const ride = await rideAt(server, 'accepted', changes);
  await addDriver(server, 'second', north(4000));
  await server.call('driver', 'cancelJob', { bookingId, reason: 'vehicle_problem' });
  return { server, ride };
}

async function getReplacement(server) {
  await server.runJobs();
  return server.booking((await server.booking(bookingId)).replacement.bookingId);
}

async function acceptAndCancel(server, reason = 'other') {
  const offer = await acceptPendingOffer(server);
  await server.call(offer.driverId, 'cancelJob', { bookingId: offer.bookingId, reason });
  await server.runJobs();
}

async function expectNothingOpen(server) {
  await server.runJobs();
  const openBookings = (await server.all('bookings')).filter(({ endedAt }) => endedAt === null);
  expect(openBookings).toEqual([]);
  expect(new Set(server.bank.states())).toEqual(new Set(['released']));
  expect([...(await server.all('driverLocks')), ...(await server.all('riderLocks'))]).toEqual([]);
}

const cancelRide = server => server.call('rider', 'cancelRide', { bookingId, seenFeeOre: 0 });

test('the replacement has the same trip, price and card, although the tariff has risen', async () => {
  const trip = { stops: [createStop(2000)], passengers: 3, note: 'Gate B' };
  const { server, ride } = await setUpCancelledRide(trip);
  await server.operatorWrites('serviceTypes/taxi', { baseOre: 999_00 });
  const { pickup, dropoff, quoteOre, fareLines, paymentMethodId } = ride;
  expect(await getReplacement(server)).toMatchObject({
    ...trip,
    ...{ pickup, dropoff, quoteOre, fareLines, paymentMethodId },
    state: 'searching',
    replacesBookingId: bookingId,
    cancelReason: null,
    driver: null,
  });
  expect(server.bank.states()).toEqual(['released', 'open']);
});

test("a pre-order's replacement keeps the booked time and searches at once", async () => {
  const server = await setUpPreorder();
  server.now = TOMORROW - 15 * MINUTE;
  await sendPosition(server, 'driver', north(500));
  await server.runJobs();
  await acceptAndCancel(server);
  expect(await getReplacement(server)).toMatchObject({
    state: 'searching',
    scheduledFor: TOMORROW,
  });
});

test('no driver who has cancelled the trip is asked again', async () => {
  const { server } = await setUpCancelledRide();
  await addDriver(server, 'third', north(6000));
  await server.runJobs();
  expect(await listAskedDriverIds(server)).toEqual(['second']);
  await acceptAndCancel(server);
  expect(await listAskedDriverIds(server)).toEqual(['third']);
});

test('there are at most two replacements', async () => {
  const { server } = await setUpCancelledRide();
  await addDriver(server, 'third', north(6000));
  await server.runJobs();
  await acceptAndCancel(server);
  await acceptAndCancel(server);
  expect(await server.all('bookings')).toHaveLength(3);
  await expectNothingOpen(server);
});

test.each([
  ['boat', 1],
  ['taxi', 2],
])('a %s cancelled for the conditions leaves %i bookings', async (serviceCode, expectedCount) => {
  const server = await testServer();
  await addRider(server, 'rider');
  await addDriver(server, 'driver', north(-500), serviceCode);
  await bookRide(server, { serviceCode, dropoff: NESODDTANGEN });
  await acceptAndCancel(server, 'conditions');
  expect(await server.all('bookings')).toHaveLength(expectedCount);
});

test('the rider is told when the new hold is declined', async () => {
  const { server } = await setUpCancelledRide();
  server.bank.plan('authorise', 'decline');
  expect(await listNoticeEvents(server, 'rider')).toContain('replacement_failed');
  expect((await server.booking(bookingId)).replacement.status).toBe('declined');
  await expectNothingOpen(server);
});

test.each(['crash', 'timeout_after'])('a %s at the vendor still gives one hold', async outcome => {
  const { server } = await setUpCancelledRide();
  server.bank.plan('authorise', outcome);
  await server.advance(25 * SECOND);
  expect((await getReplacement(server)).state).toBe('searching');
  expect(server.bank.states().filter(state => state === 'open')).toHaveLength(1);
});

test('nothing is booked after an outage of an hour', async () => {
  const { server } = await setUpCancelledRide();
  server.now += HOUR;
  await expectNothingOpen(server);
});

test('nothing is booked if the rider has booked another ride meanwhile', async () => {
  const { server } = await setUpCancelledRide();
  await bookRide(server, { bookingId: 'own' });
  await server.runJobs();
  expect((await server.all('bookings')).map(({ id }) => id)).toEqual(['own', bookingId]);
});

test.each([
  ['vehicle_problem', 'ok'],
  ['other', 'request_conflict'],
])('cancelJob repeated with the reason %s gives %s, and no more rides', async (reason, outcome) => {
  const { server } = await setUpCancelledRide();
  await server.runJobs();
  expect(await outcomeOf(server.call('driver', 'cancelJob', { bookingId, reason }))).toBe(outcome);
  await server.runJobs();
  expect(await server.all('bookings')).toHaveLength(2);
});

describe("the rider's cancel of the first ride leaves nothing open", () => {
  test("when it races the driver's cancel", async () => {
    const server = await testServer();
    await rideAt(server, 'accepted');
    const driverCancel = server.call('driver', 'cancelJob', { bookingId, reason: 'other' });
    await Promise.all([outcomeOf(driverCancel), cancelRide(server)]);
    await expectNothingOpen(server);
  });

  test('before the replacement is booked', async () => {
    const { server } = await setUpCancelledRide();
    await cancelRide(server);
    await expectNothingOpen(server);
  });

  test("while the replacement's hold is being taken", async () => {
    const { server } = await setUpCancelledRide();
    server.bank.plan('authorise', () => cancelRide(server));
    await expectNothingOpen(server);
    expect(server.bank.holds()).toHaveLength(2);
  });

  test('after the replacement is booked', async () => {
    const { server } = await setUpCancelledRide();
    await server.runJobs();
    expect(await cancelRide(server)).toEqual({ state: 'cancelled_by_rider' });
    await expectNothingOpen(server);
  });
});
