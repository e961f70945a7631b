import { shifted, type Point } from '@domain/shared/geometry';
import { contains, type Area } from '@geo/mapPack';
import type { StreetGraph } from '@geo/routing/street/graph';
import { Topology, TrafficRules, VEHICLES } from '@geo/routing/street/trafficRules';
import type { Report } from '../progress';
import { buildHierarchy } from './hierarchy';
import { markKerbs } from './kerbs';
import { buildLaneGraph } from './lanes';
import { Layout } from './layout';
import { findNetworks } from './networks';
import type { RoadSurvey } from './survey';

/** A road that ends this near the edge of the data is taken to go on. */
const RIM_M = 80;

interface GraphOptions {
  areas: Area[];
  /** No county border cuts the roads, so one that ends well inside `areas` truly ends. */
  isNational: boolean;
  report: Report;
}

export function buildGraph(survey: RoadSurvey, options: GraphOptions): StreetGraph {
  options.report('  Building the road graph…');
  const layout = new Layout(survey);
  const topology = new Topology(buildLaneGraph(survey, layout));
  const [, taxiNetworks] = VEHICLES.map(vehicle => {
    const rules = new TrafficRules(topology, { vehicle });
    const networks = findNetworks(rules, options.areas);
    markKerbs(survey, layout, rules, networks);
    return networks;
  });
  return {
    ...topology.graph,
    ...buildHierarchy(topology, options.report),
    edgeNetwork: taxiNetworks!,
    gateLanes: new Uint32Array(layout.laneCount)
      .map((_, lane) => lane)
      .filter(lane => endsAtGate(survey, layout, options, lane)),
  };
}

function endsAtGate(
  survey: RoadSurvey,
  layout: Layout,
  { areas, isNational }: GraphOptions,
  lane: number,
): boolean {
  const node = layout.getSourceEndNode(lane);
  if (survey.cuts.has(node)) return true;
  const point = survey.nodes.point(node);
  const justEnds = layout.listLanesAfter(lane).length === 1 && !survey.pathEnds.has(node);
  // An extract cut along a county border has no straight edge, but main roads do not just end.
  return layout.getRoad(lane).rules.isMain
    ? (justEnds && !isNational) || !isWellInside(areas, point, 0)
    : justEnds && !isWellInside(areas, point, RIM_M);
}

function isWellInside(areas: Area[], point: Point, marginM: number): boolean {
  const corners = [shifted(point, marginM, marginM), shifted(point, -marginM, -marginM)];
  return corners.every(corner => areas.some(({ bounds }) => contains(bounds, corner)));
}
