import type { BookingState, Ride } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { finalFare } from '@domain/ride/finalFare';
import { canTransition } from '@domain/booking/transitions';
import { transitionBooking } from '../bookings/transition';
import { requireOwnedBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact, type TransactionContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { routeBy } from './pricing';
import { isAt, watchJob } from './watch';

const PROGRESS: BookingState[] = ['driver_arriving', 'arrived', 'in_progress', 'completed'];

function hasReached({ state }: Ride, step: BookingState): boolean {
  return (
    state === step || (PROGRESS.includes(step) && PROGRESS.indexOf(state) > PROGRESS.indexOf(step))
  );
}

/** A step that the ride has taken already, however long ago, changes nothing. */
async function takeStep(
  services: Services,
  caller: Caller,
  bookingId: string,
  step: BookingState,
  changes: (context: TransactionContext, ride: Ride) => Partial<Ride> = () => ({}),
): Promise<TransitionResult> {
  const { state } = await transact(services, async context => {
    const ride = await requireOwnedBooking(context, caller, 'driver', bookingId, 'ride');
    if (hasReached(ride, step)) return ride;
    if (!canTransition(ride, step, 'driver')) throw new CommandError('wrong_state');
    return transitionBooking(context, ride, step, 'driver', changes(context, ride));
  });
  return { state };
}

function reachedPickupAt(
  context: TransactionContext,
  ride: Ride,
  request: CommandRequest<'markArrived'>,
): number | null {
  if (isAt(ride.pickup, request.position)) return ride.reachedPickupAt ?? context.now;
  if (!request.confirmedFar) throw new CommandError('far_from_pickup');
  enqueue(context, watchJob(ride.id));
  return ride.reachedPickupAt;
}

export function markOnTheWay(
  services: Services,
  caller: Caller,
  { bookingId }: CommandRequest<'markOnTheWay'>,
): Promise<TransitionResult> {
  return takeStep(services, caller, bookingId, 'driver_arriving');
}

export function markArrived(
  services: Services,
  caller: Caller,
  request: CommandRequest<'markArrived'>,
): Promise<TransitionResult> {
  return takeStep(services, caller, request.bookingId, 'arrived', (context, ride) => ({
    reachedPickupAt: reachedPickupAt(context, ride, request),
  }));
}

export function startTrip(
  services: Services,
  caller: Caller,
  request: CommandRequest<'startTrip'>,
): Promise<TransitionResult> {
  return takeStep(services, caller, request.bookingId, 'in_progress', (context, ride) => ({
    reachedPickupAt: reachedPickupAt(context, ride, request),
    startedAt: context.now,
  }));
}

export async function completeTrip(
  services: Services,
  caller: Caller,
  { bookingId, track }: CommandRequest<'completeTrip'>,
): Promise<TransitionResult> {
  // Routing can take a while, so the fare is worked out before the booking is locked.
  const ride = await requireOwnedBooking(services, caller, 'driver', bookingId, 'ride');
  const fare = finalFare(
    ride,
    ride.state === 'in_progress' ? track : [],
    services.clock.now(),
    (from, to) =>
      routeBy(services.geo(), ride.tariff, from, to, { underWay: true })?.distanceM ?? null,
  );
  return takeStep(services, caller, bookingId, 'completed', () => fare);
}

export function cancelJob(
  services: Services,
  caller: Caller,
  { bookingId, reason }: CommandRequest<'cancelJob'>,
): Promise<TransitionResult> {
  return takeStep(services, caller, bookingId, 'cancelled_by_driver', () => ({
    cancelReason: reason,
  }));
}
