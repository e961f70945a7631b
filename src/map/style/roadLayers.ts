import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { ROAD_CLASSES, type RoadClass, type StreetLayer, type TileSet } from '@geo/mapPack';
import type { MapColours } from '@/theme/mapColours';
import { byZoom, layersOf } from './layers';

type Level = 'tunnel' | 'ground' | 'bridge';

const ZOOMS = [9, 11, 13, 15, 18];
/** In points, at each of those zooms. */
const WIDTHS: Record<RoadClass, number[]> = {
  path: [0, 0, 0, 1, 2.5],
  lane: [0, 0, 0, 2.2, 14],
  pedestrian: [0, 0, 1.2, 4.5, 24],
  street: [0, 0.6, 2, 6.5, 36],
  through: [0.8, 1.6, 3, 8.5, 42],
  ramp: [0, 0.5, 1.8, 5, 28],
  main: [1.4, 2.4, 3.8, 10, 46],
  highway: [2, 3, 4.4, 10, 46],
};
const EDGE_WIDTHS = [1, 1, 1.1, 1.6, 2.4];

/** The roads at one level: all their edges, then their surfaces, so that junctions are open. */
export function roadLayers(
  tiles: TileSet,
  colours: MapColours,
  level: Level,
): LineLayerSpecification[] {
  const { line } = layersOf<StreetLayer>(tiles);
  const plain = { surface: colours.street, edge: colours.streetEdge };
  const highway = { surface: colours.highway, edge: colours.highwayEdge };
  const paints: Record<RoadClass, typeof plain> = {
    path: { surface: colours.path, edge: 'transparent' },
    lane: plain,
    pedestrian: { surface: colours.paved, edge: 'transparent' },
    street: plain,
    through: plain,
    ramp: highway,
    main: { surface: colours.mainStreet, edge: colours.mainStreetEdge },
    highway,
  };

  const roads = (part: keyof typeof plain): LineLayerSpecification => ({
    ...line('roads', `${level}-${part}`, tiles.minZoom, {
      'line-color': byClass(kind => paints[kind][part]),
      'line-width': width(part === 'edge'),
      'line-opacity': level === 'tunnel' ? byZoom({ 11: 0.6, 15: 0.22 }) : 1,
    }),
    filter: ['==', ['coalesce', ['get', 'level'], 'ground'], level],
    layout: {
      'line-join': 'round',
      'line-cap': level === 'ground' ? 'round' : 'butt',
      'line-sort-key': byClass(kind => ROAD_CLASSES.indexOf(kind)),
    },
  });
  return level === 'tunnel' ? [roads('surface')] : [roads('edge'), roads('surface')];
}

function byClass(valueOf: (kind: RoadClass) => string | number): ExpressionSpecification {
  // The type of a match expression requires its first case to be explicit.
  const [first, ...others] = ROAD_CLASSES;
  const otherCases = others.flatMap(kind => [kind, valueOf(kind)]);
  return ['match', ['get', 'kind'], first, valueOf(first), ...otherCases, valueOf('street')];
}

function width(withEdge: boolean): ExpressionSpecification {
  const stops = ZOOMS.flatMap((zoom, at) => [
    zoom,
    byClass(kind => WIDTHS[kind][at]! + (withEdge ? EDGE_WIDTHS[at]! : 0)),
  ]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops] as ExpressionSpecification;
}
