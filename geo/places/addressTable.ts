import Flatbush from 'flatbush';
import { distanceM, shifted, type Point } from '@domain/shared/geometry';
import type { Place } from './place';
import { getRecord, type RecordArrays } from './records';

export const UNITS_PER_DEGREE = 1e7;
/** The same for all, so that the nearest of two equal addresses comes first. */
const ADDRESS_SIZE = 500;
/** A point this close to a house was taken from a search result. */
const AT_HOUSE_M = 3;

export interface Street extends Place {
  /** Its house numbers in order, separated by spaces. */
  numbers: string;
  /** The index of its first house in `HouseArrays`. */
  firstHouse: number;
}

export interface HouseArrays {
  /** In `UNITS_PER_DEGREE`. */
  lats: Int32Array;
  lngs: Int32Array;
  /** From the house to the nearest point of its own street. Both are 0 where that is unknown. */
  accessNorthM: Int16Array;
  accessEastM: Int16Array;
  /** By street, its first house, and last the number of houses. */
  streetStarts: Uint32Array;
  /** A Flatbush of each street's houses, in degrees. Empty without streets. */
  streetBounds: Uint8Array;
}

export function listHouseNumbers({ numbers }: Street): string[] {
  return numbers === '' ? [] : numbers.split(' ');
}

/** The streets and houses of the extracts. Only those asked for become objects. */
export class AddressTable {
  private readonly streetBounds: Flatbush | undefined;

  constructor(
    private readonly houses: HouseArrays,
    private readonly getStreetRecords: () => RecordArrays,
  ) {
    const { buffer, byteOffset, length } = houses.streetBounds;
    this.streetBounds = length > 0 ? Flatbush.from(buffer, byteOffset) : undefined;
  }

  get streetCount(): number {
    return this.houses.streetStarts.length - 1;
  }

  getStreet(index: number): Street {
    return getRecord<Street>(this.getStreetRecords(), index);
  }

  /** `number` is the one at `index` in `street.numbers`. */
  getAddress(street: Street, index: number, number: string): Place {
    return {
      name: `${street.name} ${number}`,
      kind: 'address',
      municipality: street.municipality,
      keywords: street.keywords,
      size: ADDRESS_SIZE,
      ...this.getPosition(street.firstHouse + index),
    };
  }

  findNearestAddress(point: Point, withinM: number): Place | undefined {
    const nearest = this.findNearestHouse(point, withinM);
    if (!nearest) return undefined;
    const street = this.getStreet(nearest.street);
    const index = nearest.house - street.firstHouse;
    return this.getAddress(street, index, listHouseNumbers(street)[index]!);
  }

  /** If `point` is a house, the point of its own street from which a car reaches it. */
  findStreetAccess(point: Point): Point | undefined {
    const house = this.findNearestHouse(point, AT_HOUSE_M)?.house;
    if (house === undefined) return undefined;
    const northM = this.houses.accessNorthM[house]!;
    const eastM = this.houses.accessEastM[house]!;
    return northM === 0 && eastM === 0
      ? undefined
      : shifted(this.getPosition(house), northM, eastM);
  }

  private getPosition(house: number): Point {
    const { lats, lngs } = this.houses;
    return { lat: lats[house]! / UNITS_PER_DEGREE, lng: lngs[house]! / UNITS_PER_DEGREE };
  }

  private findNearestHouse(
    point: Point,
    withinM: number,
  ): { street: number; house: number } | undefined {
    const { streetStarts } = this.houses;
    const min = shifted(point, -withinM, -withinM);
    const max = shifted(point, withinM, withinM);
    let nearest;
    let nearestM = withinM;
    for (const street of this.streetBounds?.search(min.lng, min.lat, max.lng, max.lat) ?? []) {
      for (let house = streetStarts[street]!; house < streetStarts[street + 1]!; house++) {
        const awayM = distanceM(point, this.getPosition(house));
        if (awayM >= nearestM) continue;
        nearest = { street, house };
        nearestM = awayM;
      }
    }
    return nearest;
  }
}
