import { describe, expect, it } from 'vitest';
import { MINUTE } from '@domain/shared/time';
import { addRider, outcomeOf, put, testServer } from './harness';
import {
  addBikes,
  addQuay,
  at,
  BIKE,
  BIKE_DEPOSIT_ORE,
  BIKE_HOUR_ORE,
  changeRental,
  getVehicleIds,
  handOver,
  listNoticeEvents,
  listOpenHoldsOre,
  rent,
  rentBikes,
  SKIFF,
  takeBack,
  waitUntil,
} from './harness/rentals';

async function createServer(bikeCount: number) {
  return addBikes(await addQuay(await testServer()), bikeCount);
}

function extendTo(server, hours: number, bookingId = 'kari') {
  return outcomeOf(server.call('kari', 'extendRental', { bookingId, hours }));
}

describe('several bikes', () => {
  it('are one booking with one code and one hold for their deposits', async () => {
    const server = await createServer(6);
    await rentBikes(server, 'kari', { quantity: 4 });
    expect(await getVehicleIds(server, 'kari')).toEqual(['bike1', 'bike2', 'bike3', 'bike4']);
    expect(listOpenHoldsOre(server)).toEqual([8 * BIKE_HOUR_ORE, 4 * BIKE_DEPOSIT_ORE]);
    expect(await server.all('users/kari/pickupCodes')).toHaveLength(1);
  });

  it('are refused together when one is missing, and another model does not count', async () => {
    const server = await createServer(3);
    await put(server, { 'vehicles/electric': { ...BIKE, plateOrName: '#9', electric: true } });
    expect(await outcomeOf(rentBikes(server, 'kari', { quantity: 4 }))).toBe('time_taken');
    expect(await server.all('slots')).toEqual([]);
    expect(server.bank.holds()).toEqual([]);
  });

  it('are all freed when the card is declined', async () => {
    const server = await createServer(4);
    server.bank.plan('authorise', 'decline');
    await outcomeOf(rentBikes(server, 'kari', { quantity: 4 }));
    expect(await outcomeOf(rentBikes(server, 'ola', { quantity: 4 }))).toBe('ok');
  });

  it('come back on one receipt, with late hours for each and damage up to the whole deposit', async () => {
    const server = await createServer(4);
    await rentBikes(server, 'kari', { quantity: 4 });
    await waitUntil(server, '13:00');
    await handOver(server, 'kari');
    await waitUntil(server, '15:30');
    const depositKept = { amountOre: 3 * BIKE_DEPOSIT_ORE, reason: 'Bent wheel' };
    await takeBack(server, 'kari', { lateHours: 1, depositKept });
    await server.runJobs();

    const totalOre = 12 * BIKE_HOUR_ORE + 3 * BIKE_DEPOSIT_ORE;
    expect(await server.all('receipts')).toMatchObject([{ totalOre }]);
    expect(server.bank.capturedOre()).toBe(totalOre);
    expect(await server.all('slots')).toEqual([]);
  });
});

