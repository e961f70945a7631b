import { isDeepStrictEqual } from 'node:util';
import type { Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { MAX_WRONG_CODES, pickupCodeSchema } from '@domain/rental/booking';
import { calculateDepositOre } from '@domain/rental/deposit';
import { calculateReturnFare, chargeableLateHours, handOverFrom } from '@domain/rental/terms';
import { listVehicleIds, sharesVehicle } from '@domain/rental/vehicles';
import { transitionBooking } from '../bookings/transition';
import { requireOwnedBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact, type TransactionContext } from '../core/transact';
import { listReservations, pickupCodeRef } from './slots';
import { listStationRentals } from './store';

async function checkReady(context: TransactionContext, rental: Rental): Promise<void> {
  const { endsAt } = rental;
  if (rental.state !== 'confirmed' || context.now >= endsAt) throw new CommandError('wrong_state');
  if (context.now < handOverFrom(rental)) throw new CommandError('too_early_to_hand_over');
  if (rental.paymentStatus === 'needs_card') throw new CommandError('renter_needs_card');
  if (rental.isWithdrawn) throw new CommandError('vehicle_inactive');

  const untilEnd = { from: context.now, until: endsAt };
  const reservations = await listReservations(context, listVehicleIds(rental), untilEnd);
  // Read without locks: the slots above already exclude a concurrent hand-over of these vehicles.
  const out = await listStationRentals({ db: context.db }, rental.stationId, 'active');
  const isAnothersTime = reservations.some(({ bookingId }) => bookingId !== rental.id);
  if (isAnothersTime || out.some(other => sharesVehicle(other, rental))) {
    throw new CommandError('vehicle_out');
  }
}

/** Counts a wrong try. */
async function codeMatches(
  { db, tx }: TransactionContext,
  rental: Rental,
  typed: string,
): Promise<boolean> {
  const ref = pickupCodeRef(db, rental);
  const { code, wrongTries } = pickupCodeSchema.parse((await tx.get(ref)).data());
  if (wrongTries >= MAX_WRONG_CODES) throw new CommandError('code_locked');
  if (typed !== code) tx.update(ref, { wrongTries: wrongTries + 1 });
  return typed === code;
}

export async function handOverRental(
  services: Services,
  caller: Caller,
  { bookingId, proof, licenceChecked }: CommandRequest<'handOverRental'>,
): Promise<TransitionResult> {
  const handedOver = await transact(services, async context => {
    const rental = await requireOwnedBooking(context, caller, 'driver', bookingId, 'rental');
    const checked = 'code' in proof ? 'code' : 'id';
    if (rental.state !== 'active') await checkReady(context, rental);
    else if (rental.handOver?.checked !== checked) throw new CommandError('request_conflict');
    if (rental.declaration && !licenceChecked) throw new CommandError('licence_unchecked');
    // Refusing in here would roll back the count of wrong tries.
    if ('code' in proof && !(await codeMatches(context, rental, proof.code))) return null;
    return transitionBooking(context, rental, 'active', 'driver', {
      handOver: { at: context.now, checked },
      delay: null,
    });
  });
  if (!handedOver) throw new CommandError('wrong_code');
  return { state: handedOver.state };
}

/** The host's device states the time, which must lie between the hand-over and now. */
function clampReturnTime({ handOver }: Rental, returnedAt: number, now: number): number {
  return Math.min(Math.max(returnedAt, handOver?.at ?? 0), now);
}

export function takeBackRental(
  services: Services,
  caller: Caller,
  request: CommandRequest<'takeBackRental'>,
): Promise<TransitionResult> {
  const { bookingId, lateHours, depositKept } = request;
  return transact(services, async context => {
    const rental = await requireOwnedBooking(context, caller, 'driver', bookingId, 'rental');
    const depositKeptOre = depositKept?.amountOre ?? 0;
    const { totalOre, lines } = calculateReturnFare(rental, request);
    if (rental.state === 'completed') {
      const isRepeat =
        totalOre === rental.finalOre && isDeepStrictEqual(depositKept, rental.depositKept);
      if (!isRepeat) throw new CommandError('request_conflict', rental.finalOre ?? 0);
      return { state: rental.state };
    }

    const returnedAt = clampReturnTime(rental, request.returnedAt ?? context.now, context.now);
    if (lateHours > chargeableLateHours(rental, returnedAt)) {
      throw new CommandError('late_hours_too_many');
    }
    if (depositKeptOre > calculateDepositOre(rental)) throw new CommandError('deposit_exceeded');
    const changes = { fareLines: lines, depositKept, returnedAt };
    return { state: transitionBooking(context, rental, 'completed', 'driver', changes).state };
  });
}
