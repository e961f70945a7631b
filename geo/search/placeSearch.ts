import type { FoundPlace } from '@domain/shared/places';
import { toFoundPlace, type Place } from '../places/place';
import type { SearchOptions } from '../types';
import { searchAddressParts } from './addressParts';
import { COST } from './costs';
import { findLocality } from './locality';
import { mergeMatches, removeDuplicates } from './merge';
import { searchWithoutPostcode } from './postcodes';
import { byRank, type Match } from './ranking';
import { DEFAULT_LIMIT, type Search } from './search';

/** The searches over the operator's extracts. */
export interface LocalSearches {
  searchNamed: Search<Place>;
  searchAddresses: Search<Place>;
}

/** Searches all sources, and reads `text` more and more freely until something matches. */
export function createPlaceSearch(
  searchBundled: Search<Place>,
  local: LocalSearches | undefined,
): (text: string, options: SearchOptions) => FoundPlace[] {
  const searchNamed = combineSearches(searchBundled, local ? [local.searchNamed] : []);
  const searchAll = combineSearches(
    searchBundled,
    local ? [local.searchNamed, local.searchAddresses] : [],
  );

  const searchWholeOrParts: Search<Place> = (text, options = {}) => {
    const matches = searchAll(text, options);
    return local && matches.length === 0 ? searchAddressParts(searchAll, text, options) : matches;
  };

  const searchAnyPostcode: Search<Place> = (text, options = {}) => {
    const matches = searchWholeOrParts(text, options);
    if (matches.some(isExact)) return matches;
    const others = searchWithoutPostcode(searchWholeOrParts, text, options);
    const merged = removeDuplicates([...matches, ...others].sort(byRank));
    return merged.slice(0, options.limit ?? DEFAULT_LIMIT);
  };

  /** Looking for typos is the slow step in a large index, so it is the last resort there. */
  function findMatches(text: string, options: SearchOptions): Match<Place>[] {
    const matches = local ? searchAnyPostcode(text, { ...options, tolerance: 'prefix' }) : [];
    const isGoodEnough = matches.some(match => isExact(match) || match.cost < COST.typo);
    return isGoodEnough ? matches : searchAnyPostcode(text, options);
  }

  return (text, options) => {
    const matches = findMatches(text, options);
    const results = matches.map(({ row, type, isDistant }): FoundPlace => ({
      ...toFoundPlace(row, options.language),
      match: type === 'exact' && isDistant ? 'partial' : type,
    }));
    if (matches.some(isExact)) return results;

    const street = results[matches.findIndex(isPossiblePinStart)];
    if (street)
      return results.map(result => (result === street ? { ...street, isPinStart: true } : result));
    const locality = findLocality(searchNamed, text, options);
    if (!locality) return results;
    return [
      ...results,
      { ...toFoundPlace(locality, options.language), match: 'locality', isPinStart: true },
    ];
  };
}

function combineSearches(
  searchBundled: Search<Place>,
  localSearches: Search<Place>[],
): Search<Place> {
  return (text, options) =>
    mergeMatches(
      searchBundled(text, options),
      localSearches.flatMap(search => search(text, options)),
      options?.limit,
    );
}

function isExact({ type, isDistant }: Match<Place>): boolean {
  return type === 'exact' && !isDistant;
}

function isPossiblePinStart({ row, isDistant }: Match<Place>): boolean {
  return !isDistant && (row.kind === 'street' || row.kind === 'address');
}
