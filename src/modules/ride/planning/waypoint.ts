import type { Point } from '@domain/shared/geometry';
import type { ListedPlace, Stop } from '@domain/shared/places';

export type ChosenPlace = Stop & Partial<Pick<ListedPlace, 'inNorway' | 'labels' | 'tour'>>;

/** A pin or the rider's position. It is named when shown, so it always has the best name known. */
export interface UnnamedPoint extends Point {
  followsRider: boolean;
}

export type Waypoint = ChosenPlace | UnnamedPoint;

export interface Route<Item = Waypoint> {
  pickup: Item;
  stops: Item[];
  dropoff: Item;
}

export function isNamed(waypoint: Waypoint): waypoint is ChosenPlace {
  return 'label' in waypoint;
}

export function followsRider(waypoint: Waypoint): boolean {
  return !isNamed(waypoint) && waypoint.followsRider;
}

export function flattenRoute<Item>({ pickup, stops, dropoff }: Route<Item>): Item[] {
  return [pickup, ...stops, dropoff];
}

/** `index` counts as in `flattenRoute`. */
export function mapRoute<From, To>(
  { pickup, stops, dropoff }: Route<From>,
  transform: (item: From, index: number) => To,
): Route<To> {
  return {
    pickup: transform(pickup, 0),
    stops: stops.map((stop, index) => transform(stop, index + 1)),
    dropoff: transform(dropoff, stops.length + 1),
  };
}
