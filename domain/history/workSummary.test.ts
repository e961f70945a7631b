import { expect, test } from 'vitest';
import { getWeekStart } from './workSummary';

test.each([
  ['2027-02-01T00:00+01:00', '2027-02-01T00:00+01:00'],
  ['2027-01-31T23:59+01:00', '2027-01-25T00:00+01:00'],
  ['2027-01-01T12:00+01:00', '2026-12-28T00:00+01:00'],
  ['2027-03-28T23:30+02:00', '2027-03-22T00:00+01:00'],
  ['2027-03-29T00:30+02:00', '2027-03-29T00:00+02:00'],
  ['2027-10-31T23:30+01:00', '2027-10-25T00:00+02:00'],
])('the week of %s starts at %s', (instant, expected) => {
  expect(getWeekStart(Date.parse(instant))).toBe(Date.parse(expected));
});
