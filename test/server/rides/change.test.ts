import { describe, expect, test, vi } from 'vitest';
import { RIDE_TARIFFS } from '../../../dev/sample/tariffs';
import { calculateRideFare } from '@domain/booking/fare';
import { MAX_CHANGE_ATTEMPTS } from '@domain/ride/change';
import { DAY, HOUR, MINUTE } from '@domain/shared/time';
import {
  AKER_BRYGGE,
  drive,
  KARLSTAD,
  north,
  outcomeOf,
  pendingOffers,
  rideAt,
  sendPosition,
  START,
  testServer,
} from '../harness';
import {
  buildChangeRequest,
  changeRide,
  createStop,
  listNoticeEvents,
  setUpPreorder,
  TOMORROW,
} from './support';

const bookingId = 'ride';
const FARTHER = { dropoff: createStop(20_000) };

function calculateFareOre(distanceM) {
  return calculateRideFare(RIDE_TARIFFS.taxi, { distanceM, durationS: distanceM / 10 }).totalOre;
}

/** A ride 5 km north. */
async function setUpRide(state = 'in_progress', changes = {}) {
  const server = await testServer();
  const ride = await rideAt(server, state, { dropoff: createStop(5000), ...changes });
  return { server, ride };
}

function completeTrip(server, track = []) {
  return server.call('driver', 'completeTrip', { bookingId, track });
}

describe('a new destination', () => {
  test('is priced by the booked tariff from the pickup, wherever the car is', async () => {
    const { server } = await setUpRide();
    await server.operatorWrites('serviceTypes/taxi', { baseOre: 999_00 });
    await sendPosition(server, 'driver', north(3000));
    await changeRide(server, FARTHER);
    const quoteOre = calculateFareOre(20_000);
    expect(await server.booking(bookingId)).toMatchObject({ ...FARTHER, quoteOre });
  });

  test('takes a hold for the difference, and the new quote is what is captured', async () => {
    const { server, ride } = await setUpRide();
    await changeRide(server, FARTHER);
    await completeTrip(server, drive(server, AKER_BRYGGE, north(22_000)));
    await server.runJobs();
    expect(server.bank.holds().map(({ capturedOre }) => capturedOre)).toEqual([
      ride.quoteOre,
      calculateFareOre(20_000) - ride.quoteOre,
    ]);
  });

  test('that is nearer takes no hold', async () => {
    const { server } = await setUpRide();
    expect(await changeRide(server, { dropoff: createStop(4000) })).toBe('ok');
    expect(server.bank.holds()).toHaveLength(1);
  });

  test('is told to the driver', async () => {
    const { server } = await setUpRide('accepted');
    await changeRide(server, FARTHER);
    expect(await listNoticeEvents(server, 'driver')).toEqual(['ride_changed']);
  });

  test('shows on a pending offer', async () => {
    const { server } = await setUpRide('searching');
    await changeRide(server, FARTHER);
    const fareOre = calculateFareOre(20_000);
    expect(await pendingOffers(server)).toMatchObject([{ ...FARTHER, fareOre }]);
  });

  test('sent twice at once, and again after the end, is applied once', async () => {
    const { server } = await setUpRide();
    const request = await buildChangeRequest(server, FARTHER);
    const send = () => server.call('rider', 'changeRide', request);
    await Promise.all([send(), send()]);
    await completeTrip(server);
    await send();
    expect((await server.booking(bookingId)).changeCount).toBe(1);
    expect(server.bank.holds()).toHaveLength(2);
  });
});

describe('a refused change leaves the ride as it was', () => {
  test.each([
    ['price_changed', { ...FARTHER, seenPriceOre: 1_00 }],
    ['outside_service_area', { dropoff: KARLSTAD }],
    ['same_place', { dropoff: AKER_BRYGGE }],
    ['wrong_state', { scheduledFor: TOMORROW }],
  ])('with %s', async (expected, change) => {
    const { server, ride } = await setUpRide();
    expect(await changeRide(server, change)).toBe(expected);
    expect(await server.booking(bookingId)).toEqual(ride);
  });

  test.each([
    ['decline', 'card_declined'],
    ['timeout_after', 'payment_timeout'],
    ['crash', 'unreachable'],
  ])('after a %s at the vendor', async (outcome, expected) => {
    const { server, ride } = await setUpRide();
    server.bank.plan('authorise', outcome);
    expect(await changeRide(server, FARTHER)).toBe(expected);
    await server.advance(2 * MINUTE);
    expect(await server.booking(bookingId)).toEqual(ride);
    expect(server.bank.states().filter(state => state === 'open')).toHaveLength(1);
  });
});

