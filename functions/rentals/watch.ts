import { hasJustEnded, type Booking, type Rental } from '@domain/booking/booking';
import { handOverFrom, isOverdue, REMINDER_LEAD_MS } from '@domain/rental/terms';
import { listVehicleIds } from '@domain/rental/vehicles';
import { DAY } from '@domain/shared/time';
import { transitionBooking } from '../bookings/transition';
import { findBooking } from '../bookings/store';
import { retryOnConflict } from '../core/conflicts';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import type { BookingEffect, JobHandler } from '../core/module';
import { enqueue } from '../jobs/job';
import { enqueueNotice } from '../notifications/events';
import { reviewReadiness } from './readiness';
import { listStationRentals } from './store';

async function watchUncollected(
  context: TransactionContext,
  rental: Rental,
): Promise<number | void> {
  const checkTimes = [handOverFrom(rental), rental.scheduledFor, rental.endsAt];
  const nextCheckAt = checkTimes.find(at => at > context.now);
  if (nextCheckAt === undefined) {
    const cancelReason = rental.isWithdrawn ? 'operator' : 'not_collected';
    transitionBooking(context, rental, 'cancelled_by_driver', 'system', { cancelReason });
  } else {
    await reviewReadiness(context, rental);
  }
  return nextCheckAt;
}

/** Only people can say what became of a vehicle, so the operator is reminded daily until they do. */
function watchOut(context: TransactionContext, rental: Rental): number {
  const daysLate = Math.floor((context.now - rental.endsAt) / DAY);
  if (daysLate < 0) return rental.endsAt;
  if (daysLate === 0) {
    const notice = { event: 'overdue', occurrence: rental.endsAt } as const;
    enqueueNotice(context, rental, { ...notice, party: 'rider' });
    enqueueNotice(context, rental, { ...notice, party: 'driver' });
  } else {
    context.log.error(
      `Rental ${rental.id} is over a day late. End it before its card holds lapse.`,
    );
  }
  return rental.endsAt + (daysLate + 1) * DAY;
}

/**
 * Looks at a rental when it is confirmed or changed, when its hand-over opens and at its start, for a vehicle
 * that is withdrawn or not back. At its end it is overdue if still out, and lapses if nobody has acted on it.
 */
export const watchRental: JobHandler<'watchRental'> = (services, { bookingId }) =>
  retryOnConflict('time_taken', () =>
    transact(services, async context => {
      const rental = await findBooking(context, bookingId, 'rental');
      if (rental?.state === 'active') return watchOut(context, rental);
      if (rental?.state === 'confirmed') return watchUncollected(context, rental);
    }),
  );

/** Has `watchRental` look at each rental now. */
export async function enqueueReviews(
  services: Services,
  rentals: readonly Rental[],
): Promise<void> {
  if (rentals.length === 0) return;
  await transact(services, async context => {
    for (const { id } of rentals) enqueue(context, { kind: 'watchRental', bookingId: id });
  });
}

function hasJustBeenConfirmed(before: Booking, after: Booking): boolean {
  return before.state === 'requested' && after.state === 'confirmed';
}

function getScheduleKey(rental: Rental): string {
  return [rental.scheduledFor, rental.endsAt, ...listVehicleIds(rental)].join('/');
}

export const enqueueWatch: BookingEffect = (context, before, after) => {
  if (before.kind !== 'rental' || after.kind !== 'rental') return;
  if (hasJustBeenConfirmed(before, after) || getScheduleKey(before) !== getScheduleKey(after)) {
    enqueue(context, { kind: 'watchRental', bookingId: after.id });
  }
};

export const enqueueEndWaiting: BookingEffect = (context, before, after) => {
  if (before.kind !== 'rental' || after.kind !== 'rental') return;
  const isNoLongerOverdue = isOverdue(before, context.now) && !isOverdue(after, context.now);
  const freesBikes = after.serviceCode === 'bike_rental' && hasJustEnded(before, after);
  if (isNoLongerOverdue || freesBikes) {
    enqueue(context, { kind: 'endWaiting', bookingId: after.id });
  }
};

/** Follows a rental that has stopped being overdue or has freed bikes, for whoever was waiting at its station. */
export const endWaiting: JobHandler<'endWaiting'> = async (services, { bookingId }) => {
  const late = await findBooking(services, bookingId, 'rental');
  const coming = late ? await listStationRentals(services, late.stationId, 'confirmed') : [];
  const waiting = coming.filter(({ delay, isWithdrawn }) => delay === 'waiting' || isWithdrawn);
  await enqueueReviews(services, waiting);
};

/** A rental that is booked or moved within the reminder's lead needs no reminder. */
export const enqueueReminder: BookingEffect = (context, before, after) => {
  if (after.kind !== 'rental') return;
  const hasNewStart =
    hasJustBeenConfirmed(before, after) || before.scheduledFor !== after.scheduledFor;
  const dueAt = after.scheduledFor - REMINDER_LEAD_MS;
  if (hasNewStart && dueAt > context.now) {
    enqueue(context, { kind: 'remindRenter', bookingId: after.id }, dueAt);
  }
};

export const remindRenter: JobHandler<'remindRenter'> = (services, { bookingId }) =>
  transact(services, async context => {
    const rental = await findBooking(context, bookingId, 'rental');
    if (rental?.state !== 'confirmed') return;
    const dueAt = rental.scheduledFor - REMINDER_LEAD_MS;
    if (dueAt > context.now) return dueAt;
    const occurrence = rental.scheduledFor;
    enqueueNotice(context, rental, { party: 'rider', event: 'rental_reminder', occurrence });
  });
