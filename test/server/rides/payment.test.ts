import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@domain/shared/time';
import {
  addCard,
  addRider,
  AKER_BRYGGE,
  bookRide,
  drive,
  GREFSEN,
  north,
  outcomeOf,
  rideAt,
  testServer,
} from '../harness';

const bookingId = 'ride';

async function payWithSpareCard(server) {
  await addCard(server, 'rider', 'spare');
  return outcomeOf(server.call('rider', 'payWithCard', { bookingId, paymentMethodId: 'spare' }));
}

/** A completed ride whose jobs have not run yet, with a detour that far south. */
async function completed(detourM = 0) {
  const server = await testServer();
  await rideAt(server, 'in_progress');
  const track = drive(server, AKER_BRYGGE, north(-detourM), AKER_BRYGGE, GREFSEN);
  await server.call('driver', 'completeTrip', { bookingId, track });
  return { server, ...(await server.booking(bookingId)) };
}

describe('a fare above the hold', () => {
  test('captures the hold, then the rest', async () => {
    const { server, quoteOre, finalOre } = await completed(1500);
    await server.runJobs();
    expect(server.bank.holds().map(hold => hold.capturedOre)).toEqual([
      quoteOre,
      finalOre - quoteOre,
    ]);
    expect((await server.booking(bookingId)).paymentStatus).toBe('paid');
  });

  test('is charged unasked up to twice the quote, and the rest blocks booking until settled', async () => {
    const { server, quoteOre, finalOre } = await completed(9000);
    await server.advance(DAY);
    expect(server.bank.capturedOre()).toBe(2 * quoteOre);
    expect(await server.booking(bookingId)).toMatchObject({
      paymentStatus: 'due',
      dueOre: finalOre - 2 * quoteOre,
    });
    expect(await outcomeOf(bookRide(server, { bookingId: 'next' }))).toBe('payment_due');

    server.bank.plan('authorise', 'decline');
    expect(await payWithSpareCard(server)).toBe('card_declined');
    expect(await Promise.all([payWithSpareCard(server), payWithSpareCard(server)])).toEqual([
      'ok',
      'ok',
    ]);
    await server.runJobs();
    expect(server.bank.capturedOre()).toBe(finalOre);
    expect(await server.booking(bookingId)).toMatchObject({ paymentStatus: 'paid', dueOre: 0 });
    expect(await outcomeOf(bookRide(server, { bookingId: 'next' }))).toBe('ok');
  });

  test('is due when the card declines the rest', async () => {
    const { server, quoteOre, finalOre } = await completed(1500);
    server.bank.plan('authorise', 'decline');
    await server.advance(DAY);
    expect(await server.booking(bookingId)).toMatchObject({
      paymentStatus: 'due',
      dueOre: finalOre - quoteOre,
    });
  });

  test("keeps the locks of the driver's and rider's next ride when the rest is declined", async () => {
    const { server } = await completed(1500);
    await rideAt(server, 'accepted', { bookingId: 'next' });
    server.bank.plan('authorise', 'decline');
    await server.runJobs();
    expect(await server.all('driverLocks')).toEqual([{ bookingId: 'next' }]);
    expect(await server.all('riderLocks')).toEqual([{ bookingId: 'next' }]);
  });

  test.each(['timeout_after', 'crash'] as const)('is charged once despite %s', async outcome => {
    const { server, finalOre } = await completed(1500);
    server.bank.plan('authorise', outcome);
    await server.advance(HOUR);
    expect(server.bank.capturedOre()).toBe(finalOre);
    expect(server.bank.states()).toEqual(['captured', 'released', 'captured']);
  });
});

