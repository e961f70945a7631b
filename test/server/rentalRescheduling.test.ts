import { expect, it } from 'vitest';
import { DAY, MINUTE } from '@domain/shared/time';
import { outcomeOf, testServer } from './harness';
import {
  addBikes,
  addQuay,
  at,
  BIKE_DEPOSIT_ORE,
  BIKE_HOUR_ORE,
  changeRental,
  DEPOSIT_ORE,
  handOver,
  HOUR_ORE,
  listNoticeEvents,
  listOpenHoldsOre,
  rent,
  rentBikes,
  takeBack,
  waitUntil,
} from './harness/rentals';

/** Kari has `terna` from 13:00 to 15:00. */
async function createServer() {
  const server = await addQuay(await testServer());
  await rent(server, 'kari');
  return server;
}

async function createServerWithBikes() {
  const server = await addBikes(await addQuay(await testServer()), 5);
  await rentBikes(server, 'kari', { quantity: 3 });
  return server;
}

async function expectUnchanged(server) {
  await server.advance(2 * MINUTE);
  expect(await server.booking('kari')).toMatchObject({
    scheduledFor: at('13:00'),
    endsAt: at('15:00'),
    quoteOre: 2 * HOUR_ORE,
  });
  const ownSlots = (await server.all('slots')).filter(({ bookingId }) => bookingId === 'kari');
  expect(ownSlots).toHaveLength(4);
  const ownHolds = server.bank
    .holds()
    .filter(hold => hold.userId === 'kari' && hold.state === 'open');
  expect(ownHolds.map(hold => hold.amountOre)).toEqual([2 * HOUR_ORE, DEPOSIT_ORE]);
}

it('moves a rental over its own time without a new hold', async () => {
  const server = await createServer();
  await changeRental(server, 'kari', { start: at('14:00') });
  expect(await server.all('bookings')).toMatchObject([
    { scheduledFor: at('14:00'), endsAt: at('16:00') },
  ]);
  expect(server.bank.holds()).toHaveLength(2);
});

it('sells the time that was left, and not the time that was gained', async () => {
  const server = await createServer();
  await changeRental(server, 'kari', { start: at('14:00') });
  expect(await outcomeOf(rent(server, 'ola', { start: at('15:30') }))).toBe('time_taken');
  expect(await outcomeOf(rent(server, 'ola', { start: at('12:00') }))).toBe('ok');
});

it('holds the added hours once at the booked price, however often it is sent', async () => {
  const server = await createServer();
  await server.operatorWrites('serviceTypes/boat_rental', { perHourOre: 2 * HOUR_ORE });
  await changeRental(server, 'kari', { hours: 3 });
  await changeRental(server, 'kari', { hours: 3 });
  expect(listOpenHoldsOre(server)).toEqual([2 * HOUR_ORE, DEPOSIT_ORE, HOUR_ORE]);
});

it.each([2, 5])(
  'has one price hold and one deposit hold after a change to %i bikes',
  async quantity => {
    const server = await createServerWithBikes();
    await changeRental(server, 'kari', { quantity });
    await server.runJobs();
    expect(listOpenHoldsOre(server)).toEqual([
      quantity * 2 * BIKE_HOUR_ORE,
      quantity * BIKE_DEPOSIT_ORE,
    ]);
    expect(await server.all('slots')).toHaveLength(quantity * 4);
  },
);

it('shortens a rental on a card that takes no further hold, and charges the new price', async () => {
  const server = await createServer();
  server.bank.plan('authorise', 'decline');
  await changeRental(server, 'kari', { hours: 1 });
  await waitUntil(server, '13:00');
  await handOver(server, 'kari');
  await takeBack(server, 'kari');
  await server.runJobs();
  expect(server.bank.capturedOre()).toBe(HOUR_ORE);
});

it.each([
  [{ start: at('15:00') }, 'time_taken'],
  [{ start: at('09:00') }, 'start_passed'],
  [{ start: at('13:15') }, 'start_off_half_hour'],
  [{ hours: 13 }, 'hours_too_many'],
  [{ hours: 3, seenPriceOre: 2 * HOUR_ORE }, 'price_changed'],
  [{ quantity: 2 }, 'invalid_input'],
])('refuses %o with %s, and keeps the rental', async (changes, expected) => {
  const server = await createServer();
  await rent(server, 'ola', { start: at('16:00') });
  expect(await outcomeOf(changeRental(server, 'kari', changes))).toBe(expected);
  await expectUnchanged(server);
});

it('refuses a larger deposit that the rider has not seen', async () => {
  const change = changeRental(await createServerWithBikes(), 'kari', {
    quantity: 4,
    seenDepositOre: undefined,
  });
  expect(await outcomeOf(change)).toBe('price_changed');
});

it.each(['decline', 'timeout_after', 'crash'] as const)(
  'keeps the rental after a %s at the bank',
  async answer => {
    const server = await createServer();
    server.bank.plan('authorise', answer);
    expect(
      await outcomeOf(changeRental(server, 'kari', { start: at('16:00'), hours: 3 })),
    ).not.toBe('ok');
    await expectUnchanged(server);
  },
);

it('keeps the rental when the new time is sold while the bank is asked', async () => {
  const server = await createServer();
  server.bank.plan('authorise', () => rent(server, 'ola', { start: at('15:00') }));
  expect(await outcomeOf(changeRental(server, 'kari', { hours: 3 }))).toBe('time_taken');
  await expectUnchanged(server);
});

it('refuses a change that the hand-over overtakes', async () => {
  const server = await createServer();
  await waitUntil(server, '12:45');
  server.bank.plan('authorise', () => handOver(server, 'kari'));
  expect(await outcomeOf(changeRental(server, 'kari', { start: at('16:00'), hours: 3 }))).toBe(
    'wrong_state',
  );
  await expectUnchanged(server);
});

it('does not lapse at the old end', async () => {
  const server = await createServer();
  await changeRental(server, 'kari', { start: at('18:00') });
  await waitUntil(server, '18:00');
  expect(await outcomeOf(handOver(server, 'kari'))).toBe('ok');
});

it('renews the holds before a start that was moved weeks ahead', async () => {
  const server = await createServer();
  await changeRental(server, 'kari', { start: at('13:00') + 20 * DAY });
  await server.advance(20 * DAY);
  expect(server.bank.states()).toEqual(['released', 'released', 'open', 'open']);
});

it('keeps the cancellation fee of a rental that is moved after its start', async () => {
  const server = await createServer();
  await waitUntil(server, '13:10');
  await changeRental(server, 'kari', { start: at('16:00') });
  const cancellation = server.call('kari', 'cancelRental', { bookingId: 'kari', seenFeeOre: 0 });
  expect(await outcomeOf(cancellation)).toBe('fee_changed');
});

it('tells the host', async () => {
  const server = await createServer();
  await changeRental(server, 'kari', { start: at('14:00') });
  await server.runJobs();
  expect(await listNoticeEvents(server, 'host')).toEqual(['new_rental', 'rental_changed']);
});

const availabilityRequest = { stationId: 'quay', day: '2027-02-01', bookingId: 'kari' };

it('leaves the rental that is being changed out of its rider’s availability', async () => {
  const { vehicles } = await (
    await createServer()
  ).call('kari', 'rentalAvailability', availabilityRequest);
  expect(vehicles.flatMap(({ taken }) => taken)).toEqual([]);
});

it('leaves no other rider’s rental out of availability', async () => {
  const call = (await createServer()).call('ola', 'rentalAvailability', availabilityRequest);
  expect(await outcomeOf(call)).toBe('not_allowed');
});
