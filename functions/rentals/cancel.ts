import type { Rental } from '@domain/booking/booking';
import type { Actor } from '@domain/booking/transitions';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { calculateRentalCancelFeeOre, noShowFrom } from '@domain/rental/terms';
import { buildCancellationLines, waiveFeeIfWithdrawn } from '../bookings/cancellationFee';
import { transitionBooking } from '../bookings/transition';
import { requireOwnedBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact, type TransactionContext } from '../core/transact';
import { getDelay, isInService } from './readiness';
import { listStationRentals } from './store';

/** Looks for itself whether the vehicle is overdue or withdrawn, so that a late job never costs a fee. */
export async function getCurrentCancelFeeOre(
  context: TransactionContext,
  rental: Rental,
): Promise<number> {
  const { now } = context;
  if (rental.state !== 'confirmed' || calculateRentalCancelFeeOre(rental, now) === 0) return 0;
  const [out, isOffered] = await Promise.all([
    listStationRentals(context, rental.stationId, 'active'),
    isInService(context, rental),
  ]);
  const current = { ...rental, delay: getDelay(rental, out, now), isWithdrawn: !isOffered };
  return waiveFeeIfWithdrawn(context, rental, calculateRentalCancelFeeOre(current, now));
}

/** A rental that was already cancelled for another reason refuses, so that nobody is told a wrong one. */
function cancelWithReason(
  context: TransactionContext,
  rental: Rental,
  state: 'cancelled_by_rider' | 'cancelled_by_driver',
  actor: Actor,
  changes: Pick<Rental, 'cancelReason' | 'fareLines'>,
): TransitionResult {
  if (rental.state === state && rental.cancelReason !== changes.cancelReason) {
    throw new CommandError('wrong_state');
  }
  return { state: transitionBooking(context, rental, state, actor, changes).state };
}

export function cancelRental(
  services: Services,
  caller: Caller,
  { bookingId, seenFeeOre }: CommandRequest<'cancelRental'>,
): Promise<TransitionResult> {
  return transact(services, async context => {
    const rental = await requireOwnedBooking(context, caller, 'rider', bookingId, 'rental');
    const feeOre = await getCurrentCancelFeeOre(context, rental);
    if (feeOre > seenFeeOre) throw new CommandError('fee_changed', feeOre);
    return cancelWithReason(context, rental, 'cancelled_by_rider', 'rider', {
      cancelReason: null,
      fareLines: buildCancellationLines(feeOre),
    });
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
    return cancelWithReason(context, rental, 'cancelled_by_rider', 'driver', {
      cancelReason: 'no_show',
      fareLines: buildCancellationLines(await getCurrentCancelFeeOre(context, rental)),
    });
  });
}

export function cancelHosting(
  services: Services,
  caller: Caller,
  { bookingId, reason }: CommandRequest<'cancelHosting'>,
): Promise<TransitionResult> {
  return transact(services, async context => {
    const rental = await requireOwnedBooking(context, caller, 'driver', bookingId, 'rental');
    return cancelWithReason(context, rental, 'cancelled_by_driver', 'driver', {
      cancelReason: reason,
      fareLines: [],
    });
  });
}
