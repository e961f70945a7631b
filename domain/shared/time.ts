import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HALF_HOUR = 30 * MINUTE;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch milliseconds. */
export const instantSchema = z.int().min(0).max(Date.UTC(2200, 0));

/** A Norwegian calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

const DAY_FORMAT = 'YYYY-MM-DD';

function clockChange(year: number, month: number): number {
  const lastDay = Date.UTC(year, month, 0, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY;
}

/**
 * The EU rule: 01:00 UTC on the last Sundays of March and October.
 * dayjs's timezone plugin is unreliable on Hermes.
 */
export function isSummerTime(instant: number): boolean {
  const year = new Date(instant).getUTCFullYear();
  return instant >= clockChange(year, 3) && instant < clockChange(year, 10);
}

/** What a clock in Norway shows. For reading and formatting only, not for arithmetic. */
export function norwegianClock(instant: number): Dayjs {
  return dayjs.utc(instant + (isSummerTime(instant) ? 2 : 1) * HOUR);
}

/** True in the two autumn hours that both read 02:xx. */
export function isRepeatedHour(instant: number): boolean {
  return isSummerTime(instant - HOUR) && !isSummerTime(instant + HOUR);
}

export function dayOf(instant: number): string {
  return norwegianClock(instant).format(DAY_FORMAT);
}

export function addDays(day: string, days: number): string {
  return dayjs.utc(day).add(days, 'day').format(DAY_FORMAT);
}

export function startOfDay(day: string): number {
  const inWinter = dayjs.utc(day).valueOf() - HOUR;
  return isSummerTime(inWinter) ? inWinter - HOUR : inWinter;
}

/** Every `step` from `from` up to, but not including, `until`. */
export function stepsBetween(from: number, until: number, step: number): number[] {
  return Array.from({ length: Math.ceil((until - from) / step) }, (_, i) => from + i * step);
}

export function stepsOn(day: string, step: number): number[] {
  return stepsBetween(startOfDay(day), startOfDay(addDays(day, 1)), step);
}

/** 48 slots, or 46 and 50 on the days the clocks change. */
export function halfHoursOn(day: string): number[] {
  return stepsOn(day, HALF_HOUR);
}
