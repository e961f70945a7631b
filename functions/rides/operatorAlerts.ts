import type { Ride } from '@domain/booking/booking';
import { serviceName } from '@domain/booking/wording';
import { UNRESERVED_ALERT_LEAD_MS } from '@domain/ride/reservation';
import { formats } from '@domain/shared/format';
import { formatStopLabel } from '@domain/shared/places';
import { MINUTE } from '@domain/shared/time';
import { findBooking } from '../bookings/store';
import type { BookingEffect, JobHandler } from '../core/module';
import { enqueue } from '../jobs/job';
import type { EmailContent } from '../mail/compose';
import { mailOperator } from '../mail/operatorMail';

/** The time that drivers get to reserve a ride that is booked after its alert was due. */
const RESERVATION_GRACE_MS = 10 * MINUTE;

function isUnreserved({ state, reservation }: Ride): boolean {
  return state === 'scheduled' && !reservation;
}

/** A pre-order that has ended with no driver, and that no replacement takes over. */
function isUnserved({ scheduledFor, state, cancelReason, replacement }: Ride): boolean {
  if (scheduledFor === null) return false;
  if (replacement) return replacement.status === 'declined' || replacement.status === 'failed';
  const isDriverFailure = cancelReason !== 'rider_absent' && cancelReason !== 'operator';
  return state === 'no_driver' || (state === 'cancelled_by_driver' && isDriverFailure);
}

function getAlertTime({ scheduledFor }: Ride): number {
  return (scheduledFor ?? 0) - UNRESERVED_ALERT_LEAD_MS;
}

function buildAlert(ride: Ride, heading: string, advice: string): EmailContent {
  const time = formats.en.dateTime(ride.scheduledFor ?? ride.createdAt);
  const facts = Object.entries({
    Time: time,
    Service: serviceName(ride.serviceCode, 'en'),
    From: formatStopLabel(ride.pickup, null),
    To: formatStopLabel(ride.dropoff, null),
    Passengers: String(ride.passengers),
    Needs: ride.needs.join(', '),
    Fare: formats.en.money(ride.quoteOre),
    Rider: ride.rider.name,
    Phone: ride.rider.phone,
    Booking: ride.id,
  }).flatMap(([label, value]) => (value ? { label, value } : []));
  return { language: 'en', subject: `${heading}: ${time}`, heading, blocks: [advice, facts] };
}

export const enqueueOperatorAlerts: BookingEffect = (context, before, after) => {
  if (before.kind !== 'ride' || after.kind !== 'ride') return;
  const bookingId = after.id;
  if (isUnserved(after) && !isUnserved(before)) {
    enqueue(context, { kind: 'alertUnserved', bookingId });
  }
  const wasUnreserved = isUnreserved(before) && before.scheduledFor === after.scheduledFor;
  if (isUnreserved(after) && !wasUnreserved) {
    const earliestAt = context.now + (before.reservation ? 0 : RESERVATION_GRACE_MS);
    const dueAt = Math.max(getAlertTime(after), earliestAt);
    enqueue(context, { kind: 'alertUnreserved', bookingId }, dueAt);
  }
};

export const alertUnreserved: JobHandler<'alertUnreserved'> = async (services, job) => {
  const ride = await findBooking(services, job.bookingId, 'ride');
  if (!ride || !isUnreserved(ride)) return;
  const advice =
    'Ask a driver to reserve it, or to be online near the pickup when its search starts.';
  await mailOperator(services, job, buildAlert(ride, 'Unreserved pre-order', advice));
};

export const alertUnserved: JobHandler<'alertUnserved'> = async (services, job) => {
  const ride = await findBooking(services, job.bookingId, 'ride');
  if (!ride) return;
  const advice = 'The rider has been told and is not charged, but may still need transport.';
  await mailOperator(services, job, buildAlert(ride, 'Pre-order ended with no driver', advice));
};
