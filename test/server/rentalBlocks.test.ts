import { expect, it } from 'vitest';
import { MAX_BLOCKS_PER_VEHICLE } from '@domain/rental/blocks';
import { DAY, HOUR } from '@domain/shared/time';
import { outcomeOf, put, testServer } from './harness';
import {
  addBikes,
  addQuay,
  at,
  changeRental,
  getVehicleIds,
  handOver,
  rent,
  rentBikes,
  waitUntil,
} from './harness/rentals';

const AFTERNOON = { from: at('14:00'), until: at('18:00') };

async function createServer() {
  return addBikes(await addQuay(await testServer()), 2);
}

function blockVehicle(server, vehicleId: string, span = AFTERNOON) {
  return server.call('host', 'blockVehicle', { vehicleId, ...span });
}

it.each([
  ['12:00', 'ok'],
  ['12:30', 'time_taken'],
  ['18:00', 'ok'],
])(
  'a booking at %s for two hours, around a block from 14 to 18, gives %s',
  async (start, expected) => {
    const server = await createServer();
    await blockVehicle(server, 'terna');
    expect(await outcomeOf(rent(server, 'kari', { start: at(start) }))).toBe(expected);
  },
);

it('refuses an extension or a change into a block', async () => {
  const server = await createServer();
  await rent(server, 'kari', { start: at('12:00') });
  await blockVehicle(server, 'terna');
  expect(
    await outcomeOf(server.call('kari', 'extendRental', { bookingId: 'kari', hours: 3 })),
  ).toBe('time_taken');
  expect(await outcomeOf(changeRental(server, 'kari', { start: at('13:00') }))).toBe('time_taken');
});

it('stores a block of six months as one document, and shows it as taken weeks later', async () => {
  const server = await createServer();
  const span = { from: server.now, until: server.now + 180 * DAY };
  await blockVehicle(server, 'terna', span);
  const { vehicles } = await server.call('kari', 'rentalAvailability', {
    stationId: 'quay',
    day: '2027-02-25',
  });
  expect(vehicles.flatMap(({ taken }) => taken)).toEqual([span]);
  expect([...(await server.all('vehicleBlocks')), ...(await server.all('slots'))]).toHaveLength(1);
});

it('lists a repeated block once, for its host', async () => {
  const server = await createServer();
  await blockVehicle(server, 'terna');
  await blockVehicle(server, 'terna');
  const { vehicles } = await server.call('host', 'listHostedVehicles', {});
  expect(vehicles.map(({ id, blocks }) => [id, blocks])).toEqual([
    ['bike1', []],
    ['bike2', []],
    ['spare', []],
    ['terna', [AFTERNOON]],
  ]);
});

it('sells the time again once the block is lifted, and keeps another block', async () => {
  const server = await createServer();
  await blockVehicle(server, 'terna');
  await blockVehicle(server, 'terna', { from: at('17:00'), until: at('20:00') });
  await server.call('host', 'unblockVehicle', { vehicleId: 'terna', ...AFTERNOON });
  expect(await outcomeOf(rent(server, 'kari', { start: at('14:00') }))).toBe('ok');
  expect(await outcomeOf(rent(server, 'ola', { start: at('16:00') }))).toBe('time_taken');
});

it('refuses a block that meets a booking, and names the booking', async () => {
  const server = await createServer();
  await rent(server, 'kari');
  await expect(blockVehicle(server, 'terna')).rejects.toMatchObject({
    code: 'block_meets_booking',
    bookingId: 'kari',
  });
  expect(await server.all('vehicleBlocks')).toEqual([]);
});

it('moves a blocked bike’s renter within the pool', async () => {
  const server = await createServer();
  await rentBikes(server, 'kari');
  await blockVehicle(server, 'bike1');
  expect(await getVehicleIds(server, 'kari')).toEqual(['bike2']);
});

it('refuses to block a bike that is out', async () => {
  const server = await createServer();
  await rentBikes(server, 'kari');
  await waitUntil(server, '13:00');
  await handOver(server, 'kari');
  expect(await outcomeOf(blockVehicle(server, 'bike1'))).toBe('block_meets_booking');
});

it('lets only one of a block and a booking win a race', async () => {
  const server = await createServer();
  const outcomes = await Promise.all(
    [blockVehicle(server, 'terna'), rent(server, 'kari')].map(outcomeOf),
  );
  expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);
});

it.each([
  ['ends before it starts', { from: at('15:00'), until: at('14:00') }],
  ['has ended', { from: at('08:00'), until: at('09:00') }],
  ['lasts for years', { from: at('14:00'), until: at('14:00') + 1000 * DAY }],
])('refuses a block that %s', async (_name, span) => {
  expect(await outcomeOf(blockVehicle(await createServer(), 'terna', span))).toBe('block_invalid');
});

it('limits the blocks of one vehicle', async () => {
  const server = await createServer();
  const spans = Array.from({ length: MAX_BLOCKS_PER_VEHICLE }, (_, index) => {
    const from = server.now + (index + 1) * DAY;
    return { from, until: from + HOUR };
  });
  await put(server, { 'vehicleBlocks/terna': { vehicleId: 'terna', spans } });
  expect(await outcomeOf(blockVehicle(server, 'terna'))).toBe('too_many_blocks');
});
