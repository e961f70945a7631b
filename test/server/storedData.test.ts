import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { hasEnded, type Booking, type BookingState } from '@domain/booking/booking';
import { DAY, MINUTE } from '@domain/shared/time';
import { fromRoot } from '../../scripts/root';
import { readDatabaseFixture, type DatabaseFixture } from '../fixtures/readFixture';
import {
  outcomeOf,
  pendingOffers,
  put,
  sendPosition,
  testServer,
  type TestServer,
} from './harness';

/** A booking's final state, the amount charged in øre, and the cancel reason. */
type Ending = [state: BookingState, chargedOre: number, cancelReason?: string];

const RIDE_AS_QUOTED: Ending = ['completed', 21_000];
const RENTAL_AS_QUOTED: Ending = ['completed', 90_000];

/** For each fixture, the endings by booking id, in the order in which the bookings are finished. */
const EXPECTED_ENDINGS: Record<string, Record<string, Ending>> = {
  rideRequested: {},
  rideScheduled: { ride: RIDE_AS_QUOTED },
  rideNeedsCard: { ride: RIDE_AS_QUOTED },
  rideCardReplaced: { ride: RIDE_AS_QUOTED },
  rideSearching: { ride: RIDE_AS_QUOTED },
  rideAccepted: { ride: RIDE_AS_QUOTED },
  rideDriverArriving: { ride: RIDE_AS_QUOTED },
  rideArrived: { ride: RIDE_AS_QUOTED },
  rideInProgress: { ride: RIDE_AS_QUOTED },
  rideRated: { ride: RIDE_AS_QUOTED },
  rideReceiptFailed: { ride: RIDE_AS_QUOTED },
  rideShorterFare: { ride: ['completed', 13_400] },
  rideLongerFare: { ride: ['completed', 28_800] },
  ridePaymentDue: { ride: ['completed', 28_800] },
  rideSettling: { ride: ['completed', 28_800] },
  rideNoDriver: { ride: ['no_driver', 0] },
  rideCancelledFree: { ride: ['cancelled_by_rider', 0] },
  rideCancelledWithFee: { ride: ['cancelled_by_rider', 5_000] },
  rideCardFailed: { ride: ['cancelled_by_rider', 0, 'card_failed'] },
  rideDriverSilent: { ride: ['cancelled_by_driver', 0, 'driver_silent'] },
  rideOperator: { ride: ['cancelled_by_driver', 0, 'operator'] },
  rideRiderAbsent: { ride: ['cancelled_by_driver', 0, 'rider_absent'] },
  rideVehicleProblem: { ride: ['cancelled_by_driver', 0, 'vehicle_problem'] },
  rideConditions: { ride: ['cancelled_by_driver', 0, 'conditions'] },
  rideOther: { ride: ['cancelled_by_driver', 0, 'other'] },
  rentalRequested: {},
  rentalConfirmed: { rental: RENTAL_AS_QUOTED },
  rentalNeedsCard: { rental: RENTAL_AS_QUOTED },
  rentalExtending: { rental: RENTAL_AS_QUOTED },
  rentalExtended: { rental: ['completed', 135_000] },
  rentalOverdue: { rental: RENTAL_AS_QUOTED, next: RENTAL_AS_QUOTED },
  rentalReturnedLate: { rental: ['completed', 255_000], next: RENTAL_AS_QUOTED },
  rentalCancelledFree: { rental: ['cancelled_by_rider', 0] },
  rentalNoShow: { rental: ['cancelled_by_rider', 5_000, 'no_show'] },
  rentalCardFailed: { rental: ['cancelled_by_rider', 0, 'card_failed'] },
  rentalNotCollected: { rental: ['cancelled_by_driver', 0, 'not_collected'] },
  rentalOperator: { rental: ['cancelled_by_driver', 0, 'operator'] },
  rentalVehicleProblem: { rental: ['cancelled_by_driver', 0, 'vehicle_problem'] },
  rentalConditions: { rental: ['cancelled_by_driver', 0, 'conditions'] },
  rentalOther: { rental: ['cancelled_by_driver', 0, 'other'] },
};

/** The `confirmRental` input that the rental fixtures were recorded with, without its ids. */
const RENTAL_REQUEST = {
  stationId: 'quay',
  vehicleId: 'terna',
  start: Date.parse('2027-02-01T13:00+01:00'),
  hours: 2,
  declaration: null,
  seenPriceOre: 90_000,
  seenDepositOre: 200_000,
};

