import { z } from 'zod';
import { fareLineSchema } from './fare';
import { idSchema, oreSchema } from '../shared/fields';
import { rentalCodeSchema, rideCodeSchema, serviceTypeSchema, vehicleSchema } from './fleet';
import { cancelReasonSchema } from './cancellation';
import { rideFields } from '../ride/booking';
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

/** A rental's host counts as its driver. */
export const PARTIES = ['rider', 'driver'] as const;
export type Party = (typeof PARTIES)[number];

/** Rider and driver see each other only through these. The phone goes an hour after the end. */
const partySchema = z.object({ name: z.string(), phone: z.string().nullable() });

export const cardSummarySchema = z.object({ brand: z.string(), last4: z.string() });

/** Rides and rentals together, for one rider. */
export const MAX_OPEN_BOOKINGS = 20;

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
  /** The card last authorised, or null where that was not recorded. */
  card: cardSummarySchema.nullable().default(null),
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
  vehicle: vehicleSchema
    .omit({ id: true, driverId: true, active: true, features: true })
    .nullable(),
  cancelReason: cancelReasonSchema.nullable(),
  receiptStatus: z.enum(['queued', 'sent', 'failed']).nullable(),
  /** The stars are stored only in `ratings/{id}`, because the driver can read the booking. */
  isRated: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  endedAt: instantSchema.nullable(),
};

export const rideSchema = z.object({
  ...sharedFields,
  ...rideFields,
  kind: z.literal('ride'),
  serviceCode: rideCodeSchema,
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

export function hasJustEnded(before: Booking, after: Booking): boolean {
  return hasEnded(after) && !hasEnded(before);
}

/** A ride from the start of its search until it ends. */
export function isLiveRide(booking: Booking): boolean {
  const waiting = booking.state === 'requested' || booking.state === 'scheduled';
  return booking.kind === 'ride' && !waiting && !hasEnded(booking);
}
