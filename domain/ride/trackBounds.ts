import { distanceM, type Point } from '../shared/geometry';
import { SECOND } from '../shared/time';
import { AT_PICKUP_M } from './dispatch';
import type { TrackPoint } from './track';
import { findHalts, type HaltThresholds } from './trackHalts';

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
  stops: readonly Point[],
  dropoff: Point,
): TrackPoint[] {
  const end = track.at(-1);
  if (!end) return track;
  const lastStopIndex = stops.reduce((index, stop) => findVisitIndex(track, stop, index), 0);
  const getRank = (point: Point): number => Math.max(distanceM(point, dropoff), DOORSTEP_M);
  // A red light that is further from the destination than the track's end was no drop-off.
  const maxRank = Math.min(AT_PICKUP_M, getRank(end));

  const [halt] = findHalts(track, DROP_OFF)
    .filter(({ centre, firstIndex }) => firstIndex > lastStopIndex && getRank(centre) <= maxRank)
    .sort((a, b) => getRank(a.centre) - getRank(b.centre) || a.firstIndex - b.firstIndex);
  const droveOn =
    halt && track.slice(halt.lastIndex).some(fix => distanceM(fix, halt.centre) > AT_PICKUP_M);
  return droveOn ? track.slice(0, halt.lastIndex + 1) : track;
}
