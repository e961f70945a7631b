import { describe, expect, test } from 'vitest';
import { MINUTE, SECOND } from '@domain/shared/time';
import {
  addDriver,
  addRider,
  bookRide,
  flatGeo,
  north,
  outcomeOf,
  pendingOffers,
  put,
  rideAt,
  sendPosition,
  testServer,
} from '../harness';

/** Drivers by id, each that many metres from the pickup. */
async function withDrivers(distances: Record<string, number> = {}) {
  const server = await testServer();
  await addRider(server, 'rider');
  await Promise.all(
    Object.entries(distances).map(([id, metres]) => addDriver(server, id, north(metres))),
  );
  const asked = async () => (await pendingOffers(server)).map(offer => offer.driverId);
  const answer = (name, offer) =>
    outcomeOf(server.call(offer.driverId, name, { offerId: offer.id }));
  return { server, asked, answer };
}

describe('who is asked', () => {
  test('the nearest first, and nobody after the fifth offer', async () => {
    const { server, answer } = await withDrivers({
      d: 2900,
      a: 40,
      f: 9000,
      c: 1100,
      b: 300,
      e: 3100,
    });
    await bookRide(server);
    for (const id of ['a', 'b', 'c', 'd', 'e']) {
      const offers = await pendingOffers(server);
      expect(offers).toMatchObject([{ driverId: id }]);
      if (id === 'b') await server.advance(30 * SECOND);
      else await answer('declineOffer', offers[0]);
    }
    expect((await server.booking('ride')).state).toBe('no_driver');
    expect(await server.all('offers')).toHaveLength(5);
    expect(await server.all('driverLocks')).toEqual([]);
  });

  test.each([
    [10_000, ['driver']],
    [10_001, []],
  ])('a driver %i m away: %j', async (metres, expected) => {
    const { server, asked } = await withDrivers({ driver: metres });
    await bookRide(server);
    expect(await asked()).toEqual(expected);
  });

  test('a parked driver with a live app, but not one whose position is 10 minutes old', async () => {
    const { server, asked } = await withDrivers({ stale: 100, parked: 2000 });
    server.now += 10 * MINUTE;
    await sendPosition(server, 'parked', north(2000));
    await bookRide(server);
    expect(await asked()).toEqual(['parked']);
  });

  test('nobody who cannot take the ride', async () => {
    const unfit = {
      rider: 10,
      offline: 20,
      inactive: 30,
      inGarage: 40,
      mistyped: 50,
      future: 60,
      farSide: 700,
    };
    const { server, asked } = await withDrivers({ ...unfit, fit: 5000 });
    await addDriver(server, 'limo', north(5), 'limo');
    await server.db.doc('driverStatus/offline').update({ online: false });
    await server.db.doc('driverStatus/future').update({ updatedAt: server.now + 10 * MINUTE });
    await server.db.doc('driverProfiles/inactive').update({ active: false });
    await server.operatorWrites('vehicles/inGarage-vehicle', { active: false });
    await server.operatorWrites('vehicles/mistyped-vehicle', { seats: 'four' });
    server.geo.road = (from, to) => {
      const route = flatGeo().road(from, to);
      return route.distanceM === unfit.farSide ? { ...route, distanceM: 25_001 } : route;
    };
    await bookRide(server);
    expect(await asked()).toEqual(['fit']);
    expect(server.logged.join()).toContain('vehicles/mistyped-vehicle is left out. seats');
  });

  test('a driver who comes online after a minute', async () => {
    const { server, asked } = await withDrivers();
    await bookRide(server);
    await server.advance(MINUTE);
    await addDriver(server, 'late', north(4000));
    await server.advance(5 * SECOND);
    expect(await asked()).toEqual(['late']);
  });

  test('the nearest free driver beyond a crowd that has gone silent', async () => {
    const crowd = Array.from({ length: 30 }, (_, index) => [`crowd-${index}`, 20 * index]);
    const { server, asked } = await withDrivers(Object.fromEntries(crowd));
    server.now += 10 * MINUTE;
    await addDriver(server, 'near', north(-7000));
    await addDriver(server, 'far', north(7100));
    await bookRide(server);
    expect(await asked()).toEqual(['near']);
  });

  test('each of three drivers, with no search job, when five riders confirm together', async () => {
    const { server, asked } = await withDrivers({ a: 100, b: 200, c: 300 });
    const riderIds = ['kari', 'ola', 'per', 'siv', 'tor'];
    await Promise.all(riderIds.map(id => addRider(server, id)));
    await Promise.all(riderIds.map(id => bookRide(server, { bookingId: id }, id)));
    expect((await asked()).sort()).toEqual(['a', 'b', 'c']);
  });

  test('the next nearest, if another instance locks the nearest during the authorisation', async () => {
    const { server, asked } = await withDrivers({ nearest: 100, next: 200 });
    server.bank.plan('authorise', () =>
      put(server, { 'driverLocks/nearest': { bookingId: 'other' } }),
    );
    await bookRide(server);
    expect(await asked()).toEqual(['next']);
    expect(server.bank.states()).toEqual(['open']);
  });

  test('one driver gets one offer or job at a time', async () => {
    const { server, asked, answer } = await withDrivers({ driver: 500 });
    await addRider(server, 'other');
    await Promise.all([bookRide(server), bookRide(server, { bookingId: 'second' }, 'other')]);
    await server.runJobs();
    const offers = await pendingOffers(server);
    expect(offers).toHaveLength(1);

    await answer('acceptOffer', offers[0]);
    await server.advance(10 * SECOND);
    expect(await asked()).toEqual([]);

    await server.call('driver', 'cancelJob', { bookingId: offers[0].bookingId, reason: 'other' });
    await server.advance(5 * SECOND);
    expect(await asked()).toEqual(['driver']);
  });
});

