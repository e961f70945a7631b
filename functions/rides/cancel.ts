import { rideCancellation } from '@domain/booking/cancellation';
import type { CommandRequest } from '@domain/commands';
import type { Moved } from '@domain/commands/ride';
import { CommandError } from '@domain/errors';
import { buildCancellationLines, waiveFeeIfWithdrawn } from '../bookings/cancellationFee';
import { move } from '../bookings/move';
import { ownBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/subject';
import { transact } from '../core/transact';
import { lastPosition } from './positions';

export async function cancelRide(
  services: Services,
  caller: Caller,
  { bookingId, seenFeeOre }: CommandRequest<'cancelRide'>,
): Promise<Moved> {
  const { state } = await transact(services, async work => {
    const ride = await ownBooking(work, caller, 'rider', bookingId, 'ride');
    if (ride.state === 'cancelled_by_rider') return ride;

    const position = await lastPosition(services, ride.driverId);
    const terms = rideCancellation(ride, position?.updatedAt ?? null, work.now);
    if (!terms.allowed) throw new CommandError('wrong_state');
    const feeOre = await waiveFeeIfWithdrawn(work, ride, terms.feeOre);
    if (feeOre > seenFeeOre) throw new CommandError('fee_changed', feeOre);
    return move(work, ride, 'cancelled_by_rider', 'rider', {
      fareLines: buildCancellationLines(feeOre),
    });
  });
  return { state };
}
