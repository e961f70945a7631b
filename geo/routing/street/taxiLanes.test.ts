import { expect, it } from 'vitest';
import {
  A,
  DIRECT,
  drawTwoWays,
  HOME,
  MIDDLE,
  openRouter,
  ROUND,
  WORK,
} from '../../../test/osm/twoWays';

function getTaxiAndLimoLengths(map, from = HOME, to = WORK) {
  const { getLength } = openRouter(map);
  return ['taxi', 'limo'].map(service => getLength(from, to, { service }));
}

it.each([
  [{ motor_vehicle: 'no', psv: 'yes' }, DIRECT, ROUND],
  [{ access: 'no', taxi: 'designated' }, DIRECT, ROUND],
  [{ access: 'psv' }, DIRECT, ROUND],
  [{ motor_vehicle: 'destination', psv: 'yes' }, DIRECT, ROUND],
  [{ oneway: '-1', 'oneway:psv': 'no' }, DIRECT, ROUND],
  [{ oneway: '-1', 'taxi:forward': 'yes' }, DIRECT, ROUND],
  [{ highway: 'busway', taxi: 'yes' }, DIRECT, ROUND],
  [{ highway: 'busway' }, ROUND, ROUND],
  [{ oneway: '-1', psv: 'yes' }, ROUND, ROUND],
  [{ access: 'no', bus: 'yes' }, ROUND, ROUND],
  [{ access: 'no', psv: 'yes', taxi: 'no' }, ROUND, ROUND],
])('a link tagged %j gives a taxi %i m and a limo %i m', (tags, taxiM, limoM) => {
  expect(getTaxiAndLimoLengths(drawTwoWays(tags).map)).toEqual([taxiM, limoM]);
});

it.each([
  [{ barrier: 'lift_gate', access: 'no', psv: 'yes' }, DIRECT],
  [{ barrier: 'bus_trap', psv: 'yes' }, ROUND],
])('a node tagged %j gives a taxi %i m, and stops a limo', (tags, taxiM) => {
  const { map } = drawTwoWays();
  map.node(MIDDLE, tags);
  expect(getTaxiAndLimoLengths(map)).toEqual([taxiM, ROUND]);
});

it.each([
  ['psv', DIRECT],
  ['bus; taxi', DIRECT],
  ['bus', ROUND],
])('a turn restriction except for %s gives a taxi %i m', (except, taxiM) => {
  const { map, home, link } = drawTwoWays();
  map.restriction({ restriction: 'no_straight_on', except }, home, { spot: A }, link);
  expect(getTaxiAndLimoLengths(map)).toEqual([taxiM, ROUND]);
});

it('sets a limo down short of a street for taxis', () => {
  const { map } = drawTwoWays({ motor_vehicle: 'no', psv: 'yes' });
  expect(getTaxiAndLimoLengths(map, HOME, [300, 0])).toEqual([300, 200]);
});
