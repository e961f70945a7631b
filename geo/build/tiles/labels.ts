import type { Feature, FeatureCollection } from 'geojson';
import { distanceM } from '@domain/shared/geometry';
import type { PlaceKind } from '@domain/shared/places';
import { TEXT_BLOCKS, zoomToSpan } from '../../mapPack';
import type { Place } from '../../places/place';
import { PLACE_ICONS } from './icons';

const CITY_SIZE = 30_000;
/** How far a label stays from a more important one, in points. */
const ELBOW_ROOM = 28;
const EARLIEST_ZOOM: Partial<Record<PlaceKind, number>> = {
  village: 6,
  sight: 7,
  airport: 7,
  harbour: 9,
  district: 9,
  station: 10,
};
const LATEST_ZOOM = 13;
/** A fjord is named from the zoom of the first row that its size reaches. */
const FJORD_ZOOMS = [
  { minSize: 20_000, zoom: 6 },
  { minSize: 5000, zoom: 7 },
  { minSize: 0, zoom: 8 },
];

/** A phone draws none of a tile's labels if one of them needs a glyph file that is not there. */
export function drawable(text: string): string {
  return [...text.normalize()]
    .filter(character => TEXT_BLOCKS.includes((character.codePointAt(0) ?? 0) >> 8))
    .join('')
    .trim();
}

/** Takes both lists largest first. */
export function placeLabels(
  places: readonly Place[],
  fjords: readonly Place[] = [],
): FeatureCollection {
  const toFeature = ({ lat, lng }: Place, properties: Feature['properties']): Feature => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  });
  const ranked = [...places].sort((a, b) => earliestZoom(a) - earliestZoom(b));
  const onLand = ranked.map((place, rank) =>
    toFeature(place, labelProperties(place, rank, firstZoomWithRoom(place, ranked.slice(0, rank)))),
  );
  const onWater = fjords.map((fjord, rank) => {
    const { zoom } = FJORD_ZOOMS.find(({ minSize }) => fjord.size >= minSize)!;
    return toFeature(fjord, { ...labelProperties(fjord, rank, zoom), kind: 'fjord' });
  });
  return { type: 'FeatureCollection', features: [...onLand, ...onWater] };
}

/** Where two labels collide, the one of lower rank stays. */
export function labelProperties(
  place: Place,
  rank: number,
  minZoom: number,
): Record<string, string | number> {
  const icon = PLACE_ICONS[place.kind];
  return {
    kind: place.kind === 'town' && place.size >= CITY_SIZE ? 'city' : place.kind,
    name: drawable(place.name),
    ...(place.nameEn && { name_en: drawable(place.nameEn) }),
    ...(icon && { icon: String.fromCodePoint(icon) }),
    rank,
    minZoom,
  };
}

function earliestZoom(place: Place): number {
  return place.foreign ? 5 : (EARLIEST_ZOOM[place.kind] ?? 0);
}

/**
 * A place appears once it stands clear of everything more important. A lone village in Finnmark
 * thus shows long before a larger suburb of Oslo, and labels are spread evenly at every zoom.
 */
function firstZoomWithRoom(place: Place, greater: readonly Place[]): number {
  const clearM = greater.reduce(
    (least, other) => Math.min(least, distanceM(place, other)),
    Infinity,
  );
  const zoom = Math.round(zoomToSpan(clearM, ELBOW_ROOM, place.lat));
  return Math.min(Math.max(zoom, earliestZoom(place)), LATEST_ZOOM);
}
