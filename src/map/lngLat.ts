import type { Point } from '@domain/shared/geometry';

/** MapLibre and GeoJSON put longitude first. */
export function toLngLat({ lat, lng }: Point): [number, number] {
  return [lng, lat];
}

export function fromLngLat([lng, lat]: readonly [number, number]): Point {
  return { lat, lng };
}
