import fc from 'fast-check';
import Flatbush from 'flatbush';
import { describe, expect, it } from 'vitest';
import { distanceM } from '@domain/shared/geometry';
import { DEFAULT_DIRECTORIES } from '../../build/directories';
import { readHarbours } from '../../build/places';
import { readSea } from '../../build/terrain';
import { openBase } from '../../open';

const geo = openBase(DEFAULT_DIRECTORIES.outDir);
const harbours = readHarbours(DEFAULT_DIRECTORIES.dataDir);
const at = (lat, lng) => ({ lat, lng });
const AKER_BRYGGE = at(59.9102, 10.7295);
const NESODDTANGEN = at(59.8708, 10.6571);

/** Checks against the source's own shoreline, sharing no code with the router. */
function shoreCrossingTest() {
  const legs = readSea(DEFAULT_DIRECTORIES.dataDir)
    .features.flatMap(feature => feature.geometry.coordinates)
    .flatMap(ring => ring.slice(1).map((to, index) => [ring[index], to]));
  const boxOf = (a, b) => [
    Math.min(a[0], b[0]),
    Math.min(a[1], b[1]),
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
  ];
  const index = new Flatbush(legs.length);
  for (const [a, b] of legs) index.add(...boxOf(a, b));
  index.finish();
  // Within a metre or two of a line, the side depends on the projection.
  const sideOf = (a, b, p) => {
    const area = (b[0] - a[0]) * (p[1] - a[1]) - (b[1] - a[1]) * (p[0] - a[0]);
    const degrees = area / Math.hypot(b[0] - a[0], b[1] - a[1]);
    return Math.abs(degrees) < 2e-5 ? 0 : Math.sign(degrees);
  };
  const parts = (a, b, p, q) => sideOf(a, b, p) * sideOf(a, b, q) < 0;
  return (from, to) => {
    const [p, q] = [from, to].map(point => [point.lng, point.lat]);
    return index
      .search(...boxOf(p, q))
      .some(leg => parts(...legs[leg], p, q) && parts(p, q, ...legs[leg]));
  };
}

describe('water routes', () => {
  it('never cross land, and are never shorter than the straight line', () => {
    const crossesShore = shoreCrossingTest();
    expect(crossesShore(AKER_BRYGGE, at(60.397, 5.32))).toBe(true);

    // Mostly neighbours, as real trips are, and now and then the length of the coast.
    const nthNearest = fc.oneof(
      { weight: 9, arbitrary: fc.integer({ min: 1, max: 30 }) },
      { weight: 1, arbitrary: fc.integer({ min: 1, max: harbours.length - 1 }) },
    );
    fc.assert(
      fc.property(fc.constantFrom(...harbours), nthNearest, (from, nth) => {
        const to = harbours.toSorted((a, b) => distanceM(from, a) - distanceM(from, b))[nth];
        const route = geo.water(from, to, 'boat');
        expect(route.distanceM).toBeGreaterThanOrEqual(distanceM(from, to));
        expect([route.path[0], route.path.at(-1)]).toEqual([
          at(from.lat, from.lng),
          at(to.lat, to.lng),
        ]);
        expect(
          route.path.slice(1).filter((point, leg) => crossesShore(route.path[leg], point)),
        ).toEqual([]);
      }),
      { seed: 2027, numRuns: 400, unbiased: true },
    );
  });

  it('join every harbour to the next one along the coast', () => {
    const along = harbours.toSorted((a, b) => a.lat - b.lat);
    const stranded = along.slice(1).filter((to, index) => !geo.water(along[index], to, 'boat'));
    expect(stranded.map(harbour => harbour.name)).toEqual([]);
  });

  it.each([
    ['Aker Brygge–Nesoddtangen', AKER_BRYGGE, NESODDTANGEN, 6],
    ['Geiranger–Hellesylt', at(62.1024, 7.2045), at(62.0862, 6.8722), 20],
    ['Tromsø–Skjervøy', at(69.648, 18.964), at(70.033, 20.98), 98],
  ])('measure %s within 12%%', (_, from, to, km) => {
    const route = geo.water(from, to, 'boat');
    expect(Math.abs(route.distanceM / 1000 / km - 1)).toBeLessThan(0.12);
    expect(route.estimated).toBe(false);
  });

  it('take a yacht longer than a boat along the same path, quay time included', () => {
    const boat = geo.water(AKER_BRYGGE, NESODDTANGEN, 'boat');
    const yacht = geo.water(AKER_BRYGGE, NESODDTANGEN, 'yacht');
    expect(yacht.path).toEqual(boat.path);
    expect([boat, yacht].map(route => Math.round(route.durationS / 60))).toEqual([16, 25]);
    expect(geo.water(AKER_BRYGGE, AKER_BRYGGE, 'boat')).toMatchObject({
      distanceM: 0,
      durationS: 180,
    });
  });

  it.each([
    ['an inland airport', at(60.1939, 11.1004)],
    ['a quay on a lake', at(60.792, 11.069)],
    ['the other side of the world', at(-33.86, 151.21)],
    ['the south pole', at(-90, 0)],
  ])('do not lead from the sea to %s', (_, to) => {
    expect(geo.water(AKER_BRYGGE, to, 'boat')).toBeNull();
  });

  it('cross a large lake', () => {
    const hamarToGjovik = geo.water(at(60.792, 11.069), at(60.797, 10.7), 'boat');
    expect(hamarToGjovik.distanceM / 1000).toBeGreaterThan(22);
    expect(hamarToGjovik.distanceM / 1000).toBeLessThan(38);
  });
});
