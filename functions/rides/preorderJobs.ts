import type { Ride } from '@domain/booking/booking';
import { REMINDER_LEAD_MS } from '@domain/ride/reservation';
import { getSearchStartTime, isBeforeSearch } from '@domain/ride/schedule';
import { findBooking } from '../bookings/store';
import type { BookingEffect, JobHandler } from '../core/module';
import { transact } from '../core/transact';
import { enqueue } from '../jobs/job';
import { enqueueNotice } from '../notifications/events';
import { getOnlineDeadline } from './reservations';
import { searchJob } from './search';

function getReminderTime({ scheduledFor }: Ride): number {
  return (scheduledFor ?? 0) - REMINDER_LEAD_MS;
}

/** Sets a scheduled ride's timers when it is booked, moved or reserved. */
export const enqueuePreorderJobs: BookingEffect = (context, before, after) => {
  if (before.kind !== 'ride' || after.kind !== 'ride') return;
  const { id: bookingId, state, scheduledFor, reservation } = after;
  if (state !== 'scheduled' || scheduledFor === null) return;

  const hasNewTime = before.state !== state || before.scheduledFor !== scheduledFor;
  if (hasNewTime) enqueue(context, searchJob(bookingId), getSearchStartTime(scheduledFor));
  if (hasNewTime && getReminderTime(after) > context.now) {
    enqueue(context, { kind: 'remindOfRide', bookingId }, getReminderTime(after));
  }
  if (reservation && (hasNewTime || !before.reservation)) {
    enqueue(context, { kind: 'checkReservation', bookingId }, getOnlineDeadline(after));
  }
};

/** Reminds the rider, and the driver who has reserved the ride. */
export const remindOfRide: JobHandler<'remindOfRide'> = (services, { bookingId }) =>
  transact(services, async context => {
    const ride = await findBooking(context, bookingId, 'ride');
    if (!ride || !isBeforeSearch(ride, context.now)) return;
    const remindAt = getReminderTime(ride);
    if (context.now < remindAt) return remindAt;

    const reminder = { event: 'ride_reminder', occurrence: remindAt } as const;
    enqueueNotice(context, ride, { ...reminder, party: 'rider' });
    const userId = ride.reservation?.driverId;
    if (userId) enqueueNotice(context, ride, { ...reminder, party: 'driver', userId });
  });
