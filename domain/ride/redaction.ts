import type { Ride } from '../booking/booking';
import { DAY } from '../shared/time';

export const DRIVEN_PATH_RETENTION_MS = 30 * DAY;

/** The changes that remove what an ended ride says of its drivers: who was asked, and from where. */
export function buildRideRedaction({ approach, search }: Ride): Partial<Ride> {
  return {
    approach: approach && { ...approach, path: '' },
    search: search && { ...search, askedDriverIds: [], offer: null },
    reservation: null,
    cancelledDriverIds: [],
  };
}
