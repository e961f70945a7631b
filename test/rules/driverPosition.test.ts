import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { ENDED_STATES, OPEN_STATES } from '@domain/booking/booking';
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
