import type { Ride } from '../booking/booking';
import { AT_PICKUP_M } from './dispatch';
import { calculateRideFare } from '../booking/fare';
import { bearing, distanceM, pathLengthM, type Point } from '../shared/geometry';
import { MINUTE, SECOND } from '../shared/time';
import { corners, isPossible, withoutJitter, withoutJumps, type TrackPoint } from './track';

const CHANGE_PERCENT = 20;
/** A step of the track that is both this long and this slow had no signal, as in a tunnel. */
const GAP = { metres: 300, ms: 30 * SECOND };
/** A bend this sharp, with legs this large a share of the trip, is turning back. */
const TURN_BACK = { degrees: 120, minM: 150, share: 0.04 };
const MAX_ROUTER_CALLS = 100;

/** The length of the way between two points, or null when the router knows none. */
export type RouteLength = (from: Point, to: Point) => number | null;
type Measure = (from: Point, to: Point) => number;

type QuotedRide = Pick<
  Ride,
  | 'pickup'
  | 'dropoff'
  | 'tariff'
  | 'quoteOre'
  | 'fareLines'
  | 'estDistanceM'
  | 'estimated'
  | 'reachedPickupAt'
  | 'startedAt'
>;
export type FinalFare = Pick<Ride, 'fareLines' | 'fareChange'>;

/** The straight line stands in where the router cannot answer. It never costs the rider more. */
function rationed(routeLength: RouteLength): Measure {
  let calls = 0;
  return (from, to) =>
    (calls++ < MAX_ROUTER_CALLS ? routeLength(from, to) : null) ?? distanceM(from, to);
}

/** If Started was tapped before the pickup, drops the fixes that precede the arrival there. */
function dropApproach(ride: QuotedRide, track: TrackPoint[]): TrackPoint[] {
  const { pickup, reachedPickupAt, startedAt } = ride;
  if (reachedPickupAt !== null && reachedPickupAt <= (startedAt ?? 0)) return track;

  let nearest = { index: 0, distanceM: Infinity };
  for (const [index, point] of track.entries()) {
    const toPickupM = distanceM(point, pickup);
    if (toPickupM > AT_PICKUP_M) {
      // A later return to the pickup is a detour.
      if (nearest.distanceM <= AT_PICKUP_M) break;
    } else if (toPickupM <= nearest.distanceM) {
      nearest = { index, distanceM: toPickupM };
    }
  }
  return track.slice(nearest.index);
}

/** The length of the track, without its jitter and with its gaps bridged. */
function measuredM(ride: QuotedRide, track: TrackPoint[], measure: Measure): number {
  let total = 0;
  let stretch: TrackPoint[] = [];
  const endStretch = () => {
    total += pathLengthM(withoutJitter(stretch));
    stretch = [];
  };

  for (const point of track) {
    const last = stretch.at(-1);
    if (!last) {
      const beganLate =
        ride.reachedPickupAt !== null && distanceM(ride.pickup, point) > AT_PICKUP_M;
      if (beganLate) total += measure(ride.pickup, point);
    } else if (point.at - last.at > GAP.ms && distanceM(last, point) > GAP.metres) {
      endStretch();
      const routed = measure(last, point);
      total += isPossible(routed, point.at - last.at) ? routed : distanceM(last, point);
    }
    stretch.push(point);
  }
  endStretch();
  return total;
}

function turnsBack(before: Point, corner: Point, after: Point): boolean {
  const turn = Math.abs(bearing(before, corner) - bearing(corner, after));
  return Math.min(turn, 360 - turn) > TURN_BACK.degrees;
}

/**
 * The trip by the estimator that made the quote: from end to end, plus what each turning back
 * added. Ordinary bends add nothing, since the estimator has already allowed for them.
 */
function estimatedM(ride: QuotedRide, track: TrackPoint[], measure: Measure): number {
  const outline = corners(track, Math.max(TURN_BACK.minM, TURN_BACK.share * ride.estDistanceM));
  const [first = ride.pickup, last = ride.dropoff] = [outline[0], outline.at(-1)];
  const fromPickup = ride.reachedPickupAt !== null || distanceM(first, ride.pickup) <= AT_PICKUP_M;
  const toDropoff = distanceM(last, ride.dropoff) <= AT_PICKUP_M;
  let total =
    fromPickup && toDropoff
      ? ride.estDistanceM
      : measure(fromPickup ? ride.pickup : first, toDropoff ? ride.dropoff : last);

  let detourFrom: Point | null = null;
  for (const [index, corner] of outline.entries()) {
    const [before, after] = [outline[index - 1], outline[index + 1]];
    if (!before) continue;
    if (after && turnsBack(before, corner, after)) {
      detourFrom ??= before;
      total += measure(before, corner);
    } else if (detourFrom) {
      total += measure(before, corner) - measure(detourFrom, corner);
      detourFrom = null;
    }
  }
  return total;
}

/** The quote, unless the trip as driven was over 20% longer or shorter. */
export function finalFare(
  ride: QuotedRide,
  recorded: readonly TrackPoint[],
  now: number,
  routeLength: RouteLength,
): FinalFare {
  const asQuoted = { fareLines: ride.fareLines, fareChange: null };
  const track = dropApproach(ride, withoutJumps(recorded));
  const [first, last] = [track[0], track.at(-1)];
  if (!first || !last || first === last) return asQuoted;

  const measure = rationed(routeLength);
  const drivenM = measuredM(ride, track, measure);
  const sinceStart = Math.max(0, now - (ride.startedAt ?? now));
  if (!isPossible(drivenM, sinceStart + MINUTE)) return asQuoted;

  const { tariff, estDistanceM } = ride;
  const likeWithLike = ride.estimated && !tariff.lowestPriceApplies;
  const trip = {
    distanceM: Math.round(likeWithLike ? Math.max(0, estimatedM(ride, track, measure)) : drivenM),
    durationS: Math.round(Math.min(last.at - first.at, sinceStart) / SECOND),
  };
  const { totalOre, lines } = calculateRideFare(tariff, trip);
  const changed = (reason: NonNullable<Ride['fareChange']>['reason']): FinalFare => ({
    fareLines: lines,
    fareChange: { reason, distanceM: trip.distanceM },
  });

  if (tariff.lowestPriceApplies)
    return totalOre < ride.quoteOre ? changed('lowest_price') : asQuoted;
  const difference = trip.distanceM - estDistanceM;
  if (100 * Math.abs(difference) <= CHANGE_PERCENT * estDistanceM) return asQuoted;
  return changed(difference > 0 ? 'longer' : 'shorter');
}
