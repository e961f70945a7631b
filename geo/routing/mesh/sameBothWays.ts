import type { Point } from '@domain/shared/geometry';

type Finder<Found> = (from: Point, to: Point, dayIndex?: number) => Found | null;

/** Twice the legs of a ride with the most stops. */
const CACHE_SIZE = 8;

/**
 * Works every trip out northwards, so that the way home costs the same as the way out. Keeps the
 * last answers, since a quote asks for the same legs once for each kind of vehicle.
 */
export function sameBothWays<Found extends { path: Point[] }>(find: Finder<Found>): Finder<Found> {
  const cache = new Map<string, Found | null>();

  return (from, to, dayIndex) => {
    const northwards = (to.lat - from.lat || to.lng - from.lng) >= 0;
    const [south, north] = northwards ? [from, to] : [to, from];
    const trip = [south.lat, south.lng, north.lat, north.lng, dayIndex].join();
    if (!cache.has(trip)) cache.set(trip, find(south, north, dayIndex));
    if (cache.size > CACHE_SIZE) cache.delete(cache.keys().next().value!);
    const found = cache.get(trip);
    if (!found) return null;
    const path = [...found.path];
    return { ...found, path: northwards ? path : path.reverse() };
  };
}
