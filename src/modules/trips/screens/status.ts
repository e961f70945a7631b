import type { Booking, BookingState } from '@domain/booking/booking';
import { isOverdue } from '@domain/rental/terms';
import type { IconName } from '@/components';
import type { Status } from '@/theme';

interface TripStatus {
  name: BookingState | 'due' | 'needs_card' | 'overdue' | 'withdrawn' | 'reserved' | 'replaced';
  status: Status;
  icon: IconName;
}

/** What the rider must act on comes before the booking's state. */
export function tripStatus(booking: Booking, now: number): TripStatus {
  const { state: name, paymentStatus } = booking;
  if (paymentStatus === 'due' || paymentStatus === 'needs_card') {
    return { name: paymentStatus, status: 'warning', icon: 'card-outline' };
  }
  if (booking.kind === 'rental' && isOverdue(booking, now)) {
    return { name: 'overdue', status: 'danger', icon: 'alarm-outline' };
  }
  if (booking.kind === 'rental' && name === 'confirmed' && booking.isWithdrawn) {
    return { name: 'withdrawn', status: 'warning', icon: 'warning-outline' };
  }
  if (booking.kind === 'ride' && name === 'scheduled' && booking.reservation) {
    return { name: 'reserved', status: 'success', icon: 'checkmark-circle-outline' };
  }
  if (booking.kind === 'ride' && booking.replacement?.status === 'booked') {
    return { name: 'replaced', status: 'neutral', icon: 'swap-horizontal' };
  }
  switch (name) {
    case 'requested':
    case 'scheduled':
    case 'searching':
      return { name, status: 'warning', icon: 'time-outline' };
    case 'confirmed':
    case 'completed':
      return { name, status: 'success', icon: 'checkmark-circle-outline' };
    case 'cancelled_by_rider':
    case 'cancelled_by_driver':
    case 'no_driver':
      return { name, status: 'danger', icon: 'close-circle-outline' };
    default:
      return { name, status: 'success', icon: 'navigate-outline' };
  }
}

/** When the trip started, or was meant to. */
export function tripTime(booking: Booking): number {
  const startedAt = booking.kind === 'ride' ? booking.startedAt : booking.handOver?.at;
  return startedAt ?? booking.scheduledFor ?? booking.createdAt;
}
