import { expect, it } from 'vitest';
import type { Receipt } from '@domain/account/receipt';
import { getBookingReference } from '@domain/account/reference';
import { formats } from '@domain/shared/format';
import { DAY, MINUTE, SECOND } from '@domain/shared/time';
import { sweep } from '../../../functions/jobs/runner';
import { issueReceipt, mailReceipt } from '../../../functions/receipts/receipts';
import {
  addDriver,
  AKER_BRYGGE,
  drive,
  GREFSEN,
  north,
  outcomeOf,
  put,
  rideAt,
  sendPosition,
  testServer,
} from '../harness';
import { testSmtp } from './smtp';

const RIDE = { bookingId: 'ride' };
const EMPTY_MAIL = {
  to: { name: '', address: 'rider@example.com' },
  subject: '',
  text: '',
  html: '',
};

async function rideWithSmtp(state: Parameters<typeof rideAt>[1] = 'completed') {
  const smtp = await testSmtp();
  const server = await testServer({ mailer: smtp.mailer });
  return { smtp, server, ride: await rideAt(server, state) };
}

it('mails the route, time, driver, vehicle, fare, VAT, number and seller as text and HTML', async () => {
  const { smtp, server, ride } = await rideWithSmtp('in_progress');
  server.now += 12 * MINUTE;
  await server.call('driver', 'completeTrip', { ...RIDE, track: [] });
  await server.runJobs();

  const total = ride.quoteOre / 100;
  const vat = (total - total / 1.12).toFixed(2);
  expect(smtp.mails).toMatchObject([
    { recipients: ['rider@example.com'], subject: 'Receipt 1: Taxi, 1 Feb 2027 – Fjordvei' },
  ]);
  const { text, html } = smtp.mails[0];
  const rows = [
    ['From', 'Aker Brygge'],
    ['To', 'Grefsen'],
    ['Start', '1 Feb 2027, 10:00'],
    ['End', '1 Feb 2027, 10:12'],
    ['Driver', 'Test driver'],
    ['Vehicle', 'EK 12345, Volvo EX90, Black'],
    ['Base fare', `NOK ${ride.tariff.baseOre / 100}`],
    ['Total', `NOK ${total}`],
    ['Of which VAT 12%', `NOK ${vat.replace('.00', '')}`],
    ['Reference', getBookingReference(ride)],
    ['Paid with Visa •• 4242', `NOK ${total}`],
    ['Seller', 'Eksempel Skyss AS'],
    ['Address', 'Eksempelveien 1, 0150 Oslo'],
    ['Organisation number', '999 999 999'],
  ];
  const visible = String(html)
    .replace(/<[^>]+>/g, '')
    .replace(/\s/g, ' ');
  for (const [label, value] of rows) {
    expect(text).toContain(`${label}: ${value}`);
    expect(visible).toContain(label + value);
  }
  expect(await server.all('receipts')).toMatchObject([
    {
      number: 1,
      status: 'sent',
      sentTo: 'rider@example.com',
      sentAt: server.now,
      totalOre: ride.quoteOre,
    },
  ]);
  expect((await server.booking('ride')).receiptStatus).toBe('sent');
});

it('writes in the rider’s language, to their receipt email', async () => {
  const { smtp, server } = await rideWithSmtp();
  await server.db
    .doc('users/rider')
    .update({ language: 'nb', receiptEmail: 'regnskap@example.no' });
  await server.runJobs();
  expect(smtp.mails[0].recipients).toEqual(['regnskap@example.no']);
  expect(smtp.mails[0].text).toMatch(/^Kvittering 1.*Sjåfør: Test driver.*Svart.*Totalt: \d+ kr/s);
});

it('keeps a name or label with markup, quotes or a line break as text', async () => {
  const { smtp, server } = await rideWithSmtp();
  const odd = '<b>Åse</b> "Q" & co\r\nBcc: other@example.com';
  await server.db.doc('users/rider').update({ name: odd });
  await server.db
    .doc('bookings/ride')
    .update({ 'rider.name': odd, 'driver.name': odd, 'dropoff.label': odd });
  await server.runJobs();

  const [{ recipients, headers, to, text, html }] = smtp.mails;
  const oneLine = odd.replace('\r\n', ' ');
  expect(recipients).toEqual(['rider@example.com']);
  expect(headers.has('bcc')).toBe(false);
  expect(to).toMatchObject({ value: [{ name: oneLine, address: 'rider@example.com' }] });
  expect(text).toContain(`\nTo: ${oneLine}\n`);
  expect(html).not.toContain('<b>');
  expect(html).toContain('&lt;b&gt;Åse&lt;/b&gt; &quot;Q&quot; &amp; co');
});

it('names stops, passengers, a distant town, a place put by hand and a replaced ride', async () => {
  const server = await testServer();
  const dropoff = {
    ...north(30_000),
    label: 'Storgata 5',
    municipality: 'Lunner',
    placedByHand: true,
  };
  const stops = [{ ...north(2000), label: 'Bislett', municipality: 'Oslo' }];
  await rideAt(server, 'completed', { dropoff, stops, passengers: 3 });
  await server.db.doc('bookings/ride').update({ replacesBookingId: 'earlier' });
  await server.runJobs();

  const [{ text }] = server.mails;
  expect(text).toContain('Via: Bislett\nTo: Storgata 5, Lunner (placed by hand)\nPassengers: 3\n');
  expect(text).toContain('This ride replaced one that its driver cancelled');
});

