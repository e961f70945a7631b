import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { CommandError } from '@domain/errors';
import { enqueueCommand, RETRY_DELAY_MS, startOutbox, useOutbox } from './outbox';

const device = vi.hoisted(() => new Map());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async key => device.get(key) ?? null,
    setItem: async (key, value) => void device.set(key, value),
  },
}));

const input = { bookingId: 'ride' };

/** Starts the outbox against a server that fails each command with the codes listed for it, in turn. */
function startSending(failures = {}, handlers = {}) {
  const sentNames = [];
  const stop = startOutbox(async name => {
    sentNames.push(name);
    const code = failures[name]?.shift();
    if (code) throw new CommandError(code);
  }, handlers);
  onTestFinished(stop);
  return { sentNames, stop };
}

beforeEach(async () => {
  vi.useFakeTimers();
  device.clear();
  useOutbox.close();
  await useOutbox.open('driver/');
  enqueueCommand('ride', 'markArrived', input);
  enqueueCommand('ride', 'startTrip', input);
});
afterEach(() => void vi.useRealTimers());

test('a command that gets no reply is sent again before the next', async () => {
  const { sentNames } = startSending({ markArrived: ['unreachable', 'unexpected'] });

  await vi.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);

  expect(sentNames).toEqual(['markArrived', 'markArrived', 'markArrived', 'startTrip']);
  expect(useOutbox.getState().entries).toEqual([]);
});

test('a refused command is reported and dropped', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const onRefused = vi.fn();
  const { sentNames } = startSending(
    { markArrived: ['wrong_state'] },
    { markArrived: { onRefused } },
  );

  await vi.advanceTimersByTimeAsync(0);

  expect(onRefused.mock.calls).toEqual([[input, new CommandError('wrong_state')]]);
  expect(sentNames).toEqual(['markArrived', 'startTrip']);
});

test('a failing queue does not delay another', async () => {
  const { sentNames } = startSending({ markArrived: ['unexpected'] });

  enqueueCommand('favourites', 'editFavourite', { action: 'delete', id: 'home' });
  await vi.advanceTimersByTimeAsync(0);

  expect(sentNames).toEqual(['markArrived', 'editFavourite']);
});

test('queued commands are sent after a restart', async () => {
  useOutbox.close();
  await useOutbox.open('driver/');

  const { sentNames } = startSending();
  await vi.advanceTimersByTimeAsync(0);

  expect(sentNames).toEqual(['markArrived', 'startTrip']);
});

test('nothing is sent after a stop', async () => {
  const { sentNames, stop } = startSending({ markArrived: ['unreachable'] });

  stop();
  await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(sentNames).toEqual(['markArrived']);
});