const SHARED = readDatabaseFixture('v1/server/shared');

async function loadFixture(name: string): Promise<{ server: TestServer } & DatabaseFixture> {
  const fixture = readDatabaseFixture(`v1/server/${name}`);
  const server = await testServer();
  server.now = fixture.recordedAt;
  await put(server, { ...SHARED.documents, ...fixture.documents });
  for (const { paymentCalls = [] } of [SHARED, fixture]) {
    for (const call of paymentCalls) server.bank.calls.set(call.key, call);
  }
  return { server, ...fixture };
}

async function finishRide(server: TestServer, bookingId: string): Promise<void> {
  const { pickup, scheduledFor, state } = await server.booking(bookingId, 'ride');
  const position = { lat: pickup.lat, lng: pickup.lng };
  const stepsByState = {
    async scheduled() {
      await server.advance(scheduledFor! - 15 * MINUTE - 1 - server.now);
      await sendPosition(server, 'driver', position);
      await server.advance(1);
    },
    async searching() {
      const [offer] = await pendingOffers(server);
      await server.call('driver', 'acceptOffer', { offerId: offer!.id });
    },
    accepted: () => server.call('driver', 'markOnTheWay', { bookingId }),
    driver_arriving: () => server.call('driver', 'markArrived', { bookingId, position }),
    arrived: () => server.call('driver', 'startTrip', { bookingId, position }),
    in_progress: () => server.call('driver', 'completeTrip', { bookingId, track: [] }),
  };
  const firstIndex = Object.keys(stepsByState).indexOf(state);
  for (const step of Object.values(stepsByState).slice(firstIndex)) await step();
}

async function finishRental(server: TestServer, bookingId: string): Promise<void> {
  const { riderId, scheduledFor, state } = await server.booking(bookingId, 'rental');
  if (state === 'confirmed') {
    const pickupCode = await server.db.doc(`users/${riderId}/pickupCodes/${bookingId}`).get();
    await server.advance(Math.max(0, scheduledFor - server.now));
    const proof = { code: pickupCode.get('code') };
    await server.call('host', 'handOverRental', { bookingId, proof, licenceChecked: false });
  }
  await server.call('host', 'takeBackRental', { bookingId, lateHours: 0, depositKept: null });
}

/** Sends the commands that the booking still needs, with the inputs of version 1.0.0. */
async function finishBooking(server: TestServer, bookingId: string): Promise<void> {
  const booking = await server.booking(bookingId);
  const { riderId, paymentStatus, receiptStatus } = booking;
  if (paymentStatus === 'needs_card' || paymentStatus === 'due') {
    await server.call(riderId, 'payWithCard', { bookingId, paymentMethodId: `${riderId}-spare` });
  }
  if (receiptStatus === 'failed') await server.call(riderId, 'resendReceipt', { bookingId });
  if (hasEnded(booking)) return;
  await (booking.kind === 'ride' ? finishRide : finishRental)(server, bookingId);
}

/** Runs the remaining jobs, then checks the bookings, the money, the receipts and the clean-up. */
async function expectEndings(server: TestServer, endings: Record<string, Ending>): Promise<void> {
  await server.advance(2 * DAY);

  const bookings = await server.all<Booking>('bookings');
  expect(bookings.map(({ id }) => id)).toEqual(Object.keys(endings).sort());
  for (const [id, [state, chargedOre, cancelReason = null]] of Object.entries(endings)) {
    expect(await server.booking(id)).toMatchObject({
      state,
      cancelReason,
      finalOre: chargedOre,
      dueOre: 0,
      paymentStatus: chargedOre > 0 ? 'paid' : 'released',
      receiptStatus: chargedOre > 0 ? 'sent' : null,
      rider: { phone: null },
    });
  }

  const charged = bookings.filter(({ finalOre }) => finalOre !== 0);
  expect(await server.all('receipts')).toMatchObject(
    charged.map(({ id, riderId, finalOre }) => ({
      bookingId: id,
      totalOre: finalOre,
      sentTo: `${riderId}@example.com`,
    })),
  );
  const totalOre = Object.values(endings).reduce((sum, [, chargedOre]) => sum + chargedOre, 0);
  expect(server.bank.capturedOre()).toBe(totalOre);
  for (const state of server.bank.states()) expect(['captured', 'released']).toContain(state);
  for (const collection of ['jobs', 'riderLocks', 'driverLocks', 'slots']) {
    expect(await server.all(collection), collection).toEqual([]);
  }
}

