import { NativeModules, Platform } from 'react-native';
import { MINUTE, SECOND } from '@domain/shared/time';
import { createLocation } from '@/phone/location';
import {
  emitPosition,
  emitPositionUnavailable,
  getNativeCrash,
  getRunningService,
  isGpsOn,
  resetPhone,
  setAppState,
  setLocationOn,
  setLocationPermission,
} from './support/phone';

jest.useFakeTimers();

const { RNCGeolocation, RNBackgroundActions } = NativeModules;
const quay = { lat: 59.91, lng: 10.73 };
const notice = { title: 'You are online', text: 'Sharing your position' };
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

let location;
const cleanups = [];

async function startWatch() {
  const [onFix, onError] = [jest.fn(), jest.fn()];
  const stop = location.watch(onFix, onError);
  cleanups.push(stop);
  await advanceTime();
  return { onFix, onError, stop };
}

async function goOnline() {
  const goOffline = location.keepRunningInBackground(notice);
  cleanups.push(goOffline);
  await advanceTime();
  return goOffline;
}

function moveAppTo(state) {
  setAppState(state);
  return advanceTime();
}

beforeEach(() => {
  jest.clearAllMocks();
  resetPhone();
  location = createLocation();
});

afterEach(() => {
  cleanups.splice(0).forEach(cleanUp => cleanUp());
  return advanceTime();
});

it('gives a heading only while moving', async () => {
  const { onFix } = await startWatch();
  emitPosition({ ...quay, heading: 0, speed: 0 });
  emitPosition({ ...quay, heading: -1, speed: 3 });
  emitPosition({ ...quay, heading: 90, speed: 3 });
  expect(onFix.mock.calls.map(([fix]) => fix.heading)).toEqual([null, null, 90]);
});

it('shares one GPS watch, with no distance filter', async () => {
  await startWatch();
  await startWatch();
  expect(RNCGeolocation.startObserving.mock.calls).toEqual([
    [expect.objectContaining({ distanceFilter: 0 })],
  ]);
});

it('stops the GPS after its last watcher', async () => {
  const [first, second] = [await startWatch(), await startWatch()];
  first.stop();
  await advanceTime();
  expect(isGpsOn()).toBe(true);
  second.stop();
  await advanceTime(MINUTE);
  expect(isGpsOn()).toBe(false);
});

it('gives a late watcher the current position', async () => {
  await startWatch();
  emitPosition(quay);
  expect((await startWatch()).onFix).toHaveBeenCalledWith(expect.objectContaining(quay));
});

it('gives a late watcher no stale position', async () => {
  await startWatch();
  emitPosition(quay);
  await advanceTime(MINUTE);
  expect((await startWatch()).onFix).not.toHaveBeenCalled();
});

it('reports a refused permission, and leaves the GPS off', async () => {
  setLocationPermission('blocked');
  expect(await location.requestPermission()).toBe('denied');
  expect((await startWatch()).onError).toHaveBeenCalledWith('denied');
  expect(isGpsOn()).toBe(false);
});

it('starts once location is allowed in the settings', async () => {
  setLocationPermission('blocked');
  await startWatch();
  setLocationPermission('granted');
  await moveAppTo('active');
  expect(isGpsOn()).toBe(true);
});

it('reports positions once Location is turned on', async () => {
  setLocationOn(false);
  const { onFix } = await startWatch();
  await advanceTime(MINUTE);
  setLocationOn(true);
  await advanceTime(15 * SECOND);
  emitPosition(quay);
  expect(onFix).toHaveBeenCalledWith(expect.objectContaining(quay));
});

it('does not restart a watch that reports', async () => {
  await startWatch();
  for (let second = 0; second < 60; second++) {
    emitPosition(quay);
    await advanceTime(SECOND);
  }
  expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(1);
});

it('distinguishes a lost signal from a refused permission', async () => {
  const { onError } = await startWatch();
  emitPositionUnavailable();
  expect(onError.mock.calls).toEqual([['unavailable']]);
});

it('does not follow a rider behind other apps', async () => {
  await startWatch();
  await moveAppTo('background');
  expect(isGpsOn()).toBe(false);
  await moveAppTo('active');
  expect(isGpsOn()).toBe(true);
});

it('follows a driver behind other apps, also after a long tunnel', async () => {
  const { onFix } = await startWatch();
  await goOnline();
  await moveAppTo('background');
  await advanceTime(10 * MINUTE);
  emitPosition(quay);
  expect(onFix).toHaveBeenCalledWith(expect.objectContaining(quay));
});

it('stops following a driver who goes offline behind other apps', async () => {
  await startWatch();
  const goOffline = await goOnline();
  await moveAppTo('background');
  goOffline();
  await advanceTime();
  expect(isGpsOn()).toBe(false);
});

if (Platform.OS === 'ios') {
  it('drops the cached position that opens a watch', async () => {
    const { onFix } = await startWatch();
    emitPosition({ ...quay, timestamp: Date.now() - 10 * MINUTE });
    expect(onFix).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  it('times a fix by the device’s clock, not the satellites’', async () => {
    const { onFix } = await startWatch();
    emitPosition({ ...quay, timestamp: Date.now() - 10 * MINUTE });
    expect(onFix.mock.lastCall[0].at).toBe(Date.now());
  });

  it('runs one location service for several callers', async () => {
    await goOnline();
    await goOnline();
    expect(RNBackgroundActions.start.mock.calls).toEqual([
      [expect.objectContaining({ taskTitle: notice.title, foregroundServiceType: ['location'] })],
    ]);
  });

  it('stops the service when the driver goes offline', async () => {
    const goOffline = await goOnline();
    goOffline();
    await advanceTime();
    expect(getRunningService()).toBeNull();
  });

  it('leaves no service running when the driver goes offline at once', async () => {
    location.keepRunningInBackground(notice)();
    await advanceTime();
    expect(getRunningService()).toBeNull();
  });

  it.each([
    ['without location permission', () => setLocationPermission('blocked')],
    ['behind another app', () => setAppState('background')],
  ])('defers a service that is requested %s', async (_condition, arrange) => {
    arrange();
    await goOnline();
    expect(getNativeCrash()).toBeNull();

    setLocationPermission('granted');
    await moveAppTo('active');
    expect(getRunningService()).not.toBeNull();
  });
}
