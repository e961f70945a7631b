import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  MAX_RESENDS_PER_DAY,
  receiptSchema,
  vatIncluded,
  type Receipt,
} from '@domain/account/receipt';
import { getBookingReference } from '@domain/account/reference';
import type { Booking } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { errorCodeOf, CommandError } from '@domain/errors';
import { DAY, SECOND } from '@domain/shared/time';
import { findUser } from '../users/users';
import { findBooking, requireOwnedBooking, updateBooking } from '../bookings/store';
import { recordRateLimitUse, limitRef, type RateLimit } from '../core/limits';
import type { Services } from '../core/services';
import type { Caller, JobHandler } from '../core/module';
import { transact, type WriteContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { sendWithRetries } from '../jobs/retries';
import { findBill } from '../payments/bills';
import { holdsIn, type Bill } from '../payments/ledger';
import { getUnpaidOre } from '../payments/settlement';
import { sendReceipt } from './sendReceipt';

const RESENDS: RateLimit = { max: MAX_RESENDS_PER_DAY, windowMs: DAY };
/** How long a new receipt waits for the vendor's first answer before it goes out as unpaid. */
const CAPTURE_WAIT_MS = 15 * SECOND;

/** `counters/receipts` */
const counterSchema = z.object({ last: z.int().default(0) });

export function receiptRef(db: Firestore, bookingId: string): DocumentReference {
  return db.doc(`receipts/${bookingId}`);
}

export async function findReceipt({ db }: Services, bookingId: string): Promise<Receipt | null> {
  const document = await receiptRef(db, bookingId).get();
  return document.exists ? receiptSchema.parse(document.data()) : null;
}

/** The booking carries a copy of the status, so that the app needs no second listener. */
function setStatus(
  context: WriteContext,
  booking: Booking,
  change: Pick<Receipt, 'status'> & Partial<Receipt>,
): void {
  context.tx.update(receiptRef(context.db, booking.id), change);
  updateBooking(context, booking, { receiptStatus: change.status });
}

export function enqueueReceipt(context: WriteContext, before: Booking, after: Booking): void {
  if (before.receiptStatus === null && after.receiptStatus === 'queued') {
    enqueue(context, { kind: 'issueReceipt', bookingId: after.id });
  }
  const hasOutcome = after.paymentStatus === 'paid' || after.paymentStatus === 'due';
  if (hasOutcome && after.paymentStatus !== before.paymentStatus) {
    enqueue(context, { kind: 'mailReceipt', bookingId: after.id });
  }
}

/** The number is drawn in the transaction that creates the receipt, so none is skipped or shared. */
export async function issueReceipt(
  services: Services,
  { bookingId }: { bookingId: string },
): Promise<void> {
  const booking = await findBooking(services, bookingId);
  if (!booking?.finalOre) return;
  const { riderId, driverId, serviceCode, fareLines, finalOre, tariff } = booking;

  await transact(services, async context => {
    const { db, tx, now } = context;
    const counterRef = db.doc('counters/receipts');
    const [existing, counter] = await tx.getAll(receiptRef(db, bookingId), counterRef);
    if (existing?.exists) return;
    const receipt: Receipt = {
      bookingId,
      riderId,
      driverId,
      reference: getBookingReference(booking),
      number: counterSchema.parse(counter?.data() ?? {}).last + 1,
      issuedAt: now,
      seller: services.seller,
      serviceCode,
      lines: fareLines,
      totalOre: finalOre,
      vatPercent: tariff.vatPercent,
      vatOre: vatIncluded(finalOre, tariff.vatPercent),
      status: 'queued',
      sentTo: '',
      sentAt: null,
      unpaidOre: null,
    };
    tx.set(counterRef, { last: receipt.number });
    tx.create(receiptRef(db, bookingId), receipt);
    enqueue(context, { kind: 'mailReceipt', bookingId });
  });
}

function isAwaitingCapture(bill: Bill): boolean {
  const hasFailed = holdsIn(bill.ledger, 'held').some(hold => hold.failedCaptures > 0);
  return bill.booking.paymentStatus === 'settling' && getUnpaidOre(bill) > 0 && !hasFailed;
}

/** A receipt goes out when it is queued, and again once what it stated as unpaid has been paid. */
function shouldMail(receipt: Receipt, { booking }: Bill): boolean {
  const isNewlyPaid = booking.paymentStatus === 'paid' && receipt.unpaidOre !== 0;
  return booking.receiptStatus === 'queued' || isNewlyPaid;
}

export const mailReceipt: JobHandler<'mailReceipt'> = async (services, job) => {
  const { bookingId } = job;
  const [receipt, bill] = await Promise.all([
    findReceipt(services, bookingId),
    findBill(services, bookingId),
  ]);
  if (!receipt || !bill || !shouldMail(receipt, bill)) return;
  const waitUntil = receipt.issuedAt + CAPTURE_WAIT_MS;
  if (isAwaitingCapture(bill) && services.clock.now() < waitUntil) return waitUntil;
  const rider = await findUser(services, receipt.riderId);
  if (!rider) return;

  const isSent = await sendWithRetries(services, job, () =>
    sendReceipt(services, receipt, bill, rider),
  );
  await transact(services, async context => {
    const booking = await findBooking(context, bookingId);
    if (!booking) return;
    const outcome = isSent
      ? { status: 'sent' as const, sentTo: rider.receiptEmail, sentAt: context.now }
      : { status: 'failed' as const };
    setStatus(context, booking, { ...outcome, unpaidOre: getUnpaidOre(bill) });
  });
};

export async function resendReceipt(
  services: Services,
  caller: Caller,
  { bookingId }: CommandRequest<'resendReceipt'>,
): Promise<null> {
  await transact(services, async context => {
    const booking = await requireOwnedBooking(context, caller, 'rider', bookingId);
    if (booking.receiptStatus === null) throw new CommandError('wrong_state');
    if (booking.receiptStatus === 'queued') return;
    recordRateLimitUse(
      context,
      await context.tx.get(limitRef(context.db, `resend:${bookingId}`)),
      RESENDS,
    );
    setStatus(context, booking, { status: 'queued' });
    enqueue(context, { kind: 'mailReceipt', bookingId });
  }).catch((error: unknown) => {
    throw errorCodeOf(error) === 'rate_limited' ? new CommandError('resend_limit') : error;
  });
  return null;
}
