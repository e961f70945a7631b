import { z } from 'zod';
import { idSchema, oreSchema } from '../shared/fields';
import { pointSchema } from '../shared/geometry';
import { instantSchema } from '../shared/time';

export const RIDE_CODES = ['taxi', 'limo', 'boat', 'yacht'] as const;
export const RENTAL_CODES = ['boat_rental', 'yacht_rental', 'bike_rental'] as const;
export const rideCodeSchema = z.enum(RIDE_CODES);
export const rentalCodeSchema = z.enum(RENTAL_CODES);
export const serviceCodeSchema = z.enum([...RIDE_CODES, ...RENTAL_CODES]);
export type RideCode = z.infer<typeof rideCodeSchema>;
export type RentalCode = z.infer<typeof rentalCodeSchema>;
export type ServiceCode = z.infer<typeof serviceCodeSchema>;

/** `serviceTypes/{code}`, typed by the operator. Prices include VAT. */
export const serviceTypeSchema = z.object({
  code: serviceCodeSchema,
  kind: z.enum(['ride', 'rental']),
  baseOre: oreSchema,
  perKmOre: oreSchema,
  perMinOre: oreSchema,
  perHourOre: oreSchema,
  minFareOre: oreSchema,
  depositOre: oreSchema.default(0),
  vatPercent: z.number().min(0).max(100),
  lowestPriceApplies: z.boolean().default(false),
  capacity: z.int().min(1),
  waterOnly: z.boolean(),
  active: z.boolean(),
});
export type ServiceType = z.infer<typeof serviceTypeSchema>;

/** `vehicles/{id}`, typed by the operator. A rental vehicle's `driverId` is its host. */
export const vehicleSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  serviceCode: serviceCodeSchema,
  model: z.string().trim().min(1),
  colour: z.string().trim(),
  plateOrName: z.string().trim().min(1),
  seats: z.int().min(1),
  photoUrl: z.string().trim().default(''),
  electric: z.boolean().default(false),
  active: z.boolean().default(true),
  stationId: idSchema.nullable().default(null),
  lengthM: z.number().positive().nullable().default(null),
  horsepower: z.number().min(0).nullable().default(null),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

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
