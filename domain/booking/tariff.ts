import { z } from 'zod';
import { calculateRideFare } from './fare';
import { isOnWater, rideCodeSchema, serviceTypeSchema } from './fleet';

const REFERENCE_RIDE = { distanceM: 10_000, durationS: 900 };
/** A lower price for the reference ride, or for one rental hour, was typed in kroner or left at 0. */
const MIN_PRICE_ORE = { land: 10_00, water: 100_00 };

/** `serviceTypes/{code}`, with the checks that catch a mistyped price. */
export const tariffSchema = serviceTypeSchema
  .extend({ id: z.string() })
  .superRefine((tariff, context) => {
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const isRide = rideCodeSchema.safeParse(tariff.code).success;
    const onWater = isOnWater(tariff.code);
    const expectedKind = isRide ? 'ride' : 'rental';

    if (tariff.code !== tariff.id) return addIssue('code', "must equal the document's id");
    if (tariff.kind !== expectedKind) addIssue('kind', `must be ${expectedKind}`);
    if (isRide && tariff.waterOnly !== onWater) addIssue('waterOnly', `must be ${onWater}`);
    if (tariff.vatPercent > 0 && tariff.vatPercent < 1) addIssue('vatPercent', 'write 12% as 12');

    const priceOre = isRide
      ? calculateRideFare(tariff, REFERENCE_RIDE).totalOre
      : tariff.perHourOre;
    if (priceOre < MIN_PRICE_ORE[onWater ? 'water' : 'land']) {
      addIssue(isRide ? 'perKmOre' : 'perHourOre', 'too low. Amounts are in øre, so 58 kr is 5800');
    }
  });

/**
 * The server also rejects unknown fields, since a misspelt `depositOre` or `lowestPriceApplies`
 * would change what riders pay. The app accepts them, since it may be older than the document.
 */
export const strictTariffSchema = tariffSchema.strict();
