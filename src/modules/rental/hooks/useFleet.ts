import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RentalCode } from '@domain/booking/fleet';
import type { Listing } from '@domain/rental/availability';
import { MINUTE, SECOND } from '@domain/shared/time';
import { useServices } from '@/services/services';
import { call } from '@/services/commands';
import { RENTAL_QUERIES } from './useCatalogue';

/**
 * A station's vehicles of one kind, with the times taken around `day`. One call serves all kinds.
 * The time of the rider's rental `bookingId` does not count as taken.
 */
export function useFleet(
  stationId: string | undefined,
  serviceCode: RentalCode | undefined,
  day: string,
  bookingId?: string,
): UseQueryResult<Listing[]> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [RENTAL_QUERIES, 'availability', stationId, day, bookingId],
    queryFn: stationId
      ? () =>
          call(firebase, 'rentalAvailability', { stationId, day, ...(bookingId && { bookingId }) })
      : skipToken,
    select: ({ vehicles }) => vehicles.filter(vehicle => vehicle.serviceCode === serviceCode),
    // A cached conflict would refuse a change that is now possible.
    staleTime: bookingId ? 0 : 20 * SECOND,
    refetchInterval: MINUTE,
    subscribed: useIsFocused(),
  });
}
