import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { BACKDROP_TILES, BASE_TILES } from '@geo/mapPack';
import type { MapColours } from '@/theme/mapColours';
import { byZoom, layersOf } from './layers';

export function landColour(colours: MapColours): ExpressionSpecification {
  return byZoom({ 9: colours.land, 12: colours.nearLand });
}

/** Fades to the plain sea colour, so that an area's edge does not show in the water at street zoom. */
function getWaterColour(colours: MapColours, depth: 'ocean' | 'shallows'): ExpressionSpecification {
  return byZoom({ 11: colours[depth], 13: colours.sea });
}

export function shoreLine(colours: MapColours): LineLayerSpecification['paint'] {
  return { 'line-color': colours.shore, 'line-width': byZoom({ 7: 0.3, 12: 1.1 }) };
}

/** Land and water, bottom first. */
export function baseLayers(colours: MapColours): LayerSpecification[] {
  const backdrop = layersOf(BACKDROP_TILES);
  const { fill, line } = layersOf(BASE_TILES);
  const shore = shoreLine(colours);

  return [
    { id: 'paper', type: 'background', paint: { 'background-color': colours.nearLand } },
    backdrop.fill('ocean', getWaterColour(colours, 'ocean')),
    backdrop.fill('land', colours.land),
    fill('ocean', getWaterColour(colours, 'ocean')),
    line('land', 'coastal-water', 7, {
      'line-color': colours.sea,
      'line-width': byZoom({ 7: 0, 9: 16, 11: 44, 14: 150 }),
    }),
    line('land', 'shallows', 8, {
      'line-color': getWaterColour(colours, 'shallows'),
      'line-width': byZoom({ 8: 0, 9: 5, 11: 16, 14: 56 }),
    }),
    fill('land', landColour(colours)),
    line('land', 'shore', 7, shore),
    fill('glaciers', colours.glacier),
    line('glaciers', 'edge', 6, { 'line-color': colours.glacierEdge, 'line-width': 1 }),
    fill('inlandSeas', getWaterColour(colours, 'ocean')),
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
  ];
}

/**
 * The ways that the estimate follows. They are schematic, so they fade before street level, or end
 * at `maxzoom` where real roads take over.
 */
export function wayLayers(colours: MapColours, maxzoom = 14): LayerSpecification[] {
  const { line } = layersOf(BASE_TILES);
  const main = ['motorway', 'trunk', 'bridge'];

  function ways(
    part: string,
    kinds: string[],
    colour: string,
    widths: Record<number, number>,
    dashes?: number[],
  ): LayerSpecification {
    const [minZoom = 0] = Object.keys(widths).map(Number);
    return {
      ...line('ways', part, minZoom, {
        'line-color': colour,
        'line-width': byZoom(widths),
        'line-opacity': byZoom({ 12: 1, 14: 0 }),
        ...(dashes && { 'line-dasharray': dashes }),
      }),
      maxzoom,
      layout: { 'line-join': 'round', 'line-cap': dashes ? 'butt' : 'round' },
      filter: ['match', ['get', 'kind'], kinds, true, false],
    };
  }

  return [
    ways('ferries', ['ferry'], colours.ferry, { 7: 0.7, 12: 1.6 }, [3, 3]),
    ways('tunnels', ['tunnel'], colours.roadEdge, { 6: 0.7, 12: 2.6 }, [1.5, 1.5]),
    ways('road-edges', ['road'], colours.roadEdge, { 6: 0.3, 8: 1, 9: 2.6, 12: 5 }),
    ways('main-edges', main, colours.roadEdge, { 4: 0.5, 7: 1.4, 8: 3, 12: 7 }),
    ways('roads', ['road'], colours.road, { 8: 0, 9: 1.6, 12: 3.8 }),
    ways('main', main, colours.mainRoad, { 7: 0, 8: 1.6, 12: 5.2 }),
  ];
}
