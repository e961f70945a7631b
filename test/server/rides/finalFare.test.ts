import { describe, expect, test } from 'vitest';
import { decodePath } from '@domain/shared/geometry';
import { DAY, MINUTE } from '@domain/shared/time';
import { packOf } from '../../osm/pack';
import { gridTown } from '../../osm/town';
import { TrackRecorder } from '../../tracks';
import {
  AKER_BRYGGE,
  drive,
  GREFSEN,
  north,
  outcomeOf,
  rideAt,
  sendPosition,
  testServer,
} from '../harness';
import { createStop } from './support';

const bookingId = 'ride';

async function completeTrip(server, track, detourReason) {
  await server.call('driver', 'completeTrip', { bookingId, track, detourReason });
  return server.booking(bookingId);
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
  const recorder = new TrackRecorder({ seed: 1, start: pickup, startAt: server.now });
  const track = recorder.driveInTraffic(decodePath(path)).track.toSpliced(60, 50);
  server.now = recorder.now;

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

test('Completed 3 minutes into a 55 km trip, with no track, is priced to the last position', async () => {
  const server = await testServer();
  await rideAt(server, 'in_progress', { dropoff: createStop(55_000) });
  server.now += 3 * MINUTE;
  await sendPosition(server, 'driver', north(2000));
  expect(await completeTrip(server, [])).toMatchObject({
    finalOre: 129_00,
    fareChange: { reason: 'shorter', distanceM: 2000 },
  });
});

describe('9 km driven of an estimated 5 km', () => {
  async function setUpDetour() {
    const server = await testServer();
    const { road } = server.geo;
    server.geo.road = (from, to) => ({ ...road(from, to), estimated: true });
    const ride = await rideAt(server, 'in_progress', { dropoff: createStop(5000) });
    return { server, ride, track: drive(server, AKER_BRYGGE, north(-2000), ride.dropoff) };
  }

  test('costs the quote without a detourReason', async () => {
    const { server, ride, track } = await setUpDetour();
    expect((await completeTrip(server, track)).finalOre).toBe(ride.quoteOre);
  });

  test('has the detourReason and both distances on its receipt', async () => {
    const { server, track } = await setUpDetour();
    await completeTrip(server, track, 'rider_request');
    await server.runJobs();
    expect(server.mails[0].text).toMatch(/9\.0\skm, not 5\.0\skm.*you asked for the longer route/);
  });

  test.each([
    ['diversion', 'ok'],
    ['rider_request', 'request_conflict'],
    [undefined, 'request_conflict'],
  ])('completed for a diversion, then again with %s, gives %s', async (reason, expected) => {
    const { server, track } = await setUpDetour();
    await completeTrip(server, track, 'diversion');
    expect(await outcomeOf(completeTrip(server, track, reason))).toBe(expected);
  });

  test('keeps its driven path for 30 days', async () => {
    const { server, track } = await setUpDetour();
    await completeTrip(server, track, 'diversion');
    server.now += 30 * DAY - 1;
    await server.runJobs();
    expect(decodePath((await server.booking(bookingId)).drivenPath)).toHaveLength(3);
    await server.advance(1);
    expect((await server.booking(bookingId)).drivenPath).toBeNull();
  });
});
