import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { fromRoot } from '../../scripts/root';
import { HOST, PORTS } from '../../dev/emulator/ports';

export const RULES = readFileSync(fromRoot('firestore.rules'), 'utf8');

/** Each name is that person's uid. `driver` is driving `owner`; `former` has lost the role. */
export const PEOPLE = ['signedOut', 'stranger', 'owner', 'driver', 'former'];

const user = (id, roles) => ({
  id,
  authSubject: id,
  name: 'Sample',
  phone: '+4740000000',
  email: `${id}@example.com`,
  receiptEmail: `${id}@example.com`,
  roles,
  textScale: 1,
  language: 'en',
  createdAt: 1,
});

const status = driverId => ({
  driverId,
  online: true,
  vehicleId: `${driverId}-taxi`,
  serviceCode: 'taxi',
  lat: 59.91,
  lng: 10.73,
  geohash: 'u4xsu6zzzz',
  heading: 90,
  updatedAt: 1_800_000_000_000,
});

export const DOCUMENTS = {
  'users/stranger': user('stranger', ['rider']),
  'users/owner': user('owner', ['rider']),
  'users/driver': user('driver', ['rider', 'driver']),
  'users/former': user('former', ['rider']),
  'users/owner/places/home': { userId: 'owner', label: 'Home' },
  'users/owner/pushTokens/phone': { token: 'token', updatedAt: 1 },
  'users/owner/pickupCodes/rental': { code: '4821' },
  'driverStatus/driver': status('driver'),
  'driverStatus/former': status('former'),
  'driverProfiles/driver': { active: true },
  'driverProfiles/former': { active: false },
  'driverLocks/driver': { bookingId: 'live' },
  'bookings/live': {
    riderId: 'owner',
    driverId: 'driver',
    visibleToDriver: 'driver',
    state: 'in_progress',
  },
  'bookings/past': {
    riderId: 'owner',
    driverId: 'former',
    visibleToDriver: null,
    state: 'completed',
  },
  'bookings/hosted': {
    riderId: 'owner',
    driverId: 'former',
    visibleToDriver: 'former',
    state: 'confirmed',
  },
  'bookings/offered': {
    riderId: 'owner',
    driverId: null,
    visibleToDriver: null,
    state: 'searching',
  },
  'offers/pending': { bookingId: 'offered', driverId: 'driver', result: 'pending' },
  'paymentMethods/card': { userId: 'owner', last4: '4242' },
  'receipts/past': { riderId: 'owner', driverId: 'former', status: 'sent' },
  'ratings/past': { riderId: 'owner', driverId: 'former', stars: 2 },
  'serviceTypes/taxi': { code: 'taxi', baseOre: 5800 },
  'rentalStations/quay': { name: 'Quay' },
  'vehicles/driver-taxi': { driverId: 'driver', serviceCode: 'taxi' },
  'vehicles/former-taxi': { driverId: 'former', serviceCode: 'taxi' },
  'vehicles/dinghy': { driverId: 'driver', serviceCode: 'boat_rental' },
};

/** Gives each test in the file a database that holds DOCUMENTS and nothing else. */
export function rulesWorld() {
  let environment;
  const databases = {};

  /** Writes as the server does. A null deletes. */
  const store = documents =>
    environment.withSecurityRulesDisabled(async context => {
      const db = context.firestore();
      const batch = writeBatch(db);
      for (const [path, data] of Object.entries(documents)) {
        if (data) batch.set(doc(db, path), data);
        else batch.delete(doc(db, path));
      }
      await batch.commit();
    });

  async function may(person, action) {
    try {
      await action(databases[person]);
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') return false;
      throw error;
    }
  }

  /** Whoever succeeds leaves `undo` to be stored before the next one tries. */
  async function whoMay(action, undo?) {
    const allowed = [];
    for (const person of PEOPLE) {
      if (!(await may(person, action))) continue;
      allowed.push(person);
      if (undo) await store(undo);
    }
    return allowed;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-fjordvei-rules',
      firestore: { host: HOST, port: PORTS.firestore, rules: RULES },
    });
    for (const person of PEOPLE) {
      const context =
        person === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(person, { email_verified: true });
      databases[person] = context.firestore();
    }
    databases.unverifiedOwner = environment.authenticatedContext('owner').firestore();
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await store(DOCUMENTS);
  });
  afterAll(() => environment.cleanup());

  return { store, may, whoMay };
}
