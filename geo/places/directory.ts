import { DEGREE_M, distanceM, type Point } from '@domain/shared/geometry';
import type { Language } from '@domain/shared/language';
import {
  isLabelOf,
  type FoundPlace,
  type ListedPlace,
  type LocatedPoint,
  type PlaceKind,
  type Stop,
} from '@domain/shared/places';
import { lazy } from '../lazy';
import { parseCoordinates } from '../search/coordinates';
import { createPlaceSearch, type LocalSearches } from '../search/placeSearch';
import { createSearch } from '../search/search';
import type { Gazetteer, SearchOptions } from '../types';
import { isInside, type Border } from './border';
import { toFoundPlace, type Place } from './place';

/** How close a point must be to be called by the place's own name. A town is never one spot. */
const AT_PLACE_M: Partial<Record<PlaceKind, number>> = {
  airport: 400,
  station: 120,
  harbour: 100,
  sight: 100,
  address: 100,
};
/** Further off than this, an address says less about a point than a village does. */
const NEAR_ADDRESS_M = 500;
/** Further than this from every place, a point is called by its coordinates. */
const NEAR_PLACE_M = 40_000;
/** Up to this distance, a point is taken to be in the municipality of the place it is named after. */
const SAME_MUNICIPALITY_M = 5000;
const DISTRICT_KINDS: PlaceKind[] = ['district', 'village', 'town', 'airport'];
const NEAR: Record<Language, string> = { nb: 'Nær', en: 'Near' };
/** A sight closer than this is a walk, and no trip. */
const WALK_M = 500;
const SIGHT_RADIUS_M = 30_000;
/** To the tour's first quay. */
const TOUR_RADIUS_M = 10_000;

type StoredPlace = Stop & Pick<ListedPlace, 'labels'>;

export interface Directory extends Gazetteer {
  nameDistrict(point: Point): string;
  /** `stored` with its label in `language`. An address or a typed label stays as it is. */
  translatePlace<Stored extends StoredPlace>(stored: Stored, language: Language): Stored;
  /** The tours that start nearby, then the nearby sights that have a line. Each nearest first. */
  sightsNear(point: Point, language: Language, limit: number): FoundPlace[];
}

/** What the operator's extracts add to the bundled places. */
export interface LocalPlaces extends LocalSearches {
  listHarbours(): Place[];
  findNearestAddress(point: Point, withinM: number): Place | undefined;
  /** If `point` is a house, the point of its own street from which a car reaches it. */
  findStreetAccess(point: Point): Point | undefined;
}

interface Sources {
  border(): Border;
  places(): Place[];
  /** Only the server has these. */
  local?: LocalPlaces;
}

/** The gazetteer of both the server and the app. Each source is read when it is first needed. */
export function createDirectory(sources: Sources): Directory {
  const { local } = sources;
  const border = lazy(sources.border);
  const places = lazy(sources.places);
  const getPlaceSearch = lazy(() => createPlaceSearch(createSearch(places()), local));
  const withHarbours = lazy(() => places().concat(local?.listHarbours() ?? []));

  const inNorway = (point: Point) => isInside(border(), point);

  function search(text: string, options: SearchOptions = {}): FoundPlace[] {
    const typed = parseCoordinates(text);
    if (!typed) return getPlaceSearch()(text, options);
    // Some tools write the longitude first.
    const swapped = { lat: typed.lng, lng: typed.lat };
    const point = inNorway(swapped) ? swapped : typed;
    return [
      {
        ...point,
        kind: 'address',
        municipality: '',
        match: 'exact',
        ...locate(point, options.language),
      },
    ];
  }

  function locate(point: Point, language: Language = 'en'): LocatedPoint {
    const inside = inNorway(point);
    const address = local?.findNearestAddress(point, NEAR_ADDRESS_M) ?? [];
    const sameSide = withHarbours()
      .concat(address)
      .filter(place => !place.foreign === inside && !place.isFjord && !place.tour);
    const around = nearestFirst(sameSide, point, NEAR_PLACE_M);
    const at = around.find(({ place, awayM }) => awayM < (AT_PLACE_M[place.kind] ?? 0));
    const named = at ?? around[0];
    if (!named)
      return { label: `${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`, inNorway: inside };
    const { label, municipality } = toFoundPlace(named.place, language);
    return {
      label: at ? label : `${NEAR[language]} ${label}`,
      ...(named.awayM <= SAME_MUNICIPALITY_M ? { municipality } : {}),
      inNorway: inside,
    };
  }

  function translatePlace<Stored extends StoredPlace>(stored: Stored, language: Language): Stored {
    if (stored.labels) return { ...stored, label: stored.labels[language] };
    for (const { name, nameEn, lat, lng } of places()) {
      if (!nameEn || lat !== stored.lat || lng !== stored.lng) continue;
      const [source, target] = language === 'en' ? [name, nameEn] : [nameEn, name];
      if (isLabelOf(stored.label, source)) {
        return { ...stored, label: target + stored.label.slice(source.length) };
      }
    }
    return stored;
  }

  function nameDistrict(point: Point): string {
    const districts = places().filter(
      ({ kind, foreign }) => !foreign && DISTRICT_KINDS.includes(kind),
    );
    const { name, kind, municipality } = nearestFirst(districts, point, Infinity)[0]!.place;
    return kind === 'district' ? `${name}, ${municipality}` : name;
  }

  function harboursNear(point: Point, withinM: number): Stop[] {
    const harbours = withHarbours().filter(place => place.kind === 'harbour');
    return nearestFirst(harbours, point, withinM).map(({ place }) => ({
      label: place.name,
      lat: place.lat,
      lng: place.lng,
    }));
  }

  function sightsNear(point: Point, language: Language, limit: number): FoundPlace[] {
    const described = nearestFirst(
      places().filter(place => place.line),
      point,
      SIGHT_RADIUS_M,
    );
    const tours = described.filter(({ place, awayM }) => place.tour && awayM <= TOUR_RADIUS_M);
    const sights = described.filter(({ place, awayM }) => !place.tour && awayM > WALK_M);
    return [...tours, ...sights]
      .slice(0, limit)
      .map(({ place }) => ({ ...toFoundPlace(place, language), line: place.line![language] }));
  }

  return { search, locate, inNorway, nameDistrict, harboursNear, sightsNear, translatePlace };
}

function nearestFirst(places: Place[], point: Point, withinM: number) {
  return places
    .filter(place => Math.abs(place.lat - point.lat) * DEGREE_M <= withinM)
    .map(place => ({ place, awayM: distanceM(point, place) }))
    .filter(({ awayM }) => awayM <= withinM)
    .sort((a, b) => a.awayM - b.awayM);
}
