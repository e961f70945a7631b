import type { DetourReason } from '@domain/ride/booking';
import { isAtWaypoint } from '@domain/ride/stops';
import type { TrackPoint } from '@domain/ride/track';
import type { Point } from '@domain/shared/geometry';
import { enqueueCommand } from '@/services/outbox';
import type { Fix } from '@/services/ports';
import { serverNow, toServerTime } from '@/services/serverClock';
import { useDriverSignals } from '../store';
import { getLiveJob } from './liveJob';
import { getNextStepName, type LiveJob } from './steps';
import { appendTrackPoint, getLastTrackPoint, getTrack } from './storedTracks';
import { isCurrentFix, shouldRecordFix, toServerTrack } from './track';

// Each action reads the job from the stores, so a second tap finds its step taken and does nothing.

/** The trip as it stood when Completed was tapped, by the server's clock. */
export interface TripEnd {
  at: number;
  position: Point | null;
  track: TrackPoint[];
}

function getJobOnTrip(): LiveJob | null {
  const job = getLiveJob();
  return job?.state === 'in_progress' && !job.isCompleting ? job : null;
}

/** Null when the last fix is old or vague. */
function getCurrentPosition(): Point | null {
  const { position } = useDriverSignals.getState();
  if (!position || !isCurrentFix(position, Date.now())) return null;
  return { lat: position.lat, lng: position.lng };
}

export function recordFix(fix: Fix): void {
  const job = getJobOnTrip();
  if (job && shouldRecordFix(getLastTrackPoint(job.id), fix)) appendTrackPoint(job.id, fix);
}

/** The caller has asked the driver to confirm a `position` that is far from the pickup. */
export function takePickupStep(name: 'markArrived' | 'startTrip', { lat, lng }: Point): void {
  const job = getLiveJob();
  if (!job || getNextStepName(job) !== name) return;
  const position = { lat, lng };
  const confirmedFar = !isAtWaypoint(job.pickup, position);
  enqueueCommand(job.id, name, { bookingId: job.id, at: serverNow(), position, confirmedFar });
}

export function passStop(stopIndex: number): void {
  const job = getJobOnTrip();
  const stop = job?.stops[stopIndex];
  if (!job || !stop || job.passedStopCount !== stopIndex) return;
  const { lat, lng } = stop;
  enqueueCommand(job.id, 'passStop', { bookingId: job.id, stopIndex, stop: { lat, lng } });
}

export function captureTripEnd(bookingId: string): TripEnd {
  const track = toServerTrack(getTrack(bookingId), toServerTime(0));
  return { at: serverNow(), position: getCurrentPosition(), track };
}

export function completeTrip(tripEnd: TripEnd, detourReason: DetourReason | null): void {
  const job = getJobOnTrip();
  if (job) enqueueCommand(job.id, 'completeTrip', { bookingId: job.id, ...tripEnd, detourReason });
}
