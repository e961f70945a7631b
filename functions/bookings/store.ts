import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { bookingSchema, OPEN_STATES, type Booking, type Party } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import type { Caller } from '../core/module';
import type { Source, WriteContext } from '../core/transact';
import { findUser } from '../users/users';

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

export function parseBooking(document: DocumentSnapshot | undefined): Booking | null {
  return document?.exists ? bookingSchema.parse(document.data()) : null;
}

/** Null when there is no such booking, or it is not of the kind asked for. */
export async function findBooking<Kind extends Booking['kind']>(
  { db, tx }: Source,
  id: string,
  kind?: Kind,
): Promise<BookingOf<Kind> | null> {
  const [document] = await (tx ?? db).getAll(bookingRef(db, id));
  const booking = parseBooking(document);
  return kind && booking?.kind !== kind ? null : (booking as BookingOf<Kind> | null);
}

/** Read outside any transaction, so that a driver's commands do not lock their User. */
export async function hasDriverRole({ db }: Source, uid: string): Promise<boolean> {
  const user = await findUser({ db }, uid);
  return user?.roles.includes('driver') ?? false;
}

/** The booking, if the caller is that party to it. A driver or host must still have the role. */
export async function requireOwnedBooking<Kind extends Booking['kind']>(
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

/** Every change to a booking goes through here. For a change of state, see `transitionBooking`. */
export function updateBooking<B extends Booking>(
  context: WriteContext,
  booking: B,
  changes: Partial<B>,
): B {
  const written = { ...changes, updatedAt: context.now };
  const after = { ...booking, ...written };
  context.tx.update(bookingRef(context.db, booking.id), written);
  for (const applyEffect of context.registry.effects) applyEffect(context, booking, after);
  return after;
}
