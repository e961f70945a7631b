import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Refusal } from '../../../../domain/errors';
import { keepTrying } from './keepTrying';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('tries until the command gets through', async () => {
  const attempt = vi
    .fn()
    .mockRejectedValueOnce(new Refusal('unreachable'))
    .mockRejectedValueOnce(new Refusal('unexpected'))
    .mockResolvedValue({});
  const onRefused = vi.fn();
  keepTrying(attempt, onRefused);
  await vi.runAllTimersAsync();
  expect(attempt).toHaveBeenCalledTimes(3);
  expect(onRefused).not.toHaveBeenCalled();
});

it('gives up on a refusal that will not pass', async () => {
  const refusal = new Refusal('wrong_state');
  const onRefused = vi.fn();
  keepTrying(() => Promise.reject(refusal), onRefused);
  await vi.runAllTimersAsync();
  expect(onRefused.mock.calls).toEqual([[refusal]]);
});

it('stops when told to, also in the middle of a try', async () => {
  const attempt = vi.fn().mockRejectedValue(new Refusal('unreachable'));
  keepTrying(attempt, vi.fn())();
  await vi.runAllTimersAsync();
  expect(attempt).toHaveBeenCalledTimes(1);
});
