import { hasEnded } from '@domain/booking/booking';
import { lastHeardAt } from '@domain/ride/cancellation';
import type { Job } from '@domain/jobs';
import { isAtWaypoint } from '@domain/ride/stops';
import { HOUR, MINUTE, SECOND } from '@domain/shared/time';
import { transitionBooking } from '../bookings/transition';
import { findBooking, updateBooking } from '../bookings/store';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { findLastPosition, isFresh } from './positions';

export const ABANDONED_AFTER_MS = 12 * HOUR;
const LOOK_EVERY_MS = 10 * SECOND;

export function watchJob(bookingId: string): Job {
  return { kind: 'watchDriver', bookingId };
}

/**
 * Ends a ride whose driver has gone silent. It also looks out for a driver who claimed to have
 * arrived from far away, since no trigger fires on positions.
 */
export function watchDriver(
  services: Services,
  { bookingId }: Job<'watchDriver'>,
): Promise<number | void> {
  return transact(services, async context => {
    const { now } = context;
    const ride = await findBooking(context, bookingId, 'ride');
    if (!ride?.driverId || hasEnded(ride)) return;
    const position = await findLastPosition(services, ride.driverId);

    const giveUpAt = lastHeardAt(ride, position?.updatedAt ?? null, now) + ABANDONED_AFTER_MS;
    if (now >= giveUpAt) {
      transitionBooking(context, ride, 'cancelled_by_driver', 'system', {
        cancelReason: 'driver_silent',
      });
      return;
    }

    const claimsArrival = ride.state === 'arrived' || ride.state === 'in_progress';
    if (!claimsArrival || ride.reachedPickupAt !== null) return giveUpAt;
    if (!position || !isFresh(position, now)) return now + MINUTE;
    if (!isAtWaypoint(ride.pickup, position)) return now + LOOK_EVERY_MS;
    updateBooking(context, ride, { reachedPickupAt: now });
    return giveUpAt;
  });
}
