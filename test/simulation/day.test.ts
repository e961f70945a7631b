import { beforeAll, expect, test } from 'vitest';
import { MINUTE } from '@domain/shared/time';
import { simulateDay } from './day';
import { judge } from './invariants';

const BOOKING_COUNT = 40;

let day;
beforeAll(async () => {
  day = await simulateDay(1, BOOKING_COUNT);
}, 5 * MINUTE);

function listBrokenInvariants(evidence) {
  return judge(evidence).filter(([, violations]) => violations.length > 0);
}

test('a simulated day breaks no invariant', () => {
  expect(listBrokenInvariants(day.evidence)).toEqual([]);
});

test('the day has the requested number of bookings, of both kinds', () => {
  const bookings = day.evidence.bookings.filter(booking => !booking.replacesBookingId);
  expect(bookings).toHaveLength(BOOKING_COUNT);
  expect(new Set(bookings.map(({ kind }) => kind))).toEqual(new Set(['ride', 'rental']));
});

test.each(['crash', 'wake-up lost', 'wake-up repeated', 'timeout'])(
  'the day includes the fault "%s"',
  fault => {
    expect([...day.tally.keys()]).toContainEqual(expect.stringMatching(`^fault: .*${fault}`));
  },
);

test.each(['replacement', 'ride reserved', 'to be changed'])('the day includes "%s"', story => {
  expect([...day.tally.keys()]).toContainEqual(expect.stringMatching(`^story: .*${story}`));
});

test('a hold left open at the vendor breaks an invariant', () => {
  const evidence = structuredClone(day.evidence);
  const [hold] = evidence.bankHolds.values();
  hold.state = 'open';
  expect(listBrokenInvariants(evidence).map(([name]) => name)).toContain(
    'Every hold at the vendor was captured or released exactly once',
  );
});
