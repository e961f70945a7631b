import type { Restriction } from '../features';
import { addTo } from '../groups';
import type { Tags } from '../pbf';
import type { Layout } from './edges';
import type { RoadSurvey } from './survey';

/** Lanes driven one after another. */
export type Manoeuvre = number[];

const LONGEST_MANOEUVRE = 24;
const RULE_KEYS = ['restriction:motorcar', 'restriction:motor_vehicle', 'restriction'];

/** Every manoeuvre that a sign forbids. */
export function forbiddenManoeuvres(survey: RoadSurvey, layout: Layout): Manoeuvre[] {
  const lanesByWay = new Map<number, number[]>();
  for (let lane = 0; lane < layout.laneCount; lane++) {
    if (layout.isOpen(lane)) addTo(lanesByWay, layout.edge(lane).wayId, lane);
  }

  /** From the `from` way, through the `via` node or ways, onto the `to` way. */
  function described({ members }: Restriction, isUTurn: boolean): Manoeuvre[] {
    const refs = (role: string, type: string) =>
      members.filter(one => one.role === role && one.type === type).map(({ ref }) => ref);
    const [viaNode] = refs('via', 'node').map(id => survey.nodes.find(id));
    const [viaWays, toWays] = [refs('via', 'way'), refs('to', 'way')];
    const wayOf = (lane: number) => layout.edge(lane).wayId;

    function completions(sofar: Manoeuvre): Manoeuvre[] {
      const last = sofar.at(-1)!;
      const isThrough =
        viaWays.length > 0
          ? viaWays.every(way => sofar.some(lane => wayOf(lane) === way))
          : layout.nodeOn(last, -1) === viaNode;
      return layout.lanesAfter(last).flatMap(next => {
        const turnsRound = layout.turnsRound(last, next);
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
        layout
          .lanesAfter(lane)
          .filter(next => !allowed.some(other => other[at + 1] === next))
          .map(next => [...lanes.slice(0, at + 1), next]),
      ),
    );
  }

  return survey.restrictions.flatMap(restriction => {
    const rule = ruleForCars(restriction.tags);
    const manoeuvres = described(restriction, rule.includes('u_turn'));
    if (rule.startsWith('only_')) return strayings(manoeuvres);
    return rule.startsWith('no_') ? manoeuvres : [];
  });
}

function ruleForCars(tags: Tags): string {
  if (/\b(motorcar|motor_vehicle)\b/.test(tags.except ?? '')) return '';
  return RULE_KEYS.map(key => tags[key]).find(Boolean) ?? '';
}
