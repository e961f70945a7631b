import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Gazetteer } from '../types';
import { createDirectory } from './directory';

/** Reads nothing until it is asked, and for `inNorway` only the border. */
export function openGazetteer(packDir: string): Gazetteer {
  const read = (file: string) => JSON.parse(readFileSync(join(packDir, 'server', file), 'utf8'));
  return createDirectory({ border: () => read('border.json'), places: () => read('places.json') });
}
