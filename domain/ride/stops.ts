import type { Ride } from '../booking/booking';
import { decodePath, distanceM, type Point } from '../shared/geometry';
import type { Stop } from '../shared/places';
import { AT_PICKUP_M } from './dispatch';

export const MAX_STOPS = 3;
/** Points nearer to each other than this are one place to a ride. */
export const SAME_PLACE_M = 50;

export type Itinerary = Pick<Ride, 'pickup' | 'stops' | 'dropoff'>;

/** The part of the quoted route that ends at a stop or at the dropoff. */
export interface Leg {
  to: Stop;
  path: Point[];
  durationS: number;
}

export function listWaypoints({ pickup, stops, dropoff }: Itinerary): Stop[] {
  return [pickup, ...stops, dropoff];
}

export function isSameWaypoint(a: Point, b: Point | undefined): boolean {
  return b !== undefined && distanceM(a, b) < SAME_PLACE_M;
}

/** Whether a vehicle at `position` has arrived at `waypoint`. */
export function isAtWaypoint(waypoint: Point, position: Point): boolean {
  return Math.round(distanceM(waypoint, position)) <= AT_PICKUP_M;
}

/** A return trip has not reached its destination before its last stop. */
export function isAtDestination(
  { stops, passedStopCount, dropoff }: Pick<Ride, 'stops' | 'passedStopCount' | 'dropoff'>,
  position: Point,
): boolean {
  return passedStopCount >= stops.length && isAtWaypoint(dropoff, position);
}

/** One more than the stops. The leg being driven has the index `passedStopCount`. */
export function listLegs(
  ride: Pick<Ride, 'stops' | 'dropoff' | 'path' | 'stopOffsets' | 'estDurationS'>,
): Leg[] {
  const path = decodePath(ride.path);
  return [...ride.stops, ride.dropoff].map((to, index) => {
    const start = ride.stopOffsets[index - 1] ?? { pathIndex: 0, durationS: 0 };
    const end = ride.stopOffsets[index] ?? { pathIndex: path.length, durationS: ride.estDurationS };
    const durationS = end.durationS - start.durationS;
    return { to, path: path.slice(start.pathIndex, end.pathIndex + 1), durationS };
  });
}
