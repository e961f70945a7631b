import { z } from 'zod';
import { idSchema, oreSchema } from '../shared/fields';
import type { Listing } from '../rental/availability';
import { depositKeptSchema, HOST_CANCEL_REASONS, typedCodeSchema } from '../rental/booking';
import { declarationSchema } from '../rental/licence';
import { daySchema, instantSchema } from '../shared/time';
import { command } from './define';
import type { TransitionResult } from './booking';

const booking = z.object({ bookingId: idSchema });
/** Any number passes here, so that the rental rules can say what is wrong with it. */
const hours = z.number();

export const rentalCommands = {
  rentalAvailability: command<{ vehicles: Listing[] }>()(
    z.object({ stationId: idSchema, day: daySchema }),
  ),
  confirmRental: command<TransitionResult>()(
    booking.extend({
      stationId: idSchema,
      vehicleId: idSchema,
      start: instantSchema,
      hours,
      declaration: declarationSchema.nullable(),
      paymentMethodId: idSchema,
      seenPriceOre: oreSchema,
      seenDepositOre: oreSchema,
    }),
  ),
  cancelRental: command<TransitionResult>()(booking.extend({ seenFeeOre: oreSchema })),
  /** `hours` is the new length in all, so a repeat adds nothing. The booked tariff applies. */
  extendRental: command()(booking.extend({ hours })),
  /** For a rider whose vehicle is overdue with the previous renter. */
  swapRentalVehicle: command()(booking.extend({ vehicleId: idSchema })),

  handOverRental: command<TransitionResult>()(
    booking.extend({
      proof: z.union([
        z.object({ code: typedCodeSchema }),
        z.object({ idChecked: z.literal(true) }),
      ]),
      licenceChecked: z.boolean(),
    }),
  ),
  takeBackRental: command<TransitionResult>()(
    booking.extend({ lateHours: z.int().min(0), depositKept: depositKeptSchema.nullable() }),
  ),
  markNoShow: command<TransitionResult>()(booking),
  cancelHosting: command<TransitionResult>()(
    booking.extend({ reason: z.enum(HOST_CANCEL_REASONS) }),
  ),
};
