import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateRideFare } from './fare';
import { fareChangeText, fareLineLabel } from './wording';

const plain = (text: string | null) => text?.replace(/\s/g, ' ');

it('gives each fare line its quantity in the right unit', () => {
  const label = (kind, quantity?) => plain(fareLineLabel({ kind, quantity, amountOre: 0 }, 'nb'));
  expect(label('base')).toBe('Startpris');
  expect(label('distance', 8200)).toBe('Avstand, 8,2 km');
  expect(label('time', 780)).toBe('Tid, 13 min');
  expect(label('hours', 3)).toBe('Leie, 3 t');
});

it('explains a changed fare with both distances and the quote', () => {
  const quoted = { estDistanceM: 8000, quoteOre: 26_500 };
  const fareChange = { reason: 'longer', distanceM: 12_000 } as const;
  expect(fareChangeText({ ...quoted, fareChange: null }, 'en')).toBeNull();
  expect(plain(fareChangeText({ ...quoted, fareChange }, 'en'))).toBe(
    'The route was over 20% longer than planned (12.0 km, not 8.0 km), so the quote of NOK 265 was recalculated.',
  );
});

it.each([
  ['rider_request', 'you asked for the longer route'],
  ['diversion', 'the usual way was closed'],
])("adds the driver's detourReason %s", (detourReason, expected) => {
  const fareChange = { reason: 'longer', distanceM: 12_000, detourReason };
  const ride = { estDistanceM: 8000, quoteOre: 26_500, fareChange };
  expect(fareChangeText(ride, 'en')).toContain(expected);
});

it("prints quantities that reproduce a fare's amounts", () => {
  const tariff = { baseOre: 58_00, perKmOre: 12_20, perMinOre: 8_42, minFareOre: 0 };
  const trips = fc.record({
    distanceM: fc.integer({ min: 1000, max: 2_500_000 }),
    durationS: fc.nat(150_000),
  });
  const property = fc.property(trips, trip => {
    const [, distance, time] = calculateRideFare(tariff, trip).lines;
    const [kilometres] = fareLineLabel(distance, 'en').match(/\d[\d,.]*/);
    const [minutes, seconds = 0] = fareLineLabel(time, 'en').match(/\d+/g).map(Number);
    const distanceOre = Number(kilometres.replace(',', '')) * tariff.perKmOre;
    const timeOre = (minutes + seconds / 60) * tariff.perMinOre;
    expect(Math.abs(distanceOre - distance.amountOre)).toBeLessThan(0.501);
    expect(Math.abs(timeOre - time.amountOre)).toBeLessThan(0.501);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
