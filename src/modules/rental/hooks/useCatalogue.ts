import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE } from '@domain/shared/time';
import { useServices } from '@/services/services';
import { readCatalogue, type Catalogue } from '../queries';

/** The start of every rental query's key. */
export const RENTAL_QUERIES = 'rentals';

export function useCatalogue({
  staleTime = 5 * MINUTE,
}: { staleTime?: number } = {}): UseQueryResult<Catalogue> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [RENTAL_QUERIES, 'catalogue'],
    queryFn: () => readCatalogue(firebase),
    staleTime,
  });
}
