import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { rideSchema } from '@domain/booking/booking';
import { serviceCodeSchema } from '@domain/booking/fleet';

export const ANONYMOUS_JOBS = 'anonymousJobs';

/** `anonymousJobs/{bookingId}`: what a driver's history and totals keep of a deleted rider's booking. */
export const anonymousJobSchema = rideSchema
  .pick({ id: true, driverId: true, state: true, endedAt: true, finalOre: true })
  .extend({ serviceCode: serviceCodeSchema });

/** Adds to `batch` the writes that replace an ended booking by its anonymous job. */
export function anonymiseBooking(batch: WriteBatch, booking: DocumentSnapshot): void {
  const job = anonymousJobSchema.parse(booking.data());
  batch.delete(booking.ref);
  if (job.driverId) batch.set(booking.ref.firestore.collection(ANONYMOUS_JOBS).doc(job.id), job);
}
