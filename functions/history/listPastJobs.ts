import { FieldPath, type DocumentSnapshot } from 'firebase-admin/firestore';
import { bookingSchema } from '@domain/booking/booking';
import type { CommandRequest, CommandResult } from '@domain/commands';
import { PAST_JOBS_PER_PAGE, type PastJob } from '@domain/history/pastJob';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { ANONYMOUS_JOBS, anonymousJobSchema } from './anonymousJobs';
import { queryEndedJobs, requireDriverRole } from './endedJobs';

/** The order of the queries. Firestore compares ids by their UTF-8 bytes. */
function compareLatestFirst(a: DocumentSnapshot, b: DocumentSnapshot): number {
  return b.get('endedAt') - a.get('endedAt') || Buffer.from(b.id).compare(Buffer.from(a.id));
}

function toPastJob(services: Services, document: DocumentSnapshot): PastJob {
  const fields = document.data();
  const { id, serviceCode, state, endedAt, finalOre } = anonymousJobSchema.parse(fields);
  const job = {
    bookingId: id,
    serviceCode,
    state,
    endedAt: endedAt ?? 0,
    amountOre: finalOre ?? 0,
  };
  if (document.ref.parent.id === ANONYMOUS_JOBS) return { ...job, kind: 'anonymous' };

  const booking = bookingSchema.parse(fields);
  const { pickup } = booking;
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
  const snapshots = await Promise.all(
    queryEndedJobs(services.db, uid).map(query => {
      const ordered = query.orderBy(FieldPath.documentId(), 'desc');
      const remaining = cursor ? ordered.startAfter(cursor.endedAt, cursor.bookingId) : ordered;
      // The extra document shows whether another page follows.
      return remaining.limit(PAST_JOBS_PER_PAGE + 1).get();
    }),
  );
  const docs = snapshots.flatMap(snapshot => snapshot.docs).sort(compareLatestFirst);

  const jobs = docs.slice(0, PAST_JOBS_PER_PAGE).map(document => toPastJob(services, document));
  const lastJob = jobs.at(-1);
  if (!lastJob || docs.length === jobs.length) return { jobs, nextCursor: null };
  return { jobs, nextCursor: { endedAt: lastJob.endedAt, bookingId: lastJob.bookingId } };
}
