import Flatbush from 'flatbush';
import type { Feature, Geometry, Position } from 'geojson';
import { distanceM, RADIANS } from '@domain/shared/geometry';
import { addTo } from '@geo/groups';
import {
  TILE_SIZE,
  zoomToSpan,
  type Area,
  type Bounds,
  type StreetLayer,
  type TileSet,
} from '@geo/mapPack';
import { writeTiles, type Branch, type TileCount, type TileLayer } from '../../tiles/writeTiles';
import { overlapOf } from '../box';
import type { NodeTable, Run } from '../nodes';
import { withProgress, type Report } from '../progress';
import type { Shape } from './survey';

/** Tiles are cut two zoom levels at a time, so that little of the map is in memory at once. */
const BRANCH_DEPTH = 2;
/** A park or a pond is drawn once it is this many points across. */
const SPECK = 6;
const FADES_WHEN_SMALL: StreetLayer[] = ['cover', 'lakes', 'piers'];
/** Here the shapes of one look become one feature, which saves about ten bytes a shape. */
const MERGED_LAYERS: StreetLayer[] = ['roads', 'buildings', 'houseNumbers'];

interface DrawOptions extends Pick<TileLayer, 'tolerance'> {
  tileSet: TileSet;
  /** Only the tiles that touch these are written. */
  areas: Area[];
  outDir: string;
  task: string;
  report: Report;
}

export function drawShapes(shapes: Shape[], nodes: NodeTable, options: DrawOptions): TileCount {
  const { tileSet, outDir, tolerance, task, report } = options;
  const total = { tiles: 0, bytes: 0 };
  if (shapes.length === 0) return total;
  const index = new Flatbush(shapes.length);
  const firstZooms = Uint8Array.from(shapes, shape => {
    const bounds = nodes.getBounds(shape.runs[0]!);
    index.add(...bounds);
    return Math.min(firstZoom(shape, bounds), tileSet.maxZoom);
  });
  index.finish();

  function collectLayers(branch: Branch): Map<string, Feature[]> {
    const groups = new Map<object, number[]>();
    const isShown = (item: number) => firstZooms[item]! <= branch.lastZoom;
    for (const item of index.search(...boundsOfTile(branch), isShown).sort((a, b) => a - b)) {
      const shape = shapes[item]!;
      addTo(groups, MERGED_LAYERS.includes(shape.look.layer) ? shape.look : shape, item);
    }
    // The last zoom is shown enlarged, and keeps every node.
    const stepDegrees =
      branch.lastZoom < tileSet.maxZoom ? degreesPerPoint(branch.lastZoom) / 2 : 0;
    const layers = new Map<string, Feature[]>();
    for (const items of groups.values()) {
      const group = items.map(item => shapes[item]!);
      const { layer, properties } = group[0]!.look;
      addTo(layers, layer, {
        type: 'Feature',
        geometry: toGeometry(group, run => thinned(run, nodes, stepDegrees)),
        properties: { minZoom: firstZooms[items[0]!], ...properties },
      });
    }
    return layers;
  }

  for (const branch of withProgress(listBranches(options), task, report)) {
    const content = [...collectLayers(branch)].map(([name, features]): [string, TileLayer] => [
      name,
      { data: { type: 'FeatureCollection', features }, tolerance },
    ]);
    const { tiles, bytes } = writeTiles(outDir, tileSet, Object.fromEntries(content), branch);
    total.tiles += tiles;
    total.bytes += bytes;
  }
  return total;
}

function firstZoom({ look }: Shape, [west, south, east, north]: Bounds): number {
  if (!FADES_WHEN_SMALL.includes(look.layer)) return look.minZoom;
  const acrossM = distanceM({ lat: south, lng: west }, { lat: north, lng: east });
  return Math.max(look.minZoom, Math.round(zoomToSpan(acrossM, SPECK, north)));
}

/** Takes shapes of one type. */
function toGeometry(shapes: Shape[], getPositions: (run: Run) => Position[]): Geometry {
  const polygons = shapes.map(({ runs }) => runs.map(getPositions));
  switch (shapes[0]!.type) {
    case 'Polygon':
      return { type: 'MultiPolygon', coordinates: polygons };
    case 'LineString':
      return { type: 'MultiLineString', coordinates: polygons.flat() };
    case 'Point':
      return { type: 'MultiPoint', coordinates: polygons.flat(2) };
  }
}

/** Leaves out nodes that are too near the one before to be told from it. */
function thinned(run: Run, nodes: NodeTable, stepDegrees: number): Position[] {
  let last = [Infinity, Infinity];
  return run.map(nodes.position).filter((position, at) => {
    // In Norway, the map draws a degree north two to three times as long as a degree east.
    const apart = Math.abs(position[0]! - last[0]!) + 3 * Math.abs(position[1]! - last[1]!);
    if (apart < stepDegrees && at < run.length - 1) return false;
    last = position;
    return true;
  });
}

const degreesPerPoint = (zoom: number) => 360 / 2 ** zoom / TILE_SIZE;

/** With a margin, since a wide line just outside a tile shows in it. */
function boundsOfTile({ z, x, y }: Branch): Bounds {
  const lng = (column: number) => (360 * column) / 2 ** z - 180;
  const lat = (row: number) => Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS;
  return [lng(x - 0.04), lat(y + 1.04), lng(x + 1.04), lat(y - 0.04)];
}

/** The branches that start at this tile or under it, and touch an area. */
function listBranches(options: DrawOptions, z = 0, x = 0, y = 0): Branch[] {
  const { minZoom, maxZoom } = options.tileSet;
  const branch = { z, x, y, lastZoom: Math.min(z + BRANCH_DEPTH - 1, maxZoom) };
  if (!options.areas.some(({ bounds }) => overlapOf(bounds, boundsOfTile(branch)))) return [];
  const startsHere = z >= minZoom && (z - minZoom) % BRANCH_DEPTH === 0;
  if (startsHere && branch.lastZoom === maxZoom) return [branch];
  const below = [0, 1, 2, 3].flatMap(quarter =>
    listBranches(options, z + 1, 2 * x + (quarter % 2), 2 * y + (quarter >> 1)),
  );
  return startsHere ? [branch, ...below] : below;
}
