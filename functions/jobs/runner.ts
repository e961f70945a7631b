import { HOUR, MINUTE, SECOND } from '@domain/shared/time';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { jobsIn, type StoredJob } from './job';

/** Longer than a function may run, so a lease that has run out belongs to a runner that is gone. */
export const LEASE_MS = 1.5 * MINUTE;
const SWEEP_SIZE = 500;
const SWEEP_WORKERS = 20;

type Lease = StoredJob & { leasedUntil: number };
type Outcome = { failed: true } | { failed: false; againAt: number | null };

/** 10 s, 40 s, 160 s and so on, up to an hour. */
function retryPause(tries: number): number {
  return Math.min(10 * SECOND * 4 ** (tries - 1), HOUR);
}

function takeLease(services: Services, id: string): Promise<Lease | null> {
  return transact(services, async ({ db, tx, now, wakeUps }) => {
    const document = await tx.get(jobsIn(db).doc(id));
    const job = document.data() as StoredJob | undefined;
    if (!job || (job.leasedUntil ?? 0) > now) return null;
    if (job.dueAt > now) {
      // The waker's clock may be a little ahead of ours.
      if (job.dueAt - now < SECOND) wakeUps.set(id, job.dueAt);
      return null;
    }
    const leasedUntil = now + LEASE_MS;
    const lease = { ...job, tries: job.tries + 1, dueAt: leasedUntil, leasedUntil };
    tx.set(document.ref, lease);
    return lease;
  });
}

async function perform(services: Services, id: string, lease: Lease): Promise<Outcome> {
  try {
    const handler = services.subjects.map(({ jobs }) => jobs[lease.kind]).find(Boolean);
    if (!handler) throw new Error(`No subject handles ${lease.kind} jobs.`);
    return { failed: false, againAt: (await handler(services, lease)) ?? null };
  } catch (error) {
    services.log.warn(`Job ${id} failed on try ${lease.tries}.`, error);
    return { failed: true };
  }
}

function endLease(services: Services, id: string, lease: Lease, outcome: Outcome): Promise<void> {
  return transact(services, async ({ db, tx, now, wakeUps }) => {
    const document = await tx.get(jobsIn(db).doc(id));
    const job = document.data() as StoredJob | undefined;
    if (job?.leasedUntil !== lease.leasedUntil) return;

    const askedFor = job.stamp === lease.stamp ? Infinity : job.dueAt;
    const dueAt = outcome.failed
      ? now + retryPause(lease.tries)
      : Math.min(askedFor, outcome.againAt ?? Infinity);
    if (dueAt === Infinity) {
      tx.delete(document.ref);
    } else {
      tx.update(document.ref, { dueAt, leasedUntil: 0, tries: outcome.failed ? lease.tries : 0 });
      wakeUps.set(id, dueAt);
    }
  });
}

/** Runs a job if it is due and nobody else is running it, and says whether it did. */
export async function runJob(services: Services, id: string): Promise<boolean> {
  const lease = await takeLease(services, id);
  if (!lease) return false;
  await endLease(services, id, lease, await perform(services, id, lease));
  return true;
}

/** Runs the jobs that are due, oldest first, and says how many. */
export async function sweep(services: Services): Promise<number> {
  const { docs } = await jobsIn(services.db)
    .where('dueAt', '<=', services.clock.now())
    .orderBy('dueAt')
    .limit(SWEEP_SIZE)
    .select()
    .get();
  const waiting = docs.values();
  let ran = 0;
  async function runWaiting(): Promise<void> {
    for (const { id } of waiting) {
      try {
        if (await runJob(services, id)) ran += 1;
      } catch (error) {
        services.log.warn(`Job ${id} is left to the next sweep.`, error);
      }
    }
  }
  await Promise.all(Array.from({ length: SWEEP_WORKERS }, runWaiting));
  return ran;
}
