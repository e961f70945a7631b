import { FieldPath } from 'firebase-admin/firestore';
import { bookingSchema, type Booking } from '@domain/booking/booking';
import type { CommandRequest, CommandResult } from '@domain/commands';
import { PAST_JOBS_PER_PAGE, type PastJob } from '@domain/history/pastJob';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { queryEndedJobs, requireDriverRole } from './endedJobs';

function toPastJob(services: Services, booking: Booking): PastJob {
  const { id: bookingId, serviceCode, state, pickup } = booking;
  const endedAt = booking.endedAt ?? booking.updatedAt;
  const job = { bookingId, serviceCode, state, endedAt, amountOre: booking.finalOre ?? 0 };
  if (booking.kind === 'rental') {
    return {
      ...job,
      kind: 'rental',
      stationName: pickup.label,
      vehicleModel: booking.vehicle.model,
    };
  }
  return {
    ...job,
    kind: 'ride',
    pickupDistrict: services.geo().nameDistrict(pickup),
    dropoffDistrict: services.geo().nameDistrict(booking.dropoff),
  };
}

/** A command and not a query from the app, because rules cannot hide a booking's addresses. */
export async function listPastJobs(
  services: Services,
  { uid }: Caller,
  { cursor }: CommandRequest<'listPastJobs'>,
): Promise<CommandResult<'listPastJobs'>> {
  await requireDriverRole(services, uid);
  const ordered = queryEndedJobs(services.db, uid).orderBy(FieldPath.documentId(), 'desc');
  const remaining = cursor ? ordered.startAfter(cursor.endedAt, cursor.bookingId) : ordered;
  // The extra document shows whether another page follows.
  const { docs } = await remaining.limit(PAST_JOBS_PER_PAGE + 1).get();

  const jobs = docs
    .slice(0, PAST_JOBS_PER_PAGE)
    .map(document => toPastJob(services, bookingSchema.parse(document.data())));
  const lastJob = jobs.at(-1);
  if (!lastJob || docs.length === jobs.length) return { jobs, nextCursor: null };
  return { jobs, nextCursor: { endedAt: lastJob.endedAt, bookingId: lastJob.bookingId } };
}
