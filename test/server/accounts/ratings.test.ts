import { expect, it } from 'vitest';
import { DAY } from '@domain/shared/time';
import { addRider, outcomeOf, put, rideAt, testServer, type TestServer } from '../harness';

const rate = (server: TestServer, changes = {}, uid = 'rider') =>
  outcomeOf(
    server.call(uid, 'rateTrip', {
      bookingId: 'ride',
      stars: 4,
      tags: [],
      comment: '',
      ...changes,
    }),
  );

it('saves a rating and refuses a second', async () => {
  const server = await testServer();
  await rideAt(server, 'completed');
  expect(await rate(server, { tags: ['scenic', 'clean', 'scenic'], comment: ' Fin tur! ' })).toBe(
    'ok',
  );
  expect(await rate(server, { stars: 1 })).toBe('already_rated');

  expect(await server.all('ratings')).toEqual([
    {
      bookingId: 'ride',
      riderId: 'rider',
      driverId: 'driver',
      stars: 4,
      tags: ['scenic', 'clean'],
      comment: 'Fin tur!',
      createdAt: server.now,
    },
  ]);
});

it('keeps the rating out of the booking, which the driver can read', async () => {
  const server = await testServer();
  await rideAt(server, 'completed');
  const [unratedBooking] = await server.all('bookings');
  await rate(server);
  expect(await server.all('bookings')).toEqual([{ ...unratedBooking, isRated: true }]);
});

it('accepts a repeat of the stored rating, also after the 7 days', async () => {
  const server = await testServer();
  await rideAt(server, 'completed');
  await rate(server, { tags: ['scenic', 'clean'], comment: 'Fin tur!' });
  server.now += 8 * DAY;
  expect(await rate(server, { tags: ['clean', 'scenic'], comment: 'Fin tur! ' })).toBe('ok');
  expect(await server.all('ratingWindows')).toEqual([{ stars: [4] }]);
});

it.each([
  [{}, ['ok', 'ok']],
  [{ tags: ['clean'] }, ['already_rated', 'ok']],
  [{ comment: 'Fin tur!' }, ['already_rated', 'ok']],
])(
  'counts one of two ratings that are sent together and differ in %j',
  async (changes, expected) => {
    const server = await testServer();
    await rideAt(server, 'completed');
    expect((await Promise.all([rate(server), rate(server, changes)])).sort()).toEqual(expected);
    expect(await server.all('ratingWindows')).toEqual([{ stars: [4] }]);
  },
);

it('takes a rating from the rider of a completed trip, for 7 days', async () => {
  const server = await testServer();
  await rideAt(server, 'in_progress');
  await addRider(server, 'stranger');
  expect(await rate(server)).toBe('wrong_state');
  await server.call('driver', 'completeTrip', { bookingId: 'ride', track: [] });
  expect(await rate(server, {}, 'driver')).toBe('not_allowed');
  expect(await rate(server, {}, 'stranger')).toBe('not_allowed');
  for (const bad of [
    { stars: 0 },
    { stars: 6 },
    { stars: 4.5 },
    { tags: ['rude'] },
    { comment: 'å'.repeat(501) },
  ]) {
    expect(await rate(server, bad)).toBe('invalid_input');
  }

  server.now += 7 * DAY + 1;
  expect(await rate(server)).toBe('rating_closed');
  server.now -= 1;
  expect(await rate(server, { comment: 'å'.repeat(500) })).toBe('ok');
});

it('shows a driver as new until the fifth rating, and then by the mean', async () => {
  const server = await testServer();
  const ride = await rideAt(server, 'completed');
  const shown = [];
  for (const [n, stars] of [5, 5, 4, 5, 4].entries()) {
    await put(server, { [`bookings/${n}`]: { ...ride, id: `${n}` } });
    await rate(server, { bookingId: `${n}`, stars });
    shown.push((await server.db.doc('driverProfiles/driver').get()).get('rating'));
  }
  expect(shown).toEqual([null, null, null, null, 4.6]);
});
