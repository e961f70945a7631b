import { expect, test } from 'vitest';
import { RENTAL_TARIFFS } from '../../dev/sample/rentals';
import { RIDE_TARIFFS } from '../../dev/sample/tariffs';
import { strictTariffSchema, tariffSchema } from './tariff';

const TARIFFS = { ...RIDE_TARIFFS, ...RENTAL_TARIFFS };

test.each([
  ['taxi', { baseOre: 58, perKmOre: 12, perMinOre: 8, minFareOre: 129 }, 'perKmOre'],
  ['taxi', { perKmOre: 12.2 }, 'perKmOre'],
  ['taxi', { lowestPrice: true }, 'lowestPrice'],
  ['taxi', { vatPercent: 0.12 }, 'vatPercent'],
  ['taxi', { waterOnly: true }, 'waterOnly'],
  ['taxi', { id: 'Taxi' }, "document's id"],
  ['boat_rental', { perHourOre: 450 }, 'perHourOre'],
  ['bike_rental', { perHourOre: 0 }, 'perHourOre'],
  ['boat_rental', { kind: 'ride' }, 'kind'],
])('%s with %j is rejected, naming %s', (code, changes, expectedText) => {
  const { error } = strictTariffSchema.safeParse({ ...TARIFFS[code], id: code, ...changes });
  expect(error.message).toContain(expectedText);
});

test("the app's schema accepts a field that a later release added", () => {
  expect(tariffSchema.safeParse({ ...TARIFFS.taxi, id: 'taxi', nightOre: 1 }).success).toBe(true);
});
