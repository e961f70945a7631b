import { setTimeout as pause } from 'node:timers/promises';
import type { Firestore } from 'firebase-admin/firestore';
import { getJobCollection } from '../../functions/jobs/job';
import { sweepJobs } from './runDueJobs';
import { loadStandIns } from './standIns';

const POLL_INTERVAL_MS = 1000;

async function anyJobDue(db: Firestore): Promise<boolean> {
  const { clock } = await loadStandIns(db);
  return !(await getJobCollection(db).where('dueAt', '<=', clock.now()).limit(1).select().get())
    .empty;
}

/**
 * Wakes jobs in place of Cloud Tasks and Cloud Scheduler, since the emulators ignore a task's delay
 * and never fire a schedule. Returns the function that stops it.
 */
export function startJobPoller(db: Firestore): () => void {
  let stopped = false;
  async function poll(): Promise<void> {
    let failing = false;
    while (!stopped) {
      try {
        if (await anyJobDue(db)) await sweepJobs();
        failing = false;
      } catch (error) {
        if (!stopped && !failing) console.warn(`Jobs are not being run: ${String(error)}`);
        failing = true;
      }
      await pause(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
  void poll();
  return () => {
    stopped = true;
  };
}
