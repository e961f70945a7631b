import { hasEnded, type Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import type { Span } from '@domain/rental/period';
import { extensionProblem, rentalFare } from '@domain/rental/terms';
import { HOUR, SECOND } from '@domain/shared/time';
import { ownBooking, updateBooking } from '../bookings/store';
import { isDriverActive } from '../core/fleet';
import type { Services } from '../core/services';
import type { Caller } from '../core/subject';
import type { Work } from '../core/transact';
import { enqueue } from '../jobs/job';
import { addHolds } from '../payments/addHolds';
import { vehicleAtStation } from './fleet';
import { dropSlots, heldSpan, refuseIfTaken, takeSlots } from './slots';

function addedSpan(rental: Rental): Span {
  return { from: rental.endsAt, until: heldSpan(rental).until };
}

function applyExtension(work: Work, rental: Rental): Rental {
  const hours = rental.extendingTo;
  if (hours === null || hasEnded(rental)) throw new CommandError('wrong_state');
  const { totalOre, lines } = rentalFare(rental.tariff, hours);
  enqueue(work, { kind: 'watchRental', bookingId: rental.id });
  return updateBooking(work, rental, {
    extendingTo: null,
    rentalHours: hours,
    endsAt: heldSpan(rental).until,
    estDurationS: (hours * HOUR) / SECOND,
    quoteOre: totalOre,
    fareLines: lines,
  });
}

/** Gives back the time of an extension that the bank did not cover. */
export function dropExtension(work: Work, rental: Rental): void {
  if (rental.extendingTo === null) return;
  // An ended rental has freed that time already, and it may be another's by now.
  if (!hasEnded(rental)) dropSlots(work, rental, addedSpan(rental));
  updateBooking(work, rental, { extendingTo: null });
}

export async function extendRental(
  services: Services,
  caller: Caller,
  { bookingId, hours }: CommandRequest<'extendRental'>,
): Promise<null> {
  const booking = await ownBooking(services, caller, 'rider', bookingId, 'rental');
  const { station } = await vehicleAtStation(services, booking);
  if (!(await isDriverActive(services, booking.driverId)))
    throw new CommandError('vehicle_inactive');
  await addHolds<Rental>(services, {
    bookingId,
    intent: `extend:${hours}`,
    reserve(work, rental) {
      if (hasEnded(rental)) throw new CommandError('wrong_state');
      const problem = extensionProblem(rental, hours, station.openingHours, work.now);
      if (problem) throw new CommandError(problem);
      if (hours <= rental.rentalHours) return null;

      takeSlots(work, rental, addedSpan(updateBooking(work, rental, { extendingTo: hours })));
      const amountOre = rentalFare(rental.tariff, hours - rental.rentalHours).totalOre;
      return { cover: [{ purpose: 'price', amountOre }] };
    },
    promote: applyExtension,
  }).catch(refuseIfTaken);
  return null;
}
