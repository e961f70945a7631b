import { describe, expect, it } from 'vitest';
import { distanceM, pathLengthM } from '@domain/shared/geometry';
import { packOf } from '../../../test/osm/pack';
import { Sketch } from '../../../test/osm/sketch';

const STREET = { highway: 'residential' };
const [DIRECT, ROUND] = [1000, 1600];
const [HOME, A, MIDDLE, B, WORK] = [0, 200, 500, 800, 1000].map(east => [east, 0]);
const [ABOVE_A, ABOVE_B] = [200, 800].map(east => [east, 300]);

/**        ┌───────┐
 *  HOME ─ A ───── B ─ WORK   with the given tags on the direct link from A to B. */
function twoWays(linkTags = {}) {
  const map = new Sketch();
  const ways = {
    home: map.way(STREET, HOME, A),
    link: map.way({ ...STREET, ...linkTags }, A, MIDDLE, B),
    work: map.way(STREET, B, WORK),
    round: map.way(STREET, A, ABOVE_A, ABOVE_B, B),
  };
  return { map, ...ways };
}

function routerOn(map) {
  const { geo } = packOf(map.toPbf({ bounds: map.boxOf([-2000, -2000], [9000, 2000]) }));
  const route = (from, to, options) => geo.road(map.at(from), map.at(to), options);
  const length = (...trip) => 10 * Math.round(route(...trip).distanceM / 10);
  return { route, length, thereAndBack: () => [length(HOME, WORK), length(WORK, HOME)] };
}

it('follows the streets from kerb to kerb, and is no estimate', () => {
  const { map } = twoWays();
  const route = routerOn(map).route([100, -30], [500, 320]);
  expect(route).toMatchObject({ distanceM: 700, estimated: false });
  const corners = [[100, 0], A, ABOVE_A, [500, 300]].map(map.at);
  expect(route.path.map((point, at) => Math.round(distanceM(point, corners[at])))).toEqual([
    0, 0, 0, 0,
  ]);
  expect(pathLengthM(route.path)).toBeCloseTo(700, 0);
});

it.each([
  [{}, DIRECT, DIRECT],
  [{ oneway: 'yes' }, DIRECT, ROUND],
  [{ oneway: '-1' }, ROUND, DIRECT],
  [{ junction: 'roundabout' }, DIRECT, ROUND],
  [{ highway: 'motorway' }, DIRECT, ROUND],
  [{ 'motor_vehicle:backward': 'no' }, DIRECT, ROUND],
  [{ access: 'private' }, ROUND, ROUND],
  [{ access: 'no', psv: 'yes' }, ROUND, ROUND],
  [{ access: 'no', motorcar: 'yes' }, DIRECT, DIRECT],
  [{ motor_vehicle: 'destination' }, ROUND, ROUND],
  [{ highway: 'pedestrian' }, ROUND, ROUND],
  [{ highway: 'construction' }, ROUND, ROUND],
  [{ maxspeed: '10' }, ROUND, ROUND],
  [{ maxspeed: 'signals' }, DIRECT, DIRECT],
  [{ tunnel: 'yes' }, DIRECT, DIRECT],
])('a link tagged %j gives %i m there and %i m back', (tags, there, back) => {
  expect(routerOn(twoWays(tags).map).thereAndBack()).toEqual([there, back]);
});

it.each([
  [{ barrier: 'bollard' }, ROUND],
  [{ barrier: 'gate', access: 'private' }, ROUND],
  [{ barrier: 'bollard', motor_vehicle: 'yes' }, DIRECT],
  [{ barrier: 'toll_booth' }, DIRECT],
])('a node tagged %j gives %i m', (tags, length) => {
  const { map } = twoWays();
  map.node(MIDDLE, tags);
  expect(routerOn(map).thereAndBack()).toEqual([length, length]);
});

it('drives to a place on a street that is closed to through traffic, in the usual time', () => {
  const [open, local] = [{}, { access: 'destination' }].map(tags =>
    routerOn(twoWays(tags).map).route(HOME, MIDDLE),
  );
  expect(local).toEqual(open);
});

