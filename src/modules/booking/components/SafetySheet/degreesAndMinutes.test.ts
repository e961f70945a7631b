import { expect, test } from 'vitest';
import { degreesAndMinutes } from './degreesAndMinutes';

test('gives minutes to three decimals', () => {
  expect(degreesAndMinutes(59.9096)).toEqual({ degrees: 59, minutes: 54.576 });
});

test('never reads 60 minutes', () => {
  expect(degreesAndMinutes(59.9999999)).toEqual({ degrees: 60, minutes: 0 });
});
