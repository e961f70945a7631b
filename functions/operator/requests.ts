import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { emailSchema } from '@domain/account/profile';
import { idSchema } from '@domain/shared/fields';
import { daySchema } from '@domain/shared/time';
import { closeAccount, startErasure } from '../accounts/erasure';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { findUser } from '../users/users';
import { executeBookingRequest } from './bookingRequests';
import { normalizeFields } from './normalize';

/** `operatorRequests/{id}`, typed by the operator. Which fields it needs depends on its action. */
const requestSchema = z.object({
  action: z.enum(['find', 'close', 'waive', 'erase', 'summary']),
  bookingId: idSchema.optional(),
  reference: idSchema.optional(),
  userId: idSchema.optional(),
  uid: idSchema.optional(),
  email: emailSchema.optional(),
  day: daySchema.optional(),
});
type OperatorRequest = z.infer<typeof requestSchema>;

const answerSchema = z.object({ result: z.unknown().optional() });

const USAGE =
  'A request needs an action: find, close or waive with a bookingId or reference, erase with a userId or email, or summary with a day.';

interface Outcome {
  result: string;
  closedUserId?: string;
}

/** Also finds a disabled login, and a User whose login was deleted in the console. */
async function findUserId(
  services: Services,
  request: OperatorRequest,
): Promise<string | undefined> {
  const uid = request.userId ?? request.uid;
  if (uid && (await findUser(services, uid))) return uid;
  const identifier = uid ? { uid } : request.email && { email: request.email };
  if (!identifier) return undefined;
  return (await services.auth.getUsers([identifier])).users[0]?.uid;
}

async function executeErasure(
  services: Services,
  context: TransactionContext,
  request: OperatorRequest,
): Promise<Outcome> {
  const userId = await findUserId(services, request);
  if (!userId) return { result: 'No account has that userId or email.' };
  if (await closeAccount(context, userId)) return { result: 'Done.', closedUserId: userId };
  return { result: 'The account has an open booking or payment. Close or waive it first.' };
}

async function executeRequest(
  services: Services,
  context: TransactionContext,
  request: OperatorRequest,
): Promise<Outcome> {
  const { action, day } = request;
  if (action === 'erase') return executeErasure(services, context, request);
  if (action === 'summary') {
    if (!day) return { result: USAGE };
    if (!services.operatorEmail) return { result: 'OPERATOR_EMAIL is not set.' };
    enqueue(context, { kind: 'mailDailySummary', day });
    return { result: 'Done.' };
  }
  const idOrReference = request.bookingId ?? request.reference;
  return {
    result: idOrReference ? await executeBookingRequest(context, action, idOrReference) : USAGE,
  };
}

/** Acts once on `operatorRequests/{id}`, and writes its `result`. */
export async function answerOperatorRequest(services: Services, id: string): Promise<void> {
  const closedUserId = await transact(services, async context => {
    const document = await context.tx.get(context.db.doc(`operatorRequests/${id}`));
    const fields = document.data();
    if (!fields || answerSchema.parse(fields).result) return undefined;
    const { data: request } = requestSchema.safeParse(normalizeFields(requestSchema, fields));
    const outcome = request ? await executeRequest(services, context, request) : { result: USAGE };
    context.tx.update(document.ref, {
      result: outcome.result,
      answeredAt: new Date(context.now),
      // The request must not keep what it erased.
      ...(outcome.closedUserId && { userId: outcome.closedUserId, email: FieldValue.delete() }),
    });
    return outcome.closedUserId;
  });
  if (closedUserId) await startErasure(services, closedUserId);
}
