import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { hasJustEnded } from '@domain/booking/booking';
import { vehicleSchema } from '@domain/booking/fleet';
import { POSITION_FRESH_MS } from '@domain/ride/dispatch';
import { driverStatusSchema, type DriverStatus } from '@domain/ride/driverStatus';
import { parseDocument } from '../core/documents';
import type { BookingEffect } from '../core/module';
import type { Reader } from '../fleet/fleet';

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
