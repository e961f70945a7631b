import type { Place } from '../places/place';
import { COST } from './costs';
import { houseCost, houseReadings } from './houseNumbers';
import { createRanking, type Match } from './ranking';
import { createSearch, DEFAULT_LIMIT, searchedWords, type Search } from './search';
import { listStreetAliases } from './streetAliases';
import { withPlainEnding } from './streetEndings';
import { wordsOf } from './words';

/** Many towns have a Storgata, and the nearest may lack the number. */
const STREETS_TRIED = 40;
/** More than any address needs. It keeps a text full of numbers from taking long. */
const MOST_READINGS = 3;

/** A cost too small to matter, except that it puts 10A before 10B. */
const NEXT_HOUSE = 1e-6;

type Numbered = Place & { numbers: string };

/**
 * Finds named places, streets and the houses on them. Only streets are indexed, so the index grows
 * with their number and not with that of the addresses.
 */
export function createAddressSearch<Street extends Numbered>(
  streets: readonly Street[],
  named: readonly Place[],
  addressOn: (street: Street, position: number) => Place,
): Search<Place> {
  const searchNamed = createSearch(named);
  const searchStreets = createStreetSearch(streets);

  return (text, { near, limit = DEFAULT_LIMIT } = {}) => {
    if (searchedWords(text).length === 0) return [];
    const ranking = createRanking<Place>(limit, near);
    for (const search of [searchNamed, searchStreets]) {
      for (const { row, cost, type } of search(text, { near, limit }))
        ranking.offer(row, cost, type);
    }

    for (const reading of houseReadings(text).slice(0, MOST_READINGS)) {
      for (const { row, cost, type } of searchStreets(reading.street, {
        near,
        limit: STREETS_TRIED,
      })) {
        const costs = row.numbers.split(' ').map(number => houseCost(reading.number, number));
        costs.forEach((extra, position) => {
          if (extra === Infinity) return;
          const inOrder = (position - costs.indexOf(extra)) * NEXT_HOUSE;
          ranking.offer(
            addressOn(row, position),
            cost + extra + inOrder,
            extra === COST.exact ? type : 'partial',
          );
        });
        if (Math.min(...costs) > COST.otherEntrance)
          ranking.offer(row, cost + COST.noSuchHouse, 'street');
      }
    }
    return ranking.best;
  };
}

/** A street may be among the matches more than once, and they are in no order. */
function createStreetSearch<Street extends Place>(streets: readonly Street[]): Search<Street> {
  const search = createSearch(
    streets.map(street => ({ ...street, aliases: listStreetAliases(street.name) })),
  );

  return (text, options) => {
    const respelled = withPlainEnding(wordsOf(text))
      .slice(0, MOST_READINGS)
      .flatMap(words => search(words.join(' '), options))
      // Ending and name must both fit, or "Kirkeveien" would bring every street on "Kirke".
      .filter(({ cost }) => cost < COST.typo)
      .map(({ cost, ...match }): Match<Street> => ({ ...match, cost: cost + COST.respelled }));
    return [...search(text, options), ...respelled];
  };
}
