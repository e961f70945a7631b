import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { hasEnded, type Booking } from '@domain/booking/booking';
import { buildCommitment, commitmentSchema, type Commitment } from '@domain/ride/reservation';
import type { BookingEffect } from '../core/module';

/** `driverSchedules/{uid}`: the driver's reservations, by booking id. */
const scheduleSchema = z.object({
  reservations: z.record(z.string(), commitmentSchema).default({}),
});

export function getScheduleRef(db: Firestore, driverId: string): DocumentReference {
  return db.doc(`driverSchedules/${driverId}`);
}

export function parseSchedule(document: DocumentSnapshot | undefined): Map<string, Commitment> {
  return new Map(Object.entries(scheduleSchema.parse(document?.data() ?? {}).reservations));
}

/** The commitments in a schedule, other than the one for `bookingId`. */
export function listOtherCommitments(
  document: DocumentSnapshot | undefined,
  bookingId: string | undefined,
): Commitment[] {
  return [...parseSchedule(document)].flatMap(([id, other]) => (id === bookingId ? [] : other));
}

function getReservingDriverId(booking: Booking): string | undefined {
  return booking.kind === 'ride' && !hasEnded(booking) ? booking.reservation?.driverId : undefined;
}

/** Keeps the drivers' schedules equal to the reservations on open rides. */
export const syncDriverSchedule: BookingEffect = ({ db, tx }, before, after) => {
  if (before.kind !== 'ride' || after.kind !== 'ride') return;
  const writeEntry = (driverId: string, entry: Commitment | FieldValue): unknown =>
    tx.set(getScheduleRef(db, driverId), { reservations: { [after.id]: entry } }, { merge: true });

  const [previousId, currentId] = [before, after].map(getReservingDriverId);
  if (previousId && previousId !== currentId) writeEntry(previousId, FieldValue.delete());
  if (currentId && (previousId !== currentId || before.changeCount !== after.changeCount)) {
    writeEntry(currentId, buildCommitment(after));
  }
};
