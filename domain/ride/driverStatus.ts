import { z } from 'zod';
import { rideCodeSchema } from '../booking/fleet';
import { idSchema } from '../shared/fields';
import { pointSchema } from '../shared/geometry';
import { instantSchema } from '../shared/time';

/** `driverStatus/{uid}`, written by the driver. `updatedAt` is when the position was measured. */
export const driverStatusSchema = pointSchema.extend({
  driverId: idSchema,
  online: z.boolean(),
  vehicleId: idSchema,
  serviceCode: rideCodeSchema,
  geohash: z.string(),
  heading: z.number().min(0).max(360),
  updatedAt: instantSchema,
});
export type DriverStatus = z.infer<typeof driverStatusSchema>;
