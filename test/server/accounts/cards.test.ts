import { expect, it } from 'vitest';
import { devCardToken } from '../../../dev/functions/documents';
import type { PaymentMethod } from '@domain/account/user';
import { addCard, addRider, outcomeOf, rideAt, testServer, type TestServer } from '../harness';

const FIRST = { paymentMethodId: 'rider-card' };
const MASTERCARD = { token: devCardToken('Mastercard', '4444') };

async function wallet(server: TestServer) {
  const cards = await server.all<PaymentMethod>('paymentMethods');
  return Object.fromEntries(cards.map(({ last4, isDefault }) => [last4, isDefault]));
}

it('keeps exactly one default through adding, choosing and removing', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  const second = { paymentMethodId: (await server.call('rider', 'addCard', MASTERCARD)).id };
  expect(await wallet(server)).toEqual({ 4242: true, 4444: false });
  await server.call('rider', 'setDefaultCard', second);
  expect(await wallet(server)).toEqual({ 4242: false, 4444: true });
  await server.call('rider', 'removeCard', second);
  expect(await wallet(server)).toEqual({ 4242: true });

  await server.call('rider', 'removeCard', FIRST);
  await server.call('rider', 'addCard', { token: devCardToken('Visa', '1111') });
  expect(await wallet(server)).toEqual({ 1111: true });
});

it('adds one card when a call that timed out is repeated, and none when it is declined', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  server.bank.plan('addMethod', 'timeout_after');
  const add = (card = MASTERCARD) => outcomeOf(server.call('rider', 'addCard', card));
  expect([await add(), await add(), await add()]).toEqual(['payment_timeout', 'ok', 'ok']);
  expect(await add({ token: 'nonsense' })).toBe('card_declined');
  expect(await server.all('paymentMethods')).toHaveLength(2);
});

it('refuses an eleventh card and leaves none of it at the vendor', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  for (let n = 1; n < 10; n++) await addCard(server, 'rider', `card${n}`);
  expect(await outcomeOf(server.call('rider', 'addCard', MASTERCARD))).toBe('too_many_cards');
  expect(await server.run(({ payments }) => payments.listMethods('rider'))).toEqual([]);
});

it('keeps a card until the booking that relies on it is paid', async () => {
  const server = await testServer();
  await rideAt(server, 'in_progress');
  const remove = () => outcomeOf(server.call('rider', 'removeCard', FIRST));
  expect(await remove()).toBe('card_in_use');
  await server.call('driver', 'completeTrip', { bookingId: 'ride', track: [] });
  expect(await remove()).toBe('card_in_use');
  await server.runJobs();
  expect(await remove()).toBe('ok');
});

it('knows nothing of another user’s card', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  await addRider(server, 'stranger');
  expect(await outcomeOf(server.call('stranger', 'removeCard', FIRST))).toBe('not_found');
  expect(await outcomeOf(server.call('stranger', 'setDefaultCard', FIRST))).toBe('not_found');
});

it('says so when no card vendor is set up', async () => {
  const server = await testServer({ payments: null });
  await addRider(server, 'rider');
  expect(await outcomeOf(server.call('rider', 'addCard', MASTERCARD))).toBe('payments_not_set_up');
});

it('succeeds when a removal is repeated after a lost reply, and removes no other card', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  await server.call('rider', 'addCard', MASTERCARD);
  const remove = () => outcomeOf(server.call('rider', 'removeCard', FIRST));
  expect([await remove(), await remove()]).toEqual(['ok', 'ok']);
  expect(await wallet(server)).toEqual({ 4444: true });
});
