import { z } from 'zod';
import { rideCodeSchema } from '../booking/fleet';
import { idSchema } from '../shared/fields';
import { distanceM, pointSchema } from '../shared/geometry';
import { instantSchema, SECOND } from '../shared/time';
import type { TrackPoint } from './track';

/** The time between two position writes. The longest is well within `POSITION_FRESH_MS`. */
export const POSITION_INTERVAL_MS = {
  onJob: { moving: 3 * SECOND, stationary: 10 * SECOND },
  idle: { moving: 15 * SECOND, stationary: 40 * SECOND },
};
/** A driver within this distance of the last written position is stationary. */
const STATIONARY_RADIUS_M = { onJob: 5, idle: 50 };

/**
 * `driverStatus/{uid}`, written by the driver. `updatedAt` is when the position was measured.
 * Going offline removes `lat`, `lng` and `heading`, and the document no longer matches this schema.
 */
export const driverStatusSchema = pointSchema.extend({
  driverId: idSchema,
  online: z.boolean(),
  vehicleId: idSchema,
  serviceCode: rideCodeSchema,
  heading: z.number().min(0).max(360),
  updatedAt: instantSchema,
  /** The rider of the live job. Only the server sets it, so the rules need no lookup. */
  visibleToRider: idSchema.optional(),
});
export type DriverStatus = z.infer<typeof driverStatusSchema>;

/** Whether the driver's app should write `latest`, given the last position that it wrote. */
export function isPositionDue(
  written: TrackPoint | null,
  latest: TrackPoint,
  activity: keyof typeof POSITION_INTERVAL_MS,
): boolean {
  if (!written) return true;
  const isMoving = distanceM(written, latest) > STATIONARY_RADIUS_M[activity];
  const intervalMs = POSITION_INTERVAL_MS[activity][isMoving ? 'moving' : 'stationary'];
  // The device's clock can be set back.
  return Math.abs(latest.at - written.at) >= intervalMs;
}
