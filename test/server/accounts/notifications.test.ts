import { expect, it } from 'vitest';
import type { Notice } from '@domain/account/notice';
import { DAY, HOUR, MINUTE } from '@domain/shared/time';
import {
  addRider,
  AKER_BRYGGE,
  bookRide,
  put,
  rideAt,
  testServer,
  type TestServer,
} from '../harness';

const RIDE = { bookingId: 'ride' };

const noticesOf = (server: TestServer, uid: string) => server.all<Notice>(`users/${uid}/notices`);
const eventsOf = async (server: TestServer, uid: string) =>
  (await noticesOf(server, uid)).map(({ event }) => event);
const addDevice = (server: TestServer, token: string) =>
  put(server, { [`users/rider/pushTokens/${token}`]: { token, updatedAt: server.now } });

it('tells the rider once each of accepted, arrived and receipt sent', async () => {
  const server = await testServer();
  await addDevice(server, 'phone');
  await rideAt(server, 'driver_arriving');
  await server.runJobs();
  for (const step of ['markArrived', 'markArrived', 'startTrip', 'completeTrip'] as const) {
    await server.call('driver', step, { ...RIDE, position: AKER_BRYGGE, track: [] });
    await server.runJobs();
  }
  await server.advance(DAY);

  expect(server.pushes).toMatchObject([
    {
      tokens: ['phone'],
      body: 'Test driver, Volvo EX90, EK 12345',
      data: { noticeId: 'accepted:ride', userId: 'rider' },
    },
    { data: { noticeId: 'arrived:ride' } },
    { data: { noticeId: 'receipt_sent:ride' } },
  ]);
  expect(await eventsOf(server, 'rider')).toEqual(['accepted', 'arrived', 'receipt_sent']);
  expect(await eventsOf(server, 'driver')).toEqual([]);
});

it('leaves the notice for the app when there is no push vendor, or it keeps failing', async () => {
  for (const push of [null, { send: () => Promise.reject(new Error('Down')) }]) {
    const server = await testServer({ push });
    await addDevice(server, 'phone');
    await rideAt(server, 'accepted');
    await server.advance(5 * MINUTE);
    expect(await eventsOf(server, 'rider')).toEqual(['accepted']);
    expect(await server.all('jobs')).not.toContainEqual(
      expect.objectContaining({ kind: 'sendNotice' }),
    );
  }
});

it('forgets a token that the vendor no longer knows', async () => {
  const server = await testServer({ push: { send: async () => ({ expiredTokens: ['old'] }) } });
  await addDevice(server, 'old');
  await addDevice(server, 'new');
  await rideAt(server, 'accepted');
  await server.runJobs();
  expect(await server.all('users/rider/pushTokens')).toMatchObject([{ token: 'new' }]);
});

it('keeps each push token once, and only the 10 latest of a user', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  for (const index of [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 0, 10, 11]) {
    server.now += 1;
    await server.call('rider', 'savePushToken', { token: `phone/${index}` });
  }
  const tokens = (await server.all('users/rider/pushTokens')).map(({ token }) => token);
  expect(tokens.sort()).toEqual([0, 10, 11, 3, 4, 5, 6, 7, 8, 9].map(index => `phone/${index}`));
});

it('lets a signed-out device take back its own token and no other', async () => {
  const server = await testServer();
  await addDevice(server, 'phone');
  await addDevice(server, 'tablet');
  await server.call(null, 'forgetPushToken', { userId: 'rider', token: 'phone' });
  expect(await server.all('users/rider/pushTokens')).toMatchObject([{ token: 'tablet' }]);
});

it('tells the other side of a cancellation, and drops news that it overtook', async () => {
  const server = await testServer();
  await rideAt(server, 'accepted', { bookingId: 'first' });
  await server.call('rider', 'cancelRide', { bookingId: 'first', seenFeeOre: 0 });
  await rideAt(server, 'accepted');
  await server.call('driver', 'cancelJob', { ...RIDE, reason: 'vehicle_problem' });
  await server.runJobs();

  expect(await noticesOf(server, 'driver')).toMatchObject([{ id: 'cancelled:first' }]);
  expect(await noticesOf(server, 'rider')).toMatchObject([
    {
      id: 'cancelled:ride',
      body: 'Taxi, Aker Brygge. The driver cancelled because of a technical fault. We are finding you another. You have not been charged.',
    },
  ]);
  expect(server.mails).toMatchObject([
    { to: { address: 'rider@example.com' }, text: expect.stringContaining('a technical fault') },
  ]);
});

it('mails a rider whose scheduled ride found no driver, but not one who watched the search', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  await bookRide(server, { bookingId: 'now' });
  await bookRide(server, { scheduledFor: server.now + HOUR });
  for (const minutes of [45, 3]) {
    server.now += minutes * MINUTE;
    await server.runJobs();
  }

  expect(await eventsOf(server, 'rider')).toEqual(['no_driver', 'no_driver']);
  const mails = server.mails.filter(({ subject }) => subject === 'We found no driver – Fjordvei');
  expect(mails).toMatchObject([{ to: { address: 'rider@example.com' } }]);
  expect(mails[0].text).toContain(
    'Taxi, Aker Brygge, 1 Feb 2027, 11:00. You have not been charged.',
  );
});

it('mails a rider whose hold was not renewed, and again with the reason when the booking goes', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  await bookRide(server, { scheduledFor: server.now + 10 * DAY });
  server.bank.plan('authorise', 'decline');
  await server.advance(10 * DAY);

  const mails = server.mails.filter(({ subject }) => /card|cancelled/.test(subject));
  expect(mails.map(({ subject }) => subject)).toEqual([
    'Your booking needs another card – Fjordvei',
    'Booking cancelled – Fjordvei',
  ]);
  expect(mails[1].text).toContain(
    'We could not reserve the price on your card. You have not been charged.',
  );
});
