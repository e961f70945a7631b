import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { TrackPoint } from '@domain/ride/track';
import { pointSchema } from '@domain/shared/geometry';
import { enqueueCommand } from '@/services/outbox';
import type { Persisted } from '@/services/persistedStore';
import { recoverState } from '@/services/recoverState';
import { toServerTime } from '@/services/serverClock';
import { toServerTrack } from './track';

/** A fix rewrites only its track's last chunk, so its cost does not grow with the trip. */
export const POINTS_PER_CHUNK = 30;

/** Stored under `driverTrack/<bookingId>/<chunkIndex>`, and timed by the device's clock. */
const chunkSchema = z.object({ points: z.array(pointSchema.extend({ at: z.number() })) });

const version1TrackSchema = chunkSchema.extend({ finished: z.boolean() });
const version1DriverSchema = z.object({ job: z.object({ id: z.string() }) });

const chunksByBookingId = new Map<string, TrackPoint[][]>();
/** Null while closed. */
let storeKey: string | null = null;

/** The `state` stored under `key`, or undefined if it is missing or unreadable. */
async function readState(key: string): Promise<unknown> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? '{}').state;
  } catch (error) {
    console.warn(`Could not read ${key}.`, error);
    return undefined;
  }
}

function logWriteFailure(error: unknown): void {
  console.warn('Could not write the driverTrack store.', error);
}

export function getTrack(bookingId: string): TrackPoint[] {
  return chunksByBookingId.get(bookingId)?.flat() ?? [];
}

export function getLastTrackPoint(bookingId: string): TrackPoint | undefined {
  return chunksByBookingId.get(bookingId)?.at(-1)?.at(-1);
}

function cacheChunk(bookingId: string, chunkIndex: number, points: TrackPoint[]): void {
  const chunks = chunksByBookingId.get(bookingId) ?? [];
  chunks[chunkIndex] = points;
  chunksByBookingId.set(bookingId, chunks);
}

async function saveChunk(
  bookingId: string,
  chunkIndex: number,
  points: TrackPoint[],
): Promise<void> {
  if (storeKey === null) return;
  cacheChunk(bookingId, chunkIndex, points);
  const value = JSON.stringify({ version: 2, state: { points } });
  await AsyncStorage.setItem(`${storeKey}/${bookingId}/${chunkIndex}`, value);
}

export function appendTrackPoint(bookingId: string, { lat, lng, at }: TrackPoint): void {
  const chunks = chunksByBookingId.get(bookingId) ?? [];
  const lastChunk = chunks.at(-1);
  const hasRoom = lastChunk !== undefined && lastChunk.length < POINTS_PER_CHUNK;
  const chunkIndex = hasRoom ? chunks.length - 1 : chunks.length;
  const points = [...(chunks[chunkIndex] ?? []), { lat, lng, at }];
  saveChunk(bookingId, chunkIndex, points).catch(logWriteFailure);
}

export function deleteTracksExcept(keptBookingId: string | undefined): void {
  for (const [bookingId, chunks] of chunksByBookingId) {
    if (bookingId === keptBookingId) continue;
    chunksByBookingId.delete(bookingId);
    const keys = Array.from(chunks.keys(), chunkIndex => `${storeKey}/${bookingId}/${chunkIndex}`);
    AsyncStorage.removeMany(keys).catch(logWriteFailure);
  }
}

async function loadChunk(key: string): Promise<void> {
  const [bookingId = '', chunkIndex] = key.split('/').slice(-2);
  const { points } = recoverState(chunkSchema, await readState(key), { points: [] });
  cacheChunk(bookingId, Number(chunkIndex), points);
}

/**
 * Version 1 kept the whole track under one key, with `finished` for an unsent Completed. That key
 * is removed last, so an interrupted migration runs again.
 */
async function migrateVersion1(keyPrefix: string): Promise<void> {
  const trackKey = `${keyPrefix}driverTrack`;
  const state = await readState(trackKey);
  if (state === undefined) return;
  const { points, finished } = recoverState(version1TrackSchema, state, {
    points: [],
    finished: false,
  });
  const driver = version1DriverSchema.safeParse(await readState(`${keyPrefix}driver`));

  if (driver.success) {
    const bookingId = driver.data.job.id;
    for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_CHUNK) {
      const chunk = points.slice(startIndex, startIndex + POINTS_PER_CHUNK);
      await saveChunk(bookingId, startIndex / POINTS_PER_CHUNK, chunk);
    }
    const track = toServerTrack(points, toServerTime(0));
    if (finished) enqueueCommand(bookingId, 'completeTrip', { bookingId, track });
  }
  await AsyncStorage.removeItem(trackKey);
}

export const storedTracks: Persisted = {
  async open(keyPrefix) {
    storeKey = `${keyPrefix}driverTrack`;
    try {
      const keys = await AsyncStorage.getAllKeys();
      await Promise.all(keys.filter(key => key.startsWith(`${storeKey}/`)).map(loadChunk));
      await migrateVersion1(keyPrefix);
    } catch (error) {
      console.warn('Could not open the driverTrack store.', error);
    }
  },
  close() {
    storeKey = null;
    chunksByBookingId.clear();
  },
};
