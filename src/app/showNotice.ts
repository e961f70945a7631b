import type { BookingState } from '@domain/booking/booking';
import { showToast } from '@/components';
import { navigationRef } from '@/navigation/stack';
import { useBookings } from '@/modules/booking';
import { liveJob, useDriver } from '@/modules/driver';
import type { Message } from '@/modules/notifications';

/** News of the driver would mislead once the ride has left these states. */
const TRUE_WHILE: Partial<Record<Message['event'], BookingState[]>> = {
  accepted: ['searching', 'accepted', 'driver_arriving'],
  arrived: ['accepted', 'driver_arriving', 'arrived'],
};
const TOLD_BY_LIVE_RIDE: Message['event'][] = ['accepted', 'arrived', 'cancelled', 'no_driver'];

function isOutdated({ event, bookingId }: Message): boolean {
  const booking = useBookings.getState().byId[bookingId];
  return TRUE_WHILE[event]?.every(state => state !== booking?.state) ?? false;
}

function isOnScreen({ event, bookingId }: Message): boolean {
  if (event === 'ride_changed') return liveJob(useDriver.getState())?.id === bookingId;
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return (
    route?.name === 'LiveRide' &&
    route.params.bookingId === bookingId &&
    TOLD_BY_LIVE_RIDE.includes(event)
  );
}

/** Shows a toast, unless it would cover the same news or be out of date. Answers whether it did. */
export function showNotice(message: Message): boolean {
  if (isOutdated(message) || isOnScreen(message)) return false;
  showToast(message.title, 'neutral', message.body);
  return true;
}
