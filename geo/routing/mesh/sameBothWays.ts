import type { Point } from '@domain/shared/geometry';

type Finder<Found> = (from: Point, to: Point) => Found | null;

/**
 * Works every trip out northwards, so that the way home costs the same as the way out. Keeps the
 * last answer, since a quote asks for the same trip once for each kind of vehicle.
 */
export function sameBothWays<Found extends { path: Point[] }>(find: Finder<Found>): Finder<Found> {
  let last: { trip: string; found: Found | null } | undefined;

  return (from, to) => {
    const northwards = (to.lat - from.lat || to.lng - from.lng) >= 0;
    const [south, north] = northwards ? [from, to] : [to, from];
    const trip = [south.lat, south.lng, north.lat, north.lng].join();
    if (last?.trip !== trip) last = { trip, found: find(south, north) };
    if (!last.found) return null;
    const path = [...last.found.path];
    return { ...last.found, path: northwards ? path : path.reverse() };
  };
}
