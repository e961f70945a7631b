import Flatbush from 'flatbush';
import { distanceM, shifted } from '@domain/shared/geometry';
import { boundsOf } from '@geo/mapPack';
import { edgeOf } from '@geo/routing/street/graph';
import type { Layout } from './layout';
import { streetRules } from './rules';
import type { Road, RoadSurvey } from './survey';

/** How far a ferry may end from a road: along a pier or a path, and across a gap in the map. */
const MAX_RAMP_M = { walkable: 1000, gap: 50 };
const RAMP_RULES = { ...streetRules({ highway: 'service' })!, canStop: false };
/** How far from a landing its queue lanes may start. */
const MAX_QUEUE_M = 1500;
/** This near a landing, the way to its queue lanes may be a road of any class. */
const TERMINAL_M = 300;

/** A ramp from each end of a car ferry that meets no road, to the nearest road. */
export function createRamps({ roads, nodes, getWalkableSets }: RoadSurvey): Road[] {
  const looseEnds = listLooseFerryEnds(roads, nodes.count);
  if (looseEnds.length === 0) return [];
  const index = new Flatbush(looseEnds.length);
  for (const point of looseEnds.map(nodes.point)) {
    const corners = [-MAX_RAMP_M.walkable, MAX_RAMP_M.walkable].map(m => shifted(point, m, m));
    index.add(...boundsOf(corners));
  }
  index.finish();

  const walkable = getWalkableSets();
  const nearest = new Map<number, { node: number; lengthM: number }>();
  for (const { run, rules } of roads) {
    if (!rules.canStop) continue;
    for (const item of index.search(...nodes.getBounds(run))) {
      const end = looseEnds[item]!;
      for (const node of run) {
        const lengthM = distanceM(nodes.point(end), nodes.point(node));
        const isWalkable = walkable.findRoot(end) === walkable.findRoot(node);
        if (lengthM > MAX_RAMP_M[isWalkable ? 'walkable' : 'gap']) continue;
        if (lengthM < (nearest.get(end)?.lengthM ?? Infinity)) nearest.set(end, { node, lengthM });
      }
    }
  }
  return [...nearest].map(([end, { node }]) => ({ wayId: 0, run: [end, node], rules: RAMP_RULES }));
}

function listLooseFerryEnds(roads: Road[], nodeCount: number): number[] {
  const useCounts = countNodeUses(roads, nodeCount);
  return roads
    .filter(({ rules }) => rules.isFerry)
    .flatMap(({ run }) => [run[0]!, run.at(-1)!])
    .filter(node => useCounts[node] === 1);
}

export function countNodeUses(roads: Road[], nodeCount: number): Uint8ClampedArray {
  const useCounts = new Uint8ClampedArray(nodeCount);
  for (const { run } of roads) for (const node of run) useCounts[node]!++;
  return useCounts;
}

/**
 * The ferries, and the service and local roads that lead to them. They are often mapped as for
 * customers only, and whoever crosses is one.
 */
export function findFerryApproaches(layout: Layout, edgeLengthM: Float32Array): Set<number> {
  const distancesM = new Map<number, number>();
  for (let lane = 0; lane < layout.laneCount; lane++) {
    if (layout.getRoad(lane).rules.isFerry) distancesM.set(lane, 0);
  }
  // A Map's iterator also visits the entries that are added meanwhile.
  for (const [lane, fromLandingM] of distancesM) {
    if (fromLandingM > MAX_QUEUE_M) continue;
    for (const next of layout.listLanesAfter(lane)) {
      const { isService, directions } = layout.getRoad(next).rules;
      const isApproach = isService || directions.some(({ car }) => car === 'local');
      if (distancesM.has(next) || !(isApproach || fromLandingM < TERMINAL_M)) continue;
      distancesM.set(next, fromLandingM + edgeLengthM[edgeOf(next)]!);
    }
  }
  return new Set([...distancesM.keys()].map(edgeOf));
}
