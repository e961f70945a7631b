import type { BookingState } from '../booking/booking';
import type { ServiceCode } from '../booking/fleet';

export const PAST_JOBS_PER_PAGE = 20;

/** An ended booking as its driver or host may see it: no rider's name, number or address. */
export type PastJob = {
  bookingId: string;
  serviceCode: ServiceCode;
  state: BookingState;
  endedAt: number;
  /** What the booking came to, a cancellation fee included. */
  amountOre: number;
} & (
  | { kind: 'ride'; pickupDistrict: string; dropoffDistrict: string }
  | { kind: 'rental'; stationName: string; vehicleModel: string }
  /** The rider has deleted their account. */
  | { kind: 'anonymous' }
);
