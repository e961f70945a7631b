import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { CommandError } from '@domain/errors';
import { keepTrying } from './keepTrying';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('tries until the command gets through', async () => {
  const attempt = vi
    .fn()
    .mockRejectedValueOnce(new CommandError('unreachable'))
    .mockRejectedValueOnce(new CommandError('unexpected'))
    .mockResolvedValue({});
  const onRefused = vi.fn();
  keepTrying(attempt, onRefused);
  await vi.runAllTimersAsync();
  expect(attempt).toHaveBeenCalledTimes(3);
  expect(onRefused).not.toHaveBeenCalled();
});

it('gives up on a refusal that will not pass', async () => {
  const refusal = new CommandError('wrong_state');
  const onRefused = vi.fn();
  keepTrying(() => Promise.reject(refusal), onRefused);
  await vi.runAllTimersAsync();
  expect(onRefused.mock.calls).toEqual([[refusal]]);
});

it('stops when told to, also in the middle of a try', async () => {
  const attempt = vi.fn().mockRejectedValue(new CommandError('unreachable'));
  keepTrying(attempt, vi.fn())();
  await vi.runAllTimersAsync();
  expect(attempt).toHaveBeenCalledTimes(1);
});
