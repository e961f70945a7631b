import { EARTH_RADIUS_M, RADIANS, type Point } from '@domain/shared/geometry';

/** Metres east and north on a Lambert conformal cone, true within 0.4% all over Norway. */
export interface Xy {
  x: number;
  y: number;
}

const CENTRE = { lat: 65, lng: 15 };
const CONE = Math.sin(CENTRE.lat * RADIANS);
const CENTRE_RADIUS_M = (0.9965 * EARTH_RADIUS_M) / Math.tan(CENTRE.lat * RADIANS);
const spread = (lat: number) => Math.tan(Math.PI / 4 - (lat * RADIANS) / 2) ** CONE;
const SCALE_M = CENTRE_RADIUS_M / spread(CENTRE.lat);

/** A straight line this long on the plane is within a metre of the one that a map draws. */
export const LONGEST_STRAIGHT_M = 3000;

export function toXy({ lat, lng }: Point): Xy {
  const radius = SCALE_M * spread(lat);
  const angle = CONE * (lng - CENTRE.lng) * RADIANS;
  return { x: radius * Math.sin(angle), y: CENTRE_RADIUS_M - radius * Math.cos(angle) };
}

export function toPoint({ x, y }: Xy): Point {
  const radius = Math.hypot(x, CENTRE_RADIUS_M - y);
  return {
    lat: 90 - (2 * Math.atan((radius / SCALE_M) ** (1 / CONE))) / RADIANS,
    lng: CENTRE.lng + Math.atan2(x, CENTRE_RADIUS_M - y) / CONE / RADIANS,
  };
}

export function gapM(a: Xy, b: Xy): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function lineLengthM(line: readonly Xy[]): number {
  return line.reduce((sum, place, index) => sum + gapM(line[index - 1] ?? place, place), 0);
}

export function towards(from: Xy, to: Xy, share: number): Xy {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** Positive when `place` is left of the line from `from` to `to`, negative when it is right. */
export function side(from: Xy, to: Xy, place: Xy): number {
  return (to.x - from.x) * (place.y - from.y) - (to.y - from.y) * (place.x - from.x);
}

/** The same line, with its long legs cut into equal ones of at most `longestM`. */
export function subdivided(line: readonly Xy[], longestM: number): Xy[] {
  const places: Xy[] = [];
  line.forEach((to, index) => {
    const from = line[index - 1] ?? to;
    const legs = Math.ceil(gapM(from, to) / longestM);
    for (let leg = 1; leg < legs; leg++) places.push(towards(from, to, leg / legs));
    places.push(to);
  });
  return places;
}

/** A line on the plane as a path that starts and ends at exactly the points asked for. */
export function toPath(from: Point, line: readonly Xy[], to: Point): Point[] {
  const ends = [toXy(from), toXy(to)];
  const inner = subdivided(line, LONGEST_STRAIGHT_M).filter(place =>
    ends.every(end => gapM(end, place) > 0),
  );
  return [{ lat: from.lat, lng: from.lng }, ...inner.map(toPoint), { lat: to.lat, lng: to.lng }];
}
