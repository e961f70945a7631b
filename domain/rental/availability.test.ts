import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  countAvailable,
  groupIdentical,
  mergeSpans,
  nearestFreeStart,
  rentalVehicleSchema,
  type Listing,
} from './availability';
import { overlaps } from './period';

const at = (time: string, day = '2027-06-10') => Date.parse(`${day}T${time}+02:00`);

const listing = (changes: Partial<Listing> = {}): Listing => ({
  id: 'terna',
  driverId: 'host',
  stationId: 'quay',
  serviceCode: 'boat_rental',
  model: 'Pioner 14',
  colour: 'Red',
  plateOrName: 'Terna',
  seats: 4,
  photoUrl: '',
  electric: false,
  active: true,
  lengthM: 4,
  horsepower: 20,
  host: { name: 'Host', photoUrl: '', rating: null },
  taken: [],
  blocked: [],
  ...changes,
});

const calendar = (from: string, until: string) => ({
  day: '2027-06-10',
  vehicles: [listing({ taken: [{ from: at(from), until: at(until) }] })],
  quantity: 1,
  station: { openingHours: { opens: '08:00', closes: '18:00' }, season: null },
  now: at('07:00'),
});

it('finds the nearest free start, earlier or later', () => {
  const nearest = (time: string) =>
    nearestFreeStart(calendar('13:00', '15:00'), { start: at(time), hours: 2 });
  expect(nearest('10:00')).toBe(at('10:00'));
  expect(nearest('12:00')).toBe(at('11:00'));
  expect(nearest('13:00')).toBe(at('15:00'));
});

it('looks to the next day when the day is full, and gives up on a length that never fits', () => {
  const full = calendar('08:00', '18:00');
  expect(nearestFreeStart(full, { start: at('12:00'), hours: 2 })).toBe(at('08:00', '2027-06-11'));
  expect(nearestFreeStart(full, { start: at('12:00'), hours: 11 })).toBeNull();
});

it('merges spans into ones that cover the same time and never touch', () => {
  const span = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 6 }))
    .map(([from, length]) => ({ from, until: from + length }));
  fc.assert(
    fc.property(fc.array(span), span, (spans, probe) => {
      const merged = mergeSpans(spans);
      expect(merged.some(s => overlaps(s, probe))).toBe(spans.some(s => overlaps(s, probe)));
      expect(merged.every((s, i) => i === 0 || merged[i - 1]!.until < s.from)).toBe(true);
    }),
    { seed: 5 },
  );
});

it('puts identical bikes on one card and every boat on its own', () => {
  const bike = { serviceCode: 'bike_rental' } as const;
  const groups = groupIdentical([
    listing({ ...bike, id: 'a' }),
    listing({ ...bike, id: 'b', colour: 'red' }),
    listing({ ...bike, id: 'c', electric: true }),
    listing({ id: 'd' }),
    listing({ id: 'e' }),
  ]);
  expect(groups.map(group => group.vehicles.length)).toEqual([2, 1, 1, 1]);
});

const morning = { from: at('10:00'), until: at('12:00') };
const afternoon = { from: at('13:00'), until: at('15:00') };
const midday = { from: at('11:00'), until: at('14:00') };

it('counts a bike as available when two other rentals can share one', () => {
  expect(
    countAvailable([listing({ taken: [morning] }), listing({ taken: [afternoon] })], midday),
  ).toBe(1);
});

it('does not count a bike whose block would have to move', () => {
  const bikes = [morning, afternoon].map(span => listing({ taken: [span], blocked: [span] }));
  expect(countAvailable(bikes, midday)).toBe(0);
});

it('refuses a rental boat whose licence requirement cannot be known', () => {
  const { error } = rentalVehicleSchema.safeParse(listing({ horsepower: null }));
  expect(error?.issues[0]?.path).toEqual(['horsepower']);
});
