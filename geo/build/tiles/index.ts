import { cpSync } from 'node:fs';
import path from 'node:path';
import { BACKDROP_TILES, BASE_TILES, contains } from '../../mapPack';
import type { BuildContext } from '../../types';
import { readBorder, readFjords, readPlaces } from '../places';
import { drawnWays } from '../routes/drawnWays';
import { megabytes } from '../size';
import { readGlaciers, readLakes, readLand, readSea, TERRAIN_BOUNDS } from '../terrain';
import { placeLabels } from './labels';
import { bySize, rectangle, splitSea } from './land';
import { soften } from './soften';
import { writeTiles } from './writeTiles';

/** Writes the tiles that cover all of Norway, and the glyphs for every label. */
export function buildTiles({ dataDir, outDir, report }: BuildContext): void {
  const border = readBorder(dataDir);
  const places = readPlaces(dataDir).filter(place => contains(BASE_TILES.bounds, place));
  const { land, inlandSeas } = splitSea(readSea(dataDir));

  const backdrop = writeTiles(outDir, BACKDROP_TILES, {
    ocean: { data: rectangle(BACKDROP_TILES.bounds) },
    land: { data: readLand(dataDir) },
    abroad: { data: rectangle(BACKDROP_TILES.bounds, border.coordinates) },
  });
  const base = writeTiles(outDir, BASE_TILES, {
    norway: { data: border },
    places: { data: placeLabels(places, readFjords(dataDir)) },
    // Hides the backdrop, whose shore is kilometres off.
    ocean: { data: rectangle(TERRAIN_BOUNDS), filler: true },
    land: { data: soften(land, 120), filler: true },
    inlandSeas: { data: soften(inlandSeas, 120), filler: true },
    lakes: { data: soften(bySize(readLakes(dataDir)), 500), filler: true, minZoom: 3 },
    glaciers: { data: soften(readGlaciers(dataDir), 1_000), filler: true },
    ways: { data: soften(drawnWays(outDir), 150), filler: true, minZoom: 4 },
  });
  cpSync(path.join(dataDir, 'glyphs'), path.join(outDir, 'app/glyphs'), { recursive: true });

  report(`Map: ${backdrop.tiles + base.tiles} tiles, ${megabytes(backdrop.bytes + base.bytes)}`);
}
