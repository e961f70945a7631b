import { describe, expect, test } from 'vitest';
import { getBookingReference } from '@domain/account/reference';
import { formats } from '@domain/shared/format';
import { DAY, HOUR, MINUTE, startOfDay } from '@domain/shared/time';
import { getJobId } from '../../functions/jobs/job';
import { runJob, sweep } from '../../functions/jobs/runner';
import { enqueueDailyJobs } from '../../functions/operator/dailyJobs';
import { deleteExpiredDocuments } from '../../functions/operator/retention';
import {
  addRider,
  AKER_BRYGGE,
  bookRide,
  drive,
  GREFSEN,
  north,
  put,
  rideAt,
  START,
  testServer,
  type TestServer,
} from './harness';

const { money } = formats.en;

const listSummaries = ({ mails }: TestServer) =>
  mails.filter(({ subject }) => subject.startsWith('Daily summary'));
const listSubjects = (server: TestServer) => listSummaries(server).map(({ subject }) => subject);

/** A server whose first sweep was on 1 February 2027. */
async function createSweptServer(overrides = {}) {
  const server = await testServer(overrides);
  await server.run(sweep);
  return server;
}

async function sweepAtStartOf(server: TestServer, day: string) {
  server.now = startOfDay(day) + 5 * MINUTE;
  await server.run(sweep);
  await server.runJobs();
}

describe('the daily summary', () => {
  test('lists failed bookings, raised fares, unpaid amounts and low ratings', async () => {
    const server = await createSweptServer();
    await addRider(server, 'rider');
    const failed = await bookRide(server, { bookingId: 'failed' });
    await server.advance(5 * MINUTE);

    await rideAt(server, 'in_progress', { bookingId: 'raised' });
    const track = drive(server, AKER_BRYGGE, north(-1500), AKER_BRYGGE, GREFSEN);
    await server.call('driver', 'completeTrip', {
      bookingId: 'raised',
      track,
      detourReason: 'diversion',
    });
    await server.call('rider', 'rateTrip', {
      bookingId: 'raised',
      stars: 2,
      tags: [],
      comment: 'Omvei',
    });
    await server.runJobs();
    const raised = await server.booking('raised');

    const unpaid = await rideAt(server, 'completed', { bookingId: 'unpaid' });
    await server.call('rider', 'rateTrip', {
      bookingId: 'unpaid',
      stars: 3,
      tags: [],
      comment: '',
    });
    server.bank.plan('capture', ...Array(4).fill('decline'));
    await server.advance(HOUR);
    await sweepAtStartOf(server, '2027-02-02');

    const [{ to, text }] = listSummaries(server);
    expect(to.address).toBe('operator@example.com');
    const expected = [
      'Completed rides: 2',
      `Total: ${money(raised.finalOre + unpaid.finalOre)}`,
      `Failed bookings: 1\n${getBookingReference(failed)}: Taxi, no driver`,
      `Raised fares: 1\n${getBookingReference(raised)}: Taxi, Test driver, ${money(raised.quoteOre)} to ${money(raised.finalOre)}`,
      `Unpaid now: ${money(unpaid.finalOre)}\n${getBookingReference(unpaid)}`,
      `Low ratings: 1\n${getBookingReference(raised)}: Taxi, Test driver, 2 of 5, “Omvei”`,
    ];
    for (const lines of expected) expect(text).toContain(lines);
  });

  test('attaches the receipt of a rider who has deleted their account, with its driver', async () => {
    const server = await createSweptServer();
    const ride = await rideAt(server, 'completed');
    await server.runJobs();
    await server.call('rider', 'deleteAccount', {});
    await sweepAtStartOf(server, '2027-02-02');

    const [{ filename, content }] = listSummaries(server)[0].attachments;
    expect(filename).toBe('fjordvei-2027-02-01.csv');
    expect(content).toContain(
      `\r\n1;01.02.2027 10:00;${getBookingReference(ride)};Taxi;Test driver;`,
    );
  });

  test('ends each day at Norwegian midnight, also when the clocks change', async () => {
    const server = await testServer();
    await sweepAtStartOf(server, '2027-03-28');
    for (const time of ['2027-03-28T23:59+02:00', '2027-03-29T00:00+02:00']) {
      server.now = Date.parse(time);
      await rideAt(server, 'completed', { bookingId: time });
      await server.runJobs();
    }
    await sweepAtStartOf(server, '2027-03-30');
    expect(listSummaries(server).map(({ text }) => /Receipts: \d+/.exec(text)[0])).toEqual([
      'Receipts: 1',
      'Receipts: 1',
    ]);
  });

  test('is sent once however often and concurrently the sweep runs', async () => {
    const server = await createSweptServer();
    server.now += DAY;
    await Promise.all([server.run(sweep), server.run(sweep)]);
    await server.advance(HOUR);
    await server.run(sweep);
    expect(listSubjects(server)).toEqual(['Daily summary, 1 Feb 2027 – Fjordvei']);
  });

  test('is sent for each day that an outage covered', async () => {
    const server = await createSweptServer();
    await sweepAtStartOf(server, '2027-02-04');
    expect(listSubjects(server).sort()).toEqual(
      [1, 2, 3].map(day => `Daily summary, ${day} Feb 2027 – Fjordvei`),
    );
  });

  test('is sent after a run that crashed before mailing', async () => {
    const server = await createSweptServer();
    server.now += DAY;
    await server.run(enqueueDailyJobs);
    await new Promise(resolve => {
      server.overrides.mailer = { send: () => new Promise(() => resolve(null)) };
      void server.run(services =>
        runJob(services, getJobId({ kind: 'mailDailySummary', day: '2027-02-01' })),
      );
    });
    delete server.overrides.mailer;
    await server.advance(HOUR);
    expect(listSummaries(server)).toHaveLength(1);
  });

  test('is not sent when the operator has no address', async () => {
    const server = await createSweptServer({ operatorEmail: null });
    await sweepAtStartOf(server, '2027-02-02');
    expect([server.mails, await server.all('jobs')]).toEqual([[], []]);
  });

  test.each(['2027-01-05', ' 5.1.2027'])('is sent on request for the day %j', async day => {
    const server = await testServer();
    await server.operatorWrites('operatorRequests/one', { action: 'summary', day });
    await server.runJobs();
    expect(listSubjects(server)).toEqual(['Daily summary, 5 Jan 2027 – Fjordvei']);
  });
});

