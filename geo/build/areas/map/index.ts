import Flatbush from 'flatbush';
import type { Feature, Geometry, Position } from 'geojson';
import { distanceM, RADIANS } from '@domain/shared/geometry';
import {
  boundsOf,
  streetTiles,
  TILE_SIZE,
  zoomToSpan,
  type Area,
  type Bounds,
  type StreetLayer,
} from '@geo/mapPack';
import type { BuildContext } from '@geo/types';
import { labelProperties } from '../../tiles/labels';
import { writeTiles, type Branch, type TileCount } from '../../tiles/writeTiles';
import { addTo } from '../groups';
import type { NodeTable, Run } from '../nodes';
import type { AreaPlaces } from '../places';
import { withProgress } from '../progress';
import { overlapOf } from '../box';
import { groundShapes } from './ground';
import type { MapSurvey, Shape } from './survey';

/** Tiles are cut two zoom levels at a time, so that little of the map is in memory at once. */
const BRANCH_DEPTH = 2;
/** A park or a pond is drawn once it is this many points across. */
const SPECK = 6;
const FADES_WHEN_SMALL: StreetLayer[] = ['cover', 'lakes', 'piers'];

export function drawAreas(
  survey: MapSurvey,
  { named }: AreaPlaces,
  areas: Area[],
  { outDir, report }: BuildContext,
): TileCount {
  const { nodes } = survey;
  const tileSet = streetTiles(areas);
  const shapes = survey.shapes.concat(
    groundShapes(survey, areas),
    survey.streetNames(),
    labelsOf(named, nodes),
  );
  const index = new Flatbush(shapes.length);
  const firstZooms = Uint8Array.from(shapes, shape => {
    const bounds = boundsOf(shape.runs[0]!.map(nodes.point));
    index.add(...bounds);
    return Math.min(firstZoom(shape, bounds), tileSet.maxZoom);
  });
  index.finish();

  let branches: Branch[] = [];
  for (let zoom = tileSet.minZoom; zoom <= tileSet.maxZoom; zoom += BRANCH_DEPTH) {
    branches = branches.concat(branchesOver(areas, zoom));
  }
  const total = { tiles: 0, bytes: 0 };
  for (const branch of withProgress(branches, 'Drawing the map', report)) {
    const layers = new Map<string, Feature[]>();
    // The last zoom is shown enlarged, and keeps every node.
    const stepDegrees =
      branch.lastZoom < tileSet.maxZoom ? degreesPerPoint(branch.lastZoom) / 2 : 0;
    for (const at of index.search(...boundsOfTile(branch)).sort((a, b) => a - b)) {
      if (firstZooms[at]! > branch.lastZoom) continue;
      const shape = shapes[at]!;
      addTo(layers, shape.look.layer, {
        type: 'Feature',
        geometry: geometryOf(shape, run => thinned(run, nodes, stepDegrees)),
        properties: { minZoom: firstZooms[at], ...shape.look.properties },
      });
    }
    const content = [...layers].map(
      ([name, features]) => [name, { data: { type: 'FeatureCollection', features } }] as const,
    );
    const { tiles, bytes } = writeTiles(outDir, tileSet, Object.fromEntries(content), branch);
    total.tiles += tiles;
    total.bytes += bytes;
  }
  return total;
}

/** Takes places largest first. */
function labelsOf(places: AreaPlaces['named'], nodes: NodeTable): Shape[] {
  return places.flatMap((place, rank): Shape[] => {
    const minZoom = place.labelZoom;
    if (minZoom === undefined) return [];
    const properties = labelProperties(place, rank, minZoom);
    const look = { layer: 'places', minZoom, properties } as const;
    return [{ look, type: 'Point', runs: [[nodes.add(place)]] }];
  });
}

function firstZoom({ look }: Shape, [west, south, east, north]: Bounds): number {
  if (!FADES_WHEN_SMALL.includes(look.layer)) return look.minZoom;
  const acrossM = distanceM({ lat: south, lng: west }, { lat: north, lng: east });
  return Math.max(look.minZoom, Math.round(zoomToSpan(acrossM, SPECK, north)));
}

function geometryOf({ type, runs }: Shape, positionsOf: (run: Run) => Position[]): Geometry {
  const lines = runs.map(positionsOf);
  if (type === 'Polygon') return { type, coordinates: lines };
  return type === 'Point' ? { type, coordinates: lines[0]![0]! } : { type, coordinates: lines[0]! };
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

function branchesOver(areas: Area[], zoom: number, z = 0, x = 0, y = 0): Branch[] {
  const branch = { z, x, y, lastZoom: z + BRANCH_DEPTH - 1 };
  if (!areas.some(({ bounds }) => overlapOf(bounds, boundsOfTile(branch)))) return [];
  if (z === zoom) return [branch];
  return [0, 1, 2, 3].flatMap(quarter =>
    branchesOver(areas, zoom, z + 1, 2 * x + (quarter % 2), 2 * y + (quarter >> 1)),
  );
}
