import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { HostedVehicle } from '@domain/rental/blocks';
import { RENTAL_QUERIES } from '@/modules/rental';
import { call } from '@/services/commands';
import { useServices } from '@/services/services';

export function useHostedVehicles(): UseQueryResult<HostedVehicle[]> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [RENTAL_QUERIES, 'hostedVehicles'],
    queryFn: async () => (await call(firebase, 'listHostedVehicles', {})).vehicles,
  });
}
