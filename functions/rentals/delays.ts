import { rentalSchema, type Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { canReplace } from '@domain/rental/availability';
import { isOverdue } from '@domain/rental/terms';
import { findBooking, requireOwnedBooking, updateBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { BookingEffect, Caller, JobHandler } from '../core/module';
import { transact, type TransactionContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { assignmentOf, vehicleAtStation } from './fleet';
import { dropSlots, heldSpan, refuseIfTaken, takeSlots } from './slots';

export async function rentalsOf(
  { db, tx }: TransactionContext,
  vehicleId: string,
  state: 'confirmed' | 'active',
): Promise<Rental[]> {
  const { docs } = await tx.get(
    db.collection('bookings').where('vehicleId', '==', vehicleId).where('state', '==', state),
  );
  return docs.map(document => rentalSchema.parse(document.data()));
}

/** What a confirmed rental's `delay` should be at this moment. */
export async function currentDelay(
  context: TransactionContext,
  rental: Rental,
): Promise<Rental['delay']> {
  const out = await rentalsOf(context, rental.vehicleId, 'active');
  if (out.some(other => isOverdue(other, context.now))) return 'waiting';
  return rental.delay !== null && context.now > rental.scheduledFor ? 'over' : null;
}

export const enqueueEndWaiting: BookingEffect = (context, before, after) => {
  if (before.kind !== 'rental' || after.kind !== 'rental') return;
  if (isOverdue(before, context.now) && !isOverdue(after, context.now)) {
    enqueue(context, { kind: 'endWaiting', bookingId: after.id });
  }
};

/** Follows a rental that has stopped being overdue, for whoever was waiting for its vehicle. */
export const endWaiting: JobHandler<'endWaiting'> = (services, { bookingId }) =>
  transact(services, async context => {
    const late = await findBooking(context, bookingId, 'rental');
    const coming = late ? await rentalsOf(context, late.vehicleId, 'confirmed') : [];
    const waiting = coming.filter(({ delay }) => delay === 'waiting');
    const reviewed = await Promise.all(
      waiting.map(async rental => ({ rental, delay: await currentDelay(context, rental) })),
    );
    for (const { rental, delay } of reviewed) updateBooking(context, rental, { delay });
  });

export async function swapRentalVehicle(
  services: Services,
  caller: Caller,
  { bookingId, vehicleId }: CommandRequest<'swapRentalVehicle'>,
): Promise<null> {
  const { stationId } = await requireOwnedBooking(services, caller, 'rider', bookingId, 'rental');
  const { vehicle } = await vehicleAtStation(services, { stationId, vehicleId });
  const assignment = await assignmentOf(services, vehicle, caller.uid);

  await transact(services, async context => {
    const rental = await requireOwnedBooking(context, caller, 'rider', bookingId, 'rental');
    if (rental.vehicleId === vehicleId) return;
    if (rental.state !== 'confirmed' || rental.delay !== 'waiting')
      throw new CommandError('wrong_state');
    if (rental.extendingTo !== null) throw new CommandError('extension_pending');
    if (!canReplace(vehicle, rental)) throw new CommandError('no_replacement');

    const swapped = { ...rental, ...assignment };
    const delay = await currentDelay(context, swapped);
    if (delay === 'waiting') throw new CommandError('vehicle_out');
    dropSlots(context, rental, heldSpan(rental));
    takeSlots(context, swapped, heldSpan(rental));
    updateBooking(context, rental, { ...assignment, delay });
  }).catch(refuseIfTaken);
  return null;
}
