import { expect, test } from 'vitest';
import { secondsLeft } from './eta';
import { shifted } from '../shared/geometry';

const at = (northM, eastM) => shifted({ lat: 69.65, lng: 18.96 }, northM, eastM);
const corner = [at(0, 0), at(1000, 0), at(1000, 3000)];

test.each([
  ['the start', at(0, 0), 400],
  ['the first leg', at(500, 0), 350],
  ['the second leg, with GPS noise', at(1020, 1500), 150],
  ['the end', at(1000, 3000), 0],
  ['830 m off the route', at(1830, 1500), 250],
])('counts down from %s', (_, position, seconds) => {
  expect(secondsLeft(corner, 400, position)).toBeCloseTo(seconds, 0);
});

test('a driver who accepted at the pickup has no time left', () => {
  expect(secondsLeft([at(0, 0), at(0, 0)], 60, at(5, 0))).toBe(0);
});
