import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '@domain/shared/time';
import { addDriver, outcomeOf, put, testServer, type TestServer } from './harness';
import {
  addQuay,
  at,
  DEPOSIT_ORE,
  handOver,
  HOUR_ORE,
  listNoticeEvents,
  QUAY,
  rent,
  SKIFF,
  takeBack,
  waitUntil,
} from './harness/rentals';

/** It is 13:00, and Kari has the boat until 15:00. */
async function out() {
  const server = await testServer().then(addQuay);
  await rent(server, 'kari');
  await waitUntil(server, '13:00');
  await handOver(server, 'kari');
  return server;
}

const extend = (server: TestServer, hours: number) =>
  outcomeOf(server.call('kari', 'extendRental', { bookingId: 'kari', hours }));

describe('an extension', () => {
  it('takes the time and one further hold at the booked price, however often it is sent', async () => {
    const server = await out();
    await server.operatorWrites('serviceTypes/boat_rental', { perHourOre: 2 * HOUR_ORE });
    expect([await extend(server, 3), await extend(server, 3)]).toEqual(['ok', 'ok']);
    expect(await server.booking('kari')).toMatchObject({
      rentalHours: 3,
      endsAt: at('16:00'),
      quoteOre: 3 * HOUR_ORE,
    });
    expect(await server.all('slots')).toHaveLength(6);

    await takeBack(server, 'kari');
    await server.runJobs();
    expect(server.bank.holds().map(hold => hold.capturedOre)).toEqual([2 * HOUR_ORE, 0, HOUR_ORE]);
    expect(await server.all('slots')).toEqual([]);
  });

  it('races a new booking for the same hour, and one of them wins', async () => {
    const server = await out();
    const outcomes = await Promise.all([
      extend(server, 3),
      outcomeOf(rent(server, 'ola', { start: at('15:00'), hours: 1 })),
    ]);
    expect([...outcomes].sort()).toEqual(['ok', 'time_taken']);
    expect(server.bank.holds()).toHaveLength(outcomes[0] === 'ok' ? 3 : 4);
  });

  it('refuses a shorter length after a longer one has gone through', async () => {
    const server = await out();
    await extend(server, 4);
    expect(await extend(server, 3)).toBe('request_conflict');
  });

  it('stops at 12 hours, at closing time and at the next renter', async () => {
    const server = await out();
    await put(server, {
      'rentalStations/quay': { ...QUAY, openingHours: { opens: '08:00', closes: '20:00' } },
    });
    await rent(server, 'ola', { start: at('16:30') });
    expect(await extend(server, 13)).toBe('hours_too_many');
    expect(await extend(server, 8)).toBe('closed_at_return');
    expect(await extend(server, 4)).toBe('time_taken');
    expect(await extend(server, 3)).toBe('ok');
  });

  it.each(['decline', 'crash'] as const)('gives its time back after a %s', async answer => {
    const server = await out();
    server.bank.plan('authorise', answer);
    expect(await extend(server, 3)).not.toBe('ok');
    await server.advance(2 * MINUTE);

    expect(await server.booking('kari')).toMatchObject({
      state: 'active',
      rentalHours: 2,
      extendingTo: null,
    });
    expect(server.bank.states().filter(state => state === 'open')).toHaveLength(2);
    expect(await outcomeOf(rent(server, 'ola', { start: at('15:00') }))).toBe('ok');
  });

  it('overtaken by the return charges nothing, and leaves the next renter’s time alone', async () => {
    const server = await out();
    server.bank.plan('authorise', async () => {
      await takeBack(server, 'kari');
      await rent(server, 'ola', { start: at('15:00') });
    });
    expect(await extend(server, 3)).toBe('wrong_state');
    await server.advance(2 * MINUTE);

    expect(server.bank.capturedOre()).toBe(2 * HOUR_ORE);
    expect(
      server.bank
        .holds()
        .filter(hold => hold.state === 'open')
        .map(hold => hold.userId),
    ).toEqual(['ola', 'ola']);
    expect(await server.all('slots')).toHaveLength(4);
  });

  it('made days ahead is covered when the holds are renewed', async () => {
    const server = await testServer().then(addQuay);
    await rent(server, 'kari', { start: at('13:00') + 10 * DAY });
    await extend(server, 5);
    await server.advance(10 * DAY);
    const open = server.bank.holds().filter(hold => hold.state === 'open');
    expect(open.map(hold => hold.amountOre)).toEqual([5 * HOUR_ORE, DEPOSIT_ORE]);
  });
});

