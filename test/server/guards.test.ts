import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { commands } from '@domain/commands';
import { MAX_TRACK_POINTS } from '@domain/commands/ride';
import { HOUR, MINUTE } from '@domain/shared/time';
import { consumeRateLimit } from '../../functions/core/limits';
import { MAX_REQUEST_BYTES } from '../../functions/core/commandRouter';
import { CARD_TRIES } from '../../functions/payments/cards';
import {
  addDriver,
  addRider,
  bookRide,
  outcomeOf,
  rideAt,
  rideRequest,
  testServer,
} from './harness';
import { addQuay, rent } from './harness/rentals';
import { accountRequests } from './requests/account';
import { card, done, language, ride } from './requests/fields';
import { rentalRequests } from './requests/rental';
import { rideRequests } from './requests/ride';

/** For each command: a well-formed request, and who alone may send it if it is about their things. */
const REQUESTS = {
  ping: [{}],
  listPastJobs: [{}],
  getWorkSummary: [{}],
  payWithCard: [{ ...done, ...card }, 'rider'],
  ...rideRequests,
  ...rentalRequests,
  ...accountRequests,
};
const rows = Object.entries(REQUESTS).map(([name, [input, owner]]) => ({ name, input, owner }));

/** The rider, with a session from before a password reset. */
async function createRevokedCaller(server) {
  await server.auth.createUser({ uid: 'rider', email: 'rider@example.com' });
  await server.auth.updateUser('rider', { password: 'a new password' });
  return { uid: 'rider', emailVerified: true, signedInAt: Date.now() - MINUTE };
}

describe('a revoked session, when Authentication answers after the handler has read', () => {
  async function createSlowAuthServer() {
    const server = await testServer();
    await addRider(server, 'rider');
    const getUsers = server.auth.getUsers.bind(server.auth);
    server.auth.getUsers = identifiers => sleep(500).then(() => getUsers(identifiers));
    return { server, caller: await createRevokedCaller(server) };
  }

  test('creates no booking', async () => {
    const { server, caller } = await createSlowAuthServer();
    const request = await rideRequest(server);
    expect(await outcomeOf(server.call(caller, 'confirmRide', request))).toBe('signed_out');
    expect(await server.all('bookings')).toEqual([]);
  });

  test('does not reach the card vendor', async () => {
    const { server, caller } = await createSlowAuthServer();
    const [request] = REQUESTS.addCard;
    expect(await outcomeOf(server.call(caller, 'addCard', request))).toBe('signed_out');
    expect(server.bank.calls.size).toBe(0);
  });
});

describe('every command', () => {
  test('is in this table, with a well-formed request', () => {
    expect(Object.keys(REQUESTS).sort()).toEqual(Object.keys(commands).sort());
    for (const { name, input } of rows)
      expect(commands[name].input.safeParse(input).error, name).toBeUndefined();
  });

  test('needs a sign-in, but for resetting a password and ending pushes', async () => {
    const server = await testServer();
    for (const { name, input } of rows) {
      const expected = ['sendPasswordReset', 'forgetPushToken'].includes(name)
        ? 'ok'
        : 'signed_out';
      expect(await outcomeOf(server.call(null, name, input)), name).toBe(expected);
    }
  });

  test('needs a verified email, but for signing up', async () => {
    const server = await testServer();
    const caller = { uid: 'rider', email: 'rider@example.com', emailVerified: false };
    const exempt = ['sendPasswordReset', 'forgetPushToken', 'sendVerification', 'createAccount'];
    for (const { name, input } of rows.filter(row => !exempt.includes(row.name))) {
      expect(await outcomeOf(server.call(caller, name, input)), name).toBe('email_unverified');
    }
  });

  test('that adds or charges a card refuses a session from before a password reset', async () => {
    const server = await testServer();
    const caller = await createRevokedCaller(server);
    const charging = /^(addCard|payWithCard|(confirm|change|extend)(Ride|Rental))$/;
    for (const { name, input } of rows.filter(row => charging.test(row.name))) {
      expect(await outcomeOf(server.call(caller, name, input)), name).toBe('signed_out');
    }
  });

  test('refuses text with half an emoji', async () => {
    const server = await testServer();
    const [request] = REQUESTS.confirmRide;
    const pickup = { ...request.pickup, label: 'Hjem \ud83d' };
    expect(await outcomeOf(server.call('rider', 'confirmRide', { ...request, pickup }))).toBe(
      'invalid_input',
    );
  });

  test.each(['orderPizza', 'constructor', undefined])(
    'is looked up by name, and %s is refused',
    async name => {
      const server = await testServer();
      expect(await outcomeOf(server.call('rider', name, {}))).toBe('invalid_input');
    },
  );

  test('refuses malformed and oversized input, field by field', async () => {
    const server = await testServer();
    for (const { name, input } of rows) {
      const badFields = Object.keys(input).flatMap(field => {
        const badIds = /^id$|Id$/.test(field) ? ['', 'a/b', '..', '__name__', '\ud800'] : [];
        return [[[{}]], { odd: true }, 'x'.repeat(5000), ...badIds].map(value => ({
          ...input,
          [field]: value,
        }));
      });
      const padded = { ...input, padding: 'x'.repeat(MAX_REQUEST_BYTES) };
      for (const bad of [null, 'text', 7, [], padded, ...badFields]) {
        server.now += MINUTE;
        const about = `${name} ${JSON.stringify(bad).slice(0, 200)}`;
        expect(await outcomeOf(server.call('rider', name, bad)), about).toBe('invalid_input');
      }
    }
  });

  test("refuses the wrong role and another's booking, and changes nothing", async () => {
    const server = await addQuay(await testServer());
    await addDriver(server, 'otherDriver');
    await rideAt(server, 'completed', done);
    await server.runJobs();
    await rideAt(server, 'accepted');
    await rent(server, 'rider');
    const [offer] = await server.all('offers');
    const records = () =>
      Promise.all(
        ['bookings', 'offers', 'ledgers', 'paymentMethods', 'ratings', 'jobs'].map(path =>
          server.all(path),
        ),
      );
    const before = await records();

    for (const { name, input, owner } of rows.filter(row => row.owner)) {
      for (const uid of ['rider', 'driver', 'host', 'kari', 'otherDriver'].filter(
        id => id !== owner,
      )) {
        const outcome = await outcomeOf(server.call(uid, name, { ...input, offerId: offer.id }));
        expect(['not_allowed', 'not_found'], `${name} by ${uid}`).toContain(outcome);
      }
    }
    expect(await records()).toEqual(before);
  });

  test('refuses a withdrawn driver or host on their own booking', async () => {
    const server = await addQuay(await testServer());
    await rideAt(server, 'accepted');
    await rent(server, 'rider');
    for (const uid of ['driver', 'host']) {
      await server.operatorWrites(`driverProfiles/${uid}`, { active: false });
      for (const { name, input } of rows.filter(row => row.owner === uid && row.input.bookingId)) {
        expect(await outcomeOf(server.call(uid, name, input)), name).toBe('not_allowed');
      }
    }
  });
});

