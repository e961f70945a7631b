import { expect, test, vi } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '@domain/shared/time';
import { transact } from '../../functions/core/transact';
import { defineJobFunctions, createTaskScheduler } from '../../functions/firebase/jobFunctions';
import { enqueue } from '../../functions/jobs/job';
import { DEFAULT_LEASE_MS, runJob, sweep, SWEEP_DEADLINE_MS } from '../../functions/jobs/runner';
import { registry } from '../../functions/registry';
import {
  addDriver,
  addRider,
  AKER_BRYGGE,
  bookRide,
  drive,
  GREFSEN,
  north,
  pendingOffers,
  rideAt,
  START,
  testServer,
} from './harness';

const ID = 'redact::one';

/** A server with one due job, which `handler` runs. */
async function startWithJob(handler) {
  const server = await testServer({
    registry: { periodicTasks: [], jobs: { redact: { run: (_, job) => handler(job) } } },
  });
  const add = () =>
    server.run(services =>
      transact(services, async context => enqueue(context, { kind: 'redact', bookingId: 'one' })),
    );
  await add();
  return { server, add, wake: () => server.run(services => runJob(services, ID)) };
}

test('a failing job is retried with growing pauses, and then forgotten', async () => {
  const runs = [];
  const { server } = await startWithJob(async ({ tries }) => {
    runs.push((server.now - START) / SECOND);
    if (tries < 4) throw new Error('Not yet.');
  });
  await server.advance(HOUR);
  expect(runs).toEqual([0, 10, 50, 210]);
  expect(await server.all('jobs')).toEqual([]);
});

test('a job that is enqueued and woken while it runs goes again afterwards, never at once', async () => {
  const events = [];
  const { server, add, wake } = await startWithJob(async () => {
    events.push('run');
    if (events.length > 1) return;
    await add();
    events.push(await wake());
  });
  await server.runJobs();
  expect(events).toEqual(['run', false, 'run']);
});

test('a job whose runner died is taken over when its lease runs out', async () => {
  let onStart;
  const started = new Promise(resolve => (onStart = resolve));
  const { server, wake } = await startWithJob(({ tries }) =>
    tries === 1 ? new Promise(() => onStart()) : undefined,
  );
  void wake();
  await started;
  server.now += DEFAULT_LEASE_MS - 1;
  expect(await server.run(sweep)).toBe(0);
  server.now += 1;
  expect(await server.run(sweep)).toBe(1);
  expect(await server.all('jobs')).toEqual([]);
});

test('with every wake-up lost, the sweep still ends the search and releases the hold', async () => {
  const server = await testServer({
    scheduler: { wake: () => Promise.reject(new Error('No queue.')) },
  });
  await addRider(server, 'rider');
  await bookRide(server);
  for (let minute = 1; minute <= 4; minute++) {
    server.now += MINUTE;
    await server.run(async services =>
      defineJobFunctions({ region: 'europe-west1', services: () => services }).sweepJobs.run({}),
    );
  }
  expect(await server.booking('ride')).toMatchObject({
    state: 'no_driver',
    paymentStatus: 'released',
  });
  expect(server.bank.states()).toEqual(['released']);
});

test('a job beyond the 30-day limit of Cloud Tasks gets no task, and is run by the sweep', async () => {
  const enqueueTask = vi.fn();
  const handler = vi.fn();
  const functions = { taskQueue: () => ({ enqueue: enqueueTask }) };
  const server = await testServer({
    registry: { periodicTasks: [], jobs: { redact: { run: handler } } },
    scheduler: createTaskScheduler(functions, 'europe-west1', { now: () => START }),
  });
  const dueAt = START + 31 * DAY;
  await server.run(services =>
    transact(services, async context =>
      enqueue(context, { kind: 'redact', bookingId: 'one' }, dueAt),
    ),
  );
  server.now = dueAt;
  await server.run(sweep);

  expect(enqueueTask).not.toHaveBeenCalled();
  expect(handler).toHaveBeenCalledOnce();
});

