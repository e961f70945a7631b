import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceM, pathLengthM, shifted } from '@domain/shared/geometry';
import { DEFAULT_DIRECTORIES } from '../../build/directories';
import { readPlaces } from '../../build/places';
import { openBase } from '../../open';

const geo = openBase(DEFAULT_DIRECTORIES.outDir);
const places = readPlaces(DEFAULT_DIRECTORIES.dataDir).filter(place => !place.foreign);
const towns = places.filter(place => place.kind === 'town');
const named = name => places.find(place => place.name === name) ?? expect.unreachable(`No ${name}`);
const trip = (from, to, day = '2027-07-15') =>
  geo.road(named(from), named(to), { departureTime: Date.parse(day) });
const kmh = route => (3.6 * route.distanceM) / route.durationS;

describe('road routes', () => {
  // The distances are model-labelled.
  it.each([
    ['round a fjord', 'Oslo', 'Nesoddtangen', 45],
    ['round a fjord', 'Kirkenes', 'Vadsø', 172],
    ['round a lake', 'Hamar', 'Gjøvik', 52],
    ['over a bridge', 'Bergen', 'Knarvik', 28],
    ['over a bridge', 'Bergen', 'Kleppestø', 13],
    ['over a bridge', 'Narvik', 'Bjerkvik', 16],
    ['under the sea', 'Stavanger', 'Tau', 25],
    ['under the sea', 'Drammen', 'Drøbak', 42],
    ['under the sea', 'Molde', 'Kristiansund', 73],
    ['over an inlet', 'Molde', 'Vestnes hurtigbåtkai', 16],
    ['by ferry', 'Moss', 'Horten', 12],
    ['by ferry', 'Stavanger', 'Bergen', 209],
    ['by ferry', 'Bodø', 'Narvik', 303],
    ['up a valley', 'Oslo', 'Geilo', 220],
  ])('go %s from %s to %s, within a quarter of %i km', (_, from, to, km) => {
    expect(Math.abs(trip(from, to).distanceM / 1000 / km - 1)).toBeLessThan(0.25);
  });

  it.each([
    ['Trollstigen', 'Valldal', 'Åndalsnes'],
    ['Sognefjellet', 'Fossbergom', 'Gaupne'],
  ])('go round %s while it is closed for the winter', (_, from, to) => {
    expect(trip(from, to, '2027-01-15').distanceM).toBeGreaterThan(2 * trip(from, to).distanceM);
  });

  it.each([
    ['Sykkylven', named('Sykkylven'), named('Ikornnes')],
    ['Sørreisa', { lat: 69.1436, lng: 18.1535 }, { lat: 69.1442, lng: 18.1545 }],
  ])('cross the narrow water at %s, and do not go 10 km round it', (_, from, to) => {
    expect(geo.road(from, to).distanceM).toBeLessThan(5000);
  });

  it('are the same all year where no road closes', () => {
    expect(trip('Oslo', 'Trondheim', '2027-01-15')).toEqual(trip('Oslo', 'Trondheim'));
  });

  it('allow for the blocks on a trip of 300 m', () => {
    const route = geo.road(named('Oslo'), shifted(named('Oslo'), 300, 0));
    expect(route.distanceM).toBeCloseTo(420, -1);
    expect(route).toMatchObject({ estimated: true, path: { length: 2 } });
  });

  it('cross a city by its streets when the ring road is a long way round', () => {
    const route = geo.road({ lat: 59.9106, lng: 10.7277 }, { lat: 59.955, lng: 10.78 });
    expect(route.distanceM / 1000).toBeCloseTo(8, 0);
  });

  it('are empty from a point to itself, also on a quay that seems to be at sea', () => {
    for (const point of [named('Oslo'), { lat: 59.9085, lng: 10.7285 }]) {
      expect(geo.road(point, point)).toMatchObject({ distanceM: 0, durationS: 0 });
    }
  });

  it('are slower in town, and allow for the wait at a ferry', () => {
    expect(kmh(trip('Oslo', 'Majorstuen'))).toBeLessThan(30);
    expect(kmh(trip('Jessheim', 'Hamar'))).toBeGreaterThan(70);
    expect(trip('Moss', 'Horten').durationS / 60).toBeGreaterThan(40);
  });

  it('reach every town, airport and station', () => {
    const stops = places.filter(place =>
      ['town', 'district', 'airport', 'station'].includes(place.kind),
    );
    // Each is driven to from the nearest larger one, which ties them all to the largest.
    const stranded = stops.slice(1).filter((to, index) => {
      const larger = stops.slice(0, index + 1);
      const from = larger.reduce((a, b) => (distanceM(to, a) <= distanceM(to, b) ? a : b));
      return !geo.road(from, to);
    });
    expect(stranded.map(place => place.name)).toEqual([]);
  });

  it('pick up on a quay that the coarse shore puts in the sea', () => {
    const quay = { lat: 59.9085, lng: 10.7285 };
    const route = geo.road(quay, named('Majorstuen'));
    expect(route.path[0]).toEqual(quay);
    expect(route.distanceM / distanceM(quay, named('Majorstuen'))).toBeCloseTo(1.4, 1);
  });

  it.each(['Hovedøya', 'Gressholmen', 'Langøyene', 'Lyngør'])('refuse car-free %s', island => {
    expect(trip('Oslo', island)).toBeNull();
    expect(trip(island, 'Oslo')).toBeNull();
    expect(trip(island, island)).toBeNull();
  });

  it.each([
    ['the open fjord', { lat: 59.3, lng: 10.58 }],
    ['the other side of the world', { lat: -33.86, lng: 151.21 }],
    ['the north pole', { lat: 90, lng: 0 }],
  ])('refuse %s', (_, to) => {
    expect(geo.road(named('Oslo'), to)).toBeNull();
  });

  it('run from end to end, are as long either way, and are no shorter than their path', () => {
    const offset = fc.integer({ min: -12_000, max: 12_000 });
    fc.assert(
      fc.property(fc.constantFrom(...towns), offset, offset, ({ lat, lng }, northM, eastM) => {
        const from = { lat, lng };
        const to = shifted(from, northM, eastM);
        const there = geo.road(from, to);
        fc.pre(there !== null);
        expect([there.path[0], there.path.at(-1)]).toEqual([from, to]);
        expect(there.distanceM).toBeGreaterThanOrEqual(Math.floor(pathLengthM(there.path)));
        expect(geo.road(to, from).distanceM).toBe(there.distanceM);
      }),
      { seed: 2027, numRuns: 500, unbiased: true },
    );
  });
});
