import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Place } from '../places/place';

export const DATA_DIR = join(__dirname, '../data');

/** A file under the node_modules directory that is named on the command line. */
export function packageFile(file: string): string {
  const packages = process.argv[2];
  if (!packages) throw new Error('Name the node_modules directory that holds the source packages.');
  return resolve(packages, file);
}

export function readPackageJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(packageFile(file), 'utf8'));
}

/** One place a line, in a fixed order, so that a new clip gives a readable diff. */
export function writePlaces(file: string, places: Place[]): void {
  const toMetres = (degrees: number) => Number(degrees.toFixed(5));
  const lines = places
    .map(place => JSON.stringify({ ...place, lat: toMetres(place.lat), lng: toMetres(place.lng) }))
    .sort();
  writeFileSync(join(DATA_DIR, file), `[\n${lines.join(',\n')}\n]\n`);
  console.log(`${file}: ${places.length} places`);
}
