import { hasEnded, type Ride } from '@domain/booking/booking';
import { vehicleSchema } from '@domain/booking/fleet';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { canTakeRide } from '@domain/ride/party';
import {
  buildCommitment,
  fitsSchedule,
  MAX_RESERVATIONS,
  ONLINE_LEAD_MS,
} from '@domain/ride/reservation';
import { isBeforeSearch } from '@domain/ride/schedule';
import { HOUR, MINUTE } from '@domain/shared/time';
import { bookingRef, findBooking, parseBooking, updateBooking } from '../bookings/store';
import { parseDocument } from '../core/documents';
import type { Caller, JobHandler } from '../core/module';
import type { Services } from '../core/services';
import { transact, type TransactionContext, type WriteContext } from '../core/transact';
import { driverSummary, isDriverActive, vehicleSummary, type Reader } from '../fleet/fleet';
import { enqueueNotice } from '../notifications/events';
import { findLastPosition } from './positions';
import type { PricedTrip } from './pricing';
import { getScheduleRef, listOtherCommitments, parseSchedule } from './schedules';
import { parseUsableVehicle } from './vehicles';

/** Longer than for an offer, so that a tunnel does not cost a driver their reservation. */
const MAX_SILENCE_MS = 10 * MINUTE;
/** A ride that is moved further than this is no longer the one that the driver agreed to. */
const MAX_TIME_SHIFT_MS = HOUR;

async function isDriverOnline(reader: Reader, driverId: string, now: number): Promise<boolean> {
  const status = await findLastPosition(reader, driverId);
  return status !== null && status.online && now - status.updatedAt < MAX_SILENCE_MS;
}

export function getOnlineDeadline({ scheduledFor }: Ride): number {
  return (scheduledFor ?? 0) - ONLINE_LEAD_MS;
}

/** Tells the driver who has reserved `ride`, if any, that the reservation is gone. */
export function notifyReservationEnded(context: WriteContext, ride: Ride): void {
  if (!ride.reservation) return;
  const { driverId: userId, reservedAt: occurrence } = ride.reservation;
  enqueueNotice(context, ride, { event: 'reservation_ended', party: 'driver', userId, occurrence });
}

/** Whether the driver who has reserved `ride` still has it after it becomes `changed`. */
export async function canKeepReservation(
  { db, tx }: TransactionContext,
  ride: Ride,
  changed: PricedTrip,
): Promise<boolean> {
  const timeShiftMs = Math.abs((changed.scheduledFor ?? 0) - (ride.scheduledFor ?? 0));
  if (!ride.reservation || timeShiftMs > MAX_TIME_SHIFT_MS) return false;
  const schedule = await tx.get(getScheduleRef(db, ride.reservation.driverId));
  return fitsSchedule(buildCommitment(changed), listOtherCommitments(schedule, ride.id));
}

export async function reserveRide(
  services: Services,
  { uid: driverId }: Caller,
  { bookingId, vehicleId }: CommandRequest<'reserveRide'>,
): Promise<null> {
  const [driver, vehicleDocument, isOnline] = await Promise.all([
    driverSummary(services, driverId),
    services.db.doc(`vehicles/${vehicleId}`).get(),
    isDriverOnline(services, driverId, services.clock.now()),
  ]);
  const vehicle = parseDocument(services, vehicleSchema, vehicleDocument);
  if (!driver || vehicle?.driverId !== driverId) throw new CommandError('not_allowed');

  await transact(services, async context => {
    const { db, tx, now } = context;
    const [bookingDocument, schedule] = await tx.getAll(
      bookingRef(db, bookingId),
      getScheduleRef(db, driverId),
    );
    const ride = parseBooking(bookingDocument);
    if (ride?.kind !== 'ride') throw new CommandError('not_found');
    if (ride.riderId === driverId) throw new CommandError('not_allowed');
    if (!isBeforeSearch(ride, now)) throw new CommandError('wrong_state');
    if (ride.reservation) {
      if (ride.reservation.driverId !== driverId) throw new CommandError('already_reserved');
      if (ride.reservation.vehicleId !== vehicleId) throw new CommandError('request_conflict');
      return;
    }

    if (!canTakeRide(vehicle, ride)) throw new CommandError('vehicle_unsuitable');
    if (now >= getOnlineDeadline(ride) && !isOnline) throw new CommandError('driver_offline');
    const commitments = listOtherCommitments(schedule, bookingId);
    if (commitments.length >= MAX_RESERVATIONS) throw new CommandError('too_many_reservations');
    if (!fitsSchedule(buildCommitment(ride), commitments)) {
      throw new CommandError('reservation_overlap');
    }
    const { name, photoUrl, rating } = driver;
    updateBooking(context, ride, {
      reservation: {
        driverId,
        vehicleId,
        reservedAt: now,
        driver: { name, photoUrl, rating },
        vehicle: vehicleSummary(vehicle),
      },
    });
  });
  return null;
}

/** Does nothing unless `driverId` has reserved the ride and it is still open. */
function removeReservation(services: Services, bookingId: string, driverId: string): Promise<void> {
  return transact(services, async context => {
    const ride = await findBooking(context, bookingId, 'ride');
    if (ride?.reservation?.driverId !== driverId || hasEnded(ride)) return;
    updateBooking(context, ride, { reservation: null });
  });
}

export async function releaseRide(
  services: Services,
  { uid }: Caller,
  { bookingId }: CommandRequest<'releaseRide'>,
): Promise<null> {
  if (!(await isDriverActive(services, uid))) throw new CommandError('not_allowed');
  await removeReservation(services, bookingId, uid);
  return null;
}

/** Frees the rides that a driver has reserved, once their profile is inactive or deleted. */
export async function releaseWithdrawnDriver(services: Services, driverId: string): Promise<void> {
  const schedule = await getScheduleRef(services.db, driverId).get();
  if (!schedule.exists || (await isDriverActive(services, driverId))) return;
  for (const bookingId of parseSchedule(schedule).keys()) {
    await removeReservation(services, bookingId, driverId);
  }
  await schedule.ref.delete();
}

/** Frees the rides reserved with a vehicle that can no longer take them. */
export async function releaseUnsuitableVehicle(
  services: Services,
  vehicleId: string,
): Promise<void> {
  const { db } = services;
  const [vehicleDocument, { docs }] = await Promise.all([
    db.doc(`vehicles/${vehicleId}`).get(),
    db.collection('bookings').where('reservation.vehicleId', '==', vehicleId).select().get(),
  ]);
  for (const { id } of docs) {
    await transact(services, async context => {
      const ride = await findBooking(context, id, 'ride');
      if (ride?.reservation?.vehicleId !== vehicleId || hasEnded(ride)) return;
      if (parseUsableVehicle(context, vehicleDocument, ride.reservation.driverId, ride)) return;
      notifyReservationEnded(context, ride);
      updateBooking(context, ride, { reservation: null });
    });
  }
}

/** Lets a reservation lapse if its driver is not online in time. */
export const checkReservation: JobHandler<'checkReservation'> = (services, { bookingId }) =>
  transact(services, async context => {
    const ride = await findBooking(context, bookingId, 'ride');
    // From its start, the search itself passes over a driver who is not online.
    if (!ride?.reservation || !isBeforeSearch(ride, context.now)) return;
    if (context.now < getOnlineDeadline(ride)) return getOnlineDeadline(ride);
    if (await isDriverOnline(context, ride.reservation.driverId, context.now)) return;
    notifyReservationEnded(context, ride);
    updateBooking(context, ride, { reservation: null });
  });
