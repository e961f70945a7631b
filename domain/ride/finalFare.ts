import type { Ride } from '../booking/booking';
import { calculateRideFare, sumOfLines, type TripMeasure } from '../booking/fare';
import { distanceM, encodePath, type Point } from '../shared/geometry';
import { MINUTE, SECOND } from '../shared/time';
import type { DetourReason } from './booking';
import { isAtWaypoint } from './stops';
import { isPossible, removeJumps, type TrackPoint } from './track';
import { dropAfterDestination, dropApproach, endsAtDestination } from './trackBounds';
import { collapseStandstills, getArrivalTime } from './trackHalts';
import { joinPaths, measurePath, measureTrack, type MeasuredPath } from './trackMeasurement';

export const ROUTE_CHANGE_PERCENT = 20;
/** Without a track, a trip that took less than this share of its quoted time was cut short. */
const MIN_DURATION_SHARE = 1 / 3;
/** A track whose last fix is older than this at Completed lost its signal on the way. */
const MAX_LAST_FIX_AGE_MS = MINUTE;
const MAX_ROUTER_CALLS = 100;

export type QuotedRide = Pick<
  Ride,
  | 'pickup'
  | 'stops'
  | 'passedStopCount'
  | 'dropoff'
  | 'tariff'
  | 'quoteOre'
  | 'fareLines'
  | 'estDistanceM'
  | 'estDurationS'
  | 'estimated'
  | 'changedAt'
  | 'reachedPickupAt'
  | 'startedAt'
>;
export type FinalFare = Pick<Ride, 'fareLines' | 'fareChange' | 'drivenPath'>;
type FareChange = NonNullable<Ride['fareChange']>;
type MeasuredTrip = MeasuredPath & TripMeasure;
type RouteFinder = (from: Point, to: Point) => (MeasuredPath & { estimated: boolean }) | null;

/** What the driver's app reports with Completed. */
export interface TripReport {
  track: readonly TrackPoint[];
  /** When Completed was tapped, on the same clock as `track`. */
  at?: number;
  /** Where Completed was tapped, if the GPS had a current fix. */
  position?: Point | null;
  detourReason?: DetourReason | null;
}

/** What the server adds to a `TripReport`. */
export interface FareContext {
  completedAt: number;
  /** The last position that the driver shared. */
  sharedPosition: TrackPoint | null;
  findRoute: RouteFinder;
}

function limitRouterCalls(findRoute: RouteFinder): RouteFinder {
  let callCount = 0;
  return (from, to) => (callCount++ < MAX_ROUTER_CALLS ? findRoute(from, to) : null);
}

/** An estimate allows for bends that the vehicle may never have driven, so it is not billed. */
function rejectEstimates(findRoute: RouteFinder): RouteFinder {
  return (from, to) => {
    const route = findRoute(from, to);
    return route?.estimated ? null : route;
  };
}

function getFinalFix({ position, at }: TripReport): TrackPoint | null {
  return position && at !== undefined ? { ...position, at } : null;
}

/** The plausible fixes from the pickup to Completed. Empty if the track is unusable. */
function cleanTrack(
  ride: QuotedRide,
  report: TripReport,
  { sharedPosition }: FareContext,
): TrackPoint[] {
  const plausible = removeJumps(report.track.concat(getFinalFix(report) ?? []));
  const startedAtPickup = (ride.reachedPickupAt ?? Infinity) <= (ride.startedAt ?? 0);
  const fixes = startedAtPickup ? plausible : dropApproach(plausible, ride.pickup);

  const last = fixes.at(-1);
  if (!last || fixes.length < 2) return [];
  const isSeenAtDropoff = sharedPosition && isAtWaypoint(ride.dropoff, sharedPosition);
  const silenceMs = (report.at ?? (isSeenAtDropoff ? sharedPosition.at : last.at)) - last.at;
  const mayHaveDrivenOn =
    silenceMs > MAX_LAST_FIX_AGE_MS && isPossible(distanceM(last, ride.dropoff), silenceMs);
  if (mayHaveDrivenOn && !endsAtDestination(fixes, ride)) return [];
  return collapseStandstills(fixes);
}

/** Null if `track` is empty, or too long for `elapsedMs`. */
function measureTrip(
  ride: QuotedRide,
  track: TrackPoint[],
  elapsedMs: number,
  findRoute: RouteFinder,
): MeasuredTrip | null {
  const [first, last] = [track[0], track.at(-1)];
  if (!first || !last) return null;

  const parts = [measureTrack(track, limitRouterCalls(findRoute))];
  const beganLate = ride.reachedPickupAt !== null && !isAtWaypoint(ride.pickup, first);
  if (beganLate) parts.unshift(findRoute(ride.pickup, first) ?? measurePath([ride.pickup, first]));
  const driven = joinPaths(parts);
  if (!isPossible(driven.distanceM, elapsedMs + MINUTE)) return null;
  const durationMs = Math.min(getArrivalTime(track, last) - first.at, elapsedMs);
  return { ...driven, durationS: durationMs / SECOND };
}

