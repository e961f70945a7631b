import { EDGE, edgeOf, LANE, reverseOf, type LaneGraph } from '@geo/routing/street/graph';
import type { Vehicle } from '@geo/routing/street/trafficRules';
import { buildGeometry } from './geometry';
import { findFerryApproaches } from './landings';
import type { Layout } from './layout';
import { buildRestrictions } from './restrictions';
import type { RoadRules } from './rules';
import { SeasonTable } from '../../seasons';
import type { RoadSurvey } from './survey';

/** The average wait at a traffic light, green ones included. */
const SIGNAL_S = 10;

/** The graph with every flag but `hasKerb`, which depends on what can be reached. */
export function buildLaneGraph(survey: RoadSurvey, layout: Layout): LaneGraph {
  const { laneCount } = layout;
  const geometry = buildGeometry(layout, survey.nodes);
  const restrictions = buildRestrictions(survey, layout);
  const ferryApproaches = findFerryApproaches(layout, geometry.edgeLengthM);
  const restrictedStates = new Set(restrictions.transitions.filter((_, index) => index % 4 === 0));

  function getLaneFlags(lane: number, vehicle: Vehicle): number {
    const access = layout.getPassage(lane)[vehicle];
    const barrier = survey.barriers.get(layout.getSourceEndNode(lane));
    const nextLanes = layout.listLanesAfter(lane);
    const isOpenAllYear = (next: number) =>
      layout.getPassage(next)[vehicle] !== 'closed' && !layout.getRoad(next).rules.closedSeason;
    const isApproach = (other: number) => ferryApproaches.has(edgeOf(other));

    let flags = 0;
    if (access === 'closed') flags |= LANE.isClosed;
    if (access === 'local' && !isApproach(lane)) flags |= LANE.isLocal;
    if (barrier?.[vehicle] === 'closed') flags |= LANE.isExitClosed | LANE.isDeadEnd;
    if (barrier?.[vehicle] === 'local' && !nextLanes.some(isApproach)) flags |= LANE.isExitLocal;
    if (barrier?.closedSeason) flags |= LANE.isSeasonal | LANE.isDeadEnd;
    if (layout.getRoad(lane).rules.closedSeason) flags |= LANE.isSeasonal;
    if (!nextLanes.slice(1).some(isOpenAllYear)) flags |= LANE.isDeadEnd;
    if (restrictedStates.has(lane)) flags |= LANE.isRestricted;
    return flags;
  }

  function getPace(lane: number): number {
    const startNode = layout.getSourceEndNode(reverseOf(lane));
    const signals = layout
      .getRun(edgeOf(lane))
      .filter(node => node !== startNode && survey.signals.has(node));
    const waitS = SIGNAL_S * signals.length;
    return 3.6 / layout.getPassage(lane).kmh + waitS / geometry.edgeLengthM[edgeOf(lane)]!;
  }

  return {
    ...geometry,
    ...restrictions,
    ...buildSeasons(survey, layout),
    edgeFlags: new Uint8Array(laneCount / 2).map((_, edge) =>
      getEdgeFlags(layout.getRoad(2 * edge).rules),
    ),
    edgeRank: new Uint8Array(laneCount / 2).map((_, edge) => layout.getRoad(2 * edge).rules.rank),
    carFlags: new Uint8Array(laneCount).map((_, lane) => getLaneFlags(lane, 'car')),
    taxiFlags: new Uint8Array(laneCount).map((_, lane) => getLaneFlags(lane, 'taxi')),
    lanePace: new Float32Array(laneCount).map((_, lane) => getPace(lane)),
  };
}

function getEdgeFlags({ isMain, isFerry, canTurnRound, isNamed }: RoadRules): number {
  let flags = 0;
  if (isMain) flags |= EDGE.isMain;
  if (isFerry) flags |= EDGE.isFerry;
  if (canTurnRound) flags |= EDGE.canTurnRound;
  if (isNamed) flags |= EDGE.isNamed;
  return flags;
}

function buildSeasons(
  { barriers }: RoadSurvey,
  layout: Layout,
): Pick<LaneGraph, 'edgeSeason' | 'nodeSeason' | 'seasonDays'> {
  const seasons = new SeasonTable();
  const edgeSeason = new Uint16Array(layout.laneCount / 2).map((_, edge) =>
    seasons.getIndex(layout.getRoad(2 * edge).rules.closedSeason),
  );
  const nodeSeason = Uint16Array.from(layout.sourceNodes, node =>
    seasons.getIndex(barriers.get(node)?.closedSeason),
  );
  return { edgeSeason, nodeSeason, seasonDays: seasons.toDays() };
}
