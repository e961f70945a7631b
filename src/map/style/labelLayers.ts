import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { BASE_TILES, MAP_FONTS, type TileSet } from '@geo/mapPack';
import type { MapColours } from '@/theme/mapColours';
import { byZoom } from './layers';
import { houseNumberLayer, oneWayLayer, streetNameLayer } from './streetLabels';

/** The lowest layer of labels. Routes are drawn under it. */
export const LABEL_LAYER = `${BASE_TILES.name}-districts`;

/** Closer than this, a town's name would mark one street corner. */
const TOWNS_NAMED_UNTIL = 14.2;

/** A name that is in a marker's way moves under or over it. */
const sidestepping: SymbolLayerSpecification['layout'] = {
  'text-variable-anchor': ['center', 'top', 'bottom'],
  'text-radial-offset': 1.5,
};

/** Least important first: where two labels would collide, the later layer's stays. */
export function labelLayers(
  colours: MapColours,
  language: string,
  { roads, streets }: Record<'roads' | 'streets', TileSet[]>,
): SymbolLayerSpecification[] {
  const name: ExpressionSpecification = ['coalesce', ['get', `name_${language}`], ['get', 'name']];
  const font = (face: string): ExpressionSpecification => ['literal', [face]];

  function labels(
    id: string,
    kinds: string[],
    colour: string | ExpressionSpecification,
    layout: SymbolLayerSpecification['layout'],
  ): (tiles: TileSet) => SymbolLayerSpecification {
    return ({ name: source }) => ({
      id: `${source}-${id}`,
      type: 'symbol',
      source,
      'source-layer': 'places',
      filter: [
        'all',
        ['match', ['get', 'kind'], kinds, true, false],
        ['>=', ['zoom'], ['get', 'minZoom']],
      ],
      layout: {
        'text-field': name,
        'text-font': [MAP_FONTS.regular],
        'text-max-width': 8,
        'text-padding': byZoom({ 6: 7, 10: 3 }),
        'symbol-sort-key': ['get', 'rank'],
        ...layout,
      },
      paint: { 'text-color': colour, 'text-halo-color': colours.halo, 'text-halo-width': 1.4 },
    });
  }

  const districts = labels('districts', ['district'], colours.district, {
    ...sidestepping,
    'text-size': byZoom({ 9: 10, 13: 13 }),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.08,
  });
  const landmarks = labels(
    'landmarks',
    ['harbour', 'sight', 'airport', 'station', 'hotel', 'restaurant'],
    [
      'match',
      ['get', 'kind'],
      'harbour',
      colours.harbour,
      'sight',
      colours.sight,
      ['hotel', 'restaurant'],
      colours.venue,
      colours.transport,
    ],
    {
      'text-field': [
        'format',
        ['get', 'icon'],
        { 'text-font': font(MAP_FONTS.icons), 'font-scale': 1.3 },
        '\n',
        {},
        name,
        {},
      ],
      'text-size': 12,
      'text-anchor': 'top',
      'text-offset': [0, -0.8],
    },
  );
  const towns = labels('towns', ['town', 'village'], colours.town, {
    ...sidestepping,
    'text-size': byZoom({ 4: 11, 12: 15 }),
  });
  const cities = labels('cities', ['city'], colours.town, {
    ...sidestepping,
    'text-font': [MAP_FONTS.strong],
    'text-size': byZoom({ 3: 12, 11: 20 }),
  });

  const fjords = labels('fjords', ['fjord'], colours.harbour, {
    ...sidestepping,
    'text-size': byZoom({ 6: 11, 11: 15 }),
    'text-letter-spacing': 0.14,
  });

  return [
    districts(BASE_TILES),
    ...streets.map(tiles => houseNumberLayer(tiles, colours)),
    ...roads.map(tiles => streetNameLayer(tiles, colours)),
    ...streets.flatMap(tiles => [
      districts(tiles),
      oneWayLayer(tiles, colours),
      streetNameLayer(tiles, colours),
      landmarks(tiles),
      towns(tiles),
    ]),
    landmarks(BASE_TILES),
    ...[towns, fjords, cities].map(layer => ({ ...layer(BASE_TILES), maxzoom: TOWNS_NAMED_UNTIL })),
  ];
}
