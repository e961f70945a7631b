import { describe, expect, it } from 'vitest';
import { MAX_WRONG_CODES, type PickupCode } from '@domain/rental/booking';
import { DAY, MINUTE } from '@domain/shared/time';
import { outcomeOf, put, testServer, type TestServer } from './harness';
import {
  addQuay,
  at,
  DEPOSIT_ORE,
  handOver,
  HOUR_ORE,
  rent,
  SKIFF,
  takeBack,
  waitUntil,
} from './harness/rentals';

const bookingId = 'kari';

/** Kari has booked 13:00 to 15:00, and it is now `time`. */
async function bookedAt(time: string) {
  const server = await testServer().then(addQuay);
  await rent(server, 'kari');
  await waitUntil(server, time);
  return server;
}

async function outAt(time: string) {
  const server = await bookedAt('13:00');
  await handOver(server, bookingId);
  await waitUntil(server, time);
  return server;
}

async function codes(server: TestServer) {
  const { code } = (await server.all<PickupCode>('users/kari/pickupCodes'))[0]!;
  return { code, wrong: code === '0000' ? '0001' : '0000' };
}

async function expectEnded(server: TestServer, booking: object, chargedOre: number) {
  await server.runJobs();
  expect(await server.booking(bookingId)).toMatchObject({ ...booking, finalOre: chargedOre });
  expect(server.bank.capturedOre()).toBe(chargedOre);
  expect(
    server.bank.states().filter(state => state !== 'captured' && state !== 'released'),
  ).toEqual([]);
  expect(await server.all('slots')).toEqual([]);
  expect(await server.all('users/kari/pickupCodes')).toEqual([]);
}

describe('hand-over', () => {
  it('takes the pickup code, typed in pairs too, and no other', async () => {
    const server = await bookedAt('12:45');
    const { code, wrong } = await codes(server);
    expect(await outcomeOf(handOver(server, bookingId, { proof: { code: wrong } }))).toBe(
      'wrong_code',
    );
    const proof = { code: `${code.slice(0, 2)} ${code.slice(2)} ` };
    expect(await handOver(server, bookingId, { proof })).toEqual({ state: 'active' });
    expect(await handOver(server, bookingId, { proof })).toEqual({ state: 'active' });
    expect(await server.booking(bookingId)).toMatchObject({
      handOver: { at: at('12:45'), checked: 'code' },
    });
  });

  it('locks the code after five wrong tries, which leaves the ID check', async () => {
    const server = await bookedAt('13:00');
    const { code, wrong } = await codes(server);
    for (let tries = 0; tries < MAX_WRONG_CODES; tries++) {
      await outcomeOf(handOver(server, bookingId, { proof: { code: wrong } }));
    }
    expect(await outcomeOf(handOver(server, bookingId, { proof: { code } }))).toBe('code_locked');
    await handOver(server, bookingId);
    expect(await server.booking(bookingId)).toMatchObject({ handOver: { checked: 'id' } });
  });

  it('refuses a repeat with other proof', async () => {
    const server = await outAt('13:00');
    const { code } = await codes(server);
    expect(await outcomeOf(handOver(server, bookingId, { proof: { code } }))).toBe(
      'request_conflict',
    );
  });

  it('needs the licence ticked off where the boat asks for one', async () => {
    const server = await testServer().then(addQuay);
    await put(server, { 'vehicles/terna': { ...SKIFF, horsepower: 60 } });
    await rent(server, 'kari', { start: at('10:30'), declaration: 'boating_licence' });
    expect(await outcomeOf(handOver(server, bookingId))).toBe('licence_unchecked');
    expect(await outcomeOf(handOver(server, bookingId, { licenceChecked: true }))).toBe('ok');
  });

  it('is at most half an hour early, and never in another renter’s time', async () => {
    const server = await bookedAt('12:29');
    await rent(server, 'ola', { start: at('15:00') });
    expect(await outcomeOf(handOver(server, bookingId))).toBe('too_early_to_hand_over');
    await waitUntil(server, '14:45');
    expect(await outcomeOf(handOver(server, 'ola'))).toBe('vehicle_out');
  });

  it('waits for another card when the holds could not be renewed', async () => {
    const server = await testServer().then(addQuay);
    await rent(server, 'kari', { start: server.now + 10 * DAY });
    server.bank.plan('authorise', 'decline');
    await server.advance(10 * DAY - 10 * MINUTE);
    expect(await outcomeOf(handOver(server, bookingId))).toBe('renter_needs_card');
  });

  it('and every other step is refused to anyone but its own party', async () => {
    const server = await bookedAt('13:30');
    const outcomes = await Promise.all(
      [
        server.call('kari', 'handOverRental', {
          bookingId,
          proof: { idChecked: true },
          licenceChecked: true,
        }),
        server.call('kari', 'takeBackRental', { bookingId, lateHours: 0, depositKept: null }),
        server.call('kari', 'cancelHosting', { bookingId, reason: 'other' }),
        server.call('ola', 'markNoShow', { bookingId }),
        server.call('ola', 'cancelRental', { bookingId, seenFeeOre: 5000 }),
        server.call('host', 'extendRental', { bookingId, hours: 3 }),
        server.call('ola', 'swapRentalVehicle', { bookingId, vehicleId: 'spare' }),
      ].map(outcomeOf),
    );
    expect(new Set(outcomes)).toEqual(new Set(['not_allowed']));
  });
});

