import { expect, it } from 'vitest';
import { MAX_TRACK_POINTS } from '@domain/commands/ride';
import { endedAt, inServerTime, isWanted, withPoint } from './track';

const point = at => ({ lat: 60, lng: 10, at });
const fix = (at, accuracyM = 5) => ({ ...point(at), accuracyM });

it('wants the first position, then one every two seconds', () => {
  expect(isWanted([], fix(0))).toBe(true);
  expect(isWanted([point(1000)], fix(2999))).toBe(false);
  expect(isWanted([point(1000)], fix(3000))).toBe(true);
});

it('goes on recording when the clock is set back', () => {
  expect(isWanted([point(600_000)], fix(1000))).toBe(true);
});

it('keeps only the place and time of a position, and each once', () => {
  const track = withPoint([], { ...point(1), heading: 90 });
  expect(withPoint(track, point(1))).toEqual([point(1)]);
});

it('thins a full track and keeps both its ends', () => {
  const full = Array.from({ length: MAX_TRACK_POINTS }, (_, at) => point(at));
  const track = withPoint(full, point(MAX_TRACK_POINTS));
  expect(track).toHaveLength(MAX_TRACK_POINTS / 2 + 1);
  expect([track[0].at, track.at(-1).at]).toEqual([0, MAX_TRACK_POINTS]);
});

it('gives whole milliseconds of server time, also for the fractions that iOS reports', () => {
  expect(inServerTime([point(1000.6)], 600_000)).toEqual([point(601_001)]);
});

it('leaves out a vague position, at the end too', () => {
  expect(isWanted([], fix(0, 51))).toBe(false);
  expect(endedAt([point(0)], fix(1000, 51), 1000)).toEqual([point(0)]);
});

it('ends at the tap, even between two steps', () => {
  expect(endedAt([point(0)], fix(500), 600)).toEqual([point(0), point(500)]);
});

it('is dropped when the GPS was lost over a minute before the tap', () => {
  expect(endedAt([point(0)], fix(0), 60_000)).toEqual([point(0)]);
  expect(endedAt([point(0)], fix(0), 60_001)).toEqual([]);
  expect(endedAt([point(0)], null, 60_001)).toEqual([]);
});