it('says why a fare rose, with both distances and the driver’s reason', async () => {
  const server = await testServer();
  await rideAt(server, 'in_progress');
  const track = drive(server, AKER_BRYGGE, north(-1500), AKER_BRYGGE, GREFSEN);
  await server.call('driver', 'completeTrip', { ...RIDE, track, detourReason: 'diversion' });
  await server.runJobs();

  const { fareChange, estDistanceM } = await server.booking('ride', 'ride');
  const { distance } = formats.en;
  expect(server.mails[0].text).toContain(
    `${distance(fareChange.distanceM)}, not ${distance(estDistanceM)}`,
  );
  expect(server.mails[0].text).toContain('diversion');
});

it('greets the mail server with the sender’s domain', async () => {
  const smtp = await testSmtp();
  await smtp.mailer.send(EMPTY_MAIL);
  expect(smtp.mails).toMatchObject([{ greeting: 'example.com' }]);
});

it('sends no password to a mail server that cannot encrypt', async () => {
  const { mailer } = await testSmtp('user:secret@');
  await expect(mailer.send(EMPTY_MAIL)).rejects.toThrow(/TLS/);
});

it('delivers once through a server that fails three times, with growing pauses', async () => {
  const { smtp, server } = await rideWithSmtp();
  smtp.failuresLeft = 3;
  const triesAfter = [];
  for (const seconds of [9, 1, 39, 1, 159]) {
    await server.advance(seconds * SECOND);
    triesAfter.push(smtp.tries);
  }
  expect(triesAfter).toEqual([1, 2, 2, 3, 3]);
  expect((await server.booking('ride')).receiptStatus).toBe('queued');

  await server.advance(DAY);
  expect([smtp.tries, smtp.mails.length]).toEqual([4, 1]);
  expect((await server.booking('ride')).receiptStatus).toBe('sent');
});

it('ends in the resend state after four failures, and a resend keeps the number', async () => {
  const { smtp, server } = await rideWithSmtp();
  smtp.failuresLeft = 4;
  await server.advance(DAY);
  expect([smtp.tries, smtp.mails.length]).toEqual([4, 0]);
  expect((await server.booking('ride')).receiptStatus).toBe('failed');
  expect(await server.all('receipts')).toMatchObject([{ status: 'failed', sentAt: null }]);

  smtp.failuresLeft = 3;
  await server.call('rider', 'resendReceipt', RIDE);
  await server.advance(DAY);
  expect(smtp.mails).toHaveLength(1);
  expect(await server.all('receipts')).toMatchObject([{ number: 1, status: 'sent' }]);
});

it('resends five times a day, for the rider alone, and a double tap counts once', async () => {
  const server = await testServer();
  await rideAt(server, 'completed');
  await server.runJobs();
  const resend = (uid = 'rider') => outcomeOf(server.call(uid, 'resendReceipt', RIDE));

  expect(await resend('driver')).toBe('not_allowed');
  for (let n = 0; n < 5; n++) {
    expect([await resend(), await resend()]).toEqual(['ok', 'ok']);
    await server.runJobs();
  }
  expect(server.mails).toHaveLength(6);
  expect(await resend()).toBe('resend_limit');
  await server.advance(DAY);
  expect(await resend()).toBe('ok');
});

it('draws no second number and sends no second mail when its jobs repeat', async () => {
  const server = await testServer();
  await rideAt(server, 'completed');
  await server.runJobs();
  await server.run(services => issueReceipt(services, RIDE));
  await server.run(services => mailReceipt(services, { ...RIDE, kind: 'mailReceipt', tries: 1 }));
  await server.runJobs();
  expect(server.mails).toHaveLength(1);
  expect(await server.all('counters')).toEqual([{ last: 1 }]);
});

it('gives a cancellation fee a receipt, and a free cancellation none', async () => {
  const server = await testServer();
  await rideAt(server, 'accepted', { bookingId: 'free' });
  await server.call('rider', 'cancelRide', { bookingId: 'free', seenFeeOre: 0 });
  await rideAt(server, 'accepted');
  await server.advance(3 * MINUTE);
  await sendPosition(server, 'driver', north(500));
  await server.call('rider', 'cancelRide', { ...RIDE, seenFeeOre: 5000 });
  await server.runJobs();

  expect(await server.all('receipts')).toMatchObject([
    { ...RIDE, number: 1, totalOre: 5000, vatOre: 536 },
  ]);
  expect(server.mails[0].text).toContain('Cancellation fee: NOK 50');
  expect(await outcomeOf(server.call('rider', 'resendReceipt', { bookingId: 'free' }))).toBe(
    'wrong_state',
  );
});

it('gives twenty trips that complete together twenty consecutive numbers', async () => {
  const server = await testServer();
  const ride = await rideAt(server, 'in_progress');
  const ids = Array.from({ length: 20 }, (_, n) => `trip${n}`);
  await Promise.all(ids.map(id => addDriver(server, id)));
  await put(
    server,
    Object.fromEntries(ids.map(id => [`bookings/${id}`, { ...ride, id, driverId: id }])),
  );

  await Promise.all(ids.map(id => server.call(id, 'completeTrip', { bookingId: id, track: [] })));
  await server.run(sweep);
  await server.advance(MINUTE);

  const numbers = (await server.all<Receipt>('receipts')).map(receipt => receipt.number);
  expect(numbers.sort((a, b) => a - b)).toEqual(ids.map((_, n) => n + 1));
  expect(server.mails).toHaveLength(20);
}, 120_000);