/** The route from the pickup through the stops passed to `position`. Null if a leg has none. */
function routeToPosition(
  ride: QuotedRide,
  position: Point,
  elapsedMs: number,
  findRoute: RouteFinder,
): MeasuredTrip | null {
  const starts = [ride.pickup, ...ride.stops.slice(0, ride.passedStopCount)];
  const legs = starts.map((start, index) => findRoute(start, starts[index + 1] ?? position));
  if (!legs.every(leg => leg !== null)) return null;
  return { ...joinPaths(legs), durationS: elapsedMs / SECOND };
}

function classifyDistance(
  { estDistanceM }: QuotedRide,
  trip: MeasuredTrip,
): 'longer' | 'shorter' | null {
  const differenceM = Math.round(trip.distanceM) - estDistanceM;
  if (100 * Math.abs(differenceM) <= ROUTE_CHANGE_PERCENT * estDistanceM) return null;
  return differenceM > 0 ? 'longer' : 'shorter';
}

function getQuotedFare({ fareLines }: QuotedRide): FinalFare {
  return { fareLines, fareChange: null, drivenPath: null };
}

/** The formula on `trip`. Only the reason `longer` can give more than the quote. */
function repriceTrip(
  ride: QuotedRide,
  trip: MeasuredTrip,
  change: Omit<FareChange, 'distanceM'>,
): FinalFare {
  const billed = { distanceM: Math.round(trip.distanceM), durationS: Math.round(trip.durationS) };
  const { totalOre, lines } = calculateRideFare(ride.tariff, billed);
  const maxOre = change.reason === 'longer' ? Infinity : ride.quoteOre;
  if (Math.min(totalOre, maxOre) === ride.quoteOre) return getQuotedFare(ride);
  return {
    fareLines: lines,
    fareChange: { ...change, distanceM: billed.distanceM },
    drivenPath: encodePath(trip.path),
  };
}

function priceWithoutTrack(
  ride: QuotedRide,
  report: TripReport,
  { sharedPosition, findRoute }: FareContext,
  elapsedMs: number,
): FinalFare {
  const isCutShort = elapsedMs < MIN_DURATION_SHARE * ride.estDurationS * SECOND;
  const isSinceStart = sharedPosition && sharedPosition.at > (ride.startedAt ?? Infinity);
  const position = getFinalFix(report) ?? (isSinceStart ? sharedPosition : null);
  const trip = isCutShort && position && routeToPosition(ride, position, elapsedMs, findRoute);
  if (!trip || classifyDistance(ride, trip) !== 'shorter') return getQuotedFare(ride);
  return repriceTrip(ride, trip, { reason: 'shorter' });
}

/** The quote, unless the route changed by more than `ROUTE_CHANGE_PERCENT`. */
export function calculateFinalFare(
  ride: QuotedRide,
  report: TripReport,
  context: FareContext,
): FinalFare {
  const { detourReason } = report;
  const elapsedMs = Math.max(0, context.completedAt - (ride.startedAt ?? context.completedAt));
  const wholeTrack = cleanTrack(ride, report, context);
  const hasArrived = endsAtDestination(wholeTrack, ride);
  // Completed can wait for a signal. The driver could not be asked about a change made meanwhile.
  const isChangedAfterEnd = (ride.changedAt ?? 0) > context.completedAt;
  // The quote is the ceiling of a lowest price, so a red light is not taken for a drop-off there.
  const isWholeTrackBilled =
    detourReason || isChangedAfterEnd || (ride.tariff.lowestPriceApplies && hasArrived);
  const track = isWholeTrackBilled ? wholeTrack : dropAfterDestination(wholeTrack, ride);
  const trip = measureTrip(ride, track, elapsedMs, rejectEstimates(context.findRoute));
  if (!trip) return priceWithoutTrack(ride, report, context, elapsedMs);
  if (ride.tariff.lowestPriceApplies) return repriceTrip(ride, trip, { reason: 'lowest_price' });

  const reason = classifyDistance(ride, trip);
  if (reason === 'longer') {
    if (detourReason) return repriceTrip(ride, trip, { reason, detourReason });
    // Without street data, a longer track may be the usual route and our estimate the error.
    if (!ride.estimated || isChangedAfterEnd) return repriceTrip(ride, trip, { reason });
  }
  if (reason === 'shorter') {
    // `trip` is a lower bound. One that arrived must be shorter by the upper bound too.
    const upperBound = hasArrived && measureTrip(ride, wholeTrack, elapsedMs, context.findRoute);
    const isShorter = !upperBound || classifyDistance(ride, upperBound) === 'shorter';
    if (isShorter) return repriceTrip(ride, trip, { reason });
  }
  return getQuotedFare(ride);
}

/**
 * Whether the driver must be asked why the trip was longer: a `detourReason` would raise the fare
 * above the quote, and above the fare without one. It needs no server, so it works offline.
 */
export function needsDetourReason(
  ride: QuotedRide,
  report: Omit<TripReport, 'detourReason'> & { at: number },
): boolean {
  const context = { completedAt: report.at, sharedPosition: null, findRoute: () => null };
  const calculateTotalOre = (detourReason?: DetourReason): number =>
    sumOfLines(calculateFinalFare(ride, { ...report, detourReason }, context).fareLines);
  const withReasonOre = calculateTotalOre('rider_request');
  return withReasonOre > ride.quoteOre && withReasonOre > calculateTotalOre();
}
