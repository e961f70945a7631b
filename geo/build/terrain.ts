import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FeatureCollection, Polygon } from 'geojson';

/** West, south, east and north of the box that the terrain is cut to. */
export const TERRAIN_BOUNDS: [number, number, number, number] = [0, 56, 34, 73];

export type Surfaces = FeatureCollection<Polygon>;

/** Islands are the holes in its polygons. */
export const readSea = (dataDir: string): Surfaces => readLayer(dataDir, 'sea');
export const readLakes = (dataDir: string): Surfaces => readLayer(dataDir, 'lakes');
export const readGlaciers = (dataDir: string): Surfaces => readLayer(dataDir, 'glaciers');
/** A rough outline of the land far around Norway. */
export const readLand = (dataDir: string): Surfaces => readLayer(dataDir, 'land');

function readLayer<Layer>(dataDir: string, name: string): Layer {
  return JSON.parse(readFileSync(join(dataDir, `${name}.json`), 'utf8'));
}