test('every server fixture of version 1.0.0 has an expected ending', () => {
  const fileNames = [...Object.keys(EXPECTED_ENDINGS), 'shared'].map(name => `${name}.json`);
  expect(readdirSync(fromRoot('test/fixtures/v1/server')).sort()).toEqual(fileNames.sort());
});

test.each(Object.entries(EXPECTED_ENDINGS))(
  '%s of version 1.0.0 runs to its end',
  async (name, endings) => {
    const { server } = await loadFixture(name);
    await server.runJobs();
    for (const bookingId of Object.keys(endings)) await finishBooking(server, bookingId);
    await expectEndings(server, endings);
  },
);

// Together these hold every `detail` that version 1.0.0 gives a `sendNotice` or `mailNotice` job.
test.each([
  'rideAccepted',
  'rideArrived',
  'rideNeedsCard',
  'rideNoDriver',
  'rideRated',
  'rentalConfirmed',
  'rentalOperator',
  'rentalOverdue',
])('the notices pending in %s of version 1.0.0 are delivered', async name => {
  const { server, documents } = await loadFixture(name);
  const jobs = await server.all<{ kind: string; bookingId: string; detail?: string }>('jobs');
  await server.runJobs();

  expect.hasAssertions();
  for (const { kind, bookingId, detail } of jobs) {
    if (!detail) continue;
    const [party, event] = detail.split('-');
    const uid = documents[`bookings/${bookingId}`]?.[`${party}Id`];
    if (kind === 'mailNotice') {
      expect(server.mails.map(mail => mail.to.address)).toContain(`${uid}@example.com`);
    } else {
      expect(await server.all(`users/${uid}/notices`)).toContainEqual(
        expect.objectContaining({ bookingId, event }),
      );
    }
  }
});

test('a confirmRide that crashed in version 1.0.0 can be repeated, and holds once', async () => {
  const { server } = await loadFixture('rideRequested');
  const { pickup, dropoff } = await server.booking('ride', 'ride');
  await sendPosition(server, 'driver', pickup);
  await server.call('rider', 'confirmRide', {
    bookingId: 'ride',
    pickup,
    dropoff,
    serviceCode: 'taxi',
    scheduledFor: null,
    note: '',
    paymentMethodId: 'rider-card',
    seenPriceOre: 21_000,
  });
  await finishBooking(server, 'ride');

  await expectEndings(server, { ride: RIDE_AS_QUOTED });
  expect(server.bank.states()).toEqual(['captured']);
});

test('a confirmRental that crashed in version 1.0.0 can be repeated, and holds once', async () => {
  const { server } = await loadFixture('rentalRequested');
  await server.call('kari', 'confirmRental', {
    ...RENTAL_REQUEST,
    bookingId: 'rental',
    paymentMethodId: 'kari-card',
  });
  await finishBooking(server, 'rental');

  await expectEndings(server, { rental: RENTAL_AS_QUOTED });
  expect(server.bank.states()).toEqual(['captured', 'released']);
});

test('an extendRental that crashed in version 1.0.0 can be repeated, and holds once', async () => {
  const { server } = await loadFixture('rentalExtending');
  await server.call('kari', 'extendRental', { bookingId: 'rental', hours: 3 });
  await finishBooking(server, 'rental');

  await expectEndings(server, { rental: ['completed', 135_000] });
  expect(server.bank.states()).toEqual(['captured', 'released', 'captured']);
});

test('slots taken in version 1.0.0 refuse an overlapping rental', async () => {
  const { server } = await loadFixture('rentalConfirmed');
  const request = { ...RENTAL_REQUEST, bookingId: 'overlap', paymentMethodId: 'ola-card' };
  expect(await outcomeOf(server.call('ola', 'confirmRental', request))).toBe('time_taken');
});

test('a favourite saved in version 1.0.0 can be renamed', async () => {
  const { server } = await loadFixture('shared');
  await server.call('rider', 'editFavourite', { action: 'rename', id: 'home', label: 'Hjem' });
  expect(await server.all('users/rider/places')).toMatchObject([
    { label: 'Hjem', address: 'Grefsen', lat: 59.955, lng: 10.78 },
  ]);
});

test('a trip rated in version 1.0.0 refuses a second rating', async () => {
  const { server } = await loadFixture('rideRated');
  const rating = { bookingId: 'ride', stars: 1, tags: [], comment: '' };
  expect(await outcomeOf(server.call('rider', 'rateTrip', rating))).toBe('already_rated');
});
