import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '@domain/shared/time';
import {
  addCard,
  addDriver,
  addRider,
  AKER_BRYGGE,
  bookRide,
  KARLSTAD,
  north,
  outcomeOf,
  pendingOffers,
  rideAt,
  rideRequest,
  testServer,
} from '../harness';

async function withRider(overrides?) {
  const server = await testServer(overrides);
  await addRider(server, 'rider');
  const request = await rideRequest(server);
  const confirm = (changes = {}) => server.call('rider', 'confirmRide', { ...request, ...changes });
  return { server, request, confirm };
}

describe('Confirm', () => {
  test('holds the quote and makes the first offer in the same call', async () => {
    const { server, request, confirm } = await withRider();
    await addDriver(server, 'driver', north(2000));
    expect(await confirm()).toEqual({ state: 'searching' });

    const [hold] = server.bank.holds();
    expect(hold).toMatchObject({ amountOre: request.seenPriceOre, state: 'open' });
    expect(await server.booking('ride')).toMatchObject({
      quoteOre: request.seenPriceOre,
      paymentStatus: 'held',
      paymentIntentId: hold.holdId,
    });
    expect(await pendingOffers(server)).toMatchObject([
      {
        driverId: 'driver',
        fareOre: request.seenPriceOre,
        toPickupS: 200,
        expiresAt: server.now + 30_000,
      },
    ]);
    expect(server.wakeUps).toContainEqual({ jobId: 'search::ride', dueAt: server.now + 30_000 });
  });

  test('sent twice at once, and again later, gives one booking, one hold and one offer', async () => {
    const { server, confirm } = await withRider();
    await addDriver(server, 'near', north(100));
    await addDriver(server, 'far', north(900));
    const answers = [...(await Promise.all([confirm(), confirm()])), await confirm()];
    expect(answers.map(({ state }) => state)).toEqual(['searching', 'searching', 'searching']);
    expect(server.bank.states()).toEqual(['open']);
    expect(await server.all('offers')).toHaveLength(1);
  });

  test('asks again when the tariff has changed', async () => {
    const { server, request, confirm } = await withRider();
    await server.operatorWrites('serviceTypes/taxi', { baseOre: 68_00 });
    const amountOre = request.seenPriceOre + 10_00;
    await expect(confirm()).rejects.toMatchObject({ code: 'price_changed', amountOre });
    expect(await server.all('bookings')).toEqual([]);
    expect(server.bank.holds()).toEqual([]);
    expect(await outcomeOf(confirm({ seenPriceOre: amountOre }))).toBe('ok');
  });

  test('with a declined card leaves nothing, and works with another', async () => {
    const { server, confirm } = await withRider();
    await addCard(server, 'rider', 'bad-card', '0002');
    expect(await outcomeOf(confirm({ paymentMethodId: 'bad-card' }))).toBe('card_declined');
    expect(await server.all('bookings')).toEqual([]);
    expect(await outcomeOf(confirm())).toBe('ok');
    await server.advance(MINUTE);
    expect(server.bank.states()).toEqual(['open']);
  });

  test.each([
    ['timeout_before', 'payment_timeout'],
    ['timeout_after', 'payment_timeout'],
    ['crash', 'unreachable'],
  ] as const)('leaves no stray hold after %s', async (outcome, refusal) => {
    const { server, confirm } = await withRider();
    server.bank.plan('authorise', outcome);
    expect(await outcomeOf(confirm())).toBe(refusal);
    await server.advance(MINUTE);
    expect(server.bank.states()).toEqual(['released']);
    for (const collection of ['bookings', 'riderLocks', 'jobs']) {
      expect(await server.all(collection)).toEqual([]);
    }
  });

  test.each([
    ['crash', ['open']],
    ['timeout_after', ['released', 'open']],
  ] as const)('retried after %s ends with one hold', async (outcome, states) => {
    const { server, confirm } = await withRider();
    server.bank.plan('authorise', outcome);
    await outcomeOf(confirm());
    expect(await confirm()).toEqual({ state: 'searching' });
    await server.advance(MINUTE);
    expect(server.bank.states()).toEqual(states);
  });

  test('releases a hold that is granted after the clean-up has given up on it', async () => {
    const { server, confirm } = await withRider();
    server.bank.plan('authorise', () => server.advance(MINUTE));
    expect(await outcomeOf(confirm())).toBe('payment_timeout');
    expect(await server.all('bookings')).toEqual([]);
    expect(server.bank.states()).toEqual(['released']);
  });

  test('refuses each bad request in its own words', async () => {
    const { server, confirm } = await withRider();
    await addRider(server, 'other');
    await server.operatorWrites('serviceTypes/limo', { active: false });
    const refusals = {
      outside_service_area: { pickup: KARLSTAD },
      same_place: { dropoff: AKER_BRYGGE },
      not_by_water: { serviceCode: 'boat' },
      service_inactive: { serviceCode: 'limo' },
      card_missing: { paymentMethodId: 'other-card' },
      too_soon: { scheduledFor: server.now + 30 * MINUTE - 1 },
      too_far_ahead: { scheduledFor: server.now + 30 * DAY + 1 },
    };
    for (const [code, changes] of Object.entries(refusals)) {
      expect(await outcomeOf(confirm(changes))).toBe(code);
    }
    expect(server.bank.holds()).toEqual([]);
  });

  test('books nothing without a card vendor', async () => {
    const { server, confirm } = await withRider({ payments: null });
    expect(await outcomeOf(confirm())).toBe('payments_not_set_up');
    expect(await server.all('bookings')).toEqual([]);
  });

  test('allows one live ride, also from two devices at once', async () => {
    const { server, confirm } = await withRider();
    const outcomes = await Promise.all(
      ['a', 'b'].map(bookingId => outcomeOf(confirm({ bookingId }))),
    );
    expect([...outcomes].sort()).toEqual(['ok', 'ride_in_progress']);
    expect(server.bank.states()).toEqual(['open']);

    const bookingId = outcomes[0] === 'ok' ? 'a' : 'b';
    await server.call('rider', 'cancelRide', { bookingId, seenFeeOre: 0 });
    expect(await outcomeOf(confirm())).toBe('ok');
  });
});

describe('a scheduled ride', () => {
  test.each([30 * MINUTE, 30 * DAY])(
    '%i ms ahead starts its search 15 minutes before',
    async ahead => {
      const { server, confirm } = await withRider();
      expect(await confirm({ scheduledFor: server.now + ahead })).toEqual({ state: 'scheduled' });
      await server.advance(ahead - 15 * MINUTE - 1);
      await addDriver(server, 'driver', north(500));
      expect((await server.booking('ride')).state).toBe('scheduled');
      await server.advance(1);
      expect(await server.booking('ride')).toMatchObject({
        state: 'searching',
        search: { startedAt: server.now },
      });
      expect(await pendingOffers(server)).toHaveLength(1);
    },
  );

  test('stands beside a live ride, and is searched for during it', async () => {
    const server = await testServer();
    await rideAt(server, 'in_progress');
    await bookRide(server, { bookingId: 'later', scheduledFor: server.now + 30 * MINUTE });
    await server.advance(15 * MINUTE);
    expect((await server.booking('later')).state).toBe('searching');

    await server.call('driver', 'completeTrip', { bookingId: 'ride', track: [] });
    expect(await outcomeOf(bookRide(server, { bookingId: 'third' }))).toBe('ride_in_progress');
  });
});
