import { expect, test } from 'vitest';
import { shifted } from '../shared/geometry';
import { SECOND } from '../shared/time';
import { isPositionDue } from './driverStatus';

const written = { lat: 60, lng: 10, at: 1_000_000 };

test.each([
  ['onJob', 30, 2, false],
  ['onJob', 30, 3, true],
  ['onJob', 2, 9, false],
  ['onJob', 2, 10, true],
  ['idle', 100, 14, false],
  ['idle', 100, 15, true],
  ['idle', 30, 39, false],
  ['idle', 30, 40, true],
  ['idle', 0, -600, true],
])('%s, %i m and %i s from the last write: due is %s', (activity, movedM, elapsedS, expected) => {
  const latest = { ...shifted(written, movedM, 0), at: written.at + elapsedS * SECOND };
  expect(isPositionDue(written, latest, activity)).toBe(expected);
});
