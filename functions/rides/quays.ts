import { isOnWater } from '@domain/booking/fleet';
import { distanceM, shifted, type Point } from '@domain/shared/geometry';
import type { Stop } from '@domain/shared/places';
import type { NearbyQuay } from '@domain/ride/quote';
import { stationSchema } from '@domain/rental/station';
import { parseDocuments } from '../core/documents';
import type { Services } from '../core/services';

/** How far away a quay is still offered to a rider who is not at one. */
const WALK_M = 2000;

async function boatStationsNear(services: Services, point: Point): Promise<Stop[]> {
  const band = await services.db
    .collection('rentalStations')
    .where('lat', '>=', shifted(point, -WALK_M, 0).lat)
    .where('lat', '<=', shifted(point, WALK_M, 0).lat)
    .get();
  return parseDocuments(services, stationSchema, band)
    .filter(({ active, serviceCodes }) => active && serviceCodes.some(isOnWater))
    .map(({ name, lat, lng }) => ({ label: name, lat, lng }));
}

/** The nearest listed harbour or boat station within walking distance. */
export async function nearestQuay(services: Services, point: Point): Promise<NearbyQuay | null> {
  const stations = await boatStationsNear(services, point);
  const [nearest] = [...services.geo().harboursNear(point, WALK_M), ...stations]
    .map(({ label, lat, lng }) => ({ label, lat, lng }))
    .map(quay => ({ quay, distanceM: Math.round(distanceM(point, quay)) }))
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest && nearest.distanceM <= WALK_M ? nearest : null;
}
