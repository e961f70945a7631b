import { distanceM, RADIANS, type Point } from '@domain/shared/geometry';
import { BASE_TILES, boundsOf, contains, TILE_SIZE, zoomToSpan, type Area } from '@geo/mapPack';
import type { Camera } from '@/services/mapPort';
import type { MapInsets } from './types';

const MARKER_SIZE = 48;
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
  areas: readonly Area[];
  places: readonly Point[];
  hasCountryRoads?: boolean;
}

export interface Viewport extends MapInsets {
  width: number;
  height: number;
}

/** One way to keep clear of the buttons: the strips of open map to give up. */
export interface Obstruction {
  right: number;
  bottom: number;
}

export const UNOBSTRUCTED: Obstruction = { right: 0, bottom: 0 };

export function zoomLimits(points: readonly Point[], areas: readonly Area[]): ZoomLimits {
  const hasStreets = points.every(point => areas.some(area => contains(area.bounds, point)));
  return hasStreets ? STREET_ZOOM : BASE_ZOOM;
}

/**
 * Shows the points between the insets, as large as any way round the buttons allows. With no point
 * on our map, it shows the country.
 */
export function frame(
  focus: readonly Point[],
  viewport: Viewport,
  buttons: readonly Obstruction[],
  detail: MapDetail,
): Camera {
  const mapped = focus.filter(point => contains(BASE_TILES.bounds, point));
  const points = mapped.length > 0 ? mapped : MAINLAND;
  const limits = zoomLimits(points, detail.areas);
  const [west, south, east, north] = boundsOf(points);
  if (west === east && south === north) {
    const point = { lat: north, lng: west };
    const zoom = limits === BASE_ZOOM ? zoomWithCompany(point, detail.places) : limits.point;
    const { right, bottom } = wayRoundForPoint(viewport, buttons);
    return centreOn(panned(point, zoom, right / 2, bottom / 2), zoom, viewport);
  }

  const first = project({ lat: north, lng: west });
  const last = project({ lat: south, lng: east });
  const middle = unproject((first.x + last.x) / 2, (first.y + last.y) / 2);

  const cameras = buttons.map(obstruction => {
    const { top, right, bottom, left } = margins(viewport, obstruction);
    const scale = Math.min(
      Math.max(viewport.width - left - right, SMALLEST_FRAME) / (last.x - first.x),
      Math.max(openHeight(viewport) - top - bottom, SMALLEST_FRAME) / (last.y - first.y),
    );
    const zoom = clamp(Math.log2(scale), MIN_ZOOM, limits.frame);
    return centreOn(panned(middle, zoom, (right - left) / 2, (bottom - top) / 2), zoom, viewport);
  });
  return cameras.reduce((best, camera) => (camera.zoom > best.zoom ? camera : best));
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

/** A single point stays in the middle unless its marker would lie under a button there. */
function wayRoundForPoint(viewport: Viewport, buttons: readonly Obstruction[]): Obstruction {
  const roomLeft = (right: number, bottom: number): number =>
    Math.min(viewport.width - right, openHeight(viewport) - bottom);
  if (buttons.some(({ right, bottom }) => roomLeft(2 * right, 2 * bottom) >= MARKER_SIZE)) {
    return UNOBSTRUCTED;
  }
  return buttons.reduce((a, b) =>
    roomLeft(b.right, b.bottom) > roomLeft(a.right, a.bottom) ? b : a,
  );
}

/** Room for a pin above the trip, and for a marker and the attribution below. Less on a small map. */
function margins(
  viewport: Viewport,
  buttons: Obstruction,
): MapInsets & Record<'left' | 'right', number> {
  const side = Math.min(48, (viewport.width - buttons.right) * 0.14);
  const height = Math.max(0, openHeight(viewport) - buttons.bottom);
  return {
    left: side,
    right: side + buttons.right,
    top: Math.min(52, height * 0.55),
    bottom: Math.min(36, height * 0.21) + buttons.bottom,
  };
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
