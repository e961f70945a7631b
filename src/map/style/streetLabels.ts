import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONTS, type StreetLayer, type TileSet } from '@geo/mapPack';
import type { MapColours } from '@/theme/mapColours';
import { byZoom } from './layers';

/** One-way marks and street names. */
export function streetLabels(tiles: TileSet, colours: MapColours): SymbolLayerSpecification[] {
  const from = (layer: StreetLayer) =>
    ({ type: 'symbol', source: tiles.name, 'source-layer': layer }) as const;

  return [
    {
      id: 'one-way-marks',
      ...from('roads'),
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
    },
    {
      id: 'street-names',
      ...from('streetNames'),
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
      paint: {
        'text-color': colours.streetName,
        'text-halo-color': colours.halo,
        'text-halo-width': 1.3,
      },
    },
  ];
}
