import { setTimeout } from 'node:timers/promises';
import {
  collection,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { ENDED_STATES, OPEN_STATES } from '@domain/booking/booking';
import { MINUTE, SECOND } from '@domain/shared/time';
import { DOCUMENTS, rulesWorld } from './world';

const { store, may, whoMay } = rulesWorld();
const seePosition = db => getDoc(doc(db, 'driverStatus/driver'));
const choose = vehicle => db => updateDoc(doc(db, 'driverStatus/driver'), vehicle);

test('the rider sees the driver from acceptance until the ride ends', async () => {
  const visibleIn = [];
  for (const state of [...OPEN_STATES, ...ENDED_STATES]) {
    await store({ 'bookings/live': { ...DOCUMENTS['bookings/live'], state } });
    if (await may('owner', seePosition)) visibleIn.push(state);
  }
  expect(visibleIn).toEqual(['accepted', 'driver_arriving', 'arrived', 'in_progress']);
});

test('a driver who has only been offered the ride stays hidden', async () => {
  await store({ 'driverLocks/driver': { bookingId: 'offered' } });
  expect(await whoMay(seePosition)).toEqual(['driver']);
});

test('a driver between jobs is seen by no rider', async () => {
  await store({ 'driverLocks/driver': null });
  expect(await whoMay(seePosition)).toEqual(['driver']);
});

test("sight passes to the rider of the driver's next job", async () => {
  await store({
    'bookings/next': { ...DOCUMENTS['bookings/live'], riderId: 'stranger' },
    'driverLocks/driver': { bookingId: 'next' },
  });
  expect(await whoMay(seePosition)).toEqual(['stranger', 'driver']);
});

test('a driver can change to another vehicle of their own, but not to a rental', async () => {
  await store({ 'vehicles/limo': { driverId: 'driver', serviceCode: 'limo' } });
  expect(await may('driver', choose({ vehicleId: 'limo', serviceCode: 'limo' }))).toBe(true);
  expect(await may('driver', choose({ vehicleId: 'dinghy', serviceCode: 'boat_rental' }))).toBe(
    false,
  );
});

/** The rules read the real clock, so a test must not straddle two of their 20-minute periods. */
async function waitOutPeriodBoundary() {
  const remainingMs = 20 * MINUTE - (Date.now() % (20 * MINUTE));
  if (remainingMs < 20 * SECOND) await setTimeout(remainingMs);
}

describe('without lookups', () => {
  const status = DOCUMENTS['driverStatus/driver'];
  const updateStatus = changes => db => updateDoc(doc(db, 'driverStatus/driver'), changes);
  const noPosition = { lat: deleteField(), lng: deleteField(), heading: deleteField() };

  test('visibleToRider shows the position to that rider alone', async () => {
    await store({
      'driverLocks/driver': null,
      'driverStatus/driver': { ...status, visibleToRider: 'owner' },
    });
    expect(await whoMay(seePosition)).toEqual(['owner', 'driver']);
  });

  test('a driver cannot change visibleToRider', async () => {
    await store({ 'driverStatus/driver': { ...status, visibleToRider: 'owner' } });
    expect(await may('driver', updateStatus({ visibleToRider: 'stranger' }))).toBe(false);
  });

  test('a driver cannot create a status with visibleToRider', async () => {
    await store({ 'driverStatus/driver': null });
    const created = { ...status, visibleToRider: 'stranger' };
    expect(await may('driver', db => setDoc(doc(db, 'driverStatus/driver'), created))).toBe(false);
  });

  test.each([
    ['needs no lookup after a recent one', 0, 0, ['driver']],
    ['needs the lookups again after 20 minutes', -20 * MINUTE, 0, []],
    ['cannot postpone the lookups with a future time', 0, 20 * MINUTE, []],
  ])('a position update %s', async (_title, storedOffsetMs, writtenOffsetMs, expected) => {
    await waitOutPeriodBoundary();
    const now = Date.now();
    await store({
      'users/driver': null,
      'driverStatus/driver': {
        ...status,
        visibleToRider: 'owner',
        updatedAt: now + storedOffsetMs,
      },
    });
    const update = updateStatus({ lat: 60, updatedAt: now + writtenOffsetMs });
    expect(await whoMay(update)).toEqual(expected);
  });

  test.each([null, { ...status, online: false }])(
    'going online from the status %j needs the role',
    async stored => {
      await store({ 'users/driver': { roles: ['rider'] }, 'driverStatus/driver': stored });
      expect(await may('driver', db => setDoc(doc(db, 'driverStatus/driver'), status))).toBe(false);
    },
  );

  test.each([false, true])('removing the position with online %s', async online => {
    expect(await may('driver', updateStatus({ ...noPosition, online }))).toBe(!online);
  });
});

test.each([
  ['pending', ['driver']],
  ['accepted', ['driver']],
  ['declined', []],
  ['expired', []],
])('an offer that is %s can be read by %j', async (result, expected) => {
  await store({ 'offers/pending': { ...DOCUMENTS['offers/pending'], result } });
  expect(await whoMay(db => getDoc(doc(db, 'offers/pending')))).toEqual(expected);
});

test('a driver can list their pending offers', async () => {
  const filters = [where('driverId', '==', 'driver'), where('result', '==', 'pending')];
  const listOffers = db => getDocs(query(collection(db, 'offers'), ...filters));
  expect(await whoMay(listOffers)).toEqual(['driver']);
});
