import { rentalSchema, type Rental } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { canReplace } from '@domain/rental/availability';
import { isOverdue } from '@domain/rental/terms';
import { findBooking, ownBooking, updateBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/subject';
import { transact, type Work } from '../core/transact';
import type { JobHandler } from '../jobs/job';
import { assignmentOf, vehicleAtStation } from './fleet';
import { dropSlots, heldSpan, refuseIfTaken, takeSlots } from './slots';

export async function rentalsOf(
  { db, tx }: Work,
  vehicleId: string,
  state: 'confirmed' | 'active',
): Promise<Rental[]> {
  const { docs } = await tx.get(
    db.collection('bookings').where('vehicleId', '==', vehicleId).where('state', '==', state),
  );
  return docs.map(document => rentalSchema.parse(document.data()));
}

/** What a confirmed rental's `delay` should be at this moment. */
export async function currentDelay(work: Work, rental: Rental): Promise<Rental['delay']> {
  const out = await rentalsOf(work, rental.vehicleId, 'active');
  if (out.some(other => isOverdue(other, work.now))) return 'waiting';
  return rental.delay !== null && work.now > rental.scheduledFor ? 'over' : null;
}

/** Follows a rental that has stopped being overdue, for whoever was waiting for its vehicle. */
export const endWaiting: JobHandler = (services, { bookingId }) =>
  transact(services, async work => {
    const late = await findBooking(work, bookingId, 'rental');
    const coming = late ? await rentalsOf(work, late.vehicleId, 'confirmed') : [];
    const waiting = coming.filter(({ delay }) => delay === 'waiting');
    const reviewed = await Promise.all(
      waiting.map(async rental => ({ rental, delay: await currentDelay(work, rental) })),
    );
    for (const { rental, delay } of reviewed) updateBooking(work, rental, { delay });
  });

export async function swapRentalVehicle(
  services: Services,
  caller: Caller,
  { bookingId, vehicleId }: CommandRequest<'swapRentalVehicle'>,
): Promise<null> {
  const { stationId } = await ownBooking(services, caller, 'rider', bookingId, 'rental');
  const { vehicle } = await vehicleAtStation(services, { stationId, vehicleId });
  const assignment = await assignmentOf(services, vehicle, caller.uid);

  await transact(services, async work => {
    const rental = await ownBooking(work, caller, 'rider', bookingId, 'rental');
    if (rental.vehicleId === vehicleId) return;
    if (rental.state !== 'confirmed' || rental.delay !== 'waiting')
      throw new CommandError('wrong_state');
    if (rental.extendingTo !== null) throw new CommandError('extension_pending');
    if (!canReplace(vehicle, rental)) throw new CommandError('no_replacement');

    const swapped = { ...rental, ...assignment };
    const delay = await currentDelay(work, swapped);
    if (delay === 'waiting') throw new CommandError('vehicle_out');
    dropSlots(work, rental, heldSpan(rental));
    takeSlots(work, swapped, heldSpan(rental));
    updateBooking(work, rental, { ...assignment, delay });
  }).catch(refuseIfTaken);
  return null;
}
