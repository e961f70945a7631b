import { expect, it } from 'vitest';
import { isInSeason, seasonSchema } from './season';

const SUMMER = { from: '01.05', until: '30.09' };
const WINTER = { from: '01.11', until: '29.02' };

it.each([
  '1.5–30.9',
  '01.05. - 30.09.',
  '1/5-30/9',
  '1. mai til 30. september',
  'May 1 to Sept. 30',
  'MAI–SEPTEMBER',
  '2027-05-01 - 2027-09-30',
  { from: '1.5.2027', until: '2027-09-30' },
  SUMMER,
])('reads %o', typed => {
  expect(seasonSchema.parse(typed)).toEqual(SUMMER);
});

it.each(['summer', '1.5', '1.5–31.9', '5/1–9/30', { from: '01-05', until: '01-10' }])(
  'refuses %o',
  typed => {
    expect(seasonSchema.safeParse(typed).success).toBe(false);
  },
);

it.each([
  [SUMMER, '2027-04-30T23:30+02:00', false],
  [SUMMER, '2027-05-01T00:00+02:00', true],
  [SUMMER, '2027-09-30T23:30+02:00', true],
  [WINTER, '2027-01-15T12:00+01:00', true],
  [WINTER, '2027-03-01T12:00+01:00', false],
])('the season %o at %s is open: %s', (season, time, expected) => {
  expect(isInSeason(season, Date.parse(time))).toBe(expected);
});
