import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Seller } from '@domain/account/receipt';
import { alreadyExists } from '../../functions/core/documents';
import type { PaymentService } from '../../functions/core/paymentService';
import type { Clock } from '../../functions/core/services';
import type { PushSender } from '../../functions/core/pushSender';
import {
  DEV_CLOCK,
  DEV_PAYMENT_CALLS,
  DEV_PAYMENT_PLAN,
  DEV_PUSHES,
  type DevClock,
  type DevPush,
  type PaymentCall,
  type PaymentOutcome,
  type PaymentPlan,
} from './documents';
import { paymentStandIn, summarizeHold, type PaymentBook } from './paymentStandIn';

/** The push stand-in treats this token as one of an uninstalled app. */
export const EXPIRED_PUSH_TOKEN = 'dev-expired';

export const SAMPLE_SELLER: Seller = {
  name: 'Eksempel Skyss AS',
  address: 'Eksempelveien 1, 0150 Oslo',
  organisationNumber: '999 999 999',
};

function parseClock(document: DocumentSnapshot | undefined): Clock {
  const { offsetMs = 0 }: Partial<DevClock> = document?.data() ?? {};
  return { now: () => Date.now() + Math.round(offsetMs) };
}

/** The real time moved by the stored offset, and a card vendor that follows the stored payment plan. */
export async function loadStandIns(
  db: Firestore,
): Promise<{ clock: Clock; payments: PaymentService }> {
  const [clockDocument, planDocument] = await db.getAll(
    db.doc(DEV_CLOCK),
    db.doc(DEV_PAYMENT_PLAN),
  );
  const clock = parseClock(clockDocument);
  const book = createPaymentBook(db, planDocument?.data() ?? {}, clock);
  return { clock, payments: paymentStandIn(book) };
}

function createPaymentBook(db: Firestore, initialPlan: PaymentPlan, clock: Clock): PaymentBook {
  const plan = db.doc(DEV_PAYMENT_PLAN);
  const calls = db.collection(DEV_PAYMENT_CALLS);

  async function listCalls(field: 'userId' | 'holdId', value: string): Promise<PaymentCall[]> {
    const { docs } = await calls.where(field, '==', value).get();
    return docs.map(document => document.data() as PaymentCall);
  }

  return {
    async nextOutcome(action) {
      if (!initialPlan[action]?.length) return 'approve';
      return db.runTransaction(async tx => {
        const [next = 'approve', ...later]: PaymentOutcome[] =
          (await tx.get(plan)).get(action) ?? [];
        tx.set(plan, { [action]: later }, { merge: true });
        return next;
      });
    },
    async record(call) {
      const ref = calls.doc(encodeURIComponent(call.key));
      const dated = { ...call, at: clock.now() };
      try {
        await ref.create(dated);
        return dated;
      } catch (error) {
        if (!alreadyExists(error)) throw error;
        return (await ref.get()).data() as PaymentCall;
      }
    },
    callsOf: userId => listCalls('userId', userId),
    async getHeldOre(holdId) {
      return summarizeHold(await listCalls('holdId', holdId), clock.now())?.heldOre ?? null;
    },
  };
}

export function recordingPushSender(db: Firestore): PushSender {
  return {
    async send(tokens, push) {
      const validTokens = tokens.filter(token => token !== EXPIRED_PUSH_TOKEN);
      const record: DevPush = { ...push, tokens: validTokens, at: Date.now() };
      await db.collection(DEV_PUSHES).add(record);
      return { expiredTokens: tokens.filter(token => token === EXPIRED_PUSH_TOKEN) };
    },
  };
}
