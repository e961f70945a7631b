import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { bookingSchema, OPEN_STATES, type Booking } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import type { User } from '@domain/account/user';
import type { Caller } from '../core/subject';
import type { Work } from '../core/transact';

/** The services, or a `Work` to read inside its transaction. */
export type Source = Pick<Work, 'db'> & Partial<Pick<Work, 'tx'>>;
export type Party = 'rider' | 'driver';

type BookingOf<Kind extends Booking['kind']> = Extract<Booking, { kind: Kind }>;

export function bookingRef(db: Firestore, id: string): DocumentReference {
  return db.doc(`bookings/${id}`);
}

export function queryOpenBookingsOfDriver(db: Firestore, driverId: string): Query {
  return db
    .collection('bookings')
    .where('driverId', '==', driverId)
    .where('state', 'in', OPEN_STATES);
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

/** Read outside any transaction, so that a driver's commands do not lock their User. */
async function hasDriverRole({ db }: Source, uid: string): Promise<boolean> {
  const user = (await db.doc(`users/${uid}`).get()).data() as User | undefined;
  return user?.roles.includes('driver') ?? false;
}

/** The booking, if the caller is that party to it. A driver or host must still have the role. */
export async function ownBooking<Kind extends Booking['kind']>(
  source: Source,
  { uid }: Caller,
  party: Party,
  id: string,
  kind?: Kind,
): Promise<BookingOf<Kind>> {
  const [booking, hasRole] = await Promise.all([
    findBooking(source, id, kind),
    party === 'rider' || hasDriverRole(source, uid),
  ]);
  if (!booking) throw new CommandError('not_found');
  if (booking[`${party}Id`] !== uid || !hasRole) throw new CommandError('not_allowed');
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
