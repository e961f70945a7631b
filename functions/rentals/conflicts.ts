import { setTimeout } from 'node:timers/promises';
import { CommandError } from '@domain/errors';
import { alreadyExists } from '../core/documents';

/** Each conflict means that another rider's commit succeeded, so a pool fills long before this. */
const MAX_TRIES = 20;
const BACKOFF_STEP_MS = 40;

/** What a plan was made from has changed since it was read. */
export class StalePlanError extends Error {}

export function isConflict(error: unknown): boolean {
  return error instanceof StalePlanError || alreadyExists(error);
}

/** Repeats `action`, which plans and takes slots, while it loses a race for them. */
export async function retryOnConflict<Result>(
  action: (isRetry: boolean) => Promise<Result>,
): Promise<Result> {
  for (let tryIndex = 0; tryIndex < MAX_TRIES; tryIndex++) {
    try {
      return await action(tryIndex > 0);
    } catch (error) {
      if (!isConflict(error)) throw error;
    }
    await setTimeout(Math.random() * BACKOFF_STEP_MS * tryIndex);
  }
  throw new CommandError('time_taken');
}
