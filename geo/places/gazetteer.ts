import { join } from 'node:path';
import { areaFiles } from '../storage/areaFiles';
import { readArrays } from '../storage/arrayFiles';
import { readJson } from '../storage/jsonFiles';
import { createDirectory, type Directory } from './directory';
import { createLocalPlaces, type HouseArrays, type LocalPlaces } from './local';

/** Reads nothing until it is asked, and for `inNorway` only the border. */
export function openGazetteer(packDir: string, local?: LocalPlaces): Directory {
  return createDirectory({
    border: () => readJson(join(packDir, 'server/border.json')),
    places: () => readJson(join(packDir, 'server/places.json')),
    local,
  });
}

export function openLocalPlaces(packDir: string): LocalPlaces {
  const files = areaFiles(packDir);
  return createLocalPlaces({
    streets: () => readJson(files.streets),
    houses: () => readArrays<HouseArrays>(files.houses),
    named: () => readJson(files.named),
  });
}
