import type { Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { MAX_WRONG_CODES, pickupCodeSchema } from '@domain/rental/booking';
import { chargeableLateHours, handOverFrom, rentalFare } from '@domain/rental/terms';
import { HALF_HOUR } from '@domain/shared/time';
import { transitionBooking } from '../bookings/transition';
import { requireOwnedBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact, type TransactionContext } from '../core/transact';
import { rentalsOf } from './delays';
import { isSlotTaken, pickupCodeRef } from './slots';

async function checkReady(context: TransactionContext, rental: Rental): Promise<void> {
  const { vehicleId, scheduledFor, endsAt } = rental;
  if (rental.state !== 'confirmed' || context.now >= endsAt) throw new CommandError('wrong_state');
  if (context.now < handOverFrom(rental)) throw new CommandError('too_early_to_hand_over');
  if (rental.paymentStatus === 'needs_card') throw new CommandError('renter_needs_card');
  const anothersTime =
    context.now < scheduledFor && (await isSlotTaken(context, vehicleId, scheduledFor - HALF_HOUR));
  if (anothersTime || (await rentalsOf(context, vehicleId, 'active')).length > 0) {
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
    if (rental.state === 'active') return rental;
    await checkReady(context, rental);
    if (rental.declaration && !licenceChecked) throw new CommandError('licence_unchecked');
    // Refusing in here would roll back the count of wrong tries.
    if ('code' in proof && !(await codeMatches(context, rental, proof.code))) return null;
    const checked = 'code' in proof ? 'code' : 'id';
    return transitionBooking(context, rental, 'active', 'driver', {
      handOver: { at: context.now, checked },
      delay: null,
    });
  });
  if (!handedOver) throw new CommandError('wrong_code');
  return { state: handedOver.state };
}

export function takeBackRental(
  services: Services,
  caller: Caller,
  { bookingId, lateHours, depositKept }: CommandRequest<'takeBackRental'>,
): Promise<TransitionResult> {
  return transact(services, async context => {
    const rental = await requireOwnedBooking(context, caller, 'driver', bookingId, 'rental');
    const depositKeptOre = depositKept?.amountOre ?? 0;
    if (lateHours > chargeableLateHours(rental, context.now))
      throw new CommandError('late_hours_too_many');
    if (depositKeptOre > rental.tariff.depositOre) throw new CommandError('deposit_exceeded');
    const { lines } = rentalFare(rental.tariff, rental.rentalHours, { lateHours, depositKeptOre });
    return {
      state: transitionBooking(context, rental, 'completed', 'driver', {
        fareLines: lines,
        depositKept,
      }).state,
    };
  });
}
