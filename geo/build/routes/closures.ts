import { existsSync } from 'node:fs';
import { z } from 'zod';
import { wordsOf } from '../../search/words';
import { DataError, readCsv } from '../csv';
import { createSeason, parsePeriods } from '../seasons';
import type { Way } from './weave';

const closureSchema = z.object({
  name: z.string(),
  closed: z
    .string()
    .refine(parsePeriods, 'must be months or dates, such as Nov-May or Oct 15-Jun 1'),
});

/** Sets the season of the ways that `file` names. Throws a DataError at a name that none has. */
export function applyClosures(file: string, ways: Way[]): Way[] {
  if (!existsSync(file)) return ways;
  const toKey = (name = '') => wordsOf(name).join('');
  const knownKeys = new Set(ways.map(({ name }) => toKey(name)));
  const seasons = new Map<string, string>();
  for (const { name, closed, line } of readCsv(file, closureSchema)) {
    if (!knownKeys.has(toKey(name)))
      throw new DataError(file, line, `${name} is not in road-links.csv`);
    if (seasons.has(toKey(name))) throw new DataError(file, line, `${name} is listed twice`);
    seasons.set(toKey(name), createSeason(parsePeriods(closed)!));
  }
  return ways.map(way => ({ ...way, closedSeason: seasons.get(toKey(way.name)) }));
}
