import { distanceM } from '@domain/shared/geometry';
import type { Place } from '../places/place';
import type { SearchOptions } from '../types';
import { COST } from './costs';
import { normalizeAddress } from './houseNumbers';
import type { Match } from './ranking';
import { searchedWords, type Search } from './search';
import { wordsOf } from './words';

const TRAILING_COUNTRY = /\b(norge|noreg|norway)\W*$/i;
/** A postcode may be ignored only if a post town follows it, because the town is verified. */
const POSTCODE_BEFORE_TOWN = /\b(no?-)?\d{4}(?= \p{L})/giu;
/** A comma, or the space between a house number and the next word. */
const PART_SEPARATOR = /,|(?<=\d ?\p{L}?) (?=\p{L}{2})/u;
const STREET_AND_NUMBER = /\p{L}.*\d/u;
/** The maximum distance from a district's centre to an address in it. */
const DISTRICT_RADIUS_M = 2500;
/** Each part costs one search. */
const MAX_PART_COUNT = 5;

/**
 * The fallback for an address that does not match as a whole: one with a leading venue or c/o, a
 * trailing district, or a wrong postcode. It never returns an address in another town than `text`
 * names.
 */
export function searchAddressParts(
  search: Search<Place>,
  text: string,
  options: SearchOptions,
): Match<Place>[] {
  if (searchedWords(text).length === 0) return [];
  const parts = splitAddress(text);
  const addressIndex = parts.findIndex(part => STREET_AND_NUMBER.test(part));
  if (addressIndex < 0 || parts.length === 1 || parts.length > MAX_PART_COUNT) return [];

  const findPlacesNamed = (name: string) =>
    search(name, options).flatMap(({ row, cost }) => (cost < COST.halfTyped ? row : []));

  let matches = search(parts[addressIndex]!, options);
  for (const prefix of parts.slice(0, addressIndex)) {
    const towns = findPlacesNamed(prefix).filter(({ kind }) => ['town', 'village'].includes(kind));
    if (towns.length > 0) matches = matches.filter(({ row }) => isInLocality(row, prefix, towns));
  }
  for (const suffix of parts.slice(addressIndex + 1)) {
    const places = findPlacesNamed(suffix);
    matches = matches.filter(({ row }) => isInLocality(row, suffix, places));
  }
  return matches;
}

function splitAddress(text: string): string[] {
  return normalizeAddress(text)
    .replace(TRAILING_COUNTRY, '')
    .replace(POSTCODE_BEFORE_TOWN, ',')
    .split(PART_SEPARATOR)
    .filter(part => wordsOf(part).length > 0);
}

/** Whether `name` is the address's municipality, or one of the `places` with that name is near. */
function isInLocality(address: Place, name: string, places: Place[]): boolean {
  return (
    wordsOf(name).join() === wordsOf(address.municipality).join() ||
    places.some(place => distanceM(place, address) <= DISTRICT_RADIUS_M)
  );
}
