import type { Vehicle } from '@geo/routing/street/trafficRules';
import type { Tags } from '../pbf';
import {
  createSeason,
  parseSeasonalRules,
  parseUnmaintainedDays,
  type Season,
  type SeasonalRule,
} from '../../seasons';

// Who OpenStreetMap's tags let through, and when. Rules for certain hours are not used: a quote
// would pay for their detours all the rest of the day.

/** `local` may be used to reach a place on it, but not to pass through. */
export type Access = 'open' | 'local' | 'closed';
export type Direction = 'forward' | 'backward';

export interface Barrier extends Record<Vehicle, Access> {
  closedSeason?: Season;
}

/** The most specific comes first, and decides. */
const CAR_MODES = ['motorcar', 'motor_vehicle', 'vehicle'];
export const MODES: Record<Vehicle, string[]> = {
  car: CAR_MODES,
  taxi: ['taxi', 'psv', ...CAR_MODES],
};

const listAccessKeys = (vehicle: Vehicle, direction: Direction) =>
  [...MODES[vehicle], 'access'].flatMap(mode => [`${mode}:${direction}`, mode]);
const listKeys = (vehicle: Vehicle) => ({
  forward: listAccessKeys(vehicle, 'forward'),
  backward: listAccessKeys(vehicle, 'backward'),
  oneway: [...MODES[vehicle].map(mode => `oneway:${mode}`), 'oneway'],
});
const KEYS = { car: listKeys('car'), taxi: listKeys('taxi') };
const CONDITIONAL_KEYS = [...CAR_MODES, 'access'].map(mode => `${mode}:conditional`);

const OPEN = /\b(yes|permissive|designated|official|unknown)\b/;
const OPEN_TO_TAXIS = /\b(psv|taxi)\b/;
const LOCAL = /\b(destination|customers|discouraged)\b/;
const PASSABLE_BARRIERS =
  /^(no|(lift_|swing_|sliding_)?gate|toll_booth|cattle_grid|border_control|entrance|sally_port|arch|archway|height_restrictor|kerb)$/;
const HIGH_KERBS = /^(raised|regular|normal)$/;

export function getWayAccess(tags: Tags, vehicle: Vehicle, direction: Direction): Access {
  const hasContraflowLane =
    vehicle === 'taxi' && OPEN.test(tags[`taxi:${direction}`] ?? tags[`psv:${direction}`] ?? '');
  const isWrongWay = (onlyDirection(tags, vehicle) ?? direction) !== direction;
  if (isWrongWay && !hasContraflowLane) return 'closed';
  return getStatedAccess(tags, vehicle, direction) ?? 'open';
}

export function parseBarrier(tags: Tags): Barrier {
  const { barrier = 'no', kerb = '', taxi = '' } = tags;
  const closedSeason = getClosedSeason(tags);
  const isPassable =
    PASSABLE_BARRIERS.test(barrier) && !(barrier === 'kerb' && HIGH_KERBS.test(kerb));

  function getAccess(vehicle: Vehicle): Access {
    if (tags.locked === 'yes' && !closedSeason) return 'closed';
    // A bus trap stops whatever is as narrow as a car, public service or not.
    if (barrier === 'bus_trap') return vehicle === 'taxi' && OPEN.test(taxi) ? 'open' : 'closed';
    return getStatedAccess(tags, vehicle, 'forward') ?? (isPassable ? 'open' : 'closed');
  }
  return { car: getAccess('car'), taxi: getAccess('taxi'), closedSeason };
}

/** Whether a busway or a pedestrian street is expressly open to taxis. */
export function admitsTaxis(tags: Tags): boolean {
  return parseAccess(tags.taxi ?? tags.psv ?? 'no', 'taxi') !== 'closed';
}

/** The one direction in which a way may be driven, if it is one-way. */
export function onlyDirection(tags: Tags, vehicle: Vehicle = 'car'): Direction | undefined {
  const implied =
    tags.highway === 'motorway' || /^(roundabout|circular)$/.test(tags.junction ?? '');
  const oneway = findValue(tags, KEYS[vehicle].oneway);
  if (oneway === undefined) return implied ? 'forward' : undefined;
  if (['yes', 'true', '1'].includes(oneway)) return 'forward';
  return ['-1', 'reverse'].includes(oneway) ? 'backward' : undefined;
}

/** Stated dates come before what `snowplowing` or `seasonal` imply. Undefined for all-year roads. */
export function getClosedSeason(tags: Tags): Season | undefined {
  const rules = listSeasonalRules(tags);
  if (rules.length === 0) {
    const isUnmaintained = parseUnmaintainedDays(tags);
    return isUnmaintained && createSeason(isUnmaintained);
  }
  // "yes @ (Jun-Sep)" alone would say nothing unless the road were closed for the rest of the year.
  const onlyOpens = rules.every(({ value }) => parseAccess(value, 'car') === 'open');
  const usual = onlyOpens ? (findValue(tags, KEYS.car.forward) ?? 'no') : 'yes';
  return createSeason(dayIndex => {
    const value = rules.find(({ appliesOn }) => appliesOn(dayIndex))?.value ?? usual;
    return parseAccess(value, 'car') === 'closed';
  });
}

/** The access outside the closed season, if any tag states it. */
function getStatedAccess(tags: Tags, vehicle: Vehicle, direction: Direction): Access | undefined {
  const value = findValue(tags, KEYS[vehicle][direction]);
  if (value === undefined) return undefined;
  const values = [value, ...listSeasonalRules(tags).map(rule => rule.value)];
  return values.map(one => parseAccess(one, vehicle)).find(one => one !== 'closed') ?? 'closed';
}

/** The first that applies decides. Within one tag, that is the last one written. */
function listSeasonalRules(tags: Tags): SeasonalRule[] {
  const keys = CONDITIONAL_KEYS.filter(key => tags[key]);
  return keys.flatMap(key => parseSeasonalRules(tags[key]!).reverse());
}

function parseAccess(value: string, vehicle: Vehicle): Access {
  if (OPEN.test(value) || (vehicle === 'taxi' && OPEN_TO_TAXIS.test(value))) return 'open';
  return LOCAL.test(value) ? 'local' : 'closed';
}

/** The value of the first of `keys` that is set. */
export function findValue(tags: Tags, keys: readonly string[]): string | undefined {
  for (const key of keys) if (tags[key]) return tags[key];
  return undefined;
}
