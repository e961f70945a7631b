import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateRideFare, sumOfLines } from './fare';

const tariff = { baseOre: 58_00, perKmOre: 12_20, perMinOre: 8_42, minFareOre: 0 };

test('gives the published price of 07000 Sunnhordland: 265 kr for 8 km and 13 minutes', () => {
  expect(calculateRideFare(tariff, { distanceM: 8000, durationS: 780 })).toEqual({
    totalOre: 265_00,
    lines: [
      { kind: 'base', amountOre: 58_00 },
      { kind: 'distance', amountOre: 97_60, quantity: 8000 },
      { kind: 'time', amountOre: 109_46, quantity: 780 },
      { kind: 'rounding', amountOre: -6 },
    ],
  });
});

test('tops a short trip up to the minimum fare', () => {
  const fare = calculateRideFare(
    { ...tariff, minFareOre: 129_00 },
    { distanceM: 1000, durationS: 60 },
  );
  expect(fare.totalOre).toBe(129_00);
  expect(fare.lines.at(-1)).toEqual({ kind: 'minimum', amountOre: 50_38 });
});

test.each([
  [1499, 1_00],
  [1500, 2_00],
])('rounds once, half up: %i m at 1 kr a kilometre is %i øre', (distanceM, totalOre) => {
  const perKm = { baseOre: 0, perKmOre: 1_00, perMinOre: 0, minFareOre: 0 };
  expect(calculateRideFare(perKm, { distanceM, durationS: 0 }).totalOre).toBe(totalOre);
});

test('is always whole kroner, within half a krone of the formula, and the sum of its lines', () => {
  const ore = fc.nat(500_00);
  const tariffs = fc.record({ baseOre: ore, perKmOre: ore, perMinOre: ore, minFareOre: ore });
  const trips = fc.record({ distanceM: fc.nat(2_500_000), durationS: fc.nat(150_000) });
  const holds = fc.property(tariffs, trips, (rates, trip) => {
    const { totalOre, lines } = calculateRideFare(rates, trip);
    const metered =
      rates.baseOre +
      (rates.perKmOre * trip.distanceM) / 1000 +
      (rates.perMinOre * trip.durationS) / 60;
    expect(Math.abs(totalOre - Math.max(rates.minFareOre, metered))).toBeLessThanOrEqual(50.001);
    expect(totalOre % 100).toBe(0);
    expect(sumOfLines(lines)).toBe(totalOre);
  });
  fc.assert(holds, { seed: 1, numRuns: 1000 });
});
