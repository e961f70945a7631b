import type { Firestore } from 'firebase-admin/firestore';
import type { Seller } from '@domain/account/receipt';
import { alreadyExists } from '../../functions/core/documents';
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
} from './documents';
import { summarizeHold, type PaymentBook } from './paymentStandIn';

/** The push stand-in treats this token as one of an uninstalled app. */
export const EXPIRED_PUSH_TOKEN = 'dev-expired';

export const SAMPLE_SELLER: Seller = {
  name: 'Eksempel Skyss AS',
  address: 'Eksempelveien 1, 0150 Oslo',
  organisationNumber: '999 999 999',
};

/** The real time, moved by the offset that is stored at this moment. */
export async function storedClock(db: Firestore): Promise<Clock> {
  const { offsetMs = 0 }: Partial<DevClock> = (await db.doc(DEV_CLOCK).get()).data() ?? {};
  return { now: () => Date.now() + Math.round(offsetMs) };
}

/** Follows the payment plan that is stored at this moment, and dates calls by the stored clock. */
export async function storedPaymentBook(db: Firestore): Promise<PaymentBook> {
  const plan = db.doc(DEV_PAYMENT_PLAN);
  const planned = await plan.get();
  const calls = db.collection(DEV_PAYMENT_CALLS);

  async function listCalls(field: 'userId' | 'holdId', value: string): Promise<PaymentCall[]> {
    const { docs } = await calls.where(field, '==', value).get();
    return docs.map(document => document.data() as PaymentCall);
  }

  return {
    async nextOutcome(action) {
      if (!planned.get(action)?.length) return 'approve';
      return db.runTransaction(async tx => {
        const [next = 'approve', ...later]: PaymentOutcome[] =
          (await tx.get(plan)).get(action) ?? [];
        tx.set(plan, { [action]: later }, { merge: true });
        return next;
      });
    },
    async record(call) {
      const ref = calls.doc(encodeURIComponent(call.key));
      const dated = { ...call, at: (await storedClock(db)).now() };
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
      const [holdCalls, clock] = await Promise.all([listCalls('holdId', holdId), storedClock(db)]);
      return summarizeHold(holdCalls, clock.now())?.heldOre ?? null;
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
