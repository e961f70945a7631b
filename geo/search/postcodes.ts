import type { Place } from '../places/place';
import { COST } from './costs';
import type { Match } from './ranking';
import type { MatchOptions, Search } from './search';
import { spellingsOf, wordsOf } from './words';

/** "5003" or "NO-5003". */
const POSTCODE = /\b(?:no?-)?(\d{4})\b/gi;
/** Oslo has every postcode below this. Elsewhere, a region has the same first two digits. */
const OSLO_POSTCODE_LIMIT = 1300;

/** A rural house number can have four digits too. */
export const isPostcode = (word: string): boolean => /^\d{4}$/.test(word);

/**
 * The matches of `text` without its last postcode, which may be wrong or unknown. An address must
 * be in the postcode's region, or in a town that `text` names.
 */
export function searchWithoutPostcode(
  search: Search<Place>,
  text: string,
  options: MatchOptions,
): Match<Place>[] {
  const found = [...text.matchAll(POSTCODE)].at(-1);
  if (!found) return [];
  const before = text.slice(0, found.index);
  const remainder = `${before},${text.slice(found.index + found[0].length)}`;
  const mayBeHouseNumber = /^[1-9]/.test(found[0]) && /[a-zà-ž]\.? *$/i.test(before);

  return search(remainder, options)
    .filter(({ row }) => isInRegion(row, found[1]!) || isTownNamed(row, remainder))
    .map(match => ({
      ...match,
      cost: match.cost + COST.otherPostcode,
      type: mayBeHouseNumber && match.row.kind === 'street' ? 'street' : match.type,
    }));
}

/** True also for a place with no known postcode. */
function isInRegion(place: Place, postcode: string): boolean {
  const postcodes = wordsOf(place.keywords ?? '').filter(isPostcode);
  return postcodes.length === 0 || postcodes.some(own => getRegion(own) === getRegion(postcode));
}

function getRegion(postcode: string): string {
  return Number(postcode) < OSLO_POSTCODE_LIMIT ? 'Oslo' : postcode.slice(0, 2);
}

function isTownNamed({ municipality, keywords }: Place, text: string): boolean {
  const townWords = wordsOf(`${municipality} ${keywords}`).flatMap(spellingsOf);
  return wordsOf(text).some(word => word.length > 1 && townWords.includes(word));
}
