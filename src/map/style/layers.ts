import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { TileSet } from '@geo/mapPack';

interface LayerMakers<Layer> {
  fill: (layer: Layer, colour: string | ExpressionSpecification) => FillLayerSpecification;
  /** `part` tells apart the lines that are drawn from one layer of the tiles. */
  line: (
    layer: Layer,
    part: string,
    minzoom: number,
    paint: LineLayerSpecification['paint'],
  ) => LineLayerSpecification;
}

export function layersOf<Layer extends string>({ name: source }: TileSet): LayerMakers<Layer> {
  return {
    fill: (layer, colour) => ({
      id: `${source}-${layer}`,
      type: 'fill',
      source,
      'source-layer': layer,
      paint: { 'fill-color': colour },
    }),
    line: (layer, part, minzoom, paint) => ({
      id: `${source}-${layer}-${part}`,
      type: 'line',
      source,
      'source-layer': layer,
      minzoom,
      layout: { 'line-join': 'round' },
      paint,
    }),
  };
}

/** A value that runs smoothly between whole zoom levels: `byZoom({ 5: 1, 12: 4 })`. */
export function byZoom(stops: Record<number, number | string>): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['linear'], ['zoom'], ...pairs] as ExpressionSpecification;
}
