import { join } from 'node:path';
import { distanceM } from '@domain/shared/geometry';
import { readJson, writeJson } from '../../storage/jsonFiles';
import type { Border } from '../../places/border';
import type { Place } from '../../places/place';
import type { BuildContext } from '../../types';
import { identityOf, readLists } from './lists';

const CLIPPED_SOURCES = ['towns.json', 'airports.json', 'tide-stations.json'];

export function readBorder(dataDir: string): Border {
  return readJson(join(dataDir, 'border.json'));
}

/**
 * Every place, harbours and foreign towns too, largest first. A row in the operator's lists takes
 * the place of a clipped one with the same name and municipality.
 */
export function readPlaces(dataDir: string): Place[] {
  const listed = readLists(dataDir, readBorder(dataDir));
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

export function buildPlaces({ dataDir, outDir, report }: BuildContext): void {
  const border = readBorder(dataDir);
  const places = readPlaces(dataDir);
  const files = {
    'app/places.json': { border, places },
    'server/border.json': border,
    'server/places.json': places,
  };
  for (const [file, content] of Object.entries(files)) writeJson(join(outDir, file), content);

  const harbours = places.filter(place => place.kind === 'harbour').length;
  const abroad = places.filter(place => place.foreign).length;
  const atHome = places.length - harbours - abroad;
  report(`Places: ${atHome} in Norway, ${harbours} harbours, ${abroad} abroad`);
}
