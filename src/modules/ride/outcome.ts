import { hasEnded, type Booking, type Ride } from '@domain/booking/booking';

/** Whether the rider ended the booking themselves, and so needs no news of it. */
export function isWithdrawn(booking: Booking): boolean {
  if (booking.kind === 'ride' && booking.replacement?.status === 'withdrawn') return true;
  return booking.state === 'cancelled_by_rider' && booking.cancelReason === null;
}

/** Whether the trip goes on as another booking, after this one's driver cancelled. */
export function isBeingReplaced({ replacement }: Ride): boolean {
  return replacement?.status === 'pending' || replacement?.status === 'booked';
}

export function isFailedPreorder(ride: Ride): boolean {
  if (ride.scheduledFor === null || !hasEnded(ride) || ride.state === 'completed') return false;
  return !isWithdrawn(ride) && !isBeingReplaced(ride);
}

/**
 * The search that is about to replace `cancelled`, to show until its own booking arrives. It keeps
 * the id, since the server passes a cancel of that id on to the replacement.
 */
export function previewReplacement(cancelled: Ride): Ride {
  return {
    ...cancelled,
    state: 'searching',
    replacesBookingId: cancelled.id,
    search: { startedAt: cancelled.endedAt ?? cancelled.updatedAt, askedDriverIds: [] },
    driverId: null,
    driver: null,
    vehicle: null,
    approach: null,
  };
}
