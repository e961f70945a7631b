import { CommandError } from '@domain/errors';
import type { Card, PaymentService } from '../../functions/core/paymentService';
import { DAY } from '@domain/shared/time';
import {
  DECLINED_LAST4,
  type PaymentAction,
  type PaymentCall,
  type PaymentOutcome,
} from './documents';

/** How long after its authorisation a hold lapses. */
export const HOLD_LIFETIME_MS = 7 * DAY;

/** Where the stand-in keeps its state. */
export interface PaymentBook {
  nextOutcome(action: PaymentAction): Promise<PaymentOutcome>;
  /** Keeps the call unless its key is known, and answers with the first call under that key. */
  record(call: PaymentCall): Promise<PaymentCall>;
  callsOf(userId: string): Promise<PaymentCall[]>;
  /**
   * The amount that `holdId` still reserves, or null if the book has no record of that hold.
   * A book that audits captures itself omits this, so that no invalid capture is hidden from it.
   */
  getHeldOre?(holdId: string): Promise<number | null>;
}

/** The amounts of one hold at the time `now`, from the calls that name it. Null if none authorised it. */
export function summarizeHold(
  calls: PaymentCall[],
  now: number,
): { heldOre: number; capturedOre: number } | null {
  const approved = calls.filter(call => call.approved);
  const authorisation = approved.find(call => call.action === 'authorise');
  if (!authorisation) return null;
  const isOpen = approved.length === 1 && now < authorisation.at + HOLD_LIFETIME_MS;
  const captures = approved.filter(call => call.action === 'capture');
  return {
    heldOre: isOpen ? (authorisation.amountOre ?? 0) : 0,
    capturedOre: captures.reduce((sum, { amountOre = 0 }) => sum + amountOre, 0),
  };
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
    // A vendor's token is single-use, but a `dev:` token, and so its key, is the same at every try.
    // Recording this decline would replay it whenever the card is added again.
    if (outcome === 'decline' && action === 'addMethod') throw new CommandError('card_declined');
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
    async capture(call) {
      const heldOre = (await book.getHeldOre?.(call.holdId)) ?? Infinity;
      await answer('capture', call, call.amountOre <= heldOre);
    },
    release: call => answer('release', call),
  };
}
