import { z } from 'zod';
import { idSchema } from '@domain/shared/fields';
import { canTransition } from '@domain/booking/transitions';
import { transitionBooking } from '../bookings/transition';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { findBill, saveLedger } from '../payments/bills';
import { holdsJob } from '../payments/ledger';
import { shares } from '../payments/settlement';
import { normalizeFields } from './normalize';

const requestSchema = z.object({ action: z.enum(['close', 'waive']), bookingId: idSchema });

/** Returns the `result` text, which the operator reads in the console. */
async function executeRequest(
  context: TransactionContext,
  request: z.infer<typeof requestSchema>,
): Promise<string> {
  const bill = await findBill(context, request.bookingId);
  if (!bill) return 'No booking has that id.';
  const { booking, ledger } = bill;

  if (request.action === 'waive') {
    if (booking.paymentStatus !== 'due') return 'Nothing is due on that booking.';
    // A capture with an unknown outcome may have succeeded, and a waiver would not refund it.
    if (shares(bill).some(({ amountOre }) => amountOre > 0)) {
      return 'The card vendor has not yet said whether it took the money. Ask again in an hour.';
    }
    saveLedger(context, { booking, ledger: { ...ledger, waived: true } });
    enqueue(context, holdsJob(booking.id));
    return 'Done.';
  }

  if (!canTransition(booking, 'cancelled_by_driver', 'operator')) {
    return `The booking is ${booking.state}, and cannot be closed.`;
  }
  transitionBooking(context, booking, 'cancelled_by_driver', 'operator', {
    cancelReason: 'operator',
  });
  return 'Done.';
}

/** Acts once on `operatorRequests/{id}`, and writes its `result`. */
export function answerOperatorRequest(services: Services, id: string): Promise<void> {
  return transact(services, async context => {
    const document = await context.tx.get(context.db.doc(`operatorRequests/${id}`));
    if (!document.exists || document.get('result')) return;
    const fields = normalizeFields(requestSchema, document.data() ?? {});
    const { data: request } = requestSchema.safeParse(fields);
    const result = request
      ? await executeRequest(context, request)
      : 'A request needs an action (close or waive) and a bookingId.';
    context.tx.update(document.ref, { result, answeredAt: new Date(context.now) });
  });
}
