import { distanceM, type Point } from '@domain/shared/geometry';
import type { HouseArrays, Street } from '@geo/places/local';
import type { Place } from '@geo/places/place';
import { wordsOf } from '@geo/search/words';
import { areaFiles } from '@geo/storage/areaFiles';
import { writeArrays } from '@geo/storage/arrayFiles';
import { writeJson } from '@geo/storage/jsonFiles';
import { addTo } from '../groups';
import { municipalityFinder } from './municipalities';
import { listStreets } from './streets';
import type { NamedPlace, PlaceSurvey } from './survey';

/** A chain can have two cafés in one block, while two lists can put one district far apart. */
const SAME_PLACE_M: Partial<Record<Place['kind'], number>> = {
  restaurant: 60,
  harbour: 150,
  district: 2000,
  village: 3000,
};
const USUALLY_SAME_M = 400;

interface Surroundings {
  bundled: Place[];
  isServed(point: Point): boolean;
  /** Whether the water router knows the water there. */
  isNavigable(point: Point): boolean;
}

export interface AreaPlaces {
  streets: Street[];
  houses: HouseArrays;
  named: (NamedPlace & Place)[];
}

/** Writes the search data of `survey` to the server's part of the pack. */
export function buildAreaPlaces(
  survey: PlaceSurvey,
  surroundings: Surroundings,
  packDir: string,
): Pick<AreaPlaces, 'named'> & { addressCount: number; streetCount: number } {
  const { streets, houses, named } = listPlaces(survey, surroundings);
  const { dir } = areaFiles(packDir);
  writeArrays(`${dir}/houses`, houses);
  writeJson(`${dir}/streets.json`, streets);
  writeJson(`${dir}/named.json`, named);
  return { named, addressCount: houses.lats.length, streetCount: streets.length };
}

export function listPlaces(
  { addresses, places }: PlaceSurvey,
  { bundled, isServed, isNavigable }: Surroundings,
): AreaPlaces {
  const municipalityOf = municipalityFinder(addresses, bundled);
  const usable = places.filter(
    place => isServed(place) && (place.kind !== 'harbour' || isNavigable(place)),
  );
  return {
    ...listStreets(addresses, municipalityOf, isServed),
    named: withoutRepeats(usable, bundled).map(place => ({
      ...place,
      municipality: municipalityOf(place),
    })),
  };
}

/** A quay or station is named after a district or sight nearby, but is a place of its own. */
function getCategory(kind: Place['kind']): string {
  return kind === 'harbour' || kind === 'station' ? kind : 'other';
}

/** One place is often mapped both as a point and as a building, and may be bundled as well. */
function withoutRepeats(places: NamedPlace[], bundled: Place[]): NamedPlace[] {
  const keyOf = (name: string) => wordsOf(name).join('');
  const known = new Map<string, Omit<Place, 'municipality'>[]>();
  for (const place of bundled) {
    const names = [place.name, place.name.replace(/ stasjon$/, ''), ...(place.aliases ?? [])];
    for (const name of names) addTo(known, keyOf(name), place);
  }

  return [...places]
    .sort((a, b) => b.size - a.size)
    .filter(place => {
      const isRepeat = [place.name, ...(place.aliases ?? [])]
        .flatMap(name => known.get(keyOf(name)) ?? [])
        .filter(other => getCategory(other.kind) === getCategory(place.kind))
        .some(other => distanceM(other, place) < (SAME_PLACE_M[place.kind] ?? USUALLY_SAME_M));
      if (!isRepeat) addTo(known, keyOf(place.name), place);
      return !isRepeat;
    });
}
