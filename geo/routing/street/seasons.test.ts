import { expect, it, onTestFinished, vi } from 'vitest';
import { packOf } from '../../../test/osm/pack';
import { Sketch } from '../../../test/osm/sketch';
import {
  A,
  B,
  DIRECT,
  drawTwoWays,
  HOME,
  MIDDLE,
  openRouter,
  ROUND,
  STREET,
  WORK,
} from '../../../test/osm/twoWays';
import { answer } from '../../cli/answer';

const WINTER_CLOSURE = { 'motor_vehicle:conditional': 'no @ (Nov-May)' };
const departAt = (time: string) => ({ departureTime: Date.parse(time) });
const [JANUARY, JULY] = ['2027-01-15', '2027-07-15'].map(departAt);

function getJanuaryAndJulyLengths(map: Sketch) {
  const { getLength } = openRouter(map);
  return [JANUARY, JULY].map(options => getLength(HOME, WORK, options));
}

it.each([
  [WINTER_CLOSURE, ROUND, DIRECT],
  [{ access: 'no', 'access:conditional': 'yes @ (Jun-Sep)' }, ROUND, DIRECT],
  [{ access: 'private', ...WINTER_CLOSURE }, ROUND, ROUND],
  [{ ice_road: 'yes', seasonal: 'winter' }, ROUND, ROUND],
])('a link tagged %j gives %i m in January and %i m in July', (tags, januaryM, julyM) => {
  expect(getJanuaryAndJulyLengths(drawTwoWays(tags).map)).toEqual([januaryM, julyM]);
});

it('passes a gate only outside its season', () => {
  const { map } = drawTwoWays();
  map.node(MIDDLE, { barrier: 'lift_gate', ...WINTER_CLOSURE });
  expect(getJanuaryAndJulyLengths(map)).toEqual([ROUND, DIRECT]);
});

it('opens a road at midnight in Norway', () => {
  const { getLength } = openRouter(drawTwoWays(WINTER_CLOSURE).map);
  expect(getLength(HOME, WORK, departAt('2027-05-31T21:59Z'))).toBe(ROUND);
  expect(getLength(HOME, WORK, departAt('2027-05-31T22:00Z'))).toBe(DIRECT);
});

it('gives no route, and no estimate, to a place behind a closed road or far along one', () => {
  const map = new Sketch();
  map.way(STREET, HOME, A);
  map.way({ ...STREET, ...WINTER_CLOSURE }, A, B);
  map.way(STREET, B, WORK);
  const { getRoute } = openRouter(map);
  expect([WORK, MIDDLE].map(end => getRoute(HOME, end, JANUARY))).toEqual([null, null]);
});

it('estimates the way round a closed road when that lies outside the extract', () => {
  const map = new Sketch();
  map.way(STREET, HOME, [0, 1500], [0, 3000], [1000, 3000], [1000, 1500], WORK);
  map.way({ ...STREET, ...WINTER_CLOSURE }, HOME, WORK);
  const { geo } = packOf(map.cut([-500, -500], [1500, 1600]));
  const route = geo.road(map.at(HOME), map.at(WORK), JANUARY);
  expect(route.estimated).toBe(true);
  expect(route.distanceM).toBeGreaterThan(4000);
});

it('the geo command takes a service and a date, and assumes an ordinary car today', () => {
  const { map } = drawTwoWays({ access: 'no', taxi: 'yes', ...WINTER_CLOSURE });
  const { geo } = openRouter(map);
  const points = [HOME, WORK].map(map.at).map(({ lat, lng }) => `${lat},${lng}`);
  const getDistance = (options: string) =>
    answer(geo, `road ${points.join(' ')} ${options}`).distanceM;
  vi.useFakeTimers({ now: JULY.departureTime });
  onTestFinished(() => void vi.useRealTimers());

  expect(['', 'limo', 'Taxi', 'taxi 2027-01-15', '2027-08-01 taxi'].map(getDistance)).toEqual([
    ROUND,
    ROUND,
    DIRECT,
    ROUND,
    DIRECT,
  ]);
});
