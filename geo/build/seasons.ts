import { DAYS_PER_YEAR, toDayIndex } from '../routing/calendar';
import type { Tags } from './areas/pbf';

/** One character for each day index: 1 on a day when the road is closed, and 0 otherwise. */
export type Season = string;

type DayTest = (dayIndex: number) => boolean;

const NEVER: Season = '0'.repeat(DAYS_PER_YEAR);

const MONTHS = 'jan feb mar apr ma[yi] jun jul aug sep o[ck]t nov de[cs]'
  .split(' ')
  .map(prefix => new RegExp(`^${prefix}`));
/** Mountain roads mostly close in November and open in late May, whatever the calendar says. */
const NAMED_PERIODS = new Map([
  ['winter', 'nov-may'],
  ['snow', 'nov-may'],
  ['spring', 'apr-may'],
  ['summer', 'jun-oct'],
  ['autumn', 'sep-oct'],
]);
const DATE = /^([a-z]{3,9})\.? ?([0-3]?\d)?$/;
/** `value @ condition`, where a condition with semicolons is in parentheses. */
const CONDITIONAL_RULE = /([a-z_]+)\s*@\s*(?:\(([^)]*)\)|([^;]*))/g;

export interface SeasonalRule {
  value: string;
  appliesOn: DayTest;
}

/** The rules of a `*:conditional` tag that depend on the time of year alone. */
export function parseSeasonalRules(conditional: string): SeasonalRule[] {
  return [...conditional.toLowerCase().matchAll(CONDITIONAL_RULE)].flatMap(match => {
    const appliesOn = parsePeriods(match[2] ?? match[3]!);
    return appliesOn ? { value: match[1]!, appliesOn } : [];
  });
}

/** The days on which a road is closed because it is not cleared of snow, or is `seasonal`. */
export function parseUnmaintainedDays(tags: Tags): DayTest | undefined {
  const isOpen = tags.seasonal && parsePeriods(tags.seasonal.replace('yes', 'summer'));
  if (isOpen) return dayIndex => !isOpen(dayIndex);
  const isUnploughed = tags.snowplowing === 'no' || tags.winter_service === 'no';
  return isUnploughed ? parsePeriods('winter') : undefined;
}

/** Numbers the distinct seasons. Number 0 is for what is never closed. */
export class SeasonTable {
  private readonly indexes = new Map([[NEVER, 0]]);

  getIndex(season?: Season): number {
    if (!season) return 0;
    if (!this.indexes.has(season)) this.indexes.set(season, this.indexes.size);
    return this.indexes.get(season)!;
  }

  /** The table that `isClosedOn` reads. */
  toDays(): Uint8Array {
    return Uint8Array.from([...this.indexes.keys()].join(''), Number);
  }
}

export function createSeason(isClosed: DayTest): Season {
  return Array.from(NEVER, (_, dayIndex) => Number(isClosed(dayIndex))).join('');
}

/** Reads "Nov-May", "Oct 14-March 16, Jul" or "winter". Undefined for hours, weekdays or years. */
export function parsePeriods(text: string): DayTest | undefined {
  const periods = text
    .toLowerCase()
    .replace(/:? 00:00-24:00/g, '')
    .split(/[,;]/)
    .map(period => parsePeriod(period.trim()));
  if (!periods.every(period => period !== undefined)) return undefined;
  return dayIndex => periods.some(includes => includes(dayIndex));
}

function parsePeriod(text: string): DayTest | undefined {
  const [from = '', to = from, ...rest] = (NAMED_PERIODS.get(text) ?? text).split(/\s*[-–]\s*/);
  const first = parseDate(from, 'first');
  // "Dec 24-26" names its month once.
  const last = parseDate(/^\d+$/.test(to) ? from.replace(/\d+$/, to) : to, 'last');
  if (first === undefined || last === undefined || rest.length > 0) return undefined;
  return first <= last
    ? dayIndex => dayIndex >= first && dayIndex <= last
    : dayIndex => dayIndex >= first || dayIndex <= last;
}

/** `defaultDate` is the day that a month without a date stands for. */
function parseDate(text: string, defaultDate: 'first' | 'last'): number | undefined {
  const [, name = '', date] = DATE.exec(text) ?? [];
  const month = MONTHS.findIndex(prefix => prefix.test(name));
  if (month < 0) return undefined;
  if (date) return toDayIndex(month, Number(date));
  return defaultDate === 'first' ? toDayIndex(month, 1) : toDayIndex(month + 1, 0);
}
