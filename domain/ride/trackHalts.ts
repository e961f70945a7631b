import { between, distanceM, type Point } from '../shared/geometry';
import { SECOND } from '../shared/time';
import { smoothTrack, type TrackPoint } from './track';

/** A run of fixes that stay around `centre`. Both indexes are inclusive. */
export interface Halt {
  centre: Point;
  firstIndex: number;
  lastIndex: number;
}

export interface HaltThresholds {
  radiusM: number;
  minDurationMs: number;
}

/** Wide enough for GPS drift between tall buildings, and for a boat that swings at its mooring. */
const STANDSTILL: HaltThresholds = { radiusM: 60, minDurationMs: 45 * SECOND };

function countFixes({ firstIndex, lastIndex }: Halt): number {
  return lastIndex - firstIndex + 1;
}

/** The fixes from `firstIndex` on that stay within `radiusM` of their running mean. */
function growCluster(track: readonly TrackPoint[], firstIndex: number, radiusM: number): Halt {
  const cluster: Halt = { centre: track[firstIndex]!, firstIndex, lastIndex: firstIndex };
  for (let next = track[firstIndex + 1]; next; next = track[cluster.lastIndex + 1]) {
    if (distanceM(cluster.centre, next) > radiusM) break;
    cluster.lastIndex += 1;
    cluster.centre = between(cluster.centre, next, 1 / countFixes(cluster));
  }
  return cluster;
}

/** True if a burst of noise, and not a drive, separates `previous` from `next`. */
function isSameHalt(
  track: readonly TrackPoint[],
  previous: Halt,
  next: Halt,
  radiusM: number,
): boolean {
  return (
    distanceM(previous.centre, next.centre) <= 1.5 * radiusM &&
    track
      .slice(previous.lastIndex, next.firstIndex)
      .every(fix => distanceM(previous.centre, fix) <= 2 * radiusM)
  );
}

/** Gives the fixes of the approach and of the departure back to the drive, with their corners. */
function trimHalt(track: readonly TrackPoint[], { centre, firstIndex, lastIndex }: Halt): Halt {
  const isUnderWay = (outerIndex: number, innerIndex: number): boolean =>
    distanceM(centre, track[outerIndex]!) > distanceM(centre, track[innerIndex]!);
  const trimmed = { centre, firstIndex, lastIndex };
  const canTrim = (): boolean => countFixes(trimmed) > 2;
  const [hasApproach, hasDeparture] = [firstIndex > 0, lastIndex < track.length - 1];
  while (hasApproach && canTrim() && isUnderWay(trimmed.firstIndex, trimmed.firstIndex + 1)) {
    trimmed.firstIndex += 1;
  }
  while (hasDeparture && canTrim() && isUnderWay(trimmed.lastIndex, trimmed.lastIndex - 1)) {
    trimmed.lastIndex -= 1;
  }
  return trimmed;
}

/** The halts of `track`, in order of time. */
export function findHalts(
  track: readonly TrackPoint[],
  { radiusM, minDurationMs }: HaltThresholds,
): Halt[] {
  const fixes = smoothTrack(track);
  const halts: Halt[] = [];
  for (let index = 0; index < fixes.length; index++) {
    const halt = growCluster(fixes, index, radiusM);
    if (fixes[halt.lastIndex]!.at - fixes[index]!.at < minDurationMs) continue;
    index = halt.lastIndex;

    const previous = halts.at(-1);
    if (previous && isSameHalt(fixes, previous, halt, radiusM)) {
      const weight = countFixes(halt) / (countFixes(previous) + countFixes(halt));
      previous.centre = between(previous.centre, halt.centre, weight);
      previous.lastIndex = halt.lastIndex;
    } else {
      halts.push(halt);
    }
  }
  return halts.map(halt => trimHalt(fixes, halt));
}

/** Replaces the fixes of each standstill with two at its centre: its start and its end. */
export function collapseStandstills(track: readonly TrackPoint[]): TrackPoint[] {
  const parts: TrackPoint[][] = [];
  let nextIndex = 0;
  for (const { centre, firstIndex, lastIndex } of findHalts(track, STANDSTILL)) {
    const ends = [firstIndex, lastIndex].map(index => ({ ...centre, at: track[index]!.at }));
    parts.push(track.slice(nextIndex, firstIndex), ends);
    nextIndex = lastIndex + 1;
  }
  return [...parts.flat(), ...track.slice(nextIndex)];
}

/** When the vehicle came to rest for good, on a track whose standstills are collapsed. */
export function getArrivalTime(track: readonly TrackPoint[], end: TrackPoint): number {
  let arrivedAt = end.at;
  for (let index = track.length - 2; index >= 0; index--) {
    const fix = track[index]!;
    if (distanceM(fix, end) > 2 * STANDSTILL.radiusM) break;
    if (distanceM(fix, track[index + 1]!) === 0) arrivedAt = fix.at;
  }
  return arrivedAt;
}
