import { describe, expect, test } from 'vitest';
import { noticeSchema } from '@domain/account/notice';
import { bookingSchema, MAX_OPEN_BOOKINGS } from '@domain/booking/booking';
import { fareLineLabel } from '@domain/booking/wording';
import { HOUR } from '@domain/shared/time';
import { addRider, bookRide, outcomeOf, rideAt, rideRequest, testServer } from './harness';

describe('Confirm', () => {
  test('refuses a repeat with other content, and keeps the first booking', async () => {
    const server = await testServer();
    await addRider(server, 'rider');
    await bookRide(server, { note: 'By the gate' });

    expect(await outcomeOf(bookRide(server, { serviceCode: 'limo' }))).toBe('request_conflict');
    expect(await server.all('bookings')).toMatchObject([
      { serviceCode: 'taxi', note: 'By the gate' },
    ]);
    expect(server.bank.states()).toEqual(['open']);
  });

  test('records the card on the booking', async () => {
    const server = await testServer();
    await addRider(server, 'rider');
    expect((await bookRide(server)).card).toEqual({ brand: 'Visa', last4: '4242' });
  });

  test("gives a rider's last open booking to one of two concurrent requests", async () => {
    const server = await testServer();
    await addRider(server, 'rider');
    const request = await rideRequest(server);
    const confirm = index =>
      server.call('rider', 'confirmRide', {
        ...request,
        bookingId: `ride${index}`,
        scheduledFor: server.now + index * HOUR,
      });
    for (let index = 1; index < MAX_OPEN_BOOKINGS; index++) await confirm(index);

    const outcomes = await Promise.all([30, 31].map(index => outcomeOf(confirm(index))));

    expect(outcomes.sort()).toEqual(['ok', 'too_many_bookings']);
  });
});

describe('a document from a newer server', () => {
  async function parseChangedRide(changes) {
    return bookingSchema.parse({ ...(await rideAt(await testServer(), 'searching')), ...changes });
  }

  test('parses with an unknown cancel reason', async () => {
    const ride = await parseChangedRide({ cancelReason: 'avalanche' });
    expect(ride).toMatchObject({ id: 'ride', cancelReason: 'unknown' });
  });

  test('keeps the amount of an unknown fare line', async () => {
    const { fareLines } = await parseChangedRide({
      fareLines: [{ kind: 'toll', amountOre: 3400, quantity: 2 }],
    });
    expect(fareLines.map(line => [fareLineLabel(line, 'en'), line.amountOre])).toEqual([
      ['Other', 3400],
    ]);
  });

  test('parses with an unknown reason for a changed fare', async () => {
    const ride = await parseChangedRide({ fareChange: { reason: 'ferry', distanceM: 9000 } });
    expect(ride.fareChange).toMatchObject({ reason: 'unknown', distanceM: 9000 });
  });

  test('keeps the text of an unknown notice', () => {
    const notice = {
      id: 'n',
      event: 'aurora',
      bookingId: 'ride',
      title: 'Look up',
      body: 'Now',
      createdAt: 1,
    };
    expect(noticeSchema.parse(notice)).toEqual({ ...notice, event: 'unknown' });
  });
});
