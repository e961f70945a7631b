import { hasEnded, type Rental } from '@domain/booking/booking';
import { useBookings } from '@/modules/booking';

/** The rider's rentals that have not ended, in order of start. */
export function useOpenRentals(): Rental[] {
  return Object.values(useBookings(state => state.byId))
    .filter(booking => booking.kind === 'rental')
    .filter(rental => !hasEnded(rental))
    .sort((a, b) => a.scheduledFor - b.scheduledFor);
}
