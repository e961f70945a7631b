import { distanceM, type Point } from '@domain/shared/geometry';
import { addTo } from '@geo/groups';
import { boundsOf } from '@geo/mapPack';
import type { Street } from '@geo/places/addressTable';
import type { NodeTable } from '../nodes';
import type { Locality, LocalityFinder } from './municipalities';
import { getNameKey } from './names';
import type { House, PlaceSurvey, StreetWay } from './survey';

/** A longer street is asked for more often. */
const SIZE = { street: 300, perHouse: 5, max: 1000 };

/** The houses and ways with one street name in one municipality. */
interface StreetGroup {
  name: string;
  municipality: string;
  keywords: Set<string | undefined>;
  houses: House[];
  ways: StreetWay[];
}

export interface SurveyedStreet {
  street: Street;
  /** In the order of `street.numbers`. */
  houses: House[];
  ways: StreetWay[];
}

/** One street for each name in a municipality, with each of its house numbers once. */
export function listStreets(
  survey: PlaceSurvey,
  findLocality: LocalityFinder,
  isServed: (point: Point) => boolean,
): SurveyedStreet[] {
  const spellingsByKey = new Map<string, string[]>();
  for (const name of new Set([...survey.housesByStreet.keys(), ...survey.waysByStreet.keys()])) {
    addTo(spellingsByKey, getNameKey(name), name);
  }

  const streets: SurveyedStreet[] = [];
  let houseCount = 0;
  for (const spellings of spellingsByKey.values()) {
    for (const group of groupByMunicipality(spellings, survey, findLocality)) {
      const { name, municipality, ways } = group;
      const { lat, lng } = findMiddle(group, survey.nodes);
      if (!isServed({ lat, lng })) continue;
      const houses = sortDistinctHouses(group.houses);
      const aliases = [...new Set(ways.flatMap(way => way.aliases ?? []))];
      const street: Street = {
        name,
        aliases: aliases.length > 0 ? aliases : undefined,
        kind: 'street',
        municipality,
        keywords: [...group.keywords].filter(Boolean).sort().join(' '),
        lat,
        lng,
        size: Math.min(SIZE.street + SIZE.perHouse * houses.length, SIZE.max),
        firstHouse: houseCount,
        numbers: houses.map(house => house.number).join(' '),
      };
      streets.push({ street, houses, ways });
      houseCount += houses.length;
    }
  }
  return streets;
}

function groupByMunicipality(
  spellings: string[],
  { housesByStreet, waysByStreet, nodes }: PlaceSurvey,
  findLocality: LocalityFinder,
): Iterable<StreetGroup> {
  const groups = new Map<string, StreetGroup>();
  function getGroup(name: string, { municipality, keywords }: Locality): StreetGroup {
    if (!groups.has(municipality)) {
      groups.set(municipality, { name, municipality, keywords: new Set(), houses: [], ways: [] });
    }
    const group = groups.get(municipality)!;
    for (const keyword of keywords) group.keywords.add(keyword);
    return group;
  }

  for (const name of spellings) {
    for (const house of housesByStreet.get(name) ?? []) {
      const { postcode, postTown } = house.postalArea;
      const group = getGroup(name, findLocality(house, postTown));
      group.houses.push(house);
      group.keywords.add(postcode).add(postTown);
    }
    for (const way of waysByStreet.get(name) ?? []) {
      getGroup(name, findLocality(getMidpoint(way, nodes))).ways.push(way);
    }
  }
  return groups.values();
}

const getMidpoint = ({ run }: StreetWay, nodes: NodeTable) => nodes.point(run[run.length >> 1]!);

/** Shops and buildings repeat an address, and the first one counts. */
function sortDistinctHouses(houses: House[]): House[] {
  const byNumber = new Map([...houses].reverse().map(house => [house.number, house]));
  return [...byNumber.values()].sort(
    (a, b) => parseInt(a.number) - parseInt(b.number) || (a.number < b.number ? -1 : 1),
  );
}

/** On the street itself where that is mapped, since the middle of a crescent is not. */
function findMiddle({ houses, ways }: StreetGroup, nodes: NodeTable): Point {
  const onStreet = ways.map(way => getMidpoint(way, nodes));
  const [west, south, east, north] = boundsOf([...houses, ...onStreet]);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return (onStreet.length > 0 ? onStreet : houses).reduce((nearest, point) =>
    distanceM(point, centre) < distanceM(nearest, centre) ? point : nearest,
  );
}
