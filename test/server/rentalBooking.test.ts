import { describe, expect, it } from 'vitest';
import { sampleRentals } from '../../dev/sample/rentals';
import { DAY, HOUR, MINUTE } from '@domain/shared/time';
import { addDriver, addRider, outcomeOf, put, testServer } from './harness';
import { addQuay, at, DEPOSIT_ORE, HOUR_ORE, QUAY, rent, SKIFF } from './harness/rentals';

const quay = () => testServer().then(addQuay);

describe('Confirm', () => {
  it('books three hours at three times the hourly price, and holds the price and the deposit', async () => {
    const server = await quay();
    expect(await rent(server, 'kari', { hours: 3 })).toEqual({ state: 'confirmed' });
    expect(await server.booking('kari')).toMatchObject({
      quoteOre: 3 * HOUR_ORE,
      endsAt: at('16:00'),
      driverId: 'host',
      paymentStatus: 'held',
    });
    expect(server.bank.holds().map(hold => hold.amountOre)).toEqual([3 * HOUR_ORE, DEPOSIT_ORE]);
    expect(await server.all('users/kari/pickupCodes')).toEqual([
      { code: expect.stringMatching(/^\d{4}$/), wrongTries: 0 },
    ]);
  });

  it('gives the last boat to one of twenty riders, and no loser keeps a hold', async () => {
    const server = await quay();
    const riders = Array.from({ length: 20 }, (_, index) => `rider${index}`);
    await Promise.all(riders.map(rider => addRider(server, rider)));
    const outcomes = await Promise.all(riders.map(rider => outcomeOf(rent(server, rider))));

    expect(outcomes.filter(outcome => outcome === 'time_taken')).toHaveLength(19);
    const winner = riders[outcomes.indexOf('ok')];
    expect(server.bank.holds().map(hold => hold.userId)).toEqual([winner, winner]);
    expect(await server.all('bookings')).toHaveLength(1);
  });

  it('refuses an overlap, also past midnight, and allows back to back', async () => {
    const server = await quay();
    await rent(server, 'kari');
    await rent(server, 'kari', { bookingId: 'night', start: at('22:00'), hours: 4 });
    const tryFor = (start: number, hours: number) =>
      outcomeOf(rent(server, 'ola', { start, hours }));

    expect(await tryFor(at('12:00'), 4)).toBe('time_taken');
    expect(await tryFor(at('14:30'), 1)).toBe('time_taken');
    expect(await tryFor(at('01:00', '2027-02-02'), 2)).toBe('time_taken');
    expect(await tryFor(at('15:00'), 1)).toBe('ok');
  });

  it('is the same booking when sent twice at once, after a crash, or after its start', async () => {
    const server = await quay();
    server.bank.plan('authorise', 'approve', 'crash');
    expect(await outcomeOf(rent(server, 'kari'))).toBe('unreachable');
    await Promise.all([rent(server, 'kari'), rent(server, 'kari')]);
    const codes = await server.all('users/kari/pickupCodes');
    server.now = at('13:05');

    expect(await rent(server, 'kari')).toEqual({ state: 'confirmed' });
    expect(server.bank.states()).toEqual(['open', 'open']);
    expect(await server.all('users/kari/pickupCodes')).toEqual(codes);
  });

  it.each([
    ['card_declined', ['decline'], []],
    ['deposit_declined', ['approve', 'decline'], ['released']],
    ['payment_timeout', ['approve', 'timeout_after'], ['released', 'released']],
    ['unreachable', ['approve', 'crash'], ['released', 'released']],
  ] as const)('frees the time and the card after %s', async (refusal, answers, holds) => {
    const server = await quay();
    server.bank.plan('authorise', ...answers);
    expect(await outcomeOf(rent(server, 'kari'))).toBe(refusal);
    await server.advance(2 * MINUTE);

    expect(server.bank.states()).toEqual(holds);
    expect(await server.all('bookings')).toEqual([]);
    expect(await outcomeOf(rent(server, 'ola'))).toBe('ok');
  });

  it.each([
    ['2027-03-28T01:00+01:00', '2027-03-28T05:00+02:00'],
    ['2027-10-31T01:00+02:00', '2027-10-31T03:00+01:00'],
  ])('sells 180 minutes as three hours from %s', async (from, until) => {
    const server = await quay();
    const [start, endsAt] = [Date.parse(from), Date.parse(until)];
    server.now = start - DAY;
    await rent(server, 'kari', { start, hours: 3 });

    expect(await server.booking('kari')).toMatchObject({ endsAt, quoteOre: 3 * HOUR_ORE });
    expect(await outcomeOf(rent(server, 'ola', { start: endsAt - HOUR / 2 }))).toBe('time_taken');
    expect(await outcomeOf(rent(server, 'ola', { start: endsAt }))).toBe('ok');
  });

  it('refuses each bad request with its own reason, and asks the bank nothing', async () => {
    const server = await quay();
    await put(server, {
      'rentalStations/quay': {
        ...QUAY,
        serviceCodes: ['boat_rental', 'yacht_rental'],
        openingHours: { opens: '08:00', closes: '18:00' },
      },
      'rentalStations/shut': { ...QUAY, active: false },
      'rentalStations/summer': { ...QUAY, season: '1.5–30.9' },
      'vehicles/laidUp': { ...SKIFF, stationId: 'summer' },
      'vehicles/away': { ...SKIFF, stationId: 'shut' },
      'vehicles/ashore': { ...SKIFF, active: false },
      'vehicles/orphan': { ...SKIFF, driverId: 'nobody' },
      'vehicles/fast': { ...SKIFF, horsepower: 150 },
      'vehicles/long': { ...SKIFF, lengthM: 16 },
    });
    const cases = [
      [{ hours: 0 }, 'hours_too_few'],
      [{ hours: 13 }, 'hours_too_many'],
      [{ hours: 1.5 }, 'hours_not_whole'],
      [{ start: at('10:15') }, 'start_off_half_hour'],
      [{ start: at('09:30') }, 'start_passed'],
      [{ start: at('13:00') + 30 * DAY }, 'too_far_ahead'],
      [{ start: at('19:00') }, 'closed_at_start'],
      [{ start: at('17:00') }, 'closed_at_return'],
      [{ stationId: 'shut', vehicleId: 'away' }, 'station_inactive'],
      [{ stationId: 'summer', vehicleId: 'laidUp' }, 'out_of_season'],
      [{ quantity: 2 }, 'invalid_input'],
      [{ vehicleId: 'away' }, 'vehicle_elsewhere'],
      [{ vehicleId: 'ashore' }, 'vehicle_inactive'],
      [{ vehicleId: 'orphan' }, 'vehicle_inactive'],
      [{ vehicleId: 'fast' }, 'licence_needed'],
      [{ vehicleId: 'long', declaration: 'born_before_1980' }, 'licence_needed'],
      [{ seenPriceOre: 100 }, 'price_changed'],
      [{ seenDepositOre: 100 }, 'price_changed'],
    ] as const;
    for (const [changes, refusal] of cases) {
      expect(await outcomeOf(rent(server, 'kari', changes))).toBe(refusal);
    }
    expect(await outcomeOf(rent(server, 'host'))).toBe('own_vehicle');
    await server.operatorWrites('serviceTypes/boat_rental', { active: false });
    expect(await outcomeOf(rent(server, 'ola'))).toBe('service_inactive');
    expect(server.bank.holds()).toEqual([]);
  });
});

