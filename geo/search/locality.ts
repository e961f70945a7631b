import { distanceM } from '@domain/shared/geometry';
import { DISTANT_PLACE_M, type PlaceKind } from '@domain/shared/places';
import type { Place } from '../places/place';
import type { SearchOptions } from '../types';
import { searchedWords, type Search } from './search';
import { isStreetEnding } from './streetEndings';

const LOCALITY_KINDS: PlaceKind[] = ['town', 'village', 'district'];
/** As in "Mo i Rana". */
const MAX_NAME_WORD_COUNT = 3;

/** The most specific town, village or district that `text` names beside a street or venue. */
export function findLocality(
  search: Search<Place>,
  text: string,
  options: SearchOptions,
): Place | undefined {
  const words = searchedWords(text);
  let locality: Place | undefined;

  // An address ends with its town, and whatever precedes the town must lie in it.
  for (let end = words.length; end > 0; end--) {
    if (continuesAsAddress(words[end])) continue;
    for (let start = Math.max(end - MAX_NAME_WORD_COUNT, 0); start < end; start++) {
      const candidates = search(words.slice(start, end).join(' '), {
        ...options,
        tolerance: 'word',
      })
        .filter(({ row, type }) => type === 'exact' && LOCALITY_KINDS.includes(row.kind))
        .map(({ row }) => row);
      const outer = locality;
      const found = candidates.find(place => !outer || isPartOf(place, outer));
      if (!found) continue;
      locality = found;
      end = start + 1;
      break;
    }
  }
  return locality;
}

/** "Hamar" is no town in "Hamar gate 4" or "Hamar 4", but it is before a postcode. */
function continuesAsAddress(nextWord: string | undefined): boolean {
  return nextWord !== undefined && (isStreetEnding(nextWord) || /^\d{1,3}$/.test(nextWord));
}

function isPartOf(inner: Place, outer: Place): boolean {
  return inner.size < outer.size && distanceM(inner, outer) <= DISTANT_PLACE_M;
}
