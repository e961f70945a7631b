import type { Polygon } from 'geojson';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { BACKDROP_TILES, BASE_TILES, contains, type Bounds } from '../../mapPack';
import type { BuildContext } from '../../types';
import { readBorder, readPlaces } from '../places';
import { readBuiltUp, readGlaciers, readLakes, readLand, readRoads, readSea } from '../terrain';
import { placeLabels } from './labels';
import { soften } from './soften';
import { writeTiles } from './writeTiles';

/** Writes the tiles that cover all of Norway, and the glyphs for every label. */
export function buildTiles({ dataDir, outDir, report }: BuildContext): void {
  const places = readPlaces(dataDir).filter(place => contains(BASE_TILES.bounds, place));

  const backdrop = writeTiles(outDir, BACKDROP_TILES, { land: { data: readLand(dataDir) } });
  const base = writeTiles(outDir, BASE_TILES, {
    norway: { data: readBorder(dataDir) },
    places: { data: placeLabels(places) },
    // Hides the backdrop, whose shore is kilometres off.
    ground: { data: rectangle(BASE_TILES.bounds), filler: true },
    sea: { data: soften(readSea(dataDir), 120), filler: true },
    lakes: { data: soften(readLakes(dataDir), 200), filler: true, minZoom: 3 },
    glaciers: { data: soften(readGlaciers(dataDir), 1_000), filler: true },
    builtUp: { data: soften(readBuiltUp(dataDir), 1_000), filler: true, minZoom: 5 },
    roads: { data: soften(readRoads(dataDir), 600), filler: true, minZoom: 4 },
  });
  cpSync(path.join(dataDir, 'glyphs'), path.join(outDir, 'app/glyphs'), { recursive: true });

  const megabytes = ((backdrop.bytes + base.bytes) / 1e6).toFixed(1);
  report(`Map: ${backdrop.tiles + base.tiles} tiles, ${megabytes} MB`);
}

function rectangle([west, south, east, north]: Bounds): Polygon {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}
