import Flatbush from 'flatbush';
import { shifted, type Point } from '@domain/shared/geometry';
import { contains, type Area } from '@geo/mapPack';
import { toXy } from '@geo/routing/mesh/plane';
import { EDGE, type StreetGraph } from '@geo/routing/street/graph';
import type { NodeTable } from '../nodes';
import { Layout, type Edge } from './edges';
import { findNetworks } from './networks';
import type { RoadSurvey } from './survey';
import { buildTurns } from './turns';

/** The average wait at a traffic light, green ones included. */
const SIGNAL_S = 10;
/** A road that ends this near the edge of the data is taken to go on. */
const RIM_M = 80;

export function buildGraph(survey: RoadSurvey, areas: Area[]): StreetGraph {
  const layout = new Layout(survey);
  const turns = buildTurns(survey, layout);
  const lanes = Uint32Array.from({ length: layout.laneCount }, (_, lane) => lane);
  return {
    ...turns,
    ...shapesOf(layout.edges, survey.nodes),
    edgeLengthM: Float32Array.from(layout.edges, edge => edge.lengthM),
    edgeFlags: Uint8Array.from(
      layout.edges,
      ({ rules }) => (rules.canStop ? EDGE.canStop : 0) | (rules.isMain ? EDGE.isMain : 0),
    ),
    edgeNetwork: findNetworks(layout, turns, areas),
    laneSeconds: Float32Array.from(lanes, lane => drivingS(survey, layout, lane)),
    gateLanes: lanes.filter(lane => endsAtGate(survey, layout, areas, lane)),
  };
}

function drivingS({ signals }: RoadSurvey, layout: Layout, lane: number): number {
  if (!layout.isOpen(lane)) return Infinity;
  const { run, lengthM } = layout.edge(lane);
  const lights = run.filter(node => signals.has(node) && node !== layout.nodeOn(lane, 0));
  return (3.6 * lengthM) / layout.passage(lane).kmh + SIGNAL_S * lights.length;
}

function endsAtGate(survey: RoadSurvey, layout: Layout, areas: Area[], lane: number): boolean {
  const node = layout.nodeOn(lane, -1);
  if (survey.cuts.has(node)) return true;
  const point = layout.pointOn(lane, -1);
  const justEnds = layout.armsAfter(lane) === 1 && !survey.pathEnds.has(node);
  // An extract cut along a county border has no straight edge, but main roads do not just end.
  return layout.edge(lane).rules.isMain
    ? justEnds || !isWellInside(areas, point, 0)
    : justEnds && !isWellInside(areas, point, RIM_M);
}

function isWellInside(areas: Area[], point: Point, marginM: number): boolean {
  const corners = [shifted(point, marginM, marginM), shifted(point, -marginM, -marginM)];
  return corners.every(corner => areas.some(({ bounds }) => contains(bounds, corner)));
}

function shapesOf(
  edges: Edge[],
  nodes: NodeTable,
): Pick<StreetGraph, 'firstBend' | 'bends' | 'edgeIndex'> {
  const firstBend = new Uint32Array(edges.length + 1);
  const bends = new Float32Array(2 * edges.reduce((sum, { run }) => sum + run.length, 0));
  const index = new Flatbush(edges.length, undefined, Float32Array);
  edges.forEach(({ run }, edge) => {
    const line = run.map(node => toXy(nodes.point(node)));
    const [xs, ys] = [line.map(({ x }) => x), line.map(({ y }) => y)];
    line.forEach(({ x, y }, at) => bends.set([x, y], 2 * (firstBend[edge]! + at)));
    firstBend[edge + 1] = firstBend[edge]! + run.length;
    index.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  });
  index.finish();
  return { firstBend, bends, edgeIndex: new Uint8Array(index.data) };
}
