import { z } from 'zod';
import type { AutomaticCancelReason } from '@domain/booking/cancellation';
import { idSchema } from '@domain/shared/fields';
import { canTransition } from '@domain/booking/transitions';
import { move } from '../bookings/move';
import type { Services } from '../core/services';
import { transact, type Work } from '../core/transact';
import { enqueue } from '../jobs/job';
import { findBill, saveLedger } from '../payments/bills';
import { holdsJob } from '../payments/ledger';
import { shares } from '../payments/settlement';
import { normalizeFields } from './normalize';

const requestSchema = z.object({ action: z.enum(['close', 'waive']), bookingId: idSchema });

/** Returns the `result` text, which the operator reads in the console. */
async function executeRequest(work: Work, request: z.infer<typeof requestSchema>): Promise<string> {
  const bill = await findBill(work, request.bookingId);
  if (!bill) return 'No booking has that id.';
  const { booking, ledger } = bill;

  if (request.action === 'waive') {
    if (booking.paymentStatus !== 'due') return 'Nothing is due on that booking.';
    // A capture with an unknown outcome may have succeeded, and a waiver would not refund it.
    if (shares(bill).some(({ amountOre }) => amountOre > 0)) {
      return 'The card vendor has not yet said whether it took the money. Ask again in an hour.';
    }
    saveLedger(work, { booking, ledger: { ...ledger, waived: true } });
    enqueue(work, holdsJob(booking.id));
    return 'Done.';
  }

  if (!canTransition(booking, 'cancelled_by_driver', 'operator')) {
    return `The booking is ${booking.state}, and cannot be closed.`;
  }
  const cancelReason: AutomaticCancelReason = 'operator';
  move(work, booking, 'cancelled_by_driver', 'operator', { cancelReason });
  return 'Done.';
}

/** Acts once on `operatorRequests/{id}`, and writes its `result`. */
export function answerOperatorRequest(services: Services, id: string): Promise<void> {
  return transact(services, async work => {
    const document = await work.tx.get(work.db.doc(`operatorRequests/${id}`));
    if (!document.exists || document.get('result')) return;
    const fields = normalizeFields(requestSchema, document.data() ?? {});
    const { data: request } = requestSchema.safeParse(fields);
    const result = request
      ? await executeRequest(work, request)
      : 'A request needs an action (close or waive) and a bookingId.';
    work.tx.update(document.ref, { result, answeredAt: new Date(work.now) });
  });
}
