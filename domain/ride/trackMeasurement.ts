import { distanceM, pathLengthM, type Point } from '../shared/geometry';
import { SECOND } from '../shared/time';
import { isPossible, removeJitter, type TrackPoint } from './track';

/** A step of the track that is both this long and this slow had no signal, as in a tunnel. */
const GAP = { minDistanceM: 300, minDurationMs: 30 * SECOND };

export interface MeasuredPath {
  distanceM: number;
  path: Point[];
}

/** The route between two positions, or null when the router knows none. */
export type PathFinder = (from: Point, to: Point) => MeasuredPath | null;

export function measurePath(path: Point[]): MeasuredPath {
  return { distanceM: pathLengthM(path), path };
}

export function joinPaths(parts: readonly MeasuredPath[]): MeasuredPath {
  return {
    distanceM: parts.reduce((sum, part) => sum + part.distanceM, 0),
    path: parts.flatMap(({ path }, index) => path.slice(index === 0 ? 0 : 1)),
  };
}

function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return to.at - from.at > GAP.minDurationMs && distanceM(from, to) > GAP.minDistanceM;
}

/** Falls back to the straight line, which never costs the rider more. */
function bridgeGap(from: TrackPoint, to: TrackPoint, findPath: PathFinder): MeasuredPath {
  const route = findPath(from, to);
  return route && isPossible(route.distanceM, to.at - from.at) ? route : measurePath([from, to]);
}

/** The path that `track` records, without its jitter and with its gaps bridged by `findPath`. */
export function measureTrack(track: readonly TrackPoint[], findPath: PathFinder): MeasuredPath {
  const parts: MeasuredPath[] = [];
  let startIndex = 0;
  track.forEach((fix, index) => {
    const next = track[index + 1];
    if (next && !isGap(fix, next)) return;
    parts.push(measurePath(removeJitter(track.slice(startIndex, index + 1))));
    if (next) parts.push(bridgeGap(fix, next, findPath));
    startIndex = index + 1;
  });
  return joinPaths(parts);
}