describe('a stop already passed', () => {
  const [passed, added] = [createStop(-1000), createStop(8000)];

  async function setUpPassedStop() {
    const { server } = await setUpRide('in_progress', { stops: [passed, createStop(2000)] });
    await server.call('driver', 'passStop', { bookingId, stopIndex: 0, stop: passed });
    return server;
  }

  test.each([[[added]], [[passed, added]]])('stays in the route given %j', async stops => {
    const server = await setUpPassedStop();
    await changeRide(server, { stops });
    expect(await server.booking(bookingId)).toMatchObject({
      stops: [passed, added],
      quoteOre: calculateFareOre(13_000),
    });
  });

  test('counts towards the three', async () => {
    const stops = [1000, 2000, 3000].map(createStop);
    expect(await changeRide(await setUpPassedStop(), { stops })).toBe('too_many_stops');
  });

  test('while the change that drops it is being paid for refuses that change', async () => {
    const { server } = await setUpRide('in_progress', { stops: [passed] });
    server.bank.plan('authorise', () =>
      server.call('driver', 'passStop', { bookingId, stopIndex: 0, stop: passed }),
    );
    expect(await changeRide(server, { ...FARTHER, stops: [] })).toBe('request_conflict');
  });
});

describe('a change against Completed', () => {
  test('that loses is refused, and its hold is released', async () => {
    const { server, ride } = await setUpRide();
    server.bank.plan('authorise', () => completeTrip(server));
    expect(await changeRide(server, FARTHER)).toBe('wrong_state');
    await server.runJobs();
    expect(server.bank.states()).toEqual(['captured', 'released']);
    expect(server.bank.capturedOre()).toBe(ride.quoteOre);
  });

  test('that wins after Completed has read the ride decides the fare', async () => {
    const { server } = await setUpRide();
    vi.spyOn(server.db, 'runTransaction').mockImplementationOnce(async update => {
      await changeRide(server, FARTHER);
      return server.db.runTransaction(update);
    });
    await completeTrip(server);
    expect((await server.booking(bookingId)).finalOre).toBe(calculateFareOre(20_000));
  });
});

describe('a new time', () => {
  test.each([START + HOUR, TOMORROW + HOUR])('of %i moves the search', async scheduledFor => {
    const server = await setUpPreorder();
    await changeRide(server, { scheduledFor });
    await server.advance(scheduledFor - 15 * MINUTE - START);
    expect((await server.booking(bookingId)).search.startedAt).toBe(server.now);
  });

  test('beyond the life of the hold has it renewed', async () => {
    const server = await setUpPreorder();
    await changeRide(server, { scheduledFor: START + 10 * DAY });
    await server.advance(9 * DAY);
    expect(server.bank.states()).toEqual(['released', 'open']);
  });

  test.each([
    [29 * MINUTE, 'too_soon'],
    [31 * DAY, 'too_far_ahead'],
  ])('%i ms ahead is refused as %s', async (aheadMs, expected) => {
    const server = await setUpPreorder();
    expect(await changeRide(server, { scheduledFor: START + aheadMs })).toBe(expected);
  });

  test('is refused once the search is due', async () => {
    const server = await setUpPreorder();
    server.now = TOMORROW - 15 * MINUTE;
    expect(await changeRide(server, { scheduledFor: TOMORROW + DAY })).toBe('wrong_state');
  });
});

test('a change that another has overtaken is refused, and does not undo it', async () => {
  const server = await setUpPreorder();
  vi.spyOn(server.db, 'runTransaction').mockImplementationOnce(async update => {
    await changeRide(server, FARTHER);
    return server.db.runTransaction(update);
  });
  expect(await changeRide(server, { scheduledFor: TOMORROW + HOUR })).toBe('request_conflict');
  expect(await server.booking(bookingId)).toMatchObject(FARTHER);
});

test('declined changes count towards the limit for one ride', async () => {
  const server = await setUpPreorder();
  const request = await buildChangeRequest(server, FARTHER);
  const send = () => outcomeOf(server.call('rider', 'changeRide', request));
  server.bank.usually = () => 'decline';
  for (let count = 0; count < MAX_CHANGE_ATTEMPTS; count++) await send();
  expect(await send()).toBe('too_many_changes');
});
