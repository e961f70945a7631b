import { randomUUID } from 'node:crypto';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { Services } from '../core/services';
import type { Work } from '../core/transact';

export interface Job {
  /** A key of some subject's `jobs`. */
  kind: string;
  bookingId: string;
  /** Tells apart jobs of one kind for one booking. */
  detail?: string;
}

/** `jobs/{id}` */
export interface StoredJob extends Job {
  dueAt: number;
  /** Runs begun since it last succeeded or was enqueued. */
  tries: number;
  /** New at each enqueue, so that a runner can tell that more was asked of it meanwhile. */
  stamp: string;
  leasedUntil?: number;
}

/**
 * May run twice, early or late, so it acts on what it reads. It resolves to the time at which it
 * wants to run again, if any, and rejects to be retried. `tries` is 1 on the first try.
 */
export type JobHandler = (
  services: Services,
  job: Job & { tries: number },
) => Promise<number | void>;

export function jobsIn(db: Firestore): CollectionReference {
  return db.collection('jobs');
}

export function jobId({ kind, bookingId, detail }: Job): string {
  return `${kind}:${detail ?? ''}:${bookingId}`;
}

/** Writes a job, or moves it if it is there already. A run in progress keeps its lease. */
export function enqueue(work: Work, job: Job, dueAt: number = work.now): void {
  const stored: StoredJob = { ...job, dueAt, tries: 0, stamp: randomUUID() };
  work.tx.set(jobsIn(work.db).doc(jobId(job)), stored, { merge: true });
  work.wakeUps.set(jobId(job), dueAt);
}
