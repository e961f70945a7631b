import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isLiveRide, type Booking } from '@domain/booking/booking';
import { useBookings } from '@/modules/booking';

function needsAttention(booking: Booking, before: Booking | undefined): boolean {
  const wasLive = before !== undefined && isLiveRide(before);
  if (isLiveRide(booking)) return !wasLive;
  return wasLive && booking.state !== 'cancelled_by_rider';
}

/** Brings a ride to the front when it goes live or ends, and after a restart. */
export function useFollowRides(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const show = (now: Record<string, Booking>, before: Record<string, Booking>): void => {
      const ride = Object.values(now).find(each => needsAttention(each, before[each.id]));
      if (ride) navigation.navigate('LiveRide', { bookingId: ride.id }, { pop: true });
    };
    show(useBookings.getState().byId, {});
    return useBookings.subscribe((now, before) => show(now.byId, before.byId));
  }, [navigation]);
}
