import type { Ride } from '@domain/booking/booking';
import { isOnWater } from '@domain/booking/fleet';
import { needsDetourReason } from '@domain/ride/finalFare';
import { listLegs } from '@domain/ride/stops';
import { between, shifted, type Point } from '@domain/shared/geometry';
import { MINUTE } from '@domain/shared/time';
import { TrackRecorder } from '../tracks';
import { chance, roll, weighted } from './dice';
import { requestNewDestination } from './rideChanges';
import type { Town } from './town';

const COURSE_WEIGHTS = {
  'as booked': 12,
  'with a detour': 3,
  'with a late Completed': 2,
  'cut short': 1,
  'with no track': 1,
};
type Course = keyof typeof COURSE_WEIGHTS;

function driveLeg(recorder: TrackRecorder, ride: Ride, path: Point[]): void {
  if (isOnWater(ride.serviceCode)) {
    recorder.moor(roll(1, 3) * MINUTE, 20).drive(path);
    return;
  }
  recorder.driveInTraffic(path.slice(0, 3));
  const obstacle = weighted({ none: 7, jam: 1, tunnel: 1, halt: 1 });
  if (obstacle === 'halt') recorder.halt(3 * MINUTE, 40);
  if (obstacle === 'jam') recorder.driveInJam(path.slice(3, 5));
  else if (obstacle === 'tunnel') recorder.driveInTunnel(path.slice(3, 5));
  else recorder.driveInTraffic(path.slice(3, 5));
  recorder.driveInTraffic(path.slice(5));
}

/** Drives leg by leg. Before each, the rider may choose another destination. */
async function driveRoute(town: Town, bookingId: string, recorder: TrackRecorder): Promise<void> {
  const { stops, driverId } = town.seen<Ride>(bookingId);
  for (let stopIndex = 0; stopIndex <= stops.length; stopIndex++) {
    if (chance(0.15)) await requestNewDestination(town, bookingId);
    const ride = town.seen<Ride>(bookingId);
    driveLeg(recorder, ride, listLegs(ride)[stopIndex].path);
    if (stopIndex === stops.length) return;
    await town.time.until(recorder.now);
    await town.insist(driverId, 'passStop', { bookingId, stopIndex, stop: stops[stopIndex] });
  }
}

async function recordTrip(town: Town, ride: Ride, course: Course): Promise<TrackRecorder> {
  const { id, pickup, estDistanceM } = ride;
  const seed = roll(0, 1_000_000);
  const recorder = new TrackRecorder({ seed, start: pickup, startAt: town.server.now });
  if (course === 'cut short') return recorder.drive([between(pickup, listLegs(ride)[0].to, 0.5)]);

  // Long enough to exceed 20% of a route that is changed later on.
  if (course === 'with a detour') recorder.drive([shifted(pickup, 0, 0.6 * estDistanceM), pickup]);
  await driveRoute(town, id, recorder);
  if (course === 'with a late Completed') {
    recorder.halt(MINUTE).drive([shifted(recorder.position, 0, 3000)]);
  }
  return recorder;
}

function getPriceRangeOre({ quoteOre, tariff }: Ride, course: Course): [number, number] {
  if (course === 'with a detour') {
    // A short trip can stay under the minimum fare even with its detour.
    return [quoteOre === tariff.minFareOre ? quoteOre : quoteOre + 1, 6 * quoteOre];
  }
  return [course === 'cut short' ? tariff.minFareOre : quoteOre, quoteOre];
}

/** Plays a trip from Started to Completed. */
export async function tripStory(town: Town, bookingId: string): Promise<void> {
  let course = weighted(COURSE_WEIGHTS);
  town.server.count(`story: trip driven ${course}`);
  const recorder = await recordTrip(town, town.seen<Ride>(bookingId), course);
  await town.time.until(recorder.now);

  const driven = town.seen<Ride>(bookingId);
  const report = { track: course === 'with no track' ? [] : recorder.track, at: recorder.now };
  const isRequested = course === 'with a detour' && needsDetourReason(driven, report);
  const detourReason = isRequested ? 'rider_request' : undefined;
  await Promise.all([
    course === 'as booked' && chance(0.1) && requestNewDestination(town, bookingId),
    town.insist(driven.driverId, 'completeTrip', { bookingId, ...report, detourReason }),
  ]);

  const ended = town.seen<Ride>(bookingId);
  if (ended.changeCount !== driven.changeCount) course = 'cut short';
  town.agreements.get(bookingId).priceOre = getPriceRangeOre(ended, course);
}
