import type { Rental } from '@domain/booking/booking';
import { listingName } from '@domain/rental/names';

/** The boat or kind of bike that the rider chose, with enough to match it at a station that lacks it. */
export interface Selection {
  groupKey: string;
  name: string;
  model: string;
  seats: number;
}

export function createSelection(groupKey: string, vehicle: Rental['vehicle']): Selection {
  return { groupKey, name: listingName(vehicle), model: vehicle.model, seats: vehicle.seats };
}
