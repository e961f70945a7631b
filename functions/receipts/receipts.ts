import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { receiptSchema, vatIncluded, type Receipt } from '@domain/account/receipt';
import type { Booking } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { errorCodeOf, CommandError } from '@domain/errors';
import { DAY } from '@domain/shared/time';
import { findUser } from '../accounts/users';
import { findBooking, ownBooking, updateBooking } from '../bookings/store';
import { countTurn, limitRef, type Limit } from '../core/limits';
import type { Services } from '../core/services';
import type { Caller } from '../core/subject';
import { transact, type Work } from '../core/transact';
import { enqueue, type Job, type JobHandler } from '../jobs/job';
import { compose } from '../mail/letter';
import { sendOrGiveUp } from '../mail/tries';
import { receiptLetter } from './receiptLetter';

const RESENDS: Limit = { max: 5, windowMs: DAY };

function receiptRef(db: Firestore, bookingId: string): DocumentReference {
  return db.doc(`receipts/${bookingId}`);
}

/** The booking carries a copy of the status, so that the app needs no second listener. */
function setStatus(
  work: Work,
  booking: Booking,
  change: Pick<Receipt, 'status'> & Partial<Receipt>,
): void {
  work.tx.update(receiptRef(work.db, booking.id), change);
  updateBooking(work, booking, { receiptStatus: change.status });
}

export function enqueueReceipt(work: Work, before: Booking, after: Booking): void {
  if (before.receiptStatus === null && after.receiptStatus === 'queued') {
    enqueue(work, { kind: 'issueReceipt', bookingId: after.id });
  }
}

/** The number is drawn in the transaction that creates the receipt, so none is skipped or shared. */
export async function issueReceipt(
  services: Services,
  { bookingId }: Pick<Job, 'bookingId'>,
): Promise<void> {
  const booking = await findBooking(services, bookingId);
  if (!booking?.finalOre) return;
  const { riderId, serviceCode, fareLines, finalOre, tariff } = booking;

  await transact(services, async work => {
    const { db, tx, now } = work;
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
    enqueue(work, { kind: 'mailReceipt', bookingId });
  });
}

export const mailReceipt: JobHandler = async (services, job) => {
  const booking = await findBooking(services, job.bookingId);
  const rider = booking?.receiptStatus === 'queued' && (await findUser(services, booking.riderId));
  if (!rider) return;

  const receipt = receiptSchema.parse((await receiptRef(services.db, booking.id).get()).data());
  const mail = compose(
    { name: rider.name, address: rider.receiptEmail },
    receiptLetter(receipt, booking, rider.language),
  );
  const sent = await sendOrGiveUp(services, job, () => services.mailer.send(mail));

  await transact(services, async work => {
    const current = await findBooking(work, booking.id);
    if (!current) return;
    if (sent)
      setStatus(work, current, { status: 'sent', sentTo: rider.receiptEmail, sentAt: work.now });
    else setStatus(work, current, { status: 'failed' });
  });
};

export async function resendReceipt(
  services: Services,
  caller: Caller,
  { bookingId }: CommandRequest<'resendReceipt'>,
): Promise<null> {
  await transact(services, async work => {
    const booking = await ownBooking(work, caller, 'rider', bookingId);
    if (booking.receiptStatus === null) throw new CommandError('wrong_state');
    if (booking.receiptStatus === 'queued') return;
    countTurn(work, await work.tx.get(limitRef(work.db, `resend:${bookingId}`)), RESENDS);
    setStatus(work, booking, { status: 'queued' });
    enqueue(work, { kind: 'mailReceipt', bookingId });
  }).catch((error: unknown) => {
    throw errorCodeOf(error) === 'rate_limited' ? new CommandError('resend_limit') : error;
  });
  return null;
}
