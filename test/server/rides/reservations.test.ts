import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '@domain/shared/time';
import { addRider, bookRide, north, pendingOffers, sendPosition } from '../harness';
import {
  acceptPendingOffer,
  changeRide,
  createStop,
  listAskedDriverIds,
  listMails,
  listNoticeEvents,
  listNotices,
  reserveRide,
  setUpPreorder,
  TOMORROW,
} from './support';

const bookingId = 'ride';

async function setUpReservation() {
  const server = await setUpPreorder();
  await reserveRide(server);
  return server;
}

async function listScheduledBookingIds(server) {
  const schedules = await server.all('driverSchedules');
  return schedules.flatMap(({ reservations }) => Object.keys(reservations));
}

/** Starts the search with `other` 500 m from the pickup, and `driver` at `reservedDistanceM`. */
async function startSearch(server, reservedDistanceM) {
  server.now = TOMORROW - 15 * MINUTE;
  await sendPosition(server, 'driver', north(reservedDistanceM));
  await sendPosition(server, 'other', north(500));
  await server.runJobs();
}

const cancelRide = server => server.call('rider', 'cancelRide', { bookingId, seenFeeOre: 0 });

describe('reserving', () => {
  test('leaves the ride scheduled and hidden, and shows the rider the driver', async () => {
    const server = await setUpReservation();
    expect(await server.booking(bookingId)).toMatchObject({
      state: 'scheduled',
      visibleToDriver: null,
      reservation: { driver: { name: 'Test driver' }, vehicle: { plateOrName: 'EK 12345' } },
    });
    expect(await listNoticeEvents(server, 'rider')).toEqual(['reserved']);
  });

  test('can be repeated', async () => {
    expect(await reserveRide(await setUpReservation())).toBe('ok');
  });

  test('by two drivers at once has one winner', async () => {
    const server = await setUpPreorder();
    const outcomes = await Promise.all([reserveRide(server), reserveRide(server, 'other')]);
    expect(outcomes.sort()).toEqual(['already_reserved', 'ok']);
    expect(await listScheduledBookingIds(server)).toEqual([bookingId]);
  });

  test("against the rider's cancel leaves the driver free", async () => {
    const server = await setUpPreorder();
    await Promise.all([reserveRide(server), cancelRide(server)]);
    expect((await server.booking(bookingId)).state).toBe('cancelled_by_rider');
    expect(await listScheduledBookingIds(server)).toEqual([]);
  });

  test('two overlapping rides at once gives the driver one', async () => {
    const server = await setUpPreorder();
    await bookRide(server, { bookingId: 'next', scheduledFor: TOMORROW + 20 * MINUTE });
    const outcomes = await Promise.all([
      reserveRide(server),
      reserveRide(server, 'driver', 'next'),
    ]);
    expect(outcomes.sort()).toEqual(['ok', 'reservation_overlap']);
  });

  test('a second ride an hour later is allowed', async () => {
    const server = await setUpReservation();
    await bookRide(server, { bookingId: 'next.one', scheduledFor: TOMORROW + HOUR });
    await reserveRide(server, 'driver', 'next.one');
    expect((await listScheduledBookingIds(server)).sort()).toEqual(['next.one', bookingId]);
  });

  test.each([{ seats: 1 }, { serviceCode: 'limo' }, { active: false }])(
    'with a vehicle that has %j is refused',
    async changes => {
      const server = await setUpPreorder({ passengers: 2 });
      await server.db.doc('vehicles/driver-vehicle').update(changes);
      expect(await reserveRide(server)).toBe('vehicle_unsuitable');
    },
  );

  test.each([
    [30, 'driver_offline'],
    [15, 'wrong_state'],
  ])('while offline, %i minutes before, gives %s', async (minutes, expected) => {
    const server = await setUpPreorder();
    server.now = TOMORROW - minutes * MINUTE;
    expect(await reserveRide(server)).toBe(expected);
  });
});

