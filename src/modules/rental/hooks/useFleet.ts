import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RentalCode } from '@domain/booking/fleet';
import type { Listing } from '@domain/rental/availability';
import { MINUTE, SECOND } from '@domain/shared/time';
import { useServices } from '@/services/services';
import { call } from '@/services/commands';
import { RENTAL_QUERIES } from './useCatalogue';

/** A station's vehicles of one kind, with the times taken around `day`. One call serves all kinds. */
export function useFleet(
  stationId: string | undefined,
  serviceCode: RentalCode | undefined,
  day: string,
  { staleTime = 20 * SECOND }: { staleTime?: number } = {},
): UseQueryResult<Listing[]> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [RENTAL_QUERIES, 'availability', stationId, day],
    queryFn: stationId ? () => call(firebase, 'rentalAvailability', { stationId, day }) : skipToken,
    select: ({ vehicles }) => vehicles.filter(vehicle => vehicle.serviceCode === serviceCode),
    staleTime,
    refetchInterval: MINUTE,
    subscribed: useIsFocused(),
  });
}
