import { z } from 'zod';
import { idSchema } from '../shared/fields';
import { stopSchema } from '../shared/places';
import { instantSchema } from '../shared/time';
import { offerSchema } from './offer';

export const DRIVER_CANCEL_REASONS = [
  'rider_absent',
  'vehicle_problem',
  'conditions',
  'other',
] as const;
export const RIDE_CANCEL_REASONS = [...DRIVER_CANCEL_REASONS, 'driver_silent'] as const;
export const RIDE_NOTICE_EVENTS = ['accepted', 'arrived', 'no_driver'] as const;

/** The fields of a booking that are particular to a ride. */
export const rideFields = {
  dropoff: stopSchema,
  scheduledFor: instantSchema.nullable(),
  rentalHours: z.null(),
  stationId: z.null(),
  note: z.string(),
  /** The quoted route, as an encoded path. */
  path: z.string(),
  estimated: z.boolean(),
  search: z
    .object({
      startedAt: instantSchema,
      askedDriverIds: z.array(idSchema),
      /** The offer that awaits an answer. */
      offer: offerSchema.pick({ id: true, driverId: true, expiresAt: true }).nullish(),
    })
    .nullable(),
  /** The driver's way to the pickup, frozen at acceptance. */
  approach: z
    .object({
      acceptedAt: instantSchema,
      etaAt: instantSchema,
      path: z.string(),
      estimated: z.boolean(),
    })
    .nullable(),
  /** When the driver was first seen at the pickup. */
  reachedPickupAt: instantSchema.nullable(),
  startedAt: instantSchema.nullable(),
  /** Why the final fare is not the quote. */
  fareChange: z
    .object({ reason: z.enum(['longer', 'shorter', 'lowest_price']), distanceM: z.int() })
    .nullable(),
};
