import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONTS, type StreetLayer, type TileSet } from '@geo/mapPack';
import type { MapColours } from '@/theme/mapColours';
import { byZoom } from './layers';

const HOUSE_NUMBER_ZOOM = 17;

function createSymbolLayer(
  { name: source }: TileSet,
  layer: StreetLayer,
  colours: MapColours,
): SymbolLayerSpecification {
  return {
    id: `${source}-${layer}-symbols`,
    type: 'symbol',
    source,
    'source-layer': layer,
    paint: {
      'text-color': colours.streetName,
      'text-halo-color': colours.halo,
      'text-halo-width': 1.3,
    },
  };
}

export function oneWayLayer(tiles: TileSet, colours: MapColours): SymbolLayerSpecification {
  return {
    ...createSymbolLayer(tiles, 'roads', colours),
    minzoom: 16,
    filter: ['all', ['has', 'oneway'], ['!=', ['get', 'level'], 'tunnel']],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 140,
      'text-field': ['match', ['get', 'oneway'], 'forward', '›', '‹'],
      'text-font': [MAP_FONTS.strong],
      'text-size': 18,
      'text-keep-upright': false,
    },
    paint: { 'text-color': colours.streetName, 'text-opacity': 0.5 },
  };
}

export function streetNameLayer(tiles: TileSet, colours: MapColours): SymbolLayerSpecification {
  return {
    ...createSymbolLayer(tiles, 'streetNames', colours),
    filter: ['>=', ['zoom'], ['get', 'minZoom']],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 280,
      'symbol-sort-key': ['get', 'minZoom'],
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.regular],
      'text-size': byZoom({ 13: 10, 15: 11.5, 18: 15 }),
      'text-max-angle': 30,
    },
  };
}

export function houseNumberLayer(tiles: TileSet, colours: MapColours): SymbolLayerSpecification {
  return {
    ...createSymbolLayer(tiles, 'houseNumbers', colours),
    minzoom: HOUSE_NUMBER_ZOOM,
    layout: {
      'text-field': ['get', 'number'],
      'text-font': [MAP_FONTS.regular],
      'text-size': byZoom({ 17: 11, 18: 13 }),
    },
  };
}
