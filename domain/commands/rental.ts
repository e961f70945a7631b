import { z } from 'zod';
import { idSchema, oreSchema } from '../shared/fields';
import type { Listing } from '../rental/availability';
import type { HostedVehicle } from '../rental/blocks';
import { depositKeptSchema, HOST_CANCEL_REASONS, typedCodeSchema } from '../rental/booking';
import { declarationSchema } from '../rental/licence';
import { daySchema, instantSchema } from '../shared/time';
import { command } from './define';
import type { TransitionResult } from './booking';

const booking = z.object({ bookingId: idSchema });
/** Any number passes here, so that the rental rules can say what is wrong with it. */
const hours = z.number();
/** More than a rider may have is refused with `too_many_bookings`. */
const quantity = z.int().min(1).max(100);
const block = z.object({ vehicleId: idSchema, from: instantSchema, until: instantSchema });

export const rentalCommands = {
  /** With `bookingId`, that rental of the caller's does not count as taken. */
  rentalAvailability: command<{ vehicles: Listing[] }>()(
    z.object({ stationId: idSchema, day: daySchema, bookingId: idSchema.optional() }),
  ),
  /** For bikes, `vehicleId` names any one of the identical ones. Both seen amounts are totals. */
  confirmRental: command<TransitionResult>()(
    booking.extend({
      stationId: idSchema,
      vehicleId: idSchema,
      start: instantSchema,
      hours,
      quantity: quantity.default(1),
      declaration: declarationSchema.nullable(),
      paymentMethodId: idSchema,
      seenPriceOre: oreSchema,
      seenDepositOre: oreSchema,
    }),
  ),
  /** Until hand-over. What is left out stays as it is. The booked tariff applies. */
  changeRental: command()(
    booking.extend({
      start: instantSchema.optional(),
      hours: hours.optional(),
      quantity: quantity.optional(),
      seenPriceOre: oreSchema,
      seenDepositOre: oreSchema.optional(),
    }),
  ),
  cancelRental: command<TransitionResult>()(booking.extend({ seenFeeOre: oreSchema })),
  /** `hours` is the new length in all, so a repeat adds nothing. The booked tariff applies. */
  extendRental: command()(booking.extend({ hours })),
  /** For a rider whose vehicle is withdrawn, or overdue with the previous renter. */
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
    booking.extend({
      lateHours: z.int().min(0),
      depositKept: depositKeptSchema.nullable(),
      /** When the host tapped, if the command waited for a signal. */
      returnedAt: instantSchema.optional(),
    }),
  ),
  markNoShow: command<TransitionResult>()(booking),
  cancelHosting: command<TransitionResult>()(
    booking.extend({ reason: z.enum(HOST_CANCEL_REASONS) }),
  ),
  listHostedVehicles: command<{ vehicles: HostedVehicle[] }>()(z.object({})),
  blockVehicle: command()(block),
  /** Lifts the block with exactly these times. */
  unblockVehicle: command()(block),
};
