import type { Point } from '@domain/shared/geometry';
import type { Language } from '@domain/shared/language';
import type { FoundPlace, PlaceKind, Tour } from '@domain/shared/places';

/** A place as the pack stores it. */
export interface Place extends Point {
  name: string;
  nameEn?: string;
  /** Other names that find the place and are never shown. */
  aliases?: string[];
  /** Words besides the municipality that say where it is: county, region or postcode. */
  keywords?: string;
  kind: PlaceKind;
  /** For a foreign place, its country. */
  municipality: string;
  municipalityEn?: string;
  foreign?: true;
  /** Inhabitants, or those of a town that is asked for about as often. */
  size: number;
  /** Why a sight is worth the trip. */
  line?: Record<Language, string>;
  isFjord?: true;
  /** A tour's position is that of its first quay. */
  tour?: Tour;
}

export function toFoundPlace(place: Place, language: Language = 'en'): FoundPlace {
  const english = language === 'en';
  return {
    label: (english && place.nameEn) || place.name,
    municipality: (english && place.municipalityEn) || place.municipality,
    kind: place.kind,
    lat: place.lat,
    lng: place.lng,
    inNorway: !place.foreign,
    ...(place.nameEn ? { labels: { nb: place.name, en: place.nameEn } } : {}),
    ...(place.tour ? { tour: place.tour, line: place.line?.[language] } : {}),
  };
}
