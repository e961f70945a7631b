import { distanceM, RADIANS, type Point } from '../../domain/geometry';
import {
  BASE_TILES,
  boundsOf,
  contains,
  TILE_SIZE,
  zoomToSpan,
  type TileSet,
} from '../../geo/mapPack';
import type { Camera, MapInsets } from './types';

/** Room for a marker on a point at the edge of a frame. */
const FRAME_MARGIN = 52;
const SMALLEST_FRAME = 24;

export const MIN_ZOOM = 1;

interface ZoomLimits {
  /** The closest that a single point is shown. */
  point: number;
  /** The closest that a trip is framed. */
  frame: number;
  /** The closest that the user can go. */
  closest: number;
}

/** Without streets, a closer view would be an empty field. */
const BASE_ZOOM: ZoomLimits = { point: 11, frame: 12.5, closest: 14 };
const STREET_ZOOM: ZoomLimits = { point: 15, frame: 16, closest: 18 };

/** A single point is shown with this many named places within so many points of it. */
const COMPANY = { places: 6, within: 180, furthestZoom: 8 };

const MAINLAND: Point[] = [
  { lat: 57.9, lng: 4.6 },
  { lat: 71.2, lng: 31.1 },
];

/** What the pack has to show. */
export interface MapDetail {
  areas: readonly TileSet[];
  places: readonly Point[];
}

export interface Viewport extends MapInsets {
  width: number;
  height: number;
}

/** The strips of the open map that buttons take. */
export interface Obstruction {
  right: number;
  bottom: number;
}

export function zoomLimits(points: readonly Point[], areas: readonly TileSet[]): ZoomLimits {
  const hasStreets = points.every(point => areas.some(area => contains(area.bounds, point)));
  return hasStreets ? STREET_ZOOM : BASE_ZOOM;
}

/** Shows the points between the insets. With none on our map, it shows the country. */
export function frame(
  focus: readonly Point[],
  viewport: Viewport,
  buttons: Obstruction,
  detail: MapDetail,
): Camera {
  const mapped = focus.filter(point => contains(BASE_TILES.bounds, point));
  const points = mapped.length > 0 ? mapped : MAINLAND;
  const limits = zoomLimits(points, detail.areas);
  const [west, south, east, north] = boundsOf(points);
  if (west === east && south === north) {
    const point = { lat: north, lng: west };
    const zoom = limits === BASE_ZOOM ? zoomWithCompany(point, detail.places) : limits.point;
    return centreOn(point, zoom, viewport);
  }

  const first = project({ lat: north, lng: west });
  const last = project({ lat: south, lng: east });
  const scale = Math.min(
    withinMargins(viewport.width - buttons.right) / (last.x - first.x),
    withinMargins(openHeight(viewport) - buttons.bottom) / (last.y - first.y),
  );
  const zoom = clamp(Math.log2(scale), MIN_ZOOM, limits.frame);
  const middle = unproject((first.x + last.x) / 2, (first.y + last.y) / 2);
  return centreOn(panned(middle, zoom, buttons.right / 2, buttons.bottom / 2), zoom, viewport);
}

/** Puts the point half way between the insets. */
export function centreOn(point: Point, zoom: number, { top, bottom }: MapInsets): Camera {
  return { centre: panned(point, zoom, 0, (bottom - top) / 2), zoom };
}

/** The point half way between the insets. */
export function visibleCentre({ centre, zoom }: Camera, { top, bottom }: MapInsets): Point {
  return panned(centre, zoom, 0, (top - bottom) / 2);
}

export function zoomedBy(
  camera: Camera,
  steps: number,
  insets: MapInsets,
  closest: number,
): Camera {
  const zoom = clamp(camera.zoom + steps, MIN_ZOOM, closest);
  return centreOn(visibleCentre(camera, insets), zoom, insets);
}

export function openHeight({ height, top, bottom }: Viewport): number {
  return height - top - bottom;
}

function zoomWithCompany(point: Point, places: readonly Point[]): number {
  const distances = Float64Array.from(places, place => distanceM(point, place)).sort();
  const reachM = distances[COMPANY.places - 1] ?? Infinity;
  // Half steps keep the zoom still while a position drifts.
  const zoom = Math.round(2 * zoomToSpan(reachM, COMPANY.within, point.lat)) / 2;
  return clamp(zoom, COMPANY.furthestZoom, BASE_ZOOM.point);
}

/** Margins give way on a small map, so that the trip keeps at least 40% of it. */
function withinMargins(length: number): number {
  return Math.max(length - 2 * FRAME_MARGIN, length * 0.4, SMALLEST_FRAME);
}

export function panned(point: Point, zoom: number, right: number, down: number): Point {
  const { x, y } = project(point);
  return unproject(x + right / 2 ** zoom, y + down / 2 ** zoom);
}

/** Web Mercator, in points at zoom 0. */
function project({ lat, lng }: Point): { x: number; y: number } {
  const y = -Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
  return { x: (lng / 360) * TILE_SIZE, y: (y / 360) * TILE_SIZE };
}

function unproject(x: number, y: number): Point {
  const lat = Math.atan(Math.sinh((-y / TILE_SIZE) * 360 * RADIANS)) / RADIANS;
  return { lat, lng: (x / TILE_SIZE) * 360 };
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}
