import { expect, it } from 'vitest';
import { licenceFor, mayOperate } from './licence';

const boat = (lengthM: number, horsepower: number) =>
  ({ serviceCode: 'boat_rental', lengthM, horsepower }) as const;

it.each([
  [8, 25, 'none'],
  [8.1, 25, 'boating_licence'],
  [4, 26, 'boating_licence'],
  [14.9, 600, 'boating_licence'],
  [15, 10, 'skipper_certificate'],
])('a boat of %d m and %d hp needs %s', (lengthM, horsepower, requirement) => {
  expect(licenceFor(boat(lengthM, horsepower))).toBe(requirement);
});

it('asks nothing of a cyclist', () => {
  const bike = { serviceCode: 'bike_rental', lengthM: null, horsepower: null } as const;
  expect(mayOperate(bike, null)).toBe(true);
});

it('excuses those born before 1980 from the licence, but not from the certificate', () => {
  expect(mayOperate(boat(9, 100), null)).toBe(false);
  expect(mayOperate(boat(9, 100), 'born_before_1980')).toBe(true);
  expect(mayOperate(boat(15, 100), 'born_before_1980')).toBe(false);
  expect(mayOperate(boat(15, 100), 'boating_licence')).toBe(false);
  expect(mayOperate(boat(15, 100), 'skipper_certificate')).toBe(true);
});
