import { between, distanceM, RADIANS, type Point } from '../shared/geometry';

/** For the stretch back to the route, when the driver has gone another way. */
const OFF_ROUTE_M_PER_S = 8;
/** Nearer than this is GPS noise. */
const ON_ROUTE_M = 30;

/** How far along a segment, from 0 to 1, it comes closest to the point. */
function closestShare(from: Point, to: Point, point: Point): number {
  const squeeze = Math.cos(point.lat * RADIANS) ** 2;
  const [north, east] = [to.lat - from.lat, to.lng - from.lng];
  const along = (point.lat - from.lat) * north + (point.lng - from.lng) * east * squeeze;
  return Math.min(Math.max(along / (north ** 2 + east ** 2 * squeeze || 1), 0), 1);
}

/** The seconds left from `position` on a route that takes `durationS` in all. */
export function secondsLeft(path: readonly Point[], durationS: number, position: Point): number {
  let lengthM = 0;
  let closest = { offM: Infinity, doneM: 0 };
  path.forEach((to, index) => {
    const from = path[index - 1] ?? to;
    const share = closestShare(from, to, position);
    const offM = distanceM(between(from, to, share), position);
    const segmentM = distanceM(from, to);
    if (offM < closest.offM) closest = { offM, doneM: lengthM + share * segmentM };
    lengthM += segmentM;
  });
  const shareLeft = lengthM > 0 ? 1 - closest.doneM / lengthM : 0;
  return durationS * shareLeft + Math.max(closest.offM - ON_ROUTE_M, 0) / OFF_ROUTE_M_PER_S;
}
