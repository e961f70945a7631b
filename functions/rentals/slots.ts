import {
  GrpcStatus,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Rental } from '../../domain/booking';
import { Refusal } from '../../domain/errors';
import { MAX_HOURS, overlaps, type Span } from '../../domain/rental/period';
import { HALF_HOUR, HOUR, stepsBetween } from '../../domain/time';

const SLOTS = 'slots';
/** Firestore's limit on the values of one `in` filter. */
const IDS_PER_QUERY = 30;

export interface TakenSpan extends Span {
  vehicleId: string;
}

function slotRefs(db: Firestore, vehicleId: string, { from, until }: Span): DocumentReference[] {
  return stepsBetween(from, until, HALF_HOUR).map(at => db.doc(`${SLOTS}/${vehicleId}_${at}`));
}

export function pickupCodeRef(db: Firestore, { id, riderId }: Rental): DocumentReference {
  return db.doc(`users/${riderId}/pickupCodes/${id}`);
}

/** All the time that an open rental holds, a pending extension included. */
export function heldSpan({ scheduledFor, endsAt, extension }: Rental): Span {
  return { from: scheduledFor, until: endsAt + (extension?.hours ?? 0) * HOUR };
}

/**
 * Creates one document for each half-hour. Nothing is read, so contenders never wait on each
 * other's locks: the commit fails at once for all but the first. See `refuseIfTaken`.
 */
export function takeSlots(tx: Transaction, db: Firestore, rental: Rental, span: Span): void {
  const { id: bookingId, vehicleId } = rental;
  // Only the first slot carries the span, so that availability costs one read for each rental.
  slotRefs(db, vehicleId, span).forEach((slot, index) =>
    tx.create(slot, index === 0 ? { bookingId, vehicleId, ...span } : { bookingId }),
  );
}

export function dropSlots(tx: Transaction, db: Firestore, rental: Rental, span: Span): void {
  for (const slot of slotRefs(db, rental.vehicleId, span)) tx.delete(slot);
}

/** Gives up a rental's time and pickup code, in the one transaction that ends or abandons it. */
export function freeSlots(tx: Transaction, db: Firestore, rental: Rental): void {
  dropSlots(tx, db, rental, heldSpan(rental));
  tx.delete(pickupCodeRef(db, rental));
}

/** For the `catch` of a transaction that takes slots. */
export function refuseIfTaken(error: unknown): never {
  const taken =
    error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
  throw taken ? new Refusal('time_taken') : error;
}

export async function takenSpans(
  db: Firestore,
  vehicleIds: readonly string[],
  window: Span,
): Promise<TakenSpan[]> {
  const answers = await Promise.all(
    stepsBetween(0, vehicleIds.length, IDS_PER_QUERY).map(first =>
      db
        .collection(SLOTS)
        .where('vehicleId', 'in', vehicleIds.slice(first, first + IDS_PER_QUERY))
        .where('from', '>', window.from - MAX_HOURS * HOUR)
        .where('from', '<', window.until)
        .get(),
    ),
  );
  return answers
    .flatMap(({ docs }) => docs.map(slot => slot.data() as TakenSpan))
    .filter(span => overlaps(span, window));
}
