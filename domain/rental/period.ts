import { DAY, HALF_HOUR, HOUR, stepsBetween } from '../shared/time';
import { handsOutAt, takesBackAt, type OpeningHours } from './station';

export const MIN_HOURS = 1;
export const MAX_HOURS = 12;
const RENTAL_HORIZON_MS = 30 * DAY;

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

export function nextHalfHour(now: number): number {
  return Math.ceil(now / HALF_HOUR) * HALF_HOUR;
}

export function hoursProblem(hours: number): PeriodProblem | null {
  if (hours < MIN_HOURS) return 'hours_too_few';
  if (hours > MAX_HOURS) return 'hours_too_many';
  return Number.isInteger(hours) ? null : 'hours_not_whole';
}

/** Why the period cannot be booked at a station with these hours, whichever vehicle is asked for. */
export function periodProblem(
  period: Period,
  openingHours: OpeningHours | null,
  now: number,
): PeriodProblem | null {
  const wrongLength = hoursProblem(period.hours);
  if (wrongLength) return wrongLength;
  if (period.start % HALF_HOUR !== 0) return 'start_off_half_hour';
  if (period.start < now) return 'start_passed';
  if (period.start > now + RENTAL_HORIZON_MS) return 'too_far_ahead';
  if (!handsOutAt(openingHours, period.start)) return 'closed_at_start';
  return takesBackAt(openingHours, endOf(period)) ? null : 'closed_at_return';
}

/** The first start that fits the opening hours, or the next half-hour when none ever does. */
export function soonestStart(
  hours: number,
  openingHours: OpeningHours | null,
  now: number,
): number {
  const next = nextHalfHour(now);
  const fits = (start: number): boolean => !periodProblem({ start, hours }, openingHours, now);
  return stepsBetween(next, next + 2 * DAY, HALF_HOUR).find(fits) ?? next;
}
