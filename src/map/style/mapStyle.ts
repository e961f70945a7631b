import type {
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {
  BACKDROP_TILES,
  BASE_TILES,
  COUNTRY_ROAD_TILES,
  streetTiles,
  type Area,
  type MapManifest,
  type TileSet,
} from '@geo/mapPack';
import type { MapColours } from '@/theme/mapColours';
import { baseLayers, wayLayers } from './baseLayers';
import { labelLayers } from './labelLayers';
import { countryRoadLayers, streetLayers } from './streetLayers';

interface Options extends Pick<MapManifest, 'hasCountryRoads'> {
  packUrl: string;
  colours: MapColours;
  language: string;
  areas: readonly Area[];
}

/** The one style that phones and the browser share. */
export function mapStyle({
  packUrl,
  colours,
  language,
  areas,
  hasCountryRoads,
}: Options): StyleSpecification {
  const roads = hasCountryRoads ? [COUNTRY_ROAD_TILES] : [];
  const streets = areas.length > 0 ? [streetTiles(areas)] : [];
  return {
    version: 8,
    glyphs: `${packUrl}glyphs/{fontstack}/{range}.pbf`,
    sources: Object.fromEntries(
      [BACKDROP_TILES, BASE_TILES, ...roads, ...streets].map(tiles => [
        tiles.name,
        source(tiles, packUrl),
      ]),
    ),
    layers: [
      ...baseLayers(colours),
      ...wayLayers(colours, roads[0]?.minZoom),
      ...roads.flatMap(tiles => countryRoadLayers(tiles, colours)),
      ...streets.flatMap(tiles => streetLayers(tiles, colours)),
      ...labelLayers(colours, language, { roads, streets }),
    ],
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
