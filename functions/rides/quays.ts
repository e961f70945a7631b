import { Filter } from 'firebase-admin/firestore';
import { isOnWater } from '@domain/booking/fleet';
import { stationSchema } from '@domain/rental/station';
import type { NearbyQuay } from '@domain/ride/quote';
import { distanceM, shifted, type Point } from '@domain/shared/geometry';
import { toStop, type Stop } from '@domain/shared/places';
import { parseDocuments } from '../core/documents';
import type { Services } from '../core/services';

/** How far away a quay is still offered to a rider who is not at one. */
const WALK_M = 2000;

async function listBoatStationsNear(services: Services, points: readonly Point[]): Promise<Stop[]> {
  const latitudeBands = points.map(point =>
    Filter.and(
      Filter.where('lat', '>=', shifted(point, -WALK_M, 0).lat),
      Filter.where('lat', '<=', shifted(point, WALK_M, 0).lat),
    ),
  );
  const snapshot = await services.db
    .collection('rentalStations')
    .where(Filter.or(...latitudeBands))
    .get();
  return parseDocuments(services, stationSchema, snapshot)
    .filter(({ active, serviceCodes }) => active && serviceCodes.some(isOnWater))
    .map(({ name, lat, lng }) => ({ label: name, lat, lng }));
}

/** For each of `points`, the nearest listed harbour or boat station within walking distance. */
export async function findNearestQuays(
  services: Services,
  points: readonly Point[],
): Promise<(NearbyQuay | null)[]> {
  const stations = await listBoatStationsNear(services, points);
  return points.map(point => {
    const [nearest] = [...services.geo().harboursNear(point, WALK_M), ...stations]
      .map(quay => ({ quay: toStop(quay), distanceM: Math.round(distanceM(point, quay)) }))
      .sort((a, b) => a.distanceM - b.distanceM);
    return nearest && nearest.distanceM <= WALK_M ? nearest : null;
  });
}
