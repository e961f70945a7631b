import { CommandError } from '@domain/errors';
import type { Card, PaymentService } from '../../functions/core/paymentService';
import {
  DECLINED_LAST4,
  type PaymentAction,
  type PaymentCall,
  type PaymentOutcome,
} from './documents';

/** Where the stand-in keeps its state. */
export interface PaymentBook {
  nextOutcome(action: PaymentAction): Promise<PaymentOutcome>;
  /** Keeps the call unless its key is known, and answers with the first call under that key. */
  record(call: PaymentCall): Promise<PaymentCall>;
  callsOf(userId: string): Promise<PaymentCall[]>;
}

function cardOf(providerId: string): Card {
  const [, brand = '', last4 = ''] = providerId.split(':');
  return { providerId, brand, last4 };
}

/** A card vendor that honours idempotency keys, records its calls and fails as planned. */
export function paymentStandIn(book: PaymentBook): PaymentService {
  async function answer(
    action: PaymentAction,
    call: Omit<PaymentCall, 'action' | 'approved' | 'at'>,
    acceptable = true,
  ): Promise<void> {
    const outcome = await book.nextOutcome(action);
    if (outcome === 'timeout_before') throw new Error(`${action} timed out.`);
    const approved = acceptable && outcome !== 'decline';
    const first = await book.record({ ...call, action, approved, at: Date.now() });
    if (first.amountOre !== call.amountOre) throw new Error(`${call.key} had another amount.`);
    if (outcome === 'timeout_after') throw new Error(`${action} timed out.`);
    if (!first.approved) throw new CommandError('card_declined');
  }

  return {
    async listMethods(userId) {
      const calls = (await book.callsOf(userId)).filter(call => call.approved);
      const idsOf = (action: PaymentAction) =>
        calls.flatMap(call => (call.action === action && call.providerId) || []);
      const removed = idsOf('remove');
      return idsOf('addMethod')
        .filter(id => !removed.includes(id))
        .map(cardOf);
    },
    async addMethod({ key, userId, token }) {
      const providerId = `${token}:${key}`;
      await answer('addMethod', { key, userId, providerId }, /^dev:[^:]+:\d{4}(:|$)/.test(token));
      return cardOf(providerId);
    },
    setDefault: call => answer('setDefault', call),
    remove: call => answer('remove', call),
    async authorise(call) {
      const holdId = `hold:${call.key}`;
      await answer(
        'authorise',
        { ...call, holdId },
        cardOf(call.providerId).last4 !== DECLINED_LAST4,
      );
      return { holdId };
    },
    capture: call => answer('capture', call),
    release: call => answer('release', call),
  };
}
