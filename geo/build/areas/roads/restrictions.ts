import { NO_STATE, type Restrictions } from '@geo/routing/street/graph';
import { VEHICLES } from '@geo/routing/street/trafficRules';
import type { Layout } from './layout';
import { listForbiddenManoeuvres, type Manoeuvre } from './manoeuvres';
import type { RoadSurvey } from './survey';

/**
 * A manoeuvre of three lanes or more can be stopped only by remembering where the car came from.
 * So each beginning of one, a history, becomes a state beside the plain lanes.
 */
export function buildRestrictions(survey: RoadSurvey, layout: Layout): Restrictions {
  const byVehicle = VEHICLES.map(vehicle => listForbiddenManoeuvres(survey, layout, vehicle));
  const forbiddenSets = byVehicle.map(manoeuvres => new Set(manoeuvres.map(String)));

  const historyLane: number[] = [];
  const prefixes = new Map<string, { lanes: Manoeuvre; state: number }>();
  for (const manoeuvre of byVehicle.flat()) {
    for (let length = 1; length < manoeuvre.length; length++) {
      const lanes = manoeuvre.slice(0, length);
      if (prefixes.has(String(lanes))) continue;
      const state = length === 1 ? lanes[0]! : layout.laneCount + historyLane.length;
      if (length > 1) historyLane.push(lanes.at(-1)!);
      prefixes.set(String(lanes), { lanes, state });
    }
  }

  const transitions: number[] = [];
  for (const { lanes, state } of prefixes.values()) {
    for (const next of layout.listLanesAfter(lanes.at(-1)!)) {
      const suffixes = lanes.map((_, start) => String([...lanes.slice(start), next]));
      const target = suffixes.map(suffix => prefixes.get(suffix)).find(Boolean)?.state ?? next;
      const targets = forbiddenSets.map(forbidden =>
        suffixes.some(suffix => forbidden.has(suffix)) ? NO_STATE : target,
      );
      if (targets.some(one => one !== next)) transitions.push(state, next, ...targets);
    }
  }
  return { historyLane: new Uint32Array(historyLane), transitions: new Int32Array(transitions) };
}
