import { expect, test } from 'vitest';
import { cardRefs, listOpenOrUnpaidBookings } from '../../functions/payments/cards';
import { addRider, bookRide, testServer } from './harness';

test('lists a booking that commits after the query and before the card counter is read', async () => {
  const server = await testServer();
  await addRider(server, 'rider');
  const lateCardRead = bookRide(server).then(() =>
    server.db.getAll(...cardRefs(server.db, 'rider', 'rider-card')),
  );
  expect(await listOpenOrUnpaidBookings(server.db, 'rider', lateCardRead)).toMatchObject([
    { id: 'ride' },
  ]);
});
