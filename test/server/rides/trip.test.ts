import { describe, expect, test } from 'vitest';
import { between } from '@domain/shared/geometry';
import { HOUR, MINUTE, SECOND } from '@domain/shared/time';
import {
  AKER_BRYGGE,
  drive,
  GREFSEN,
  north,
  outcomeOf,
  rideAt,
  sendPosition,
  testServer,
} from '../harness';

const bookingId = 'ride';

async function withRide(state) {
  const server = await testServer();
  const ride = await rideAt(server, state);
  const step = (name, input = {}) => server.call('driver', name, { bookingId, ...input });
  const cancel = (seenFeeOre = 0) =>
    outcomeOf(server.call('rider', 'cancelRide', { bookingId, seenFeeOre }));
  return { server, ride, step, cancel };
}

describe("the driver's steps", () => {
  test('each sent twice at once give one trip and one capture', async () => {
    const { server, ride, step } = await withRide('driver_arriving');
    const input = { position: AKER_BRYGGE, track: [] };
    const states = { markArrived: 'arrived', startTrip: 'in_progress', completeTrip: 'completed' };
    for (const [name, state] of Object.entries(states)) {
      expect(await Promise.all([step(name, input), step(name, input)])).toEqual([
        { state },
        { state },
      ]);
    }
    expect(await step('markOnTheWay')).toEqual({ state: 'completed' });

    await server.runJobs();
    expect(server.bank.holds()).toMatchObject([{ state: 'captured', capturedOre: ride.quoteOre }]);
    expect(await server.booking(bookingId)).toMatchObject({
      finalOre: ride.quoteOre,
      paymentStatus: 'paid',
    });
    expect([...(await server.all('driverLocks')), ...(await server.all('riderLocks'))]).toEqual([]);
  });

  test('cannot be skipped', async () => {
    const { step } = await withRide('accepted');
    expect(await outcomeOf(step('startTrip', { position: AKER_BRYGGE }))).toBe('wrong_state');
    expect(await outcomeOf(step('completeTrip', { track: [] }))).toBe('wrong_state');
  });

  test('ask for confirmation beyond 300 m from the pickup', async () => {
    const { step } = await withRide('driver_arriving');
    expect(await outcomeOf(step('markArrived', { position: north(301) }))).toBe('far_from_pickup');
    expect(await outcomeOf(step('markArrived', { position: north(300) }))).toBe('ok');
  });

  test('an early stop is priced by the tariff that was booked, not by a newer one', async () => {
    const { server, ride, step } = await withRide('in_progress');
    await server.operatorWrites('serviceTypes/taxi', { baseOre: 999_00 });
    await step('completeTrip', {
      track: drive(server, AKER_BRYGGE, between(AKER_BRYGGE, GREFSEN, 0.6)),
    });
    await server.runJobs();
    const done = await server.booking(bookingId, 'ride');
    expect(done.fareChange?.reason).toBe('shorter');
    expect(done.fareLines[0]).toEqual({ kind: 'base', amountOre: 58_00 });
    expect(done.finalOre).toBeLessThan(ride.quoteOre);
    expect(server.bank.capturedOre()).toBe(done.finalOre);
  });

  test("the driver's cancel is free for the rider", async () => {
    const { server, step } = await withRide('arrived');
    server.now += 5 * MINUTE;
    await step('cancelJob', { reason: 'rider_absent' });
    await server.runJobs();
    expect(await server.booking(bookingId)).toMatchObject({
      state: 'cancelled_by_driver',
      cancelReason: 'rider_absent',
    });
    expect(server.bank.states()).toEqual(['released']);
  });

  test("an hour after the end, the phone numbers and the driver's access go", async () => {
    const { server } = await withRide('completed');
    await server.advance(HOUR - 1);
    expect((await server.booking(bookingId)).visibleToDriver).toBe('driver');
    await server.advance(1);
    expect(await server.booking(bookingId)).toMatchObject({
      rider: { phone: null },
      driver: { phone: null },
      visibleToDriver: null,
    });
    expect(await server.all('offers')).toEqual([]);
  });
});

describe("the rider's cancel", () => {
  test('is free 2 minutes after acceptance', async () => {
    const { server, cancel } = await withRide('driver_arriving');
    server.now += 2 * MINUTE;
    expect(await cancel(50_00)).toBe('ok');
    await server.runJobs();
    expect(server.bank.states()).toEqual(['released']);
  });

  test('then costs 50 kr, but only once the rider has seen the fee', async () => {
    const { server, cancel } = await withRide('driver_arriving');
    server.now += 2 * MINUTE + 1;
    expect([await cancel(), await cancel(50_00), await cancel(50_00)]).toEqual([
      'fee_changed',
      'ok',
      'ok',
    ]);
    await server.runJobs();
    expect(server.bank.holds()).toMatchObject([{ state: 'captured', capturedOre: 50_00 }]);
    expect((await server.booking(bookingId)).fareLines).toEqual([
      { kind: 'cancellation_fee', amountOre: 50_00 },
    ]);
  });

  test('is free again when the driver is more than 5 minutes late', async () => {
    const { server, ride, cancel } = await withRide('driver_arriving');
    server.now = ride.approach.etaAt + 5 * MINUTE;
    expect(await cancel()).toBe('fee_changed');
    server.now += 1;
    expect(await cancel()).toBe('ok');
  });

  test.each([
    ['has not been there', north(1500), 'ok'],
    ['has since been there', north(50), 'wrong_state'],
  ])('in a trip started far away, whose driver %s', async (_, position, outcome) => {
    const { server, step, cancel } = await withRide('driver_arriving');
    const far = { position: north(2000), confirmedFar: true };
    await step('markArrived', far);
    await step('startTrip', far);
    await server.advance(20 * SECOND);
    await sendPosition(server, 'driver', position);
    await server.advance(3 * MINUTE);
    expect(await cancel()).toBe(outcome);
  });
});

describe('a driver whose phone dies mid-trip', () => {
  test('leaves the rider a free cancel after 30 minutes', async () => {
    const { server, cancel } = await withRide('in_progress');
    await server.advance(30 * MINUTE - 1);
    expect(await cancel()).toBe('wrong_state');
    await server.advance(1);
    expect(await cancel()).toBe('ok');
  });

  test('loses the ride 12 hours after the last position', async () => {
    const { server } = await withRide('in_progress');
    await server.advance(HOUR);
    await sendPosition(server, 'driver', north(3000));
    await server.advance(12 * HOUR - 1);
    expect((await server.booking(bookingId)).state).toBe('in_progress');
    await server.advance(1);
    expect(await server.booking(bookingId)).toMatchObject({
      state: 'cancelled_by_driver',
      cancelReason: 'driver_silent',
    });
    expect(server.bank.states()).toEqual(['released']);
  });
});
