import { expect, it } from 'vitest';
import { vatIncluded } from './receipt';

it.each([
  [11_200, 12, 1200],
  [26_500, 12, 2839],
  [125_000, 25, 25_000],
  [5000, 0, 0],
])('finds in %i øre at %i%% a VAT of %i øre', (totalOre, percent, vatOre) => {
  expect(vatIncluded(totalOre, percent)).toBe(vatOre);
});
