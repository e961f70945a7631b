import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { distanceM, shifted } from '@domain/shared/geometry';
import { InputError } from '../../inputError';
import { boundsOf, type Area } from '../../mapPack';
import type { Place } from '../../places/place';
import { wordsOf } from '../../search/words';
import { DataError, decimalCell, readCsv } from '../csv';
import { DEFAULT_DIRECTORIES } from '../directories';
import { readPlaces } from '../places';

export const TOWNS_FILE = 'street-towns.csv';
export const BUDGET_FILE = 'map-budget.json';

const RADIUS_KM = { default: 5, min: 0.5, max: 30 };
/** Places of one name that are further apart than this are different towns. */
const SAME_TOWN_M = 10_000;

const townRowSchema = z.object({
  name: z.string(),
  municipality: z.string().optional(),
  radiusKm: decimalCell
    .refine(
      km => km >= RADIUS_KM.min && km <= RADIUS_KM.max,
      `must be from ${RADIUS_KM.min} to ${RADIUS_KM.max}`,
    )
    .optional(),
});
const budgetSchema = z.object({ budgetMb: z.number().positive() });

export interface Town extends Area {
  name: string;
}

/** What the app's map takes from the national file. */
export interface MapSettings {
  /** The towns that get street tiles, most important first. */
  towns: Town[];
  /** For the whole of the pack's `app` directory. */
  budgetBytes: number;
}

export function readMapSettings(dataDir: string): MapSettings {
  return {
    towns: readTowns(findSettingsFile(dataDir, TOWNS_FILE), readPlaces(dataDir)),
    budgetBytes: 1e6 * readBudgetMb(findSettingsFile(dataDir, BUDGET_FILE)),
  };
}

/** A `--data` directory need not have these files. */
function findSettingsFile(dataDir: string, name: string): string {
  return join(existsSync(join(dataDir, name)) ? dataDir : DEFAULT_DIRECTORIES.dataDir, name);
}

/** `places` are largest first. Each town is a square that reaches its radius from the place. */
export function readTowns(file: string, places: Place[]): Town[] {
  const isSameName = (a: string, b: string) => wordsOf(a).join('') === wordsOf(b).join('');
  return readCsv(file, townRowSchema).map(({ name, municipality, radiusKm, line }) => {
    const [place, ...namesakes] = places.filter(
      one =>
        !one.foreign &&
        isSameName(one.name, name) &&
        isSameName(one.municipality, municipality ?? one.municipality),
    );
    if (!place) {
      const fullName = municipality ? `${name} in ${municipality}` : name;
      const advice = 'Check the spelling, or add it to places.csv.';
      throw new DataError(file, line, `${fullName} is not a known place in Norway. ${advice}`);
    }
    const other = namesakes.find(one => distanceM(one, place) > SAME_TOWN_M);
    if (other && other.municipality !== place.municipality) {
      const both = `${place.municipality} and ${other.municipality}`;
      throw new DataError(file, line, `there is a ${name} in both ${both}. Give its municipality.`);
    }
    const radiusM = 1000 * (radiusKm ?? RADIUS_KM.default);
    const corners = [-radiusM, radiusM].map(offsetM => shifted(place, offsetM, offsetM));
    return { name: place.name, bounds: boundsOf(corners) };
  });
}

function readBudgetMb(file: string): number {
  // TextDecoder drops the byte order mark that some Windows editors add.
  const text = new TextDecoder().decode(readFileSync(file));
  try {
    return budgetSchema.parse(JSON.parse(text)).budgetMb;
  } catch {
    throw new InputError(`${BUDGET_FILE} must read { "budgetMb": 100 }, with a number above 0.`);
  }
}
