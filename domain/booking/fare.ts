import { z } from 'zod';
import { createOpenEnum } from '../shared/fields';
import type { ServiceType } from './fleet';

export const fareLineSchema = z.object({
  kind: createOpenEnum([
    'base',
    'distance',
    'time',
    'minimum',
    'rounding',
    'cancellation_fee',
    'hours',
    'late_hours',
    'deposit_kept',
  ]),
  amountOre: z.int(),
  /** Metres for `distance`, seconds for `time`, hours for `hours` and `late_hours`. */
  quantity: z.number().optional(),
  /** How many bikes an `hours` or `late_hours` line is for, if more than one. */
  vehicleCount: z.int().optional(),
});
export type FareLine = z.infer<typeof fareLineSchema>;

/** The lines add up to the total. */
export interface Fare {
  totalOre: number;
  lines: FareLine[];
}

export type RideTariff = Pick<ServiceType, 'baseOre' | 'perKmOre' | 'perMinOre' | 'minFareOre'>;

export interface TripMeasure {
  distanceM: number;
  durationS: number;
}

/** Sums are kept in 1/60,000 øre, where metres and seconds are exact, so that a half rounds up. */
const PARTS_PER_ORE = 60_000;

/** max(minimum, base + per km + per minute), rounded once, half up, to whole NOK. */
export function calculateRideFare(tariff: RideTariff, { distanceM, durationS }: TripMeasure): Fare {
  const distance = tariff.perKmOre * distanceM * 60;
  const time = tariff.perMinOre * durationS * 1000;
  const metered = tariff.baseOre * PARTS_PER_ORE + distance + time;
  const minimum = tariff.minFareOre * PARTS_PER_ORE;
  const totalOre = Math.round(Math.max(metered, minimum) / (100 * PARTS_PER_ORE)) * 100;

  const lines: FareLine[] = [
    { kind: 'base', amountOre: tariff.baseOre },
    { kind: 'distance', amountOre: Math.round(distance / PARTS_PER_ORE), quantity: distanceM },
    { kind: 'time', amountOre: Math.round(time / PARTS_PER_ORE), quantity: durationS },
  ];
  const rest = totalOre - sumOfLines(lines);
  if (rest !== 0) lines.push({ kind: metered < minimum ? 'minimum' : 'rounding', amountOre: rest });
  return { totalOre, lines };
}

export function sumOfLines(lines: readonly FareLine[]): number {
  return lines.reduce((sum, line) => sum + line.amountOre, 0);
}
