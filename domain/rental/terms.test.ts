import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '../shared/time';
import { ALWAYS_OPEN } from './station';
import {
  chargeableLateHours,
  listExtensionLengths,
  validateNewPeriod,
  calculateRentalCancelFeeOre,
  calculateRentalFare,
} from './terms';

const scheduledFor = Date.parse('2027-06-10T12:00+02:00');
const rental = {
  scheduledFor,
  endsAt: scheduledFor + 2 * HOUR,
  delay: null,
  paymentStatus: 'held',
} as const;

it('prices the hours, late hours and kept deposit as lines that add up', () => {
  expect(calculateRentalFare({ perHourOre: 45_000 }, { hours: 3, quantity: 1 }).totalOre).toBe(
    135_000,
  );
  expect(
    calculateRentalFare(
      { perHourOre: 45_000 },
      { hours: 3, quantity: 1, lateHours: 1, depositKeptOre: 30_000 },
    ),
  ).toEqual({
    totalOre: 210_000,
    lines: [
      { kind: 'hours', amountOre: 135_000, quantity: 3 },
      { kind: 'late_hours', amountOre: 45_000, quantity: 1 },
      { kind: 'deposit_kept', amountOre: 30_000 },
    ],
  });
});

it('charges for cancelling only after the start, and never a rider who was kept waiting', () => {
  expect(calculateRentalCancelFeeOre(rental, scheduledFor)).toBe(0);
  expect(calculateRentalCancelFeeOre(rental, scheduledFor + 1)).toBe(5000);
  expect(calculateRentalCancelFeeOre({ ...rental, delay: 'over' }, scheduledFor + HOUR)).toBe(0);
  expect(
    calculateRentalCancelFeeOre({ ...rental, paymentStatus: 'needs_card' }, scheduledFor + 1),
  ).toBe(0);
  expect(calculateRentalCancelFeeOre(rental, rental.endsAt)).toBe(0);
});

it.each([
  [-30, 0],
  [15, 0],
  [16, 1],
  [60, 1],
  [61, 2],
])('lets a return %d minutes late cost %d more hours', (minutes, hours) => {
  expect(chargeableLateHours(rental, rental.endsAt + minutes * MINUTE)).toBe(hours);
});

it('charges hours and late hours for each bike', () => {
  const { lines } = calculateRentalFare(
    { perHourOre: 79_00 },
    { hours: 2, quantity: 4, lateHours: 1 },
  );
  expect(lines.map(({ amountOre }) => amountOre)).toEqual([632_00, 316_00]);
});

it('extends up to 12 hours in all, to a time ahead when the station is open', () => {
  const daytime = { openingHours: { opens: '08:00', closes: '18:00' }, season: null };
  const validateLength = (hours: number, station = ALWAYS_OPEN, now = scheduledFor + MINUTE) =>
    validateNewPeriod(rental, { start: scheduledFor, hours }, station, now);
  expect(validateLength(12)).toBeNull();
  expect(validateLength(13)).toBe('hours_too_many');
  expect(validateLength(7, daytime)).toBe('closed_at_return');
  expect(validateLength(3, ALWAYS_OPEN, scheduledFor + 4 * HOUR)).toBe('extension_too_short');
});

const out = { ...rental, rentalHours: 2, quantity: 1, vehicleId: 'own', extraVehicles: [] };
const ownSpan = { from: scheduledFor, until: rental.endsAt };
const laterSpan = { from: scheduledFor + 4.5 * HOUR, until: scheduledFor + 6 * HOUR };
const ownBike = { id: 'own', taken: [ownSpan, laterSpan], blocked: [] };
const spareBike = { id: 'spare', taken: [], blocked: [] };

it.each([
  ['the next renter', [ownBike], 4],
  ['12 hours when the next renter can move', [ownBike, spareBike], 12],
  ['a block of its own bike', [{ ...ownBike, blocked: [laterSpan] }, spareBike], 4],
])('offers extensions up to %s', (_name, pool, expectedHours) => {
  expect(listExtensionLengths(out, pool, ALWAYS_OPEN, scheduledFor).at(-1)).toBe(expectedHours);
});
