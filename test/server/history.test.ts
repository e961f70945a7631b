import { describe, expect, test } from 'vitest';
import { PAST_JOBS_PER_PAGE } from '@domain/history/pastJob';
import { HOUR } from '@domain/shared/time';
import { getJobId } from '../../functions/jobs/job';
import { runJob } from '../../functions/jobs/runner';
import { holdsJob } from '../../functions/payments/ledger';
import { readDatabaseFixture } from '../fixtures/readFixture';
import {
  addDriver,
  addRider,
  AKER_BRYGGE,
  GREFSEN,
  outcomeOf,
  put,
  rideAt,
  testServer,
} from './harness';

function readStoredBooking(fixtureName: string, bookingId: string) {
  return readDatabaseFixture(`v1/server/${fixtureName}`).documents[`bookings/${bookingId}`];
}

const STORED_RIDE = readStoredBooking('rideRated', 'ride');

/** A server with `driver`, and a completed ride of version 1.0.0 for each entry of `overrides`. */
async function createServerWithJobs(overrides: object[]) {
  const server = await testServer();
  await addDriver(server, 'driver');
  const bookings = overrides.map((fields, index) => [
    `bookings/job-${index}`,
    { ...STORED_RIDE, ...fields, id: `job-${index}` },
  ]);
  await put(server, Object.fromEntries(bookings));
  return server;
}

test('a redacted ride is listed with its districts, and nothing of the rider', async () => {
  const server = await testServer();
  server.geo.nameDistrict = ({ lat }) => (lat === GREFSEN.lat ? 'Grefsen, Oslo' : 'Vika, Oslo');
  const ride = await rideAt(server, 'completed', {
    pickup: { ...AKER_BRYGGE, label: 'Stranden 1' },
    dropoff: { ...GREFSEN, label: 'Kjelsåsveien 20' },
  });
  await server.advance(2 * HOUR);

  expect(await server.call('driver', 'listPastJobs', {})).toEqual({
    jobs: [
      {
        bookingId: 'ride',
        kind: 'ride',
        serviceCode: 'taxi',
        state: 'completed',
        endedAt: ride.endedAt,
        amountOre: ride.finalOre,
        pickupDistrict: 'Vika, Oslo',
        dropoffDistrict: 'Grefsen, Oslo',
      },
    ],
    nextCursor: null,
  });
});

test('a rental of version 1.0.0 is listed for its host', async () => {
  const rental = readStoredBooking('rentalReturnedLate', 'rental');
  const server = await testServer();
  await addDriver(server, 'host');
  await put(server, { 'bookings/rental': rental });

  expect((await server.call('host', 'listPastJobs', {})).jobs).toEqual([
    {
      bookingId: 'rental',
      kind: 'rental',
      serviceCode: 'boat_rental',
      state: 'completed',
      endedAt: rental.endedAt,
      amountOre: 2550_00,
      stationName: 'Aker Brygge',
      vehicleModel: 'Pioner 14',
    },
  ]);
});

test("open jobs and other drivers' jobs are neither listed nor counted", async () => {
  const server = await createServerWithJobs([
    {},
    { driverId: 'other' },
    { state: 'in_progress', endedAt: null, finalOre: null },
  ]);

  expect((await server.call('driver', 'listPastJobs', {})).jobs).toMatchObject([
    { bookingId: 'job-0' },
  ]);
  expect((await server.call('driver', 'getWorkSummary', {})).today).toEqual({
    jobCount: 1,
    amountOre: 210_00,
  });
});

test('pages hold each job once, latest first, also where jobs ended at the same time', async () => {
  const endTimes = Array.from({ length: 2 * PAST_JOBS_PER_PAGE }, (_, index) =>
    Math.floor(index / 7),
  );
  const server = await createServerWithJobs(endTimes.map(endedAt => ({ endedAt })));

  const firstPage = await server.call('driver', 'listPastJobs', {});
  const lastPage = await server.call('driver', 'listPastJobs', { cursor: firstPage.nextCursor });

  const jobs = [...firstPage.jobs, ...lastPage.jobs];
  expect(jobs.map(job => job.endedAt)).toEqual([...endTimes].reverse());
  expect(new Set(jobs.map(job => job.bookingId)).size).toBe(endTimes.length);
  expect(lastPage.nextCursor).toBeNull();
});

