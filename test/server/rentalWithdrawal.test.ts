import { describe, expect, it } from 'vitest';
import { addDriver, outcomeOf, put, testServer } from './harness';
import {
  addBikes,
  addQuay,
  at,
  BIKE,
  changeRental,
  getVehicleIds,
  handOver,
  listNoticeEvents,
  QUAY,
  rent,
  rentBikes,
  SKIFF,
  waitUntil,
} from './harness/rentals';

async function createServerWithBoat() {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  await server.runJobs();
  return server;
}

async function createServerWithBikes(quantity: number) {
  const server = await addBikes(await addQuay(await testServer()), 3);
  await rentBikes(server, 'kari', { quantity });
  await server.runJobs();
  return server;
}

async function editInConsole(server, path: string, data: object | null) {
  await server.operatorWrites(path, data);
  await server.runJobs();
}

describe.each([
  ['vehicles/terna', { active: false }],
  ['vehicles/terna', null],
  ['vehicles/terna', { stationId: 'elsewhere' }],
  ['rentalStations/quay', { active: 'False' }],
  ['rentalStations/quay', null],
  ['driverProfiles/host', { active: false }],
])('after the operator sets %s to %o', (path, data) => {
  it('both sides are told', async () => {
    const server = await createServerWithBoat();
    await editInConsole(server, path, data);
    expect(await listNoticeEvents(server, 'kari')).toEqual(['rental_withdrawn']);
    expect(await listNoticeEvents(server, 'host')).toContain('rental_withdrawn');
  });

  it('cancelling after the start is free, even if no job has run', async () => {
    const server = await createServerWithBoat();
    await server.operatorWrites(path, data);
    server.now = at('13:40');
    await server.call('kari', 'cancelRental', { bookingId: 'kari', seenFeeOre: 50_00 });
    expect(await server.booking('kari')).toMatchObject({ finalOre: 0 });
  });
});

describe('a rental whose boat is withdrawn', () => {
  async function createServer() {
    const server = await createServerWithBoat();
    await editInConsole(server, 'vehicles/terna', { active: false });
    return server;
  }

  it('cannot be handed over', async () => {
    const server = await createServer();
    await waitUntil(server, '13:00');
    expect(await outcomeOf(handOver(server, 'kari'))).toBe('vehicle_inactive');
  });

  it('costs nothing as a no-show', async () => {
    const server = await createServer();
    await waitUntil(server, '13:30');
    await server.call('host', 'markNoShow', { bookingId: 'kari' });
    expect(await server.booking('kari')).toMatchObject({ finalOre: 0 });
  });

  it('lapses free, as closed by the operator', async () => {
    const server = await createServer();
    await waitUntil(server, '15:00');
    expect(await server.booking('kari')).toMatchObject({
      cancelReason: 'operator',
      paymentStatus: 'released',
    });
  });

  it('can take a boat at another station', async () => {
    const server = await createServer();
    await put(server, {
      'rentalStations/pier': { ...QUAY, name: 'Tjuvholmen' },
      'vehicles/other': { ...SKIFF, stationId: 'pier' },
    });
    await server.call('kari', 'swapRentalVehicle', { bookingId: 'kari', vehicleId: 'other' });
    await server.runJobs();
    expect(await server.booking('kari')).toMatchObject({
      vehicleId: 'other',
      pickup: { label: 'Tjuvholmen' },
      isWithdrawn: false,
    });
  });

  it('is restored, with a notice, when the operator undoes it', async () => {
    const server = await createServer();
    await editInConsole(server, 'vehicles/terna', { active: true });
    expect(await server.booking('kari')).toMatchObject({ isWithdrawn: false });
    expect(await listNoticeEvents(server, 'kari')).toContain('rental_restored');
  });
});

it('notices a withdrawal that happens while the bank is asked', async () => {
  const server = await addQuay(await testServer());
  server.bank.plan('authorise', () => server.operatorWrites('vehicles/terna', { active: false }));
  await rent(server, 'kari');
  await server.runJobs();
  expect(await server.booking('kari')).toMatchObject({ isWithdrawn: true });
});

it('does not take a typing error for a withdrawal', async () => {
  const server = await createServerWithBoat();
  await editInConsole(server, 'vehicles/terna', { seats: 'four' });
  expect(await server.booking('kari')).toMatchObject({ isWithdrawn: false });
});

it('follows a boat to the host that the operator gives it', async () => {
  const server = await createServerWithBoat();
  await addDriver(server, 'neighbour');
  await editInConsole(server, 'vehicles/terna', { driverId: 'neighbour' });
  expect(await server.booking('kari')).toMatchObject({
    visibleToDriver: 'neighbour',
    isWithdrawn: false,
  });
});

describe('a withdrawn bike', () => {
  it.each([{ active: false }, null])(
    'is replaced from the pool without a notice, after %o',
    async data => {
      const server = await createServerWithBikes(2);
      await editInConsole(server, 'vehicles/bike1', data);
      expect(await getVehicleIds(server, 'kari')).toEqual(['bike2', 'bike3']);
      expect(await listNoticeEvents(server, 'kari')).toEqual([]);
    },
  );

  it('with no replacement lets the renter go on with fewer', async () => {
    const server = await createServerWithBikes(3);
    await editInConsole(server, 'vehicles/bike1', null);
    await changeRental(server, 'kari', { quantity: 2 });
    await server.runJobs();
    expect(await server.booking('kari')).toMatchObject({ vehicleId: 'bike2', isWithdrawn: false });
  });

  it('is replaced by one that the operator adds later', async () => {
    const server = await createServerWithBikes(3);
    await editInConsole(server, 'vehicles/bike1', null);
    await editInConsole(server, 'vehicles/bike4', { ...BIKE, plateOrName: '#4' });
    expect(await getVehicleIds(server, 'kari')).toEqual(['bike2', 'bike3', 'bike4']);
  });
});

it("a withdrawn bike is replaced once another renter's cancellation frees one", async () => {
  const server = await createServerWithBikes(2);
  await rentBikes(server, 'ola', { quantity: 1 });
  const [withdrawnId] = await getVehicleIds(server, 'kari');
  await editInConsole(server, `vehicles/${withdrawnId}`, { active: false });

  await server.call('ola', 'cancelRental', { bookingId: 'ola', seenFeeOre: 0 });
  await server.runJobs();

  expect(await server.booking('kari')).toMatchObject({ isWithdrawn: false });
  expect(await getVehicleIds(server, 'kari')).not.toContain(withdrawnId);
});
