import { expect, test } from 'vitest';
import { countReads } from '../../../bench/operations';
import { DAY, HOUR } from '@domain/shared/time';
import { AKER_BRYGGE, bookRide, north, outcomeOf, put, START } from '../harness';
import { reserveRide, setUpPreorder, TOMORROW } from './support';

function listPreorders(server, driverId = 'driver', position = north(5000)) {
  return server.call(driverId, 'listPreorders', { position });
}

test('shows the time, districts and fare, and no name, note or address', async () => {
  const server = await setUpPreorder({ note: 'Door code 1234' });
  const ride = await server.booking('ride');
  expect((await listPreorders(server)).open).toEqual([
    {
      bookingId: 'ride',
      serviceCode: 'taxi',
      scheduledFor: TOMORROW,
      pickupDistrict: 'Sentrum, Oslo',
      dropoffDistrict: 'Nordre Aker, Oslo',
      stopCount: 0,
      passengers: 1,
      needs: [],
      distanceM: ride.estDistanceM,
      durationS: ride.estDurationS,
      fareOre: ride.quoteOre,
      vehicleIds: ['driver-vehicle'],
    },
  ]);
});

test('puts the soonest first', async () => {
  const server = await setUpPreorder();
  await bookRide(server, { bookingId: 'last', scheduledFor: START + 30 * DAY });
  await bookRide(server, { bookingId: 'soon', scheduledFor: START + HOUR });
  const { open } = await listPreorders(server);
  expect(open.map(({ bookingId }) => bookingId)).toEqual(['soon', 'ride', 'last']);
});

test('leaves out a ride that is far away', async () => {
  const server = await setUpPreorder();
  expect((await listPreorders(server, 'driver', north(35_000))).open).toEqual([]);
});

test("leaves out a ride that none of the driver's vehicles can take", async () => {
  const server = await setUpPreorder({ passengers: 4 });
  await server.db.doc('vehicles/driver-vehicle').update({ seats: 3 });
  expect((await listPreorders(server)).open).toEqual([]);
});

test('shows a reserved ride to its driver alone', async () => {
  const server = await setUpPreorder();
  await reserveRide(server);
  expect(await listPreorders(server)).toMatchObject({
    open: [],
    reserved: [{ bookingId: 'ride' }],
  });
  expect(await listPreorders(server, 'other')).toEqual({ open: [], reserved: [] });
});

test('is refused to a rider', async () => {
  expect(await outcomeOf(listPreorders(await setUpPreorder(), 'rider'))).toBe('not_allowed');
});

test('reads no pre-order elsewhere in the country', async () => {
  const server = await setUpPreorder();
  const expectedCount = await countReads(() => listPreorders(server));
  const ride = await server.booking('ride');
  await put(server, {
    'bookings/west': { ...ride, id: 'west', pickup: { ...AKER_BRYGGE, lng: 5.5 } },
    'bookings/north': { ...ride, id: 'north', pickup: { ...AKER_BRYGGE, lat: 63.4 } },
  });
  expect(await countReads(() => listPreorders(server))).toBe(expectedCount);
});
