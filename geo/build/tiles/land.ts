import type { Position } from 'geojson';
import { distanceM } from '@domain/shared/geometry';
import { boundsOf, zoomToSpan, type Bounds } from '../../mapPack';
import { TERRAIN_BOUNDS, type Surfaces } from '../terrain';

/** In points. */
const SPECK = 13;

const [west, south, east, north] = TERRAIN_BOUNDS;

const onSide = ([lng]: Position): boolean => lng === west || lng === east;
const onTopOrBottom = ([, lat]: Position): boolean => lat === south || lat === north;
const onEdge = (position: Position): boolean => onSide(position) || onTopOrBottom(position);
const isOcean = ([outline = []]: Position[][]): boolean => outline.some(([, lat]) => lat === north);

export function rectangle([left, bottom, right, top]: Bounds, holes: Position[][] = []): Surfaces {
  const corners = [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
  return surfaces([[[...corners, [left, bottom]], ...holes]]);
}

/** Gives each shape the `minZoom` from which it is more than a speck. */
export function bySize({ features }: Surfaces): Surfaces {
  return {
    type: 'FeatureCollection',
    features: features.map(feature => {
      const [outline = []] = feature.geometry.coordinates;
      const [left, bottom, right, top] = boundsOf(
        outline.map(([lng = 0, lat = 0]) => ({ lat, lng })),
      );
      const acrossM = distanceM({ lat: bottom, lng: left }, { lat: top, lng: right });
      return { ...feature, properties: { minZoom: Math.round(zoomToSpan(acrossM, SPECK, top)) } };
    }),
  };
}

function surfaces(polygons: Position[][][]): Surfaces {
  return {
    type: 'FeatureCollection',
    features: polygons.map(coordinates => ({
      type: 'Feature',
      properties: null,
      geometry: { type: 'Polygon', coordinates },
    })),
  };
}

/**
 * Turns the ocean inside out. With land drawn over water, shallows can be painted along every
 * shore without spilling across a narrow fjord. The other seas are drawn as lakes.
 */
export function splitSea(sea: Surfaces): { land: Surfaces; inlandSeas: Surfaces } {
  const [[shore = [], ...islands] = [], ...others] = sea.features
    .map(feature => feature.geometry.coordinates)
    .sort((a, b) => Number(isOcean(b)) - Number(isOcean(a)));
  const land = [...mainlands(shore), ...islands].map(ring => [ring]);
  return { land: surfaces(land), inlandSeas: surfaces(others) };
}

/** Each stretch of shore that runs from the box's edge back to it encloses a piece of land. */
function mainlands(shore: Position[]): Position[][] {
  const start = shore.findIndex(onEdge);
  const rings: Position[][] = [];
  let stretch: Position[] = [];

  for (const position of [...shore.slice(start), ...shore.slice(1, start + 1)]) {
    stretch.push(position);
    if (!onEdge(position)) continue;
    const [first = position] = stretch;
    if (stretch.length > 2) rings.push([...stretch, cornerBetween(position, first), first]);
    stretch = [position];
  }
  return rings;
}

/** For two points on one edge, this is one of them. */
function cornerBetween(a: Position, b: Position): Position {
  const [[lng = 0], [, lat = 0]] = onSide(a) ? [a, b] : [b, a];
  return [lng, lat];
}
