import { CommandError } from '@domain/errors';
import { calculateRideFare } from '@domain/booking/fare';
import { isOnWater, type RideCode, type ServiceType } from '@domain/booking/fleet';
import { distanceM, encodePath, type Point } from '@domain/shared/geometry';
import type { Stop } from '@domain/shared/places';
import type { NearbyQuay, RideOption } from '@domain/ride/quote';
import type { Geo, RoadOptions, Route } from '@geo/types';
import { activeTariffs } from '../fleet/fleet';
import type { Services } from '../core/services';
import { nearestQuay } from './quays';

const SAME_PLACE_M = 50;
const AT_QUAY_M = 200;

interface Trip {
  pickup: Stop;
  dropoff: Stop;
}

export interface Priced {
  tariff: ServiceType;
  /** Without an ETA. */
  option: RideOption;
}

export function routeBy(
  geo: Geo,
  { code }: ServiceType,
  from: Point,
  to: Point,
  options?: RoadOptions,
): Route | null {
  return isOnWater(code)
    ? geo.water(from, to, code === 'yacht' ? 'yacht' : 'boat')
    : geo.road(from, to, options);
}

function rowOf({ code, capacity }: ServiceType): Pick<RideOption, 'serviceCode' | 'capacity'> {
  return { serviceCode: code as RideCode, capacity };
}

function pricedOption(tariff: ServiceType, { pickup, dropoff }: Trip, route: Route): RideOption {
  const trip = { distanceM: Math.round(route.distanceM), durationS: Math.round(route.durationS) };
  const way = { pickup, dropoff, path: encodePath(route.path), estimated: route.estimated };
  return {
    ...rowOf(tariff),
    ...trip,
    ...way,
    available: true,
    fare: calculateRideFare(tariff, trip),
    etaS: null,
  };
}

function byRoad(tariff: ServiceType, trip: Trip, route: Route | null): RideOption {
  if (route) return pricedOption(tariff, trip, route);
  return { ...rowOf(tariff), available: false, reason: 'not_by_road', instead: null };
}

function byWater(
  geo: Geo,
  tariff: ServiceType,
  from?: NearbyQuay | null,
  to?: NearbyQuay | null,
): RideOption {
  const greyed = { ...rowOf(tariff), available: false, reason: 'not_by_water' } as const;
  const apart = from && to && distanceM(from.quay, to.quay) >= SAME_PLACE_M;
  const route = apart && routeBy(geo, tariff, from.quay, to.quay);
  if (!route) return { ...greyed, instead: null };

  const pickup = from.distanceM > AT_QUAY_M ? from : null;
  const dropoff = to.distanceM > AT_QUAY_M ? to : null;
  if (pickup || dropoff) return { ...greyed, instead: { pickup, dropoff } };
  return pricedOption(tariff, { pickup: from.quay, dropoff: to.quay }, route);
}

/** Prices a trip by each of those services that is on offer. Quote and Confirm both use this. */
export async function priceTrip(
  services: Services,
  trip: Trip,
  codes: readonly RideCode[],
): Promise<Priced[]> {
  const geo = services.geo();
  const ends = [trip.pickup, trip.dropoff] as const;
  if (!ends.every(end => geo.inNorway(end))) throw new CommandError('outside_service_area');
  if (distanceM(...ends) < SAME_PLACE_M) throw new CommandError('same_place');

  const tariffs = await activeTariffs(services, codes);
  const quayEnds = tariffs.some(({ code }) => isOnWater(code)) ? ends : [];
  const [from, to] = await Promise.all(quayEnds.map(end => nearestQuay(services, end)));
  const road = tariffs.some(({ code }) => !isOnWater(code)) ? geo.road(...ends) : null;
  return tariffs.map(tariff => ({
    tariff,
    option: isOnWater(tariff.code) ? byWater(geo, tariff, from, to) : byRoad(tariff, trip, road),
  }));
}