test('the day and the week start at midnight in Norway', async () => {
  const server = await createServerWithJobs([
    { endedAt: Date.parse('2027-06-06T23:59:59+02:00'), finalOre: 1 },
    { endedAt: Date.parse('2027-06-07T00:00:00+02:00'), finalOre: 20 },
    { endedAt: Date.parse('2027-06-08T23:59:59+02:00'), finalOre: 300 },
    { endedAt: Date.parse('2027-06-09T00:00:00+02:00'), finalOre: 4000 },
  ]);
  server.now = Date.parse('2027-06-09T00:30:00+02:00');

  expect(await server.call('driver', 'getWorkSummary', {})).toMatchObject({
    today: { jobCount: 1, amountOre: 4000 },
    week: { jobCount: 3, amountOre: 4320 },
  });
});

test('a cancellation fee counts towards the total', async () => {
  const server = await createServerWithJobs([
    {},
    readStoredBooking('rideCancelledWithFee', 'ride'),
  ]);

  expect((await server.call('driver', 'getWorkSummary', {})).today).toEqual({
    jobCount: 2,
    amountOre: 260_00,
  });
});

test('a free cancellation is not counted as a job', async () => {
  const server = await createServerWithJobs([{ state: 'cancelled_by_driver', finalOre: 0 }]);

  expect((await server.call('driver', 'getWorkSummary', {})).today.jobCount).toBe(0);
});

test('a driver with no jobs has zero totals and their rating', async () => {
  const server = await createServerWithJobs([]);
  await put(server, { 'driverProfiles/driver': { active: true, rating: 4.7 } });

  const zero = { jobCount: 0, amountOre: 0 };
  expect(await server.call('driver', 'getWorkSummary', {})).toEqual({
    today: zero,
    week: zero,
    rating: 4.7,
  });
});

test.each(['listPastJobs', 'getWorkSummary'])('%s needs the driver role', async name => {
  const server = await createServerWithJobs([{}]);
  await addRider(server, 'driver');

  expect(await outcomeOf(server.call('driver', name, {}))).toBe('not_allowed');
});

describe('after the rider has deleted their account', () => {
  test.each([
    ['was mailed', server => server.runJobs()],
    [
      'was still queued',
      server => server.run(services => runJob(services, getJobId(holdsJob('ride')))),
    ],
  ])(
    "the driver's totals are unchanged, if the receipt %s",
    async (_receiptState, settlePayment) => {
      const server = await testServer();
      const { finalOre } = await rideAt(server, 'completed');
      await settlePayment(server);
      await server.call('rider', 'deleteAccount', {});

      expect(await server.all('bookings')).toEqual([]);
      const { today } = await server.call('driver', 'getWorkSummary', {});
      expect(today).toEqual({ jobCount: 1, amountOre: finalOre });
    },
  );

  test('a rental is listed with its time and amount alone', async () => {
    const rental = readStoredBooking('rentalReturnedLate', 'rental');
    const server = await testServer();
    await addDriver(server, 'host');
    await put(server, {
      'bookings/rental': { ...rental, paymentStatus: 'paid', receiptStatus: 'sent' },
    });
    await server.call(rental.riderId, 'deleteAccount', {});

    expect((await server.call('host', 'listPastJobs', {})).jobs).toEqual([
      {
        bookingId: 'rental',
        kind: 'anonymous',
        serviceCode: 'boat_rental',
        state: 'completed',
        endedAt: rental.endedAt,
        amountOre: 2550_00,
      },
    ]);
  });

  test("their jobs keep their order among other riders', across pages", async () => {
    const server = await createServerWithJobs(
      Array.from({ length: PAST_JOBS_PER_PAGE + 5 }, (_, index) => ({
        riderId: index % 2 === 0 ? 'rider' : 'other',
        endedAt: STORED_RIDE.endedAt - Math.floor(index / 3),
      })),
    );
    async function listBookingIds() {
      const first = await server.call('driver', 'listPastJobs', {});
      const second = await server.call('driver', 'listPastJobs', { cursor: first.nextCursor });
      return [...first.jobs, ...second.jobs].map(({ bookingId }) => bookingId);
    }
    const expectedIds = await listBookingIds();
    await server.call('rider', 'deleteAccount', {});

    expect(await listBookingIds()).toEqual(expectedIds);
  });
});
