import { addTo } from '@geo/groups';
import { reverseOf } from '@geo/routing/street/graph';
import type { Vehicle } from '@geo/routing/street/trafficRules';
import type { Restriction } from '../features';
import type { Tags } from '../pbf';
import { findValue, MODES } from './access';
import type { Layout } from './layout';
import type { RoadSurvey } from './survey';

/** Lanes driven one after another. */
export type Manoeuvre = number[];

const LONGEST_MANOEUVRE = 24;

/** Every manoeuvre that a sign forbids for `vehicle`. */
export function listForbiddenManoeuvres(
  survey: RoadSurvey,
  layout: Layout,
  vehicle: Vehicle,
): Manoeuvre[] {
  const isOpen = (lane: number) => layout.getPassage(lane)[vehicle] !== 'closed';
  const listOpenLanesAfter = (lane: number) => layout.listLanesAfter(lane).filter(isOpen);
  const wayOf = (lane: number) => layout.getRoad(lane).wayId;
  const memberIds = new Set(
    survey.restrictions.flatMap(({ members }) => members.map(({ ref }) => ref)),
  );
  const lanesByWay = new Map<number, number[]>();
  for (let lane = 0; lane < layout.laneCount; lane++) {
    if (memberIds.has(wayOf(lane)) && isOpen(lane)) addTo(lanesByWay, wayOf(lane), lane);
  }

  /** From the `from` way, through the `via` node or ways, onto the `to` way. */
  function described({ members }: Restriction, isUTurn: boolean): Manoeuvre[] {
    const refs = (role: string, type: string) =>
      members.filter(one => one.role === role && one.type === type).map(({ ref }) => ref);
    const [viaNode] = refs('via', 'node').map(id => survey.nodes.find(id));
    const [viaWays, toWays] = [refs('via', 'way'), refs('to', 'way')];

    function completions(sofar: Manoeuvre): Manoeuvre[] {
      const last = sofar.at(-1)!;
      const isThrough =
        viaWays.length > 0
          ? viaWays.every(way => sofar.some(lane => wayOf(lane) === way))
          : layout.getSourceEndNode(last) === viaNode;
      return listOpenLanesAfter(last).flatMap(next => {
        const turnsRound = next === reverseOf(last);
        if (isThrough && toWays.includes(wayOf(next))) {
          return wayOf(next) !== wayOf(last) || turnsRound === isUTurn ? [[...sofar, next]] : [];
        }
        const goesOn = viaWays.includes(wayOf(next)) && !turnsRound && !sofar.includes(next);
        return goesOn && sofar.length < LONGEST_MANOEUVRE ? completions([...sofar, next]) : [];
      });
    }

    const firstLanes = refs('from', 'way').flatMap(way => lanesByWay.get(way) ?? []);
    return firstLanes.flatMap(lane => completions([lane]));
  }

  /** Each way to stray from the only manoeuvres that are allowed. */
  function strayings(allowed: Manoeuvre[]): Manoeuvre[] {
    return allowed.flatMap(lanes =>
      lanes.slice(0, -1).flatMap((lane, at) =>
        listOpenLanesAfter(lane)
          .filter(next => !allowed.some(other => other[at + 1] === next))
          .map(next => [...lanes.slice(0, at + 1), next]),
      ),
    );
  }

  return survey.restrictions.flatMap(restriction => {
    const rule = getRule(restriction.tags, vehicle);
    const manoeuvres = described(restriction, rule.includes('u_turn'));
    if (rule.startsWith('only_')) return strayings(manoeuvres);
    return rule.startsWith('no_') ? manoeuvres : [];
  });
}

function getRule(tags: Tags, vehicle: Vehicle): string {
  const modes = MODES[vehicle];
  if (tags.except?.split(/\s*[;,]\s*/).some(mode => modes.includes(mode))) return '';
  return findValue(tags, [...modes.map(mode => `restriction:${mode}`), 'restriction']) ?? '';
}