describe('a reservation', () => {
  test('that is released is open to others, and the rider is told', async () => {
    const server = await setUpReservation();
    await server.call('driver', 'releaseRide', { bookingId });
    expect(await listNoticeEvents(server, 'rider')).toEqual(['unreserved']);
    expect(await reserveRide(server, 'other')).toBe('ok');
  });

  test('cannot be released by another driver', async () => {
    const server = await setUpReservation();
    await server.call('other', 'releaseRide', { bookingId });
    expect((await server.booking(bookingId)).reservation.driverId).toBe('driver');
  });

  test("ends with the rider's cancel, and the driver is told", async () => {
    const server = await setUpReservation();
    await cancelRide(server);
    expect(await listNoticeEvents(server, 'driver')).toEqual(['reservation_ended']);
  });

  test('ends when the operator withdraws the driver', async () => {
    const server = await setUpReservation();
    await server.operatorWrites('driverProfiles/driver', { active: false });
    expect((await server.booking(bookingId)).reservation).toBeNull();
  });

  test.each([
    [{ active: false }, false],
    [{ driverId: 'other' }, false],
    [{ photoUrl: 'https://example.com/taxi.jpg' }, true],
  ])('after the operator writes %j to its vehicle stands: %s', async (changes, expected) => {
    const server = await setUpReservation();
    await server.operatorWrites('vehicles/driver-vehicle', changes);
    expect((await server.booking(bookingId)).reservation !== null).toBe(expected);
  });

  test('has both reminded an hour before', async () => {
    const server = await setUpReservation();
    await server.advance(23 * HOUR - 1);
    expect(await listNoticeEvents(server, 'driver')).toEqual([]);
    await server.advance(1);
    expect(await listNoticeEvents(server, 'driver')).toEqual(['ride_reminder']);
    expect(await listNoticeEvents(server, 'rider')).toContain('ride_reminder');
  });

  test.each([true, false])('is kept 30 minutes before if online is %s', async online => {
    const server = await setUpReservation();
    server.now = TOMORROW - 30 * MINUTE;
    await sendPosition(server, 'driver', north(3000));
    await server.db.doc('driverStatus/driver').update({ online });
    await server.runJobs();
    expect((await server.booking(bookingId)).reservation !== null).toBe(online);
  });

  test("never tells the driver the rider's name or addresses", async () => {
    const server = await setUpReservation();
    await changeRide(server, { scheduledFor: TOMORROW + 5 * MINUTE });
    await server.advance(24 * HOUR);
    const messages = [...(await listNotices(server, 'driver')), ...listMails(server, 'driver')];
    expect(messages).toHaveLength(5);
    expect(JSON.stringify(messages)).not.toMatch(/Aker Brygge|Grefsen|Test rider/);
  });

  test.each([
    [HOUR, 'ride_changed', [bookingId]],
    [2 * HOUR, 'reservation_ended', []],
  ])('whose ride moves by %i ms gives the driver %s', async (shiftMs, event, expectedIds) => {
    const server = await setUpReservation();
    await changeRide(server, { scheduledFor: TOMORROW + shiftMs });
    expect(await listNoticeEvents(server, 'driver')).toEqual([event]);
    expect(await listScheduledBookingIds(server)).toEqual(expectedIds);
  });

  test("ends when a longer route would overlap the driver's next one", async () => {
    const server = await setUpReservation();
    await bookRide(server, { bookingId: 'next', scheduledFor: TOMORROW + HOUR });
    await reserveRide(server, 'driver', 'next');
    await changeRide(server, { dropoff: createStop(30_000) });
    expect(await listScheduledBookingIds(server)).toEqual(['next']);
  });
});

describe('the search for a reserved ride', () => {
  test.each([
    [10_000, 'driver'],
    [10_001, 'other'],
  ])('with its driver %i m away asks %s first', async (distanceM, expectedId) => {
    const server = await setUpReservation();
    await startSearch(server, distanceM);
    expect(await listAskedDriverIds(server)).toEqual([expectedId]);
  });

  test('asks the nearest when its driver is busy', async () => {
    const server = await setUpReservation();
    await server.db.doc('driverLocks/driver').set({ bookingId: 'another' });
    await startSearch(server, 100);
    expect(await listAskedDriverIds(server)).toEqual(['other']);
  });

  test('asks the nearest after its driver declines, and drops the reservation', async () => {
    const server = await setUpReservation();
    await startSearch(server, 5000);
    const [offer] = await pendingOffers(server);
    await server.call('driver', 'declineOffer', { offerId: offer.id });
    expect(await listAskedDriverIds(server)).toEqual(['other']);
    expect((await server.booking(bookingId)).reservation).toBeNull();
  });

  test('turns the reservation into a job when its driver accepts', async () => {
    const server = await setUpReservation();
    await startSearch(server, 5000);
    await acceptPendingOffer(server);
    expect(await server.booking(bookingId)).toMatchObject({
      driverId: 'driver',
      reservation: null,
    });
    expect(await listScheduledBookingIds(server)).toEqual([]);
  });

  test('does not tell the rider of a lost reservation when its driver accepts', async () => {
    const server = await setUpReservation();
    await startSearch(server, 5000);
    await acceptPendingOffer(server);
    expect(await listNoticeEvents(server, 'rider')).toEqual(['accepted', 'reserved']);
  });
});

test.each([
  [3000, 'driver'],
  [30_000, 'other'],
])('a ride of %i m, 45 minutes before a reservation, goes to %s', async (lengthM, expectedId) => {
  const server = await setUpReservation();
  server.now = TOMORROW - 45 * MINUTE;
  await sendPosition(server, 'driver', north(100));
  await sendPosition(server, 'other', north(2000));
  await addRider(server, 'kari');
  await bookRide(server, { bookingId: 'now', dropoff: createStop(lengthM) }, 'kari');
  expect(await listAskedDriverIds(server)).toEqual([expectedId]);
});
