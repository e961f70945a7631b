import { join } from 'node:path';
import { z } from 'zod';
import { isInside, type Border } from '../../places/border';
import type { Place } from '../../places/place';
import { wordsOf } from '../../search/words';
import {
  choiceCell,
  DataError,
  latitudeCell,
  longitudeCell,
  nameCell,
  readCsv,
  textCell,
} from '../csv';
import { neighbourNamed } from './neighbours';

/** The size of a place that gives none. */
export const USUAL_SIZE = {
  town: 2000,
  district: 5000,
  village: 300,
  airport: 5000,
  station: 2000,
  sight: 2000,
  hotel: 500,
  restaurant: 200,
  address: 500,
  harbour: 1000,
  fjord: 5000,
};
const LISTED_KINDS = (Object.keys(USUAL_SIZE) as (keyof typeof USUAL_SIZE)[]).filter(
  kind => kind !== 'harbour',
);

const harbourRow = z.object({
  name: nameCell,
  municipality: nameCell,
  lat: latitudeCell,
  lng: longitudeCell,
  aliases: z
    .string()
    .transform(text => text.split(/\s*[/|,;]\s*/).filter(Boolean))
    .optional(),
});

const placeRow = harbourRow
  .extend({
    nameEn: nameCell.optional(),
    kind: choiceCell(LISTED_KINDS),
    size: z
      .string()
      .regex(/^[1-9]\d*([ .,]\d{3})*([.,]00?)?$/, 'must be a whole number such as 12000')
      .transform(text => Number(text.replace(/[.,]00?$|\D/g, '')))
      .optional(),
    lineNb: textCell(120).optional(),
    lineEn: textCell(120).optional(),
  })
  .refine(row => !row.lineNb === !row.lineEn, 'give both line_nb and line_en, or neither');

/** Two rows with the same identity are the same place. */
export function identityOf({ name, municipality, kind }: Place): string {
  return [wordsOf(name), wordsOf(municipality), kind === 'harbour'].join('/');
}

/** The operator's places.csv and harbours.csv. */
export function readLists(dataDir: string, border: Border): Place[] {
  const placesFile = join(dataDir, 'places.csv');
  const places = readCsv(placesFile, placeRow).map(({ line, lineNb, lineEn, size, ...row }) => ({
    line,
    place: {
      ...row,
      ...(row.kind === 'fjord'
        ? { kind: 'sight' as const, isFjord: true as const }
        : { kind: row.kind }),
      size: size ?? USUAL_SIZE[row.kind],
      line: lineNb && lineEn ? { nb: lineNb, en: lineEn } : undefined,
    },
  }));

  const harboursFile = join(dataDir, 'harbours.csv');
  const harbours = readCsv(harboursFile, harbourRow).map(({ line, ...row }) => ({
    line,
    place: { ...row, kind: 'harbour' as const, size: USUAL_SIZE.harbour },
  }));

  return [...checked(placesFile, places, border), ...checked(harboursFile, harbours, border)];
}

function checked(file: string, rows: { line: number; place: Place }[], border: Border): Place[] {
  const firstLines = new Map<string, number>();
  return rows.map(({ line, place: listed }) => {
    const place = { ...listed, ...neighbourNamed(listed.municipality) };
    const firstLine = firstLines.get(identityOf(place));
    const fault = firstLine
      ? `in ${place.municipality} is already on line ${firstLine}`
      : positionFault(place, border);
    if (fault) throw new DataError(file, line, `${place.name} ${fault}`);
    firstLines.set(identityOf(place), line);
    return place;
  });
}

/** Only a place that names a neighbouring country may lie outside Norway, and never a harbour. */
function positionFault(place: Place, border: Border): string | null {
  const { lat, lng } = place;
  if (isInside(border, place)) {
    return place.foreign ? `at ${lat}, ${lng} is in Norway, not ${place.municipality}` : null;
  }
  if (isInside(border, { lat: lng, lng: lat })) return 'has lat and lng the wrong way round';
  return place.foreign && place.kind !== 'harbour' ? null : `at ${lat}, ${lng} is outside Norway`;
}
