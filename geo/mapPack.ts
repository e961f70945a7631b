import { EARTH_RADIUS_M, RADIANS, type Point } from '@domain/shared/geometry';

/** West, south, east and north, in degrees. */
export type Bounds = [number, number, number, number];

/** Loose vector tiles at `tiles/<name>/{z}/{x}/{y}.pbf` in the app's part of the pack. */
export interface TileSet {
  name: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** A part of the country that has streets: a listed town, or what one extract covers. */
export interface Area {
  bounds: Bounds;
}

/** `app/map.json` in the pack. */
export interface MapManifest {
  areas: Area[];
  /** The pack has `COUNTRY_ROAD_TILES`. */
  hasCountryRoads?: boolean;
}

export function boundsOf(points: readonly Point[]): Bounds {
  return points.reduce<Bounds>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [180, 90, -180, -90],
  );
}

export function contains([west, south, east, north]: Bounds, { lat, lng }: Point): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** MapLibre draws a tile, and so the world at zoom 0, this many points wide. */
export const TILE_SIZE = 512;

/** The zoom at which a distance takes so many points of the screen. */
export function zoomToSpan(metres: number, points: number, lat: number): number {
  const parallelM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS);
  return Math.log2((points / TILE_SIZE) * (parallelM / metres));
}

/** Northern Europe's land in outline, which shows wherever the base has no tile. */
export const BACKDROP_TILES: TileSet = {
  name: 'backdrop',
  bounds: [-75, 30, 110, 85],
  minZoom: 0,
  maxZoom: 4,
};

/** Norway: shore, lakes, glaciers, main roads and places. */
export const BASE_TILES: TileSet = {
  name: 'base',
  bounds: [3, 57.4, 33, 72],
  minZoom: 0,
  maxZoom: 9,
};

/** The national file's roads and their names, in the layers of the street tiles. */
export const COUNTRY_ROAD_TILES: TileSet = {
  name: 'roads',
  bounds: BASE_TILES.bounds,
  minZoom: 9,
  maxZoom: 11,
};

/** All areas share one tile set, so that nothing is drawn twice where they overlap. */
export function streetTiles(areas: readonly Area[]): TileSet {
  const corners = areas.flatMap(({ bounds: [west, south, east, north] }) => [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ]);
  return { name: 'streets', bounds: boundsOf(corners), minZoom: 9, maxZoom: 14 };
}

export type StreetLayer =
  | 'sea'
  | 'land'
  | 'coast'
  | 'cover'
  | 'lakes'
  | 'streams'
  | 'piers'
  | 'jetties'
  | 'buildings'
  | 'runways'
  | 'roads'
  | 'rails'
  | 'trams'
  | 'ferries'
  | 'streetNames'
  | 'houseNumbers'
  | 'places';

/** The `kind` of a feature in the `roads` layer, least first. */
export const ROAD_CLASSES = [
  'path',
  'lane',
  'pedestrian',
  'street',
  'through',
  'ramp',
  'main',
  'highway',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

/** The directories under `glyphs/`. */
export const MAP_FONTS = { regular: 'Inter-Regular', strong: 'Inter-SemiBold', icons: 'Ionicons' };

/**
 * The blocks of 256 characters that labels are drawn from: Latin with æøå, its extensions with
 * the letters of the Sámi languages, and punctuation.
 */
export const TEXT_BLOCKS = [0x00, 0x01, 0x02, 0x20];
