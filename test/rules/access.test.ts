import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import { RENTAL_CODES } from '@domain/booking/fleet';
import { DOCUMENTS, PEOPLE, RULES, rulesWorld } from './world';

const { may, store, whoMay } = rulesWorld();

const owner = ['owner'];
const driver = ['driver'];
const former = ['former'];
const signedIn = PEOPLE.filter(person => person !== 'signedOut');

/** Who may do what to each document. An action that a row leaves out is refused to everyone. */
const TABLE = {
  'users/owner': { get: owner, update: owner },
  'users/owner/places/home': { get: owner, list: owner },
  'users/owner/notices/arrived': { get: owner, list: owner, delete: owner },
  'users/owner/pickupCodes/rental': { get: owner, list: owner },
  'users/owner/pushTokens/phone': {
    get: owner,
    list: owner,
    delete: owner,
  },
  'driverStatus/driver': { get: ['owner', 'driver'], create: driver, update: driver },
  'driverStatus/former': { get: former },
  'driverProfiles/driver': { get: driver },
  'driverProfiles/former': { get: former },
  'bookings/live': { get: ['owner', 'driver'] },
  'bookings/past': { get: owner },
  'bookings/hosted': { get: owner },
  'bookings/offered': { get: owner },
  'offers/pending': { get: driver },
  'paymentMethods/card': { get: owner },
  'receipts/past': { get: owner },
  'ratings/past': { get: owner },
  'serviceTypes/taxi': { get: signedIn, list: signedIn },
  'rentalStations/quay': { get: signedIn, list: signedIn },
  'vehicles/driver-taxi': { get: driver },
  'vehicles/dinghy': { get: signedIn },
  'driverLocks/driver': {},
  'driverSchedules/driver': {},
  'riderLocks/owner': {},
  'ledgers/owner': {},
  'anonymousJobs/owner': {},
  'slots/owner': {},
  'vehicleBlocks/dinghy': {},
  'limits/owner': {},
  'operatorRequests/owner': {},
  'passwordResets/owner': {},
  'ratingWindows/driver': {},
  'reports/owner': {},
  'erasures/owner': {},
  'schedules/owner': {},
  'jobs/owner': {},
  'counters/owner': {},
  'dev/owner': {},
  'users/owner/anythingElse/owner': {},
};

/** Names its owner in every way that a rule could look for. */
const CLAIMED = { riderId: 'owner', userId: 'owner', driverId: 'driver' };

test.each(Object.entries(TABLE))('%s', async (path, allowed) => {
  const data = DOCUMENTS[path] ?? CLAIMED;
  await store({ [path]: data });
  const found = {
    get: await whoMay(db => getDoc(doc(db, path))),
    list: await whoMay(db => getDocs(doc(db, path).parent)),
    update: await whoMay(db => updateDoc(doc(db, path), data)),
    delete: await whoMay(db => deleteDoc(doc(db, path)), { [path]: data }),
  };
  await store({ [path]: null });
  const create = await whoMay(db => setDoc(doc(db, path), data), { [path]: null });

  const nobody = { get: [], list: [], create: [], update: [], delete: [] };
  expect({ ...found, create }).toEqual({ ...nobody, ...allowed });
});

test.each(['users/owner', 'bookings/live', 'serviceTypes/taxi', 'vehicles/dinghy'])(
  '%s is refused to a sign-in whose email is not verified',
  async path => {
    expect(await may('unverifiedOwner', db => getDoc(doc(db, path)))).toBe(false);
  },
);

test('the table has a row for every collection in the rules', () => {
  const inRules = [...RULES.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map(([, name]) => name);
  const inTable = Object.keys(TABLE).map(path => path.split('/').at(-2));
  expect(inRules).toContain('bookings');
  expect(inTable).toEqual(expect.arrayContaining(inRules));
});

test.each([
  ['bookings', 'riderId', '==', 'owner', owner],
  ['bookings', 'visibleToDriver', '==', 'driver', driver],
  ['bookings', 'visibleToDriver', '==', 'former', []],
  ['bookings', 'visibleToDriver', '==', null, []],
  ['bookings', 'driverId', '==', 'former', []],
  ['bookings', 'state', '==', 'searching', []],
  ['offers', 'driverId', '==', 'driver', []],
  ['offers', 'bookingId', '==', 'offered', []],
  ['paymentMethods', 'userId', '==', 'owner', owner],
  ['receipts', 'riderId', '==', 'owner', owner],
  ['receipts', 'driverId', '==', 'former', []],
  ['ratings', 'riderId', '==', 'owner', owner],
  ['ratings', 'driverId', '==', 'former', []],
  ['vehicles', 'driverId', '==', 'driver', driver],
  ['vehicles', 'serviceCode', 'in', RENTAL_CODES, signedIn],
  ['vehicles', 'serviceCode', '==', 'taxi', []],
  ['driverStatus', 'online', '==', true, []],
  ['users', 'email', '==', 'owner@example.com', []],
])('listing %s where %s %s %j is for %j', async (name, field, operator, value, allowed) => {
  const list = db => getDocs(query(collection(db, name), where(field, operator, value)));
  expect(await whoMay(list)).toEqual(allowed);
});

test.each(['places', 'notices', 'pushTokens', 'pickupCodes'])(
  "nobody lists everyone's %s",
  async name => {
    expect(await whoMay(db => getDocs(collectionGroup(db, name)))).toEqual([]);
  },
);
