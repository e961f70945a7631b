import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import type { Fix, LocationService } from '@/services/ports';
import { startForegroundService, stopForegroundService } from './foregroundService';
import { checkPermission, requestPermission } from './locationPermission';
import { sharedHold } from './sharedHold';

/** The library's default distance filter of 100 m would silence a parked driver. */
const GPS_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0, interval: 1_000, maximumAge: 0 };

interface Watcher {
  onFix: (fix: Fix) => void;
  onError: (cause: 'denied' | 'unavailable') => void;
}

/**
 * All watchers share one GPS watch. It stops behind other apps unless something has asked to keep
 * running there, so a rider is never followed in the background.
 */
export function createLocation(): LocationService {
  const watchers = new Set<Watcher>();
  let watchId: number | null = null;
  let latest: Fix | null = null;
  let keptRunning = false;

  function onPosition(position: GeolocationResponse): void {
    latest = toFix(position);
    for (const watcher of watchers) watcher.onFix(latest);
  }

  function onFailure({ code, PERMISSION_DENIED }: GeolocationError): void {
    const cause = code === PERMISSION_DENIED ? 'denied' : 'unavailable';
    for (const watcher of watchers) watcher.onError(cause);
  }

  async function refresh(): Promise<void> {
    const allowed = (await checkPermission()) === 'granted';
    const wanted = watchers.size > 0 && (keptRunning || AppState.currentState !== 'background');

    if (allowed && wanted && watchId === null) {
      // Asks nothing. It makes the library's location manager, which must exist before the watch
      // for background updates to be switched on.
      if (Platform.OS === 'ios') Geolocation.requestAuthorization(undefined, onFailure);
      watchId = Geolocation.watchPosition(onPosition, onFailure, GPS_OPTIONS);
    } else if (!(allowed && wanted) && watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
      latest = null;
    }
    if (!allowed) for (const watcher of watchers) watcher.onError('denied');
  }

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });
  AppState.addEventListener('change', () => void refresh());

  return {
    requestPermission: () => requestPermission().finally(refresh),
    watch(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      void refresh().then(() => latest && watchers.has(watcher) && onFix(latest));
      return () => {
        watchers.delete(watcher);
        void refresh();
      };
    },
    keepRunningInBackground: sharedHold(
      notice => {
        keptRunning = true;
        startForegroundService(notice);
      },
      () => {
        keptRunning = false;
        stopForegroundService();
        void refresh();
      },
    ),
  };
}

function toFix({ coords, timestamp }: GeolocationResponse): Fix {
  // At rest, iOS gives a heading of -1 and Android one of 0.
  const moving = (coords.speed ?? 0) > 0.5 && (coords.heading ?? -1) >= 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: moving ? coords.heading : null,
    accuracyM: coords.accuracy,
    // Android may stamp a fix with satellite time, and callers correct for the device's clock.
    at: Platform.OS === 'android' ? Date.now() : Math.round(timestamp),
  };
}
