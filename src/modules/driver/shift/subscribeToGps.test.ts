import { expect, it, onTestFinished, vi } from 'vitest';
import { POSITION_FRESH_MS } from '@domain/ride/dispatch';
import { useDriverSignals } from '../store';
import { subscribeToGps } from './subscribeToGps';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

it('reports no GPS once the last fix is too old for dispatch', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const watch = vi.fn(() => () => {});
  onTestFinished(subscribeToGps({ watch }));
  const [onFix] = watch.mock.lastCall;

  for (let fixCount = 0; fixCount < 2; fixCount++) {
    onFix({ lat: 60, lng: 10, heading: null, accuracyM: 5, at: Date.now() });
    vi.advanceTimersByTime(POSITION_FRESH_MS - 1);
  }
  expect(useDriverSignals.getState().gps).toBe('found');
  vi.advanceTimersByTime(1);
  expect(useDriverSignals.getState().gps).toBe('unavailable');
});
