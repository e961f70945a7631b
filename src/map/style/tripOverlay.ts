import type {
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, Geometry } from 'geojson';
import type { Point } from '@domain/shared/geometry';
import { MAP_FONTS } from '@geo/mapPack';
import type { MapColours } from '@/theme/mapColours';
import { toLngLat } from '../lngLat';
import type { MapOverlay } from '@/services/mapPort';
import type { MapRoute } from '../types';
import { LABEL_LAYER } from './labelLayers';

const SOURCE = 'trip';

type Part = 'exact' | 'estimated' | 'marker';

/** Markers are views over the map. An unseen letter under each makes the labels keep clear. */
const clearing: SymbolLayerSpecification = {
  id: 'marker-clearing',
  type: 'symbol',
  source: SOURCE,
  filter: ['==', ['get', 'part'], 'marker'],
  layout: {
    'text-field': 'W',
    'text-font': [MAP_FONTS.regular],
    'text-size': 24,
    'text-line-height': 1,
    'text-allow-overlap': true,
  },
  paint: { 'text-opacity': 0 },
};

export function tripOverlay(
  { path, estimated }: MapRoute,
  marked: readonly Point[],
  colours: MapColours,
): MapOverlay {
  const features = marked.map(point =>
    feature('marker', { type: 'Point', coordinates: toLngLat(point) }),
  );
  if (path.length > 1) {
    const coordinates = path.map(toLngLat);
    features.push(feature(estimated ? 'estimated' : 'exact', { type: 'LineString', coordinates }));
  }
  const stroke = { 'line-color': colours.route, 'line-width': 5 };

  return {
    id: SOURCE,
    data: { type: 'FeatureCollection', features },
    layers: [
      line('route-rim', ['exact', 'estimated'], { 'line-color': colours.rim, 'line-width': 9 }),
      line('route-exact', ['exact'], stroke),
      line('route-estimated', ['estimated'], { ...stroke, 'line-dasharray': [1.4, 1.8] }),
      { layer: clearing },
    ],
  };
}

function feature(part: Part, geometry: Geometry): Feature {
  return { type: 'Feature', properties: { part }, geometry };
}

function line(
  id: string,
  parts: Part[],
  paint: LineLayerSpecification['paint'],
): MapOverlay['layers'][number] {
  return {
    beforeId: LABEL_LAYER,
    layer: {
      id,
      type: 'line',
      source: SOURCE,
      filter: ['match', ['get', 'part'], parts, true, false],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint,
    },
  };
}
