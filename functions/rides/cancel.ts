import { randomUUID } from 'node:crypto';
import type { Ride } from '@domain/booking/booking';
import { canTransition } from '@domain/booking/transitions';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { getRiderAbsentTime, rideCancellation } from '@domain/ride/cancellation';
import { shouldReplaceRide } from '@domain/ride/replacement';
import { isAtWaypoint } from '@domain/ride/stops';
import { buildCancellationLines, waiveFeeIfWithdrawn } from '../bookings/cancellationFee';
import { requireOwnedBooking } from '../bookings/store';
import { transitionBooking } from '../bookings/transition';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { findLastPosition } from './positions';
import { isAwaitingReplacement, resolveReplacement } from './replacement';

/** Cancelling a ride whose driver has cancelled it cancels its replacement, booked or not. */
export async function cancelRide(
  services: Services,
  caller: Caller,
  { bookingId, seenFeeOre }: CommandRequest<'cancelRide'>,
): Promise<TransitionResult> {
  const { state } = await transact(services, async context => {
    let ride = await requireOwnedBooking(context, caller, 'rider', bookingId, 'ride');
    while (ride.replacement?.status === 'booked') {
      ride = await requireOwnedBooking(
        context,
        caller,
        'rider',
        ride.replacement.bookingId,
        'ride',
      );
    }
    if (isAwaitingReplacement(ride)) return resolveReplacement(context, ride, 'withdrawn');
    if (ride.state === 'cancelled_by_rider' || ride.replacement) return ride;

    const position = await findLastPosition(services, ride.driverId);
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

async function requireRiderAbsent(context: TransactionContext, ride: Ride): Promise<void> {
  const absentAt = getRiderAbsentTime(ride);
  const position = await findLastPosition(context, ride.driverId);
  const isSinceArrival = position && position.updatedAt > (ride.reachedPickupAt ?? 0);
  const hasLeft = isSinceArrival && !isAtWaypoint(ride.pickup, position);
  if (absentAt === null || hasLeft) throw new CommandError('not_at_pickup');
  if (context.now < absentAt) throw new CommandError('wait_not_over');
}

export async function cancelJob(
  services: Services,
  caller: Caller,
  { bookingId, reason }: CommandRequest<'cancelJob'>,
): Promise<TransitionResult> {
  const { state } = await transact(services, async context => {
    const ride = await requireOwnedBooking(context, caller, 'driver', bookingId, 'ride');
    if (ride.state === 'cancelled_by_driver') {
      if (ride.cancelReason === reason) return ride;
      throw new CommandError('request_conflict');
    }
    if (!canTransition(ride, 'cancelled_by_driver', 'driver'))
      throw new CommandError('wrong_state');
    if (reason === 'rider_absent') await requireRiderAbsent(context, ride);

    const isReplaced = shouldReplaceRide(ride, reason);
    if (isReplaced) enqueue(context, { kind: 'replaceRide', bookingId });
    return transitionBooking<Ride>(context, ride, 'cancelled_by_driver', 'driver', {
      cancelReason: reason,
      replacement: isReplaced ? { bookingId: randomUUID(), status: 'pending' } : null,
    });
  });
  return { state };
}
