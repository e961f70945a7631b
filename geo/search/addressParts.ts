import { distanceM } from '@domain/shared/geometry';
import type { Place } from '../places/place';
import { normalizeAddress } from './houseNumbers';
import type { Match } from './ranking';
import { searchedWords, type MatchOptions, type Search } from './search';
import { wordsOf } from './words';

const TRAILING_COUNTRY = /\b(norge|noreg|norway)\W*$/i;
/** A comma, or the space between a house number and the next word. */
const PART_SEPARATOR = /,|(?<=\d ?[a-zà-ž]?) (?=[a-zà-ž]{2})/i;
const STREET_AND_NUMBER = /[a-zà-ž].*\d/i;
/** The maximum distance from a district's centre to an address in it. */
const DISTRICT_RADIUS_M = 2500;
/** Each part costs one search. */
const MAX_PART_COUNT = 5;

/**
 * The fallback for an address that does not match as a whole: one with a leading venue or c/o, or a
 * trailing district. It never returns an address in another town than `text` names.
 */
export function searchAddressParts(
  search: Search<Place>,
  text: string,
  options: MatchOptions,
): Match<Place>[] {
  if (searchedWords(text).length === 0) return [];
  const parts = splitAddress(text);
  const addressIndex = parts.findIndex(part => STREET_AND_NUMBER.test(part));
  if (addressIndex < 0 || parts.length === 1 || parts.length > MAX_PART_COUNT) return [];

  const findPlacesNamed = (name: string) =>
    search(name, { ...options, tolerance: 'word' }).flatMap(({ row, type }) =>
      type === 'exact' ? row : [],
    );
  // A leading part that is no town is a venue or a person, and is ignored.
  const prefixes = parts
    .slice(0, addressIndex)
    .map(name => ({ name, places: findPlacesNamed(name).filter(isTown) }))
    .filter(({ places }) => places.length > 0);
  const suffixes = parts
    .slice(addressIndex + 1)
    .map(name => ({ name, places: findPlacesNamed(name) }));
  const localities = [...suffixes, ...prefixes];

  const near = localities[0]?.places[0] ?? options.near;
  return search(parts[addressIndex]!, { ...options, near })
    .filter(({ row }) => localities.every(({ name, places }) => isInLocality(row, name, places)))
    .map(match => ({ ...match, isDistant: match.isDistant && localities.length === 0 }));
}

const isTown = ({ kind }: Place) => kind === 'town' || kind === 'village';

function splitAddress(text: string): string[] {
  return normalizeAddress(text)
    .replace(TRAILING_COUNTRY, '')
    .split(PART_SEPARATOR)
    .filter(part => wordsOf(part).length > 0);
}

/** Whether `name` is the address's municipality or post town, or `places` has its town or district. */
function isInLocality(address: Place, name: string, places: Place[]): boolean {
  const ownWords = wordsOf(`${address.municipality} ${address.keywords ?? ''}`);
  return (
    wordsOf(name).every(word => ownWords.includes(word)) ||
    places.some(
      ({ kind, municipality }) => kind === 'town' && municipality === address.municipality,
    ) ||
    places.some(place => distanceM(place, address) <= DISTRICT_RADIUS_M)
  );
}
