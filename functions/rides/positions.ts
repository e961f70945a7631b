import { Filter, type Query } from 'firebase-admin/firestore';
import { geohashQueryBounds, type GeohashRange } from 'geofire-common';
import { POSITION_FRESH_MS } from '@domain/ride/dispatch';
import type { ServiceCode } from '@domain/booking/fleet';
import { driverStatusSchema, type DriverStatus } from '@domain/ride/driverStatus';
import type { Point } from '@domain/shared/geometry';
import { parseDocuments, parseDocument } from '../core/documents';
import type { Services } from '../core/services';

/** Firestore allows a query 30 alternatives and 100 conditions in all. Each of ours has four. */
const MAX_ALTERNATIVES = 20;

export function isFresh({ updatedAt }: DriverStatus, now: number): boolean {
  return Math.abs(now - updatedAt) < POSITION_FRESH_MS;
}

/** Never read in a transaction, whose lock would hold up the driver's next position. */
export async function lastPosition(
  services: Services,
  driverId: string | null,
): Promise<DriverStatus | null> {
  if (!driverId) return null;
  return parseDocument(
    services,
    driverStatusSchema,
    await services.db.doc(`driverStatus/${driverId}`).get(),
  );
}

/** Merges ranges that overlap or touch, so that no document matches two of them. */
export function mergeRanges(ranges: readonly GeohashRange[]): GeohashRange[] {
  const merged: GeohashRange[] = [];
  for (const [first, last] of [...ranges].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const previous = merged.at(-1);
    if (!previous || previous[1] < first) merged.push([first, last]);
    else if (previous[1] < last) previous[1] = last;
  }
  return merged;
}

function cellsAround(centres: Point[], radiusM: number): Filter[] {
  const ranges = centres.flatMap(({ lat, lng }) => geohashQueryBounds([lat, lng], radiusM));
  return mergeRanges(ranges).map(([first, last]) =>
    Filter.and(Filter.where('geohash', '>=', first), Filter.where('geohash', '<=', last)),
  );
}

/** Online drivers with a fresh position: all within that distance of the centres, and some beyond. */
export async function driversAround(
  services: Services,
  centres: Point[],
  radiusM: number,
  codes: ServiceCode[],
): Promise<DriverStatus[]> {
  const cells = cellsAround(centres, radiusM);
  const cellsPerQuery = Math.floor(MAX_ALTERNATIVES / codes.length);
  const online = services.db
    .collection('driverStatus')
    .where('online', '==', true)
    .where('serviceCode', 'in', codes);
  const queries: Query[] = [];
  while (cells.length > 0) queries.push(online.where(Filter.or(...cells.splice(0, cellsPerQuery))));

  const answers = await Promise.all(queries.map(query => query.get()));
  const now = services.clock.now();
  return answers
    .flatMap(answer => parseDocuments(services, driverStatusSchema, answer))
    .filter(status => isFresh(status, now));
}
