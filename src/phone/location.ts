import { AppState } from 'react-native';
import type { Fix, LocationService } from '@/services/ports';
import { createForegroundService } from './foregroundService';
import { isFixFresh, startGps, type GpsListener } from './gps';
import { checkPermission, requestPermission } from './locationPermission';
import { sharedHold } from './sharedHold';

/**
 * All watchers share one GPS watch. It stops behind other apps unless something has asked to keep
 * running there, so a rider is never followed in the background.
 */
export function createLocation(): LocationService {
  const watchers = new Set<GpsListener>();
  const foregroundService = createForegroundService();
  let stopGps: (() => void) | null = null;
  let latestFix: Fix | null = null;
  let runsInBackground = false;

  const broadcast: GpsListener = {
    onFix(fix) {
      latestFix = fix;
      for (const watcher of watchers) watcher.onFix(fix);
    },
    onError(cause) {
      for (const watcher of watchers) watcher.onError(cause);
    },
  };

  /** Starts or stops the GPS, to match the permission, the watchers and the app's state. */
  async function reconcile(): Promise<void> {
    const isAllowed = (await checkPermission()) === 'granted';
    const isInUse = runsInBackground || AppState.currentState !== 'background';

    if (isAllowed && isInUse && watchers.size > 0) {
      stopGps ??= startGps(broadcast);
    } else {
      stopGps?.();
      stopGps = null;
      latestFix = null;
    }
    if (isAllowed) foregroundService.retry();
    else broadcast.onError('denied');
  }

  AppState.addEventListener('change', () => void reconcile());

  return {
    requestPermission: () => requestPermission().finally(reconcile),
    watch(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      void reconcile().then(() => {
        if (latestFix && isFixFresh(latestFix) && watchers.has(watcher)) onFix(latestFix);
      });
      return () => {
        watchers.delete(watcher);
        void reconcile();
      };
    },
    keepRunningInBackground: sharedHold(
      notice => {
        runsInBackground = true;
        foregroundService.start(notice);
      },
      () => {
        runsInBackground = false;
        foregroundService.stop();
        void reconcile();
      },
    ),
  };
}
