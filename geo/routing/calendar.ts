import { DAY, norwegianClock } from '@domain/shared/time';

/** Days are indexed as in a leap year, so that a date has the same index in every year. */
export const DAYS_PER_YEAR = 366;
const LEAP_YEAR = 2000;

/** `month` counts from 0 and `date` from 1. */
export function toDayIndex(month: number, date: number): number {
  return (Date.UTC(LEAP_YEAR, month, date) - Date.UTC(LEAP_YEAR, 0)) / DAY;
}

/** The index of the day that it is in Norway at `instant`. */
export function getDayIndex(instant: number): number {
  const clock = norwegianClock(instant);
  return toDayIndex(clock.month(), clock.date());
}

/** `seasonDays` has `DAYS_PER_YEAR` values for each season, which are 1 on its closed days. */
export function isClosedOn(seasonDays: Uint8Array, season: number, dayIndex?: number): boolean {
  return dayIndex !== undefined && seasonDays[season * DAYS_PER_YEAR + dayIndex] === 1;
}
