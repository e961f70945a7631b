import { expect, it } from 'vitest';
import { formats } from './format';

const { en, nb } = formats;
const at = Date.parse;

it.each([
  [26_500, 'NOK 265', '265 kr'],
  [9_760, 'NOK 97.60', '97,60 kr'],
  [123_456_705, 'NOK 1,234,567.05', '1 234 567,05 kr'],
  [-6, '−NOK 0.06', '−0,06 kr'],
  [0, 'NOK 0', '0 kr'],
])('writes %i øre', (ore, english, norwegian) => {
  expect(en.money(ore).replace(/\s/g, ' ')).toBe(english);
  expect(nb.money(ore).replace(/\s/g, ' ')).toBe(norwegian);
});

it('changes the unit of a distance where rounding would', () => {
  expect([4, 994, 995, 8_040, 99_950].map(nb.distance)).toEqual([
    '0 m',
    '990 m',
    '1,0 km',
    '8,0 km',
    '100 km',
  ]);
});

it('writes durations in hours and minutes', () => {
  expect([0, 780, 3_590, 5_400].map(en.duration)).toEqual(['1 min', '13 min', '1 h', '1 h 30 min']);
  expect(nb.duration(5_400)).toBe('1 t 30 min');
});

it('names days by the Norwegian calendar', () => {
  const now = at('2027-01-07T22:30Z');
  expect(en.dayTime(at('2027-01-07T23:05Z'), now)).toBe('Tomorrow, 00:05');
  expect(nb.day(at('2027-01-06T12:00Z'), now)).toBe('I går');
  expect(en.day(at('2027-01-09T12:00Z'), now)).toBe('Sat 9 Jan');
  expect(nb.day(at('2027-01-09T12:00Z'), now)).toBe('Lørdag 9. jan.');
  expect(en.day(at('2026-12-24T12:00Z'), now)).toBe('24 Dec 2026');
});

it('tells the two 02:30s of the autumn clock change apart', () => {
  expect(en.time(at('2027-10-31T00:30Z'))).toBe('02:30 summer time');
  expect(nb.time(at('2027-10-31T01:30Z'))).toBe('02:30 vintertid');
  expect(en.time(at('2027-10-31T02:00Z'))).toBe('03:00');
});