describe('return', () => {
  it('captures the total, releases the deposit and frees the time that is left', async () => {
    const server = await outAt('13:40');
    await takeBack(server, bookingId);
    await expectEnded(server, { state: 'completed', depositKept: null }, 2 * HOUR_ORE);
    expect(server.bank.states()).toEqual(['captured', 'released']);
    expect(await outcomeOf(rent(server, 'ola', { start: at('14:00') }))).toBe('ok');
  });

  it('succeeds again when it is repeated with the same content', async () => {
    const server = await outAt('15:30');
    const content = { lateHours: 1, depositKept: { amountOre: 300_00, reason: 'Lost an oar' } };
    await takeBack(server, bookingId, content);
    await waitUntil(server, '15:50');
    expect(await takeBack(server, bookingId, content)).toEqual({ state: 'completed' });
    await expectEnded(server, { returnedAt: at('15:30') }, 3 * HOUR_ORE + 300_00);
  });

  it('refuses a repeat with other content, and names what was charged', async () => {
    const server = await outAt('13:40');
    await takeBack(server, bookingId);
    const depositKept = { amountOre: 300_00, reason: 'Second thoughts' };
    await expect(takeBack(server, bookingId, { depositKept })).rejects.toMatchObject({
      code: 'request_conflict',
      amountOre: 2 * HOUR_ORE,
    });
    await expectEnded(server, { depositKept: null }, 2 * HOUR_ORE);
  });

  it('counts lateness to the time of the tap, not to when the command arrives', async () => {
    const server = await outAt('17:00');
    const lateReturn = takeBack(server, bookingId, { returnedAt: at('15:05'), lateHours: 1 });
    expect(await outcomeOf(lateReturn)).toBe('late_hours_too_many');
  });

  it.each([
    ['15:05', '15:05'],
    ['11:00', '13:00'],
    ['19:00', '17:00'],
  ])('that arrives at 17:00 with a tap at %s is recorded at %s', async (tapTime, expected) => {
    const server = await outAt('17:00');
    await takeBack(server, bookingId, { returnedAt: at(tapTime) });
    expect(await server.booking(bookingId)).toMatchObject({ returnedAt: at(expected) });
  });

  it('takes what the host keeps from the deposit, and never more than it', async () => {
    const server = await outAt('15:00');
    const tooMuch = { amountOre: DEPOSIT_ORE + 1, reason: 'Sunk' };
    expect(await outcomeOf(takeBack(server, bookingId, { depositKept: tooMuch }))).toBe(
      'deposit_exceeded',
    );
    const noReason = { amountOre: 100, reason: ' ' };
    expect(await outcomeOf(takeBack(server, bookingId, { depositKept: noReason }))).toBe(
      'invalid_input',
    );

    const depositKept = { amountOre: 35_000, reason: 'Lost an oar' };
    await takeBack(server, bookingId, { depositKept });
    await expectEnded(server, { depositKept }, 2 * HOUR_ORE + 35_000);
    expect(server.bank.holds().map(hold => hold.capturedOre)).toEqual([2 * HOUR_ORE, 35_000]);
  });

  it('adds started hours only after the grace', async () => {
    const server = await outAt('15:15');
    expect(await outcomeOf(takeBack(server, bookingId, { lateHours: 1 }))).toBe(
      'late_hours_too_many',
    );
    await waitUntil(server, '16:05');
    expect(await outcomeOf(takeBack(server, bookingId, { lateHours: 3 }))).toBe(
      'late_hours_too_many',
    );
    await takeBack(server, bookingId, { lateHours: 2 });
    await expectEnded(server, { paymentStatus: 'paid' }, 4 * HOUR_ORE);
  });

  it('that does not come is told to both sides, and then to the operator each day', async () => {
    const server = await outAt('15:00');
    for (const uid of ['kari', 'host']) {
      expect(await server.all(`users/${uid}/notices`)).toContainEqual(
        expect.objectContaining({ event: 'overdue' }),
      );
    }
    await server.advance(2 * DAY);
    expect(server.logged.filter(line => line.includes('over a day late'))).toHaveLength(2);
  });

  it('cannot come before the hand-over', async () => {
    expect(await outcomeOf(takeBack(await bookedAt('13:00'), bookingId))).toBe('wrong_state');
  });
});

