import type { Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { Moved } from '@domain/commands/ride';
import { CommandError } from '@domain/errors';
import { noShowFrom, rentalCancelFeeOre } from '@domain/rental/terms';
import { buildCancellationLines, waiveFeeIfWithdrawn } from '../bookings/cancellationFee';
import { move } from '../bookings/move';
import { ownBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/subject';
import { transact, type Work } from '../core/transact';
import { currentDelay } from './delays';

/** Looks for itself whether the vehicle is overdue, so that a late job never costs a rider a fee. */
async function feeNow(work: Work, rental: Rental): Promise<number> {
  if (rental.state !== 'confirmed' || rentalCancelFeeOre(rental, work.now) === 0) return 0;
  const delay = await currentDelay(work, rental);
  return waiveFeeIfWithdrawn(work, rental, rentalCancelFeeOre({ ...rental, delay }, work.now));
}

export function cancelRental(
  services: Services,
  caller: Caller,
  { bookingId, seenFeeOre }: CommandRequest<'cancelRental'>,
): Promise<Moved> {
  return transact(services, async work => {
    const rental = await ownBooking(work, caller, 'rider', bookingId, 'rental');
    const feeOre = await feeNow(work, rental);
    if (feeOre > seenFeeOre) throw new CommandError('fee_changed', feeOre);
    const fareLines = buildCancellationLines(feeOre);
    return { state: move(work, rental, 'cancelled_by_rider', 'rider', { fareLines }).state };
  });
}

export function markNoShow(
  services: Services,
  caller: Caller,
  { bookingId }: CommandRequest<'markNoShow'>,
): Promise<Moved> {
  return transact(services, async work => {
    const rental = await ownBooking(work, caller, 'driver', bookingId, 'rental');
    if (work.now < noShowFrom(rental)) throw new CommandError('too_early_for_no_show');
    const changes = {
      cancelReason: 'no_show',
      fareLines: buildCancellationLines(await feeNow(work, rental)),
    };
    return { state: move(work, rental, 'cancelled_by_rider', 'driver', changes).state };
  });
}

export function cancelHosting(
  services: Services,
  caller: Caller,
  { bookingId, reason: cancelReason }: CommandRequest<'cancelHosting'>,
): Promise<Moved> {
  return transact(services, async work => {
    const rental = await ownBooking(work, caller, 'driver', bookingId, 'rental');
    return { state: move(work, rental, 'cancelled_by_driver', 'driver', { cancelReason }).state };
  });
}
