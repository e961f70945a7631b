import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapColours } from '../../theme/mapColours';
import { toLngLat } from '../lngLat';
import type { MapOverlay, MapRoute } from '../types';
import { LABEL_LAYER } from './labelLayers';

const SOURCE = 'route';

export function routeOverlay({ path, estimated }: MapRoute, colours: MapColours): MapOverlay {
  const geometry = {
    type: 'LineString' as const,
    coordinates: path.map(toLngLat),
  };
  const stroke = { 'line-color': colours.route, 'line-width': 5 };

  return {
    id: SOURCE,
    beforeId: LABEL_LAYER,
    data: {
      type: 'FeatureCollection',
      features: path.length < 2 ? [] : [{ type: 'Feature', properties: { estimated }, geometry }],
    },
    layers: [
      line('route-rim', { 'line-color': colours.rim, 'line-width': 9 }),
      { ...line('route-exact', stroke), filter: ['==', ['get', 'estimated'], false] },
      {
        ...line('route-estimated', { ...stroke, 'line-dasharray': [1.4, 1.8] }),
        filter: ['==', ['get', 'estimated'], true],
      },
    ],
  };
}

function line(id: string, paint: LineLayerSpecification['paint']): LineLayerSpecification {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return { id, type: 'line', source: SOURCE, layout, paint };
}
