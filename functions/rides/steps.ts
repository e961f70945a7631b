import type { BookingState, Ride } from '@domain/booking/booking';
import { canTransition } from '@domain/booking/transitions';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { isAtWaypoint, isSameWaypoint } from '@domain/ride/stops';
import { requireOwnedBooking, updateBooking } from '../bookings/store';
import { transitionBooking } from '../bookings/transition';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { transact, type WriteContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { watchJob } from './watch';

const STEPS = ['driver_arriving', 'arrived', 'in_progress', 'completed'] as const;
type Step = (typeof STEPS)[number];

function hasReached(state: BookingState, step: Step): boolean {
  return STEPS.slice(STEPS.indexOf(step)).some(reached => reached === state);
}

/** The driver's own time for a step, kept between the ride's previous step and the server's clock. */
export function clampStepTime(ride: Ride, at: number | undefined, now: number): number {
  const earlierTimes = [ride.approach?.acceptedAt, ride.reachedPickupAt, ride.startedAt];
  return Math.min(now, Math.max(at ?? now, ...earlierTimes.map(time => time ?? 0)));
}

/** A step that the ride has taken already, however long ago, changes nothing. */
export async function takeStep(
  services: Services,
  caller: Caller,
  bookingId: string,
  step: Step,
  buildChanges: (context: WriteContext, ride: Ride) => Partial<Ride> = () => ({}),
): Promise<TransitionResult> {
  try {
    const { state } = await transact(services, async context => {
      const ride = await requireOwnedBooking(context, caller, 'driver', bookingId, 'ride');
      if (hasReached(ride.state, step)) return ride;
      if (!canTransition(ride, step, 'driver')) throw new CommandError('wrong_state');
      return transitionBooking(context, ride, step, 'driver', buildChanges(context, ride));
    });
    return { state };
  } catch (error) {
    // The app drops a refused step, so this is the only record of a trip driven with no signal.
    if (error instanceof CommandError) {
      services.log.warn(
        `The step ${step} of booking ${bookingId} by driver ${caller.uid} was refused: ${error.code}.`,
      );
    }
    throw error;
  }
}

function getPickupArrivalTime(
  context: WriteContext,
  ride: Ride,
  { at, position, confirmedFar }: CommandRequest<'markArrived' | 'startTrip'>,
): number | null {
  if (isAtWaypoint(ride.pickup, position)) {
    return ride.reachedPickupAt ?? clampStepTime(ride, at, context.now);
  }
  if (!confirmedFar) throw new CommandError('far_from_pickup');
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
    reachedPickupAt: getPickupArrivalTime(context, ride, request),
  }));
}

export function startTrip(
  services: Services,
  caller: Caller,
  request: CommandRequest<'startTrip'>,
): Promise<TransitionResult> {
  return takeStep(services, caller, request.bookingId, 'in_progress', (context, ride) => ({
    reachedPickupAt: getPickupArrivalTime(context, ride, request),
    startedAt: clampStepTime(ride, request.at, context.now),
  }));
}

export async function passStop(
  services: Services,
  caller: Caller,
  { bookingId, stopIndex, stop }: CommandRequest<'passStop'>,
): Promise<null> {
  await transact(services, async context => {
    const ride = await requireOwnedBooking(context, caller, 'driver', bookingId, 'ride');
    if (stopIndex < ride.passedStopCount || !isSameWaypoint(stop, ride.stops[stopIndex])) return;
    if (ride.state !== 'in_progress') throw new CommandError('wrong_state');
    updateBooking(context, ride, { passedStopCount: stopIndex + 1 });
  });
  return null;
}
