import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { driverProfileSchema } from '@domain/account/driverProfile';
import type { Ride } from '@domain/booking/booking';
import type { RideCode } from '@domain/booking/fleet';
import { MAX_APPROACH_M } from '@domain/ride/dispatch';
import type { DriverStatus } from '@domain/ride/driverStatus';
import { buildCommitment, fitsSchedule } from '@domain/ride/reservation';
import { distanceM, type Point } from '@domain/shared/geometry';
import { SECOND } from '@domain/shared/time';
import { parseDocument } from '../core/documents';
import type { Services } from '../core/services';
import type { DriverClaim } from './claims';
import { scanDrivers, type DriverScan } from './driverScan';
import { driverLockRef } from './locks';
import { isFresh } from './positions';
import { findRoute } from './routing';
import { getScheduleRef, listOtherCommitments } from './schedules';
import { parseUsableVehicle } from './vehicles';

/** Once this many drivers have proved too far by route, their neighbours are not routed. */
const FAR_SIDE = { driverCount: 20, neighbourM: 1000 };
const MAX_BATCH_SIZE = 32;

/** A ride, booked or only quoted, that needs a driver. */
export type Demand = Pick<
  Ride,
  'serviceCode' | 'pickup' | 'dropoff' | 'scheduledFor' | 'estDurationS' | 'passengers' | 'needs'
>;

export interface Candidate {
  status: DriverStatus;
  toPickupS: number;
}

export interface SearchOptions {
  excludedDriverIds: readonly string[];
  /** Given by a search that will make an offer. It ends up on the driver found. */
  claim?: DriverClaim;
}

function listNearestFirst(
  demand: Demand,
  { statuses, radiusM }: DriverScan,
  now: number,
): DriverStatus[] {
  return statuses
    .filter(status => status.online && !status.visibleToRider && isFresh(status, now))
    .filter(status => status.serviceCode === demand.serviceCode)
    .map(status => ({ status, toPickupM: distanceM(status, demand.pickup) }))
    .filter(({ toPickupM }) => Math.round(toPickupM) <= radiusM)
    .sort((a, b) => a.toPickupM - b.toPickupM)
    .map(({ status }) => status);
}

/** Those with a short enough route, in batches that grow, since the first driver is usually free. */
function* batchReachableDrivers(
  services: Services,
  { serviceCode, pickup }: Demand,
  nearestFirst: DriverStatus[],
  { excludedDriverIds, claim }: SearchOptions,
): Generator<Candidate[], undefined> {
  const farSide: Point[] = [];
  let batch: Candidate[] = [];
  let batchSize = 1;
  for (const status of nearestFirst) {
    const { driverId } = status;
    if (excludedDriverIds.includes(driverId) || claim?.isClaimedByOther(driverId)) continue;
    const isCrowded = farSide.length >= FAR_SIDE.driverCount;
    if (isCrowded && farSide.some(far => distanceM(far, status) < FAR_SIDE.neighbourM)) continue;

    const route = findRoute(services, serviceCode, status, pickup);
    if (!route || route.distanceM > MAX_APPROACH_M) {
      farSide.push(status);
      continue;
    }
    if (batch.length === 0) claim?.tryAcquire(driverId);
    batch.push({ status, toPickupS: Math.round(route.durationS) });
    if (batch.length === batchSize) {
      yield batch;
      [batch, batchSize] = [[], Math.min(batchSize * 4, MAX_BATCH_SIZE)];
    }
  }
  if (batch.length > 0) yield batch;
}

function listDriverRefs(db: Firestore, { driverId, vehicleId }: DriverStatus): DocumentReference[] {
  return [
    driverLockRef(db, driverId),
    db.doc(`driverProfiles/${driverId}`),
    db.doc(`vehicles/${vehicleId}`),
    getScheduleRef(db, driverId),
  ];
}

function isEligible(
  services: Services,
  demand: Demand,
  { status, toPickupS }: Candidate,
  documentsByPath: Map<string, DocumentSnapshot>,
  bookingId: string | undefined,
): boolean {
  const [lock, profile, vehicle, schedule] = listDriverRefs(services.db, status).map(ref =>
    documentsByPath.get(ref.path),
  );
  if (lock?.exists || !parseDocument(services, driverProfileSchema, profile)?.active) return false;
  if (!parseUsableVehicle(services, vehicle, status.driverId, demand)) return false;
  const commitment = buildCommitment(demand, services.clock.now() + toPickupS * SECOND);
  return fitsSchedule(commitment, listOtherCommitments(schedule, bookingId));
}

/** For each demand's service, the nearest eligible driver in its scan. They share round trips. */
export async function selectDrivers(
  services: Services,
  searches: readonly { demand: Demand; scan: DriverScan }[],
  options: SearchOptions,
): Promise<Map<RideCode, Candidate>> {
  const { db, clock } = services;
  const { claim } = options;
  const selected = new Map<RideCode, Candidate>();
  const queues = searches.map(({ demand, scan }) => {
    const nearestFirst = listNearestFirst(demand, scan, clock.now());
    return { demand, batches: batchReachableDrivers(services, demand, nearestFirst, options) };
  });

  for (;;) {
    const entries = queues
      .filter(({ demand }) => !selected.has(demand.serviceCode))
      .flatMap(({ demand, batches }) =>
        (batches.next().value ?? []).map(candidate => ({ demand, candidate })),
      );
    if (entries.length === 0) return selected;

    const refs = entries.flatMap(({ candidate }) => listDriverRefs(db, candidate.status));
    const documents = new Map((await db.getAll(...refs)).map(each => [each.ref.path, each]));
    claim?.release();
    for (const { demand, candidate } of entries) {
      if (selected.has(demand.serviceCode)) continue;
      if (!isEligible(services, demand, candidate, documents, claim?.bookingId)) continue;
      if (claim && !claim.tryAcquire(candidate.status.driverId)) continue;
      selected.set(demand.serviceCode, candidate);
    }
  }
}

/** For each demand's service, the nearest eligible driver by straight line, in widening scans. */
export async function findNearestDrivers(
  services: Services,
  demands: readonly Demand[],
  options: SearchOptions,
): Promise<Map<RideCode, Candidate>> {
  const found = new Map<RideCode, Candidate>();
  const excludedDriverIds = [...options.excludedDriverIds];
  const scanners = demands.map(demand => ({
    demand,
    scans: scanDrivers(services, demand.serviceCode, demand.pickup),
  }));

  for (;;) {
    const unmet = scanners.filter(({ demand }) => !found.has(demand.serviceCode));
    const nextScans = await Promise.all(unmet.map(({ scans }) => scans.next()));
    const searches = unmet.flatMap(({ demand }, index) => {
      const scan = nextScans[index]?.value;
      return scan ? { demand, scan } : [];
    });
    if (searches.length === 0) return found;

    const selected = await selectDrivers(services, searches, { ...options, excludedDriverIds });
    for (const [serviceCode, candidate] of selected) found.set(serviceCode, candidate);
    for (const { demand, scan } of searches) {
      const examined = listNearestFirst(demand, scan, services.clock.now());
      excludedDriverIds.push(...examined.map(({ driverId }) => driverId));
    }
  }
}
