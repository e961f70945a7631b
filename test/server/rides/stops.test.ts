import { expect, test } from 'vitest';
import { RIDE_TARIFFS } from '../../../dev/sample/tariffs';
import { calculateRideFare } from '@domain/booking/fare';
import { listLegs } from '@domain/ride/stops';
import { distanceM } from '@domain/shared/geometry';
import { ensurePack } from '@geo/build/ensurePack';
import { DEFAULT_DIRECTORIES } from '@geo/build/directories';
import { readHarbours } from '@geo/build/places';
import { readTours } from '@geo/build/tours/list';
import { openBase } from '@geo/open';
import { AKER_BRYGGE, KARLSTAD, MID_FJORD, outcomeOf, rideAt, testServer } from '../harness';
import { createStop } from './support';

async function quoteReturnTrip(server, stops) {
  const trip = { pickup: AKER_BRYGGE, stops, dropoff: AKER_BRYGGE };
  const [taxi, , boat] = (await server.call('rider', 'quoteRide', trip)).options;
  return { taxi, boat };
}

test('the quote is the formula over all legs, with one base fare', async () => {
  const stops = [createStop(2000), createStop(5000)];
  const { taxi } = await quoteReturnTrip(await testServer(), stops);
  const expected = calculateRideFare(RIDE_TARIFFS.taxi, { distanceM: 10_000, durationS: 1000 });
  expect(taxi).toMatchObject({ stops, fare: expected });
});

test('a booked ride splits into one leg for each stop, and one to the dropoff', async () => {
  const trip = { stops: [createStop(2000), createStop(5000)], dropoff: AKER_BRYGGE };
  const legs = listLegs(await rideAt(await testServer(), 'searching', trip));
  expect(legs.map(({ durationS }) => durationS)).toEqual([200, 300, 500]);
  for (const { to, path } of legs) expect(distanceM(to, path.at(-1))).toBeLessThan(2);
});

test.each([
  ['no stop', [], 'same_place'],
  ['the same stop twice in a row', [createStop(2000), createStop(2010)], 'same_place'],
  ['a stop in Sweden', [KARLSTAD], 'outside_service_area'],
  ['four stops', [1000, 2000, 3000, 4000].map(createStop), 'invalid_input'],
])('a return trip with %s is refused', async (_title, stops, expected) => {
  expect(await outcomeOf(quoteReturnTrip(await testServer(), stops))).toBe(expected);
});

test('a stop on open water is for vessels only', async () => {
  expect(await quoteReturnTrip(await testServer(), [MID_FJORD])).toMatchObject({
    taxi: { reason: 'not_by_road' },
    boat: { available: true, stops: [MID_FJORD] },
  });
});

test('a stop inland is for cars only', async () => {
  expect(await quoteReturnTrip(await testServer(), [createStop(1000)])).toMatchObject({
    taxi: { available: true },
    boat: { reason: 'not_by_water' },
  });
});

test('passStop counts a stop once, and not one that the rider has replaced', async () => {
  const server = await testServer();
  const stops = [createStop(2000), createStop(4000)];
  await rideAt(server, 'in_progress', { stops });
  const passStop = (stopIndex, stop) =>
    server.call('driver', 'passStop', { bookingId: 'ride', stopIndex, stop });
  await passStop(0, stops[0]);
  await passStop(0, stops[0]);
  await passStop(1, createStop(3000));
  expect((await server.booking('ride')).passedStopCount).toBe(1);
});

test('with the real geodata, every listed tour is quoted by boat and by yacht alone', async () => {
  const server = await testServer();
  server.geo = openBase(await ensurePack());
  const { dataDir } = DEFAULT_DIRECTORIES;
  const tours = readTours(dataDir, readHarbours(dataDir));
  expect(tours.length).toBeGreaterThan(15);
  for (const { place } of tours) {
    const { pickup, stops, dropoff } = place.tour;
    const { options } = await server.call('rider', 'quoteRide', { pickup, stops, dropoff });
    const availableCodes = options.filter(each => each.available).map(each => each.serviceCode);
    expect.soft(availableCodes, place.name).toEqual(['boat', 'yacht']);
  }
});
