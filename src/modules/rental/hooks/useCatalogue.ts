import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE } from '../../../../domain/time';
import { useServices } from '../../../providers/services';
import { readCatalogue, type Catalogue } from '../../../services/rentals';

/** The start of every rental query's key. */
export const RENTAL_QUERIES = 'rentals';

export function useCatalogue(): UseQueryResult<Catalogue> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [RENTAL_QUERIES, 'catalogue'],
    queryFn: () => readCatalogue(firebase),
    staleTime: 5 * MINUTE,
  });
}
