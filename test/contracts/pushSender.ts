import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Push, PushSender } from '../../functions/core/pushSender';

/** An adapter, and the controls of the vendor's test environment that the contract needs. */
export interface PushSandbox {
  sender: PushSender;
  /** The tokens of two test devices. */
  validTokens: [string, string];
  /** A token that the vendor no longer knows, such as one of an uninstalled app. */
  expiredToken: string;
  /** The pushes that have reached the device with that token. */
  listDelivered(token: string): Promise<Push[]>;
  /** The same adapter, configured so that it cannot reach the vendor. */
  createUnreachableSender(): Promise<PushSender>;
}

const DELIVERY_TIMEOUT_MS = 20_000;

/** Declares the tests that every `PushSender` must pass. `createSandbox` runs before each. */
export function describePushSenderContract(
  adapterName: string,
  createSandbox: () => Promise<PushSandbox>,
): void {
  describe(`PushSender contract: ${adapterName}`, () => {
    let sandbox: PushSandbox;
    let push: Push;

    async function expectDelivery(token: string): Promise<void> {
      await expect
        .poll(() => sandbox.listDelivered(token), { timeout: DELIVERY_TIMEOUT_MS })
        .toContainEqual(push);
    }

    beforeEach(async () => {
      sandbox = await createSandbox();
      push = {
        title: 'Sjåføren er framme',
        body: 'Åse venter ved Bærum "kai" & brygge.',
        data: { noticeId: randomUUID(), event: 'arrived', userId: 'rider', bookingId: 'ride' },
      };
    });

    test('delivers the text and data unchanged to every token', async () => {
      await sandbox.sender.send(sandbox.validTokens, push);
      for (const token of sandbox.validTokens) await expectDelivery(token);
    });

    test('reports an expired token and no other', async () => {
      const { sender, expiredToken, validTokens } = sandbox;
      const result = await sender.send([expiredToken, ...validTokens], push);
      expect(result).toEqual({ expiredTokens: [expiredToken] });
    });

    test('delivers to a valid token that follows an expired one', async () => {
      const [token] = sandbox.validTokens;
      await sandbox.sender.send([sandbox.expiredToken, token], push);
      await expectDelivery(token);
    });

    test('accepts a repeated noticeId, as a retried job sends it', async () => {
      await sandbox.sender.send(sandbox.validTokens, push);
      expect(await sandbox.sender.send(sandbox.validTokens, push)).toEqual({ expiredTokens: [] });
    });

    test('rejects when the vendor is unreachable, so that the job is retried', async () => {
      const sender = await sandbox.createUnreachableSender();
      await expect(sender.send(sandbox.validTokens, push)).rejects.toThrow();
    });
  });
}
