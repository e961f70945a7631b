import { describe, expect, test } from 'vitest';
import { commands } from '@domain/commands';
import { DAY, SECOND } from '@domain/shared/time';
import { LEASE_MS } from '../jobs/runner';
import { GIVE_UP_AFTER_MS } from '../payments/attempts';
import { defineFunctions } from './define';
import { defineJobFunctions, taskQueueWaker } from './jobFunctions';

const now = Date.UTC(2027, 1, 1);
const clock = { now: () => now };
const host = { region: 'europe-north1', services: () => ({ clock, log: { error() {} } }) };
const functions = { ...defineFunctions(host), ...defineJobFunctions(host) };

describe('the deployed functions', () => {
  test('include a callable for every command', () => {
    const callables = Object.keys(functions).filter(
      name => functions[name].__endpoint.callableTrigger,
    );
    expect(callables.sort()).toEqual(Object.keys(commands).sort());
  });

  test('run in the region, and are stopped before their leases and attempts are given up', () => {
    for (const { __endpoint: endpoint } of Object.values(functions)) {
      expect(endpoint.region).toEqual(['europe-north1']);
      expect(endpoint.timeoutSeconds * SECOND).toBeLessThanOrEqual(
        Math.min(LEASE_MS, GIVE_UP_AFTER_MS),
      );
    }
  });

  test.each([
    'quoteRide',
    'confirmRide',
    'acceptOffer',
    'declineOffer',
    'completeTrip',
    'wakeJob',
    'sweepJobs',
  ])('%s routes, and gets 1 GiB', name =>
    expect(functions[name].__endpoint.availableMemoryMb).toBe(1024),
  );

  test('sweep once a minute, the most that Cloud Scheduler allows', () => {
    expect(functions.sweepJobs.__endpoint.scheduleTrigger.schedule).toBe('every 1 minutes');
  });

  test("reply with the server's time, and put a code that the app knows on every error", async () => {
    const rawRequest = { get: () => undefined, rawBody: Buffer.from('{}') };
    const signedIn = { rawRequest, auth: { uid: 'kari', token: {} } };
    const trip = {
      pickup: { label: 'A', lat: 60, lng: 10 },
      dropoff: { label: 'B', lat: 61, lng: 10 },
    };

    expect(await functions.ping.run({ ...signedIn, data: {} })).toEqual({ result: null, now });
    await expect(functions.ping.run({ rawRequest, data: {} })).rejects.toMatchObject({
      code: 'unauthenticated',
      details: { code: 'signed_out' },
    });
    // These services have no geodata, so the handler throws a TypeError.
    await expect(functions.quoteRide.run({ ...signedIn, data: trip })).rejects.toMatchObject({
      code: 'internal',
      message: 'unexpected',
      details: { code: 'unexpected' },
    });
  });
});

describe('the task-queue waker', () => {
  /** A queue with the documented limits of Cloud Tasks. */
  function waker() {
    const tasks = [];
    const taskQueue = name => ({
      async enqueue(data, options) {
        if (options.scheduleTime - now > 30 * DAY) throw new Error('Too far ahead.');
        if (options.id && tasks.some(task => task.id === options.id)) throw new Error('Id in use.');
        tasks.push({ name, data, ...options });
      },
    });
    return { tasks, ...taskQueueWaker({ taskQueue }, host.region, clock) };
  }

  test("schedules a task on the region's queue, as often as a job is woken", async () => {
    const { tasks, wake } = waker();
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
    const { tasks, wake } = waker();
    await wake('watchRental::far', now + 30.5 * DAY);
    expect(tasks).toEqual([]);
  });
});
