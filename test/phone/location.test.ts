import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createLocation } from '@/phone/location';
import { emitPosition, setLocationPermission } from './support/phone';

const { RNCGeolocation: gps, RNBackgroundActions: service } = NativeModules;
const quay = { lat: 59.91, lng: 10.73 };
const notice = { title: 'You are online', text: 'Sharing your position' };
const settled = () => new Promise(resolve => setImmediate(resolve));
const gpsIsOn = () => gps.startObserving.mock.calls.length > gps.stopObserving.mock.calls.length;

let location;
const stops = [];

async function watch() {
  const [onFix, onError] = [jest.fn(), jest.fn()];
  const stop = location.watch(onFix, onError);
  stops.push(stop);
  await settled();
  return { onFix, onError, stop };
}

function moveAppTo(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  return settled();
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  AppState.currentState = 'active';
  setLocationPermission('granted');
  location = createLocation();
});

afterEach(() => {
  stops.splice(0).forEach(stop => stop());
  return settled();
});

it('gives a heading only while moving', async () => {
  const { onFix } = await watch();
  emitPosition({ ...quay, heading: 0, speed: 0 });
  emitPosition({ ...quay, heading: -1, speed: 3 });
  emitPosition({ ...quay, heading: 90, speed: 3 });
  expect(onFix.mock.calls.map(([fix]) => fix.heading)).toEqual([null, null, 90]);
});

it('times an Android fix by the device’s clock, not the satellites’', async () => {
  Platform.OS = 'android';
  const { onFix } = await watch();
  const now = Date.now();
  emitPosition({ ...quay, timestamp: now - 600_000 });
  expect(onFix.mock.lastCall[0].at).toBeGreaterThanOrEqual(now);
});

it('shares one GPS watch, and gives a late watcher the current position', async () => {
  const first = await watch();
  emitPosition(quay);
  const second = await watch();
  expect(second.onFix).toHaveBeenCalledWith(expect.objectContaining(quay));
  expect(gps.startObserving.mock.calls).toEqual([[expect.objectContaining({ distanceFilter: 0 })]]);

  first.stop();
  await settled();
  expect(gpsIsOn()).toBe(true);
  second.stop();
  await settled();
  expect(gpsIsOn()).toBe(false);
});

it('reports a refusal, and starts once location is allowed in the settings', async () => {
  setLocationPermission('blocked');
  expect(await location.requestPermission()).toBe('denied');
  expect((await watch()).onError).toHaveBeenCalledWith('denied');
  expect(gpsIsOn()).toBe(false);

  setLocationPermission('granted');
  await moveAppTo('active');
  expect(gpsIsOn()).toBe(true);
});

it('tells a lost signal from a refusal', async () => {
  const { onError } = await watch();
  DeviceEventEmitter.emit('geolocationError', { code: 2, PERMISSION_DENIED: 1 });
  expect(onError.mock.calls).toEqual([['unavailable']]);
});

it('does not follow a rider behind other apps', async () => {
  await watch();
  await moveAppTo('background');
  expect(gpsIsOn()).toBe(false);
  await moveAppTo('active');
  expect(gpsIsOn()).toBe(true);
});

it('follows a driver behind other apps until they go offline', async () => {
  await watch();
  const goOffline = location.keepRunningInBackground(notice);
  await moveAppTo('background');
  expect(gpsIsOn()).toBe(true);
  goOffline();
  await settled();
  expect(gpsIsOn()).toBe(false);
});

it('runs one location service on Android, and stops it after it has started', async () => {
  Platform.OS = 'android';
  const releases = [1, 2].map(() => location.keepRunningInBackground(notice));
  [...releases, ...releases].forEach(release => release());
  await settled();

  expect(service.start.mock.calls).toEqual([
    [expect.objectContaining({ taskTitle: notice.title, foregroundServiceType: ['location'] })],
  ]);
  expect(service.stop).toHaveBeenCalledTimes(1);
  const [started] = service.start.mock.invocationCallOrder;
  expect(service.stop.mock.invocationCallOrder[0]).toBeGreaterThan(started);
});
