import { expect, test } from 'vitest';
import { ENDED_STATES, OPEN_STATES } from './booking';
import { canTransition } from './transitions';

const STATES = [...OPEN_STATES, ...ENDED_STATES];
const ACTORS = ['rider', 'driver', 'system', 'operator'] as const;

test.each(['ride', 'rental'] as const)('a %s can always be closed, and an end is final', kind => {
  const next = state =>
    STATES.filter(to => ACTORS.some(actor => canTransition({ kind, state }, to, actor)));
  const reachable = new Set(next('requested'));
  for (const state of reachable) {
    for (const to of next(state)) reachable.add(to);
    if (ENDED_STATES.includes(state)) expect(next(state)).toEqual([]);
    else expect(canTransition({ kind, state }, 'cancelled_by_driver', 'operator')).toBe(true);
  }
  expect(reachable).toContain('completed');
});

test.each(['ride', 'rental'] as const)('a rider can do nothing to a %s but cancel it', kind => {
  const targets = STATES.filter(to =>
    STATES.some(state => canTransition({ kind, state }, to, 'rider')),
  );
  expect(targets).toEqual(['cancelled_by_rider']);
});
