import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { hasEnded, type Booking } from '@domain/booking/booking';
import { bookingIn, bookingRef, updateBooking, type Source } from '../bookings/store';
import type { Work } from '../core/transact';
import { ledgerSchema, type Bill, type Ledger } from './ledger';
import { standing } from './settlement';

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
  return { bookingId: id, riderId, attempts: [], renewAt: null, waived: false };
}

export async function readRecords({ db, tx }: Source, id: string): Promise<Records> {
  const [bookingDocument, ledgerDocument] = await (tx ?? db).getAll(
    bookingRef(db, id),
    ledgerRef(db, id),
  );
  const booking = bookingIn(bookingDocument);
  return { booking, ledger: ledgerIn(ledgerDocument, booking ?? { id, riderId: '' }) };
}

export async function findBill(source: Source, id: string): Promise<Bill | null> {
  const { booking, ledger } = await readRecords(source, id);
  return booking && { booking, ledger };
}

/** Writes the ledger, and shows on an ended booking where its payment now stands. */
export function saveLedger(work: Work, { booking, ledger }: Records): void {
  work.tx.set(ledgerRef(work.db, ledger.bookingId), ledger);
  if (!booking || !hasEnded(booking)) return;
  const { paymentStatus, dueOre } = standing({ booking, ledger });
  if (paymentStatus !== booking.paymentStatus || dueOre !== booking.dueOre) {
    updateBooking(work, booking, { paymentStatus, dueOre });
  }
}
