import { MAX_TRACK_POINTS } from '../../../../domain/commands/ride';
import { SECOND } from '../../../../domain/time';
import type { TrackPoint } from '../../../../domain/track';

const STEP_MS = 2 * SECOND;

/** A full track loses every other point, so that a trip of any length can be sent. */
export function withPoint(track: TrackPoint[], { lat, lng, at }: TrackPoint): TrackPoint[] {
  if (at === track.at(-1)?.at) return track;
  const kept =
    track.length < MAX_TRACK_POINTS ? track : track.filter((_, index) => index % 2 === 0);
  return [...kept, { lat, lng, at }];
}

export function isDue(track: readonly TrackPoint[], at: number): boolean {
  const last = track.at(-1);
  // The device's clock can be set back in the middle of a trip.
  return !last || Math.abs(at - last.at) >= STEP_MS;
}

export function inServerTime(track: readonly TrackPoint[], offsetMs: number): TrackPoint[] {
  return track.map(point => ({ ...point, at: Math.round(point.at + offsetMs) }));
}
