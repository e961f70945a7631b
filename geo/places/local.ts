import type { Point } from '@domain/shared/geometry';
import { lazy } from '../lazy';
import { createAddressSearch } from '../search/addresses';
import type { Search } from '../search/search';
import type { Place } from './place';
import { nearestIn } from './pointIndex';

export interface Street extends Place {
  /** Its house numbers in order, parted by spaces. */
  numbers: string;
  /** Where its houses begin in `HouseArrays`. */
  firstHouse: number;
}

export interface HouseArrays {
  lats: Float64Array;
  lngs: Float64Array;
  index: Uint8Array;
}

/** What the operator's extracts add to the bundled places. */
export interface LocalPlaces {
  search: Search<Place>;
  harbours(): Place[];
  nearestAddress(point: Point, withinM: number): Place | undefined;
}

interface Sources {
  streets(): Street[];
  houses(): HouseArrays;
  named(): Place[];
}

/** Each source is read when it is first needed. */
export function createLocalPlaces(sources: Sources): LocalPlaces {
  const streets = lazy(sources.streets);
  const houses = lazy(sources.houses);
  const named = lazy(sources.named);
  const search = lazy(() => createAddressSearch(streets(), named(), addressOn));

  function addressOn(street: Street, position: number): Place {
    const house = street.firstHouse + position;
    return {
      name: `${street.name} ${street.numbers.split(' ')[position]}`,
      kind: 'address',
      municipality: street.municipality,
      size: street.size,
      lat: houses().lats[house]!,
      lng: houses().lngs[house]!,
    };
  }

  function nearestAddress(point: Point, withinM: number): Place | undefined {
    const house = nearestIn(houses().index, point, withinM);
    if (house < 0) return undefined;
    const street = streets().find((_, at, all) => (all[at + 1]?.firstHouse ?? Infinity) > house)!;
    return addressOn(street, house - street.firstHouse);
  }

  return {
    search: (text, options) => search()(text, options),
    harbours: lazy(() => named().filter(place => place.kind === 'harbour')),
    nearestAddress,
  };
}
