import { z } from 'zod';
import { idSchema, oreSchema } from '../shared/fields';

export const RIDE_CODES = ['taxi', 'limo', 'boat', 'yacht'] as const;
export const RENTAL_CODES = ['boat_rental', 'yacht_rental', 'bike_rental'] as const;
export const rideCodeSchema = z.enum(RIDE_CODES);
export const rentalCodeSchema = z.enum(RENTAL_CODES);
export const serviceCodeSchema = z.enum([...RIDE_CODES, ...RENTAL_CODES]);
export type RideCode = z.infer<typeof rideCodeSchema>;
export type RentalCode = z.infer<typeof rentalCodeSchema>;
export type ServiceCode = z.infer<typeof serviceCodeSchema>;

const WATER_CODES: readonly ServiceCode[] = ['boat', 'yacht', 'boat_rental', 'yacht_rental'];

export function isOnWater(serviceCode: ServiceCode): boolean {
  return WATER_CODES.includes(serviceCode);
}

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

export const VEHICLE_FEATURES = ['child_seat', 'wheelchair', 'pet'] as const;
export const vehicleFeatureSchema = z.enum(VEHICLE_FEATURES);
export type VehicleFeature = z.infer<typeof vehicleFeatureSchema>;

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
  features: z.array(vehicleFeatureSchema).default([]),
  electric: z.boolean().default(false),
  active: z.boolean().default(true),
  stationId: idSchema.nullable().default(null),
  lengthM: z.number().positive().nullable().default(null),
  horsepower: z.number().min(0).nullable().default(null),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
