import { useEffect } from 'react';
import { z } from 'zod';
import { bookingSchema, hasEnded, type Booking } from '@domain/booking/booking';
import { useServices } from '@/services/services';
import { listenToBooking, listenToOpenBookings } from './queries';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { useConnection } from '@/services/connectionStore';
import { createPersistedStore } from '@/services/persistedStore';

/** The rider's open and unpaid bookings, and those that ended or were opened since the app started. */
export const useBookings = createPersistedStore(
  'bookings',
  { version: 1, schema: z.object({ byId: z.record(z.string(), bookingSchema) }) },
  { byId: {} },
);

function keyed(bookings: readonly Booking[]): Record<string, Booking> {
  return Object.fromEntries(bookings.map(booking => [booking.id, booking]));
}

export function rememberBookings(bookings: readonly Booking[]): void {
  useBookings.setState(({ byId }) => ({ byId: { ...byId, ...keyed(bookings) } }));
}

function isOpen(booking: Booking): boolean {
  return !hasEnded(booking) || booking.paymentStatus === 'due';
}

function knownOpen(): Booking[] {
  return Object.values(useBookings.getState().byId).filter(isOpen);
}

function followOne(firebase: FirebaseClient, bookingId: string): Unsubscribe {
  return listenToBooking(firebase, bookingId, {
    onData: booking => booking && rememberBookings([booking]),
  });
}

/** The standing listener. A booking that drops out of it is followed on, to learn how it ended. */
export function followBookings(firebase: FirebaseClient, riderId: string): Unsubscribe {
  useBookings.setState({ byId: keyed(knownOpen()) });
  const ended = new Map<string, Unsubscribe>();
  const stop = listenToOpenBookings(firebase, riderId, {
    onData: bookings => {
      const open = keyed(bookings);
      for (const { id } of knownOpen()) {
        if (!open[id] && !ended.has(id)) ended.set(id, followOne(firebase, id));
      }
      rememberBookings(bookings);
    },
    onLink: listening => useConnection.setState({ listening }),
  });
  return () => {
    [stop, ...ended.values()].forEach(each => each());
    useConnection.setState({ listening: true });
  };
}

/** One of the rider's bookings, kept up to date. Undefined until it has loaded. */
export function useBooking(bookingId: string): Booking | undefined {
  const { firebase } = useServices();
  const booking = useBookings(state => state.byId[bookingId]);
  const followed = booking !== undefined && isOpen(booking);
  useEffect(
    () => (followed ? undefined : followOne(firebase, bookingId)),
    [firebase, bookingId, followed],
  );
  return booking;
}
