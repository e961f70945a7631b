// The phone's settings, and the native modules that depend on them. Each module follows the source
// file that its comment names, failures included.
import { readFileSync } from 'node:fs';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

const isAndroid = Platform.OS === 'android';

const phone = {
  permission: 'granted',
  isLocationOn: true,
  configuration: {},
  /** Null while the GPS is off. */
  watch: null,
  runningService: null,
  nativeCrash: null,
};

export const isGpsOn = () => phone.watch !== null;
export const getRunningService = () => phone.runningService;
export const getNativeCrash = () => phone.nativeCrash;

export function resetPhone() {
  Object.assign(phone, { isLocationOn: true, nativeCrash: null });
  AppState.currentState = 'active';
  setLocationPermission('granted');
}

export function setLocationPermission(status) {
  phone.permission = status;
  const getStatuses = async names => Object.fromEntries(names.map(name => [name, status]));
  checkMultiple.mockImplementation(getStatuses);
  requestMultiple.mockImplementation(getStatuses);
}

export function setLocationOn(isOn) {
  phone.isLocationOn = isOn;
}

export function setAppState(state) {
  AppState.currentState = state;
  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === 'change') listener(state);
  }
}

/** The GPS measures a position. It reaches the app only if it would on a phone. */
export function emitPosition({ lat, lng, heading = -1, speed = 0, timestamp = Date.now() }) {
  if (!phone.isLocationOn || !phone.watch?.isSubscribed) return;
  const reportsInBackground = isAndroid ? phone.runningService : phone.watch.allowsBackground;
  if (AppState.currentState === 'background' && !reportsInBackground) return;
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: lat, longitude: lng, accuracy: 5, heading, speed },
    timestamp,
  });
}

export function emitPositionUnavailable() {
  DeviceEventEmitter.emit('geolocationError', { code: 2, PERMISSION_DENIED: 1 });
}

/** Keeps the options that the installed RNCGeolocation.mm reads, so a lost patch fails the tests. */
function convertIosConfiguration(configuration) {
  const file = 'node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm';
  const source = readFileSync(file, 'utf8');
  const entries = Object.entries(configuration);
  return Object.fromEntries(entries.filter(([name]) => source.includes(`options[@"${name}"]`)));
}

/** RNCGeolocation.mm and PlayServicesLocationManager.java */
export const geolocationModule = {
  setConfiguration(configuration) {
    phone.configuration = isAndroid ? configuration : convertIosConfiguration(configuration);
  },
  startObserving: jest.fn(() => {
    phone.watch = {
      // With Location off, Android reports one error and never requests updates.
      isSubscribed: phone.isLocationOn || !isAndroid,
      allowsBackground:
        phone.configuration.enableBackgroundLocationUpdates && AppState.currentState === 'active',
    };
    if (!phone.watch.isSubscribed) void Promise.resolve().then(emitPositionUnavailable);
  }),
  stopObserving() {
    phone.watch = null;
  },
};

/** BackgroundActionsModule.java resolves at once. RNBackgroundActionsTask.java throws later. */
export const backgroundActionsModule = {
  start: jest.fn(async options => {
    const isAllowed = phone.permission === 'granted' && AppState.currentState === 'active';
    if (isAllowed) phone.runningService = options;
    else phone.nativeCrash = 'SecurityException';
  }),
  async stop() {
    phone.runningService = null;
  },
};