describe('retention', () => {
  const COLLECTIONS = ['reports', 'operatorRequests', 'bookings', 'ratings', 'receipts', 'ledgers'];

  async function listNonEmptyCollections(server: TestServer) {
    const documents = await Promise.all(COLLECTIONS.map(name => server.all(name)));
    return COLLECTIONS.filter((_name, index) => documents[index].length > 0);
  }

  test('deletes each kind of document when its period is over, and no sooner', async () => {
    const server = await testServer();
    const bookingId = (await rideAt(server, 'completed')).id;
    await server.call('rider', 'rateTrip', { bookingId, stars: 5, tags: [], comment: '' });
    await server.call('rider', 'reportProblem', {
      bookingId,
      reportId: 'one',
      category: 'fare',
      text: 'Dyrt',
    });
    await server.operatorWrites('operatorRequests/one', { action: 'find', bookingId });
    await server.runJobs();

    for (const [years, keptBefore, keptAfter] of [
      [1, 6, 4],
      [3, 4, 2],
      [6, 2, 0],
    ]) {
      for (const [extraDays, keptCount] of [
        [0, keptBefore],
        [7, keptAfter],
      ]) {
        server.now = new Date(START).setUTCFullYear(2027 + years) + extraDays * DAY;
        await server.run(deleteExpiredDocuments);
        expect(await listNonEmptyCollections(server)).toEqual(
          COLLECTIONS.slice(COLLECTIONS.length - keptCount),
        );
      }
    }
  });

  test('runs daily, until every batch is done, and keeps a booking that has not ended', async () => {
    const server = await createSweptServer({ operatorEmail: null });
    const expired = Array.from({ length: 501 }, (_, index) => [
      `bookings/${index}`,
      { endedAt: 1 },
    ]);
    await put(server, { ...Object.fromEntries(expired), 'bookings/open': { endedAt: null } });
    await sweepAtStartOf(server, '2027-02-02');
    expect(await server.all('bookings')).toEqual([{ endedAt: null }]);
  });
});
