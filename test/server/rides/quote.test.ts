import { describe, expect, test } from 'vitest';
import { RIDE_TARIFFS } from '../../../dev/sample/tariffs';
import { calculateRideFare } from '@domain/booking/fare';
import { ensurePack } from '@geo/build/ensurePack';
import { openBase } from '@geo/open';
import {
  addDriver,
  addRider,
  AKER_BRYGGE,
  bookRide,
  GREFSEN,
  NESODDTANGEN,
  north,
  outcomeOf,
  pendingOffers,
  rideAt,
  testServer,
} from '../harness';

const from = metres => ({ label: 'Here', ...north(metres) });

async function quote(server, pickup, dropoff = NESODDTANGEN) {
  const { options } = await server.call('kari', 'quoteRide', { pickup, dropoff });
  return Object.fromEntries(options.map(option => [option.serviceCode, option]));
}

describe('a quote', () => {
  test('prices all four services by the formula, with the ETA of the nearest free driver', async () => {
    const server = await testServer();
    await rideAt(server, 'accepted');
    await addDriver(server, 'free', north(4000));
    await addDriver(server, 'farther', north(6000));
    await addDriver(server, 'skipper', north(-600), 'boat');

    const rows = Object.values(await quote(server, AKER_BRYGGE));
    expect(rows.map(({ serviceCode, capacity, etaS }) => [serviceCode, capacity, etaS])).toEqual([
      ['taxi', 4, 420],
      ['limo', 6, null],
      ['boat', 8, 60],
      ['yacht', 12, null],
    ]);
    for (const row of rows)
      expect(row.fare).toEqual(calculateRideFare(RIDE_TARIFFS[row.serviceCode], row));
  });

  test('offers a boat within 200 m of a quay, and names a quay within 2 km', async () => {
    const server = await testServer();
    expect((await quote(server, from(200))).boat).toMatchObject({
      available: true,
      pickup: AKER_BRYGGE,
    });
    for (const distanceM of [201, 1999]) {
      expect((await quote(server, from(distanceM))).boat).toMatchObject({
        reason: 'not_by_water',
        instead: { pickup: { quay: AKER_BRYGGE, distanceM }, dropoff: null },
      });
    }
    expect((await quote(server, from(2001))).boat.instead).toBeNull();
  });

  test('offers no boat between quays with no water between them, or from a quay to itself', async () => {
    const server = await testServer();
    const greyed = { reason: 'not_by_water', instead: null };
    expect((await quote(server, from(150), from(-150))).boat).toMatchObject(greyed);
    server.geo.water = () => null;
    expect((await quote(server, AKER_BRYGGE)).boat).toMatchObject(greyed);
  });

  test.each([
    [{ serviceCodes: ['boat_rental'] }, true],
    [{ serviceCodes: ['bike_rental'] }, false],
    [{ serviceCodes: ['boat_rental'], active: false }, false],
  ])('counts the station %j as a quay: %s', async (station, available) => {
    const server = await testServer();
    await server.operatorWrites('rentalStations/marina', {
      name: 'Marina',
      ...north(5000),
      ...station,
    });
    expect((await quote(server, from(5100))).yacht.available).toBe(available);
  });

  test('leaves out an inactive or mistyped tariff, and logs the field', async () => {
    const server = await testServer();
    await server.operatorWrites('serviceTypes/limo', { perKmOre: '26,00' });
    await server.operatorWrites('serviceTypes/boat', { active: false });
    await server.operatorWrites('serviceTypes/yacht', { code: 'boat' });
    expect(Object.keys(await quote(server, GREFSEN))).toEqual(['taxi']);
    expect([...new Set(server.logged)]).toEqual([
      expect.stringContaining('serviceTypes/limo is left out. perKmOre'),
      expect.stringContaining('serviceTypes/yacht is left out. code'),
    ]);
  });

  test('and its booking show rider and skipper the same quay', async () => {
    const server = await testServer();
    await addRider(server, 'rider');
    await addDriver(server, 'skipper', north(-600), 'boat');
    const ride = await bookRide(server, {
      serviceCode: 'boat',
      pickup: from(150),
      dropoff: NESODDTANGEN,
    });
    expect([ride, ...(await pendingOffers(server))].map(({ pickup }) => pickup)).toEqual([
      AKER_BRYGGE,
      AKER_BRYGGE,
    ]);
  });
});

test('with the real geodata: round the fjord, to a car-free island and from Sweden', async () => {
  const server = await testServer();
  server.geo = openBase(await ensurePack());
  const find = async text =>
    (await server.call('kari', 'searchPlaces', { text, near: AKER_BRYGGE, language: 'en' }))
      .places[0];
  const [quay] = server.geo.harboursNear(AKER_BRYGGE, 500);

  const { taxi, boat } = await quote(server, quay, await find('Nesoddtangen brygge'));
  expect(taxi.distanceM).toBeGreaterThan(5 * boat.distanceM);
  expect((await quote(server, quay, await find('Hovedøya'))).taxi.reason).toBe('not_by_road');

  const point = await find('Karlstad');
  expect(await server.call('kari', 'locatePoint', { point, language: 'en' })).toMatchObject({
    inNorway: false,
  });
  expect(await outcomeOf(quote(server, point))).toBe('outside_service_area');
});
