import type { BookingState, Ride } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { Moved } from '@domain/commands/ride';
import { CommandError } from '@domain/errors';
import { finalFare } from '@domain/ride/finalFare';
import { canTransition } from '@domain/booking/transitions';
import { move } from '../bookings/move';
import { ownBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/subject';
import { transact, type Work } from '../core/transact';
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
  changes: (work: Work, ride: Ride) => Partial<Ride> = () => ({}),
): Promise<Moved> {
  const { state } = await transact(services, async work => {
    const ride = await ownBooking(work, caller, 'driver', bookingId, 'ride');
    if (hasReached(ride, step)) return ride;
    if (!canTransition(ride, step, 'driver')) throw new CommandError('wrong_state');
    return move(work, ride, step, 'driver', changes(work, ride));
  });
  return { state };
}

function reachedPickupAt(
  work: Work,
  ride: Ride,
  request: CommandRequest<'markArrived'>,
): number | null {
  if (isAt(ride.pickup, request.position)) return ride.reachedPickupAt ?? work.now;
  if (!request.confirmedFar) throw new CommandError('far_from_pickup');
  enqueue(work, watchJob(ride.id));
  return ride.reachedPickupAt;
}

export function markOnTheWay(
  services: Services,
  caller: Caller,
  { bookingId }: CommandRequest<'markOnTheWay'>,
): Promise<Moved> {
  return takeStep(services, caller, bookingId, 'driver_arriving');
}

export function markArrived(
  services: Services,
  caller: Caller,
  request: CommandRequest<'markArrived'>,
): Promise<Moved> {
  return takeStep(services, caller, request.bookingId, 'arrived', (work, ride) => ({
    reachedPickupAt: reachedPickupAt(work, ride, request),
  }));
}

export function startTrip(
  services: Services,
  caller: Caller,
  request: CommandRequest<'startTrip'>,
): Promise<Moved> {
  return takeStep(services, caller, request.bookingId, 'in_progress', (work, ride) => ({
    reachedPickupAt: reachedPickupAt(work, ride, request),
    startedAt: work.now,
  }));
}

export async function completeTrip(
  services: Services,
  caller: Caller,
  { bookingId, track }: CommandRequest<'completeTrip'>,
): Promise<Moved> {
  // Routing can take a while, so the fare is worked out before the booking is locked.
  const ride = await ownBooking(services, caller, 'driver', bookingId, 'ride');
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
): Promise<Moved> {
  return takeStep(services, caller, bookingId, 'cancelled_by_driver', () => ({
    cancelReason: reason,
  }));
}
