import type { Rental } from '../booking/booking';
import { DAY, HALF_HOUR, HOUR, stepsBetween } from '../shared/time';
import { isInSeason } from './season';
import { handsOutAt, takesBackAt, type OpeningTimes } from './station';

export const MIN_HOURS = 1;
export const MAX_HOURS = 12;
export const RENTAL_HORIZON_DAYS = 30;

export interface Period {
  start: number;
  hours: number;
}

/** From `from` up to, but not including, `until`. */
export interface Span {
  from: number;
  until: number;
}

export type PeriodProblem =
  | 'hours_too_few'
  | 'hours_too_many'
  | 'hours_not_whole'
  | 'start_off_half_hour'
  | 'start_passed'
  | 'too_far_ahead'
  | 'out_of_season'
  | 'closed_at_start'
  | 'closed_at_return';

export function endOf({ start, hours }: Period): number {
  return start + hours * HOUR;
}

export function spanOf(period: Period): Span {
  return { from: period.start, until: endOf(period) };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.from < b.until && b.from < a.until;
}

export type HeldPeriod = Pick<Rental, 'scheduledFor' | 'rentalHours' | 'extendingTo'>;

export function getPeriod({ scheduledFor, rentalHours }: HeldPeriod): Period {
  return { start: scheduledFor, hours: rentalHours };
}

/** All the time that an open rental holds, a pending extension included. */
export function getHeldSpan({ scheduledFor, rentalHours, extendingTo }: HeldPeriod): Span {
  return spanOf({ start: scheduledFor, hours: extendingTo ?? rentalHours });
}

/** The largest number of `spans` that cover one instant of `window`. */
export function countPeakOverlap(spans: readonly Span[], window: Span): number {
  const inside = spans.filter(span => overlaps(span, window));
  const countCovering = (instant: number): number =>
    inside.filter(({ from, until }) => from <= instant && instant < until).length;
  return Math.max(0, ...inside.map(({ from }) => countCovering(Math.max(from, window.from))));
}

export function nextHalfHour(now: number): number {
  return Math.ceil(now / HALF_HOUR) * HALF_HOUR;
}

export function hoursProblem(hours: number): PeriodProblem | null {
  if (hours < MIN_HOURS) return 'hours_too_few';
  if (hours > MAX_HOURS) return 'hours_too_many';
  return Number.isInteger(hours) ? null : 'hours_not_whole';
}

/** Why the period cannot be booked at the station, whichever vehicle is asked for. */
export function validatePeriod(
  period: Period,
  { openingHours, season }: OpeningTimes,
  now: number,
): PeriodProblem | null {
  const wrongLength = hoursProblem(period.hours);
  if (wrongLength) return wrongLength;
  if (period.start % HALF_HOUR !== 0) return 'start_off_half_hour';
  if (period.start < now) return 'start_passed';
  if (period.start > now + RENTAL_HORIZON_DAYS * DAY) return 'too_far_ahead';
  if (!isInSeason(season, period.start)) return 'out_of_season';
  if (!handsOutAt(openingHours, period.start)) return 'closed_at_start';
  return takesBackAt(openingHours, endOf(period)) ? null : 'closed_at_return';
}

/** The first start that fits the opening hours, or the next half-hour when none ever does. */
export function soonestStart(hours: number, station: OpeningTimes, now: number): number {
  const next = nextHalfHour(now);
  const fits = (start: number): boolean => !validatePeriod({ start, hours }, station, now);
  return stepsBetween(next, next + 2 * DAY, HALF_HOUR).find(fits) ?? next;
}
