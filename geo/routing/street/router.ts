import type { Point } from '@domain/shared/geometry';
import { contains, type Area } from '../../mapPack';
import { gapM, subdivided, toPoint, toXy, type Xy } from '../mesh/plane';
import type { Route, Routers } from '../../types';
import { describeDrive } from './describe';
import { priceGates } from './gates';
import type { StreetGraph } from './graph';
import { driveFinder } from './quickest';
import { spotFinder, type StreetSpot } from './spots';

/** A place this near a street is on it. */
const ROADSIDE_M = 50;
/** Inside an area, as in a park or a pedestrian zone, the rider walks this far to the car. */
const WALK_M = 250;
/** With no street this near, a place is beyond the data even if it is within an area's bounds. */
const COVERED_M = 1000;
const COURSE_STEP_M = 300;
/** Each metre between a moving car and a road makes it less likely to be on that one. */
const OFF_ROAD_S_PER_M = 0.5;

/** Drives on streets wherever there are any, and leaves the rest of a trip to `estimate`. */
export function streetRouter(
  graph: StreetGraph,
  areas: readonly Area[],
  estimate: Routers['road'],
): Routers['road'] {
  const spots = spotFinder(graph);
  const findDrive = driveFinder(graph);
  const inArea = (point: Point) => areas.some(({ bounds }) => contains(bounds, point));
  const networkOf = ([spot]: StreetSpot[]) => spot && graph.edgeNetwork[spot.edge];

  function drive(starts: StreetSpot[], ends: StreetSpot[]): Route | null {
    const found = findDrive(starts, ends);
    return found && describeDrive(graph, found);
  }

  function kerbsFor(point: Point): StreetSpot[] {
    const place = toXy(point);
    const kerbs = spots.kerbs(place, inArea(point) ? WALK_M : ROADSIDE_M);
    if (!kerbs[0] || gapM(kerbs[0], place) <= ROADSIDE_M) return kerbs;
    // A car-free island can lie a short way from a street, but it is no walk.
    const street = toPoint(kerbs[0]);
    return !estimate(point, point) && estimate(street, street) ? [] : kerbs;
  }

  function roadsUnder(point: Point): StreetSpot[] {
    const place = toXy(point);
    return spots
      .under(place)
      .map(spot => ({ ...spot, extraS: OFF_ROAD_S_PER_M * gapM(spot, place) }));
  }

  /** Where to change between streets and estimate, on a course that starts at the kerbs. */
  function waysOut(kerbs: StreetSpot[], path: Point[]): StreetSpot[] {
    if (kerbs.length === 0) return [];
    const course = subdivided(path.map(toXy), COURSE_STEP_M);
    const isCovered = (place: Xy) =>
      inArea(toPoint(place)) && networkOf(spots.kerbs(place, COVERED_M)) === networkOf(kerbs);
    const beyond = course.slice(0, -1).map(isCovered).lastIndexOf(true) + 1;
    const nearFarEnd = spots.kerbs(course.at(-1)!, 3 * COVERED_M);
    return priceGates(graph, [...spots.gates, ...nearFarEnd], course.slice(beyond));
  }

  function partlyEstimated(from: Point, to: Point, starts: StreetSpot[], ends: StreetSpot[]) {
    const whole = estimate(from, to);
    const course = whole?.path ?? [from, to];
    const first = drive(starts, waysOut(starts, course));
    const last = drive(waysOut(ends, [...course].reverse()), ends);
    if (!first && !last) return whole;

    const middle = estimate(first?.path.at(-1) ?? from, last?.path[0] ?? to);
    // Streets that end further from the goal than they began are not the way there.
    if (!middle || (whole && middle.distanceM > whole.distanceM + COVERED_M)) return whole;
    return joined([first, middle, last].filter(leg => leg !== null));
  }

  return (from, to, { underWay = false } = {}) => {
    const passing = underWay && drive(roadsUnder(from), roadsUnder(to));
    if (passing) return passing;
    const [starts, ends] = [kerbsFor(from), kerbsFor(to)];
    return drive(starts, ends) ?? partlyEstimated(from, to, starts, ends);
  };
}

function joined(legs: Route[]): Route {
  return {
    distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
    durationS: legs.reduce((sum, leg) => sum + leg.durationS, 0),
    estimated: true,
    path: legs.flatMap((leg, index) => leg.path.slice(index === 0 ? 0 : 1)),
  };
}