describe('the end of a search', () => {
  test('comes at 180 s, cuts an offer short and releases the hold', async () => {
    const { server } = await withDrivers();
    const { createdAt } = await bookRide(server);
    server.now += 170 * SECOND;
    await addDriver(server, 'driver', north(500));
    await server.advance(10 * SECOND - 1);
    expect(await pendingOffers(server)).toMatchObject([{ expiresAt: createdAt + 3 * MINUTE }]);

    await server.advance(1);
    expect(await server.booking('ride')).toMatchObject({
      state: 'no_driver',
      finalOre: 0,
      paymentStatus: 'released',
    });
    expect(server.bank.states()).toEqual(['released']);
    expect(await server.all('offers')).toMatchObject([{ result: 'expired' }]);
  });

  test('an accepted ride shows its driver and vehicle, and freezes the ETA', async () => {
    const server = await testServer();
    expect(await rideAt(server, 'accepted')).toMatchObject({
      driver: { name: 'Test driver', phone: '+4740612345', rating: null },
      vehicle: { model: 'Volvo EX90', plateOrName: 'EK 12345', electric: true },
      visibleToDriver: 'driver',
      approach: { acceptedAt: server.now, etaAt: server.now + 200 * SECOND },
    });
  });

  test.each([
    [30 * SECOND - 1, 'ok'],
    [30 * SECOND, 'offer_gone'],
  ])('accepting after %i ms: %s', async (wait, outcome) => {
    const { server, answer } = await withDrivers({ driver: 500 });
    await bookRide(server);
    const [offer] = await pendingOffers(server);
    server.now += wait;
    expect(await answer('acceptOffer', offer)).toBe(outcome);
  });

  test('of two drivers who accept at once around an expiry, one wins and the other is told', async () => {
    const { server, answer } = await withDrivers({ first: 500, second: 900 });
    await bookRide(server);
    const offers = await pendingOffers(server);
    await server.advance(30 * SECOND);
    offers.push(...(await pendingOffers(server)));
    expect(await Promise.all(offers.map(offer => answer('acceptOffer', offer)))).toEqual([
      'offer_gone',
      'ok',
    ]);
    expect((await server.booking('ride')).driverId).toBe('second');
    expect(await server.all('driverLocks')).toHaveLength(1);
  });

  test("the rider's cancel expires the offer at once", async () => {
    const { server, answer } = await withDrivers({ driver: 500 });
    await bookRide(server);
    const [offer] = await pendingOffers(server);
    await server.call('rider', 'cancelRide', { bookingId: 'ride', seenFeeOre: 0 });
    expect(await server.all('offers')).toMatchObject([{ result: 'expired' }]);
    expect(await answer('acceptOffer', offer)).toBe('offer_gone');
  });

  test("an accept that races the rider's cancel leaves the driver free and the rider uncharged", async () => {
    const { server, answer } = await withDrivers({ driver: 500 });
    await bookRide(server);
    const [offer] = await pendingOffers(server);
    const [accepted] = await Promise.all([
      answer('acceptOffer', offer),
      server.call('rider', 'cancelRide', { bookingId: 'ride', seenFeeOre: 0 }),
    ]);
    await server.runJobs();
    const visibleToDriver = { ok: 'driver', offer_gone: null }[accepted];
    expect(await server.booking('ride')).toMatchObject({
      state: 'cancelled_by_rider',
      visibleToDriver,
    });
    expect(await server.all('driverLocks')).toEqual([]);
    expect(server.bank.states()).toEqual(['released']);
  });
});
