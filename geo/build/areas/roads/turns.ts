import { bearing } from '@domain/shared/geometry';
import { FERRY_WAIT_S } from '@geo/routing/mesh/ways';
import type { Turns } from '@geo/routing/street/graph';
import type { Layout } from './edges';
import { forbiddenManoeuvres, type Manoeuvre } from './restrictions';
import type { RoadSurvey } from './survey';

const DELAY_S = { right: 4, left: 8, round: 25 };
const STRAIGHT_ON_DEGREES = 40;
/** How much longer a driver would go on rather than do this. It adds nothing to the trip's time. */
const RELUCTANCE_S = { turnRoundInTraffic: 60, enterLocalRoad: 1800 };

export function buildTurns(survey: RoadSurvey, layout: Layout): Turns {
  const { histories, stateAfter } = trackManoeuvres(
    forbiddenManoeuvres(survey, layout),
    layout.laneCount,
  );
  const stateCount = layout.laneCount + histories.length;
  const stateLane = new Uint32Array(stateCount);
  const firstTurn = new Uint32Array(stateCount + 1);
  const [targets, delays, costs]: [number[], number[], number[]] = [[], [], []];

  for (let state = 0; state < stateCount; state++) {
    const history = state < layout.laneCount ? [state] : histories[state - layout.laneCount]!;
    const lane = history.at(-1)!;
    for (const next of layout.isOpen(lane) ? layout.lanesAfter(lane) : []) {
      const target = stateAfter(history, next);
      const turn = turnBetween(survey, layout, lane, next);
      if (target === undefined || !turn) continue;
      targets.push(target);
      delays.push(turn.delayS);
      costs.push(turn.delayS + turn.reluctanceS);
    }
    stateLane[state] = lane;
    firstTurn[state + 1] = targets.length;
  }
  return {
    stateLane,
    firstTurn,
    turnTarget: Uint32Array.from(targets),
    turnDelayS: Uint16Array.from(delays),
    turnCostS: Uint16Array.from(costs),
  };
}

/**
 * A manoeuvre of three lanes or more can be stopped only by remembering where the car came from.
 * So each beginning of one, a history, becomes a state beside the plain lanes.
 */
function trackManoeuvres(manoeuvres: Manoeuvre[], laneCount: number) {
  const forbidden = new Set(manoeuvres.map(String));
  const firstLanes = new Set(manoeuvres.map(([lane]) => lane));
  const histories: Manoeuvre[] = [];
  const states = new Map<string, number>();
  for (const lanes of manoeuvres) {
    for (let length = 2; length < lanes.length; length++) {
      const history = lanes.slice(0, length);
      if (states.has(String(history))) continue;
      states.set(String(history), laneCount + histories.length);
      histories.push(history);
    }
  }

  /** Undefined when the next lane would complete a forbidden manoeuvre. */
  function stateAfter(history: Manoeuvre, next: number): number | undefined {
    if (!firstLanes.has(history[0])) return next;
    const endings = history.map((_, from) => String([...history.slice(from), next]));
    if (endings.some(ending => forbidden.has(ending))) return undefined;
    return endings.map(ending => states.get(ending)).find(Boolean) ?? next;
  }

  return { histories, stateAfter };
}

function turnBetween(
  survey: RoadSurvey,
  layout: Layout,
  lane: number,
  next: number,
): { delayS: number; reluctanceS: number } | undefined {
  const { rules } = layout.edge(lane);
  const barrier = survey.barriers.get(layout.nodeOn(lane, -1));

  if (layout.turnsRound(lane, next)) {
    const isDeadEnd = barrier === 'closed' || layout.lanesAfter(lane).length === 1;
    if (rules.isFerry || !(isDeadEnd || rules.canTurnRound)) return undefined;
    return { delayS: DELAY_S.round, reluctanceS: isDeadEnd ? 0 : RELUCTANCE_S.turnRoundInTraffic };
  }
  if (barrier === 'closed') return undefined;

  const isLocal = (one: number) => layout.passage(one).access === 'local';
  const entersLocalRoad = !isLocal(lane) && (isLocal(next) || barrier === 'local');
  const boards = layout.edge(next).rules.isFerry && !rules.isFerry;
  return {
    delayS: boards ? FERRY_WAIT_S : corneringS(layout, lane, next),
    reluctanceS: entersLocalRoad ? RELUCTANCE_S.enterLocalRoad : 0,
  };
}

function corneringS(layout: Layout, lane: number, next: number): number {
  if (layout.armsAfter(lane) < 3) return 0;
  const corner = layout.pointOn(lane, -1);
  const before = bearing(layout.pointOn(lane, -2), corner);
  const after = bearing(corner, layout.pointOn(next, 1));
  const clockwise = ((after - before + 540) % 360) - 180;
  if (Math.abs(clockwise) <= STRAIGHT_ON_DEGREES) return 0;
  return clockwise > 0 ? DELAY_S.right : DELAY_S.left;
}
