import { expect, it } from 'vitest';
import { testServer } from '../harness';
import {
  addQuay,
  at,
  handOver,
  HOUR_ORE,
  changeRental,
  listMailsTo,
  listNoticeEvents,
  rent,
  takeBack,
  waitUntil,
} from '../harness/rentals';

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
  expect(listMailsTo(server, 'host')).toHaveLength(1);
  expect(listMailsTo(server, 'host')[0].text).toContain(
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
  expect(await listNoticeEvents(server, 'kari')).toEqual(['overdue', 'rental_reminder']);
  expect(await listNoticeEvents(server, 'host')).toContain('overdue');
  expect(await listNoticeEvents(server, 'ola')).toEqual(['delayed']);
});

it('alerts a renter again who extended after an overdue alert', async () => {
  const server = await rentalInUse();
  await waitUntil(server, '15:05');
  await server.call('kari', 'extendRental', { bookingId: 'kari', hours: 3 });
  await waitUntil(server, '16:05');
  const alerts = (await server.all('users/kari/notices')).filter(
    ({ event }) => event === 'overdue',
  );
  expect(alerts.map(({ createdAt }) => createdAt)).toEqual([at('15:00'), at('16:00')]);
});

it('mails the renter a confirmation with a calendar file', async () => {
  const [mail] = listMailsTo(await rentalInUse(), 'kari');
  expect(mail.subject).toBe('Rental confirmed – Fjordvei');
  expect(mail.text).toContain('Terna, until 15:00. You pay NOK 900');
  expect(mail.attachments[0].content).toMatch(/DTSTART:20270201T120000Z\s+DTEND:20270201T140000Z/);
});

it('mails the renter a new calendar file after a change', async () => {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  await waitUntil(server, '10:10');
  await changeRental(server, 'kari', { start: at('14:00') });
  await server.runJobs();
  const mail = listMailsTo(server, 'kari').at(-1);
  expect(mail.subject).toBe('Your rental is changed – Fjordvei');
  expect(mail.attachments[0].content).toContain('DTSTART:20270201T130000Z');
});

it.each([
  ['16:00', '14:00'],
  ['12:30', '10:30'],
])('reminds a renter who moved the start to %s once, at %s', async (start, expected) => {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  await changeRental(server, 'kari', { start: at(start) });
  await waitUntil(server, start);
  expect(await server.all('users/kari/notices')).toMatchObject([
    { event: 'rental_reminder', createdAt: at(expected) },
  ]);
});

it('mails a renter who cancels, and sends no reminder', async () => {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  await server.runJobs();
  await server.call('kari', 'cancelRental', { bookingId: 'kari', seenFeeOre: 0 });
  await waitUntil(server, '13:00');
  expect(listMailsTo(server, 'kari').map(({ subject }) => subject)).toEqual([
    'Rental confirmed – Fjordvei',
    'You cancelled your rental – Fjordvei',
  ]);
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