test('with no sweep, wake-ups alone take a search from offer to offer', async () => {
  const server = await testServer();
  await addDriver(server, 'next', north(5000));
  await rideAt(server, 'searching');
  server.now += 30 * SECOND;
  for (const { jobId } of server.wakeUps.splice(0)) {
    await server.run(async services =>
      defineJobFunctions({ region: 'europe-west1', services: () => services }).wakeJob.run({
        data: { jobId },
      }),
    );
  }
  expect(await pendingOffers(server)).toMatchObject([{ driverId: 'next' }]);
  expect(server.wakeUps).toContainEqual({ jobId: 'search::ride', dueAt: server.now + 30 * SECOND });
});

test('every job delivered twice changes nothing', async () => {
  async function story(deliveries) {
    const repeated = handler => async (services, job) => {
      for (let extra = 1; extra < deliveries; extra++) await handler(services, job);
      return handler(services, job);
    };
    const server = await testServer({
      registry: {
        ...registry,
        jobs: Object.fromEntries(
          Object.entries(registry.jobs).map(([kind, { run }]) => [kind, { run: repeated(run) }]),
        ),
      },
    });
    await rideAt(server, 'in_progress');
    const track = drive(server, AKER_BRYGGE, north(-1500), GREFSEN);
    await server.call('driver', 'completeTrip', { bookingId: 'ride', track });
    await server.runJobs();
    await rideAt(server, 'searching', { bookingId: 'unanswered' });
    await server.advance(35 * SECOND);
    server.now += HOUR;
    await server.runJobs();

    const bookings = await server.all('bookings');
    return {
      bookings: bookings.map(({ state, paymentStatus, finalOre }) => [
        state,
        paymentStatus,
        finalOre,
      ]),
      holds: server.bank.holds().map(({ state, capturedOre }) => [state, capturedOre]),
      offers: (await server.all('offers')).length,
      receipts: (await server.all('receipts')).map(({ number }) => number),
      mails: server.mails.map(({ subject }) => subject),
    };
  }

  const [once, twice] = await Promise.all([story(1), story(2)]);
  expect(once.holds.map(([state]) => state)).toEqual(['captured', 'captured', 'released']);
  expect(twice).toEqual(once);
});

test('a wake-up that meets a lease is scheduled again for the end of the lease', async () => {
  let onStart;
  const started = new Promise(resolve => (onStart = resolve));
  const { server, wake } = await startWithJob(() => new Promise(() => onStart()));
  void wake();
  await started;

  await wake();

  expect(server.wakeUps.at(-1)).toEqual({ jobId: ID, dueAt: START + DEFAULT_LEASE_MS });
});

test('a search whose runner crashed asks the next driver 10 seconds later', async () => {
  const server = await testServer();
  await addDriver(server, 'next', north(5000));
  await rideAt(server, 'searching');
  server.now += 30 * SECOND;
  await new Promise(onCrash => {
    const search = { ...registry.jobs.search, run: () => new Promise(() => onCrash()) };
    void server.run(services =>
      runJob({ ...services, registry: { periodicTasks: [], jobs: { search } } }, 'search::ride'),
    );
  });

  await server.advance(10 * SECOND);

  expect(await pendingOffers(server)).toMatchObject([{ driverId: 'next' }]);
});

test('the sweep starts no job after its deadline', async () => {
  const { server } = await startWithJob(() => void (server.now = START + SWEEP_DEADLINE_MS));
  await server.run(services =>
    transact(services, async context => {
      for (let index = 1; index < 30; index++)
        enqueue(context, { kind: 'redact', bookingId: `b${index}` });
    }),
  );

  expect(await server.run(sweep)).toBe(20);
  expect(await server.all('jobs')).toHaveLength(10);
});

test('Confirm waits once for a scheduler that never answers, and succeeds', async () => {
  const wake = vi.fn(() => new Promise(() => {}));
  const server = await testServer({ scheduler: { wake } });
  await addRider(server, 'rider');

  await bookRide(server);

  expect(wake.mock.calls.map(([jobId]) => jobId)).toEqual(['search::ride']);
  expect(await server.booking('ride')).toMatchObject({ state: 'searching' });
});
