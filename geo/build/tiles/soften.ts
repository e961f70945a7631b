import type { FeatureCollection, Geometry, Position } from 'geojson';
import { distanceM } from '@domain/shared/geometry';

/**
 * Rounds the corners of angular outlines, for drawing only. No corner is cut further back than
 * `reachM`, so that a long straight shore stays where it is.
 */
export function soften(collection: FeatureCollection, reachM: number): FeatureCollection {
  const line = (positions: Position[]): Position[] =>
    cutCorners(cutCorners(positions, reachM), reachM / 2);

  function softened(geometry: Geometry): Geometry {
    switch (geometry.type) {
      case 'LineString':
        return { ...geometry, coordinates: line(geometry.coordinates) };
      case 'MultiLineString':
      case 'Polygon':
        return { ...geometry, coordinates: geometry.coordinates.map(line) };
      case 'MultiPolygon':
        return { ...geometry, coordinates: geometry.coordinates.map(rings => rings.map(line)) };
      default:
        return geometry;
    }
  }

  const features = collection.features.map(one => ({ ...one, geometry: softened(one.geometry) }));
  return { ...collection, features };
}

/** One round of Chaikin's method. A ring stays closed, and a line keeps its ends. */
function cutCorners(positions: Position[], reachM: number): Position[] {
  const cut: Position[] = [];
  for (let index = 1; index < positions.length; index++) {
    const [x0 = 0, y0 = 0] = positions[index - 1] ?? [];
    const [x1 = 0, y1 = 0] = positions[index] ?? [];
    const share = Math.min(0.25, reachM / distanceM({ lat: y0, lng: x0 }, { lat: y1, lng: x1 }));
    const [dx, dy] = [(x1 - x0) * share, (y1 - y0) * share];
    cut.push([x0 + dx, y0 + dy], [x1 - dx, y1 - dy]);
  }

  const [first, last] = [positions.slice(0, 1), positions.slice(-1)];
  const closed = String(first) === String(last);
  return closed ? cut.concat(cut.slice(0, 1)) : first.concat(cut, last);
}
