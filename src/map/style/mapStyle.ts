import type {
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { BACKDROP_TILES, BASE_TILES, type TileSet } from '../../../geo/mapPack';
import type { MapColours } from '../../theme/mapColours';
import { baseLayers } from './baseLayers';
import { labelLayers } from './labelLayers';

interface Options {
  packUrl: string;
  colours: MapColours;
  language: string;
  areas: readonly TileSet[];
}

/** The one style that phones and the browser share. */
export function mapStyle({ packUrl, colours, language, areas }: Options): StyleSpecification {
  return {
    version: 8,
    glyphs: `${packUrl}glyphs/{fontstack}/{range}.pbf`,
    sources: Object.fromEntries(
      [BACKDROP_TILES, BASE_TILES, ...areas].map(tiles => [tiles.name, source(tiles, packUrl)]),
    ),
    layers: [...baseLayers(colours), ...labelLayers(colours, language)],
  };
}

function source(tiles: TileSet, packUrl: string): VectorSourceSpecification {
  return {
    type: 'vector',
    tiles: [`${packUrl}tiles/${tiles.name}/{z}/{x}/{y}.pbf`],
    bounds: tiles.bounds,
    minzoom: tiles.minZoom,
    maxzoom: tiles.maxZoom,
  };
}
