import { randomUUID } from 'node:crypto';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { jobSchema, type Job } from '@domain/jobs';
import type { WriteContext } from '../core/transact';

/** The runner's fields of `jobs/{id}`, stored beside the job's kind and payload. */
export const jobStateSchema = z.object({
  dueAt: z.number(),
  /** Runs begun since it last succeeded or was enqueued. */
  tries: z.int(),
  /** New at each enqueue, so that a runner can tell that more was asked of it meanwhile. */
  stamp: z.string(),
  leasedUntil: z.number().default(0),
});
export type JobState = z.infer<typeof jobStateSchema>;

export function getJobCollection(db: Firestore): CollectionReference {
  return db.collection('jobs');
}

/** Equal for jobs of the same kind and payload, so that enqueueing one twice stores it once. */
export function getJobId(job: Job): string {
  // Parsing puts the payload's fields in the schema's order.
  const { kind, bookingId = '', ...payload }: Record<string, unknown> = jobSchema.parse(job);
  return `${kind}:${encodeURIComponent(Object.values(payload).join('-'))}:${bookingId}`;
}

/** Writes a job with no wake-up. The sweep runs it within a minute of `dueAt`. */
export function enqueueForSweep({ db, tx }: WriteContext, job: Job, dueAt: number): void {
  const fields = { ...job, dueAt, tries: 0, stamp: randomUUID() };
  tx.set(getJobCollection(db).doc(getJobId(job)), fields, { merge: true });
}

/** Writes a job, or reschedules it if it is there already. A run in progress keeps its lease. */
export function enqueue(context: WriteContext, job: Job, dueAt: number = context.now): void {
  enqueueForSweep(context, job, dueAt);
  context.wakeUps.set(getJobId(job), dueAt);
}
