import type { RideCode, ServiceType } from '@domain/booking/fleet';

const ride = {
  kind: 'ride',
  perHourOre: 0,
  depositOre: 0,
  vatPercent: 12,
  lowestPriceApplies: false,
  active: true,
} as const;

/** Sample prices, in the range that Norwegian operators ask. */
export const RIDE_TARIFFS: Record<RideCode, ServiceType> = {
  taxi: {
    ...ride,
    code: 'taxi',
    baseOre: 58_00,
    perKmOre: 12_20,
    perMinOre: 8_42,
    minFareOre: 129_00,
    capacity: 4,
    waterOnly: false,
  },
  limo: {
    ...ride,
    code: 'limo',
    baseOre: 250_00,
    perKmOre: 26_00,
    perMinOre: 14_00,
    minFareOre: 490_00,
    capacity: 6,
    waterOnly: false,
  },
  boat: {
    ...ride,
    code: 'boat',
    baseOre: 290_00,
    perKmOre: 45_00,
    perMinOre: 10_00,
    minFareOre: 450_00,
    capacity: 8,
    waterOnly: true,
  },
  yacht: {
    ...ride,
    code: 'yacht',
    baseOre: 1500_00,
    perKmOre: 120_00,
    perMinOre: 35_00,
    minFareOre: 2400_00,
    capacity: 12,
    waterOnly: true,
  },
};
