import { expect, it } from 'vitest';
import { MAX_TRACK_POINTS } from '../../../../domain/commands/ride';
import { inServerTime, isDue, withPoint } from './track';

const point = at => ({ lat: 60, lng: 10, at });

it('wants the first position, then one every two seconds', () => {
  expect(isDue([], 0)).toBe(true);
  expect(isDue([point(1000)], 2999)).toBe(false);
  expect(isDue([point(1000)], 3000)).toBe(true);
});

it('goes on recording when the clock is set back', () => {
  expect(isDue([point(600_000)], 1000)).toBe(true);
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
