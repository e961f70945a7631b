import { expect, test } from 'vitest';
import {
  DECLINED_LAST4,
  DEV_CLOCK,
  DEV_PAYMENT_CALLS,
  DEV_PAYMENT_PLAN,
  DEV_PUSHES,
  devCardToken,
  type DevPush,
  type PaymentCall,
} from '../../dev/functions/documents';
import { HOLD_LIFETIME_MS, summarizeHold } from '../../dev/functions/paymentStandIn';
import {
  EXPIRED_PUSH_TOKEN,
  loadStandIns,
  recordingPushSender,
} from '../../dev/functions/standIns';
import type { Push } from '../../functions/core/pushSender';
import { describePaymentServiceContract, type PaymentSandbox } from '../contracts/paymentService';
import { describePushSenderContract } from '../contracts/pushSender';
import { addRider, outcomeOf, put, testServer, TestServer } from './harness';

/** The stand-in reads the clock and the plan once per function invocation. */
async function loadPayments(server: TestServer) {
  return (await loadStandIns(server.db)).payments;
}

describePaymentServiceContract('the stand-in', async () => {
  const server = await testServer();
  const sandbox: PaymentSandbox = {
    payments: await loadPayments(server),
    createCardToken: async kind =>
      devCardToken('Visa', kind === 'declining' ? DECLINED_LAST4 : '4242'),
    async getBalance(userId) {
      const calls = await server.all<PaymentCall>(DEV_PAYMENT_CALLS);
      const now = (await loadStandIns(server.db)).clock.now();
      const holds = calls
        .filter(call => call.action === 'authorise' && call.userId === userId)
        .map(({ holdId }) => calls.filter(call => call.holdId === holdId))
        .flatMap(holdCalls => summarizeHold(holdCalls, now) ?? []);
      return {
        heldOre: holds.reduce((sum, hold) => sum + hold.heldOre, 0),
        capturedOre: holds.reduce((sum, hold) => sum + hold.capturedOre, 0),
      };
    },
    async dropNext(method, part) {
      const outcome = part === 'request' ? 'timeout_before' : 'timeout_after';
      await put(server, { [DEV_PAYMENT_PLAN]: { [method]: [outcome] } });
      sandbox.payments = await loadPayments(server);
    },
    async expireHold() {
      await put(server, { [DEV_CLOCK]: { offsetMs: HOLD_LIFETIME_MS } });
      sandbox.payments = await loadPayments(server);
    },
  };
  return sandbox;
});

describePushSenderContract('the stand-in', async () => {
  const server = await testServer();
  return {
    sender: recordingPushSender(server.db),
    validTokens: ['dev-phone', 'dev-tablet'],
    expiredToken: EXPIRED_PUSH_TOKEN,
    async listDelivered(token) {
      return (await server.all<DevPush & Push>(DEV_PUSHES))
        .filter(({ tokens }) => tokens.includes(token))
        .map(({ title, body, data }) => ({ title, body, data }));
    },
    async createUnreachableSender() {
      const closedServer = new TestServer();
      await closedServer.close();
      return recordingPushSender(closedServer.db);
    },
  };
});

test('a test card that was declined once can be added at the next try', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  await put(server, { [DEV_PAYMENT_PLAN]: { addMethod: ['decline'] } });
  server.overrides.payments = await loadPayments(server);
  const input = { token: devCardToken('Mastercard', '4444') };

  expect(await outcomeOf(server.call('rider', 'addCard', input))).toBe('card_declined');
  expect(await server.call('rider', 'addCard', input)).toMatchObject({ last4: '4444' });
});
