import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodePath, shifted } from '@domain/shared/geometry';
import { packOf } from '../../osm/pack';
import { gridTown } from '../../osm/town';
import { AKER_BRYGGE, drive, GREFSEN, north, rideAt, sendPosition, testServer } from '../harness';

const bookingId = 'ride';

async function completeTrip(server, track) {
  await server.call('driver', 'completeTrip', { bookingId, track });
  return server.booking(bookingId);
}

function addGpsNoise(track, seed) {
  const errorM = fc.noBias(fc.integer({ min: -15, max: 15 }));
  const errors = fc.sample(fc.tuple(errorM, errorM), { seed, numRuns: track.length });
  return track.map((point, index) => ({ ...point, ...shifted(point, ...errors[index]) }));
}

test.each([
  [3999, 'shorter'],
  [4000, undefined],
  [6000, undefined],
  [6001, 'longer'],
])('%i m driven of a quoted 5 km gives the fare change %s', async (drivenM, expectedReason) => {
  const server = await testServer();
  await rideAt(server, 'in_progress', { dropoff: { ...north(5000), label: '5 km north' } });
  const ride = await completeTrip(server, drive(server, AKER_BRYGGE, north(drivenM)));
  expect(ride.fareChange?.reason).toBe(expectedReason);
});

test('a tunnel is bridged along the road driven, not from side street to side street', async () => {
  const server = await testServer();
  const { quoteOre } = await rideAt(server, 'in_progress');
  const { road } = server.geo;
  server.geo.road = (from, to, options) =>
    options?.underWay ? road(from, to) : { ...road(from, to), distanceM: 9000 };
  const track = drive(server, AKER_BRYGGE, GREFSEN).toSpliced(20, 200);
  expect((await completeTrip(server, track)).finalOre).toBe(quoteOre);
});

test('a noisy track with a gap along a street route keeps the quote', async () => {
  const town = gridTown(900, 1);
  const server = await testServer();
  server.geo = packOf(town.toPbf()).geo;
  const pickup = { ...town.at([800, 150]), label: 'Pickup' };
  const dropoff = { ...town.at([2400, 2750]), label: 'Destination' };
  const { path, estimated, quoteOre } = await rideAt(server, 'in_progress', { pickup, dropoff });
  const track = addGpsNoise(drive(server, ...decodePath(path)), 1).toSpliced(60, 50);

  expect(estimated).toBe(false);
  expect((await completeTrip(server, track)).finalOre).toBe(quoteOre);
});

test('the approach of a driver who tapped Started 2 km from the pickup is not charged', async () => {
  const server = await testServer();
  const { quoteOre } = await rideAt(server, 'driver_arriving');
  const farFromPickup = { bookingId, position: north(2000), confirmedFar: true };
  await server.call('driver', 'markArrived', farFromPickup);
  await server.call('driver', 'startTrip', farFromPickup);
  const approach = drive(server, north(2000), AKER_BRYGGE);
  await sendPosition(server, 'driver', AKER_BRYGGE);
  await server.runJobs();

  const ride = await completeTrip(server, [...approach, ...drive(server, AKER_BRYGGE, GREFSEN)]);
  expect(ride.finalOre).toBe(quoteOre);
});
