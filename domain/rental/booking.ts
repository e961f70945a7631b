import { z } from 'zod';
import { idSchema, oreSchema } from '../shared/fields';
import { instantSchema } from '../shared/time';
import { declarationSchema } from './licence';

export const PICKUP_CODE_LENGTH = 4;
export const MAX_WRONG_CODES = 5;
export const MAX_DEPOSIT_REASON_LENGTH = 200;

export const HOST_CANCEL_REASONS = ['vehicle_problem', 'conditions', 'other'] as const;
export type HostCancelReason = (typeof HOST_CANCEL_REASONS)[number];
export const RENTAL_CANCEL_REASONS = [...HOST_CANCEL_REASONS, 'no_show', 'not_collected'] as const;
export const RENTAL_NOTICE_EVENTS = [
  'new_rental',
  'delayed',
  'overdue',
  'rental_confirmed',
  'rental_updated',
  'rental_changed',
  'rental_reminder',
  'rental_cancelled',
  'rental_swapped',
  'rental_swapped_away',
  'rental_withdrawn',
  'rental_restored',
] as const;

export const depositKeptSchema = z.object({
  amountOre: oreSchema.min(1),
  reason: z.string().trim().min(1).max(MAX_DEPOSIT_REASON_LENGTH),
});
export type DepositKept = z.infer<typeof depositKeptSchema>;

/** The fields of a booking that are particular to a rental. Its tariff has the deposit for one vehicle. */
export const rentalFields = {
  dropoff: z.null(),
  scheduledFor: instantSchema,
  /** Extensions included. */
  rentalHours: z.int(),
  /** When the vehicle is due back. */
  endsAt: instantSchema,
  stationId: idSchema,
  vehicleId: idSchema,
  /** The number of vehicles. Only bikes can be more than one. */
  quantity: z.int().min(1).default(1),
  /** The bikes after the first, which `vehicleId` and `vehicle` describe. */
  extraVehicles: z.array(z.object({ id: idSchema, plateOrName: z.string() })).default([]),
  /** The host. */
  driverId: idSchema,
  /** What the rider declared. Null when the vehicle asks for no licence. */
  declaration: declarationSchema.nullable(),
  /** The hours in all of an extension whose time is reserved while the bank is asked. */
  extendingTo: z.int().nullable(),
  /** `waiting`: the previous renter is overdue. `over`: they came back after this rental's start. */
  delay: z.enum(['waiting', 'over']).nullable(),
  /** The operator has withdrawn its vehicle, station or host, and the pool has no replacement. */
  isWithdrawn: z.boolean().default(false),
  /** It was changed when cancelling already had a fee, which a later start does not remove. */
  keepsCancelFee: z.boolean().default(false),
  handOver: z.object({ at: instantSchema, checked: z.enum(['code', 'id']) }).nullable(),
  /** When the host recorded the return. Without a signal that is earlier than `endedAt`. */
  returnedAt: instantSchema.nullable().default(null),
  depositKept: depositKeptSchema.nullable(),
};

/** `users/{uid}/pickupCodes/{bookingId}`, kept apart from the booking, which the host can read. */
export const pickupCodeSchema = z.object({ code: z.string(), wrongTries: z.int() });
export type PickupCode = z.infer<typeof pickupCodeSchema>;

/** A code as a host types it, perhaps in pairs. */
export const typedCodeSchema = z
  .string()
  .max(PICKUP_CODE_LENGTH * 4)
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${PICKUP_CODE_LENGTH}}$`));
