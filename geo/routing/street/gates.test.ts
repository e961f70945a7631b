import { expect, it } from 'vitest';
import { distanceM, pathLengthM } from '@domain/shared/geometry';
import { packOf } from '../../../test/osm/pack';
import { Sketch } from '../../../test/osm/sketch';
import { openBase } from '../../open';

const HOME = [0, 0];
const [WEST_GATE, EAST_GATE] = [
  [-900, 500],
  [900, 500],
];

/** A street from home to a main road that passes out of the extract on both sides. */
function village(origin) {
  const map = new Sketch(origin);
  map.way({ highway: 'residential' }, HOME, [-200, 250], [0, 500]);
  map.way({ highway: 'primary' }, [-3000, 500], WEST_GATE, [0, 500], EAST_GATE, [3000, 500]);
  return { at: map.at, extract: map.cut([-1000, -1000], [1000, 1000]) };
}

const here = village();
const there = village(here.at([-12_000, 0]));
const { geo, packDir } = packOf(here.extract, there.extract);
const passes = (route, point) => route.path.some(bend => distanceM(bend, point) < 1);

it.each([
  [[4000, 0], EAST_GATE],
  [[-4000, 0], WEST_GATE],
])('a trip to or from %j uses the streets as far as %j, and is an estimate', (spot, gate) => {
  const [home, far] = [HOME, spot].map(here.at);
  for (const route of [geo.road(home, far), geo.road(far, home)]) {
    expect(route.estimated).toBe(true);
    expect([[-200, 250], gate, spot].map(one => passes(route, here.at(one)))).toEqual([
      true,
      true,
      true,
    ]);
    expect(route.distanceM).toBeGreaterThan(pathLengthM(route.path));
  }
});

it('a trip between two areas uses the streets of both', () => {
  const route = geo.road(here.at(HOME), there.at(HOME));
  expect(route.estimated).toBe(true);
  expect([passes(route, here.at(WEST_GATE)), passes(route, there.at(EAST_GATE))]).toEqual([
    true,
    true,
  ]);
});

it('a trip far from every area is as without them', () => {
  const trip = [
    { lat: 60.39, lng: 5.32 },
    { lat: 60.29, lng: 5.23 },
  ];
  expect(geo.road(...trip)).toEqual(openBase(packDir).road(...trip));
});

it('a car-free island stays out of reach', () => {
  const hovedoya = { lat: 59.8955, lng: 10.731 };
  const map = new Sketch({ lat: 59.912, lng: 10.746 });
  map.way({ highway: 'residential' }, HOME, [-250, -900]);
  expect(packOf(map.toPbf()).geo.road(map.at(HOME), hovedoya)).toBeNull();
});
