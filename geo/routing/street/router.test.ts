import { describe, expect, it } from 'vitest';
import { distanceM, pathLengthM } from '@domain/shared/geometry';
import { Sketch } from '../../../test/osm/sketch';
import {
  A,
  ABOVE_A,
  DIRECT,
  drawTwoWays,
  HOME,
  MIDDLE,
  openRouter,
  ROUND,
  STREET,
  WORK,
} from '../../../test/osm/twoWays';

it('follows the streets from kerb to kerb, and is no estimate', () => {
  const { map } = drawTwoWays();
  const route = openRouter(map).getRoute([100, -30], [500, 320]);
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
  [{ maxspeed: '5' }, ROUND, ROUND],
  [{ maxspeed: 'signals' }, DIRECT, DIRECT],
  [{ tunnel: 'yes' }, DIRECT, DIRECT],
])('a link tagged %j gives %i m there and %i m back', (tags, there, back) => {
  expect(openRouter(drawTwoWays(tags).map).getLengthsBothWays()).toEqual([there, back]);
});

it.each([
  [{ barrier: 'bollard' }, ROUND],
  [{ barrier: 'gate', access: 'private' }, ROUND],
  [{ barrier: 'bollard', motor_vehicle: 'yes' }, DIRECT],
  [{ barrier: 'toll_booth' }, DIRECT],
  [{ barrier: 'kerb', kerb: 'lowered' }, DIRECT],
  [{ barrier: 'kerb', kerb: 'raised' }, ROUND],
])('a node tagged %j gives %i m', (tags, length) => {
  const { map } = drawTwoWays();
  map.node(MIDDLE, tags);
  expect(openRouter(map).getLengthsBothWays()).toEqual([length, length]);
});

it('drives to a place on a street that is closed to through traffic, in the usual time', () => {
  const [open, local] = [{}, { access: 'destination' }].map(tags =>
    openRouter(drawTwoWays(tags).map).getRoute(HOME, MIDDLE),
  );
  expect(local).toEqual(open);
});

it('goes round the block to a place just behind on a one-way street', () => {
  const { getLength } = openRouter(drawTwoWays({ oneway: 'yes' }).map);
  expect([getLength([400, 0], [450, 0]), getLength([450, 0], [400, 0])]).toEqual([50, 1750]);
});

describe('a turn restriction', () => {
  it.each([
    [{ restriction: 'no_straight_on' }, 'link', ROUND],
    [{ restriction: 'only_left_turn' }, 'round', ROUND],
    [{ 'restriction:hgv': 'no_straight_on' }, 'link', DIRECT],
    [{ restriction: 'no_straight_on', except: 'bicycle;motorcar' }, 'link', DIRECT],
  ])('%j onto the %s way gives %i m', (tags, onto, there) => {
    const { map, ...ways } = drawTwoWays();
    map.restriction(tags, ways.home, { spot: A }, ways[onto]);
    expect(openRouter(map).getLengthsBothWays()).toEqual([there, DIRECT]);
  });

  it('through a way binds only those who drive all of it', () => {
    const { map, home, link, work } = drawTwoWays();
    map.restriction({ restriction: 'no_straight_on' }, home, { way: link }, work);
    const { getLength } = openRouter(map);
    expect(getLength(HOME, WORK)).toBe(ROUND);
    expect([
      getLength(HOME, [800, 50]),
      getLength([200, 50], WORK),
      getLength(HOME, MIDDLE),
    ]).toEqual([850, 850, 500]);
  });

  it('that names a missing way is ignored', () => {
    const { map, home } = drawTwoWays();
    map.restriction({ restriction: 'only_right_turn' }, home, { spot: A }, 1);
    expect(openRouter(map).getLength(HOME, WORK)).toBe(DIRECT);
  });
});

describe('an end', () => {
  it.each([{ tunnel: 'yes' }, { highway: 'motorway' }])('is never put on %j', tags => {
    const { map } = drawTwoWays(tags);
    const { getRoute, getLength } = openRouter(map);
    expect(distanceM(getRoute([300, 0], WORK).path[0], map.at(A))).toBeLessThan(1);
    expect(getLength([300, 5], [700, -5], { underWay: true })).toBe(400);
  });

  it('passes over a nearer street that joins nothing, or that cannot be left', () => {
    const { map } = drawTwoWays();
    map.way(STREET, [0, -100], [150, -100]);
    map.way({ ...STREET, oneway: 'yes' }, A, [200, -80], [0, -80]);
    expect(openRouter(map).getLength([100, -95], WORK)).toBe(900);
  });

  it('far from every street makes the trip an estimate', () => {
    const route = openRouter(drawTwoWays().map).getRoute(HOME, [1000, -600]);
    expect(route.estimated).toBe(true);
    expect(route.distanceM).toBeGreaterThanOrEqual(1600);
    expect(route.distanceM).toBeLessThan(2000);
  });
});

