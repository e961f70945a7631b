import { distanceM, type Point } from '@domain/shared/geometry';
import { addTo } from '@geo/groups';
import { writeLocalPlaces } from '@geo/places/local';
import type { Place } from '@geo/places/place';
import { packHouses } from './houses';
import { interpolateHouses } from './interpolation';
import { createLocalityFinder } from './municipalities';
import { getNameKey } from './names';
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
  /** Largest first. */
  named: (NamedPlace & Place)[];
  addressCount: number;
  streetCount: number;
}

/** Writes the search data of `survey` to the server's part of the pack. */
export function buildAreaPlaces(
  survey: PlaceSurvey,
  { bundled, isServed, isNavigable }: Surroundings,
  packDir: string,
): AreaPlaces {
  interpolateHouses(survey);
  const findLocality = createLocalityFinder(survey, bundled);
  const streets = listStreets(survey, findLocality, isServed);
  const houses = packHouses(streets, survey.nodes);

  const usable = survey.places.filter(
    place => isServed(place) && (place.kind !== 'harbour' || isNavigable(place)),
  );
  const named = withoutRepeats(usable, bundled).map(place => {
    const { municipality, keywords } = findLocality(place);
    return {
      ...place,
      municipality,
      keywords: [...new Set([place.keywords, ...keywords])].join(' ').trim(),
    };
  });

  writeLocalPlaces(packDir, { streets: streets.map(({ street }) => street), houses, named });
  return { named, addressCount: houses.lats.length, streetCount: streets.length };
}

/** A quay or station is named after a district or sight nearby, but is a place of its own. */
function getCategory(kind: Place['kind']): string {
  return kind === 'harbour' || kind === 'station' ? kind : 'other';
}

/** One place is often mapped both as a point and as a building, and may be bundled as well. */
function withoutRepeats(places: NamedPlace[], bundled: Place[]): NamedPlace[] {
  const known = new Map<string, Omit<Place, 'municipality'>[]>();
  for (const place of bundled) {
    const names = [place.name, place.name.replace(/ stasjon$/, ''), ...(place.aliases ?? [])];
    for (const name of names) addTo(known, getNameKey(name), place);
  }

  return [...places]
    .sort((a, b) => b.size - a.size)
    .filter(place => {
      const isRepeat = [place.name, ...(place.aliases ?? [])]
        .flatMap(name => known.get(getNameKey(name)) ?? [])
        .filter(other => getCategory(other.kind) === getCategory(place.kind))
        .some(other => distanceM(other, place) < (SAME_PLACE_M[place.kind] ?? USUALLY_SAME_M));
      if (!isRepeat) addTo(known, getNameKey(place.name), place);
      return !isRepeat;
    });
}
