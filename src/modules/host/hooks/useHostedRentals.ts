import type { Rental } from '@domain/booking/booking';
import { getQueuedInputs, useOutbox } from '@/services/outbox';
import { applyReturn } from '../returns';
import { useHosted } from '../store';

export interface HostedRental extends Rental {
  /** The host has completed its return, and the server has not answered yet. */
  isReturnQueued: boolean;
}

/** The host's rentals with their queued returns applied. Null until they have been read once. */
export function useHostedRentals(): HostedRental[] | null {
  const rentals = useHosted(state => state.rentals);
  const entries = useOutbox(state => state.entries);
  const queuedReturns = getQueuedInputs(entries, 'takeBackRental');
  return (
    rentals &&
    rentals.map(stored => {
      const rental = queuedReturns.reduce(applyReturn, stored);
      return { ...rental, isReturnQueued: rental !== stored };
    })
  );
}
