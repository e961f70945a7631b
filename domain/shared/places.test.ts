import { describe, expect, test } from 'vitest';
import { formatStopLabel, isSamePlace, stopSchema, toStop } from './places';

const OSLO = { lat: 59.91, lng: 10.75 };
const BERGEN = { lat: 60.39728, lng: 5.32252 };

test('a stop without the optional fields parses unchanged', () => {
  const stored = { label: 'Oslo S', ...OSLO };
  expect(stopSchema.parse(stored)).toStrictEqual(stored);
});

test('toStop drops other fields and undefined values', () => {
  const place = { label: 'Oslo S', ...OSLO, kind: 'station', municipality: undefined };
  expect(toStop(place)).toStrictEqual({ label: 'Oslo S', ...OSLO });
});

test('toStop keeps the town and the hand placement', () => {
  const stop = { label: 'Thereses gate 20', ...OSLO, municipality: 'Oslo', placedByHand: true };
  expect(toStop(stop)).toStrictEqual(stop);
});

test.each([
  ['Strandgata 5', BERGEN, 'Strandgata 5, Oslo'],
  ['Strandgata 5', null, 'Strandgata 5, Oslo'],
  ['Strandgata 5', OSLO, 'Strandgata 5'],
  ['Oslo S', BERGEN, 'Oslo S'],
  ['Osloveien 1', BERGEN, 'Osloveien 1, Oslo'],
])('formatStopLabel shows %s, seen from %j, as %s', (label, viewer, expected) => {
  expect(formatStopLabel({ label, ...OSLO, municipality: 'Oslo' }, viewer)).toBe(expected);
});

describe('isSamePlace', () => {
  const favourite = { label: 'Bryggen, Bergen', ...BERGEN };

  test('ignores the town after the name', () => {
    expect(isSamePlace(favourite, { label: 'Bryggen', ...BERGEN })).toBe(true);
  });

  test('distinguishes two places at one position', () => {
    expect(isSamePlace(favourite, { label: 'Bryggen kai', ...BERGEN })).toBe(false);
  });

  test('distinguishes two places of one name', () => {
    expect(isSamePlace(favourite, { label: 'Bryggen', ...OSLO })).toBe(false);
  });

  test('matches a name in the other language', () => {
    const found = { label: 'Slottet', labels: { nb: 'Slottet', en: 'Royal Palace' }, ...OSLO };
    expect(isSamePlace({ label: 'Royal Palace, Oslo', ...OSLO }, found)).toBe(true);
  });
});
