import { z } from 'zod';
import { accountJobs } from './account';
import { bookingJobs } from './booking';
import { migrateNoticeDetail, noticeJobs } from './notice';
import { rentalJobs } from './rental';
import { rideJobs } from './ride';

/** A payload holds ids, codes and numbers only, because it also makes up the job's id. */
export const jobSchema = z.discriminatedUnion('kind', [
  ...bookingJobs,
  ...rideJobs,
  ...rentalJobs,
  ...accountJobs,
  ...noticeJobs,
]);

type AnyJob = z.infer<typeof jobSchema>;
export type JobKind = AnyJob['kind'];
export type Job<Kind extends JobKind = JobKind> = Extract<AnyJob, { kind: Kind }>;

/** Reads the kind and payload of a `jobs/{id}` document. */
export function parseJob(fields: Record<string, unknown>): Job {
  return jobSchema.parse({ ...migrateNoticeDetail(fields.detail), ...fields });
}
