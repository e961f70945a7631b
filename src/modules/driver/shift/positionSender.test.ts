import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { shifted } from '@domain/shared/geometry';
import { SECOND } from '@domain/shared/time';
import { sendPositions } from './positionSender';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** The last of the fixes that come each second. */
function getLastFix(speedMPerS) {
  const elapsedS = Math.floor(Date.now() / SECOND);
  return { ...shifted({ lat: 60, lng: 10 }, speedMPerS * elapsedS, 0), at: elapsedS * SECOND };
}

function startSender({
  activity = 'onJob',
  getLatest = () => getLastFix(10),
  respond = () => Promise.resolve(),
} = {}) {
  const sentTimes = [];
  const results = [];
  const stop = sendPositions({
    activity,
    getLatest,
    subscribe(listener) {
      const timer = setInterval(listener, SECOND);
      return () => clearInterval(timer);
    },
    write({ at }) {
      sentTimes.push(at);
      return respond();
    },
    onResult: isAccepted => results.push(isAccepted),
  });
  onTestFinished(stop);
  return { sentTimes, results, stop };
}

const respondAt = time => () => new Promise(resolve => setTimeout(resolve, time - Date.now()));

it.each([
  ['onJob', 10, 3000],
  ['onJob', 0, 10_000],
  ['idle', 10, 15_000],
  ['idle', 0, 40_000],
])('when %s at %i m/s, writes every %i ms', async (activity, speedMPerS, intervalMs) => {
  const { sentTimes } = startSender({ activity, getLatest: () => getLastFix(speedMPerS) });
  await vi.advanceTimersByTimeAsync(2 * intervalMs);
  expect(sentTimes).toEqual([0, intervalMs, 2 * intervalMs]);
});

it('sends the first position as soon as there is one, and the same one never again', async () => {
  const { sentTimes } = startSender({
    getLatest: () => (Date.now() < 900 ? null : { lat: 60, lng: 10, at: 900 }),
  });
  await vi.advanceTimersByTimeAsync(1000);
  expect(sentTimes).toEqual([900]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sentTimes).toEqual([900]);
});

it('queues nothing without a signal, and sends the newest position when it returns', async () => {
  const { sentTimes } = startSender({ respond: respondAt(59_900) });
  await vi.advanceTimersByTimeAsync(61_000);
  expect(sentTimes).toEqual([0, 59_000]);
});

it('waits for the write of the previous sender', async () => {
  const previous = startSender({ respond: respondAt(4900) });
  await vi.advanceTimersByTimeAsync(0);
  previous.stop();
  const { sentTimes } = startSender();
  await vi.advanceTimersByTimeAsync(6000);
  expect(sentTimes).toEqual([4000]);
  expect(previous).toMatchObject({ sentTimes: [0], results: [] });
});

it('reports a refusal and goes on', async () => {
  const { results } = startSender({
    respond: () => (Date.now() === 0 ? Promise.reject(new Error('refused')) : Promise.resolve()),
  });
  await vi.advanceTimersByTimeAsync(3000);
  expect(results).toEqual([false, true]);
});
