import type { Ride } from '@domain/booking/booking';
import { isOnWater, type RideCode } from '@domain/booking/fleet';
import { CommandError } from '@domain/errors';
import type { NearbyQuay, UnreachableOption } from '@domain/ride/quote';
import { isSameWaypoint, listWaypoints, type Itinerary } from '@domain/ride/stops';
import { encodePath, type Point } from '@domain/shared/geometry';
import type { Geo } from '@geo/types';
import type { Services } from '../core/services';
import { findNearestQuays } from './quays';
import { findRoute } from './routing';

const AT_QUAY_M = 200;
/** The shoreline is coarse, so a stop may seem this far on the wrong side of it. */
const SHORE_TOLERANCE_M = 200;

type Trip = Itinerary & Pick<Ride, 'scheduledFor'>;

/** The fields of a ride that its route decides. */
export type RoutedTrip = Trip &
  Pick<Ride, 'path' | 'stopOffsets' | 'estimated' | 'estDistanceM' | 'estDurationS'>;
type Unavailability = Pick<UnreachableOption, 'reason' | 'instead'>;
export type Routing = RoutedTrip | Unavailability;

const NOT_BY_ROAD: Unavailability = { reason: 'not_by_road', instead: null };
const NOT_BY_WATER: Unavailability = { reason: 'not_by_water', instead: null };

function hasEmptyLeg(itinerary: Itinerary): boolean {
  return listWaypoints(itinerary).some((to, index, all) => isSameWaypoint(to, all[index - 1]));
}

/** Null if one of the legs has no route. */
function routeLegs(services: Services, serviceCode: RideCode, trip: Trip): RoutedTrip | null {
  const { pickup, stops, dropoff, scheduledFor } = trip;
  const departureTime = scheduledFor ?? services.clock.now();
  const total = { distanceM: 0, durationS: 0, estimated: false, path: [] as Point[] };
  const offsets: Ride['stopOffsets'] = [];

  for (const [index, to] of [...stops, dropoff].entries()) {
    const leg = findRoute(services, serviceCode, stops[index - 1] ?? pickup, to, { departureTime });
    if (!leg) return null;
    total.distanceM += Math.round(leg.distanceM);
    total.durationS += Math.round(leg.durationS);
    total.estimated ||= leg.estimated;
    total.path = total.path.concat(leg.path);
    offsets.push({ pathIndex: total.path.length - 1, durationS: total.durationS });
  }
  return {
    pickup,
    stops,
    dropoff,
    scheduledFor,
    path: encodePath(total.path),
    stopOffsets: offsets.slice(0, stops.length),
    estimated: total.estimated,
    estDistanceM: total.distanceM,
    estDurationS: total.durationS,
  };
}

/** A narrow fjord is all within the tolerance, so a trip from quay to quay is given none. */
function hasStopAfloat(geo: Geo, { pickup, stops, dropoff }: Itinerary): boolean {
  const isAtQuay = (point: Point): boolean => geo.harboursNear(point, AT_QUAY_M).length > 0;
  return stops.some(stop => {
    const toleranceM = isAtQuay(pickup) && isAtQuay(dropoff) ? 0 : SHORE_TOLERANCE_M;
    return !isAtQuay(stop) && geo.getOffshoreDistanceM(stop) > toleranceM;
  });
}

function routeByRoad(services: Services, serviceCode: RideCode, trip: Trip): Routing {
  if (hasStopAfloat(services.geo(), trip)) return NOT_BY_ROAD;
  return routeLegs(services, serviceCode, trip) ?? NOT_BY_ROAD;
}

/** The ends must be at quays. A stop is at a quay or on the water. `quays` follows the waypoints. */
function routeByWater(
  services: Services,
  serviceCode: RideCode,
  trip: Trip,
  quays: readonly (NearbyQuay | null)[],
): Routing {
  const [from, to] = [quays[0], quays.at(-1)];
  const stops = trip.stops.map((stop, index) => {
    const nearby = quays[index + 1];
    if (nearby && nearby.distanceM <= AT_QUAY_M) return nearby.quay;
    return services.geo().getOffshoreDistanceM(stop) >= -SHORE_TOLERANCE_M ? stop : null;
  });
  if (!from || !to || !stops.every(stop => stop !== null)) return NOT_BY_WATER;

  const voyage = { ...trip, pickup: from.quay, stops, dropoff: to.quay };
  const routed = !hasEmptyLeg(voyage) && routeLegs(services, serviceCode, voyage);
  if (!routed) return NOT_BY_WATER;
  const pickup = from.distanceM > AT_QUAY_M ? from : null;
  const dropoff = to.distanceM > AT_QUAY_M ? to : null;
  return pickup || dropoff ? { ...NOT_BY_WATER, instead: { pickup, dropoff } } : routed;
}

/**
 * Checks `trip`, and resolves to a function that routes it for one of `serviceCodes`.
 * The quote, Confirm and a change all use this.
 */
export async function createTripRouter(
  services: Services,
  trip: Trip,
  serviceCodes: readonly RideCode[],
): Promise<(serviceCode: RideCode) => Routing> {
  const waypoints = listWaypoints(trip);
  if (!waypoints.every(waypoint => services.geo().inNorway(waypoint))) {
    throw new CommandError('outside_service_area');
  }
  if (hasEmptyLeg(trip)) throw new CommandError('same_place');

  const quays = serviceCodes.some(isOnWater) ? await findNearestQuays(services, waypoints) : [];
  return serviceCode =>
    isOnWater(serviceCode)
      ? routeByWater(services, serviceCode, trip, quays)
      : routeByRoad(services, serviceCode, trip);
}

export function requireRoutedTrip(routing: Routing): RoutedTrip {
  if ('reason' in routing) throw new CommandError(routing.reason);
  return routing;
}
