import { hasEnded, type Booking, type Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import type { Span } from '@domain/rental/period';
import { extensionProblem, rentalFare } from '@domain/rental/terms';
import { HOUR, SECOND } from '@domain/shared/time';
import { requireOwnedBooking, updateBooking } from '../bookings/store';
import { isDriverActive } from '../fleet/fleet';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import type { TransactionContext, WriteContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { addHolds } from '../payments/addHolds';
import { vehicleAtStation } from './fleet';
import { dropSlots, heldSpan, refuseIfTaken, takeSlots } from './slots';

function addedSpan(rental: Rental): Span {
  return { from: rental.endsAt, until: heldSpan(rental).until };
}

function applyExtension(context: TransactionContext, rental: Rental): Rental {
  const hours = rental.extendingTo;
  if (hours === null || hasEnded(rental)) throw new CommandError('wrong_state');
  const { totalOre, lines } = rentalFare(rental.tariff, hours);
  enqueue(context, { kind: 'watchRental', bookingId: rental.id });
  return updateBooking(context, rental, {
    extendingTo: null,
    rentalHours: hours,
    endsAt: heldSpan(rental).until,
    estDurationS: (hours * HOUR) / SECOND,
    quoteOre: totalOre,
    fareLines: lines,
  });
}

/** Gives back the time of an extension that the bank did not cover. */
export function dropExtension(context: WriteContext, rental: Booking): void {
  if (rental.kind !== 'rental' || rental.extendingTo === null) return;
  // An ended rental has freed that time already, and it may be another's by now.
  if (!hasEnded(rental)) dropSlots(context, rental, addedSpan(rental));
  updateBooking(context, rental, { extendingTo: null });
}

export async function extendRental(
  services: Services,
  caller: Caller,
  { bookingId, hours }: CommandRequest<'extendRental'>,
): Promise<null> {
  const booking = await requireOwnedBooking(services, caller, 'rider', bookingId, 'rental');
  const { station } = await vehicleAtStation(services, booking);
  if (!(await isDriverActive(services, booking.driverId)))
    throw new CommandError('vehicle_inactive');
  await addHolds<Rental>(services, {
    bookingId,
    intent: { kind: 'extend', hours },
    reserve(context, rental) {
      if (hasEnded(rental)) throw new CommandError('wrong_state');
      const problem = extensionProblem(rental, hours, station.openingHours, context.now);
      if (problem) throw new CommandError(problem);
      if (hours <= rental.rentalHours) return null;

      takeSlots(context, rental, addedSpan(updateBooking(context, rental, { extendingTo: hours })));
      const amountOre = rentalFare(rental.tariff, hours - rental.rentalHours).totalOre;
      return { cover: [{ purpose: 'price', amountOre }] };
    },
    promote: applyExtension,
  }).catch(refuseIfTaken);
  return null;
}
