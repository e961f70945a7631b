import { between, type Point } from '@domain/shared/geometry';
import type { Bounds } from '../../mapPack';

/** Far below the centimetre that OpenStreetMap keeps, and far above rounding errors. */
const ON_EDGE_DEGREES = 1e-11;

/** Anticlockwise from the south-west. */
export function cornersOf([west, south, east, north]: Bounds): Point[] {
  return [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
}

export function quartersOf([west, south, east, north]: Bounds): Bounds[] {
  const [lng, lat] = [(west + east) / 2, (south + north) / 2];
  return [
    [west, south, lng, lat],
    [lng, south, east, lat],
    [west, lat, lng, north],
    [lng, lat, east, north],
  ];
}

export function grown([west, south, east, north]: Bounds, degrees: number): Bounds {
  return [west - degrees, south - degrees, east + degrees, north + degrees];
}

/** Undefined when the boxes are apart. */
export function overlapOf(a: Bounds, b: Bounds): Bounds | undefined {
  const [west, south] = [Math.max(a[0], b[0]), Math.max(a[1], b[1])];
  const [east, north] = [Math.min(a[2], b[2]), Math.min(a[3], b[3])];
  return west <= east && south <= north ? [west, south, east, north] : undefined;
}

/** The part of a leg inside the box. An end that is inside stays the same object. */
export function clipLeg(box: Bounds, from: Point, to: Point): [Point, Point] | undefined {
  let [enters, leaves] = [0, 1];
  for (const [offset, axis] of (['lng', 'lat'] as const).entries()) {
    const [low, high] = [box[offset]!, box[offset + 2]!].map(
      edge => (edge - from[axis]) / (to[axis] - from[axis]),
    ) as [number, number];
    enters = Math.max(enters, Math.min(low, high));
    leaves = Math.min(leaves, Math.max(low, high));
  }
  if (!(enters < leaves)) return undefined;
  return [
    enters > 0 ? between(from, to, enters) : from,
    leaves < 1 ? between(from, to, leaves) : to,
  ];
}

/** How far round the edge a point lies: 0 at the first corner, 1 at the second. NaN if inside. */
export function wayRound([west, south, east, north]: Bounds, { lat, lng }: Point): number {
  const [across, up] = [(lng - west) / (east - west), (lat - south) / (north - south)];
  if (lat - south < ON_EDGE_DEGREES) return across;
  if (east - lng < ON_EDGE_DEGREES) return 1 + up;
  if (north - lat < ON_EDGE_DEGREES) return 3 - across;
  return lng - west < ON_EDGE_DEGREES ? 4 - up : NaN;
}
