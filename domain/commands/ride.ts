import { z } from 'zod';
import type { BookingState } from '../booking/booking';
import { idSchema, oreSchema } from '../shared/fields';
import { rideCodeSchema } from '../booking/fleet';
import { pointSchema } from '../shared/geometry';
import { languageSchema } from '../shared/language';
import { stopSchema, type FoundPlace, type LocatedPoint } from '../shared/places';
import type { RideOption } from '../ride/quote';
import { instantSchema } from '../shared/time';
import { command } from './define';

export const MAX_SEARCH_LENGTH = 120;
export const MAX_NOTE_LENGTH = 200;
export const MAX_TRACK_POINTS = 10_000;
export const DRIVER_CANCEL_REASONS = [
  'rider_absent',
  'vehicle_problem',
  'conditions',
  'other',
] as const;

const booking = z.object({ bookingId: idSchema });
const trip = z.object({ pickup: stopSchema, dropoff: stopSchema });
/** Far from the pickup these are refused with `far_from_pickup`, until sent with `confirmedFar`. */
const atPickup = booking.extend({
  position: pointSchema,
  confirmedFar: z.boolean().default(false),
});

export interface Moved {
  state: BookingState;
}

export const rideCommands = {
  /** Does nothing. Its reply, like every other, carries the server's time. */
  ping: command()(z.object({})),
  searchPlaces: command<{ places: FoundPlace[] }>()(
    z.object({
      text: z.string().max(MAX_SEARCH_LENGTH),
      near: pointSchema.nullable(),
      language: languageSchema,
    }),
  ),
  locatePoint: command<LocatedPoint>()(z.object({ point: pointSchema, language: languageSchema })),
  quoteRide: command<{ options: RideOption[] }>()(trip),
  confirmRide: command<Moved>()(
    trip.extend({
      bookingId: idSchema,
      serviceCode: rideCodeSchema,
      scheduledFor: instantSchema.nullable(),
      note: z.string().trim().max(MAX_NOTE_LENGTH),
      paymentMethodId: idSchema,
      seenPriceOre: oreSchema,
    }),
  ),
  cancelRide: command<Moved>()(booking.extend({ seenFeeOre: oreSchema })),
  /** Settles a payment due, or replaces a card whose hold could not be renewed. */
  payWithCard: command()(booking.extend({ paymentMethodId: idSchema })),

  acceptOffer: command<Moved>()(z.object({ offerId: idSchema })),
  declineOffer: command()(z.object({ offerId: idSchema })),
  markOnTheWay: command<Moved>()(booking),
  markArrived: command<Moved>()(atPickup),
  startTrip: command<Moved>()(atPickup),
  completeTrip: command<Moved>()(
    booking.extend({
      track: z.array(pointSchema.extend({ at: instantSchema })).max(MAX_TRACK_POINTS),
    }),
  ),
  cancelJob: command<Moved>()(booking.extend({ reason: z.enum(DRIVER_CANCEL_REASONS) })),
};
