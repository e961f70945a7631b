import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { BACKDROP_TILES, BASE_TILES } from '../../../geo/mapPack';
import type { MapColours } from '../../theme/mapColours';
import { byZoom, layersOf } from './layers';

/** Land and water, bottom first. */
export function baseLayers(colours: MapColours): LayerSpecification[] {
  const backdrop = layersOf(BACKDROP_TILES);
  const { fill, line } = layersOf(BASE_TILES);
  const shore = { 'line-color': colours.shore, 'line-width': byZoom({ 7: 0.3, 12: 1 }) };

  return [
    { id: 'ocean', type: 'background', paint: { 'background-color': colours.sea } },
    backdrop.fill('land', colours.abroad),
    fill('ground', colours.abroad),
    fill('norway', colours.land),
    fill('builtUp', colours.builtUp),
    fill('glaciers', colours.glacier),
    line('glaciers', 'edge', 6, { 'line-color': colours.glacierEdge, 'line-width': 1 }),
    // Drawn under the sea, which hides the part of the border that is not on land.
    line('norway', 'border', 0, {
      'line-color': colours.border,
      'line-width': byZoom({ 3: 0.7, 10: 1.6 }),
      'line-dasharray': [4, 2],
    }),
    fill('lakes', colours.sea),
    line('lakes', 'shore', 8, shore),
    fill('sea', colours.sea),
    line('sea', 'shore', 7, shore),
    line('roads', 'edge', 4, {
      'line-color': colours.roadEdge,
      'line-width': byZoom({ 4: 0.5, 7: 1.4, 8: 3, 13: 7 }),
    }),
    line('roads', 'surface', 7, {
      'line-color': colours.road,
      'line-width': byZoom({ 7: 0, 8: 1.6, 13: 5 }),
    }),
  ];
}
