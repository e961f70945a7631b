import { join } from 'node:path';
import { expect, test } from 'vitest';
import { between, distanceM } from '@domain/shared/geometry';
import { isInside } from '../../places/border';
import { readSea } from '../terrain';
import { readBorder, readPlaces } from '.';
import { identityOf } from './lists';

/** The drawn shore is itself up to about this far off. */
const SHORE_M = 400;

const dataDir = join(__dirname, '../../data');
const places = readPlaces(dataDir);
const ofKind = kind => places.filter(place => place.kind === kind);
const names = rows => rows.map(place => place.name);

test('every place is on its own side of the border', () => {
  const border = readBorder(dataDir);
  expect(names(places.filter(place => isInside(border, place) === !!place.foreign))).toEqual([]);
});

test('no place is there twice', () => {
  const identities = places.map(identityOf);
  expect(identities.filter((identity, at) => identities.indexOf(identity) !== at)).toEqual([]);
});

test('every harbour is near the shore', () => {
  const bandOf = point => Math.round(point.lat * 100);
  const shoreByBand = [];
  for (const ring of readSea(dataDir).features.flatMap(sea => sea.geometry.coordinates)) {
    const corners = ring.map(([lng, lat]) => ({ lat, lng }));
    corners.slice(1).forEach((to, at) => {
      const steps = Math.ceil(distanceM(corners[at], to) / SHORE_M);
      for (let step = 0; step < steps; step++) {
        const point = between(corners[at], to, step / steps);
        (shoreByBand[bandOf(point)] ??= []).push(point);
      }
    });
  }
  const isNearShore = harbour =>
    [0, -1, 1].some(offset =>
      shoreByBand[bandOf(harbour) + offset].some(point => distanceM(harbour, point) < SHORE_M),
    );
  expect(names(ofKind('harbour').filter(harbour => !isNearShore(harbour)))).toEqual([]);
}, 30_000);

test('all 34 ports of the coastal express are listed', () => {
  expect(ofKind('harbour').filter(({ name }) => name.endsWith(' hurtigrutekai'))).toHaveLength(34);
});

test('every airport has an English name and a code of its own', () => {
  const codes = ofKind('airport').map(({ aliases }) =>
    aliases.find(alias => /^[A-Z]{3}$/.test(alias)),
  );
  expect(new Set(codes.filter(Boolean)).size).toBe(codes.length);
  expect(names(ofKind('airport').filter(airport => !airport.nameEn))).toEqual([]);
});