describe('the pool', () => {
  it('gives another bike when the named one is taken', async () => {
    const server = await createServer(2);
    await rentBikes(server, 'kari');
    await rentBikes(server, 'ola');
    expect(await getVehicleIds(server, 'ola')).toEqual(['bike2']);
  });

  it('moves a renter to make room when no single bike is free for the whole time', async () => {
    const server = await createServer(2);
    await rentBikes(server, 'ola', { bookingId: 'early', start: at('11:00') });
    await rentBikes(server, 'ola', { bookingId: 'late', start: at('14:00'), vehicleId: 'bike2' });
    await rentBikes(server, 'kari', { start: at('12:00'), hours: 3 });
    expect(await getVehicleIds(server, 'kari')).toEqual(['bike2']);
    expect(await server.booking('late')).toMatchObject({
      vehicleId: 'bike1',
      vehicle: { plateOrName: '#1' },
    });
  });

  it('extends a bike that is out by moving its next renter', async () => {
    const server = await createServer(2);
    await rentBikes(server, 'kari');
    await rentBikes(server, 'ola', { start: at('15:00') });
    await waitUntil(server, '13:00');
    await handOver(server, 'kari');
    expect(await extendTo(server, 3)).toBe('ok');
    expect(await getVehicleIds(server, 'kari')).toEqual(['bike1']);
    expect(await getVehicleIds(server, 'ola')).toEqual(['bike2']);
  });

  it('refuses an extension that it cannot cover', async () => {
    const server = await createServer(2);
    await rentBikes(server, 'kari');
    await rentBikes(server, 'ola', { start: at('15:00'), quantity: 2 });
    expect(await extendTo(server, 3)).toBe('time_taken');
  });

  it('gives back the right slots when a rental is moved while its extension awaits the bank', async () => {
    const server = await createServer(2);
    await rentBikes(server, 'kari');
    server.bank.plan('authorise', 'crash');
    await extendTo(server, 3);
    await server.call('host', 'blockVehicle', {
      vehicleId: 'bike1',
      from: at('12:00'),
      until: at('18:00'),
    });
    await server.advance(2 * MINUTE);
    expect(await server.all('slots')).toHaveLength(4);
    expect(await outcomeOf(rentBikes(server, 'ola', { start: at('15:00') }))).toBe('ok');
  });

  it('moves the next renter off a bike that is not back, without a warning', async () => {
    const server = await createServer(2);
    await rentBikes(server, 'kari');
    await rentBikes(server, 'ola', { start: at('15:00') });
    await waitUntil(server, '13:00');
    await handOver(server, 'kari');
    await waitUntil(server, '15:05');
    expect(await outcomeOf(handOver(server, 'ola'))).toBe('ok');
    expect(await listNoticeEvents(server, 'ola')).not.toContain('delayed');
  });

  it('warns the next renter when the only other bike is due to a third', async () => {
    const server = await createServer(2);
    await rentBikes(server, 'kari');
    await rentBikes(server, 'ola', { start: at('15:00') });
    await rentBikes(server, 'ola', { start: at('15:00'), bookingId: 'third' });
    await waitUntil(server, '13:00');
    await handOver(server, 'kari');
    await waitUntil(server, '15:05');
    expect(await server.booking('ola')).toMatchObject({ vehicleId: 'bike1', delay: 'waiting' });
    expect(await server.booking('third')).toMatchObject({ vehicleId: 'bike2', delay: null });
  });

  it('fills all five bikes when twenty riders name the same one, and asks no loser’s card', async () => {
    const server = await createServer(5);
    const riders = Array.from({ length: 20 }, (_, index) => `rider${index}`);
    await Promise.all(riders.map(rider => addRider(server, rider)));
    const outcomes = await Promise.all(riders.map(rider => outcomeOf(rentBikes(server, rider))));

    expect(outcomes.filter(outcome => outcome === 'time_taken')).toHaveLength(15);
    const vehicleIds = (await server.all('bookings')).map(({ vehicleId }) => vehicleId);
    expect(vehicleIds.sort()).toEqual(['bike1', 'bike2', 'bike3', 'bike4', 'bike5']);
    expect(server.bank.holds()).toHaveLength(10);
  });
});

describe('one rider', () => {
  /** Kari has both boats from 13:00 to 15:00, and `third` is free. */
  async function createServerWithTwoBoats() {
    const server = await createServer(0);
    await put(server, { 'vehicles/third': SKIFF });
    await rent(server, 'kari');
    await rent(server, 'kari', { bookingId: 'second', vehicleId: 'spare' });
    return server;
  }
  const third = { bookingId: 'third', vehicleId: 'third' };

  it.each([
    ['14:30', 'too_many_bookings'],
    ['15:00', 'ok'],
  ])('with two boats until 15:00 who asks for a third at %s gets %s', async (start, expected) => {
    const server = await createServerWithTwoBoats();
    expect(await outcomeOf(rent(server, 'kari', { ...third, start: at(start) }))).toBe(expected);
  });

  it('cannot move a third boat into that time', async () => {
    const server = await createServerWithTwoBoats();
    await rent(server, 'kari', { ...third, start: at('11:00') });
    expect(await outcomeOf(changeRental(server, 'third', { start: at('12:00') }))).toBe(
      'too_many_bookings',
    );
  });

  it('cannot extend a third boat into that time', async () => {
    const server = await createServerWithTwoBoats();
    await rent(server, 'kari', { ...third, start: at('11:00') });
    expect(await extendTo(server, 3, 'third')).toBe('too_many_bookings');
  });

  it.each([
    [8, 'ok'],
    [9, 'too_many_bookings'],
  ])('who asks for %i bikes gets %s', async (quantity, expected) => {
    expect(await outcomeOf(rentBikes(await createServer(10), 'kari', { quantity }))).toBe(expected);
  });

  it('cannot pass eight bikes with a change and a Confirm that overlap in time', async () => {
    const server = await createServer(12);
    await rentBikes(server, 'kari', { quantity: 2 });
    server.bank.plan('authorise', () =>
      rentBikes(server, 'kari', { bookingId: 'more', quantity: 4 }),
    );
    expect(await outcomeOf(changeRental(server, 'kari', { quantity: 6 }))).toBe(
      'too_many_bookings',
    );
  });
});
