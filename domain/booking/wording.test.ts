import { expect, it } from 'vitest';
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
