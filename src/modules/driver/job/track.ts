import { MAX_TRACK_POINTS } from '@domain/commands/ride';
import type { TrackPoint } from '@domain/ride/track';
import { SECOND } from '@domain/shared/time';
import type { Fix } from '@/services/ports';

const POINT_INTERVAL_MS = 2 * SECOND;
/** Vaguer positions come from masts, not satellites, and would add distance that nobody drove. */
const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 15 * SECOND;

export function shouldRecordFix(lastPoint: TrackPoint | undefined, fix: Fix): boolean {
  if (fix.accuracyM > MAX_ACCURACY_M) return false;
  // The device's clock can be set back in the middle of a trip.
  return !lastPoint || Math.abs(fix.at - lastPoint.at) >= POINT_INTERVAL_MS;
}

/** Whether `fix` is precise and recent enough to be the position at `deviceTime`. */
export function isCurrentFix(fix: Fix, deviceTime: number): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M && deviceTime - fix.at <= MAX_FIX_AGE_MS;
}

/** `track` by the server's clock, thinned evenly to `MAX_TRACK_POINTS` with both ends kept. */
export function toServerTrack(track: readonly TrackPoint[], clockOffsetMs: number): TrackPoint[] {
  const lastIndex = track.length - 1;
  const stride = Math.ceil(lastIndex / (MAX_TRACK_POINTS - 1));
  return track
    .filter((_point, index) => index === lastIndex || index % stride === 0)
    .map(point => ({ ...point, at: Math.round(point.at + clockOffsetMs) }));
}
