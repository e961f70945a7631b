import { bearing, DEGREE_M, distanceM, RADIANS, type Point } from '../shared/geometry';
import { SECOND } from '../shared/time';

export interface TrackPoint extends Point {
  at: number;
}

/** 216 km/h. */
const TOP_SPEED_M_PER_S = 60;
/** The longest run of wild fixes that can be stepped over. */
const LOOK_BACK = 60;
const MIN_SHARE_POSSIBLE = 0.8;
const SMOOTHING_MS = 5 * SECOND;
const SMOOTHING_POINTS = 5;
/** A deviation under `noiseFactor` times the track's noise, within these bounds, is no turn. */
const JITTER = { noiseFactor: 3, minM: 4, maxM: 25 };

export function isPossible(metres: number, ms: number): boolean {
  return metres <= (TOP_SPEED_M_PER_S * ms) / SECOND;
}

interface Chain {
  point: TrackPoint;
  length: number;
  previous?: Chain;
}

/**
 * The most points that one vehicle could have passed through, in order of time. Empty when so many
 * are impossible that the rest cannot be trusted.
 */
export function removeJumps(track: readonly TrackPoint[]): TrackPoint[] {
  // One fix a second at most, which also bounds the work of finding halts.
  const fixesBySecond = new Map(track.map(point => [Math.floor(point.at / SECOND), point]));
  const inOrder = [...fixesBySecond.values()].sort((a, b) => a.at - b.at);
  const chains: Chain[] = [];
  let longest: Chain | undefined;
  for (const point of inOrder) {
    let previous: Chain | undefined;
    for (const chain of chains.slice(-LOOK_BACK).reverse()) {
      if (chain.length <= (previous?.length ?? 0)) continue;
      if (isPossible(distanceM(chain.point, point), point.at - chain.point.at)) previous = chain;
    }
    const chain = { point, previous, length: (previous?.length ?? 0) + 1 };
    chains.push(chain);
    if (chain.length > (longest?.length ?? 0)) longest = chain;
  }

  const kept: TrackPoint[] = [];
  for (let link = longest; link; link = link.previous) kept.push(link.point);
  return kept.length >= MIN_SHARE_POSSIBLE * inOrder.length ? kept.reverse() : [];
}

/** Averages each point with as many close neighbours before it as after, so the ends stay put. */
export function smoothTrack(track: readonly TrackPoint[]): TrackPoint[] {
  return track.map((point, index) => {
    let { lat, lng } = point;
    let count = 1;
    for (let reach = 1; reach <= SMOOTHING_POINTS; reach++) {
      const [before, after] = [track[index - reach], track[index + reach]];
      if (!before || !after || after.at - before.at > 2 * SMOOTHING_MS) break;
      lat += before.lat + after.lat;
      lng += before.lng + after.lng;
      count += 2;
    }
    return { lat: lat / count, lng: lng / count, at: point.at };
  });
}

/** The index of the largest deviation from the line between `path`'s ends, if above `toleranceM`. */
function findSplitIndex(path: readonly Point[], toleranceM: number): number | null {
  const [from, to] = [path[0], path.at(-1)];
  if (!from || !to) return null;
  // A flat projection keeps trigonometry out of the loop, which can run a million times a track.
  const longitudeDegreeM = DEGREE_M * Math.cos(((from.lat + to.lat) / 2) * RADIANS);
  const heading = bearing(from, to) * RADIANS;
  const [unitEast, unitNorth] = [Math.sin(heading), Math.cos(heading)];
  const lengthM = Math.hypot(
    (to.lng - from.lng) * longitudeDegreeM,
    (to.lat - from.lat) * DEGREE_M,
  );

  let splitIndex: number | null = null;
  let maxSquaredDeviation = toleranceM ** 2;
  let progressM = 0;
  path.slice(0, -1).forEach((point, index) => {
    const eastM = (point.lng - from.lng) * longitudeDegreeM;
    const northM = (point.lat - from.lat) * DEGREE_M;
    const alongM = eastM * unitEast + northM * unitNorth;
    const acrossM = eastM * unitNorth - northM * unitEast;
    progressM = Math.min(lengthM, Math.max(progressM, alongM));
    const squaredDeviation = acrossM ** 2 + ((alongM - progressM) / 2) ** 2;
    if (squaredDeviation > maxSquaredDeviation) {
      splitIndex = index;
      maxSquaredDeviation = squaredDeviation;
    }
  });
  return splitIndex;
}

/** Douglas-Peucker, except that going back along the same line counts as straying from it. */
export function corners<P extends Point>(path: readonly P[], toleranceM: number): P[] {
  const kept = path.slice(0, 1);
  const parts = path.length > 1 ? [path] : [];
  for (let part = parts.pop(); part; part = parts.pop()) {
    const split = findSplitIndex(part, toleranceM);
    if (split === null) kept.push(...part.slice(-1));
    else parts.push(part.slice(split), part.slice(0, split + 1));
  }
  return kept;
}

/** The median distance from a fix to its smoothed position. */
function estimateNoiseM(track: readonly Point[], smoothed: readonly Point[]): number {
  const residualsM = Float64Array.from(track, (fix, index) => distanceM(fix, smoothed[index]!));
  return residualsM.sort()[Math.floor(track.length / 2)] ?? 0;
}

/** The fixes at which the vehicle really turned. Smoothing only finds them, since it cuts corners. */
export function removeJitter(track: readonly TrackPoint[]): TrackPoint[] {
  const smoothed = smoothTrack(track);
  const jitterM = JITTER.noiseFactor * estimateNoiseM(track, smoothed);
  const toleranceM = Math.min(Math.max(jitterM, JITTER.minM), JITTER.maxM);
  const turnTimes = new Set(corners(smoothed, toleranceM).map(({ at }) => at));
  return track.filter(({ at }) => turnTimes.has(at));
}
