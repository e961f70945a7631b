import { isDeepStrictEqual } from 'node:util';
import { bookingSchema, type Ride } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import {
  applyChange,
  MAX_CHANGE_ATTEMPTS,
  validateChange,
  type RidePlan,
} from '@domain/ride/change';
import { isDuplicateRide } from '@domain/ride/schedule';
import { requireOwnedBooking, updateBooking } from '../bookings/store';
import type { Caller } from '../core/module';
import { hashRequest } from '../core/requestHash';
import type { Services } from '../core/services';
import { addHolds } from '../payments/addHolds';
import { holdsIn, type Ledger } from '../payments/ledger';
import { priceTrip, type PricedTrip } from './pricing';
import { canKeepReservation, notifyReservationEnded } from './reservations';
import { createTripRouter, requireRoutedTrip, type Routing } from './tripRouting';

export function requireValidChange(ride: Ride, change: Partial<RidePlan>, now: number): void {
  const errorCode = validateChange(ride, applyChange(ride, change), now);
  if (errorCode) throw new CommandError(errorCode);
}

/** Starts at the pickup, so that the price does not move with the vehicle. */
export async function routeChange(
  services: Services,
  ride: Ride,
  change: Partial<RidePlan>,
): Promise<Routing> {
  const trip = { pickup: ride.pickup, ...applyChange(ride, change) };
  const routeTrip = await createTripRouter(services, trip, [ride.serviceCode]);
  return routeTrip(ride.serviceCode);
}

function hasPlan(ride: Ride, plan: RidePlan): boolean {
  return isDeepStrictEqual(applyChange(ride, {}), applyChange(ride, plan));
}

/** Refuses if the ride has ended, begun its search or passed a dropped stop since it was priced. */
function requireStillValid(ride: Ride, priced: PricedTrip, now: number): void {
  requireValidChange(ride, priced, now);
  if (applyChange(ride, priced).stops.length !== priced.stops.length) {
    throw new CommandError('request_conflict');
  }
}

/** Two pre-orders may coincide only if the rider booked one of them as another vehicle. */
async function requireNoDuplicate({ db }: Services, changed: Ride): Promise<void> {
  if (changed.state !== 'scheduled' || changed.anotherVehicle) return;
  const { docs } = await db
    .collection('bookings')
    .where('riderId', '==', changed.riderId)
    .where('state', '==', 'scheduled')
    .get();
  const hasDuplicate = docs
    .filter(({ id }) => id !== changed.id)
    .map(document => bookingSchema.parse(document.data()))
    .some(other => isDuplicateRide(changed, other) && !other.anotherVehicle);
  if (hasDuplicate) throw new CommandError('duplicate_ride');
}

/** A ride that waits for another card gets its whole hold from that card. */
function calculateShortfallOre(ride: Ride, ledger: Ledger, quoteOre: number): number {
  const heldOre = holdsIn(ledger, 'held').reduce((sum, hold) => sum + hold.amountOre, 0);
  return ride.paymentStatus === 'needs_card' ? 0 : Math.max(0, quoteOre - heldOre);
}

export async function changeRide(
  services: Services,
  caller: Caller,
  request: CommandRequest<'changeRide'>,
): Promise<TransitionResult> {
  const { bookingId, seenPriceOre } = request;
  const booked = await requireOwnedBooking(services, caller, 'rider', bookingId, 'ride');
  const routed = requireRoutedTrip(await routeChange(services, booked, request));
  const priced = priceTrip(booked.tariff, routed);
  const isRepeat = hasPlan(booked, priced);
  if (!isRepeat) requireValidChange(booked, request, services.clock.now());
  const { quoteOre } = isRepeat ? booked : priced;
  if (quoteOre !== seenPriceOre) throw new CommandError('price_changed', quoteOre);
  if (isRepeat) return { state: booked.state };
  await requireNoDuplicate(services, { ...booked, ...priced });

  await addHolds<Ride>(services, {
    bookingId,
    intent: { kind: 'change', requestHash: hashRequest(request) },
    reserve({ now }, ride, ledger) {
      if (hasPlan(ride, priced)) return null;
      // `priced` holds the fields that the request left out, as they were before another change.
      if (ride.changeCount !== booked.changeCount) throw new CommandError('request_conflict');
      requireStillValid(ride, priced, now);
      const attempts = ledger.attempts.filter(({ intent }) => intent.kind === 'change');
      if (attempts.length >= MAX_CHANGE_ATTEMPTS) throw new CommandError('too_many_changes');
      const amountOre = calculateShortfallOre(ride, ledger, quoteOre);
      return { cover: [{ purpose: 'price', amountOre }] };
    },
    async promote(context, ride) {
      requireStillValid(ride, priced, context.now);
      const keepsReservation = await canKeepReservation(context, ride, priced);
      if (!keepsReservation) notifyReservationEnded(context, ride);
      return updateBooking<Ride>(context, ride, {
        ...priced,
        changeCount: ride.changeCount + 1,
        changedAt: context.now,
        reservation: keepsReservation ? ride.reservation : null,
      });
    },
  });
  return { state: booked.state };
}