describe('the time', () => {
  it('allows for town traffic and traffic lights', () => {
    const { map } = drawTwoWays();
    const atTheLimitS = (3.6 * DIRECT) / 30;
    expect(openRouter(map).getRoute(HOME, WORK).durationS).toBe(atTheLimitS / 0.75);
    map.node(MIDDLE, { highway: 'traffic_signals' });
    expect(openRouter(map).getRoute(HOME, WORK).durationS).toBe(atTheLimitS / 0.75 + 10);
  });
});

describe('the choice of route', () => {
  it('takes no detour of 2 km to save a few seconds', () => {
    const map = new Sketch();
    map.way(STREET, HOME, WORK);
    map.way({ highway: 'trunk', maxspeed: '80' }, HOME, [0, 1000], [1000, 1000], WORK);
    expect(openRouter(map).getLength(HOME, WORK)).toBe(1000);
  });

  it('keeps to a main road where a side street saves only a tenth', () => {
    const map = new Sketch();
    map.way(STREET, HOME, WORK);
    map.way({ highway: 'primary', maxspeed: '30' }, HOME, [0, 50], [1000, 50], WORK);
    expect(openRouter(map).getLength(HOME, WORK)).toBe(1100);
  });
});

describe('an address', () => {
  const HOUSE = { 'addr:street': 'Framvegen', 'addr:housenumber': '9' };

  function drawFramvegen() {
    const map = new Sketch();
    map.way({ ...STREET, name: 'Framvegen' }, HOME, [300, 0], WORK);
    return map;
  }

  it('is reached from its own street, though the street behind it is nearer', () => {
    const map = drawFramvegen();
    map.way({ ...STREET, name: 'Bakvegen' }, WORK, [1000, 50], [100, 50]);
    map.node([300, 35], HOUSE);
    const { geo, getLength } = openRouter(map);
    expect(geo.road(map.at(HOME), geo.search('Framvegen 9')[0]).distanceM).toBeCloseTo(300, -1);
    expect(getLength(HOME, [400, 35])).toBe(1650);
  });

  it('far along the pedestrian part of its street is reached from the cross street', () => {
    const map = drawFramvegen();
    map.way({ highway: 'pedestrian', name: 'Framvegen' }, WORK, [1200, 0]);
    map.way({ ...STREET, name: 'Tverrgata' }, HOME, [0, 300], [1200, 300], [1200, 0]);
    map.node([1180, 10], HOUSE);
    expect(openRouter(map).getLength(HOME, [1180, 10])).toBeCloseTo(1790, -1);
  });

  it('at the end of a long driveway is reached by the driveway', () => {
    const map = drawFramvegen();
    map.way({ highway: 'service' }, [300, 0], [300, 200]);
    map.node([300, 210], HOUSE);
    expect(openRouter(map).getLength(HOME, [300, 210])).toBe(500);
  });
});

it('follows the streets between two places that are both far from any', () => {
  const map = new Sketch();
  map.way(STREET, HOME, [0, 1500], [6000, 1500], [6000, 0]);
  const route = openRouter(map).getRoute([0, -500], [6000, -500]);
  expect(route.estimated).toBe(true);
  expect(route.distanceM).toBeCloseTo(9000 + 2 * 1.4 * 500, -2);
});

it('simplifies the path of a long trip, and keeps its length', () => {
  const map = new Sketch({ lat: 61, lng: 8.5 });
  const zigzag = Array.from({ length: 2001 }, (_, index) => [2 * (index % 2), 100 * index]);
  map.way({ highway: 'primary' }, ...zigzag);
  const route = openRouter(map).getRoute(zigzag[0], zigzag.at(-1));
  expect(route.distanceM).toBeCloseTo(2000 * Math.hypot(2, 100), -1);
  expect(route.path.length).toBeLessThan(100);
});
