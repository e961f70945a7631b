import Flatbush from 'flatbush';
import type { Routers } from '../../types';
import { getDayIndex, isClosedOn } from '../calendar';
import type { Mesh, Spot } from './mesh';
import type { Step } from './network';
import { gapM, lineLengthM, subdivided, toPath, towards, toXy, type Xy } from './plane';
import { sameBothWays } from './sameBothWays';
import { lineRoundShore, type Terrain } from './terrain';
import { tighten } from './tighten';
import { DRIVING, FERRY_WAIT_S, isOverland, type WayKind } from './ways';

export interface DrivingArrays {
  /** For each body of the mesh, 1 when a car can get there from the mainland. */
  drivable: Uint8Array;
  /** x, y and radius of each built-up area, and a Flatbush of them. */
  towns: Float32Array;
  townIndex: Uint8Array;
}

type TownTest = (place: Xy) => boolean;

interface Stretch {
  kind: WayKind;
  line: Spot[];
}

/** The coarse shore leaves out piers and reclaimed land, so a street can seem this far at sea. */
const FARTHEST_OFFSHORE_M = 700;
/** Up to this far, the known roads are drawn too roughly to say more than a straight line does. */
const LOCAL_TRIP_M = 5000;
const TOWN_TRIP_M = 20_000;
/** A trip starts and ends among blocks and one-way streets, which wind more than country roads. */
const STREETS = { reachM: 5000, winding: 1.4 };

export function roadRouter(terrain: Terrain, arrays: DrivingArrays): Routers['road'] {
  const inTown = townTest(arrays);

  const findRoute = sameBothWays((from, to, dayIndex) => {
    const ends = [toXy(from), toXy(to)] as const;
    const [start, end] = ends.map(place => roadside(terrain.mesh, arrays.drivable, place));
    if (!start || !end) return null;
    const routes = alternatives(terrain, start, end, inTown, dayIndex).map(stretches => {
      // The shore is what is wrong when an end lies at sea, so the trip runs from the end itself.
      stretches[0]!.line.splice(0, 1, { ...start, ...ends[0] });
      stretches.at(-1)!.line.splice(-1, 1, { ...end, ...ends[1] });
      const line = [ends[0], ...stretches.flatMap(stretch => stretch.line.slice(1))];
      return { ...measure(stretches, inTown), estimated: true, path: toPath(from, line, to) };
    });
    return routes.sort((a, b) => a.distanceM - b.distanceM)[0] ?? null;
  });
  return (from, to, { departureTime = Date.now() } = {}) =>
    findRoute(from, to, getDayIndex(departureTime));
}

/** Where a car can stop for a place. Null at sea and on car-free islands. */
function roadside(mesh: Mesh, drivable: Uint8Array, place: Xy): Spot | null {
  const hasRoads = (spot: Spot) => drivable[mesh.bodyOf(spot.triangle)] === 1;
  const nearest = mesh.snap(place, FARTHEST_OFFSHORE_M, 'land');
  if (!nearest || hasRoads(nearest)) return nearest;
  // A town's quay may have a skerry just outside it, but an island's quay belongs to the island.
  const reachM = Math.min(FARTHEST_OFFSHORE_M, 2 * gapM(place, nearest));
  return mesh.shoreSpots(place, reachM, 'land').find(hasRoads) ?? null;
}

function alternatives(
  terrain: Terrain,
  from: Spot,
  to: Spot,
  inTown: TownTest,
  dayIndex?: number,
): Stretch[][] {
  if (gapM(from, to) <= LOCAL_TRIP_M && terrain.mesh.sightLine(from, to)) {
    return [[{ kind: 'open', line: [from, to] }]];
  }
  const found = [byKnownRoads(terrain, from, to, dayIndex), byStreets(terrain, from, to, inTown)];
  return found.filter(stretches => stretches !== null);
}

/** Within a town there are sure to be streets, however far round the main roads go. */
function byStreets(terrain: Terrain, from: Spot, to: Spot, inTown: TownTest): Stretch[] | null {
  if (gapM(from, to) > TOWN_TRIP_M || !inTown(from) || !inTown(to)) return null;
  const line = lineRoundShore(terrain, from, to, 1.5 * TOWN_TRIP_M);
  return line && subdivided(line, 1000).every(inTown) ? [{ kind: 'open', line }] : null;
}

function byKnownRoads(
  { mesh, network }: Terrain,
  from: Spot,
  to: Spot,
  dayIndex?: number,
): Stretch[] | null {
  const isClosed = ({ season = 0 }: Step) =>
    isClosedOn(network.arrays.seasonDays, season, dayIndex);
  let steps = network.cheapest(from, to, { by: 'any' });
  if (steps?.some(isClosed))
    steps = network.cheapest(from, to, { by: 'any', detourDayIndex: dayIndex });
  if (!steps) return null;
  const stretches = toStretches(mesh, steps);
  const lengthM = lineLengthM(stretches.flatMap(stretch => stretch.line));
  if (lengthM > 1.5 * LOCAL_TRIP_M) return stretches;
  // A local trip keeps only its crossings, and goes straight between them.
  return toStretches(
    mesh,
    steps.map(({ spot, by }) => ({ spot, by: isOverland(by) ? 'open' : by })),
  );
}

function toStretches(mesh: Mesh, steps: Step[]): Stretch[] {
  const stretches: Stretch[] = [];
  steps.slice(1).forEach(({ spot, by }, index) => {
    if (stretches.at(-1)?.kind !== by) stretches.push({ kind: by, line: [steps[index]!.spot] });
    stretches.at(-1)!.line.push(spot);
  });
  return stretches.map(({ kind, line }) => ({
    kind,
    line: kind === 'open' ? tighten(mesh, line) : line,
  }));
}

function measure(stretches: Stretch[], inTown: TownTest) {
  const openM = stretches.reduce(
    (sum, { kind, line }) => sum + (kind === 'open' ? lineLengthM(line) : 0),
    0,
  );
  const streetShare = Math.min(1, STREETS.reachM / openM);
  const openWinding = streetShare * STREETS.winding + (1 - streetShare) * DRIVING.open.winding;

  let distanceM = 0;
  let durationS = 0;
  for (const { kind, line } of stretches) {
    const { winding, townKmh, countryKmh } = DRIVING[kind];
    if (kind === 'ferry') durationS += FERRY_WAIT_S;
    subdivided(line, 1000).forEach((to, index, places) => {
      const from = places[index - 1] ?? to;
      const legM = gapM(from, to) * (kind === 'open' ? openWinding : winding);
      distanceM += legM;
      durationS += (3.6 * legM) / (inTown(towards(from, to, 0.5)) ? townKmh : countryKmh);
    });
  }
  return { distanceM: Math.round(distanceM), durationS: Math.round(durationS) };
}

function townTest({ towns, townIndex }: DrivingArrays): TownTest {
  const index = Flatbush.from(townIndex.buffer, townIndex.byteOffset);
  return ({ x, y }) =>
    index
      .search(x, y, x, y)
      .some(at => Math.hypot(towns[3 * at]! - x, towns[3 * at + 1]! - y) <= towns[3 * at + 2]!);
}
