import { expect, onTestFinished, test } from 'vitest';
import declared from '../../firestore.indexes.json';
import { checkQueriesAreIndexed } from '../emulator/indexes';
import { TestServer } from './harness';

// Every server and browser test ends with this check. It rests on a report that the emulator does
// not document, so this shows that the report is still there.
test('a query without its index is caught', async () => {
  const server = new TestServer();
  onTestFinished(() => server.close());
  const trips = server.db.collection('bookings').where('riderId', '==', 'kari');

  await trips.orderBy('endedAt', 'desc').get();
  await expect(checkQueriesAreIndexed(server.projectId)).resolves.toBeUndefined();

  await trips.orderBy('note').get();
  await expect(checkQueriesAreIndexed(server.projectId)).rejects.toThrow(
    'bookings (riderId ASCENDING, note ASCENDING)',
  );
});

test("a position's time is in no index, where it would cap the fleet at 500 writes a second", () => {
  expect(declared.fieldOverrides).toContainEqual({
    collectionGroup: 'driverStatus',
    fieldPath: 'updatedAt',
    indexes: [],
  });
  const indexed = declared.indexes
    .filter(index => index.collectionGroup === 'driverStatus')
    .flatMap(index => index.fields.map(field => field.fieldPath));
  expect(indexed).toContain('lat');
  expect(indexed).not.toContain('updatedAt');
});
