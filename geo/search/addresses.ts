import { distanceM, type Point } from '@domain/shared/geometry';
import { listHouseNumbers, type AddressTable, type Street } from '../places/addressTable';
import type { Place } from '../places/place';
import { COST } from './costs';
import { houseCost, houseReadings } from './houseNumbers';
import { isPostcode } from './postcodes';
import { byRank, getRankingWeight, Ranking, type Match } from './ranking';
import {
  createIndexSearch,
  DEFAULT_LIMIT,
  resolveRows,
  searchedWords,
  type Search,
} from './search';
import type { SearchIndex } from './searchIndex';
import { listPlainEndingReadings } from './streetEndings';
import { wordsOf } from './words';

/** Many towns have a Storgata, and the nearest may lack the number. */
const MAX_STREET_COUNT = 40;
/** More than any address needs. It keeps a text full of numbers from taking long. */
const MAX_READING_COUNT = 3;
/** A cost too small to matter, except that it puts 10A before 10B. */
const NEXT_HOUSE_COST = 1e-6;

/**
 * Finds streets and the houses on them. Only streets are indexed, so `streetIndex` grows with their
 * number and not with that of the addresses.
 */
export function createAddressSearch(streetIndex: SearchIndex, table: AddressTable): Search<Place> {
  const searchStreets = resolveRows(createStreetSearch(streetIndex), row => table.getStreet(row));

  return (text, options = {}) => {
    if (searchedWords(text).length === 0) return [];
    const houses = houseReadings(text)
      .slice(0, MAX_READING_COUNT)
      .flatMap(({ street, number }) =>
        searchStreets(street, { ...options, limit: MAX_STREET_COUNT }).flatMap(match =>
          matchHouses(table, match, number, options.near),
        ),
      );
    const matches = [...searchStreets(text, options), ...houses];
    return matches.sort(byRank).slice(0, options.limit ?? DEFAULT_LIMIT);
  };
}

/** The houses on a matched street that `typedNumber` may mean, and the street if none has it. */
function matchHouses(
  table: AddressTable,
  street: Match<Street>,
  typedNumber: string,
  near: Point | undefined,
): Match<Place>[] {
  // "5003 Bergen" is not a house on Bergensgata.
  if (isPostcode(typedNumber) && street.type !== 'exact' && street.cost < COST.typo) return [];

  const numbers = listHouseNumbers(street.row);
  const costs = numbers.map(number => houseCost(typedNumber, number));
  const matches = costs.flatMap((cost, index): Match<Place>[] => {
    if (cost === Infinity) return [];
    const row = table.getAddress(street.row, index, numbers[index]!);
    return [
      {
        ...street,
        row,
        cost: street.cost + cost + (index - costs.indexOf(cost)) * NEXT_HOUSE_COST,
        weight: getRankingWeight(row.size, near ? distanceM(row, near) : 0),
        type: cost <= COST.inRange ? street.type : 'partial',
      },
    ];
  });
  if (costs.some(cost => cost <= COST.otherEntrance)) return matches;
  return [...matches, { ...street, cost: street.cost + COST.noSuchHouse, type: 'street' }];
}

function createStreetSearch(streetIndex: SearchIndex): Search<number> {
  const search = createIndexSearch(streetIndex);

  return (text, options) => {
    const streetOptions = { ...options, prefersNearby: true };
    const ranking = new Ranking<number>(options?.limit ?? DEFAULT_LIMIT);
    for (const match of search(text, streetOptions)) ranking.offer(match);

    for (const reading of listPlainEndingReadings(wordsOf(text)).slice(0, MAX_READING_COUNT)) {
      // As a prefix, the "stor" of "Storgata" would match Stortingsgata.
      const readingOptions = { tolerance: 'prefix', wholeWords: reading.parts } as const;
      for (const match of search(reading.text, { ...streetOptions, ...readingOptions })) {
        ranking.offer({ ...match, cost: match.cost + COST.respelled });
      }
    }
    return ranking.best;
  };
}
