import { describe, expect, it, vi } from 'vitest';
import { devCardToken } from '../../../dev/functions/documents';
import { DAY, HOUR, MINUTE } from '@domain/shared/time';
import {
  addRider,
  bookRide,
  GREFSEN,
  outcomeOf,
  rideAt,
  testServer,
  type TestServer,
} from '../harness';
import { testSmtp } from './smtp';

const CONTACT = { name: 'Kari', phone: '406 12 345', language: 'nb' } as const;
const CARD = { token: devCardToken('Visa', '1111') };

async function createServerWithRider(overrides = {}) {
  const server = await testServer(overrides);
  await server.auth.createUser({ uid: 'rider', email: 'rider@example.com', emailVerified: true });
  await addRider(server, 'rider');
  return server;
}

async function addHistory(server: TestServer) {
  const ride = await rideAt(server, 'completed');
  const text = 'Hilsen Test rider';
  await server.call('rider', 'addCard', CARD);
  await server.call('rider', 'savePushToken', { token: 'phone' });
  await server.call('rider', 'editFavourite', { action: 'add', ...GREFSEN, id: 'a', address: '' });
  await server.call('rider', 'rateTrip', { bookingId: 'ride', stars: 5, tags: [], comment: text });
  await server.call('rider', 'reportProblem', {
    bookingId: 'ride',
    reportId: 'a',
    category: 'other',
    text,
  });
  await server.runJobs();
  return ride;
}

async function expectErased(server: TestServer) {
  await server.advance(DAY);
  const collections = await server.db.listCollections();
  const stored = JSON.stringify(await Promise.all(collections.map(({ id }) => server.all(id))));
  expect(stored).not.toMatch(/Test rider|rider@example|Grefsen|Aker Brygge/i);
  expect(await server.db.doc('users/rider').listCollections()).toEqual([]);
  expect(await server.all('jobs')).toEqual([]);
  expect(await server.run(({ payments }) => payments.listMethods('rider'))).toEqual([]);
  expect((await server.auth.listUsers()).users).toEqual([]);
}

const deleteAccount = (server: TestServer, caller: unknown = 'rider') =>
  outcomeOf(server.call(caller, 'deleteAccount', {}));
const createCaller = (signedInAt: number) => ({ uid: 'rider', emailVerified: true, signedInAt });

