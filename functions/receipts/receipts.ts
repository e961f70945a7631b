import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { receiptSchema, vatIncluded, type Receipt } from '@domain/account/receipt';
import type { Booking } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { errorCodeOf, CommandError } from '@domain/errors';
import { DAY } from '@domain/shared/time';
import { findUser } from '../users/users';
import { findBooking, requireOwnedBooking, updateBooking } from '../bookings/store';
import { recordRateLimitUse, limitRef, type RateLimit } from '../core/limits';
import type { Services } from '../core/services';
import type { Caller, JobHandler } from '../core/module';
import { transact, type WriteContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { composeMail } from '../mail/compose';
import { sendWithRetries } from '../jobs/retries';
import { receiptLetter } from './receiptLetter';

const RESENDS: RateLimit = { max: 5, windowMs: DAY };

function receiptRef(db: Firestore, bookingId: string): DocumentReference {
  return db.doc(`receipts/${bookingId}`);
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
}

/** The number is drawn in the transaction that creates the receipt, so none is skipped or shared. */
export async function issueReceipt(
  services: Services,
  { bookingId }: { bookingId: string },
): Promise<void> {
  const booking = await findBooking(services, bookingId);
  if (!booking?.finalOre) return;
  const { riderId, serviceCode, fareLines, finalOre, tariff } = booking;

  await transact(services, async context => {
    const { db, tx, now } = context;
    const counterRef = db.doc('counters/receipts');
    const [existing, counter] = await tx.getAll(receiptRef(db, bookingId), counterRef);
    if (existing?.exists) return;
    const receipt: Receipt = {
      bookingId,
      riderId,
      number: (counter?.get('last') ?? 0) + 1,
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
    };
    tx.set(counterRef, { last: receipt.number });
    tx.create(receiptRef(db, bookingId), receipt);
    enqueue(context, { kind: 'mailReceipt', bookingId });
  });
}

export const mailReceipt: JobHandler<'mailReceipt'> = async (services, job) => {
  const booking = await findBooking(services, job.bookingId);
  const rider = booking?.receiptStatus === 'queued' && (await findUser(services, booking.riderId));
  if (!rider) return;

  const receipt = receiptSchema.parse((await receiptRef(services.db, booking.id).get()).data());
  const mail = composeMail(
    { name: rider.name, address: rider.receiptEmail },
    receiptLetter(receipt, booking, rider.language),
  );
  const sent = await sendWithRetries(services, job, () => services.mailer.send(mail));

  await transact(services, async context => {
    const current = await findBooking(context, booking.id);
    if (!current) return;
    if (sent)
      setStatus(context, current, {
        status: 'sent',
        sentTo: rider.receiptEmail,
        sentAt: context.now,
      });
    else setStatus(context, current, { status: 'failed' });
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
