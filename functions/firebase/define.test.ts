import { describe, expect, test, vi } from 'vitest';
import { DAY, SECOND } from '@domain/shared/time';
import { DEFAULT_LEASE_MS } from '../jobs/runner';
import { GIVE_UP_AFTER_MS } from '../payments/ledger';
import { registry } from '../registry';
import { defineFunctions } from './define';
import { defineJobFunctions, createTaskScheduler } from './jobFunctions';

const now = Date.UTC(2027, 1, 1);
const clock = { now: () => now };
const log = { info: vi.fn(), error() {} };
const scaling = { minInstances: 1, maxInstances: 7 };
const deployment = { region: 'europe-north1', scaling, services: () => ({ clock, log, registry }) };
const functions = {
  ...defineFunctions(deployment, registry.triggers),
  ...defineJobFunctions(deployment),
};

const rawRequest = { get: () => undefined, rawBody: Buffer.from('{}') };
const signedIn = { rawRequest, auth: { uid: 'kari', token: { email_verified: true } } };
const ping = { name: 'ping', input: {} };

describe('the deployed functions', () => {
  test('include one callable', () => {
    const callables = Object.keys(functions).filter(
      name => functions[name].__endpoint.callableTrigger,
    );
    expect(callables).toEqual(['api']);
  });

  test('give api the configured instance limits', () => {
    expect(functions.api.__endpoint).toMatchObject(scaling);
  });

  test("log each command's name and duration", async () => {
    await functions.api.run({ ...signedIn, data: ping });
    expect(log.info).toHaveBeenLastCalledWith(expect.stringMatching(/^ping took \d+ ms/), {
      command: 'ping',
      durationMs: expect.any(Number),
      outcome: 'ok',
    });
  });

  test('run in the region, and time out before their leases and attempts are given up', () => {
    for (const { __endpoint: endpoint } of Object.values(functions)) {
      expect(endpoint.region).toEqual(['europe-north1']);
      expect(endpoint.timeoutSeconds * SECOND).toBeLessThanOrEqual(
        Math.min(DEFAULT_LEASE_MS, GIVE_UP_AFTER_MS),
      );
    }
  });

  test.each(['api', 'wakeJob', 'sweepJobs'])('%s routes, and gets 1 GiB', name =>
    expect(functions[name].__endpoint.availableMemoryMb).toBe(1024),
  );

  test('sweep once a minute, the most that Cloud Scheduler allows', () => {
    expect(functions.sweepJobs.__endpoint.scheduleTrigger.schedule).toBe('every 1 minutes');
  });

  test("reply with the server's time, and put a code that the app knows on every error", async () => {
    const trip = {
      pickup: { label: 'A', lat: 60, lng: 10 },
      dropoff: { label: 'B', lat: 61, lng: 10 },
    };

    expect(await functions.api.run({ ...signedIn, data: ping })).toEqual({ result: null, now });
    await expect(functions.api.run({ rawRequest, data: ping })).rejects.toMatchObject({
      code: 'unauthenticated',
      details: { code: 'signed_out' },
    });
    // These services have no geodata, so the handler throws a TypeError.
    await expect(
      functions.api.run({ ...signedIn, data: { name: 'quoteRide', input: trip } }),
    ).rejects.toMatchObject({
      code: 'internal',
      message: 'unexpected',
      details: { code: 'unexpected' },
    });
  });
});

describe('the task-queue scheduler', () => {
  /** A queue with the documented limits of Cloud Tasks. */
  function scheduler() {
    const tasks = [];
    const taskQueue = name => ({
      async enqueue(data, options) {
        if (options.scheduleTime - now > 30 * DAY) throw new Error('Too far ahead.');
        if (options.id && tasks.some(task => task.id === options.id)) throw new Error('Id in use.');
        tasks.push({ name, data, ...options });
      },
    });
    return { tasks, ...createTaskScheduler({ taskQueue }, deployment.region, clock) };
  }

  test("schedules a task on the region's queue, as often as a job is woken", async () => {
    const { tasks, wake } = scheduler();
    await wake('search::ride', now + 30 * SECOND);
    await wake('search::ride', now - SECOND);
    const task = {
      name: 'locations/europe-north1/functions/wakeJob',
      data: { jobId: 'search::ride' },
    };
    expect(tasks).toEqual([{ ...task, scheduleTime: new Date(now + 30 * SECOND) }, task]);
    expect(functions.wakeJob.__endpoint.taskQueueTrigger).toBeDefined();
  });

  test('leaves a job beyond the limit of 30 days to the sweep', async () => {
    const { tasks, wake } = scheduler();
    await wake('watchRental::far', now + 30.5 * DAY);
    expect(tasks).toEqual([]);
  });
});
