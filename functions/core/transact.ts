import type { Transaction } from 'firebase-admin/firestore';
import { SECOND } from '@domain/shared/time';
import type { Services } from './services';

export const SCHEDULE_TIMEOUT_MS = 2 * SECOND;

/** A transaction that may already have written, after which Firestore allows no read. */
export interface WriteContext extends Pick<Services, 'db' | 'log' | 'registry'> {
  tx: Pick<Transaction, 'create' | 'set' | 'update' | 'delete'>;
  now: number;
  /** The due time of each job to wake once the transaction commits, by id. */
  wakeUps: Map<string, number>;
}

/** One attempt at a transaction. All reads must precede the first write. */
export interface TransactionContext extends WriteContext {
  tx: Transaction;
}

/** The services, or a `TransactionContext` to read inside its transaction. */
export type Source = Pick<Services, 'db'> & { tx?: Transaction };

/** The sweep runs a job whose wake-up failed, so a slow scheduler need not delay the reply. */
async function scheduleWakeUp(
  { scheduler, log }: Services,
  jobId: string,
  dueAt: number,
): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `The scheduler did not answer in ${SCHEDULE_TIMEOUT_MS} ms.`;
    timer = setTimeout(() => reject(new Error(message)), SCHEDULE_TIMEOUT_MS);
  });
  try {
    await Promise.race([scheduler.wake(jobId, dueAt), timeout]);
  } catch (error) {
    log.warn(`Job ${jobId} is left to the sweep.`, error);
  } finally {
    clearTimeout(timer);
  }
}

/** Runs `change` as one transaction, then schedules wake-ups for the jobs that it wrote. */
export async function transact<Result>(
  services: Services,
  change: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const { db, log, registry, clock } = services;
  const { result, wakeUps } = await db.runTransaction(async tx => {
    const context = { db, log, registry, tx, now: clock.now(), wakeUps: new Map<string, number>() };
    const changeResult = await change(context);
    await services.sessionCheck;
    return { result: changeResult, wakeUps: context.wakeUps };
  });
  await Promise.all([...wakeUps].map(([jobId, dueAt]) => scheduleWakeUp(services, jobId, dueAt)));
  return result;
}
