import { rideCancellation } from '@domain/ride/cancellation';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { buildCancellationLines, waiveFeeIfWithdrawn } from '../bookings/cancellationFee';
import { transitionBooking } from '../bookings/transition';
import { requireOwnedBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact } from '../core/transact';
import { lastPosition } from './positions';

export async function cancelRide(
  services: Services,
  caller: Caller,
  { bookingId, seenFeeOre }: CommandRequest<'cancelRide'>,
): Promise<TransitionResult> {
  const { state } = await transact(services, async context => {
    const ride = await requireOwnedBooking(context, caller, 'rider', bookingId, 'ride');
    if (ride.state === 'cancelled_by_rider') return ride;

    const position = await lastPosition(services, ride.driverId);
    const terms = rideCancellation(ride, position?.updatedAt ?? null, context.now);
    if (!terms.allowed) throw new CommandError('wrong_state');
    const feeOre = await waiveFeeIfWithdrawn(context, ride, terms.feeOre);
    if (feeOre > seenFeeOre) throw new CommandError('fee_changed', feeOre);
    return transitionBooking(context, ride, 'cancelled_by_rider', 'rider', {
      fareLines: buildCancellationLines(feeOre),
    });
  });
  return { state };
}
