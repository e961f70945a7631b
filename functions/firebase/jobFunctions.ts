import type { Functions } from 'firebase-admin/functions';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import { DAY } from '@domain/shared/time';
import type { Clock, JobScheduler } from '../core/services';
import { runJob, sweep } from '../jobs/runner';
import { getRunOptions, type Deployment } from './define';

/** Cloud Tasks refuses a task more than 30 days ahead. A job that far off is left to the sweep. */
const TASK_HORIZON_MS = 29 * DAY;

interface WakeUp {
  jobId: string;
}

export function createTaskScheduler(
  functions: Pick<Functions, 'taskQueue'>,
  region: string,
  clock: Clock,
): JobScheduler {
  // A bare function name would mean us-central1.
  const queue = functions.taskQueue<WakeUp>(`locations/${region}/functions/wakeJob`);
  return {
    async wake(jobId, dueAt) {
      const wait = dueAt - clock.now();
      if (wait > TASK_HORIZON_MS) return;
      // The task gets no id: a used one stays blocked for hours, and a job is woken many times.
      await queue.enqueue({ jobId }, wait > 0 ? { scheduleTime: new Date(dueAt) } : {});
    },
  };
}

export function defineJobFunctions(deployment: Deployment): {
  wakeJob: TaskQueueFunction<WakeUp>;
  sweepJobs: ScheduleFunction;
} {
  const options = getRunOptions(deployment, { geo: true });
  return {
    wakeJob: onTaskDispatched<WakeUp>(options, async ({ data }) => {
      await runJob(await deployment.services(), data.jobId);
    }),
    sweepJobs: onSchedule({ ...options, schedule: 'every 1 minutes' }, async () => {
      await sweep(await deployment.services());
    }),
  };
}
