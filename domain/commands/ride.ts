import { z } from 'zod';
import { idSchema, oreSchema } from '../shared/fields';
import { rideCodeSchema, VEHICLE_FEATURES, vehicleFeatureSchema } from '../booking/fleet';
import { pointSchema } from '../shared/geometry';
import { languageSchema } from '../shared/language';
import { stopSchema, type FoundPlace, type LocatedPoint } from '../shared/places';
import type { RideOption } from '../ride/quote';
import { instantSchema } from '../shared/time';
import { DETOUR_REASONS, DRIVER_CANCEL_REASONS } from '../ride/booking';
import { MAX_PASSENGERS, normalizeNeeds } from '../ride/party';
import type { Preorder } from '../ride/reservation';
import { MAX_STOPS } from '../ride/stops';
import type { TransitionResult } from './booking';
import { command } from './define';

/** Long enough for a pasted map link. */
export const MAX_SEARCH_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 200;
export const MAX_TRACK_POINTS = 10_000;

const booking = z.object({ bookingId: idSchema });
const stops = z.array(stopSchema).max(MAX_STOPS);
const trip = z.object({
  pickup: stopSchema,
  stops: stops.default([]),
  dropoff: stopSchema,
  passengers: z.int().min(1).max(MAX_PASSENGERS).default(1),
  needs: z
    .array(vehicleFeatureSchema)
    .max(VEHICLE_FEATURES.length)
    .default([])
    .transform(normalizeNeeds),
});
/** What is left out stays as booked. Stops already passed stay, whether or not `stops` has them. */
const change = booking.extend({
  stops: stops.optional(),
  dropoff: stopSchema.optional(),
  scheduledFor: instantSchema.nullish(),
});
/** `at` is when the driver tapped, by the server's clock. By default, when the command arrives. */
const step = booking.extend({ at: instantSchema.optional() });
/** Far from the pickup these are refused with `far_from_pickup`, until sent with `confirmedFar`. */
const atPickup = step.extend({
  position: pointSchema,
  confirmedFar: z.boolean().default(false),
});

export const rideCommands = {
  searchPlaces: command<{ places: FoundPlace[] }>()(
    z.object({
      text: z.string().max(MAX_SEARCH_LENGTH),
      near: pointSchema.nullable(),
      language: languageSchema,
    }),
  ),
  locatePoint: command<LocatedPoint>()(z.object({ point: pointSchema, language: languageSchema })),
  /** With `bookingId`, it prices a change to that ride, and answers with its service alone. */
  quoteRide: command<{ options: RideOption[] }>()(
    z.union([
      trip.extend({
        bookingId: z.null().optional(),
        scheduledFor: instantSchema.nullable().default(null),
      }),
      change,
    ]),
  ),
  confirmRide: command<TransitionResult>()(
    trip.extend({
      bookingId: idSchema,
      serviceCode: rideCodeSchema,
      scheduledFor: instantSchema.nullable(),
      note: z.string().trim().max(MAX_NOTE_LENGTH),
      paymentMethodId: idSchema,
      seenPriceOre: oreSchema,
      /** The rider's answer to `duplicate_ride`. */
      anotherVehicle: z.boolean().default(false),
    }),
  ),
  changeRide: command<TransitionResult>()(change.extend({ seenPriceOre: oreSchema })),
  cancelRide: command<TransitionResult>()(booking.extend({ seenFeeOre: oreSchema })),

  /** Without `position`, the open rides are those near the driver's last shared position. */
  listPreorders: command<{ open: Preorder[]; reserved: Preorder[] }>()(
    z.object({ position: pointSchema.nullish() }),
  ),
  reserveRide: command()(booking.extend({ vehicleId: idSchema })),
  releaseRide: command()(booking),
  acceptOffer: command<TransitionResult>()(z.object({ offerId: idSchema })),
  declineOffer: command()(z.object({ offerId: idSchema })),
  markOnTheWay: command<TransitionResult>()(booking),
  markArrived: command<TransitionResult>()(atPickup),
  startTrip: command<TransitionResult>()(atPickup),
  /** Does nothing if the rider has since changed the stop at `stopIndex` from `stop`. */
  passStop: command()(
    booking.extend({ stopIndex: z.int().min(0).lt(MAX_STOPS), stop: pointSchema }),
  ),
  completeTrip: command<TransitionResult>()(
    step.extend({
      position: pointSchema.nullish(),
      detourReason: z.enum(DETOUR_REASONS).nullish(),
      track: z.array(pointSchema.extend({ at: instantSchema })).max(MAX_TRACK_POINTS),
    }),
  ),
  cancelJob: command<TransitionResult>()(booking.extend({ reason: z.enum(DRIVER_CANCEL_REASONS) })),
};
