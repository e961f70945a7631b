import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { hasEnded, type Booking } from '@domain/booking/booking';
import { parseBooking, bookingRef, updateBooking } from '../bookings/store';
import type { Source, WriteContext } from '../core/transact';
import { ledgerSchema, type Bill, type Ledger } from './ledger';
import { getPaymentStatus } from './settlement';

/** A bill whose booking may have been abandoned or deleted. */
export interface Records {
  booking: Booking | null;
  ledger: Ledger;
}

export function ledgerRef(db: Firestore, bookingId: string): DocumentReference {
  return db.doc(`ledgers/${bookingId}`);
}

/** The stored ledger, or an empty one for that booking. */
export function ledgerIn(
  document: DocumentSnapshot | undefined,
  { id, riderId }: Pick<Booking, 'id' | 'riderId'>,
): Ledger {
  if (document?.exists) return ledgerSchema.parse(document.data());
  return { bookingId: id, riderId, requestHash: null, attempts: [], renewAt: null, waived: false };
}

export async function readRecords({ db, tx }: Source, id: string): Promise<Records> {
  const [bookingDocument, ledgerDocument] = await (tx ?? db).getAll(
    bookingRef(db, id),
    ledgerRef(db, id),
  );
  const booking = parseBooking(bookingDocument);
  return { booking, ledger: ledgerIn(ledgerDocument, booking ?? { id, riderId: '' }) };
}

export async function findBill(source: Source, id: string): Promise<Bill | null> {
  const { booking, ledger } = await readRecords(source, id);
  return booking && { booking, ledger };
}

/** Writes the ledger, and shows on an ended booking where its payment now stands. */
export function saveLedger(context: WriteContext, { booking, ledger }: Records): void {
  context.tx.set(ledgerRef(context.db, ledger.bookingId), ledger);
  if (!booking || !hasEnded(booking)) return;
  const { paymentStatus, dueOre } = getPaymentStatus({ booking, ledger });
  if (paymentStatus !== booking.paymentStatus || dueOre !== booking.dueOre) {
    updateBooking(context, booking, { paymentStatus, dueOre });
  }
}
