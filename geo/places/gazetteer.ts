import { join } from 'node:path';
import { readJson } from '../storage/jsonFiles';
import { createDirectory, type Directory, type LocalPlaces } from './directory';

/** Reads nothing until it is asked, and for `inNorway` only the border. */
export function openGazetteer(packDir: string, local?: LocalPlaces): Directory {
  return createDirectory({
    border: () => readJson(join(packDir, 'server/border.json')),
    places: () => readJson(join(packDir, 'server/places.json')),
    local,
  });
}
