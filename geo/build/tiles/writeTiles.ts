import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { GeoJSON } from 'geojson';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { TILE_SIZE, type TileSet } from '../../mapPack';

/** The finest grid that MapLibre keeps, which matters when the last zoom is shown enlarged. */
const EXTENT = 8192;
const UNITS_PER_POINT = EXTENT / TILE_SIZE;

export interface TileLayer {
  /** A feature with a `minZoom` property is left out of the tiles that would not show it. */
  data: GeoJSON;
  /** Left out of tiles below this zoom. */
  minZoom?: number;
  /** It fills tiles that exist for other layers' sake, and never causes one to be written. */
  filler?: boolean;
  /** Simplifies by this many points at every zoom. By default the last zoom keeps every vertex. */
  tolerance?: number;
}

export interface TileCount {
  tiles: number;
  bytes: number;
}

/** One tile, and those under it down to a zoom. */
export interface Branch {
  z: number;
  x: number;
  y: number;
  lastZoom: number;
}

export function getTileSetDir(packDir: string, { name }: TileSet): string {
  return path.join(packDir, 'app/tiles', name);
}

/** Writes loose, uncompressed tiles, which is the only form Android can read from an app. */
export function writeTiles(
  outDir: string,
  tileSet: TileSet,
  layers: Record<string, TileLayer>,
  branch: Branch = { z: 0, x: 0, y: 0, lastZoom: tileSet.maxZoom },
): TileCount {
  const indexes = Object.entries(layers).map(([name, { data, minZoom = 0, filler, tolerance }]) => {
    const index = new GeoJSONVT(data, {
      maxZoom: tolerance ? tileSet.maxZoom + 1 : tileSet.maxZoom,
      indexMaxZoom: 0,
      extent: EXTENT,
      tolerance: UNITS_PER_POINT * (tolerance ?? 0.5),
      buffer: UNITS_PER_POINT * 16,
    });
    return { name, index, minZoom, filler };
  });
  const count = { tiles: 0, bytes: 0 };

  function save(z: number, x: number, y: number, content: Record<string, GeoJSONVTTile>): void {
    const bytes = fromGeojsonVt(content, { version: 2, extent: EXTENT });
    const directory = path.join(getTileSetDir(outDir, tileSet), `${z}/${x}`);
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, `${y}.pbf`), bytes);
    count.tiles += 1;
    count.bytes += bytes.length;
  }

  function visit(z: number, x: number, y: number): void {
    if (!indexes.some(({ index, filler }) => !filler && index.getTile(z, x, y))) return;

    const present = indexes.flatMap(layer => {
      const tile = z >= Math.max(layer.minZoom, tileSet.minZoom) && layer.index.getTile(z, x, y);
      const features = (tile ? tile.features : []).filter(
        ({ tags }) => z >= Math.min(tags?.minZoom ?? 0, tileSet.maxZoom),
      );
      return features.length > 0 ? [{ ...layer, tile: { features } }] : [];
    });
    if (present.some(({ filler }) => !filler)) {
      save(z, x, y, Object.fromEntries(present.map(({ name, tile }) => [name, tile])));
    }

    if (z === branch.lastZoom) return;
    for (const quarter of [0, 1, 2, 3]) visit(z + 1, 2 * x + (quarter % 2), 2 * y + (quarter >> 1));
  }

  visit(branch.z, branch.x, branch.y);
  return count;
}
