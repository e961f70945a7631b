import { z } from 'zod';
import type { Ride } from '../booking/booking';
import type { RideCode } from '../booking/fleet';
import { distanceM, pointSchema } from '../shared/geometry';
import { HOUR, MINUTE, SECOND } from '../shared/time';
import type { TravelParty } from './party';
import { SEARCH_LEAD_MS } from './schedule';

/** How far from a driver the listed pre-orders start. */
export const PREORDER_RADIUS_M = 30_000;
export const MAX_LISTED_PREORDERS = 30;
export const MAX_RESERVATIONS = 20;
export const REMINDER_LEAD_MS = HOUR;
/** A reservation lapses unless its driver is online this long before the booked time. */
export const ONLINE_LEAD_MS = 30 * MINUTE;
export const UNRESERVED_ALERT_LEAD_MS = 12 * HOUR;
/** In a straight line, from one ride's dropoff to the next one's pickup. */
const TRANSFER_SPEED_M_PER_S = 10;

/** A scheduled ride as a driver sees it before the offer: no name, note or address. */
export interface Preorder extends TravelParty {
  bookingId: string;
  serviceCode: RideCode;
  scheduledFor: number;
  pickupDistrict: string;
  dropoffDistrict: string;
  stopCount: number;
  distanceM: number;
  durationS: number;
  fareOre: number;
  /** The driver's vehicles that can take it, or the one that it is reserved with. */
  vehicleIds: string[];
}

/** When and where a ride occupies its driver. */
export const commitmentSchema = z.object({
  startsAt: z.number(),
  endsAt: z.number(),
  pickup: pointSchema,
  dropoff: pointSchema,
});
export type Commitment = z.infer<typeof commitmentSchema>;

/** The commitment of a driver who can be at the pickup at `earliestStartAt`. */
export function buildCommitment(
  ride: Pick<Ride, 'scheduledFor' | 'estDurationS'> & Pick<Commitment, 'pickup' | 'dropoff'>,
  earliestStartAt = 0,
): Commitment {
  const startsAt = Math.max(ride.scheduledFor ?? 0, earliestStartAt);
  const endsAt = startsAt + ride.estDurationS * SECOND;
  // Parsing drops the addresses.
  return commitmentSchema.parse({ ...ride, startsAt, endsAt });
}

/** Whether the driver is free when the search for `next` starts, and can be at its pickup in time. */
function canPrecede(first: Commitment, next: Commitment): boolean {
  const transferMs = (distanceM(first.dropoff, next.pickup) / TRANSFER_SPEED_M_PER_S) * SECOND;
  return first.endsAt + Math.max(transferMs, SEARCH_LEAD_MS) <= next.startsAt;
}

/** Whether one driver can keep `commitment` as well as each of `others`. */
export function fitsSchedule(commitment: Commitment, others: readonly Commitment[]): boolean {
  return others.every(other => canPrecede(commitment, other) || canPrecede(other, commitment));
}
