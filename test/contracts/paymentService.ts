import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { errorCodeOf } from '@domain/errors';
import type { Card, PaymentService } from '../../functions/core/paymentService';

/** An adapter, and the controls of the vendor's test environment that the contract needs. */
export interface PaymentSandbox {
  payments: PaymentService;
  /** A token as the card sheet returns it. A `declining` card can be added, but not authorised. */
  createCardToken(kind: 'approving' | 'declining'): Promise<string>;
  /** The totals over the user's cards, read from the vendor and not through the adapter. */
  getBalance(userId: string): Promise<{ heldOre: number; capturedOre: number }>;
  /** Drops the next call's `request` before the vendor acts, or its `response` afterwards. */
  dropNext(
    method: 'authorise' | 'capture' | 'release',
    part: 'request' | 'response',
  ): Promise<void>;
  /** Lets the hold lapse, or cancels it at the vendor if the sandbox has no test clock. */
  expireHold(holdId: string): Promise<void>;
}

const HOLD_ORE = 30_000;
const PARTIAL_ORE = 5_000;

/** Classifies a call's result as the server does. */
function getOutcome(call: Promise<unknown>): Promise<'approved' | 'declined' | 'unknown'> {
  return call.then(
    () => 'approved',
    (error: unknown) => (errorCodeOf(error) === 'card_declined' ? 'declined' : 'unknown'),
  );
}

