import type { Firestore, Query } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { ratingSchema } from '@domain/account/rating';
import { receiptSchema } from '@domain/account/receipt';
import { getBookingReference } from '@domain/account/reference';
import { bookingSchema } from '@domain/booking/booking';
import { addDays, startOfDay } from '@domain/shared/time';
import { findBooking } from '../bookings/store';
import type { JobHandler } from '../core/module';
import type { Services } from '../core/services';
import { mailOperator } from '../mail/operatorMail';
import { parseUser, userRef } from '../users/users';
import { buildReceiptsCsv } from './receiptsCsv';
import { buildSummaryContent, MAX_LOW_STARS, type DayRecords } from './summaryContent';

async function readAll<Value>(query: Query, schema: z.ZodType<Value>): Promise<Value[]> {
  return (await query.get()).docs.map(document => schema.parse(document.data()));
}

function queryDay(db: Firestore, collection: string, field: string, day: string): Query {
  return db
    .collection(collection)
    .where(field, '>=', startOfDay(day))
    .where(field, '<', startOfDay(addDays(day, 1)));
}

async function readDayRecords(services: Services, day: string): Promise<DayRecords> {
  const { db } = services;
  const [ended, storedReceipts, ratings, unpaid] = await Promise.all([
    readAll(queryDay(db, 'bookings', 'endedAt', day), bookingSchema),
    readAll(queryDay(db, 'receipts', 'issuedAt', day), receiptSchema),
    readAll(queryDay(db, 'ratings', 'createdAt', day), ratingSchema),
    readAll(db.collection('bookings').where('paymentStatus', '==', 'due'), bookingSchema),
  ]);
  // A receipt of format version 1 names neither its driver nor its reference.
  const endedById = new Map(ended.map(booking => [booking.id, booking]));
  const receipts = storedReceipts
    .map(receipt => {
      const booking = endedById.get(receipt.bookingId);
      return booking
        ? { ...receipt, driverId: booking.driverId, reference: getBookingReference(booking) }
        : receipt;
    })
    .sort((a, b) => a.number - b.number);
  const lowRatings = await Promise.all(
    ratings
      .filter(({ stars }) => stars <= MAX_LOW_STARS)
      .map(async rating => {
        const booking = await findBooking(services, rating.bookingId);
        return booking ? [{ rating, booking }] : [];
      }),
  );
  return { day, ended, receipts, unpaid, lowRatings: lowRatings.flat() };
}

/** By uid. A driver whose account is deleted has no entry. */
async function readDriverNames(
  db: Firestore,
  { receipts }: DayRecords,
): Promise<Map<string, string>> {
  const driverIds = [...new Set(receipts.flatMap(({ driverId }) => driverId ?? []))];
  if (driverIds.length === 0) return new Map();
  const documents = await db.getAll(...driverIds.map(uid => userRef(db, uid)));
  const drivers = documents.flatMap(document => parseUser(document) ?? []);
  return new Map(drivers.map(({ id, name }) => [id, name]));
}

export const mailDailySummary: JobHandler<'mailDailySummary'> = async (services, job) => {
  if (!services.operatorEmail) return;
  const records = await readDayRecords(services, job.day);
  const csv = {
    filename: `fjordvei-${job.day}.csv`,
    contentType: 'text/csv; charset=utf-8',
    content: buildReceiptsCsv(records.receipts, await readDriverNames(services.db, records)),
  };
  await mailOperator(services, job, { ...buildSummaryContent(records), attachments: [csv] });
};
