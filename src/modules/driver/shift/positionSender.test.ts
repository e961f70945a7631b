import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { SEND_EVERY_MS, sendPositions } from './positionSender';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function start({
  everyMs = SEND_EVERY_MS.onJob,
  latest = () => ({ at: Date.now() }),
  answer = () => Promise.resolve(),
} = {}) {
  const sent = [];
  const answers = [];
  const stop = sendPositions({
    everyMs,
    latest,
    write: ({ at }) => {
      sent.push(at);
      return answer();
    },
    onAnswer: accepted => answers.push(accepted),
  });
  onTestFinished(stop);
  return { sent, answers, stop };
}

const answerAfter = ms => () => new Promise(resolve => setTimeout(resolve, ms - Date.now()));

it.each([
  ['onJob', [0, 2000, 4000, 6000, 8000, 10_000]],
  ['idle', [0, 10_000]],
])('keeps the pace when %s', async (pace, times) => {
  const { sent } = start({ everyMs: SEND_EVERY_MS[pace] });
  await vi.advanceTimersByTimeAsync(10_000);
  expect(sent).toEqual(times);
});

it('sends the first position as soon as there is one, and the same one never again', async () => {
  const { sent } = start({
    everyMs: SEND_EVERY_MS.idle,
    latest: () => (Date.now() < 900 ? null : { at: 900 }),
  });
  await vi.advanceTimersByTimeAsync(1000);
  expect(sent).toEqual([900]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sent).toEqual([900]);
});

it('queues nothing without a signal, and sends a fresh position when it returns', async () => {
  const { sent } = start({ answer: answerAfter(59_900) });
  await vi.advanceTimersByTimeAsync(61_000);
  expect(sent).toEqual([0, 60_000]);
});

it('waits for the write of the sender before it', async () => {
  const before = start({ answer: answerAfter(4900) });
  before.stop();
  const { sent } = start();
  await vi.advanceTimersByTimeAsync(6000);
  expect(sent).toEqual([5000]);
  expect(before).toMatchObject({ sent: [0], answers: [] });
});

it('reports a refusal and goes on', async () => {
  const { answers } = start({
    answer: () => (Date.now() === 0 ? Promise.reject(new Error('refused')) : Promise.resolve()),
  });
  await vi.advanceTimersByTimeAsync(2000);
  expect(answers).toEqual([false, true]);
});