/** Declares the tests that every `PaymentService` must pass. `createSandbox` runs before each. */
export function describePaymentServiceContract(
  adapterName: string,
  createSandbox: () => Promise<PaymentSandbox>,
): void {
  describe(`PaymentService contract: ${adapterName}`, () => {
    let sandbox: PaymentSandbox;
    let userId: string;
    let card: Card;

    async function addCard(kind: 'approving' | 'declining'): Promise<Card> {
      const token = await sandbox.createCardToken(kind);
      return sandbox.payments.addMethod({ key: randomUUID(), userId, token });
    }

    function authorise(key = randomUUID(), { providerId } = card): Promise<{ holdId: string }> {
      return sandbox.payments.authorise({ key, userId, providerId, amountOre: HOLD_ORE });
    }

    function capture(holdId: string, amountOre: number, key = randomUUID()): Promise<void> {
      return sandbox.payments.capture({ key, holdId, amountOre });
    }

    function release(holdId: string, key = randomUUID()): Promise<void> {
      return sandbox.payments.release({ key, holdId });
    }

    async function expectBalance({ heldOre = 0, capturedOre = 0 }): Promise<void> {
      expect(await sandbox.getBalance(userId)).toEqual({ heldOre, capturedOre });
    }

    beforeEach(async () => {
      sandbox = await createSandbox();
      userId = `contract-${randomUUID()}`;
      card = await addCard('approving');
    });

    describe('cards', () => {
      test('an added card has a brand and four last digits', () => {
        expect(card.brand).not.toBe('');
        expect(card.last4).toMatch(/^\d{4}$/);
      });

      test('an added card is listed for its user only', async () => {
        expect(await sandbox.payments.listMethods(userId)).toEqual([card]);
        expect(await sandbox.payments.listMethods(`contract-${randomUUID()}`)).toEqual([]);
      });

      test('a removed card is no longer listed, also if it was the default', async () => {
        const { providerId } = card;
        await sandbox.payments.setDefault({ key: randomUUID(), userId, providerId });
        await sandbox.payments.remove({ key: randomUUID(), userId, providerId });
        expect(await sandbox.payments.listMethods(userId)).toEqual([]);
      });
    });

    describe('a repeated key', () => {
      test('adds one card', async () => {
        const token = await sandbox.createCardToken('approving');
        const call = { key: randomUUID(), userId: `contract-${randomUUID()}`, token };
        const added = await sandbox.payments.addMethod(call);
        expect(await sandbox.payments.addMethod(call)).toEqual(added);
        expect(await sandbox.payments.listMethods(call.userId)).toEqual([added]);
      });

      test('returns the first hold', async () => {
        const key = randomUUID();
        expect(await authorise(key)).toEqual(await authorise(key));
        await expectBalance({ heldOre: HOLD_ORE });
      });

      test('makes one hold from concurrent calls, and declines neither', async () => {
        const key = randomUUID();
        const outcomes = await Promise.all([authorise(key), authorise(key)].map(getOutcome));
        expect(outcomes).not.toContain('declined');
        await expectBalance({ heldOre: HOLD_ORE });
      });

      test('captures once', async () => {
        const [{ holdId }, key] = [await authorise(), randomUUID()];
        await capture(holdId, PARTIAL_ORE, key);
        await capture(holdId, PARTIAL_ORE, key);
        await expectBalance({ capturedOre: PARTIAL_ORE });
      });
    });

    describe('a declined authorisation', () => {
      test('rejects with card_declined and holds nothing', async () => {
        const decliningCard = await addCard('declining');
        expect(await getOutcome(authorise(randomUUID(), decliningCard))).toBe('declined');
        await expectBalance({ heldOre: 0 });
      });

      test('is declined again under the same key', async () => {
        const [decliningCard, key] = [await addCard('declining'), randomUUID()];
        await getOutcome(authorise(key, decliningCard));
        expect(await getOutcome(authorise(key, decliningCard))).toBe('declined');
      });
    });

    describe.each(['request', 'response'] as const)('a lost %s is an unknown outcome', part => {
      test('and the repeated authorisation leaves one hold', async () => {
        const key = randomUUID();
        await sandbox.dropNext('authorise', part);
        expect(await getOutcome(authorise(key))).toBe('unknown');
        await authorise(key);
        await expectBalance({ heldOre: HOLD_ORE });
      });

      test('and the repeated capture charges once', async () => {
        const [{ holdId }, key] = [await authorise(), randomUUID()];
        await sandbox.dropNext('capture', part);
        expect(await getOutcome(capture(holdId, HOLD_ORE, key))).toBe('unknown');
        await capture(holdId, HOLD_ORE, key);
        await expectBalance({ capturedOre: HOLD_ORE });
      });

      test('and the repeated release frees the hold', async () => {
        const [{ holdId }, key] = [await authorise(), randomUUID()];
        await sandbox.dropNext('release', part);
        expect(await getOutcome(release(holdId, key))).toBe('unknown');
        await release(holdId, key);
        await expectBalance({ heldOre: 0 });
      });
    });

    describe('a hold', () => {
      let holdId: string;

      beforeEach(async () => {
        ({ holdId } = await authorise());
      });

      test('is separate from one of the same amount under another key', async () => {
        expect((await authorise()).holdId).not.toBe(holdId);
        await expectBalance({ heldOre: 2 * HOLD_ORE });
      });

      test('frees the rest after a partial capture', async () => {
        await capture(holdId, PARTIAL_ORE);
        await expectBalance({ heldOre: 0, capturedOre: PARTIAL_ORE });
      });

      test('declines a second capture', async () => {
        await capture(holdId, PARTIAL_ORE);
        expect(await getOutcome(capture(holdId, PARTIAL_ORE))).toBe('declined');
        await expectBalance({ capturedOre: PARTIAL_ORE });
      });

      test('declines a capture above its amount, and stays open', async () => {
        expect(await getOutcome(capture(holdId, 2 * HOLD_ORE))).toBe('declined');
        await expectBalance({ heldOre: HOLD_ORE });
      });

      test('declines a capture after its release', async () => {
        await release(holdId);
        expect(await getOutcome(capture(holdId, HOLD_ORE))).toBe('declined');
        await expectBalance({ capturedOre: 0 });
      });

      test('declines a capture after it has lapsed', async () => {
        await sandbox.expireHold(holdId);
        expect(await getOutcome(capture(holdId, HOLD_ORE))).toBe('declined');
        await expectBalance({ capturedOre: 0 });
      });

      test('accepts a release after it has lapsed', async () => {
        await sandbox.expireHold(holdId);
        expect(await getOutcome(release(holdId))).toBe('approved');
      });

      test('accepts a release after its capture, and refunds nothing', async () => {
        await capture(holdId, HOLD_ORE);
        await release(holdId);
        await expectBalance({ capturedOre: HOLD_ORE });
      });
    });
  });
}
