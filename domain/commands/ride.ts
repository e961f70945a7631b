import { z } from 'zod';
import { idSchema, oreSchema } from '../shared/fields';
import { rideCodeSchema } from '../booking/fleet';
import { pointSchema } from '../shared/geometry';
import { languageSchema } from '../shared/language';
import { stopSchema, type FoundPlace, type LocatedPoint } from '../shared/places';
import type { RideOption } from '../ride/quote';
import { instantSchema } from '../shared/time';
import { DRIVER_CANCEL_REASONS } from '../ride/booking';
import type { TransitionResult } from './booking';
import { command } from './define';

export const MAX_SEARCH_LENGTH = 120;
export const MAX_NOTE_LENGTH = 200;
export const MAX_TRACK_POINTS = 10_000;

const booking = z.object({ bookingId: idSchema });
const trip = z.object({ pickup: stopSchema, dropoff: stopSchema });
/** Far from the pickup these are refused with `far_from_pickup`, until sent with `confirmedFar`. */
const atPickup = booking.extend({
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
  quoteRide: command<{ options: RideOption[] }>()(trip),
  confirmRide: command<TransitionResult>()(
    trip.extend({
      bookingId: idSchema,
      serviceCode: rideCodeSchema,
      scheduledFor: instantSchema.nullable(),
      note: z.string().trim().max(MAX_NOTE_LENGTH),
      paymentMethodId: idSchema,
      seenPriceOre: oreSchema,
    }),
  ),
  cancelRide: command<TransitionResult>()(booking.extend({ seenFeeOre: oreSchema })),

  acceptOffer: command<TransitionResult>()(z.object({ offerId: idSchema })),
  declineOffer: command()(z.object({ offerId: idSchema })),
  markOnTheWay: command<TransitionResult>()(booking),
  markArrived: command<TransitionResult>()(atPickup),
  startTrip: command<TransitionResult>()(atPickup),
  completeTrip: command<TransitionResult>()(
    booking.extend({
      track: z.array(pointSchema.extend({ at: instantSchema })).max(MAX_TRACK_POINTS),
    }),
  ),
  cancelJob: command<TransitionResult>()(booking.extend({ reason: z.enum(DRIVER_CANCEL_REASONS) })),
};
