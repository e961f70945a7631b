import type { Ride } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { calculateFinalFare, type FinalFare } from '@domain/ride/finalFare';
import { DRIVEN_PATH_RETENTION_MS } from '@domain/ride/redaction';
import { findBooking, requireOwnedBooking, updateBooking } from '../bookings/store';
import type { Caller, JobHandler } from '../core/module';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { enqueue } from '../jobs/job';
import { findLastPosition } from './positions';
import { findRoute } from './routing';
import { clampStepTime, takeStep } from './steps';

export async function completeTrip(
  services: Services,
  caller: Caller,
  request: CommandRequest<'completeTrip'>,
): Promise<TransitionResult> {
  const { bookingId } = request;
  const [snapshot, position] = await Promise.all([
    requireOwnedBooking(services, caller, 'driver', bookingId, 'ride'),
    findLastPosition(services, caller.uid),
  ]);

  function settleRide(ride: Ride): FinalFare & Pick<Ride, 'completedAt'> {
    const completedAt = ride.completedAt ?? clampStepTime(ride, request.at, services.clock.now());
    const fare = calculateFinalFare(ride, request, {
      completedAt,
      sharedPosition: position && { ...position, at: position.updatedAt },
      findRoute: (from, to) => findRoute(services, ride.serviceCode, from, to, { underWay: true }),
    });
    return { ...fare, completedAt };
  }

  // Routing can take a while, so the fare is worked out before the booking is locked.
  const precomputed = settleRide(snapshot);
  const hasOtherReason = precomputed.fareChange?.detourReason !== snapshot.fareChange?.detourReason;
  if (snapshot.state === 'completed' && hasOtherReason) throw new CommandError('request_conflict');

  return takeStep(services, caller, bookingId, 'completed', (context, ride) => {
    const isCurrent = ride.state === snapshot.state && ride.changeCount === snapshot.changeCount;
    const settlement = isCurrent ? precomputed : settleRide(ride);
    if (settlement.drivenPath) {
      const deleteAt = context.now + DRIVEN_PATH_RETENTION_MS;
      enqueue(context, { kind: 'deleteDrivenPath', bookingId }, deleteAt);
    }
    return settlement;
  });
}

export const deleteDrivenPath: JobHandler<'deleteDrivenPath'> = (services, { bookingId }) =>
  transact(services, async context => {
    const ride = await findBooking(context, bookingId, 'ride');
    if (ride) updateBooking(context, ride, { drivenPath: null });
  });
