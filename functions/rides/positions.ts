import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { hasJustEnded } from '@domain/booking/booking';
import { vehicleSchema, type RideCode } from '@domain/booking/fleet';
import { POSITION_FRESH_MS } from '@domain/ride/dispatch';
import { driverStatusSchema, type DriverStatus } from '@domain/ride/driverStatus';
import { DEGREE_M, shifted, type Point } from '@domain/shared/geometry';
import { parseDocument, parseDocuments } from '../core/documents';
import type { BookingEffect } from '../core/module';
import type { Services } from '../core/services';
import type { Reader } from '../fleet/fleet';

/** A square with more drivers than this is not read whole, but shrunk to hold about `targetCount`. */
const SCAN = { maxCount: 12, targetCount: 8 };

export interface DriverScan {
  /** Every online driver within this distance of the centre is in `statuses`. */
  radiusM: number;
  statuses: DriverStatus[];
}

function getStatusRef(db: Firestore, driverId: string): DocumentReference {
  return db.doc(`driverStatus/${driverId}`);
}

export function isFresh({ updatedAt }: DriverStatus, now: number): boolean {
  return Math.abs(now - updatedAt) < POSITION_FRESH_MS;
}

/** Never read in a transaction, whose lock would hold up the driver's next position. */
export async function findLastPosition(
  reader: Reader,
  driverId: string | null,
): Promise<DriverStatus | null> {
  if (!driverId) return null;
  const document = await getStatusRef(reader.db, driverId).get();
  const hasPosition = document.get('lat') !== undefined;
  return hasPosition ? parseDocument(reader, driverStatusSchema, document) : null;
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

/**
 * Reads the online drivers within `maxRadiusM` of `centre` or, where they are dense, within a
 * smaller radius of at least `minRadiusM`. So the reads do not grow with the fleet.
 */
export async function scanDrivers(
  services: Services,
  serviceCodes: readonly RideCode[],
  centre: Point,
  { minRadiusM, maxRadiusM }: { minRadiusM: number; maxRadiusM: number },
): Promise<DriverScan> {
  const online = services.db
    .collection('driverStatus')
    .where('online', '==', true)
    .where('serviceCode', 'in', serviceCodes);
  const readStatuses = async (query: Query): Promise<DriverStatus[]> =>
    parseDocuments(services, driverStatusSchema, await query.get());

  const sample = await readStatuses(
    restrictToSquare(online, centre, maxRadiusM).limit(SCAN.maxCount),
  );
  const northernmost = sample[SCAN.maxCount - 1];
  if (!northernmost) return { radiusM: maxRadiusM, statuses: sample };

  // The sample fills a strip along the square's southern edge, whose area gives the density.
  const stripHeightM = Math.max(0, maxRadiusM + (northernmost.lat - centre.lat) * DEGREE_M);
  const areaPerDriverM2 = (stripHeightM * 2 * maxRadiusM) / SCAN.maxCount;
  const targetRadiusM = Math.sqrt(SCAN.targetCount * areaPerDriverM2) / 2;
  const radiusM = Math.min(Math.max(targetRadiusM, minRadiusM), maxRadiusM);
  return { radiusM, statuses: await readStatuses(restrictToSquare(online, centre, radiusM)) };
}

/** Lets the rider read the driver's position from the acceptance until the ride ends. */
export const updatePositionAccess: BookingEffect = ({ db, tx }, before, after) => {
  if (after.kind !== 'ride' || !after.driverId) return;
  const statusRef = getStatusRef(db, after.driverId);
  if (hasJustEnded(before, after)) {
    tx.set(statusRef, { visibleToRider: FieldValue.delete() }, { merge: true });
  } else if (!before.driverId) {
    tx.set(statusRef, { visibleToRider: after.riderId }, { merge: true });
  }
};

/**
 * Deletes any status that names a vehicle which is no longer its driver's. The rules look the
 * vehicle up only when a driver goes online with it, which the next position then has to do.
 */
export async function revokeVehicleStatuses({ db }: Reader, vehicleId: string): Promise<void> {
  const [vehicleDocument, { docs }] = await Promise.all([
    db.doc(`vehicles/${vehicleId}`).get(),
    db.collection('driverStatus').where('vehicleId', '==', vehicleId).get(),
  ]);
  const assignmentSchema = vehicleSchema.pick({ driverId: true, serviceCode: true });
  const assignment = assignmentSchema.safeParse(vehicleDocument.data()).data;
  const revoked = docs.filter(document => {
    const { driverId, serviceCode } = assignmentSchema.parse(document.data());
    return driverId !== assignment?.driverId || serviceCode !== assignment.serviceCode;
  });
  await Promise.all(revoked.map(({ ref }) => ref.delete()));
}