describe('limits', () => {
  test('leave room for the longest track', async () => {
    const server = await testServer();
    await rideAt(server, 'in_progress');
    const track = Array.from({ length: MAX_TRACK_POINTS + 1 }, (_, index) => ({
      lat: 60 + Math.sin(index) / 3000,
      lng: 10 + Math.cos(index) / 3000,
      at: server.now + index * 2000,
    }));
    expect(await outcomeOf(server.call('driver', 'completeTrip', { ...ride, track }))).toBe(
      'invalid_input',
    );
    expect(
      await outcomeOf(server.call('driver', 'completeTrip', { ...ride, track: track.slice(1) })),
    ).toBe('ok');
  });

  test.each([
    ['searchPlaces', 300],
    ['quoteRide', 120],
    ['confirmRide', 60],
    ['locatePoint', 300],
    ['rentalAvailability', 240],
    ['confirmRental', 20],
    ['extendRental', 20],
  ])('allow one user to call %s %i times a minute', async (name, perMinute) => {
    const server = await testServer();
    const call = uid => outcomeOf(server.call(uid, name, {}));
    for (let count = 0; count < perMinute; count++)
      expect(await call('kari')).toBe('invalid_input');
    expect([await call('kari'), await call('ola')]).toEqual(['rate_limited', 'invalid_input']);
    server.now += MINUTE;
    expect(await call('kari')).toBe('invalid_input');
  });

  test('allow a user to add a card 20 times an hour', async () => {
    const server = await testServer();
    await addRider(server, 'rider');
    const addCard = () => outcomeOf(server.call('rider', 'addCard', { token: 'dev:Visa:4242' }));
    for (let count = 0; count < 20; count++) expect(await addCard()).toBe('ok');
    expect(await addCard()).toBe('rate_limited');
  });

  test('allow one IP address 60 password resets an hour', async () => {
    const server = await testServer();
    const requestReset = index =>
      outcomeOf(
        server.call(null, 'sendPasswordReset', { language, email: `${index}@example.com` }),
      );
    for (let index = 0; index < 60; index++) expect(await requestReset(index)).toBe('ok');
    server.now += MINUTE;
    expect(await requestReset(60)).toBe('rate_limited');
  });

  test("allow a rider's cards to be tried 60 times an hour", async () => {
    const server = await testServer();
    await addRider(server, 'rider');
    for (let count = 1; count < 60; count++) {
      await server.run(services => consumeRateLimit(services, 'cardTries:rider', CARD_TRIES));
    }
    server.bank.plan('authorise', 'decline');
    expect(await outcomeOf(bookRide(server))).toBe('card_declined');
    expect(await outcomeOf(bookRide(server))).toBe('rate_limited');
    server.now += HOUR;
    expect(await outcomeOf(bookRide(server))).toBe('ok');
  });
});
