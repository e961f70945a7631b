import type { Firestore, Query } from 'firebase-admin/firestore';
import type { RideCode } from '@domain/booking/fleet';
import { MAX_DRIVER_DISTANCE_M } from '@domain/ride/dispatch';
import { driverStatusSchema, type DriverStatus } from '@domain/ride/driverStatus';
import { DEGREE_M, shifted, type Point } from '@domain/shared/geometry';
import { parseDocuments } from '../core/documents';
import type { Reader } from '../fleet/fleet';

/** A square with `MAX_COUNT` drivers or more is not read whole, but shrunk to hold `TARGET_COUNT`. */
const MAX_COUNT = 16;
const TARGET_COUNT = 7;
const MIN_RADIUS_M = 100;
const DEFAULT_RADIUS_M = 3000;

/** The radius to start with, by service and area. A wrong one costs a query, and changes no result. */
const radiusHints = new WeakMap<Firestore, Map<string, number>>();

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
  const online = db
    .collection('driverStatus')
    .where('online', '==', true)
    .where('serviceCode', '==', serviceCode);
  const readStatuses = async (query: Query): Promise<DriverStatus[]> =>
    parseDocuments(reader, driverStatusSchema, await query.get());

  async function readSquare(radiusM: number): Promise<DriverScan> {
    const statuses = await readStatuses(restrictToSquare(online, centre, radiusM));
    hints.set(hintKey, estimateRadiusM(statuses.length, (2 * radiusM) ** 2));
    return { radiusM, statuses };
  }

  async function readUnlessDense(radiusM: number, minRadiusM: number): Promise<DriverScan> {
    const statuses = await readStatuses(restrictToSquare(online, centre, radiusM).limit(MAX_COUNT));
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
