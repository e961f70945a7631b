import type { Job } from '@domain/jobs';
import type { Services } from '../core/services';
import { getJobId } from './job';

export type RunningJob = Job & { tries: number };

/** The first try and three retries, which the job runner spaces further and further apart. */
const DEFAULT_MAX_TRIES = 4;

/** Resolves to whether a job's message went out. Before the last try, a failure rejects instead. */
export async function sendWithRetries(
  { log }: Services,
  job: RunningJob,
  send: () => Promise<void>,
  maxTries: number = DEFAULT_MAX_TRIES,
): Promise<boolean> {
  try {
    await send();
    return true;
  } catch (error) {
    if (job.tries < maxTries) throw error;
    log.warn(`Gave up on job ${getJobId(job)}.`, error);
    return false;
  }
}
