import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { hasEnded, type Booking } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import { parseBooking, bookingRef, updateBooking } from '../bookings/store';
import type { Source, WriteContext } from '../core/transact';
import { ledgerSchema, listCardPayments, type Bill, type Ledger } from './ledger';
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

export async function requireBill(source: Source, id: string): Promise<Bill> {
  const bill = await findBill(source, id);
  if (!bill) throw new CommandError('not_found');
  return bill;
}

/** Writes the ledger, and shows on an ended booking where its payment stands and which card paid. */
export function saveLedger(context: WriteContext, { booking, ledger }: Records): void {
  context.tx.set(ledgerRef(context.db, ledger.bookingId), { ...ledger, updatedAt: context.now });
  if (!booking || !hasEnded(booking)) return;
  const { paymentStatus, dueOre } = getPaymentStatus({ booking, ledger });
  if (paymentStatus !== booking.paymentStatus || dueOre !== booking.dueOre) {
    const card = listCardPayments(ledger).at(-1)?.card ?? booking.card;
    updateBooking(context, booking, { paymentStatus, dueOre, card });
  }
}
