import { HOUR, norwegianClock } from '@domain/shared/time';

export const MAX_LENGTHS = { hour: 24, day: 30, month: 12 };
export type LengthUnit = keyof typeof MAX_LENGTHS;

/** Days and months end at the Norwegian time of day of `from`, also across a clock change. */
export function calculateBlockEnd(from: number, length: number, unit: LengthUnit): number {
  if (unit === 'hour') return from + length * HOUR;
  const endClock = norwegianClock(from).add(length, unit);
  const estimate = from + endClock.diff(norwegianClock(from));
  return estimate + endClock.diff(norwegianClock(estimate));
}
