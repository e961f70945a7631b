import { MAX_TRACK_POINTS } from '@domain/commands/ride';
import { MINUTE, SECOND } from '@domain/shared/time';
import type { TrackPoint } from '@domain/ride/track';

type Reading = TrackPoint & { accuracyM: number };

const STEP_MS = 2 * SECOND;
/** Vaguer positions come from masts, not satellites, and would add distance that nobody drove. */
const ACCURACY_M = 50;
const FRESH_END_MS = MINUTE;

/** A full track loses every other point, so that a trip of any length can be sent. */
export function withPoint(track: TrackPoint[], { lat, lng, at }: TrackPoint): TrackPoint[] {
  if (at === track.at(-1)?.at) return track;
  const kept =
    track.length < MAX_TRACK_POINTS ? track : track.filter((_, index) => index % 2 === 0);
  return [...kept, { lat, lng, at }];
}

export function isWanted(track: readonly TrackPoint[], { at, accuracyM }: Reading): boolean {
  if (accuracyM > ACCURACY_M) return false;
  const last = track.at(-1);
  // The device's clock can be set back in the middle of a trip.
  return !last || Math.abs(at - last.at) >= STEP_MS;
}

/** A track that the GPS gave up on would be priced as an early stop, so it is dropped for the quote. */
export function endedAt(track: TrackPoint[], here: Reading | null, now: number): TrackPoint[] {
  const whole = here && here.accuracyM <= ACCURACY_M ? withPoint(track, here) : track;
  const end = whole.at(-1);
  return end && now - end.at <= FRESH_END_MS ? whole : [];
}

export function inServerTime(track: readonly TrackPoint[], offsetMs: number): TrackPoint[] {
  return track.map(point => ({ ...point, at: Math.round(point.at + offsetMs) }));
}
