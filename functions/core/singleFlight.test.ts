import { expect, test } from 'vitest';
import { createSingleFlight } from './singleFlight';

const db = {};

/** Returns a shared read that resolves to the number of reads made so far. */
function createCountedRead() {
  const shareRead = createSingleFlight();
  let readCount = 0;
  return (key, database = db) => shareRead(database, key, async () => ++readCount);
}

test('concurrent calls with one key share a read', async () => {
  const read = createCountedRead();
  expect(await Promise.all([read('taxi'), read('taxi')])).toEqual([1, 1]);
});

test('another key or database gets its own read', async () => {
  const read = createCountedRead();
  expect(await Promise.all([read('taxi'), read('limo'), read('taxi', {})])).toEqual([1, 2, 3]);
});

test('a call after the read has settled reads again', async () => {
  const read = createCountedRead();
  await read('taxi');
  expect(await read('taxi')).toBe(2);
});
