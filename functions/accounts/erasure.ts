import { FirebaseAuthError } from 'firebase-admin/auth';
import type { DocumentReference, Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { userSchema } from '@domain/account/user';
import { rideSchema } from '@domain/booking/booking';
import type { Job } from '@domain/jobs';
import { MINUTE, stepsBetween } from '@domain/shared/time';
import { queryOpenBookingsOfDriver } from '../bookings/store';
import { cardsOf, unsettledBookings } from '../cards/cards';
import type { JobHandler } from '../core/module';
import type { Services } from '../core/services';
import type { TransactionContext } from '../core/transact';
import { anonymiseBooking, anonymousJobSchema } from '../history';
import { enqueue, enqueueForSweep, getJobCollection, getJobId } from '../jobs/job';
import { sendWithRetries, type RunningJob } from '../jobs/retries';
import { runJob } from '../jobs/runner';
import { findBill } from '../payments/bills';
import { findReceipt, issueReceipt, receiptRef } from '../receipts/receipts';
import { sendReceipt, type ReceiptRecipient } from '../receipts/sendReceipt';
import { releaseWithdrawnDriver } from '../rides';
import { findUser, userRef } from '../users/users';

const REPORT_POLL_MS = 5 * MINUTE;
const BOOKINGS_PER_BATCH = 250;

/** `erasures/{uid}`: an account that is closed and not yet erased, and where its last receipts go. */
const erasureSchema = z.object({
  recipient: userSchema.pick({ name: true, receiptEmail: true, language: true }).nullable(),
});

const receiptStatusSchema = rideSchema.pick({ receiptStatus: true });

export function getErasureRef(db: Firestore, uid: string): DocumentReference {
  return db.doc(`erasures/${uid}`);
}

function createErasureJob(userId: string): Job {
  return { kind: 'eraseAccount', userId };
}

/**
 * Deletes the User, the cards and the driver's documents, so that nothing new can start, and writes
 * the jobs that erase the rest. False, with nothing changed, while a booking or payment is open.
 */
export async function closeAccount(context: TransactionContext, uid: string): Promise<boolean> {
  const { db, tx, now } = context;
  const [user, erasure, cards, ...openBookings] = await Promise.all([
    findUser(context, uid),
    tx.get(getErasureRef(db, uid)),
    tx.get(cardsOf(db, uid)),
    tx.get(unsettledBookings(db, uid).limit(1)),
    tx.get(queryOpenBookingsOfDriver(db, uid).limit(1)),
  ]);
  if (openBookings.some(({ empty }) => !empty)) return false;

  for (const card of cards.docs) tx.delete(card.ref);
  for (const collection of ['users', 'driverProfiles', 'driverStatus', 'ratingWindows']) {
    tx.delete(db.collection(collection).doc(uid));
  }
  if (!erasure.exists) tx.create(erasure.ref, erasureSchema.parse({ recipient: user ?? null }));
  enqueueForSweep(context, createErasureJob(uid), now);
  enqueue(context, { kind: 'removeVendorCards', userId: uid });
  return true;
}

/** Runs the erasure of a closed account now. If a step fails, the job is retried. */
export async function startErasure(services: Services, uid: string): Promise<void> {
  await runJob(services, getJobId(createErasureJob(uid)));
}

async function deleteLogin({ auth }: Services, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

async function listByRider(
  db: Firestore,
  collection: string,
  uid: string,
  ...fields: string[]
): Promise<QueryDocumentSnapshot[]> {
  const query = db.collection(collection).where('riderId', '==', uid);
  return (await query.select(...fields).get()).docs;
}

/** A report's mail needs the report and its booking, and its job exists until it is sent or given up. */
async function hasUnmailedReport(db: Firestore, uid: string): Promise<boolean> {
  const reports = await listByRider(db, 'reports', uid);
  const jobs = await Promise.all(
    reports.map(({ id }) =>
      getJobCollection(db)
        .doc(getJobId({ kind: 'mailReport', reportId: id }))
        .get(),
    ),
  );
  return jobs.some(({ exists }) => exists);
}

/** Resolves to the bookings that are left, because their receipts have yet to be mailed. */
async function eraseHistory({ db }: Services, uid: string): Promise<QueryDocumentSnapshot[]> {
  const [bookings, receipts, ratings, reports] = await Promise.all([
    listByRider(db, 'bookings', uid, 'receiptStatus', ...anonymousJobSchema.keyof().options),
    listByRider(db, 'receipts', uid),
    listByRider(db, 'ratings', uid),
    listByRider(db, 'reports', uid),
  ]);
  const waiting = bookings.filter(
    booking => receiptStatusSchema.parse(booking.data()).receiptStatus === 'queued',
  );
  const finished = bookings.filter(booking => !waiting.includes(booking));
  for (const index of stepsBetween(0, finished.length, BOOKINGS_PER_BATCH)) {
    const batch = db.batch();
    for (const booking of finished.slice(index, index + BOOKINGS_PER_BATCH)) {
      anonymiseBooking(batch, booking);
    }
    await batch.commit();
  }
  const writer = db.bulkWriter();
  await Promise.all([
    ...[...ratings, ...reports].map(({ ref }) => writer.delete(ref)),
    ...receipts.map(({ ref }) => writer.update(ref, { sentTo: '' })),
    writer.close(),
  ]);
  return waiting;
}

async function mailLastReceipt(
  services: Services,
  job: RunningJob,
  bookingId: string,
  recipient: ReceiptRecipient | null,
): Promise<boolean> {
  await issueReceipt(services, { bookingId });
  const [receipt, bill] = await Promise.all([
    findReceipt(services, bookingId),
    findBill(services, bookingId),
  ]);
  if (!receipt || !bill || !recipient) return false;
  return sendWithRetries(services, job, () => sendReceipt(services, receipt, bill, recipient));
}

export const eraseAccount: JobHandler<'eraseAccount'> = async (services, job) => {
  const { db } = services;
  const { userId } = job;
  const erasure = await getErasureRef(db, userId).get();
  if (!erasure.exists) return;
  const { recipient } = erasureSchema.parse(erasure.data());

  await Promise.all([
    deleteLogin(services, userId),
    db.recursiveDelete(userRef(db, userId)),
    releaseWithdrawnDriver(services, userId),
  ]);
  if (await hasUnmailedReport(db, userId)) return services.clock.now() + REPORT_POLL_MS;

  for (const booking of await eraseHistory(services, userId)) {
    const isSent = await mailLastReceipt(services, job, booking.id, recipient);
    const batch = db.batch();
    anonymiseBooking(batch, booking);
    batch.update(receiptRef(db, booking.id), { status: isSent ? 'sent' : 'failed', sentTo: '' });
    await batch.commit();
  }
  await erasure.ref.delete();
};
