import type { Vehicle } from '@geo/routing/street/trafficRules';
import type { Tags } from '../pbf';
import {
  admitsTaxis,
  findValue,
  getClosedSeason,
  getWayAccess,
  MODES,
  type Access,
  type Direction,
} from './access';
import type { Season } from '../../seasons';

export interface RoadRules {
  /** Along the way, and against it. */
  directions: [Passage, Passage];
  /** As `edgeRank` in the graph. */
  rank: number;
  closedSeason?: Season;
  isFerry?: boolean;
  /** A road that links districts or towns. */
  isMain?: boolean;
  /** A driveway, a car park's aisle or a ferry's queue. */
  isService?: boolean;
  isNamed?: boolean;
  canStop?: boolean;
  canTurnRound?: boolean;
}

export interface Passage extends Record<Vehicle, Access> {
  kmh: number;
}

/** `usual` is the limit in km/h where none is mapped, and `top` the most, whatever the signs say. */
const HIGHWAYS = new Map(
  Object.entries({
    motorway: { rank: 0, usual: 90, top: 110 },
    trunk: { rank: 0, usual: 70, top: 100 },
    primary: { rank: 1, usual: 60, top: 90 },
    secondary: { rank: 2, usual: 50, top: 80 },
    tertiary: { rank: 3, usual: 50, top: 70 },
    unclassified: { rank: 4, usual: 40, top: 60 },
    residential: { rank: 5, usual: 30, top: 50 },
    road: { rank: 5, usual: 30, top: 50 },
    service: { rank: 6, usual: 20, top: 30 },
    living_street: { rank: 6, usual: 12, top: 20 },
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

/** Closed to cars, and open to taxis only where a tag says so. */
const TAXI_HIGHWAYS = new Map(
  Object.entries({
    busway: { rank: 2, usual: 50, top: 80 },
    pedestrian: { rank: 6, usual: 12, top: 20 },
  }),
);
/** Minutes on board are billed too, so a ferry must save more than distance to be chosen. */
const FERRY_RANK = 3;
/** These ships take cars, but call once a day and sell cabins. */
const COASTAL_SHIPS = /hurtigrut|kystrut|havila/i;

/** Every value of `highway` that a route may use. */
export const DRIVABLE_HIGHWAYS: string[] = [...HIGHWAYS.keys(), ...TAXI_HIGHWAYS.keys()].flatMap(
  highway => (MAIN.test(highway) ? [highway, `${highway}_link`] : highway),
);

/** The share of the limit that traffic keeps. Low limits mean crossings, parked cars and queues. */
const flowAt = (limitKmh: number) => (limitKmh <= 50 ? 0.75 : limitKmh <= 60 ? 0.8 : 0.9);

/** Undefined for a way that neither a car nor a taxi may use. */
export function streetRules(tags: Tags): RoadRules | undefined {
  const { highway = '' } = tags;
  const taxiClass = admitsTaxis(tags) ? TAXI_HIGHWAYS.get(highway) : undefined;
  const roadClass = taxiClass ?? HIGHWAYS.get(highway.replace(/_link$/, ''));
  const isOnIce = isSet(tags.ice_road) || isSet(tags.winter_road) || tags.surface === 'ice';
  if (!roadClass || tags.area === 'yes' || isOnIce) return undefined;

  const usual = highway.endsWith('_link') ? SLIP_ROAD_KMH : roadClass.usual;
  const top = Math.min(
    roadClass.top,
    UNPAVED.surfaces.test(tags.surface ?? '') ? UNPAVED.kmh : 999,
  );
  const limitKmh = (direction: Direction) => Math.min(signedKmh(tags, direction) ?? usual, top);
  const isExpressway =
    highway.startsWith('motorway') ||
    tags.motorroad === 'yes' ||
    (tags.oneway === 'yes' && (signedKmh(tags, 'forward') ?? 0) >= 70);
  const canStop = !isExpressway && !isUnderground(tags) && !isSet(tags.bridge);

  const accessTags = taxiClass ? { ...tags, motorcar: 'no' } : tags;
  const directions = getPassages(accessTags, way => limitKmh(way) * flowAt(limitKmh(way)));
  return (
    directions && {
      directions,
      rank: roadClass.rank,
      closedSeason: getClosedSeason(tags),
      isMain: MAIN.test(highway),
      isService: highway === 'service',
      isNamed: tags.name !== undefined,
      canStop,
      canTurnRound: canStop && !highway.startsWith('trunk'),
    }
  );
}

/** Most ferries take only passengers, so one counts only if it is mapped as taking cars. */
export function ferryRules(tags: Tags, kmh: number): RoadRules | undefined {
  const takesCars = findValue(tags, MODES.car) !== undefined || HIGHWAYS.has(tags.ferry ?? '');
  const isCoastalShip = COASTAL_SHIPS.test([tags.name, tags.operator, tags.network].join());
  const directions = takesCars && !isCoastalShip ? getPassages(tags, () => kmh) : undefined;
  return (
    directions && {
      directions,
      rank: FERRY_RANK,
      closedSeason: getClosedSeason(tags),
      isFerry: true,
      isMain: true,
    }
  );
}

export const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';

export function isUnderground(tags: Tags): boolean {
  return isSet(tags.tunnel) || tags.location === 'underground' || Number(tags.level) < 0;
}

function getPassages(
  tags: Tags,
  getKmh: (direction: Direction) => number,
): RoadRules['directions'] | undefined {
  const getPassage = (direction: Direction): Passage => ({
    car: getWayAccess(tags, 'car', direction),
    taxi: getWayAccess(tags, 'taxi', direction),
    kmh: getKmh(direction),
  });
  const both: RoadRules['directions'] = [getPassage('forward'), getPassage('backward')];
  const isOpen = both.some(({ car, taxi }) => car !== 'closed' || taxi !== 'closed');
  return isOpen && tags.oneway !== 'reversible' ? both : undefined;
}

function signedKmh(tags: Tags, direction: Direction): number | undefined {
  const sign = tags[`maxspeed:${direction}`] ?? tags.maxspeed ?? '';
  const kmh = NAMED_LIMITS_KMH[sign] ?? parseFloat(sign);
  return kmh > 0 ? kmh : undefined;
}
