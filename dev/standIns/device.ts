import { create } from 'zustand';
import { bearing, type Point } from '@domain/shared/geometry';
import type { LocationService } from '@/services/ports';
import type { AppServices } from '@/services/services';
import { DEFAULT_DEVICE, type DeviceCalls, type DeviceState } from './deviceState';

const FIX_INTERVAL_MS = 1000;

export const useDevice = create<DeviceState>(() => DEFAULT_DEVICE);

/** How many parts of the app hold each lock. */
export const useHolds = create(() => ({ screenAwake: 0, background: 0 }));

export const deviceCalls: DeviceCalls = { offerSoundCount: 0, appleRevocationCount: 0 };

function hold(lock: 'screenAwake' | 'background'): () => void {
  const add = (step: number): void => useHolds.setState(holds => ({ [lock]: holds[lock] + step }));
  add(1);
  return () => add(-1);
}

export const keepAwake: AppServices['keepAwake'] = () => hold('screenAwake');

export const fontScale: AppServices['fontScale'] = {
  get: () => useDevice.getState().fontScale,
  subscribe: useDevice.subscribe,
};

/** Like a GPS, it reports every second, moving or not. */
export const location: LocationService = {
  requestPermission: async () => useDevice.getState().locationPermission,
  keepRunningInBackground: () => hold('background'),
  watch(onFix, onError) {
    let last: Point | undefined;
    function report(): void {
      const { position, locationPermission } = useDevice.getState();
      if (locationPermission === 'denied') return onError('denied');
      if (!position) return onError('unavailable');
      const heading = last && last !== position ? bearing(last, position) : null;
      last = position;
      onFix({ lat: position.lat, lng: position.lng, heading, accuracyM: 5, at: Date.now() });
    }
    const first = setTimeout(report, 0);
    const timer = setInterval(report, FIX_INTERVAL_MS);
    const unsubscribe = useDevice.subscribe(report);
    return () => {
      clearTimeout(first);
      clearInterval(timer);
      unsubscribe();
    };
  },
};
