import { distanceM, type Point } from '../../domain/geometry';
import type { Language } from '../../domain/language';
import type { FoundPlace, LocatedPoint, PlaceKind, Stop } from '../../domain/places';
import { lazy } from '../lazy';
import { createSearch } from '../search/search';
import type { Gazetteer } from '../types';
import { isInside, type Border } from './border';
import { toFoundPlace, type Place } from './place';

/** How close a point must be to be called by the place's own name. A town is never one spot. */
const AT_PLACE_M: Partial<Record<PlaceKind, number>> = {
  airport: 400,
  station: 120,
  harbour: 100,
  sight: 100,
};
/** Further than this from every place, a point is called by its coordinates. */
const NEAR_PLACE_M = 40_000;
const NEAR: Record<Language, string> = { nb: 'Nær', en: 'Near' };
/** A sight closer than this is a walk, and no trip. */
const WALK_M = 500;

export interface Sight extends FoundPlace {
  line: string;
}

export interface Directory extends Gazetteer {
  /** The sights that have a line, nearest first. */
  sightsNear(point: Point, language: Language, limit: number): Sight[];
}

interface Sources {
  border(): Border;
  places(): Place[];
}

/** The gazetteer of both the server and the app. Each source is read when it is first needed. */
export function createDirectory(sources: Sources): Directory {
  const border = lazy(sources.border);
  const places = lazy(sources.places);
  const search = lazy(() => createSearch(places()));

  const inNorway = (point: Point) => isInside(border(), point);

  function nearestFirst(point: Point, withinM: number, wanted: (place: Place) => boolean) {
    return places()
      .filter(wanted)
      .map(place => ({ place, awayM: distanceM(point, place) }))
      .filter(({ awayM }) => awayM <= withinM)
      .sort((a, b) => a.awayM - b.awayM);
  }

  function locate(point: Point, language: Language = 'en'): LocatedPoint {
    const inside = inNorway(point);
    const around = nearestFirst(point, NEAR_PLACE_M, place => !place.foreign === inside);
    const at = around.find(({ place, awayM }) => awayM < (AT_PLACE_M[place.kind] ?? 0));
    const named = at ?? around[0];
    if (!named)
      return { label: `${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`, inNorway: inside };
    const { label } = toFoundPlace(named.place, language);
    return { label: at ? label : `${NEAR[language]} ${label}`, inNorway: inside };
  }

  function harboursNear(point: Point, withinM: number): Stop[] {
    return nearestFirst(point, withinM, place => place.kind === 'harbour').map(({ place }) => ({
      label: place.name,
      lat: place.lat,
      lng: place.lng,
    }));
  }

  function sightsNear(point: Point, language: Language, limit: number): Sight[] {
    return nearestFirst(point, Infinity, place => place.line !== undefined)
      .filter(({ awayM }) => awayM > WALK_M)
      .slice(0, limit)
      .map(({ place }) => ({ ...toFoundPlace(place, language), line: place.line![language] }));
  }

  return {
    search: (text, options) =>
      search()(text, options).map(({ row }) => toFoundPlace(row, options?.language)),
    locate,
    inNorway,
    harboursNear,
    sightsNear,
  };
}
