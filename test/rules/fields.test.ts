import { deleteField, doc, updateDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { driverStatusSchema } from '@domain/ride/driverStatus';
import { userSchema } from '@domain/account/user';
import { rulesWorld } from './world';

const { may, whoMay } = rulesWorld();

const USER = {
  name: {
    good: ['Åse Ødegård', 'Å'.repeat(80)],
    bad: ['', '   ', 'a'.repeat(81), 'Two\nlines', 7],
  },
  phone: { good: ['+4791234567', '+12025550123'], bad: ['', '91234567', '+47 912', 4791234567] },
  receiptEmail: {
    good: ['first.last+trips@example.com'],
    bad: [
      '',
      'no-at',
      'a@example.com, b@example.com',
      'a@example.com\nb',
      `${'a'.repeat(250)}@example.com`,
    ],
  },
  textScale: { good: [1, 1.25, 2], bad: [0.9, 2.1, NaN, '1'] },
  language: { good: ['nb', 'en'], bad: ['sv'] },
  roles: { bad: [['rider', 'driver'], []] },
  id: { bad: ['driver'] },
  authSubject: { bad: ['driver'] },
  email: { bad: ['other@example.com'] },
  createdAt: { bad: [2] },
};

const DRIVER_STATUS = {
  online: { good: [false, true], bad: ['yes'] },
  lat: { good: [71.17, 60], bad: [90.1, NaN, '59.9'] },
  lng: { good: [25.78, 5], bad: [-180.1, Infinity] },
  heading: { good: [0, 359.9], bad: [-1, 361] },
  updatedAt: { good: [1_800_000_002_000], bad: [1.5, new Date()] },
  driverId: { bad: ['former'] },
  vehicleId: { bad: ['former-taxi', 'dinghy', 'missing', ''] },
  serviceCode: { bad: ['limo', 'boat_rental'] },
};

describe.each([
  ['users/owner', 'owner', USER],
  ['driverStatus/driver', 'driver', DRIVER_STATUS],
])('%s', (path, owner, fields) => {
  const write = (field, value) => db => updateDoc(doc(db, path), { [field]: value });

  test.each(Object.entries(fields))('%s', async (field, { good = [], bad }) => {
    for (const value of [...bad, null, deleteField()]) {
      expect(await may(owner, write(field, value)), JSON.stringify(value)).toBe(false);
    }
    for (const value of good) {
      expect(await whoMay(write(field, value)), JSON.stringify(value)).toEqual([owner]);
    }
  });

  test('takes no other field', async () => {
    expect(await may(owner, write('premium', true))).toBe(false);
  });
});

test('every field in the schemas has a case', () => {
  expect(Object.keys(USER).sort()).toEqual(Object.keys(userSchema.shape).sort());
  // driverPosition.test.ts has the cases for visibleToRider, which the server writes.
  const driverFields = driverStatusSchema.omit({ visibleToRider: true }).shape;
  expect(Object.keys(DRIVER_STATUS).sort()).toEqual(Object.keys(driverFields).sort());
});
