import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAdmissionQueue } from './admissionQueue';

const MAX_SLOT_MS = 250;

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** Queues one action for each of `durationsMs`, and resolves to the time at which each started. */
async function measureStartTimes(concurrency, durationsMs) {
  const admit = createAdmissionQueue(concurrency, MAX_SLOT_MS);
  const results = durationsMs.map(durationMs =>
    admit(() => new Promise(resolve => setTimeout(resolve, durationMs, Date.now()))),
  );
  await vi.runAllTimersAsync();
  return Promise.all(results);
}

test('starts actions in order of arrival, as slots become free', async () => {
  expect(await measureStartTimes(2, [10, 30, 10, 10])).toEqual([0, 0, 10, 20]);
});

test('a slow action gives up its slot after maxSlotMs', async () => {
  expect(await measureStartTimes(1, [5000, 10])).toEqual([0, MAX_SLOT_MS]);
});

test('a rejected action frees its slot at once', async () => {
  const admit = createAdmissionQueue(1, MAX_SLOT_MS);
  await expect(admit(() => Promise.reject(new Error('Declined.')))).rejects.toThrow('Declined.');
  expect(await admit(async () => Date.now())).toBe(0);
});
