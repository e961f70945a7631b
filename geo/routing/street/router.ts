import type { Point } from '@domain/shared/geometry';
import { contains, type Area } from '../../mapPack';
import { getDayIndex } from '../calendar';
import { gapM, subdivided, toPoint, toXy, type Xy } from '../mesh/plane';
import type { RoadOptions, Route, Routers } from '../../types';
import { describeDrive } from './describe';
import { createDriveFinder, type DriveFinder } from './drives';
import { priceGates } from './gates';
import { EDGE, type StreetGraph } from './graph';
import { spotFinder, type SpotFinder, type StreetSpot } from './spots';
import { Topology, TrafficRules } from './trafficRules';

/** A place this near a street is on it. */
const ROADSIDE_M = 50;
/** Inside an area, as in a park or a pedestrian zone, the rider walks this far to the car. */
const WALK_M = 250;
/** An address's own street is used unless it is this much further away than the nearest one. */
const MAX_EXTRA_WALK_M = 100;
/** With no street this near, a place is beyond the data even if it is within an area's bounds. */
const COVERED_M = 1000;
/** How far from a place off the streets they may be left: outside the areas, and inside them. */
const LAST_STREET_M = { outside: 3000, inside: 20_000 };
const COURSE_STEP_M = 300;
/** Each metre between a moving car and a road makes it less likely to be on that one. */
const OFF_ROAD_S_PER_M = 3;

interface StreetSources {
  graph: StreetGraph;
  areas: readonly Area[];
  /** Routes whatever part of a trip has no streets. */
  estimate: Routers['road'];
  /** For a point that is an address, the nearest point on the street that the address names. */
  findStreetAccess(point: Point): Point | undefined;
}

interface Streets extends StreetSources {
  spots: SpotFinder;
  findDrive: DriveFinder;
}

/** Drives on streets wherever there are any, and leaves the rest of a trip to `estimate`. */
export function createStreetRouter(sources: StreetSources): Routers['road'] {
  const { graph } = sources;
  const topology = new Topology(graph);
  const streets = {
    ...sources,
    spots: spotFinder(graph),
    findDrive: createDriveFinder(topology, graph),
  };

  return (from, to, options = {}) => {
    const { service, departureTime = Date.now(), underWay } = options;
    const vehicle = service === 'taxi' ? 'taxi' : 'car';
    const createPlanner = (dayIndex?: number) =>
      new TripPlanner(streets, new TrafficRules(topology, { vehicle, dayIndex }), options);

    const planner = createPlanner(getDayIndex(departureTime));
    const route =
      (underWay && planner.routeMovingCar(from, to)) || planner.routeOnStreets(from, to);
    if (route) return route;
    const isClosedForSeason = createPlanner().routeOnStreets(from, to) !== null;
    return isClosedForSeason ? planner.routeViaGates(from, to) : planner.routePartly(from, to);
  };
}

/** The ways to route one trip, for its vehicle and day. */
class TripPlanner {
  constructor(
    private readonly streets: Streets,
    private readonly rules: TrafficRules,
    private readonly options: RoadOptions,
  ) {}

  routeMovingCar(from: Point, to: Point): Route | null {
    return this.drive(this.findRoadsUnder(from), this.findRoadsUnder(to));
  }

  routeOnStreets(from: Point, to: Point): Route | null {
    return this.drive(this.findKerbs(from), this.findKerbs(to));
  }

  /** Uses the streets at either end as far as they go, and the estimate between them. */
  routePartly(from: Point, to: Point): Route | null {
    const [starts, ends] = [this.findKerbs(from), this.findKerbs(to)];
    const whole = this.estimate(from, to);
    const course = whole?.path ?? [from, to];
    if (starts.length === 0 && ends.length === 0)
      return this.routeBetweenOffStreetEnds(from, to) ?? whole;
    const first = this.drive(starts, this.findExits(starts, course));
    const last = this.drive(this.findExits(ends, [...course].reverse()), ends);
    if (!first && !last) return whole;

    const middle = this.estimate(first?.path.at(-1) ?? from, last?.path[0] ?? to);
    // Streets that end further from the goal than they began are not the way there.
    if (!middle || (whole && middle.distanceM > whole.distanceM + COVERED_M)) return whole;
    return joinLegs([first, middle, last].filter(leg => leg !== null));
  }

  /** The way round a closed road can lie beyond the data, but only if both ends lead out of it. */
  routeViaGates(from: Point, to: Point): Route | null {
    const { gates } = this.streets.spots;
    const first = this.drive(this.findKerbs(from), gates);
    const last = this.drive(gates, this.findKerbs(to));
    const middle = first && last && this.estimate(first.path.at(-1)!, last.path[0]!);
    return middle && joinLegs([first, middle, last]);
  }

