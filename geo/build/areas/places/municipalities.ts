import { distanceM, type Point } from '@domain/shared/geometry';
import type { Place } from '@geo/places/place';
import { indexPoints, nearestIn } from '@geo/places/pointIndex';
import { addTo } from '../groups';
import type { Address } from './survey';

const NEIGHBOUR_M = 3000;
const SAME_TOWN_M = 30_000;

export type MunicipalityFinder = (point: Point & Pick<Address, 'postTown'>) => string;

/**
 * An extract seldom holds a municipality's whole border, so this goes by the post town of the
 * nearest address. A post town that the bundled places do not know is given as it is.
 */
export function municipalityFinder(addresses: Address[], bundled: Place[]): MunicipalityFinder {
  const posted = addresses.filter(address => address.postTown);
  const postedIndex = indexPoints(posted);
  const home = bundled.filter(place => !place.foreign);
  const homeIndex = indexPoints(home);
  const byName = new Map<string, Place[]>();
  for (const place of home) addTo(byName, place.name.toLowerCase(), place);

  return point => {
    const postTown = point.postTown ?? posted[nearestIn(postedIndex, point, NEIGHBOUR_M)]?.postTown;
    if (!postTown) return home[nearestIn(homeIndex, point)]!.municipality;
    const known = byName.get(postTown.trim().toLowerCase());
    const town = known?.find(place => distanceM(place, point) < SAME_TOWN_M);
    return town?.municipality ?? capitalised(postTown.trim());
  };
}

/** The postal register writes "MO I RANA". */
function capitalised(name: string): string {
  return name.toLowerCase().replace(/(?<=^|[ -])(?!i |på )./g, letter => letter.toUpperCase());
}
