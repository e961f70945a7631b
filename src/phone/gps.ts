import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import { SECOND } from '@domain/shared/time';
import type { Fix } from '@/services/ports';

/** The library's default distance filter of 100 m would silence a parked driver. */
const GPS_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0, interval: 1_000, maximumAge: 0 };
const WATCHDOG_INTERVAL_MS = 15 * SECOND;
const MAX_FIX_AGE_MS = 10 * SECOND;

export interface GpsListener {
  onFix(fix: Fix): void;
  onError(cause: 'denied' | 'unavailable'): void;
}

export function isFixFresh(fix: Fix): boolean {
  return Date.now() - fix.at <= MAX_FIX_AGE_MS;
}

/** Runs the native watch until the returned function is called. It needs location permission. */
export function startGps({ onFix, onError }: GpsListener): () => void {
  let hasNewFix = false;

  function onPosition(position: GeolocationResponse): void {
    const fix = toFix(position);
    // iOS opens a watch with its cached position, however old.
    if (!isFixFresh(fix)) return;
    hasNewFix = true;
    onFix(fix);
  }

  function onFailure({ code, PERMISSION_DENIED }: GeolocationError): void {
    onError(code === PERMISSION_DENIED ? 'denied' : 'unavailable');
  }

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });
  let watchId = Geolocation.watchPosition(onPosition, onFailure, GPS_OPTIONS);

  // An Android watch that began with Location off never reports, even after it is turned on.
  const watchdog = setInterval(() => {
    if (!hasNewFix && canRestartWatch()) {
      Geolocation.clearWatch(watchId);
      watchId = Geolocation.watchPosition(onPosition, onFailure, GPS_OPTIONS);
    }
    hasNewFix = false;
  }, WATCHDOG_INTERVAL_MS);

  return () => {
    clearInterval(watchdog);
    Geolocation.clearWatch(watchId);
  };
}

/** With "while using" permission, iOS continues a watch in the background but starts none there. */
function canRestartWatch(): boolean {
  return Platform.OS === 'android' || AppState.currentState === 'active';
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
