import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CommandError } from '@domain/errors';
import type { Stop } from '@domain/shared/places';
import type { RideOption } from '@domain/ride/quote';
import { SECOND } from '@domain/shared/time';
import { useServices } from '@/services/services';
import { call } from '@/services/commands';

const PATIENCE_MS = 15 * SECOND;
/** Drivers move, so their ETAs are asked for again. */
const REFRESH_MS = 30 * SECOND;

export type Quote = UseQueryResult<RideOption[], CommandError>;

export function useQuote(pickup: Stop, dropoff: Stop, inView: boolean): Quote {
  const { firebase } = useServices();
  return useQuery({
    queryKey: ['quote', pickup, dropoff],
    queryFn: async () =>
      (await call(firebase, 'quoteRide', { pickup, dropoff }, PATIENCE_MS)).options,
    refetchInterval: ({ state }) => inView && state.data !== undefined && REFRESH_MS,
    gcTime: REFRESH_MS,
  });
}
