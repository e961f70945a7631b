import { distanceM } from '@domain/shared/geometry';
import { DISTANT_PLACE_M, type FoundPlace } from '@domain/shared/places';
import { toFoundPlace, type Place } from '../places/place';
import type { SearchOptions } from '../types';
import { findLocality } from './locality';
import type { Match } from './ranking';
import type { Search } from './search';

/** Gives each match its type and, when none is exact, marks where a pin for `text` should start. */
export function toSearchResults(
  search: Search<Place>,
  text: string,
  matches: Match<Place>[],
  options: SearchOptions,
): FoundPlace[] {
  const { near, language } = options;
  const isAddress = ({ row }: Match<Place>) => row.kind === 'address' || row.kind === 'street';
  const needsLocality = matches.every(match => match.type !== 'exact' || isAddress(match));
  const locality = needsLocality ? findLocality(search, text, options) : undefined;
  const centre = locality ?? near;
  const isLocal = ({ row }: Match<Place>) => !centre || distanceM(row, centre) <= DISTANT_PLACE_M;

  const results = matches.map((match): FoundPlace => {
    const isNamesake = match.type === 'exact' && isAddress(match) && !isLocal(match);
    return { ...toFoundPlace(match.row, language), match: isNamesake ? 'partial' : match.type };
  });
  if (results.some(({ match }) => match === 'exact')) return results;

  const street = results[matches.findIndex(match => isAddress(match) && isLocal(match))];
  if (street) street.isPinStart = true;
  else if (locality) {
    results.push({ ...toFoundPlace(locality, language), match: 'locality', isPinStart: true });
  }
  return results;
}
