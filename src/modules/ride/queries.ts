import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import type { Ride } from '@domain/booking/booking';
import type { CommandInput } from '@domain/commands';
import type { CommandError } from '@domain/errors';
import type { RidePlan } from '@domain/ride/change';
import type { RideOption } from '@domain/ride/quote';
import type { Point } from '@domain/shared/geometry';
import type { Language } from '@domain/shared/language';
import type { LocatedPoint, Stop } from '@domain/shared/places';
import { SECOND } from '@domain/shared/time';
import { call } from '@/services/commands';
import type { FirebaseClient } from '@/services/firebase';
import type { Draft } from './planning/draft';
import { mapRoute, type Route } from './planning/waypoint';

const QUOTE_TIMEOUT_MS = 15 * SECOND;
/** Drivers move, so their ETAs are asked for again. */
export const QUOTE_REFRESH_MS = 30 * SECOND;

type QuoteQuery = UseQueryOptions<RideOption[], CommandError>;

/** Whether a quote was refused for its places, so that asking again cannot help. */
export function isPlaceError({ code }: CommandError): boolean {
  return code === 'outside_service_area' || code === 'same_place';
}

/** A price depends on positions alone, so a better name or another language needs no new quote. */
function toAnonymousStop({ lat, lng }: Point): Stop {
  return { lat, lng, label: `${lat}, ${lng}` };
}

function buildQuoteQuery(
  firebase: FirebaseClient,
  input: CommandInput<'quoteRide'> | null,
): QuoteQuery {
  return {
    queryKey: ['quote', input],
    queryFn: input
      ? async () => (await call(firebase, 'quoteRide', input, QUOTE_TIMEOUT_MS)).options
      : skipToken,
    gcTime: QUOTE_REFRESH_MS,
  };
}

/** Prices `route` for the party and time of `draft`. A null `route` disables the query. */
export function buildDraftQuoteQuery(
  firebase: FirebaseClient,
  { passengers, needs, scheduledFor }: Draft,
  route: Route<Point> | null,
): QuoteQuery {
  const input = route && { ...mapRoute(route, toAnonymousStop), passengers, needs, scheduledFor };
  return buildQuoteQuery(firebase, input);
}

export function buildChangeQuoteQuery(
  firebase: FirebaseClient,
  ride: Ride,
  { stops, dropoff, scheduledFor }: RidePlan,
): QuoteQuery {
  return buildQuoteQuery(firebase, {
    bookingId: ride.id,
    stops: stops.map(toAnonymousStop),
    dropoff: toAnonymousStop(dropoff),
    scheduledFor,
  });
}

/** A null `point` disables the query. */
export function buildLocateQuery(
  firebase: FirebaseClient,
  point: Point | null,
  language: Language,
): UseQueryOptions<LocatedPoint> {
  const input = point && { point: { lat: point.lat, lng: point.lng }, language };
  return {
    queryKey: ['locate', input],
    queryFn: input ? () => call(firebase, 'locatePoint', input) : skipToken,
    staleTime: Infinity,
  };
}
