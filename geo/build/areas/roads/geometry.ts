import Flatbush from 'flatbush';
import simplify from 'simplify-js';
import { bearing, pathLengthM, type Point } from '@domain/shared/geometry';
import { subdivided, toXy, type Xy } from '@geo/routing/mesh/plane';
import { EDGES_PER_BLOCK, GRID_M, type Geometry } from '@geo/routing/street/graph';
import type { NodeTable } from '../nodes';
import type { Layout } from './layout';

/** An edge's line may be this far from the road. Its length is measured before simplifying. */
const LINE_TOLERANCE_M = 1.5;
/** The longest leg whose offsets fit 16 bits. */
const MAX_LEG_M = 8000;
/** Rounded lengths compress better in the deployed archive. */
const LENGTH_STEP_M = 1 / 16;

const roundTo = (value: number, step: number) => step * Math.round(value / step);
const snapToGrid = ({ x, y }: Xy): Xy => ({ x: roundTo(x, GRID_M), y: roundTo(y, GRID_M) });
const toByteAngle = (from: Point, to: Point) => Math.round((256 * bearing(from, to)) / 360) % 256;

export function buildGeometry(layout: Layout, nodes: NodeTable): Geometry {
  const edgeCount = layout.laneCount / 2;
  const firstBend = new Uint32Array(edgeCount + 1);
  const edgeLengthM = new Float32Array(edgeCount);
  const laneBearing = new Uint8Array(layout.laneCount);
  const bendOffsets: number[] = [];
  const index = new Flatbush(Math.ceil(edgeCount / EDGES_PER_BLOCK), undefined, Float32Array);
  let blockLines: Xy[][] = [];

  for (let edge = 0; edge < edgeCount; edge++) {
    const points = layout.getRun(edge).map(nodes.point);
    edgeLengthM[edge] = Math.max(roundTo(pathLengthM(points), LENGTH_STEP_M), LENGTH_STEP_M);
    laneBearing[2 * edge] = toByteAngle(points[0]!, points[1]!);
    laneBearing[2 * edge + 1] = toByteAngle(points.at(-1)!, points.at(-2)!);

    const simplified = simplify(points.map(toXy), LINE_TOLERANCE_M, true);
    const line = subdivided(simplified, MAX_LEG_M).map(snapToGrid);
    for (let bend = 1; bend < line.length - 1; bend++) {
      const [from, to] = [line[bend - 1]!, line[bend]!];
      bendOffsets.push((to.x - from.x) / GRID_M, (to.y - from.y) / GRID_M);
    }
    firstBend[edge + 1] = bendOffsets.length / 2;

    blockLines.push(line);
    if (blockLines.length === EDGES_PER_BLOCK || edge === edgeCount - 1) {
      index.add(...getBox(blockLines.flat()));
      blockLines = [];
    }
  }
  index.finish();

  return {
    laneEndNode: layout.laneEndNode,
    nodePositions: listNodePositions(layout, nodes),
    firstBend,
    bendOffsets: new Int16Array(bendOffsets),
    blockIndex: new Uint8Array(index.data),
    edgeLengthM,
    laneBearing,
  };
}

function listNodePositions({ sourceNodes }: Layout, nodes: NodeTable): Float32Array {
  const positions = new Float32Array(2 * sourceNodes.length);
  sourceNodes.forEach((source, node) => {
    const { x, y } = snapToGrid(toXy(nodes.point(source)));
    positions[2 * node] = x;
    positions[2 * node + 1] = y;
  });
  return positions;
}

function getBox(places: Xy[]): [minX: number, minY: number, maxX: number, maxY: number] {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of places) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return [minX, minY, maxX, maxY];
}