describe('deleteAccount', () => {
  it('removes everything personal, and keeps the receipt', async () => {
    const server = await createServerWithRider();
    const ride = await addHistory(server);
    expect(await deleteAccount(server)).toBe('ok');
    await expectErased(server);
    expect(await server.all('receipts')).toMatchObject([{ number: 1, totalOre: ride.quoteOre }]);
  });

  it.each(['rider', 'driver'])('is refused to the %s of an open booking', async uid => {
    const server = await testServer();
    await rideAt(server, 'in_progress');
    expect(await deleteAccount(server, uid)).toBe('account_in_use');
  });

  it('is refused while a payment is due, and removes no card', async () => {
    const server = await testServer();
    await rideAt(server, 'completed');
    server.bank.plan('capture', ...Array(4).fill('decline'));
    await server.advance(HOUR);
    expect(await deleteAccount(server)).toBe('account_in_use');
    expect(await server.all('paymentMethods')).toHaveLength(1);
  });

  it.each([
    [4, 'ok'],
    [6, 'recent_sign_in_required'],
  ])('%i minutes after signing in answers %s', async (minutes, expected) => {
    const server = await testServer();
    await addRider(server, 'rider');
    expect(await deleteAccount(server, createCaller(Date.now() - minutes * MINUTE))).toBe(expected);
  });

  it('refuses a session from before a password reset', async () => {
    const server = await createServerWithRider();
    await server.auth.updateUser('rider', { password: 'a new password' });
    expect(await deleteAccount(server, createCaller(Date.now() - MINUTE))).toBe('signed_out');
  });

  it('succeeds again after a lost reply, however late', async () => {
    const server = await createServerWithRider();
    await deleteAccount(server);
    expect(await deleteAccount(server, createCaller(Date.now() - HOUR))).toBe('ok');
    await expectErased(server);
  });

  it('finishes while the card vendor is down, and removes the cards there later', async () => {
    const server = await createServerWithRider();
    await server.call('rider', 'addCard', CARD);
    server.bank.plan('remove', ...Array(6).fill('timeout_before'));
    expect(await deleteAccount(server)).toBe('ok');
    expect(await server.all('users')).toEqual([]);
    await expectErased(server);
  });

  it('still mails a receipt that is waiting, through further mail failures', async () => {
    const smtp = await testSmtp();
    const server = await createServerWithRider({ mailer: smtp.mailer });
    await rideAt(server, 'completed');
    smtp.failuresLeft = 3;
    await server.runJobs();
    expect(await deleteAccount(server)).toBe('ok');
    await expectErased(server);
    expect(smtp.mails).toMatchObject([
      { recipients: ['rider@example.com'], text: expect.stringContaining('To: Grefsen') },
    ]);
  });

  it('still mails a report that is waiting', async () => {
    const smtp = await testSmtp();
    const server = await createServerWithRider({ mailer: smtp.mailer });
    await rideAt(server, 'completed');
    await server.runJobs();
    smtp.failuresLeft = 4;
    const report = { bookingId: 'ride', reportId: 'a', category: 'safety', text: 'Kjørte fort' };
    await server.call('rider', 'reportProblem', report);
    expect(await deleteAccount(server)).toBe('ok');
    await expectErased(server);
    expect(smtp.mails.at(-1).text).toContain(report.text);
  });

  it('first issues a receipt that is still waiting for its number', async () => {
    const server = await testServer();
    await rideAt(server, 'completed');
    await server.db.doc('bookings/ride').update({ paymentStatus: 'paid' });
    expect(await deleteAccount(server)).toBe('ok');
    expect(await server.all('receipts')).toMatchObject([{ number: 1, sentTo: '' }]);
  });

  it('is refused while another device is confirming a booking', async () => {
    const server = await createServerWithRider();
    let outcome;
    server.bank.plan('authorise', async () => (outcome = await deleteAccount(server)));
    expect((await bookRide(server)).state).toBe('searching');
    expect(outcome).toBe('account_in_use');
  });

  it('leaves no card that another device was adding', async () => {
    const server = await createServerWithRider();
    server.bank.plan('addMethod', () => deleteAccount(server).then(() => server.runJobs()));
    expect(await outcomeOf(server.call('rider', 'addCard', CARD))).toBe('not_allowed');
    expect(await server.all('paymentMethods')).toEqual([]);
    await expectErased(server);
  });

  it('lets no new account start until an interrupted erasure has finished', async () => {
    const server = await createServerWithRider();
    vi.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Unavailable'));
    expect(await deleteAccount(server)).toBe('ok');
    expect(await outcomeOf(server.call('rider', 'createAccount', CONTACT))).toBe('signed_out');
    await expectErased(server);
  });
});

describe("the operator's erase request", () => {
  async function requestErasure(server: TestServer, fields: object) {
    await server.operatorWrites('operatorRequests/one', { action: 'Erase', ...fields });
    return (await server.db.doc('operatorRequests/one').get()).get('result');
  }

  it.each([{ userId: ' rider' }, { email: 'Rider@Example.com ' }])('erases %j', async fields => {
    const server = await createServerWithRider();
    await addHistory(server);
    expect(await requestErasure(server, fields)).toBe('Done.');
    await expectErased(server);
  });

  it('erases a disabled login', async () => {
    const server = await createServerWithRider();
    await server.auth.updateUser('rider', { disabled: true });
    expect(await requestErasure(server, { email: 'rider@example.com' })).toBe('Done.');
    await expectErased(server);
  });

  it('is refused while the account has an open booking', async () => {
    const server = await createServerWithRider();
    await bookRide(server);
    expect(await requestErasure(server, { userId: 'rider' })).toContain('has an open booking');
    expect(await server.all('users')).toHaveLength(1);
  });

  it.each([{ userId: 'nobody' }, { email: 'nobody@example.com' }, {}])(
    'finds no account for %j',
    async fields => {
      expect(await requestErasure(await createServerWithRider(), fields)).toContain('No account');
    },
  );
});
