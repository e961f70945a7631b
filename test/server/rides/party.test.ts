import { describe, expect, test } from 'vitest';
import {
  addDriver,
  addRider,
  AKER_BRYGGE,
  bookRide,
  GREFSEN,
  north,
  outcomeOf,
  pendingOffers,
  testServer,
} from '../harness';

/** A 4-seat taxi at 600 m, one with a child seat at 1,200 m, and a 7-seat van at 4,200 m. */
async function setUpFleet() {
  const server = await testServer();
  await Promise.all([
    addRider(server, 'rider'),
    addDriver(server, 'plain', north(600)),
    addDriver(server, 'family', north(1200)),
    addDriver(server, 'van', north(4200)),
  ]);
  await server.operatorWrites('vehicles/family-vehicle', { features: 'Child seat' });
  await server.operatorWrites('vehicles/van-vehicle', {
    seats: 7,
    features: ['pet', 'wheelchair'],
  });
  return server;
}

async function quoteTaxi(server, party) {
  const trip = { pickup: AKER_BRYGGE, dropoff: GREFSEN, ...party };
  return (await server.call('rider', 'quoteRide', trip)).options[0];
}

describe.each([
  [{ passengers: 4 }, 'plain', 60],
  [{ needs: ['child_seat'] }, 'family', 120],
  [{ passengers: 6, needs: ['wheelchair', 'pet'] }, 'van', 420],
])('the party %j', (party, driverId, etaS) => {
  test(`gets the ETA of ${driverId}`, async () => {
    expect(await quoteTaxi(await setUpFleet(), party)).toMatchObject({ available: true, etaS });
  });

  test(`is offered to ${driverId} with its needs and note, at the taxi tariff`, async () => {
    const server = await setUpFleet();
    const fareOre = (await quoteTaxi(server, {})).fare.totalOre;
    await bookRide(server, { ...party, note: 'Gate B' });
    expect(await pendingOffers(server)).toMatchObject([
      { ...party, driverId, fareOre, note: 'Gate B' },
    ]);
  });
});

test.each([
  [{ passengers: 8 }, 'too_many_passengers'],
  [{ passengers: 5, needs: ['child_seat'] }, 'needs_unmet'],
  [{ needs: ['child_seat', 'pet'] }, 'needs_unmet'],
])('no vehicle serves %j: the quote and Confirm both say %s', async (party, reason) => {
  const server = await setUpFleet();
  expect(await quoteTaxi(server, party)).toMatchObject({ available: false, reason });
  expect(await outcomeOf(bookRide(server, party))).toBe(reason);
});

test('a suitable vehicle that is offline keeps the row bookable, with no ETA', async () => {
  const server = await setUpFleet();
  await server.db.doc('driverStatus/van').delete();
  expect(await quoteTaxi(server, { passengers: 6 })).toMatchObject({ available: true, etaS: null });
});

test('an active vehicle is found behind a page of inactive ones', async () => {
  const server = await setUpFleet();
  const van = (await server.db.doc('vehicles/van-vehicle').get()).data();
  const retired = { ...van, seats: 6, active: false };
  await Promise.all(Array.from('abcdefg', id => server.db.doc(`vehicles/${id}`).set(retired)));
  expect((await quoteTaxi(server, { passengers: 6 })).available).toBe(true);
});

test.each([{ passengers: 0 }, { passengers: 1.5 }, { passengers: 51 }, { needs: ['piano'] }])(
  'the party %j is invalid',
  async party => {
    expect(await outcomeOf(quoteTaxi(await testServer(), party))).toBe('invalid_input');
  },
);
