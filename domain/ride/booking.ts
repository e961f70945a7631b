import { z } from 'zod';
import { vehicleSchema } from '../booking/fleet';
import { createOpenEnum, idSchema } from '../shared/fields';
import { stopSchema } from '../shared/places';
import { instantSchema } from '../shared/time';
import { offerSchema } from './offer';
import { partyFields } from './party';

export const DRIVER_CANCEL_REASONS = [
  'rider_absent',
  'vehicle_problem',
  'conditions',
  'other',
] as const;
export const RIDE_CANCEL_REASONS = [...DRIVER_CANCEL_REASONS, 'driver_silent'] as const;
export const DETOUR_REASONS = ['rider_request', 'diversion'] as const;
export type DetourReason = (typeof DETOUR_REASONS)[number];
export const RIDE_NOTICE_EVENTS = [
  'accepted',
  'arrived',
  'no_driver',
  'ride_changed',
  'replacement_failed',
  'ride_scheduled',
  'ride_reminder',
  'reserved',
  'unreserved',
  'reservation_ended',
] as const;

const reservationSchema = z.object({
  driverId: idSchema,
  vehicleId: idSchema,
  reservedAt: instantSchema,
  driver: z.object({ name: z.string(), photoUrl: z.string(), rating: z.number().nullable() }),
  vehicle: vehicleSchema.omit({ id: true, driverId: true, active: true, features: true }),
});

const replacementSchema = z.object({
  bookingId: idSchema,
  /** `withdrawn`: the rider cancelled, or booked another ride. `declined`: the card refused. */
  status: createOpenEnum(['pending', 'booked', 'withdrawn', 'declined', 'failed']),
});

/** The fields of a booking that are particular to a ride. */
export const rideFields = {
  /** Between the pickup and the dropoff, in order. */
  stops: z.array(stopSchema).default([]),
  passedStopCount: z.int().default(0),
  dropoff: stopSchema,
  ...partyFields,
  scheduledFor: instantSchema.nullable(),
  rentalHours: z.null(),
  stationId: z.null(),
  note: z.string(),
  /** The rider has said that this ride is meant to duplicate another. */
  anotherVehicle: z.boolean().default(false),
  /** The quoted route, as an encoded path. */
  path: z.string(),
  /** For each stop: its index in `path`, and the quoted time from the pickup to it. */
  stopOffsets: z.array(z.object({ pathIndex: z.int(), durationS: z.int() })).default([]),
  estimated: z.boolean(),
  /** How many times the rider has changed the ride. */
  changeCount: z.int().default(0),
  changedAt: instantSchema.nullable().default(null),
  /** The driver who is asked first. Null again once any driver accepts, or this one drops out. */
  reservation: reservationSchema.nullable().default(null),
  /** The ride that takes over after this one's driver cancelled. It exists only once `booked`. */
  replacement: replacementSchema.nullable().default(null),
  replacesBookingId: idSchema.nullable().default(null),
  /** The drivers of the rides that this one replaces. */
  cancelledDriverIds: z.array(idSchema).default([]),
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
  /** When the driver tapped Completed. `endedAt` is when that reached the server. */
  completedAt: instantSchema.nullable().default(null),
  /** Why the final fare is not the quote. */
  fareChange: z
    .object({
      reason: createOpenEnum(['longer', 'shorter', 'lowest_price']),
      distanceM: z.int(),
      detourReason: createOpenEnum(DETOUR_REASONS).optional(),
    })
    .nullable(),
  /** The encoded path that a changed fare was billed on, until `DRIVEN_PATH_RETENTION_MS` is over. */
  drivenPath: z.string().nullable().default(null),
};
