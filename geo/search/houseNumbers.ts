import { COST } from './costs';

/** "10", "10 B", "10-12" or "12/345". The letter may instead be the "i" of "10 i Oslo". */
const NUMBER =
  /(?<!\d)([1-9]\d{0,3})(?!\d)( ?[a-zà-ž](?![a-zà-ž]))?( ?[-/] ?\d{1,3}[a-zà-ž]?(?![\da-zà-ž]))?/gi;
/** An entrance letter that is set apart from its number: "35-B", "35, oppg. B". */
const DETACHED_LETTER = /(?<=\d)(?:-|,? (?:oppg|inng)(?:ang)?[. ]+)([a-zà-ž])(?![a-zà-ž])/gi;
/** What tells a courier the way in, but not where the house is: "H0203", "3. etg", "nr.". */
const INSIDE_THE_HOUSE =
  /\b([hulk]\d{4}|\d+\.? ?(etg|etasje)|(leil|leilighet|oppg|oppgang|inngang)\.? (\d+|[a-zà-ž])|nr)\b\.?/gi;

const DASHES = /[\u2010-\u2015\u2212]/g;
const RANGE = /^(\d+)\D?-(\d+)\D?$/;

/** One way to read typed text as a street and a house on it. */
export interface HouseReading {
  street: string;
  number: string;
}

/** Joins an entrance letter to its house number, and removes floor and flat numbers. */
export function normalizeAddress(text: string): string {
  return text
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(DASHES, '-')
    .replace(DETACHED_LETTER, '$1')
    .replace(INSIDE_THE_HOUSE, ' ');
}

/** The form in which house numbers are stored and compared: "10B", "12-16". */
export function normalizeHouseNumber(text: string): string {
  return text.replace(/\s/g, '').replace(DASHES, '-').toUpperCase();
}

/** A street can have a number in its name, as 7. juni-plassen has, so each number is tried. */
export function houseReadings(typed: string): HouseReading[] {
  const text = normalizeAddress(typed);
  return [...text.matchAll(NUMBER)].flatMap(({ 0: whole, 1: digits = '', 2: letter, index }) =>
    (letter === ' i' || /^ .$/.test(text.slice(index + digits.length))
      ? [whole, digits]
      : [whole]
    ).map(number => ({
      street: `${text.slice(0, index)} ${text.slice(index + number.length)}`,
      number: normalizeHouseNumber(number),
    })),
  );
}

/** What it costs to take the typed number for this house. Infinity when it cannot be meant. */
export function houseCost(typed: string, number: string): number {
  if (number === typed) return COST.exact;
  if (isInRange(Number(typed), number)) return COST.inRange;
  if (parseInt(number) === parseInt(typed)) return COST.otherEntrance;
  return number.startsWith(typed) ? COST.halfTypedNumber : Infinity;
}

/** "12-16" is one side of the street and lacks 13, while "12-15" is both sides. */
function isInRange(typed: number, number: string): boolean {
  const range = RANGE.exec(number);
  if (!range) return false;
  const [first, last] = [Number(range[1]), Number(range[2])];
  const step = (last - first) % 2 === 0 ? 2 : 1;
  return typed >= first && typed <= last && (typed - first) % step === 0;
}
