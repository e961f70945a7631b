import { expect, it } from 'vitest';
import { getBookingReference } from '@domain/account/reference';
import { formats } from '@domain/shared/format';
import { DAY } from '@domain/shared/time';
import { outcomeOf, rideAt, testServer, type TestServer } from '../harness';
import { testSmtp } from './smtp';

const REPORT = {
  reportId: 'one',
  bookingId: 'ride',
  category: 'lost_item',
  text: 'Blå <b>sekk</b>',
} as const;

const sendReport = (server: TestServer, changes = {}) =>
  outcomeOf(server.call('rider', 'reportProblem', { ...REPORT, ...changes }));
const listOperatorMails = ({ mails }: TestServer) =>
  mails.filter(({ to }) => to.address === 'operator@example.com');

async function completeRide(overrides = {}) {
  const server = await testServer(overrides);
  const ride = await rideAt(server, 'completed');
  await server.runJobs();
  return { server, ride };
}

it('mails a report to the operator with the trip’s facts, and its text as text', async () => {
  const { server, ride } = await completeRide();
  await sendReport(server);
  await server.runJobs();

  const [{ subject, text, html }] = listOperatorMails(server);
  expect(subject).toBe(`Lost item: ${getBookingReference(ride)} – Fjordvei`);
  const facts = [
    REPORT.text,
    'rider@example.com',
    'driver@example.com',
    'From: Aker Brygge',
    'EK 12345',
    `Total: ${formats.en.money(ride.finalOre)}`,
  ];
  for (const fact of facts) expect(text).toContain(fact);
  expect(html).not.toContain('<b>');
});

it('stores and mails a report once when it is repeated', async () => {
  const { server } = await completeRide();
  expect(await Promise.all([sendReport(server), sendReport(server)])).toEqual(['ok', 'ok']);
  await server.runJobs();
  expect(await sendReport(server)).toBe('ok');
  await server.runJobs();
  expect(await server.all('reports')).toHaveLength(1);
  expect(listOperatorMails(server)).toHaveLength(1);
});

it('refuses a repeat with other content', async () => {
  const { server } = await completeRide();
  await sendReport(server);
  expect(await sendReport(server, { text: 'Rød sekk' })).toBe('request_conflict');
  expect(await server.all('reports')).toMatchObject([{ text: REPORT.text }]);
});

it('refuses an empty text, a text over 1,000 characters and an unknown category', async () => {
  const { server } = await completeRide();
  for (const changes of [{ text: ' \n' }, { text: 'å'.repeat(1001) }, { category: 'praise' }]) {
    expect(await sendReport(server, changes)).toBe('invalid_input');
  }
});

it('takes five reports a day from one rider', async () => {
  const { server } = await completeRide();
  for (const reportId of 'abcde') expect(await sendReport(server, { reportId })).toBe('ok');
  expect(await sendReport(server)).toBe('rate_limited');
  server.now += DAY;
  expect(await sendReport(server)).toBe('ok');
});

it('only stores a report when the operator has no address', async () => {
  const { server } = await completeRide({ operatorEmail: null });
  await sendReport(server);
  await server.advance(DAY);
  expect(await server.all('reports')).toHaveLength(1);
  expect(await server.all('jobs')).toEqual([]);
});

it('delivers a report after the mail server has been down for hours', async () => {
  const smtp = await testSmtp();
  const { server } = await completeRide({ mailer: smtp.mailer });
  smtp.failuresLeft = 8;
  await sendReport(server);
  await server.advance(DAY);
  expect(smtp.mails.at(-1).recipients).toEqual(['operator@example.com']);
});
