import { z } from 'zod';
import type { Ride } from '@domain/booking/booking';
import { canTransition } from '@domain/booking/transitions';
import { rideCommands } from '@domain/commands/ride';
import { isAtWaypoint, isSameWaypoint } from '@domain/ride/stops';
import type { Stop } from '@domain/shared/places';

export const STEP_NAMES = ['markArrived', 'startTrip', 'passStop', 'completeTrip'] as const;
export type StepName = (typeof STEP_NAMES)[number];

/** A command that takes a job forward. Parsing drops the track. */
export const jobStepSchema = z.discriminatedUnion('name', [
  z.object({ name: z.enum(['markArrived', 'startTrip']), input: rideCommands.markArrived.input }),
  z.object({ name: z.literal('passStop'), input: rideCommands.passStop.input }),
  z.object({ name: z.literal('completeTrip'), input: z.object({ bookingId: z.string() }) }),
]);
export type JobStep = z.infer<typeof jobStepSchema>;

/** A ride as it will be once the server has the driver's steps. */
export interface LiveJob extends Ride {
  /** The driver has tapped Completed, and the server's copy has not ended yet. */
  isCompleting: boolean;
}

/** The job steps among `commands`. */
export function parseSteps(commands: readonly unknown[]): JobStep[] {
  return commands.flatMap(command => jobStepSchema.safeParse(command).data ?? []);
}

function applyStep(job: LiveJob, step: JobStep): LiveJob {
  if (step.input.bookingId !== job.id) return job;
  if (step.name === 'completeTrip') return { ...job, isCompleting: true };
  if (step.name === 'passStop') {
    const { stopIndex, stop } = step.input;
    if (!isSameWaypoint(stop, job.stops[stopIndex])) return job;
    return { ...job, passedStopCount: Math.max(job.passedStopCount, stopIndex + 1) };
  }

  const state = step.name === 'markArrived' ? 'arrived' : 'in_progress';
  if (!canTransition(job, state, 'driver')) return job;
  const { at = null, position } = step.input;
  const reachedPickupAt = job.reachedPickupAt ?? (isAtWaypoint(job.pickup, position) ? at : null);
  return { ...job, state, reachedPickupAt, startedAt: state === 'in_progress' ? at : null };
}

/** A step that `ride` already includes changes nothing. */
export function applySteps(ride: Ride, steps: readonly JobStep[]): LiveJob {
  return steps.reduce(applyStep, { ...ride, isCompleting: false });
}

export function getNextStepName({ state, stops, passedStopCount }: Ride): StepName {
  if (state === 'in_progress') return passedStopCount < stops.length ? 'passStop' : 'completeTrip';
  return state === 'arrived' ? 'startTrip' : 'markArrived';
}

/** Where the next step is taken. */
export function getNextWaypoint({ state, pickup, stops, passedStopCount, dropoff }: Ride): Stop {
  return state === 'in_progress' ? (stops[passedStopCount] ?? dropoff) : pickup;
}
