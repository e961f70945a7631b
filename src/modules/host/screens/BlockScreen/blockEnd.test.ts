import { expect, it } from 'vitest';
import { calculateBlockEnd } from './blockEnd';

it.each([
  ['2027-03-28T01:00+01:00', 3, 'hour', '2027-03-28T05:00+02:00'],
  ['2027-03-27T10:00+01:00', 2, 'day', '2027-03-29T10:00+02:00'],
  ['2027-08-31T10:00+02:00', 6, 'month', '2028-02-29T10:00+01:00'],
] as const)('a block from %s of %i × %s ends at %s', (from, length, unit, expected) => {
  expect(calculateBlockEnd(Date.parse(from), length, unit)).toBe(Date.parse(expected));
});
