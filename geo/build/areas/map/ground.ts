import { distanceM, type Point } from '@domain/shared/geometry';
import { boundsOf, contains, type Area, type Bounds, type StreetLayer } from '@geo/mapPack';
import { isClosed, type NodeTable, type Run } from '../nodes';
import { joinRuns } from '../rings';
import { cornersOf, grown, overlapOf, quartersOf } from '../box';
import { CellGrid } from '../cellGrid';
import { Coast } from './coast';
import type { MapSurvey, Shape } from './survey';

// An extract can have any outline, and does not say which. So land and sea are painted over the
// base map cell by cell, and a cell that the data tells nothing about is left as it was.

/** About 550 m each way. */
const GRID = new CellGrid({ lng: 0.01, lat: 0.005 });
/** The base's shore can be this many cells off the true one. */
const SHORE_CELLS = 2;
/** Keeps every node off the cells' edges. */
const NUDGE_DEGREES = 3.1e-8;
const MOST_SPLITS = 4;
/** One shape may be only a long road that runs on beyond the extract. */
const SHAPES_ON_MAPPED_LAND = 2;
const ON_LAND: StreetLayer[] = ['buildings', 'cover', 'lakes', 'streams', 'roads'];
/** A coast that stops this near an area's edge was cut there. */
const CUT_SHORT_M = 500;
const PAST_EDGE_DEGREES = 1e-6;

/** Land, sea and shoreline. */
export function groundShapes(survey: MapSurvey, areas: Area[]): Shape[] {
  const { nodes } = survey;
  const lines = joinRuns(survey.coast, { keepDirection: true }).map(run =>
    toEdge(run, nodes, areas),
  );
  const coast = lines.length > 0 ? new Coast(lines) : undefined;
  const coastal = cellsAlong(lines, SHORE_CELLS);
  const byCutLakes = cellsAlong(
    survey.cutShores.map(run => run.map(nodes.point)),
    0,
  );
  const shapes = survey.coast.map((run): Shape => ({
    look: { layer: 'coast', minZoom: 0 },
    type: 'LineString',
    runs: [run],
  }));

  function fill(layer: StreetLayer, outline: Point[]): void {
    const ring = outline.map(point => nodes.add(point));
    shapes.push({ look: { layer, minZoom: 0 }, type: 'Polygon', runs: [[...ring, ring[0]!]] });
  }

  function paintShore(box: Bounds, splitsLeft: number): void {
    const land = coast?.landIn(box);
    if (land) {
      fill('sea', cornersOf(box));
      for (const outline of land) fill('land', outline);
    } else if (splitsLeft > 0) {
      for (const quarter of quartersOf(box)) paintShore(quarter, splitsLeft - 1);
    }
  }

  for (const cell of new Set([...coastal, ...mappedLand(survey)])) {
    for (const { bounds } of areas) {
      const box = overlapOf(
        grown(GRID.getBounds(cell), -NUDGE_DEGREES),
        grown(bounds, -NUDGE_DEGREES),
      );
      if (!box) continue;
      if (coastal.has(cell)) paintShore(box, MOST_SPLITS);
      else if (!byCutLakes.has(cell)) fill('land', cornersOf(box));
    }
  }
  return shapes;
}

/** Some tools drop the nodes beyond the edge, which leaves a coast just short of it. */
function toEdge(run: Run, nodes: NodeTable, areas: Area[]): Point[] {
  const line = run.map(nodes.point);
  if (isClosed(run)) return line.fill(line[0]!, -1);
  const inArea = (point: Point) => areas.some(({ bounds }) => contains(bounds, point));

  const wayOut = (end: Point): Point[] =>
    (inArea(end) ? areas : [])
      .flatMap(({ bounds: [west, south, east, north] }) => [
        { ...end, lng: west - PAST_EDGE_DEGREES },
        { ...end, lng: east + PAST_EDGE_DEGREES },
        { ...end, lat: south - PAST_EDGE_DEGREES },
        { ...end, lat: north + PAST_EDGE_DEGREES },
      ])
      .filter(point => !inArea(point) && distanceM(point, end) < CUT_SHORT_M)
      .sort((a, b) => distanceM(a, end) - distanceM(b, end))
      .slice(0, 1);
  return wayOut(line[0]!).concat(line, wayOut(line.at(-1)!));
}

function cellsAlong(lines: Point[][], margin: number): Set<number> {
  const crossed = new Set<number>();
  for (const line of lines) {
    line.forEach((point, at) => {
      const [west, south, east, north] = boundsOf([line[at - 1] ?? point, point]);
      for (let row = GRID.getRow(south); row <= GRID.getRow(north); row++) {
        for (let column = GRID.getColumn(west); column <= GRID.getColumn(east); column++) {
          crossed.add(row * GRID.columnCount + column);
        }
      }
    });
  }
  return new Set([...crossed].flatMap(cell => GRID.listCellsAround(cell, margin)));
}

function mappedLand({ shapes, nodes }: MapSurvey): number[] {
  const counts = new Map<number, number>();
  for (const { look, runs } of shapes) {
    if (!ON_LAND.includes(look.layer) || look.properties?.level) continue;
    const points = runs[0]!.map(nodes.point);
    for (const cell of new Set(points.map(GRID.getCell))) {
      counts.set(cell, (counts.get(cell) ?? 0) + 1);
    }
  }
  return [...counts.keys()].filter(cell => counts.get(cell)! >= SHAPES_ON_MAPPED_LAND);
}
