import { parseJob, type Job, type JobKind } from '@domain/jobs';
import { HOUR, SECOND } from '@domain/shared/time';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { getJobCollection, jobStateSchema, type JobState } from './job';

/** Longer than the timeouts of the vendor and mail calls that one run makes. */
export const DEFAULT_LEASE_MS = 90 * SECOND;
/** Cloud Run does not stop a function at its timeout, so the sweep starts no job after this. */
export const SWEEP_DEADLINE_MS = 40 * SECOND;
const SWEEP_SIZE = 500;
const SWEEP_WORKERS = 20;

type Lease = JobState & { job: Job };
type Outcome = { failed: true } | { failed: false; nextRunAt: number | null };

/** 10 s, 40 s, 160 s and so on, up to an hour. */
function getRetryDelay(tries: number): number {
  return Math.min(10 * SECOND * 4 ** (tries - 1), HOUR);
}

function acquireLease(services: Services, id: string): Promise<Lease | null> {
  return transact(services, async ({ db, tx, now, wakeUps }) => {
    const document = await tx.get(getJobCollection(db).doc(id));
    const fields = document.data();
    if (!fields) return null;
    const state = jobStateSchema.parse(fields);
    if (state.leasedUntil > now) {
      // The lease's holder may have crashed, and this wake-up may be the only retry of its task.
      wakeUps.set(id, state.leasedUntil);
      return null;
    }
    if (state.dueAt > now) {
      // The scheduler's clock may be a little ahead of ours.
      if (state.dueAt - now < SECOND) wakeUps.set(id, state.dueAt);
      return null;
    }
    const job = parseJob(fields);
    const leasedUntil = now + (services.registry.jobs[job.kind]?.leaseMs ?? DEFAULT_LEASE_MS);
    const leased = { tries: state.tries + 1, dueAt: leasedUntil, leasedUntil };
    tx.update(document.ref, leased);
    return { ...state, ...leased, job };
  });
}

async function runHandler<Kind extends JobKind>(
  services: Services,
  kind: Kind,
  job: Job<Kind> & { tries: number },
): Promise<Outcome> {
  const definition = services.registry.jobs[kind];
  if (!definition) throw new Error(`No module handles ${kind} jobs.`);
  return { failed: false, nextRunAt: (await definition.run(services, job)) ?? null };
}

function releaseLease(
  services: Services,
  id: string,
  lease: Lease,
  outcome: Outcome,
): Promise<void> {
  return transact(services, async ({ db, tx, now, wakeUps }) => {
    const document = await tx.get(getJobCollection(db).doc(id));
    const state = document.exists ? jobStateSchema.parse(document.data()) : null;
    if (state?.leasedUntil !== lease.leasedUntil) return;

    const enqueuedFor = state.stamp === lease.stamp ? Infinity : state.dueAt;
    const dueAt = outcome.failed
      ? now + getRetryDelay(lease.tries)
      : Math.min(enqueuedFor, outcome.nextRunAt ?? Infinity);
    if (dueAt === Infinity) {
      tx.delete(document.ref);
    } else {
      tx.update(document.ref, { dueAt, leasedUntil: 0, tries: outcome.failed ? lease.tries : 0 });
      wakeUps.set(id, dueAt);
    }
  });
}

/** Runs a job if it is due and not leased. Resolves to whether it ran. */
export async function runJob(services: Services, id: string): Promise<boolean> {
  const lease = await acquireLease(services, id);
  if (!lease) return false;
  const { job, tries } = lease;
  const outcome = await runHandler(services, job.kind, { ...job, tries }).catch(
    (error: unknown): Outcome => {
      services.log.warn(`Job ${id} failed on try ${tries}.`, error);
      return { failed: true };
    },
  );
  await releaseLease(services, id, lease, outcome);
  return true;
}

/** Runs the jobs that are due, oldest first. Resolves to how many ran. */
export async function sweep(services: Services): Promise<number> {
  const { db, clock, log } = services;
  const deadline = clock.now() + SWEEP_DEADLINE_MS;
  for (const runTask of services.registry.periodicTasks) {
    await runTask(services).catch((error: unknown) =>
      log.warn('A periodic task is left to the next sweep.', error),
    );
  }
  const { docs } = await getJobCollection(db)
    .where('dueAt', '<=', clock.now())
    .orderBy('dueAt')
    .limit(SWEEP_SIZE)
    .select()
    .get();
  const queue = docs.values();
  let runCount = 0;
  async function drainQueue(): Promise<void> {
    for (const { id } of queue) {
      if (clock.now() >= deadline) return;
      try {
        if (await runJob(services, id)) runCount += 1;
      } catch (error) {
        log.warn(`Job ${id} is left to the next sweep.`, error);
      }
    }
  }
  await Promise.all(Array.from({ length: SWEEP_WORKERS }, drainQueue));
  return runCount;
}
