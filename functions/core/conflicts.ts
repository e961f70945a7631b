import { setTimeout } from 'node:timers/promises';
import { CommandError, type ErrorCode } from '@domain/errors';
import { alreadyExists } from './documents';

/** Each conflict means that another booking got a vehicle or driver, so they run out long before this. */
const MAX_TRIES = 20;
const BACKOFF_STEP_MS = 40;

/** What a plan was made from has changed since it was read. */
export class StalePlanError extends Error {}

export function isConflict(error: unknown): boolean {
  return error instanceof StalePlanError || alreadyExists(error);
}

/**
 * Repeats `action` while it loses a race for a slot or a driver's lock, and throws `exhaustedCode`
 * after `MAX_TRIES`. Those documents are created without being read, so contenders never wait on each
 * other's read locks: the commit fails at once for all but the first.
 */
export async function retryOnConflict<Result>(
  exhaustedCode: ErrorCode,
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
  throw new CommandError(exhaustedCode);
}
