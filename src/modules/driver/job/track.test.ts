import { expect, it } from 'vitest';
import { MAX_TRACK_POINTS } from '@domain/commands/ride';
import { isCurrentFix, shouldRecordFix, toServerTrack } from './track';

const createPoint = at => ({ lat: 60, lng: 10, at });
const createFix = (at, accuracyM = 5) => ({ ...createPoint(at), accuracyM });
const createTrack = length => Array.from({ length }, (_, at) => createPoint(at));

it('records the first fix, then one every two seconds', () => {
  expect(shouldRecordFix(undefined, createFix(0))).toBe(true);
  expect(shouldRecordFix(createPoint(1000), createFix(2999))).toBe(false);
  expect(shouldRecordFix(createPoint(1000), createFix(3000))).toBe(true);
});

it('goes on recording when the clock is set back', () => {
  expect(shouldRecordFix(createPoint(600_000), createFix(1000))).toBe(true);
});

it('uses no fix with an accuracy worse than 50 m', () => {
  expect(shouldRecordFix(undefined, createFix(0, 51))).toBe(false);
  expect(isCurrentFix(createFix(0, 51), 0)).toBe(false);
});

it('takes a fix for the current position for 15 seconds', () => {
  expect(isCurrentFix(createFix(0), 15_000)).toBe(true);
  expect(isCurrentFix(createFix(0), 15_001)).toBe(false);
});

it('gives whole milliseconds of server time, also for the fractions that iOS reports', () => {
  expect(toServerTrack([createPoint(1000.6)], 600_000)).toEqual([createPoint(601_001)]);
});

it.each([0, 1, 2, MAX_TRACK_POINTS])('sends a track of %i points whole', length => {
  expect(toServerTrack(createTrack(length), 0)).toEqual(createTrack(length));
});

it.each([10_001, 19_999, 20_000, 54_321])('thins %i points, and keeps both ends', length => {
  const track = toServerTrack(createTrack(length), 0);
  expect(track.length).toBeLessThanOrEqual(MAX_TRACK_POINTS);
  expect(track.length).toBeGreaterThan(MAX_TRACK_POINTS / 2);
  expect([track[0].at, track.at(-1).at]).toEqual([0, length - 1]);
});
