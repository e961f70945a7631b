import { expect, it } from 'vitest';
import type { Ride } from '@domain/booking/booking';
import { encodePath, shifted } from '@domain/shared/geometry';
import { calculateSecondsLeft, listRemainingLegs } from './timeLeft';

const QUAY = { label: 'Quay', lat: 60.86, lng: 7.11 };
const TURN = { label: 'Turn', ...shifted(QUAY, 4000, 0) };
const RETURN_TRIP = {
  state: 'in_progress',
  pickup: QUAY,
  stops: [TURN],
  dropoff: QUAY,
  path: encodePath([QUAY, TURN, QUAY]),
  stopOffsets: [{ pathIndex: 1, durationS: 600 }],
  estDurationS: 1200,
} as Ride;

it.each([
  ['out', 0, 1050],
  ['back', 1, 150],
])('counts the time left 1 km from the quay, on the way %s', (_way, passedStopCount, expectedS) => {
  const legs = listRemainingLegs({ ...RETURN_TRIP, passedStopCount });
  expect(calculateSecondsLeft(legs, shifted(QUAY, 1000, 0))).toBeCloseTo(expectedS, 0);
});
