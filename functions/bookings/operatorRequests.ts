import { z } from 'zod';
import type { AutomaticCancelReason } from '../../domain/cancellation';
import { idSchema } from '../../domain/fields';
import { mayMove } from '../../domain/transitions';
import { checked } from '../core/documents';
import type { Services } from '../core/services';
import { transact, type Work } from '../core/transact';
import { enqueue } from '../jobs/job';
import { findBill, saveLedger } from '../payments/bills';
import { holdsJob } from '../payments/ledger';
import { move } from './move';

const requestSchema = z.object({
  action: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['close', 'waive'])),
  bookingId: z.string().trim().pipe(idSchema),
});

/** Answers in words, which the operator reads in the console. */
async function carryOut(work: Work, request: z.infer<typeof requestSchema>): Promise<string> {
  const bill = await findBill(work, request.bookingId);
  if (!bill) return 'No booking has that id.';
  const { booking, ledger } = bill;

  if (request.action === 'waive') {
    if (booking.paymentStatus !== 'due') return 'Nothing is due on that booking.';
    saveLedger(work, { booking, ledger: { ...ledger, waived: true } });
    enqueue(work, holdsJob(booking.id));
    return 'Done.';
  }

  if (!mayMove(booking, 'cancelled_by_driver', 'operator')) {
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
    const request = checked(work, requestSchema, document);
    const result = request
      ? await carryOut(work, request)
      : 'A request needs an action (close or waive) and a bookingId.';
    work.tx.update(document.ref, { result, answeredAt: new Date(work.now) });
  });
}
