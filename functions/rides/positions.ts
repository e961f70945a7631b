import { geohashQueryBounds } from 'geofire-common';
import { POSITION_FRESH_MS } from '../../domain/dispatch';
import { driverStatusSchema, type DriverStatus, type ServiceCode } from '../../domain/fleet';
import type { Point } from '../../domain/geometry';
import { allChecked, checked } from '../core/documents';
import type { Services } from '../core/services';

export function isFresh({ updatedAt }: DriverStatus, now: number): boolean {
  return Math.abs(now - updatedAt) < POSITION_FRESH_MS;
}

/** Never read in a transaction, whose lock would hold up the driver's next position. */
export async function lastPosition(
  services: Services,
  driverId: string | null,
): Promise<DriverStatus | null> {
  if (!driverId) return null;
  return checked(
    services,
    driverStatusSchema,
    await services.db.doc(`driverStatus/${driverId}`).get(),
  );
}

/** Online drivers with a fresh position: all within that distance of the centres, and some beyond. */
export async function driversAround(
  services: Services,
  centres: Point[],
  radiusM: number,
  codes: ServiceCode[],
): Promise<DriverStatus[]> {
  const ranges = centres.flatMap(({ lat, lng }) => geohashQueryBounds([lat, lng], radiusM));
  const answers = await Promise.all(
    [...new Map(ranges.map(range => [range.join(), range])).values()].map(([first, last]) =>
      services.db
        .collection('driverStatus')
        .where('online', '==', true)
        .where('serviceCode', 'in', codes)
        .where('geohash', '>=', first)
        .where('geohash', '<=', last)
        .get(),
    ),
  );
  const now = services.clock.now();
  const fresh = answers
    .flatMap(answer => allChecked(services, driverStatusSchema, answer))
    .filter(status => isFresh(status, now));
  return [...new Map(fresh.map(status => [status.driverId, status])).values()];
}
