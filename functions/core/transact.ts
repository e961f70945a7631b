import type { Transaction } from 'firebase-admin/firestore';
import type { Services } from './services';

/** One try of a transaction. As Firestore requires, all reads come before the first write. */
export interface Work extends Pick<Services, 'db' | 'log' | 'subjects'> {
  tx: Transaction;
  now: number;
  /** The due time of each job written so far, by id. */
  wakeUps: Map<string, number>;
}

/** Runs `change` as one transaction, then arranges wake-ups for the jobs that it wrote. */
export async function transact<Result>(
  { db, log, subjects, clock, waker }: Services,
  change: (work: Work) => Promise<Result>,
): Promise<Result> {
  const { result, wakeUps } = await db.runTransaction(async tx => {
    const work: Work = { db, log, subjects, tx, now: clock.now(), wakeUps: new Map() };
    return { result: await change(work), wakeUps: work.wakeUps };
  });
  await Promise.all(
    [...wakeUps].map(([id, dueAt]) =>
      waker.wake(id, dueAt).catch(error => log.warn(`Job ${id} is left to the sweep.`, error)),
    ),
  );
  return result;
}
