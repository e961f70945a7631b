import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { bookingSchema, type Booking } from '../../domain/booking';
import { Refusal } from '../../domain/errors';
import type { Caller } from '../core/subject';
import type { Work } from '../core/transact';

/** The services, or a `Work` to read inside its transaction. */
export type Source = Pick<Work, 'db'> & Partial<Pick<Work, 'tx'>>;
export type Party = 'rider' | 'driver';

type BookingOf<Kind extends Booking['kind']> = Extract<Booking, { kind: Kind }>;

export function bookingRef(db: Firestore, id: string): DocumentReference {
  return db.doc(`bookings/${id}`);
}

export function bookingIn(document: DocumentSnapshot | undefined): Booking | null {
  return document?.exists ? bookingSchema.parse(document.data()) : null;
}

/** Null when there is no such booking, or it is not of the kind asked for. */
export async function findBooking<Kind extends Booking['kind']>(
  { db, tx }: Source,
  id: string,
  kind?: Kind,
): Promise<BookingOf<Kind> | null> {
  const [document] = await (tx ?? db).getAll(bookingRef(db, id));
  const booking = bookingIn(document);
  return kind && booking?.kind !== kind ? null : (booking as BookingOf<Kind> | null);
}

/** The booking, if the caller is that party to it. */
export async function ownBooking<Kind extends Booking['kind']>(
  source: Source,
  { uid }: Caller,
  party: Party,
  id: string,
  kind?: Kind,
): Promise<BookingOf<Kind>> {
  const booking = await findBooking(source, id, kind);
  if (!booking) throw new Refusal('not_found');
  if (booking[`${party}Id`] !== uid) throw new Refusal('not_allowed');
  return booking;
}

/** Every change to a booking goes through here. For a change of state, see `move`. */
export function updateBooking<B extends Booking>(work: Work, booking: B, changes: Partial<B>): B {
  const written = { ...changes, updatedAt: work.now };
  const after = { ...booking, ...written };
  work.tx.update(bookingRef(work.db, booking.id), written);
  for (const subject of work.subjects) subject.afterChange?.(work, booking, after);
  return after;
}
