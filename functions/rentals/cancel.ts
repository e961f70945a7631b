import type { Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { noShowFrom, rentalCancelFeeOre } from '@domain/rental/terms';
import { buildCancellationLines, waiveFeeIfWithdrawn } from '../bookings/cancellationFee';
import { transitionBooking } from '../bookings/transition';
import { requireOwnedBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact, type TransactionContext } from '../core/transact';
import { currentDelay } from './delays';

/** Looks for itself whether the vehicle is overdue, so that a late job never costs a rider a fee. */
async function feeNow(context: TransactionContext, rental: Rental): Promise<number> {
  if (rental.state !== 'confirmed' || rentalCancelFeeOre(rental, context.now) === 0) return 0;
  const delay = await currentDelay(context, rental);
  return waiveFeeIfWithdrawn(
    context,
    rental,
    rentalCancelFeeOre({ ...rental, delay }, context.now),
  );
}

export function cancelRental(
  services: Services,
  caller: Caller,
  { bookingId, seenFeeOre }: CommandRequest<'cancelRental'>,
): Promise<TransitionResult> {
  return transact(services, async context => {
    const rental = await requireOwnedBooking(context, caller, 'rider', bookingId, 'rental');
    const feeOre = await feeNow(context, rental);
    if (feeOre > seenFeeOre) throw new CommandError('fee_changed', feeOre);
    const fareLines = buildCancellationLines(feeOre);
    return {
      state: transitionBooking(context, rental, 'cancelled_by_rider', 'rider', { fareLines }).state,
    };
  });
}

export function markNoShow(
  services: Services,
  caller: Caller,
  { bookingId }: CommandRequest<'markNoShow'>,
): Promise<TransitionResult> {
  return transact(services, async context => {
    const rental = await requireOwnedBooking(context, caller, 'driver', bookingId, 'rental');
    if (context.now < noShowFrom(rental)) throw new CommandError('too_early_for_no_show');
    const changes: Partial<Rental> = {
      cancelReason: 'no_show',
      fareLines: buildCancellationLines(await feeNow(context, rental)),
    };
    return {
      state: transitionBooking(context, rental, 'cancelled_by_rider', 'driver', changes).state,
    };
  });
}

export function cancelHosting(
  services: Services,
  caller: Caller,
  { bookingId, reason: cancelReason }: CommandRequest<'cancelHosting'>,
): Promise<TransitionResult> {
  return transact(services, async context => {
    const rental = await requireOwnedBooking(context, caller, 'driver', bookingId, 'rental');
    return {
      state: transitionBooking(context, rental, 'cancelled_by_driver', 'driver', { cancelReason })
        .state,
    };
  });
}