  /** Both ends are inside the areas but off the streets, as two mountain cabins are. */
  private routeBetweenOffStreetEnds(from: Point, to: Point): Route | null {
    if (!this.isInArea(from) || !this.isInArea(to)) return null;
    const radiusM = Math.min(LAST_STREET_M.inside, gapM(toXy(from), toXy(to)) / 4);
    const findNearest = (point: Point) =>
      this.streets.spots.kerbs(this.rules, toXy(point), radiusM);
    const middle = this.drive(findNearest(from), findNearest(to));
    const first = middle && this.estimate(from, middle.path[0]!);
    const last = first && this.estimate(middle.path.at(-1)!, to);
    return last && joinLegs([first, middle, last]);
  }

  private drive(starts: StreetSpot[], ends: StreetSpot[]): Route | null {
    const drive = this.streets.findDrive(this.rules, starts, ends);
    return drive && describeDrive(this.rules, drive);
  }

  private estimate(from: Point, to: Point): Route | null {
    return this.streets.estimate(from, to, this.options);
  }

  private isInArea(point: Point): boolean {
    return this.streets.areas.some(({ bounds }) => contains(bounds, point));
  }

  private findKerbs(point: Point): StreetSpot[] {
    const place = toXy(point);
    const radiusM = this.isInArea(point) ? WALK_M : ROADSIDE_M;
    const nearest = this.streets.spots.kerbs(this.rules, place, radiusM);
    const onOwnStreet = this.findKerbsOnOwnStreet(point, nearest[0]);
    if (onOwnStreet.length > 0) return onOwnStreet;
    if (!nearest[0] || gapM(nearest[0], place) <= ROADSIDE_M) return nearest;
    // A car-free island can lie a short way from a street, but it is no walk.
    const street = toPoint(nearest[0]);
    return !this.estimate(point, point) && this.estimate(street, street) ? [] : nearest;
  }

  /**
   * Empty unless `point` is an address. Also empty for a house at the end of a long driveway, or
   * far along a part of its street that is closed to cars.
   */
  private findKerbsOnOwnStreet(point: Point, nearest?: StreetSpot): StreetSpot[] {
    const { graph, spots, findStreetAccess } = this.streets;
    const access = findStreetAccess(point);
    if (!access) return [];
    const place = toXy(point);
    const accessM = gapM(toXy(access), place);
    const isByDriveway = nearest && !(graph.edgeFlags[nearest.edge]! & EDGE.isNamed);
    if (isByDriveway && accessM > ROADSIDE_M) return [];
    if (nearest && accessM > gapM(nearest, place) + MAX_EXTRA_WALK_M) return [];
    return spots.kerbs(this.rules, toXy(access), ROADSIDE_M);
  }

  private findRoadsUnder(point: Point): StreetSpot[] {
    const place = toXy(point);
    return this.streets.spots
      .under(place)
      .map(spot => ({ ...spot, extraS: OFF_ROAD_S_PER_M * gapM(spot, place) }));
  }

  /** Where to change between streets and estimate, on a path that starts at `kerbs`. */
  private findExits(kerbs: StreetSpot[], path: Point[]): StreetSpot[] {
    if (kerbs.length === 0) return [];
    const { graph, spots } = this.streets;
    const getNetwork = ([spot]: StreetSpot[]) => spot && graph.edgeNetwork[spot.edge];
    const isCovered = (place: Xy) =>
      this.isInArea(toPoint(place)) &&
      getNetwork(spots.kerbs(this.rules, place, COVERED_M)) === getNetwork(kerbs);

    const course = subdivided(path.map(toXy), COURSE_STEP_M);
    let firstUncovered = course.length - 1;
    while (firstUncovered > 0 && !isCovered(course[firstUncovered - 1]!)) firstUncovered--;
    const radiusM = LAST_STREET_M[this.isInArea(path.at(-1)!) ? 'inside' : 'outside'];
    const nearFarEnd = spots.kerbs(this.rules, course.at(-1)!, radiusM);
    return priceGates(graph, [...spots.gates, ...nearFarEnd], course.slice(firstUncovered));
  }
}

function joinLegs(legs: Route[]): Route {
  return {
    distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
    durationS: legs.reduce((sum, leg) => sum + leg.durationS, 0),
    estimated: true,
    path: legs.flatMap((leg, index) => leg.path.slice(index === 0 ? 0 : 1)),
  };
}
