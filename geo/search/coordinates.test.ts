import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from '@domain/shared/geometry';
import { parseCoordinates } from './coordinates';

test.each([
  '59.9139, 10.7522',
  ' 59.9139 10.7522\n',
  '(59.9139,10.7522)',
  '59,9139 10,7522',
  '59,9139, 10,7522',
  '59,9139;10,7522',
  '59,9139,10,7522',
  '59.9139° N, 10.7522° E',
  '59,9139°N 10,7522°Ø',
  `59°54'50.0"N 10°45'07.9"E`,
  '59°54′50″N 10°45′08″Ø',
  `N 59° 54.834' E 010° 45.132'`,
  '59 54.834n 10 45.132e',
  `59°54.834' 10°45.132'`,
  'geo:59.9139,10.7522?z=17',
  'geo:0,0?q=59.9139,10.7522(Hjem)',
  'https://www.google.com/maps/@59.9139,10.7522,15z',
  'https://www.google.com/maps/place/Oslo/@59.8,10.6,11z/data=!4m6!8m2!3d59.9139!4d10.7522!16z',
  'https://www.google.com/maps/search/?api=1&query=59.9139%2C10.7522',
  'Møt meg her: https://maps.apple.com/?ll=59.9139,10.7522&q=N%C3%A5l',
  'https://www.openstreetmap.org/?mlat=59.9139&mlon=10.7522#map=12/59.8/10.6',
  'https://www.openstreetmap.org/#map=17/59.9139/10.7522',
])('%s is a point in Oslo', text => {
  expect(distanceM(parseCoordinates(text), { lat: 59.9139, lng: 10.7522 })).toBeLessThan(3);
});

test.each([
  '10, 12',
  '59.9139',
  '95.1, 10.7',
  `59°74'N 10°45'E`,
  'Storgata 10, 0155 Oslo',
  '7. juni-plassen 1',
  'https://maps.app.goo.gl/AbC123',
])('%s is no point', text => {
  expect(parseCoordinates(text)).toBeUndefined();
});

test('no text makes it throw', () => {
  const text = fc.string({ unit: fc.constantFrom(...`0159.,%°'"NEØ @=-`) });
  fc.assert(
    fc.property(text, value => void parseCoordinates(value)),
    { seed: 1, numRuns: 500 },
  );
});
