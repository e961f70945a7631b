import { expect, it } from 'vitest';
import type { BookingState } from '@domain/booking/booking';
import { HOUR } from '@domain/shared/time';
import { agendaOf } from './agenda';

const now = Date.parse('2027-06-10T12:00+02:00');
const rental = (name: string, state: BookingState, hoursAhead: number) => {
  const scheduledFor = now + hoursAhead * HOUR;
  return { name, state, scheduledFor, endsAt: scheduledFor + 2 * HOUR };
};

it('puts the overdue first, and hides a booking that the bank has not answered', () => {
  const agenda = agendaOf(
    [
      rental('after midnight', 'confirmed', 12),
      rental('evening', 'confirmed', 8),
      rental('afternoon', 'confirmed', 2),
      rental('next', 'confirmed', 0.5),
      rental('unpaid', 'requested', 1),
      rental('back', 'completed', -2),
      rental('afloat', 'active', -1),
      rental('late', 'active', -3),
    ],
    now,
  );
  expect(agenda.map(({ part, rentals }) => [part, ...rentals.map(({ name }) => name)])).toEqual([
    ['overdue', 'late'],
    ['ready', 'next'],
    ['out', 'afloat'],
    ['today', 'afternoon', 'evening'],
    ['coming', 'after midnight'],
    ['ended', 'back'],
  ]);
});