it('goes round the block to a place just behind on a one-way street', () => {
  const { length } = routerOn(twoWays({ oneway: 'yes' }).map);
  expect([length([400, 0], [450, 0]), length([450, 0], [400, 0])]).toEqual([50, 1750]);
});

describe('a turn restriction', () => {
  it.each([
    [{ restriction: 'no_straight_on' }, 'link', ROUND],
    [{ restriction: 'only_left_turn' }, 'round', ROUND],
    [{ 'restriction:hgv': 'no_straight_on' }, 'link', DIRECT],
    [{ restriction: 'no_straight_on', except: 'bicycle;motorcar' }, 'link', DIRECT],
  ])('%j onto the %s way gives %i m', (tags, onto, there) => {
    const { map, ...ways } = twoWays();
    map.restriction(tags, ways.home, { spot: A }, ways[onto]);
    expect(routerOn(map).thereAndBack()).toEqual([there, DIRECT]);
  });

  it('through a way binds only those who drive all of it', () => {
    const { map, home, link, work } = twoWays();
    map.restriction({ restriction: 'no_straight_on' }, home, { way: link }, work);
    const { length } = routerOn(map);
    expect(length(HOME, WORK)).toBe(ROUND);
    expect([length(HOME, [800, 50]), length([200, 50], WORK), length(HOME, MIDDLE)]).toEqual([
      850, 850, 500,
    ]);
  });

  it('that names a missing way is ignored', () => {
    const { map, home } = twoWays();
    map.restriction({ restriction: 'only_right_turn' }, home, { spot: A }, 1);
    expect(routerOn(map).length(HOME, WORK)).toBe(DIRECT);
  });
});

describe('an end', () => {
  it.each([{ tunnel: 'yes' }, { highway: 'motorway' }])('is never put on %j', tags => {
    const { map } = twoWays(tags);
    const { route, length } = routerOn(map);
    expect(distanceM(route([300, 0], WORK).path[0], map.at(A))).toBeLessThan(1);
    expect(length([300, 5], [700, -5], { underWay: true })).toBe(400);
  });

  it('passes over a nearer street that joins nothing, or that cannot be left', () => {
    const { map } = twoWays();
    map.way(STREET, [0, -100], [150, -100]);
    map.way({ ...STREET, oneway: 'yes' }, A, [200, -80], [0, -80]);
    expect(routerOn(map).length([100, -95], WORK)).toBe(900);
  });

  it('far from every street makes the trip an estimate', () => {
    const route = routerOn(twoWays().map).route(HOME, [1000, -600]);
    expect(route.estimated).toBe(true);
    expect(route.distanceM).toBeGreaterThanOrEqual(1600);
    expect(route.distanceM).toBeLessThan(2000);
  });
});

describe('the time', () => {
  it('allows for town traffic and traffic lights', () => {
    const { map } = twoWays();
    const atTheLimitS = (3.6 * DIRECT) / 30;
    expect(routerOn(map).route(HOME, WORK).durationS).toBe(atTheLimitS / 0.75);
    map.node(MIDDLE, { highway: 'traffic_signals' });
    expect(routerOn(map).route(HOME, WORK).durationS).toBe(atTheLimitS / 0.75 + 10);
  });
});

describe('a ferry', () => {
  function crossing(tags) {
    const { map } = twoWays();
    map.way({ route: 'ferry', duration: '00:20', ...tags }, WORK, [7000, 0]);
    map.way(STREET, [7000, 0], [8000, 0]);
    return routerOn(map).route(HOME, [8000, 0]);
  }

  it('for cars is taken, with its crossing time and a wait', () => {
    expect(crossing({ motor_vehicle: 'yes' })).toMatchObject({
      distanceM: 8000,
      durationS: 2 * 160 + (20 + 15) * 60,
      estimated: false,
    });
  });

  it.each([{}, { foot: 'yes', motor_vehicle: 'no' }])('tagged %j is not', tags => {
    expect(crossing(tags).estimated).toBe(true);
  });
});
