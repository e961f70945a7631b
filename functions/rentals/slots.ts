import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { hasJustEnded, type Rental } from '@domain/booking/booking';
import { getHeldSpan, MAX_HOURS, overlaps, type Span } from '@domain/rental/period';
import type { Reservation } from '@domain/rental/pool';
import { listVehicleIds } from '@domain/rental/vehicles';
import { HALF_HOUR, HOUR, stepsBetween } from '@domain/shared/time';
import type { BookingEffect, BookingRollback } from '../core/module';
import type { Source, WriteContext } from '../core/transact';
import { readByVehicle } from './store';

const SLOTS = 'slots';

/** The first slot of a rental on a vehicle. Format version 1 also began one at each extension. */
const firstSlotSchema = z.object({
  bookingId: z.string(),
  vehicleId: z.string(),
  from: z.int(),
  until: z.int(),
});

export function pickupCodeRef(db: Firestore, { id, riderId }: Rental): DocumentReference {
  return db.doc(`users/${riderId}/pickupCodes/${id}`);
}

/**
 * The slot documents of `rentals` by id, one for each vehicle and half-hour. Only a vehicle's first
 * carries the span, so that availability costs one read for it.
 */
function buildSlots(rentals: readonly Rental[]): Map<string, Partial<Reservation>> {
  const slots = new Map<string, Partial<Reservation>>();
  for (const rental of rentals) {
    const { from, until } = getHeldSpan(rental);
    for (const vehicleId of listVehicleIds(rental)) {
      for (const at of stepsBetween(from, until, HALF_HOUR)) {
        const span = at === from ? { vehicleId, from, until } : {};
        slots.set(`${vehicleId}_${at}`, { bookingId: rental.id, ...span });
      }
    }
  }
  return slots;
}

/** Exchanges the slots of `before` for those of `after`. The commit fails if a gained slot is taken. */
export function replaceSlots(
  { db, tx }: WriteContext,
  before: readonly Rental[],
  after: readonly Rental[],
): void {
  const [held, needed] = [buildSlots(before), buildSlots(after)];
  const slots = db.collection(SLOTS);
  for (const id of held.keys()) {
    if (!needed.has(id)) tx.delete(slots.doc(id));
  }
  for (const [id, slot] of needed) {
    if (held.has(id)) tx.set(slots.doc(id), slot);
    else tx.create(slots.doc(id), slot);
  }
}

/** Gives up a rental's time and pickup code, in the one transaction that ends or abandons it. */
function freeSlots(context: WriteContext, rental: Rental): void {
  replaceSlots(context, [rental], []);
  context.tx.delete(pickupCodeRef(context.db, rental));
}

export const freeSlotsAtEnd: BookingEffect = (context, before, after) => {
  if (before.kind === 'rental' && hasJustEnded(before, after)) freeSlots(context, before);
};

export const freeSlotsIfUnconfirmed: BookingRollback = (context, booking) => {
  if (booking.kind === 'rental' && booking.state === 'requested') freeSlots(context, booking);
};

/** What open rentals hold of `vehicleIds` during `window`. */
export async function listReservations(
  source: Source,
  vehicleIds: readonly string[],
  window: Span,
): Promise<Reservation[]> {
  const query = source.db
    .collection(SLOTS)
    .where('from', '>', window.from - MAX_HOURS * HOUR)
    .where('from', '<', window.until);
  const reservations = new Map<string, Reservation>();
  // A vehicle's slots arrive in order of `from`, so an extension follows the span that it continues.
  for (const document of await readByVehicle(source, query, vehicleIds)) {
    const slot = firstSlotSchema.parse(document.data());
    const key = `${slot.bookingId}/${slot.vehicleId}`;
    reservations.set(key, { ...slot, from: reservations.get(key)?.from ?? slot.from });
  }
  return [...reservations.values()].filter(reservation => overlaps(reservation, window));
}
