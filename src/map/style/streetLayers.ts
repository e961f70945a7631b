import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { StreetLayer, TileSet } from '@geo/mapPack';
import type { MapColours } from '@/theme/mapColours';
import { landColour, shoreLine } from './baseLayers';
import { byZoom, layersOf } from './layers';
import { roadLayers } from './roadLayers';

/** An area's map, bottom first. Its land and sea hide the base's coarse shore and roads. */
export function streetLayers(tiles: TileSet, colours: MapColours): LayerSpecification[] {
  const { fill, line } = layersOf<StreetLayer>(tiles);
  const { park, wood, pitch, sand, paved } = colours;
  const cover = [
    'match',
    ['get', 'kind'],
    ...Object.entries({ wood, pitch, sand, paved }).flat(),
    park,
  ];

  return [
    seamless(fill('sea', colours.sea)),
    ferryLayer(tiles, colours),
    seamless(fill('land', landColour(colours))),
    fill('cover', cover as ExpressionSpecification),
    line('coast', 'shore', 9, shoreLine(colours)),
    line('streams', 'water', 10, {
      'line-color': colours.sea,
      'line-width': byZoom({ 10: 0.8, 14: 1.8, 18: 5 }),
    }),
    fill('lakes', colours.sea),
    fill('piers', colours.nearLand),
    line('jetties', 'decks', 13, {
      'line-color': colours.nearLand,
      'line-width': byZoom({ 13: 0.6, 16: 4, 18: 14 }),
    }),
    line('runways', 'strips', 10, {
      'line-color': colours.streetEdge,
      'line-width': byZoom({ 10: 1.5, 13: 9, 15: 36 }),
    }),
    ...roadLayers(tiles, colours, 'tunnel'),
    {
      ...fill('buildings', colours.building),
      paint: {
        'fill-color': colours.building,
        'fill-outline-color': byZoom({ 14: colours.building, 16: colours.buildingEdge }),
        'fill-opacity': byZoom({ 14: 0.5, 15: 1 }),
      },
    },
    ...roadLayers(tiles, colours, 'ground'),
    line('rails', 'tracks', 10, {
      'line-color': colours.rail,
      'line-width': byZoom({ 10: 0.5, 14: 0.9, 18: 2.5 }),
    }),
    ...roadLayers(tiles, colours, 'bridge'),
    line('trams', 'tracks', 15, {
      'line-color': colours.rail,
      'line-width': byZoom({ 15: 0.4, 18: 1.5 }),
    }),
  ];
}

/** The real roads outside the areas, on the base's land. */
export function countryRoadLayers(tiles: TileSet, colours: MapColours): LayerSpecification[] {
  const levels = ['tunnel', 'ground', 'bridge'] as const;
  return [
    ferryLayer(tiles, colours),
    ...levels.flatMap(level => roadLayers(tiles, colours, level)),
  ];
}

function ferryLayer(tiles: TileSet, colours: MapColours): LayerSpecification {
  return layersOf<StreetLayer>(tiles).line('ferries', 'routes', 9, {
    'line-color': colours.ferry,
    'line-opacity': 0.45,
    'line-width': byZoom({ 10: 0.6, 15: 1.2 }),
    'line-dasharray': [4, 4],
  });
}

/** Land and sea come in small cells, between which smoothed edges would show as a grid. */
function seamless(layer: FillLayerSpecification): FillLayerSpecification {
  return { ...layer, paint: { ...layer.paint, 'fill-antialias': false } };
}
