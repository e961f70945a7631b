import { z } from 'zod';
import { fareLineSchema } from './fare';
import { idSchema, oreSchema } from '../shared/fields';
import { rentalCodeSchema, rideCodeSchema, serviceTypeSchema, vehicleSchema } from './fleet';
import { offerSchema } from '../ride/offer';
import { stopSchema } from '../shared/places';
import { rentalFields } from '../rental/booking';
import { instantSchema } from '../shared/time';

export const OPEN_STATES = [
  'requested',
  'scheduled',
  'searching',
  'accepted',
  'driver_arriving',
  'arrived',
  'in_progress',
  'confirmed',
  'active',
] as const;
export const ENDED_STATES = [
  'completed',
  'cancelled_by_rider',
  'cancelled_by_driver',
  'no_driver',
] as const;
const stateSchema = z.enum([...OPEN_STATES, ...ENDED_STATES]);
export type BookingState = z.infer<typeof stateSchema>;

/** Rider and driver see each other only through these. The phone goes an hour after the end. */
const partySchema = z.object({ name: z.string(), phone: z.string().nullable() });

const sharedFields = {
  id: idSchema,
  riderId: idSchema,
  state: stateSchema,
  pickup: stopSchema,
  estDistanceM: z.int(),
  estDurationS: z.int(),
  /** The tariff as it stood at Confirm. */
  tariff: serviceTypeSchema,
  quoteOre: oreSchema,
  /** What the booking came to, a fee included. Null until it ends. */
  finalOre: oreSchema.nullable(),
  /** They add up to `finalOre` once that is set, and to `quoteOre` before. */
  fareLines: z.array(fareLineSchema),
  paymentMethodId: idSchema,
  /** The vendor's id of the hold for the price. Empty while `requested`. */
  paymentIntentId: z.string(),
  /** `needs_card`: a hold could not be renewed. `due`: the rider must settle `dueOre`. */
  paymentStatus: z.enum(['pending', 'held', 'needs_card', 'settling', 'due', 'paid', 'released']),
  dueOre: oreSchema,
  driverId: idSchema.nullable(),
  /** The driver or host who may read the booking, until an hour after it ends. */
  visibleToDriver: idSchema.nullable(),
  vehicleId: idSchema.nullable(),
  rider: partySchema,
  /** A null rating shows as "New". */
  driver: partySchema.extend({ photoUrl: z.string(), rating: z.number().nullable() }).nullable(),
  vehicle: vehicleSchema.omit({ id: true, driverId: true, active: true }).nullable(),
  /** A code that the app translates. */
  cancelReason: z.string().nullable(),
  receiptStatus: z.enum(['queued', 'sent', 'failed']).nullable(),
  /** The stars are stored only in `ratings/{id}`, because the driver can read the booking. */
  isRated: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  endedAt: instantSchema.nullable(),
};

const rideSchema = z.object({
  ...sharedFields,
  kind: z.literal('ride'),
  serviceCode: rideCodeSchema,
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
});

export const rentalSchema = z.object({
  ...sharedFields,
  ...rentalFields,
  kind: z.literal('rental'),
  serviceCode: rentalCodeSchema,
  driver: sharedFields.driver.unwrap(),
  vehicle: sharedFields.vehicle.unwrap(),
});

/** `bookings/{id}` */
export const bookingSchema = z.discriminatedUnion('kind', [rideSchema, rentalSchema]);
export type Booking = z.infer<typeof bookingSchema>;
export type Ride = z.infer<typeof rideSchema>;
export type Rental = z.infer<typeof rentalSchema>;

export function hasEnded({ state }: Pick<Booking, 'state'>): boolean {
  return ENDED_STATES.some(ended => ended === state);
}

/** A ride from the start of its search until it ends. */
export function isLiveRide(booking: Booking): boolean {
  const waiting = booking.state === 'requested' || booking.state === 'scheduled';
  return booking.kind === 'ride' && !waiting && !hasEnded(booking);
}
