import { expect, it } from 'vitest';
import { testServer } from '../harness';
import { addQuay, at, handOver, HOUR_ORE, rent, takeBack, waitUntil } from '../harness/rentals';

async function rentalInUse() {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  await waitUntil(server, '13:00');
  await handOver(server, 'kari');
  return server;
}

it('tells the host of a new rental in the app and by mail', async () => {
  const server = await rentalInUse();
  expect(await server.all('users/host/notices')).toMatchObject([{ event: 'new_rental' }]);
  expect(server.mails).toMatchObject([{ to: { address: 'host@example.com' } }]);
  expect(server.mails[0].text).toContain(
    'Aker Brygge, 1 Feb 2027, 13:00. Pioner 14, Terna is booked.',
  );
});

it('leaves no name of a deleted renter in the host’s notices', async () => {
  const server = await rentalInUse();
  await takeBack(server, 'kari');
  await server.runJobs();
  await server.call('kari', 'deleteAccount', {});
  expect(await server.all('users/host/notices')).toMatchObject([
    { body: expect.not.stringContaining('Test kari') },
  ]);
});

it('tells both sides and the next renter when a rental is overdue', async () => {
  const server = await rentalInUse();
  await rent(server, 'ola', { start: at('15:00') });
  await waitUntil(server, '15:01');
  const idsOf = async uid => (await server.all(`users/${uid}/notices`)).map(({ id }) => id);
  expect(await idsOf('kari')).toEqual(['overdue:kari']);
  expect(await idsOf('host')).toContain('overdue:kari');
  expect(await idsOf('ola')).toEqual(['delayed:ola']);
});

it('puts a kept deposit and its reason on the receipt, and gives the rating to the host', async () => {
  const server = await rentalInUse();
  await takeBack(server, 'kari', { depositKept: { amountOre: 40_000, reason: 'Mistet åre' } });
  await server.call('kari', 'rateTrip', { bookingId: 'kari', stars: 3, tags: [], comment: '' });
  await server.runJobs();

  const totalOre = 2 * HOUR_ORE + 40_000;
  expect(await server.all('receipts')).toMatchObject([{ totalOre, vatOre: totalOre / 5 }]);
  expect(server.mails.at(-1).text).toMatch(
    /Station: Aker Brygge.*Host: Test host.*Kept from deposit: NOK 400.*Mistet åre/s,
  );
  expect(await server.all('ratings')).toMatchObject([{ driverId: 'host', stars: 3 }]);
});
