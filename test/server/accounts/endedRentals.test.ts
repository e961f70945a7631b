import { expect, it } from 'vitest';
import { formats } from '@domain/shared/format';
import { testServer } from '../harness';
import {
  addQuay,
  DEPOSIT_ORE,
  handOver,
  listMailsTo,
  rent,
  takeBack,
  waitUntil,
} from '../harness/rentals';

it('gives the real times and the released deposit on a receipt', async () => {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  await waitUntil(server, '12:47');
  await handOver(server, 'kari');
  await waitUntil(server, '12:48');
  await takeBack(server, 'kari');
  await server.runJobs();

  const { text } = listMailsTo(server, 'kari').at(-1);
  expect(text).toContain('Picked up: 1 Feb 2027, 12:47\nReturned: 1 Feb 2027, 12:48');
  expect(text).toContain(`Deposit released: ${formats.en.money(DEPOSIT_ORE)}`);
});

it.each([
  [
    'cancelHosting',
    { reason: 'conditions' },
    'The host cancelled because of the weather or conditions.',
  ],
  ['cancelHosting', { reason: 'other' }, 'The host had to cancel for another reason.'],
  ['markNoShow', {}, 'The host cancelled because you did not show up. The fee is NOK 50.'],
])('tells the renter alone who cancelled and why: %s %j', async (command, fields, expected) => {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  await waitUntil(server, '14:00');
  await server.call('host', command, { bookingId: 'kari', ...fields });
  await server.runJobs();

  const readNotice = (uid: string) => server.db.doc(`users/${uid}/notices/cancelled:kari`).get();
  expect((await readNotice('kari')).get('body')).toContain(expected);
  expect(server.mails.filter(({ text }) => text.includes(expected))).toMatchObject([
    { to: { address: 'kari@example.com' } },
  ]);
  expect((await readNotice('host')).exists).toBe(false);
});

it('tells the host that the renter cancelled', async () => {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  await server.call('kari', 'cancelRental', { bookingId: 'kari', seenFeeOre: 0 });
  await server.runJobs();
  expect(listMailsTo(server, 'host').at(-1).text).toContain('The customer cancelled.');
});
