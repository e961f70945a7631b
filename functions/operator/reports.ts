import { formatCard } from '@domain/account/card';
import { getBookingReference } from '@domain/account/reference';
import {
  MAX_REPORTS_PER_DAY,
  reportSchema,
  type Report,
  type ReportCategory,
} from '@domain/account/report';
import type { User } from '@domain/account/user';
import type { Booking } from '@domain/booking/booking';
import { fareChangeText } from '@domain/booking/wording';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { formats } from '@domain/shared/format';
import { DAY } from '@domain/shared/time';
import { findBooking, requireOwnedBooking } from '../bookings/store';
import { limitRef, recordRateLimitUse, type RateLimit } from '../core/limits';
import type { Caller, JobHandler } from '../core/module';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { enqueue } from '../jobs/job';
import type { Row } from '../mail/compose';
import { mailOperator } from '../mail/operatorMail';
import { buildTripRows } from '../receipts/tripRows';
import { findUser } from '../users/users';

const REPORTS: RateLimit = { max: MAX_REPORTS_PER_DAY, windowMs: DAY };

const HEADINGS: Record<ReportCategory, string> = {
  lost_item: 'Lost item',
  fare: 'Problem with a fare',
  safety: 'Safety report',
  other: 'Other problem',
};

export async function reportProblem(
  services: Services,
  caller: Caller,
  { reportId, bookingId, category, text }: CommandRequest<'reportProblem'>,
): Promise<null> {
  await transact(services, async context => {
    const { db, tx, now } = context;
    const [document, counter] = await Promise.all([
      tx.get(db.doc(`reports/${reportId}`)),
      tx.get(limitRef(db, `reports:${caller.uid}`)),
      requireOwnedBooking(services, caller, 'rider', bookingId),
    ]);
    if (document.exists) {
      const stored = reportSchema.parse(document.data());
      const isRepeat =
        stored.bookingId === bookingId && stored.category === category && stored.text === text;
      if (isRepeat) return;
      throw new CommandError('request_conflict');
    }
    recordRateLimitUse(context, counter, REPORTS);
    const report: Report = { bookingId, riderId: caller.uid, category, text, createdAt: now };
    tx.create(document.ref, report);
    enqueue(context, { kind: 'mailReport', reportId });
  });
  return null;
}

function buildContactRows(role: string, user: User | undefined): Row[] {
  return user ? [{ label: role, value: `${user.name}, ${user.phone}, ${user.email}` }] : [];
}

function buildPaymentRows(booking: Booking): Row[] {
  const { id, state, quoteOre, finalOre, paymentStatus, card } = booking;
  const { money } = formats.en;
  return [
    { label: 'Booking', value: `bookings/${id}, ${state}` },
    { label: 'Quote', value: money(quoteOre) },
    ...(finalOre === null ? [] : [{ label: 'Total', value: money(finalOre) }]),
    { label: 'Payment', value: card ? `${paymentStatus}, ${formatCard(card)}` : paymentStatus },
  ];
}

export const mailReport: JobHandler<'mailReport'> = async (services, job) => {
  const document = await services.db.doc(`reports/${job.reportId}`).get();
  if (!document.exists) return;
  const { bookingId, riderId, category, text } = reportSchema.parse(document.data());
  const booking = await findBooking(services, bookingId);
  if (!booking) return;
  const [rider, driver] = await Promise.all([
    findUser(services, riderId),
    booking.driverId ? findUser(services, booking.driverId) : undefined,
  ]);

  await mailOperator(services, job, {
    language: 'en',
    subject: `${HEADINGS[category]}: ${getBookingReference(booking)}`,
    heading: HEADINGS[category],
    blocks: [
      `The rider wrote: “${text}”`,
      [...buildContactRows('Rider', rider), ...buildContactRows('Driver or host', driver)],
      buildTripRows(booking, 'en'),
      buildPaymentRows(booking),
      booking.kind === 'ride' ? fareChangeText(booking, 'en') : null,
    ].filter(block => block !== null),
  });
};
