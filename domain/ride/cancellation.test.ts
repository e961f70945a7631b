import { expect, test } from 'vitest';
import { rideCancellation } from './cancellation';
import { MINUTE } from '../shared/time';

// Accepted at minute 0, with an ETA of minute 20.
const coming = {
  state: 'driver_arriving',
  approach: { acceptedAt: 0, etaAt: 20 * MINUTE },
  scheduledFor: null,
  reachedPickupAt: null,
  startedAt: null,
};
const arrivedAt = minute => ({ state: 'arrived', reachedPickupAt: minute * MINUTE });
const driving = { ...arrivedAt(20), state: 'in_progress', startedAt: 21 * MINUTE };

test.each([
  ['searching', { state: 'searching', approach: null }, null, 2, 'not_accepted'],
  ['at 2 minutes', {}, 2, 2, 'just_accepted'],
  ['past 2 minutes', {}, 2, 2.001, 'driver_committed'],
  ['5 minutes late', {}, 25, 25, 'driver_committed'],
  ['more than 5 minutes late', {}, 25, 25.001, 'driver_late'],
  [
    'late by the ETA, but not by the booked time',
    { scheduledFor: 30 * MINUTE },
    35,
    35,
    'driver_committed',
  ],
  ['late by the booked time', { scheduledFor: 30 * MINUTE }, 35, 35.001, 'driver_late'],
  ['keeping a punctual driver waiting', arrivedAt(24), 40, 40, 'driver_committed'],
  ['after a late arrival', arrivedAt(26), 27, 27, 'driver_late'],
  ['under 10 silent minutes', {}, 1, 10.999, 'driver_committed'],
  ['after 10 silent minutes', {}, 1, 11, 'driver_silent'],
  ['with no position at all', {}, null, 10, 'driver_silent'],
  ['with a position from the future', {}, 500, 10, 'driver_silent'],
  ['after an arrival claimed from afar', { state: 'arrived' }, 5, 5, 'driver_not_at_pickup'],
  ['in progress', driving, 25, 54.999, null],
  ['in progress after 30 silent minutes', driving, 25, 55, 'driver_silent'],
  ['completed', { ...driving, state: 'completed' }, 25, 90, null],
])('cancelling %s', (_, changes, positionMinute, minute, ground) => {
  const positionAt = positionMinute && positionMinute * MINUTE;
  expect(rideCancellation({ ...coming, ...changes }, positionAt, minute * MINUTE)).toEqual(
    ground
      ? { allowed: true, ground, feeOre: ground === 'driver_committed' ? 50_00 : 0 }
      : { allowed: false },
  );
});