describe('cancelling', () => {
  const cancel = (server: TestServer, seenFeeOre: number) =>
    outcomeOf(server.call('kari', 'cancelRental', { bookingId, seenFeeOre }));

  it('is free until the start, and a repeat leaves the next renter’s time alone', async () => {
    const server = await bookedAt('12:59');
    await cancel(server, 0);
    await expectEnded(server, { state: 'cancelled_by_rider' }, 0);
    await rent(server, 'ola');
    await waitUntil(server, '13:10');
    expect(await cancel(server, 0)).toBe('ok');
    expect(await server.all('slots')).toHaveLength(4);
  });

  it('costs 50 NOK after the start, but only once the rider has seen that', async () => {
    const server = await bookedAt('13:01');
    expect(await cancel(server, 0)).toBe('fee_changed');
    await cancel(server, 5000);
    await expectEnded(server, { state: 'cancelled_by_rider' }, 5000);
  });

  it('is over once the boat is out', async () => {
    expect(await cancel(await outAt('13:10'), 5000)).toBe('wrong_state');
  });

  it('as a no-show takes 30 minutes and the same fee', async () => {
    const server = await bookedAt('13:29');
    const noShow = () => outcomeOf(server.call('host', 'markNoShow', { bookingId }));
    expect(await noShow()).toBe('too_early_for_no_show');
    await waitUntil(server, '13:30');
    await noShow();
    await expectEnded(server, { state: 'cancelled_by_rider', cancelReason: 'no_show' }, 5000);
  });

  it('is not reported as a no-show when the rider had cancelled', async () => {
    const server = await bookedAt('13:30');
    await cancel(server, 5000);
    expect(await outcomeOf(server.call('host', 'markNoShow', { bookingId }))).toBe('wrong_state');
  });

  it('is not reported as free when the host had marked a no-show', async () => {
    const server = await bookedAt('13:30');
    await server.call('host', 'markNoShow', { bookingId });
    expect(await cancel(server, 0)).toBe('wrong_state');
  });

  it.each([
    ['conditions', 'ok'],
    ['other', 'wrong_state'],
  ] as const)('for the conditions, repeated with %s, gives %s', async (reason, expected) => {
    const server = await bookedAt('12:00');
    await server.call('host', 'cancelHosting', { bookingId, reason: 'conditions' });
    expect(await outcomeOf(server.call('host', 'cancelHosting', { bookingId, reason }))).toBe(
      expected,
    );
  });

  it('by the host is free', async () => {
    const server = await bookedAt('13:45');
    await server.call('host', 'cancelHosting', { bookingId, reason: 'conditions' });
    await expectEnded(server, { state: 'cancelled_by_driver', cancelReason: 'conditions' }, 0);
  });

  it('happens by itself, free, when nobody has acted by the end', async () => {
    const server = await bookedAt('15:00');
    await expectEnded(server, { state: 'cancelled_by_driver', cancelReason: 'not_collected' }, 0);
  });
});