describe('a capture that fails', () => {
  test.each(['decline', 'timeout_before', 'timeout_after', 'crash'] as const)(
    'three times by %s still charges once',
    async outcome => {
      const { server, quoteOre } = await completed();
      server.bank.plan('capture', outcome, outcome, outcome);
      await server.advance(HOUR);
      expect(server.bank.holds()).toMatchObject([{ state: 'captured', capturedOre: quoteOre }]);
      expect((await server.booking(bookingId)).paymentStatus).toBe('paid');
    },
  );

  test('four times is payment due, which the operator can waive', async () => {
    const { server, quoteOre } = await completed();
    server.bank.plan('capture', ...Array(4).fill('decline'));
    await server.advance(HOUR);
    expect(await server.booking(bookingId)).toMatchObject({
      state: 'completed',
      paymentStatus: 'due',
      dueOre: quoteOre,
    });
    expect(server.bank.states()).toEqual(['released']);

    await server.operatorWrites('operatorRequests/one', { action: ' Waive', bookingId: 'ride ' });
    expect(await server.all('operatorRequests')).toMatchObject([{ result: 'Done.' }]);
    expect(await outcomeOf(bookRide(server, { bookingId: 'next' }))).toBe('ok');
    expect(server.bank.capturedOre()).toBe(0);
  });

  test('with an unknown outcome is never paid a second time by another card', async () => {
    const { server, quoteOre } = await completed();
    server.bank.plan('capture', ...Array(5).fill('timeout_after'));
    await server.advance(5 * MINUTE);
    expect((await server.booking(bookingId)).paymentStatus).toBe('due');
    expect(await payWithSpareCard(server)).toBe('ok');
    expect((await server.booking(bookingId)).paymentStatus).toBe('settling');

    await server.advance(HOUR);
    expect(server.bank.states()).toEqual(['captured', 'released']);
    expect(server.bank.capturedOre()).toBe(quoteOre);
  });
});

describe('hold renewal', () => {
  async function scheduled(ahead) {
    const server = await testServer();
    await addRider(server, 'rider');
    await bookRide(server, { scheduledFor: server.now + ahead });
    return server;
  }

  test.each([
    [4 * DAY, ['open']],
    [4 * DAY + 1, ['released', 'open']],
  ])('of a ride %i ms ahead leaves %j a day before', async (ahead, states) => {
    const server = await scheduled(ahead);
    await server.advance(ahead - DAY - 1);
    expect(server.bank.states()).toEqual(['open']);
    await server.advance(1);
    expect(server.bank.states()).toEqual(states);
    expect((await server.booking(bookingId)).paymentIntentId).toBe(
      server.bank.holds().at(-1).holdId,
    );
  });

  test('that is declined lets the rider choose another card', async () => {
    const server = await scheduled(7 * DAY);
    server.bank.plan('authorise', 'decline');
    await server.advance(6 * DAY);
    expect((await server.booking(bookingId)).paymentStatus).toBe('needs_card');

    expect(await payWithSpareCard(server)).toBe('ok');
    await server.advance(DAY - 15 * MINUTE);
    expect(await server.booking(bookingId)).toMatchObject({
      state: 'searching',
      paymentMethodId: 'spare',
    });
    expect(server.bank.states()).toEqual(['released', 'open']);
  });

  test('with no other card in time cancels the ride for free', async () => {
    const server = await scheduled(7 * DAY);
    server.bank.plan('authorise', 'decline');
    await server.advance(7 * DAY - 15 * MINUTE);
    expect(await server.booking(bookingId)).toMatchObject({
      state: 'cancelled_by_rider',
      cancelReason: 'card_failed',
      finalOre: 0,
    });
    expect(server.bank.states()).toEqual(['released']);
  });

  test('that races a cancel leaves no hold', async () => {
    const server = await scheduled(7 * DAY);
    server.bank.plan('authorise', () =>
      server.call('rider', 'cancelRide', { bookingId, seenFeeOre: 0 }),
    );
    await server.advance(6 * DAY);
    expect(server.bank.states()).toEqual(['released', 'released']);
    expect((await server.booking(bookingId)).paymentStatus).toBe('released');
  });
});

describe("the operator's requests", () => {
  test('close a ride for free, once', async () => {
    const server = await testServer();
    await rideAt(server, 'in_progress');
    await server.operatorWrites('operatorRequests/one', { action: 'close', bookingId });
    await server.operatorWrites('operatorRequests/one', { note: 'The car broke down.' });
    await server.runJobs();
    expect(await server.all('operatorRequests')).toMatchObject([{ result: 'Done.' }]);
    expect(await server.booking(bookingId)).toMatchObject({
      cancelReason: 'operator',
      paymentStatus: 'released',
    });
    expect(await server.all('driverLocks')).toEqual([]);
  });

  test('say why nothing was done', async () => {
    const { server } = await completed();
    await server.operatorWrites('operatorRequests/a', { action: 'close', bookingId });
    await server.operatorWrites('operatorRequests/b', { action: 'waive', bookingId });
    await server.operatorWrites('operatorRequests/c', { action: 'close', bookingId: 'other' });
    await server.operatorWrites('operatorRequests/d', { action: 'refund', bookingId });
    expect((await server.all('operatorRequests')).map(request => request.result)).toEqual([
      'The booking is completed, and cannot be closed.',
      'Nothing is due on that booking.',
      'No booking has that id.',
      expect.stringContaining('A request needs an action'),
    ]);
  });
});
