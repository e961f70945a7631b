import { distanceM, pathLengthM, type Point } from '../shared/geometry';
import { SECOND } from '../shared/time';
import { AT_PICKUP_M } from './dispatch';
import { isAtWaypoint, type Itinerary } from './stops';
import { removeJitter, type TrackPoint } from './track';
import { findHalts, type Halt, type HaltThresholds } from './trackHalts';

/** The shortest halt in which a rider can get out. */
const DROP_OFF: HaltThresholds = { radiusM: 25, minDurationMs: 15 * SECOND };
/** Halts this near the destination rank equally, so the first of them is the drop-off. */
const DOORSTEP_M = 100;

/**
 * The index of the fix nearest to `target` on the first visit at or after `startIndex`. If the
 * track never comes within `AT_PICKUP_M`, it is the index of the closest approach.
 */
function findVisitIndex(track: readonly Point[], target: Point, startIndex: number): number {
  let nearest = { index: startIndex, distanceM: Infinity };
  for (let index = startIndex; index < track.length; index++) {
    const toTargetM = distanceM(track[index]!, target);
    if (toTargetM > AT_PICKUP_M && nearest.distanceM <= AT_PICKUP_M) break;
    if (toTargetM <= nearest.distanceM) nearest = { index, distanceM: toTargetM };
  }
  return nearest.index;
}

/** Drops the fixes that precede the first arrival at `pickup`, if there is one. */
export function dropApproach(track: TrackPoint[], pickup: Point): TrackPoint[] {
  const index = findVisitIndex(track, pickup, 0);
  const arrival = track[index];
  return arrival && distanceM(arrival, pickup) <= AT_PICKUP_M ? track.slice(index) : track;
}

/**
 * If the vehicle halted at `dropoff` after the last of `stops` and then drove on, drops the fixes
 * that follow the halt. Otherwise returns `track` itself.
 */
export function dropAfterDestination(
  track: TrackPoint[],
  { stops, dropoff }: Itinerary,
): TrackPoint[] {
  const lastStopIndex = stops.reduce((index, stop) => findVisitIndex(track, stop, index), 0);
  const halts = findHalts(track, DROP_OFF).filter(
    ({ centre, firstIndex }) => firstIndex > lastStopIndex && isAtWaypoint(dropoff, centre),
  );
  const [firstHalt] = halts;
  if (!firstHalt) return track;

  // Of the halts before the vehicle left again, those further from the door were red lights.
  const isSameVisit = ({ firstIndex }: Halt): boolean =>
    track.slice(firstHalt.lastIndex, firstIndex).every(fix => isAtWaypoint(dropoff, fix));
  const getRank = ({ centre }: Halt): number => Math.max(distanceM(centre, dropoff), DOORSTEP_M);
  const { lastIndex } = halts
    .filter(isSameVisit)
    .reduce((best, halt) => (getRank(halt) < getRank(best) ? halt : best));
  const droveOn = pathLengthM(removeJitter(track.slice(lastIndex))) > AT_PICKUP_M;
  return droveOn ? track.slice(0, lastIndex + 1) : track;
}

/** Whether `track` passes every stop and ends at the dropoff. */
export function endsAtDestination(track: readonly Point[], { stops, dropoff }: Itinerary): boolean {
  const last = track.at(-1);
  const isPassed = (stop: Point): boolean => track.some(fix => isAtWaypoint(stop, fix));
  return last !== undefined && isAtWaypoint(dropoff, last) && stops.every(isPassed);
}
