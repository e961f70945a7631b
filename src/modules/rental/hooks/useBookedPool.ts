import type { UseQueryResult } from '@tanstack/react-query';
import type { Rental } from '@domain/booking/booking';
import { selectPool, type Listing } from '@domain/rental/availability';
import { ALWAYS_OPEN, type OpeningTimes } from '@domain/rental/station';
import { useCatalogue } from './useCatalogue';
import { useFleet } from './useFleet';

interface BookedPool {
  /** The rental's own time is not among their taken times. */
  vehicles: Listing[];
  station: OpeningTimes;
  /** The query that has not delivered yet, if any. */
  pendingQuery: UseQueryResult | undefined;
}

/** What a change or an extension of `rental` can use around `day`. */
export function useBookedPool(rental: Rental, day: string): BookedPool {
  const catalogue = useCatalogue();
  const fleet = useFleet(rental.stationId, rental.serviceCode, day, rental.id);
  return {
    vehicles: selectPool(fleet.data ?? [], rental),
    station: catalogue.data?.stations.find(({ id }) => id === rental.stationId) ?? ALWAYS_OPEN,
    pendingQuery: [catalogue, fleet].find(({ data }) => !data),
  };
}
