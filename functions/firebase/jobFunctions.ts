import type { Functions } from 'firebase-admin/functions';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import { DAY } from '@domain/shared/time';
import type { Clock, JobWaker } from '../core/services';
import { runJob, sweep } from '../jobs/runner';
import { runOptions, type Host } from './define';

/** Cloud Tasks refuses a task more than 30 days ahead. A job that far off is left to the sweep. */
const TASK_HORIZON_MS = 29 * DAY;

interface WakeUp {
  jobId: string;
}

export function taskQueueWaker(
  functions: Pick<Functions, 'taskQueue'>,
  region: string,
  clock: Clock,
): JobWaker {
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

export function defineJobFunctions(host: Host): {
  wakeJob: TaskQueueFunction<WakeUp>;
  sweepJobs: ScheduleFunction;
} {
  const options = runOptions(host, { geo: true });
  return {
    wakeJob: onTaskDispatched<WakeUp>(options, async ({ data }) => {
      await runJob(await host.services(), data.jobId);
    }),
    sweepJobs: onSchedule({ ...options, schedule: 'every 1 minutes' }, async () => {
      await sweep(await host.services());
    }),
  };
}
