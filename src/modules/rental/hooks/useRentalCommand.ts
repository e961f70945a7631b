import { useQueryClient } from '@tanstack/react-query';
import { useCommand } from '@/services/useCommand';
import { RENTAL_QUERIES } from './useCatalogue';

/** A command after which, done or refused, the free times and prices on screen may be old. */
export const useRentalCommand: typeof useCommand = (name, options) => {
  const client = useQueryClient();
  return useCommand(name, {
    ...options,
    onSettled: (_result, error) => {
      const refreshed = client.invalidateQueries({ queryKey: [RENTAL_QUERIES] });
      // What to offer instead depends on the new times, so that refusal waits for them.
      return error?.code === 'time_taken' ? refreshed : undefined;
    },
  });
};
