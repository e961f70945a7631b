import { join } from 'node:path';
import { distanceM } from '@domain/shared/geometry';
import { readJson, writeJson } from '../../storage/jsonFiles';
import type { Border } from '../../places/border';
import type { Place } from '../../places/place';
import type { BuildContext } from '../../types';
import { readTours } from '../tours/list';
import { identityOf, readLists } from './lists';

const CLIPPED_SOURCES = ['towns.json', 'airports.json', 'tide-stations.json'];
const FJORD_QUAY_RADIUS_M = 5000;

export function readBorder(dataDir: string): Border {
  return readJson(join(dataDir, 'border.json'));
}

/**
 * Every place but fjords and tours, largest first. A row in the operator's lists replaces
 * a clipped one with the same name and municipality.
 */
export function readPlaces(dataDir: string): Place[] {
  const listed = readLists(dataDir, readBorder(dataDir)).filter(place => !place.isFjord);
  const replaced = new Set(listed.map(identityOf));
  const clipped = CLIPPED_SOURCES.flatMap((file): Place[] => readJson(join(dataDir, file)));
  const kept = clipped.filter(place => !replaced.has(identityOf(place)));
  return [...listed, ...kept]
    .map(place => ({ ...place, keywords: keywordsNear(place, clipped) }))
    .sort((a, b) => b.size - a.size);
}

/** Only towns come with county and region. Two counties have a Herøy, so the nearest one tells. */
function keywordsNear(place: Place, clipped: Place[]): string | undefined {
  return clipped
    .filter(town => town.keywords && town.municipality === place.municipality)
    .sort((a, b) => distanceM(place, a) - distanceM(place, b))[0]?.keywords;
}

export function readHarbours(dataDir: string): Place[] {
  return readPlaces(dataDir).filter(place => place.kind === 'harbour');
}

/** Largest first, each at the point on the water where the map names it. */
export function readFjords(dataDir: string): Place[] {
  return readLists(dataDir, readBorder(dataDir))
    .filter(place => place.isFjord)
    .sort((a, b) => b.size - a.size);
}

/** No ride can end on open water, so a fjord as a destination is its nearest quay. */
function moveToQuay(fjord: Place, harbours: Place[]): Place {
  const [quay] = harbours
    .filter(harbour => distanceM(fjord, harbour) <= FJORD_QUAY_RADIUS_M)
    .sort((a, b) => distanceM(fjord, a) - distanceM(fjord, b));
  return quay ? { ...fjord, lat: quay.lat, lng: quay.lng, municipality: quay.municipality } : fjord;
}

export function buildPlaces({ dataDir, outDir, report }: BuildContext): void {
  const border = readBorder(dataDir);
  const places = readPlaces(dataDir);
  const harbours = places.filter(place => place.kind === 'harbour');
  const fjords = readFjords(dataDir).map(fjord => moveToQuay(fjord, harbours));
  const tours = readTours(dataDir, harbours, report).map(({ place }) => place);
  const searchable = [...places, ...fjords, ...tours];
  const files = {
    'app/places.json': { border, places: searchable },
    'server/border.json': border,
    'server/places.json': searchable,
  };
  for (const [file, content] of Object.entries(files)) writeJson(join(outDir, file), content);

  const abroad = places.filter(place => place.foreign).length;
  const atHome = places.length - harbours.length - abroad;
  report(
    `Places: ${atHome} in Norway, ${harbours.length} harbours, ${tours.length} tours, ${abroad} abroad`,
  );
}
