import { expect, test } from 'vitest';
import { shifted } from '@domain/shared/geometry';
import { RESERVATION_DELAY_MS, shouldReserve } from './preorders';

const rank = { lat: 60, lng: 10 };
const driver = { rank, vehicle: { active: true, serviceCode: 'taxi', seats: 4, features: [] } };
const RIDE = {
  serviceCode: 'taxi',
  pickup: shifted(rank, 9000, 0),
  passengers: 1,
  needs: [],
  reservation: null,
  updatedAt: 0,
};

test('a simulated driver reserves an open pre-order nearby after the delay', () => {
  expect(shouldReserve(driver, RIDE, RESERVATION_DELAY_MS)).toBe(true);
});

test.each([
  ['was just booked', { updatedAt: 1 }],
  ['is reserved', { reservation: { driverId: 'other' } }],
  ['needs more seats', { passengers: 5 }],
  ['is beyond the reach of an offer', { pickup: shifted(rank, 11_000, 0) }],
])('a simulated driver leaves a pre-order that %s', (_description, changes) => {
  expect(shouldReserve(driver, { ...RIDE, ...changes }, RESERVATION_DELAY_MS)).toBe(false);
});
