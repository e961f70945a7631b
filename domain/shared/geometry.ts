import { decode, encode } from '@googlemaps/polyline-codec';
import { z } from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
/** Metres per degree of latitude. */
export const DEGREE_M = EARTH_RADIUS_M * RADIANS;

/** Great-circle distance. */
export function distanceM(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const h = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(h));
}

/** Degrees clockwise from north, 0 to 360. */
export function bearing(from: Point, to: Point): number {
  const east = (to.lng - from.lng) * Math.cos(((from.lat + to.lat) / 2) * RADIANS);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS + 360) % 360;
}

export function between(from: Point, to: Point, share: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}

export function shifted(from: Point, northM: number, eastM: number): Point {
  return {
    lat: from.lat + northM / DEGREE_M,
    lng: from.lng + eastM / (DEGREE_M * Math.cos(from.lat * RADIANS)),
  };
}

export function pathLengthM(path: readonly Point[]): number {
  return path.reduce((sum, point, index) => sum + distanceM(path[index - 1] ?? point, point), 0);
}

/** Paths travel and are stored as encoded polylines, exact to about a metre. */
export function encodePath(path: readonly Point[]): string {
  return encode([...path]);
}

export function decodePath(encoded: string): Point[] {
  return decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}
