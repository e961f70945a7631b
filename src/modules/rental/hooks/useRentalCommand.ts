import { useQueryClient } from '@tanstack/react-query';
import type { CommandError } from '@domain/errors';
import { useCommand } from '@/services/useCommand';
import { RENTAL_QUERIES } from './useCatalogue';

type RefreshRentals = (result?: unknown, error?: CommandError | null) => Promise<void> | undefined;

/** The `onSettled` of a command after which, done or refused, the free times and prices may be old. */
export function useRefreshRentals(): RefreshRentals {
  const client = useQueryClient();
  return (_result, error) => {
    const refreshed = client.invalidateQueries({ queryKey: [RENTAL_QUERIES] });
    // What to offer instead depends on the new times, so that refusal waits for them.
    return error?.code === 'time_taken' ? refreshed : undefined;
  };
}

export const useRentalCommand: typeof useCommand = (name, options) =>
  useCommand(name, { ...options, locksInput: true, onSettled: useRefreshRentals() });
