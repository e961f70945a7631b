import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { hasJustEnded, type Rental } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import { MAX_HOURS, overlaps, spanOf, type Span } from '@domain/rental/period';
import { HALF_HOUR, HOUR, stepsBetween } from '@domain/shared/time';
import { alreadyExists } from '../core/documents';
import type { BookingEffect, BookingRollback } from '../core/module';
import type { TransactionContext, WriteContext } from '../core/transact';

const SLOTS = 'slots';
/** Firestore's limit on the values of one `in` filter. */
const IDS_PER_QUERY = 30;

const takenSpanSchema = z.object({ vehicleId: z.string(), from: z.int(), until: z.int() });
export type TakenSpan = z.infer<typeof takenSpanSchema>;

function slotRef(db: Firestore, vehicleId: string, at: number): DocumentReference {
  return db.doc(`${SLOTS}/${vehicleId}_${at}`);
}

function slotRefs(db: Firestore, vehicleId: string, { from, until }: Span): DocumentReference[] {
  return stepsBetween(from, until, HALF_HOUR).map(at => slotRef(db, vehicleId, at));
}

export function pickupCodeRef(db: Firestore, { id, riderId }: Rental): DocumentReference {
  return db.doc(`users/${riderId}/pickupCodes/${id}`);
}

/** All the time that an open rental holds, a pending extension included. */
export function heldSpan({ scheduledFor, rentalHours, extendingTo }: Rental): Span {
  return spanOf({ start: scheduledFor, hours: extendingTo ?? rentalHours });
}

/**
 * Creates one document for each half-hour. Nothing is read, so contenders never wait on each
 * other's locks: the commit fails at once for all but the first. See `refuseIfTaken`.
 */
export function takeSlots({ db, tx }: WriteContext, rental: Rental, span: Span): void {
  const { id: bookingId, vehicleId } = rental;
  // Only the first slot carries the span, so that availability costs one read for each rental.
  slotRefs(db, vehicleId, span).forEach((slot, index) =>
    tx.create(slot, index === 0 ? { bookingId, vehicleId, ...span } : { bookingId }),
  );
}

export function dropSlots({ db, tx }: WriteContext, rental: Rental, span: Span): void {
  for (const slot of slotRefs(db, rental.vehicleId, span)) tx.delete(slot);
}

/** Gives up a rental's time and pickup code, in the one transaction that ends or abandons it. */
function freeSlots(context: WriteContext, rental: Rental): void {
  dropSlots(context, rental, heldSpan(rental));
  context.tx.delete(pickupCodeRef(context.db, rental));
}

export const freeSlotsAtEnd: BookingEffect = (context, before, after) => {
  if (before.kind === 'rental' && hasJustEnded(before, after)) freeSlots(context, before);
};

export const freeSlotsIfUnconfirmed: BookingRollback = (context, booking) => {
  if (booking.kind === 'rental' && booking.state === 'requested') freeSlots(context, booking);
};

/** For the `catch` of a transaction that takes slots. */
export function refuseIfTaken(error: unknown): never {
  throw alreadyExists(error) ? new CommandError('time_taken') : error;
}

export async function isSlotTaken(
  { db, tx }: TransactionContext,
  vehicleId: string,
  at: number,
): Promise<boolean> {
  return (await tx.get(slotRef(db, vehicleId, at))).exists;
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
    .flatMap(({ docs }) => docs.map(slot => takenSpanSchema.parse(slot.data())))
    .filter(span => overlaps(span, window));
}
