import { z } from 'zod';
import { norwegianClock } from '../shared/time';

const LEAP_YEAR = 2028;
/** The first three letters of each month, in English and Norwegian. */
const MONTH_PATTERNS = 'jan feb mar apr ma[yi] jun jul aug sep o[ck]t nov de[cs]'
  .split(' ')
  .map(prefix => new RegExp(`^${prefix}`));
const DATE_PATTERNS = [
  /^(?<day>\d{1,2})[./] ?(?<month>\d{1,2})(?:[./](?:\d{2}|\d{4})?)?$/,
  /^(?<day>\d{1,2})\.? ?(?<month>[a-z]+)\.?(?: \d{4})?$/,
  /^(?<month>[a-z]+)\.?(?: (?<day>\d{1,2}))?$/,
];

function replaceIsoDates(text: string): string {
  return text.replace(/\d{4}-(\d{2})-(\d{2})/g, '$2.$1');
}

/** "DD.MM", or null if `text` is no date. A month alone is its first day or its last, by `bound`. */
function parseDayOfYear(text: string, bound: 'first' | 'last'): string | null {
  const cleaned = replaceIsoDates(text).trim().toLowerCase().replace(/\s+/g, ' ');
  const groups = DATE_PATTERNS.map(pattern => pattern.exec(cleaned)?.groups).find(Boolean);
  const monthText = groups?.month ?? '';
  const month = Number(monthText) || MONTH_PATTERNS.findIndex(name => name.test(monthText)) + 1;
  const lastDay = new Date(Date.UTC(LEAP_YEAR, month, 0)).getUTCDate();
  const day = Number(groups?.day ?? (bound === 'first' ? 1 : lastDay));
  if (month < 1 || month > 12 || day < 1 || day > lastDay) return null;
  return [day, month].map(part => String(part).padStart(2, '0')).join('.');
}

function createDayOfYearSchema(bound: 'first' | 'last'): z.ZodType<string> {
  return z
    .string()
    .transform(text => parseDayOfYear(text, bound))
    .pipe(z.string('Expected a day and a month, such as 30.9 or 30 September'));
}

function splitRange(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const [from, ...rest] = replaceIsoDates(value).split(/[-–—]|\s(?:to|til)\s/i);
  return { from, until: rest.join('-') };
}

/** The first and the last day of every year, as "DD.MM". It may span New Year. */
export const seasonSchema = z.preprocess(
  splitRange,
  z.object({ from: createDayOfYearSchema('first'), until: createDayOfYearSchema('last') }),
);
export type Season = z.infer<typeof seasonSchema>;

/** Noon on `dayOfYear` in a leap year, for comparing and formatting. */
export function toReferenceInstant(dayOfYear: string): number {
  return Date.UTC(LEAP_YEAR, Number(dayOfYear.slice(3)) - 1, Number(dayOfYear.slice(0, 2)), 12);
}

export function isInSeason(season: Season | null, instant: number): boolean {
  if (!season) return true;
  const day = toReferenceInstant(norwegianClock(instant).format('DD.MM'));
  const [from, until] = [toReferenceInstant(season.from), toReferenceInstant(season.until)];
  return from <= until ? from <= day && day <= until : from <= day || day <= until;
}
