import { expect, it } from 'vitest';
import type { Booking, BookingState } from '@domain/booking/booking';
import { findRideToShow } from './rideToShow';

type States = Record<string, BookingState>;

function buildRides(states: States): Record<string, Booking> {
  return Object.fromEntries(
    Object.entries(states).map(([id, state]) => [
      id,
      { id, state, kind: 'ride', cancelReason: null } as Booking,
    ]),
  );
}

it.each<[string, States, States, string | undefined]>([
  ['shows a scheduled ride when its search starts', { a: 'scheduled' }, { a: 'searching' }, 'a'],
  ['leaves the screen alone as a ride goes on', { a: 'searching' }, { a: 'accepted' }, undefined],
  [
    'keeps the current trip when another ride starts its search',
    { a: 'scheduled', b: 'in_progress' },
    { a: 'searching', b: 'in_progress' },
    undefined,
  ],
  [
    'keeps the current trip when another ride finds no driver',
    { a: 'searching', b: 'in_progress' },
    { a: 'no_driver', b: 'in_progress' },
    undefined,
  ],
  [
    'shows the trip that the rider is on after a restart',
    {},
    { a: 'searching', b: 'in_progress' },
    'b',
  ],
  [
    'shows how the current trip ended',
    { a: 'searching', b: 'in_progress' },
    { a: 'searching', b: 'completed' },
    'b',
  ],
  [
    'shows nothing for the rider’s own cancel',
    { a: 'searching' },
    { a: 'cancelled_by_rider' },
    undefined,
  ],
])('%s', (_title, before, after, expectedId) => {
  expect(findRideToShow(buildRides(before), buildRides(after))?.id).toBe(expectedId);
});
