import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { BACKDROP_TILES, BASE_TILES } from '../../../geo/mapPack';
import type { MapColours } from '../../theme/mapColours';
import { byZoom, layersOf } from './layers';

/** Land and water, bottom first. */
export function baseLayers(colours: MapColours): LayerSpecification[] {
  const backdrop = layersOf(BACKDROP_TILES);
  const { fill, line } = layersOf(BASE_TILES);
  const shore = { 'line-color': colours.shore, 'line-width': byZoom({ 7: 0.3, 12: 1.1 }) };

  return [
    { id: 'ocean', type: 'background', paint: { 'background-color': colours.ocean } },
    backdrop.fill('land', colours.land),
    fill('ocean', colours.ocean),
    line('land', 'coastal-water', 7, {
      'line-color': colours.sea,
      'line-width': byZoom({ 7: 0, 9: 16, 11: 44, 14: 150 }),
    }),
    line('land', 'shallows', 8, {
      'line-color': colours.shallows,
      'line-width': byZoom({ 8: 0, 9: 5, 11: 16, 14: 56 }),
    }),
    fill('land', byZoom({ 9: colours.land, 12: colours.nearLand })),
    line('land', 'shore', 7, shore),
    fill('glaciers', colours.glacier),
    line('glaciers', 'edge', 6, { 'line-color': colours.glacierEdge, 'line-width': 1 }),
    fill('inlandSeas', colours.ocean),
    fill('lakes', colours.sea),
    line('lakes', 'shore', 8, shore),
    {
      ...backdrop.fill('abroad', colours.ocean),
      maxzoom: 7,
      paint: { 'fill-color': colours.ocean, 'fill-opacity': byZoom({ 4: 0.55, 7: 0 }) },
    },
    line('norway', 'border', 5, {
      'line-color': colours.border,
      'line-width': byZoom({ 5: 0.7, 10: 1.6 }),
      'line-dasharray': [4, 2],
    }),
    // These roads can be a kilometre off, so they fade before they could mislead.
    line('roads', 'edge', 4, {
      'line-color': colours.roadEdge,
      'line-width': byZoom({ 4: 0.5, 7: 1.4, 8: 3, 12: 6 }),
      'line-opacity': byZoom({ 10: 1, 12: 0 }),
    }),
    line('roads', 'surface', 7, {
      'line-color': colours.road,
      'line-width': byZoom({ 7: 0, 8: 1.6, 12: 4.2 }),
      'line-opacity': byZoom({ 10: 1, 12: 0 }),
    }),
  ];
}
