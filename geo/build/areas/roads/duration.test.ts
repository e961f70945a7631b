import { expect, it } from 'vitest';
import { parseDurationS } from './duration';

it.each([
  '90',
  '1:30',
  '01:30:00',
  '1:30 h',
  'PT90M',
  'PT1H30M',
  'P0DT1H30M0S',
  '90 min',
  '90min.',
  'ca. 90 minutter',
  '1 t 30 min',
  '1h30',
  '1,5 timer',
  ' 01:30; 01:45',
])('reads "%s" as an hour and a half', duration => {
  expect(parseDurationS(duration)).toBe(5400);
});

it.each(['', '0', '00:00', 'PT', 'varies', '40 km', '-5'])(
  'reads no duration in "%s"',
  duration => {
    expect(parseDurationS(duration)).toBeUndefined();
  },
);
