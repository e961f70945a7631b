import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Booking } from '@domain/booking/booking';
import { useBookings } from '@/modules/booking';
import { findRideToShow } from './rideToShow';

/** Brings a ride to the front when it goes live or ends, and after a restart. */
export function useFollowRides(): void {
  const navigation = useNavigation();
  useEffect(() => {
    function showRide(ride: Booking | undefined): void {
      if (ride) navigation.navigate('LiveRide', { bookingId: ride.id }, { pop: true });
    }
    showRide(findRideToShow({}, useBookings.getState().byId));
    return useBookings.subscribe((after, before) =>
      showRide(findRideToShow(before.byId, after.byId)),
    );
  }, [navigation]);
}