describe('availability', () => {
  const day = '2027-02-01';

  it('tells what is taken, but not by whom nor where one rental ends', async () => {
    const server = await quay();
    await rent(server, 'kari');
    await rent(server, 'ola', { start: at('15:00') });
    await rent(server, 'kari', { bookingId: 'later', start: at('13:00') + 3 * DAY });
    const { vehicles } = await server.call('ola', 'rentalAvailability', { stationId: 'quay', day });

    expect(vehicles.map(({ id, taken }) => [id, taken])).toEqual([
      ['spare', []],
      ['terna', [{ from: at('13:00'), until: at('17:00') }]],
    ]);
    expect(JSON.stringify(vehicles)).not.toMatch(/kari|\+47/);
  });

  it('counts a rental that began the evening before, in a fleet of any size', async () => {
    const server = await quay();
    await put(
      server,
      Object.fromEntries(Array.from({ length: 40 }, (_, n) => [`vehicles/a${n}`, SKIFF])),
    );
    await rent(server, 'kari', { start: at('22:00'), hours: 4 });
    const { vehicles } = await server.call('ola', 'rentalAvailability', {
      stationId: 'quay',
      day: '2027-02-02',
    });
    expect(vehicles.filter(({ taken }) => taken.length > 0).map(({ id }) => id)).toEqual(['terna']);
  });

  it('leaves out a badly typed boat, and logs which field', async () => {
    const server = await quay();
    await put(server, { 'vehicles/spare': { ...SKIFF, horsepower: null } });
    const { vehicles } = await server.call('ola', 'rentalAvailability', { stationId: 'quay', day });
    expect(vehicles.map(({ id }) => id)).toEqual(['terna']);
    expect(server.logged).toEqual([expect.stringMatching(/vehicles\/spare.*horsepower/)]);
  });

  it('lists a vehicle’s page as the operator typed it in the console', async () => {
    const server = await quay();
    const photoUrls = ['https://example.com/Terna-Bow.JPG', 'https://example.com/b.jpg?w=1,2'];
    await server.operatorWrites('vehicles/terna', {
      description: { NO: ' Fin båt ' },
      equipment: 'Redningsvester, fuel included og kartplotter',
      photoUrls,
    });
    const { vehicles } = await server.call('ola', 'rentalAvailability', { stationId: 'quay', day });
    expect(vehicles[1]).toMatchObject({
      description: { nb: 'Fin båt', en: 'Fin båt' },
      equipment: ['life_jackets', 'fuel_included', 'chart_plotter'],
      photoUrls,
    });
    expect(server.logged).toEqual([]);
  });

  it('has something for rent at each sample station', async () => {
    const server = await testServer();
    await Promise.all([put(server, sampleRentals('host')), addDriver(server, 'host')]);
    const stations = await server.all<{ id: string }>('rentalStations');
    const fleets = await Promise.all(
      stations.map(({ id }) => server.call('host', 'rentalAvailability', { stationId: id, day })),
    );
    expect(stations.length).toBeGreaterThanOrEqual(8);
    expect(Math.min(...fleets.map(({ vehicles }) => vehicles.length))).toBe(1);
    expect(server.logged).toEqual([]);
  });
});
