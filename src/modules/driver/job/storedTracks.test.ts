import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { useOutbox } from '@/services/outbox';
import { useDriver } from '../store';
import { getLiveJob } from './liveJob';
import {
  appendTrackPoint,
  deleteTracksExcept,
  getTrack,
  POINTS_PER_CHUNK,
  storedTracks,
} from './storedTracks';

const device = vi.hoisted(() => new Map());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...device.keys()].sort(),
    getItem: async key => device.get(key) ?? null,
    setItem: async (key, value) => void device.set(key, value),
    removeItem: async key => void device.delete(key),
    removeMany: async keys => keys.forEach(key => device.delete(key)),
  },
}));

const KEY_PREFIX = 'fjordvei/users/sample-driver/';
const STORES = [useOutbox, useDriver, storedTracks];

async function restartApp() {
  STORES.forEach(store => store.close());
  for (const store of STORES) await store.open(KEY_PREFIX);
}

function appendPoints(bookingId, count) {
  const startIndex = getTrack(bookingId).length;
  const points = Array.from({ length: count }, (_, index) => ({
    lat: 59.9106,
    lng: 10.7277,
    at: 1_800_000_000_000 + 2000 * (startIndex + index),
  }));
  points.forEach(point => appendTrackPoint(bookingId, point));
  return points;
}

beforeEach(async () => {
  vi.restoreAllMocks();
  device.clear();
  await restartApp();
});

it('continues a track in order after a restart', async () => {
  const earlierPoints = appendPoints('ride', 12 * POINTS_PER_CHUNK + 7);
  await restartApp();
  const laterPoints = appendPoints('ride', POINTS_PER_CHUNK);
  await restartApp();
  expect(getTrack('ride')).toEqual([...earlierPoints, ...laterPoints]);
});

it('writes no more for a minute in the fifth hour than for the first minute', () => {
  const setItem = vi.spyOn(AsyncStorage, 'setItem');
  function countWrittenBytes() {
    setItem.mockClear();
    appendPoints('ride', POINTS_PER_CHUNK);
    return setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0);
  }

  const firstByteCount = countWrittenBytes();
  appendPoints('ride', 270 * POINTS_PER_CHUNK);
  expect(firstByteCount).toBeGreaterThan(0);
  expect(countWrittenBytes()).toBe(firstByteCount);
});

it('loses only the points of an unreadable chunk', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const points = appendPoints('ride', 3 * POINTS_PER_CHUNK);
  device.set(`${KEY_PREFIX}driverTrack/ride/1`, '{"version":2,"sta');
  await restartApp();
  expect(getTrack('ride')).toEqual(points.toSpliced(POINTS_PER_CHUNK, POINTS_PER_CHUNK));
});

it("deletes other bookings' tracks from the device", async () => {
  appendPoints('earlier', 2 * POINTS_PER_CHUNK);
  const points = appendPoints('ride', 3);
  deleteTracksExcept('ride');
  await restartApp();
  expect([getTrack('earlier'), getTrack('ride')]).toEqual([[], points]);
});

describe('a device of version 1.0.0', () => {
  /** Resolves to the stored track. The second start shows that the migration runs once. */
  async function upgradeDevice(fixtureName) {
    const stored = JSON.parse(readFileSync(`test/fixtures/v1/device/${fixtureName}.json`, 'utf8'));
    for (const [key, value] of Object.entries(stored)) device.set(key, JSON.stringify(value));
    await restartApp();
    await restartApp();
    return stored[`${KEY_PREFIX}driverTrack`].state.points;
  }

  it('opens a trip in progress with its whole track', async () => {
    const track = await upgradeDevice('driverMidTrip');
    expect(getLiveJob()).toMatchObject({ state: 'in_progress', isCompleting: false });
    expect(getTrack('live-ride')).toEqual(track);
  });

  it('moves an unsent Completed to the outbox', async () => {
    const track = await upgradeDevice('driverUnsentCompleted');
    expect(getLiveJob()).toMatchObject({ isCompleting: true });
    expect(useOutbox.getState().entries).toMatchObject([
      { name: 'completeTrip', input: { bookingId: 'live-ride', track } },
    ]);
  });
});
