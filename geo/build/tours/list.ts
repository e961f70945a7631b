import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { distanceM } from '@domain/shared/geometry';
import { toStop, type Stop, type Tour } from '@domain/shared/places';
import { toFoundPlace, type Place } from '../../places/place';
import { wordsOf } from '../../search/words';
import { DataError, latitudeCell, longitudeCell, nameCell, readCsv, textCell } from '../csv';

/** What riders type to find any tour. */
const TOUR_KEYWORDS =
  'fjord fjordtur fjordturer fjordcruise cruise båt båttur tur boat yacht trip tour tours sightseeing';
/** Below a quay's, so that a town's own places precede its tours in search. */
const TOUR_SIZE = 500;
const STOP_NUMBERS = [1, 2, 3] as const;

const tourRow = z.object({
  name: nameCell,
  nameEn: nameCell,
  fromQuay: nameCell,
  toQuay: nameCell,
  stop1: nameCell,
  stop1Lat: latitudeCell,
  stop1Lng: longitudeCell,
  stop2: nameCell.optional(),
  stop2Lat: latitudeCell.optional(),
  stop2Lng: longitudeCell.optional(),
  stop3: nameCell.optional(),
  stop3Lat: latitudeCell.optional(),
  stop3Lng: longitudeCell.optional(),
  lineNb: textCell(120),
  lineEn: textCell(120),
});
type TourRow = z.output<typeof tourRow> & { line: number };

export interface ListedTour {
  /** The line number in tours.csv. */
  line: number;
  place: Place & { tour: Tour };
}

export const getToursFile = (dataDir: string): string => join(dataDir, 'tours.csv');

/**
 * The operator's tours.csv, which is optional. A tour whose quay is not in `harbours` is reported
 * and skipped, so that deleting a quay closes its tours.
 */
export function readTours(
  dataDir: string,
  harbours: Place[],
  report: (line: string) => void = () => {},
): ListedTour[] {
  const file = getToursFile(dataDir);
  const rows = existsSync(file) ? readCsv(file, tourRow) : [];

  return rows.flatMap(row => {
    const { line, name, nameEn } = row;
    const first = rows.find(other => isSameName(other.name, name))!;
    if (first !== row) throw new DataError(file, line, `${name} is already on line ${first.line}`);

    const stops = readStops(file, row);
    const from = findQuay(row.fromQuay, stops[0]!, harbours);
    const to = findQuay(row.toQuay, stops.at(-1)!, harbours);
    if (!from || !to) {
      const missing = from ? row.toQuay : row.fromQuay;
      report(`tours.csv, line ${line}: ${name} is left out, since no harbour is named ${missing}`);
      return [];
    }

    const place: ListedTour['place'] = {
      name,
      nameEn,
      kind: 'sight',
      municipality: from.municipality,
      keywords: [TOUR_KEYWORDS, from.name, from.keywords, ...stops.map(stop => stop.label)].join(
        ' ',
      ),
      size: TOUR_SIZE,
      lat: from.lat,
      lng: from.lng,
      line: { nb: row.lineNb, en: row.lineEn },
      tour: { pickup: toStop(toFoundPlace(from)), stops, dropoff: toStop(toFoundPlace(to)) },
    };
    return { line, place };
  });
}

function readStops(file: string, row: TourRow): Stop[] {
  return STOP_NUMBERS.flatMap(number => {
    const column = `stop${number}` as const;
    const [label, lat, lng] = [row[column], row[`${column}Lat`], row[`${column}Lng`]];
    if (label !== undefined && lat !== undefined && lng !== undefined) return { label, lat, lng };
    if ((label ?? lat ?? lng) === undefined) return [];
    throw new DataError(file, row.line, `give ${column}, ${column}_lat and ${column}_lng, or none`);
  });
}

/** Of several quays with `name`, the one nearest to `stop`. */
function findQuay(name: string, stop: Stop, harbours: Place[]): Place | undefined {
  return harbours
    .filter(harbour => isSameName(harbour.name, name))
    .sort((a, b) => distanceM(a, stop) - distanceM(b, stop))[0];
}

function isSameName(a: string, b: string): boolean {
  return wordsOf(a).join('') === wordsOf(b).join('');
}
