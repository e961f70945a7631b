import { distanceM, type Point } from '@domain/shared/geometry';
import { boundsOf } from '@geo/mapPack';
import type { HouseArrays, Street } from '@geo/places/local';
import { indexPoints } from '@geo/places/pointIndex';
import { wordsOf } from '@geo/search/words';
import { addTo } from '../groups';
import type { MunicipalityFinder } from './municipalities';
import type { Address } from './survey';

/** A longer street is asked for more often. */
const SIZE = { street: 300, perHouse: 5, most: 1000 };

interface Streets {
  streets: Street[];
  houses: HouseArrays;
}

/** One place for each street name in a municipality, with each of its house numbers once. */
export function listStreets(
  addresses: Address[],
  municipalityOf: MunicipalityFinder,
  isServed: (point: Point) => boolean,
): Streets {
  const groups = new Map<string, Address[]>();
  for (const address of addresses) {
    addTo(groups, `${wordsOf(address.street).join('')} ${municipalityOf(address)}`, address);
  }

  const streets: Street[] = [];
  const allHouses: Address[] = [];
  for (const group of groups.values()) {
    const middle = middleOf(group);
    if (!isServed(middle)) continue;
    const houses = housesIn(group);
    streets.push({
      name: (houses[0] ?? middle).street,
      kind: 'street',
      municipality: municipalityOf(middle),
      keywords: postalWords(houses),
      lat: middle.lat,
      lng: middle.lng,
      size: Math.min(SIZE.street + SIZE.perHouse * houses.length, SIZE.most),
      firstHouse: allHouses.length,
      numbers: houses.map(house => house.number).join(' '),
    });
    allHouses.push(...houses);
  }

  const houses = {
    lats: Float64Array.from(allHouses, house => house.lat),
    lngs: Float64Array.from(allHouses, house => house.lng),
    index: indexPoints(allHouses),
  };
  return { streets, houses };
}

/** Shops and buildings repeat an address, and the first one counts. */
function housesIn(group: Address[]): Address[] {
  const byNumber = new Map([...group].reverse().map(address => [address.number, address]));
  byNumber.delete(undefined);
  return [...byNumber.values()].sort(
    (a, b) => parseInt(a.number!) - parseInt(b.number!) || (a.number! < b.number! ? -1 : 1),
  );
}

/** On the street itself where that is mapped, since the middle of a crescent is not. */
function middleOf(group: Address[]): Address {
  const [west, south, east, north] = boundsOf(group);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const onStreet = group.filter(address => !address.number);
  return (onStreet.length > 0 ? onStreet : group).reduce((best, address) =>
    distanceM(address, centre) < distanceM(best, centre) ? address : best,
  );
}

function postalWords(houses: Address[]): string {
  const words = houses.flatMap(({ postcode, postTown }) => [postcode, postTown]);
  return [...new Set(words)].filter(Boolean).join(' ');
}
