import { expect, test } from 'vitest';
import { choosePosition } from './choosePosition';

const stale = { point: { lat: 59.91, lng: 10.73 }, ageMs: 600_000 };
const fresh = { point: { lat: 59.88, lng: 10.7 }, ageMs: 2000 };

test("a stale phone position gives way to the vehicle's", () => {
  expect(choosePosition(stale, fresh)).toEqual({ ...fresh, source: 'vehicle' });
});

test("the phone's position is used when it is the fresher", () => {
  expect(choosePosition(fresh, stale)).toEqual({ ...fresh, source: 'phone' });
});

test("a rider who is not aboard gets the phone's position, with its age", () => {
  expect(choosePosition(stale, null)).toEqual({ ...stale, source: 'phone' });
});
