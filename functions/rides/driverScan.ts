import type { Firestore, Query } from 'firebase-admin/firestore';
import type { RideCode } from '@domain/booking/fleet';
import { MAX_DRIVER_DISTANCE_M } from '@domain/ride/dispatch';
import { driverStatusSchema, type DriverStatus } from '@domain/ride/driverStatus';
import { DEGREE_M, shifted, type Point } from '@domain/shared/geometry';
import { parseDocuments } from '../core/documents';
import { createSingleFlight } from '../core/singleFlight';
import type { Reader } from '../fleet/fleet';

/** A square with `MAX_COUNT` drivers or more is not read whole, but shrunk to hold `TARGET_COUNT`. */
const MAX_COUNT = 16;
const TARGET_COUNT = 7;
const MIN_RADIUS_M = 100;
const DEFAULT_RADIUS_M = 3000;
/** The step of the grid that a square is centred on, as a fraction of its radius. */
const GRID_STEP_RATIO = 0.1;

/** The radius to start with, by service and area. A wrong one costs a query, and changes no result. */
const radiusHints = new WeakMap<Firestore, Map<string, number>>();

const shareRead = createSingleFlight<DriverStatus[]>();

export interface DriverScan {
  /** Every online driver within this distance of the centre is in `statuses`. */
  radiusM: number;
  statuses: DriverStatus[];
}

/** Restricts `query` to the square around a circle. `fieldPrefix` leads to `lat` and `lng`. */
export function restrictToSquare(
  query: Query,
  centre: Point,
  radiusM: number,
  fieldPrefix = '',
): Query {
  // The extra metre covers the rounding of distances.
  const southWest = shifted(centre, -radiusM - 1, -radiusM - 1);
  const northEast = shifted(centre, radiusM + 1, radiusM + 1);
  return query
    .where(`${fieldPrefix}lat`, '>=', southWest.lat)
    .where(`${fieldPrefix}lat`, '<=', northEast.lat)
    .where(`${fieldPrefix}lng`, '>=', southWest.lng)
    .where(`${fieldPrefix}lng`, '<=', northEast.lng)
    .orderBy(`${fieldPrefix}lat`)
    .orderBy(`${fieldPrefix}lng`);
}

interface StatusQuery {
  serviceCode: RideCode;
  centre: Point;
  radiusM: number;
  limit?: number;
}

/**
 * The online drivers in a square that covers the circle, from south to north. The square is centred on
 * a grid, so that concurrent searches from nearby pickups share one query.
 */
function readStatuses(
  reader: Reader,
  { serviceCode, centre, radiusM, limit }: StatusQuery,
): Promise<DriverStatus[]> {
  const stepM = radiusM * GRID_STEP_RATIO;
  const stepDegrees = stepM / DEGREE_M;
  const snapToGrid = (degrees: number): number => Math.round(degrees / stepDegrees) * stepDegrees;
  const gridCentre = { lat: snapToGrid(centre.lat), lng: snapToGrid(centre.lng) };

  const key = JSON.stringify([serviceCode, gridCentre, radiusM, limit]);
  return shareRead(reader.db, key, async () => {
    const online = reader.db
      .collection('driverStatus')
      .where('online', '==', true)
      .where('serviceCode', '==', serviceCode);
    const square = restrictToSquare(online, gridCentre, radiusM + stepM / 2);
    const snapshot = await (limit === undefined ? square : square.limit(limit)).get();
    return parseDocuments(reader, driverStatusSchema, snapshot);
  });
}

/** The radius of the square that holds `TARGET_COUNT` drivers at the given density. */
function estimateRadiusM(driverCount: number, areaM2: number): number {
  const radiusM = Math.sqrt((TARGET_COUNT * areaM2) / driverCount) / 2;
  return Math.min(Math.max(radiusM, MIN_RADIUS_M), MAX_DRIVER_DISTANCE_M);
}

/** An area is about 10 by 10 km. */
function getHintKey(serviceCode: RideCode, { lat, lng }: Point): string {
  return `${serviceCode}:${Math.round(lat * 10)}:${Math.round(lng * 5)}`;
}

/**
 * Yields the online drivers around `centre` in widening circles, up to `MAX_DRIVER_DISTANCE_M`.
 * The first is sized to hold a few drivers, so that the reads do not grow with the fleet.
 */
export async function* scanDrivers(
  reader: Reader,
  serviceCode: RideCode,
  centre: Point,
): AsyncGenerator<DriverScan, undefined> {
  const { db } = reader;
  const hints = radiusHints.get(db) ?? new Map<string, number>();
  radiusHints.set(db, hints);
  const hintKey = getHintKey(serviceCode, centre);

  async function readSquare(radiusM: number): Promise<DriverScan> {
    const statuses = await readStatuses(reader, { serviceCode, centre, radiusM });
    hints.set(hintKey, estimateRadiusM(statuses.length, (2 * radiusM) ** 2));
    return { radiusM, statuses };
  }

  async function readUnlessDense(radiusM: number, minRadiusM: number): Promise<DriverScan> {
    const statuses = await readStatuses(reader, { serviceCode, centre, radiusM, limit: MAX_COUNT });
    const northernmost = statuses[MAX_COUNT - 1];
    if (!northernmost) {
      hints.set(hintKey, radiusM);
      return { radiusM, statuses };
    }
    // The statuses fill a strip along the square's southern edge, whose area gives the density.
    const stripHeightM = Math.max(0, radiusM + (northernmost.lat - centre.lat) * DEGREE_M);
    return readSquare(Math.max(estimateRadiusM(MAX_COUNT, stripHeightM * 2 * radiusM), minRadiusM));
  }

  let scan = await readUnlessDense(hints.get(hintKey) ?? DEFAULT_RADIUS_M, MIN_RADIUS_M);
  yield scan;
  while (scan.radiusM < MAX_DRIVER_DISTANCE_M) {
    const doubledM = Math.min(2 * scan.radiusM, MAX_DRIVER_DISTANCE_M);
    const isEmpty = scan.statuses.length === 0;
    scan = await (isEmpty
      ? readUnlessDense(MAX_DRIVER_DISTANCE_M, doubledM)
      : readSquare(doubledM));
    yield scan;
  }
}
