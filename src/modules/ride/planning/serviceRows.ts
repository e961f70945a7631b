import { isOnWater, type RideCode } from '@domain/booking/fleet';
import type { PricedOption, RideOption, UnreachableOption } from '@domain/ride/quote';
import type { Itinerary } from '@domain/ride/stops';
import type { Point } from '@domain/shared/geometry';
import { toStop, type Stop } from '@domain/shared/places';
import { mapRoute, type Route } from './waypoint';

export type Quays = NonNullable<UnreachableOption['instead']>;

/** The quays that would bring the trip within reach of a vessel. */
export function findOfferedQuays(options: readonly RideOption[] = []): Quays | null {
  return options.flatMap(option => (option.available ? [] : (option.instead ?? [])))[0] ?? null;
}

export function moveToQuays(route: Route<Point>, { pickup, dropoff }: Quays): Route<Point> {
  return {
    ...route,
    pickup: pickup?.quay ?? route.pickup,
    dropoff: dropoff?.quay ?? route.dropoff,
  };
}

/** Bookable rows come first, then those that offer a quay. */
function getRowRank(row: RideOption): number {
  if (row.available) return 0;
  return row.instead ? 1 : 2;
}

/** One row a service. Only water rows are taken from the quote `viaQuays`. */
export function listServiceRows(
  direct: readonly RideOption[],
  viaQuays: readonly RideOption[] = [],
): RideOption[] {
  const waterRows = viaQuays.filter(({ serviceCode }) => isOnWater(serviceCode));
  const rows = direct.map(
    option => waterRows.find(({ serviceCode }) => serviceCode === option.serviceCode) ?? option,
  );
  return rows.sort((a, b) => getRowRank(a) - getRowRank(b));
}

/** The row of `serviceCode` if it is bookable, or else the first that is. */
export function selectOption(
  rows: readonly RideOption[],
  serviceCode: RideCode | null,
): PricedOption | undefined {
  const bookable = rows.filter(row => row.available);
  return bookable.find(row => row.serviceCode === serviceCode) ?? bookable[0];
}

/** What is shown and booked for `option`: the rider's own places, or for a vessel its quays. */
export function buildItinerary(route: Route<Stop>, option: PricedOption | undefined): Itinerary {
  const { pickup, stops, dropoff } = mapRoute(route, toStop);
  if (!option || !isOnWater(option.serviceCode)) return { pickup, stops, dropoff };
  return {
    pickup: toStop({ municipality: pickup.municipality, ...option.pickup }),
    stops,
    dropoff: toStop({ municipality: dropoff.municipality, ...option.dropoff }),
  };
}
