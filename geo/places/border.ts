import type { Polygon } from 'geojson';
import pointInPolygon from 'point-in-polygon-hao';
import type { Point } from '@domain/shared/geometry';

/** Mainland Norway with its territorial waters. Svalbard and Jan Mayen lie outside it. */
export type Border = Polygon;

/** A point on the line counts as inside. */
export function isInside(border: Border, point: Point): boolean {
  return pointInPolygon([point.lng, point.lat], border.coordinates) !== false;
}
