import { getBookingReference, parseBookingReference } from '@domain/account/reference';
import { bookingSchema } from '@domain/booking/booking';
import { canTransition } from '@domain/booking/transitions';
import { MINUTE } from '@domain/shared/time';
import { transitionBooking } from '../bookings/transition';
import type { TransactionContext, WriteContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { findBill, requireBill, saveLedger } from '../payments/bills';
import { holdsJob, type Bill } from '../payments/ledger';
import { findNextCapture } from '../payments/settlement';

// Each action returns the `result` text, which the operator reads in the console.

function describeBooking(_context: WriteContext, { booking }: Bill): string {
  return `${getBookingReference(booking)} is bookings/${booking.id}, made by users/${booking.riderId}.`;
}

function closeBooking(context: WriteContext, { booking }: Bill): string {
  if (!canTransition(booking, 'cancelled_by_driver', 'operator')) {
    return `The booking is ${booking.state}, and cannot be closed.`;
  }
  transitionBooking(context, booking, 'cancelled_by_driver', 'operator', {
    cancelReason: 'operator',
  });
  return 'Done.';
}

function waivePayment(context: WriteContext, bill: Bill): string {
  const { booking, ledger } = bill;
  if (booking.paymentStatus !== 'due') return 'Nothing is due on that booking.';
  // A capture with an unknown outcome may have succeeded, and a waiver would not refund it.
  if (findNextCapture(bill)) {
    return 'The card vendor has not yet said whether it took the money. Ask again in an hour.';
  }
  saveLedger(context, { booking, ledger: { ...ledger, waived: true } });
  enqueue(context, holdsJob(booking.id));
  return 'Done.';
}

const BOOKING_ACTIONS = { find: describeBooking, close: closeBooking, waive: waivePayment };

/** Read outside the transaction, which would otherwise lock every booking of that minute. */
async function listIdsWithReference({ db }: WriteContext, text: string): Promise<string[]> {
  const parsed = parseBookingReference(text);
  if (!parsed) return [];
  const { docs } = await db
    .collection('bookings')
    .where('createdAt', '>=', parsed.createdFrom)
    .where('createdAt', '<', parsed.createdFrom + MINUTE)
    .get();
  return docs
    .map(document => bookingSchema.parse(document.data()))
    .filter(booking => getBookingReference(booking) === parsed.reference)
    .map(({ id }) => id);
}

export async function executeBookingRequest(
  context: TransactionContext,
  action: keyof typeof BOOKING_ACTIONS,
  idOrReference: string,
): Promise<string> {
  const executeAction = BOOKING_ACTIONS[action];
  const bill = await findBill(context, idOrReference);
  if (bill) return executeAction(context, bill);

  const ids = await listIdsWithReference(context, idOrReference);
  if (ids.length > 1)
    return `Several bookings have that reference. Give one id: ${ids.join(', ')}.`;
  if (!ids[0]) return 'No booking has that id.';
  return executeAction(context, await requireBill(context, ids[0]));
}
