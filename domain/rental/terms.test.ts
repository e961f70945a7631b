import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '../shared/time';
import {
  chargeableLateHours,
  extensionProblem,
  possibleLengths,
  rentalCancelFeeOre,
  rentalFare,
} from './terms';

const scheduledFor = Date.parse('2027-06-10T12:00+02:00');
const rental = {
  scheduledFor,
  endsAt: scheduledFor + 2 * HOUR,
  delay: null,
  paymentStatus: 'held',
} as const;

it('prices the hours, late hours and kept deposit as lines that add up', () => {
  expect(rentalFare({ perHourOre: 45_000 }, 3).totalOre).toBe(135_000);
  expect(rentalFare({ perHourOre: 45_000 }, 3, { lateHours: 1, depositKeptOre: 30_000 })).toEqual({
    totalOre: 210_000,
    lines: [
      { kind: 'hours', amountOre: 135_000, quantity: 3 },
      { kind: 'late_hours', amountOre: 45_000, quantity: 1 },
      { kind: 'deposit_kept', amountOre: 30_000 },
    ],
  });
});

it('charges for cancelling only after the start, and never a rider who was kept waiting', () => {
  expect(rentalCancelFeeOre(rental, scheduledFor)).toBe(0);
  expect(rentalCancelFeeOre(rental, scheduledFor + 1)).toBe(5000);
  expect(rentalCancelFeeOre({ ...rental, delay: 'over' }, scheduledFor + HOUR)).toBe(0);
  expect(rentalCancelFeeOre({ ...rental, paymentStatus: 'needs_card' }, scheduledFor + 1)).toBe(0);
  expect(rentalCancelFeeOre(rental, rental.endsAt)).toBe(0);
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

it('extends up to 12 hours in all, to a time ahead when the station is open', () => {
  const daytime = { opens: '08:00', closes: '18:00' };
  expect(extensionProblem(rental, 12, null, scheduledFor)).toBeNull();
  expect(extensionProblem(rental, 13, null, scheduledFor)).toBe('hours_too_many');
  expect(extensionProblem(rental, 7, daytime, scheduledFor)).toBe('closed_at_return');
  expect(extensionProblem(rental, 3, null, scheduledFor + 4 * HOUR)).toBe('extension_too_short');
});

it('offers extensions up to the next renter, whatever the rental’s own time', () => {
  const own = { from: scheduledFor, until: rental.endsAt };
  const next = { from: scheduledFor + 4.5 * HOUR, until: scheduledFor + 6 * HOUR };
  expect(possibleLengths({ ...rental, rentalHours: 2 }, [own, next], null, scheduledFor)).toEqual([
    3, 4,
  ]);
  expect(possibleLengths({ ...rental, rentalHours: 12 }, [], null, scheduledFor)).toEqual([]);
});
