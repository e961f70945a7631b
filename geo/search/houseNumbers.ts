import { COST } from './costs';

/** "10", "10 B", "10-12" or "12/345". The letter may instead be the "i" of "10 i Oslo". */
const NUMBER =
  /(?<!\d)([1-9]\d{0,3})(?!\d)( ?\p{L}(?!\p{L}))?( ?[-/] ?\d{1,3}\p{L}?(?![\d\p{L}]))?/gu;
/** An entrance letter that is set apart from its number: "35-B", "35, oppg. B". */
const DETACHED_LETTER = /(?<=\d)(?:-|,? (?:oppg|inng)(?:ang)?[. ]+)(\p{L})(?!\p{L})/giu;
/** What tells a courier the way in, but not where the house is: "H0203", "3. etg", "nr.". */
const INSIDE_THE_HOUSE =
  /\b([hulk]\d{4}|\d+\.? ?(etg|etasje)|(leil|leilighet|oppg|oppgang|inngang)\.? (\d+|\p{L})|nr)\b\.?/giu;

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
    .replace(DETACHED_LETTER, '$1')
    .replace(INSIDE_THE_HOUSE, ' ');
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
      number: number.replaceAll(' ', '').toUpperCase(),
    })),
  );
}

/** What it costs to take the typed number for this house. Infinity when it cannot be meant. */
export function houseCost(typed: string, number: string): number {
  if (number === typed) return COST.exact;
  if (parseInt(number) === parseInt(typed)) return COST.otherEntrance;
  return number.startsWith(typed) ? COST.halfTypedNumber : Infinity;
}