describe('the next renter of an overdue boat', () => {
  async function waiting() {
    const server = await out();
    await rent(server, 'ola', { start: at('15:30') });
    await waitUntil(server, '15:10');
    return server;
  }
  const swap = (server: TestServer, vehicleId: string) =>
    outcomeOf(server.call('ola', 'swapRentalVehicle', { bookingId: 'ola', vehicleId }));

  it('is warned, and the warning goes when the boat is back in time', async () => {
    const server = await waiting();
    expect(await server.booking('ola')).toMatchObject({ delay: 'waiting' });
    expect(await outcomeOf(handOver(server, 'ola'))).toBe('vehicle_out');
    await takeBack(server, 'kari');
    await server.runJobs();
    expect(await server.booking('ola')).toMatchObject({ delay: null });
    expect(await swap(server, 'spare')).toBe('wrong_state');
  });

  it('can take another boat that they may drive, with its host', async () => {
    const server = await waiting();
    await addDriver(server, 'neighbour');
    await put(server, {
      'vehicles/fast': { ...SKIFF, horsepower: 150 },
      'vehicles/spare': { ...SKIFF, driverId: 'neighbour' },
    });
    expect(await swap(server, 'fast')).toBe('no_replacement');
    expect([await swap(server, 'spare'), await swap(server, 'spare')]).toEqual(['ok', 'ok']);

    expect(await server.booking('ola')).toMatchObject({
      vehicleId: 'spare',
      visibleToDriver: 'neighbour',
      delay: null,
    });
    const again = { bookingId: 'again', start: at('16:00') };
    expect(await outcomeOf(rent(server, 'kari', { ...again, vehicleId: 'spare' }))).toBe(
      'time_taken',
    );
    expect(await outcomeOf(rent(server, 'kari', again))).toBe('ok');
  });

  it('who swaps to another host’s boat has both hosts told', async () => {
    const server = await waiting();
    await addDriver(server, 'neighbour');
    await put(server, { 'vehicles/spare': { ...SKIFF, driverId: 'neighbour' } });
    await swap(server, 'spare');
    await server.runJobs();
    expect(await listNoticeEvents(server, 'host')).toContain('rental_swapped_away');
    expect(await listNoticeEvents(server, 'neighbour')).toEqual(['new_rental']);
  });

  it('who swaps between one host’s boats has that host told which', async () => {
    const server = await waiting();
    await swap(server, 'spare');
    await server.runJobs();
    expect(await server.all('users/host/notices')).toContainEqual(
      expect.objectContaining({ event: 'rental_swapped', body: expect.stringContaining('Måken') }),
    );
  });

  it('cancels free after the start, even if no job has run', async () => {
    const server = await out();
    await rent(server, 'ola', { start: at('15:00') });
    server.now = at('15:20');
    await server.call('ola', 'cancelRental', { bookingId: 'ola', seenFeeOre: 5000 });
    expect(await server.booking('ola')).toMatchObject({ finalOre: 0 });
  });

  it('pays no fee as a no-show after being kept waiting', async () => {
    const server = await waiting();
    await waitUntil(server, '15:50');
    await takeBack(server, 'kari');
    await waitUntil(server, '16:00');
    await server.call('host', 'markNoShow', { bookingId: 'ola' });
    expect(await server.booking('ola')).toMatchObject({ finalOre: 0 });
  });

  it('is not offered it for the next start, while its renter may still extend', async () => {
    const server = await out();
    await waitUntil(server, '15:10');
    const takenFor = async (rider: string) => {
      const { vehicles } = await server.call(rider, 'rentalAvailability', {
        stationId: 'quay',
        day: '2027-02-01',
      });
      return vehicles.flatMap(({ taken }) => taken);
    };
    expect(await takenFor('ola')).toEqual([{ from: at('13:00'), until: at('16:00') }]);
    expect(await takenFor('kari')).toEqual([{ from: at('13:00'), until: at('15:00') }]);
    expect(await extend(server, 3)).toBe('ok');
  });
});
