import type { Tags } from '../pbf';

// What OpenStreetMap's tags allow an ordinary car. Exceptions for taxis are not used, since a
// limousine is given the same route and may not follow them. Nor are rules for certain hours or
// seasons: a quote would pay for their detours all the rest of the time.

/** `local` may be used to reach a place on it, but not to pass through. */
export type Access = 'open' | 'local' | 'closed';
type Direction = 'forward' | 'backward';

export interface RoadRules {
  /** Along the way, and against it. */
  directions: [Passage, Passage];
  isFerry: boolean;
  /** A road that links districts or towns. */
  isMain: boolean;
  canStop: boolean;
  canTurnRound: boolean;
}

export interface Passage {
  access: Access;
  kmh: number;
}

/** The limit where none is mapped, and the most that such a road allows whatever its signs say. */
const LIMITS_KMH = new Map(
  Object.entries({
    motorway: { usual: 90, top: 110 },
    trunk: { usual: 70, top: 100 },
    primary: { usual: 60, top: 90 },
    secondary: { usual: 50, top: 80 },
    tertiary: { usual: 50, top: 70 },
    unclassified: { usual: 40, top: 60 },
    residential: { usual: 30, top: 50 },
    road: { usual: 30, top: 50 },
    service: { usual: 20, top: 30 },
    living_street: { usual: 12, top: 20 },
  }),
);
const NAMED_LIMITS_KMH: Partial<Record<string, number>> = {
  'NO:urban': 50,
  'NO:rural': 80,
  walk: 7,
};
const SLIP_ROAD_KMH = 50;
const UNPAVED = { surfaces: /^(unpaved|gravel|fine_gravel|compacted|dirt|ground)$/, kmh: 50 };
const MAIN = /^(motorway|trunk|primary|secondary|tertiary)/;

/** The most specific comes first, and decides. */
const CAR_KEYS = ['motorcar', 'motor_vehicle', 'vehicle'];
const ACCESS_KEYS = [...CAR_KEYS, 'access'];
const OPEN = /\b(yes|permissive|designated|official|unknown)\b/;
const LOCAL = /\b(destination|customers|discouraged)\b/;
const PASSABLE_BARRIERS =
  /^(no|(lift_|swing_|sliding_)?gate|toll_booth|cattle_grid|border_control|entrance|sally_port|arch|archway|height_restrictor|kerb)$/;

/** The share of the limit that traffic keeps. Low limits mean crossings, parked cars and queues. */
const flowAt = (limitKmh: number) => (limitKmh <= 50 ? 0.75 : limitKmh <= 60 ? 0.8 : 0.9);

/** Undefined for a way that no car may use. */
export function streetRules(tags: Tags): RoadRules | undefined {
  const { highway = '' } = tags;
  const limits = LIMITS_KMH.get(highway.replace(/_link$/, ''));
  if (!limits || tags.area === 'yes') return undefined;

  const usual = highway.endsWith('_link') ? SLIP_ROAD_KMH : limits.usual;
  const top = Math.min(limits.top, UNPAVED.surfaces.test(tags.surface ?? '') ? UNPAVED.kmh : 999);
  const limitKmh = (direction: Direction) => Math.min(signedKmh(tags, direction) ?? usual, top);
  const isExpressway =
    highway.startsWith('motorway') ||
    tags.motorroad === 'yes' ||
    (tags.oneway === 'yes' && (signedKmh(tags, 'forward') ?? 0) >= 70);
  const canStop = !isExpressway && !isUnderground(tags) && !isSet(tags.bridge);

  const directions = passages(tags, way => limitKmh(way) * flowAt(limitKmh(way)));
  const canTurnRound = canStop && !highway.startsWith('trunk');
  return (
    directions && { directions, isFerry: false, isMain: MAIN.test(highway), canStop, canTurnRound }
  );
}

/** Most ferries take only passengers, so one counts only if it is mapped as taking cars. */
export function ferryRules(tags: Tags, kmh: number): RoadRules | undefined {
  const takesCars = CAR_KEYS.some(key => tags[key]) || LIMITS_KMH.has(tags.ferry ?? '');
  const directions = takesCars ? passages(tags, () => kmh) : undefined;
  return (
    directions && { directions, isFerry: true, isMain: true, canStop: false, canTurnRound: false }
  );
}

/** A crossing's `duration`: minutes, hh:mm or hh:mm:ss. */
export function statedSeconds({ duration = '' }: Tags): number | undefined {
  if (!/^\d+(:\d\d){0,2}$/.test(duration)) return undefined;
  const parts = duration.split(':').map(Number);
  const [hours = 0, minutes = 0, seconds = 0] = parts.length === 1 ? [0, ...parts] : parts;
  return 3600 * hours + 60 * minutes + seconds || undefined;
}

export function barrierAccess(tags: Tags): Access {
  if (tags.locked === 'yes') return 'closed';
  const stated = ACCESS_KEYS.map(key => tags[key]).find(Boolean);
  if (stated) return accessNamed(stated);
  return PASSABLE_BARRIERS.test(tags.barrier ?? 'no') ? 'open' : 'closed';
}

export const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';

export function isUnderground(tags: Tags): boolean {
  return isSet(tags.tunnel) || tags.location === 'underground' || Number(tags.level) < 0;
}

/** The one direction in which a way may be driven, if it is one-way. */
export function onlyDirection(tags: Tags): Direction | undefined {
  const implied =
    tags.highway === 'motorway' || /^(roundabout|circular)$/.test(tags.junction ?? '');
  const oneway = tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway;
  if (oneway === undefined) return implied ? 'forward' : undefined;
  if (['yes', 'true', '1'].includes(oneway)) return 'forward';
  return ['-1', 'reverse'].includes(oneway) ? 'backward' : undefined;
}

function passages(
  tags: Tags,
  kmh: (direction: Direction) => number,
): RoadRules['directions'] | undefined {
  const only = onlyDirection(tags);
  const passage = (direction: Direction): Passage => ({
    access: (only ?? direction) === direction ? accessOf(tags, direction) : 'closed',
    kmh: kmh(direction),
  });
  const both: RoadRules['directions'] = [passage('forward'), passage('backward')];
  const isUsable = tags.oneway !== 'reversible' && both.some(({ access }) => access !== 'closed');
  return isUsable ? both : undefined;
}

function accessOf(tags: Tags, direction: Direction): Access {
  const stated = ACCESS_KEYS.map(key => tags[`${key}:${direction}`] ?? tags[key]).find(Boolean);
  return accessNamed(stated ?? 'yes');
}

function accessNamed(value: string): Access {
  if (OPEN.test(value)) return 'open';
  return LOCAL.test(value) ? 'local' : 'closed';
}

function signedKmh(tags: Tags, direction: Direction): number | undefined {
  const sign = tags[`maxspeed:${direction}`] ?? tags.maxspeed ?? '';
  const kmh = NAMED_LIMITS_KMH[sign] ?? parseFloat(sign);
  return kmh > 0 ? kmh : undefined;
}
