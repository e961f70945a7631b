import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { driverProfileSchema } from '@domain/account/driverProfile';
import { MAX_APPROACH_M, MAX_DRIVER_DISTANCE_M } from '@domain/ride/dispatch';
import { vehicleSchema, type ServiceType, type Vehicle } from '@domain/booking/fleet';
import type { DriverStatus } from '@domain/ride/driverStatus';
import { distanceM, type Point } from '@domain/shared/geometry';
import { parseDocument } from '../core/documents';
import type { Services } from '../core/services';
import { driverLockRef } from './locks';
import { driversAround } from './positions';
import { routeBy } from './pricing';

/** Dispatch saves reads with small steps. A quote saves time with large ones. */
export const DISPATCH_RINGS_M = [250, 1000, 3000, MAX_DRIVER_DISTANCE_M];
export const QUOTE_RINGS_M = [1000, MAX_DRIVER_DISTANCE_M];

/** Once this many drivers have proved too far by route, their neighbours are not routed. */
const FAR_SIDE = { drivers: 20, neighbourM: 1000 };
const MAX_BATCH = 32;

export interface Need {
  tariff: ServiceType;
  pickup: Point;
}

export interface Candidate {
  status: DriverStatus;
  toPickupS: number;
}

/** The vehicle, if that driver may take new work of that kind with it. */
export function fitVehicle(
  services: Pick<Services, 'log'>,
  document: DocumentSnapshot | undefined,
  { driverId, serviceCode }: Pick<DriverStatus, 'driverId' | 'serviceCode'>,
): Vehicle | null {
  const vehicle = parseDocument(services, vehicleSchema, document);
  const fit =
    vehicle?.active && vehicle.driverId === driverId && vehicle.serviceCode === serviceCode;
  return fit ? vehicle : null;
}

async function firstFree(services: Services, batch: Candidate[]): Promise<Candidate | undefined> {
  const { db } = services;
  const documents = await db.getAll(
    ...batch.flatMap(({ status }) => [
      driverLockRef(db, status.driverId),
      db.doc(`driverProfiles/${status.driverId}`),
      db.doc(`vehicles/${status.vehicleId}`),
    ]),
  );
  return batch.find(({ status }) => {
    const [lock, profile, vehicle] = documents.splice(0, 3);
    const active = parseDocument(services, driverProfileSchema, profile)?.active;
    return !lock?.exists && active && fitVehicle(services, vehicle, status);
  });
}

/** Those with a short enough route, in batches that grow, since the first driver is usually free. */
function* reachable(
  services: Services,
  { tariff, pickup }: Need,
  nearestFirst: DriverStatus[],
): Generator<Candidate[]> {
  const farSide: Point[] = [];
  let batch: Candidate[] = [];
  let size = 1;
  for (const status of nearestFirst) {
    const crowded = farSide.length >= FAR_SIDE.drivers;
    if (crowded && farSide.some(far => distanceM(far, status) < FAR_SIDE.neighbourM)) continue;

    const route = routeBy(services.geo(), tariff, status, pickup);
    if (!route || route.distanceM > MAX_APPROACH_M) farSide.push(status);
    else batch.push({ status, toPickupS: Math.round(route.durationS) });

    if (batch.length === size) {
      yield batch;
      [batch, size] = [[], Math.min(size * 4, MAX_BATCH)];
    }
  }
  if (batch.length > 0) yield batch;
}

/** For each need, the nearest free driver by straight line, looked for in widening rings. */
export async function nearestDrivers(
  services: Services,
  needs: Need[],
  ringsM: number[],
  exceptIds: string[],
): Promise<Map<Need, Candidate>> {
  const found = new Map<Need, Candidate>();
  const passedOver = new Set(exceptIds);

  async function choose(need: Need, around: DriverStatus[], radiusM: number): Promise<void> {
    const nearestFirst = around
      .filter(status => status.serviceCode === need.tariff.code && !passedOver.has(status.driverId))
      .map(status => ({ status, awayM: distanceM(status, need.pickup) }))
      .filter(({ awayM }) => Math.round(awayM) <= radiusM)
      .sort((a, b) => a.awayM - b.awayM)
      .map(({ status }) => status);
    for (const batch of reachable(services, need, nearestFirst)) {
      const candidate = await firstFree(services, batch);
      if (!candidate) continue;
      found.set(need, candidate);
      return;
    }
    for (const { driverId } of nearestFirst) passedOver.add(driverId);
  }

  for (const radiusM of ringsM) {
    const unmet = needs.filter(need => !found.has(need));
    if (unmet.length === 0) break;
    const [pickups, codes] = [unmet.map(need => need.pickup), unmet.map(need => need.tariff.code)];
    const around = await driversAround(services, pickups, radiusM, codes);
    await Promise.all(unmet.map(need => choose(need, around, radiusM)));
  }
  return found;
}
