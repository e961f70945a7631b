import { expect, it } from 'vitest';
import { findDarkness } from './darkness';

const POINTS = { Oslo: { lat: 59.91, lng: 10.73 }, Tromsø: { lat: 69.65, lng: 18.96 } };

it.each([
  ['Oslo', '2027-12-21T15:00+01:00', undefined],
  ['Oslo', '2027-12-21T15:30+01:00', 'after_sunset'],
  ['Oslo', '2027-06-21T22:30+02:00', undefined],
  ['Oslo', '2027-06-22T00:30+02:00', 'after_sunset'],
  ['Oslo', '2027-06-22T03:00+02:00', 'before_sunrise'],
  ['Tromsø', '2027-12-21T12:00+01:00', 'polar_night'],
  ['Tromsø', '2027-06-22T01:00+02:00', undefined],
])('%s at %s has the darkness %s', (town, time, expected) => {
  expect(findDarkness(POINTS[town], Date.parse(time))?.kind).toBe(expected);
});
