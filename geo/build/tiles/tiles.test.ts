import { VectorTile } from '@mapbox/vector-tile';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PbfReader } from 'pbf';
import { describe, expect, it, onTestFinished } from 'vitest';
import { distanceM, shifted } from '@domain/shared/geometry';
import { MAP_FONTS, TEXT_BLOCKS } from '../../mapPack';
import { readFjords } from '../places';
import { readSea } from '../terrain';
import { PLACE_ICONS } from './icons';
import { drawable, placeLabels } from './labels';
import { rectangle, splitSea } from './land';
import { soften } from './soften';
import { writeTiles } from './writeTiles';

const dataDir = path.join(__dirname, '../../data');
const oslo = { lat: 59.91, lng: 10.73 };

it('writes tiles only where there is more than filler, each feature from its own zoom', () => {
  const outDir = mkdtempSync(path.join(tmpdir(), 'tiles-'));
  onTestFinished(() => rmSync(outDir, { recursive: true }));
  const label = (name, minZoom) => ({
    type: 'Feature',
    properties: { name, minZoom },
    geometry: { type: 'Point', coordinates: [oslo.lng, oslo.lat] },
  });
  const features = [label('Oslo', 0), label('Tøyen', 12)];

  writeTiles(
    outDir,
    { name: 'sample', bounds: [0, 56, 34, 73], minZoom: 8, maxZoom: 9 },
    {
      places: { data: { type: 'FeatureCollection', features } },
      ground: { data: rectangle([0, 56, 34, 73]), filler: true },
    },
  );

  const directory = path.join(outDir, 'app/tiles/sample');
  const files = readdirSync(directory, { recursive: true }).filter(file => file.endsWith('.pbf'));
  expect(files.sort()).toEqual(['8/135/74.pbf', '9/271/148.pbf'].map(path.normalize));
  const [far, near] = files.map(
    file => new VectorTile(new PbfReader(readFileSync(path.join(directory, file)))).layers,
  );
  expect([far.places.length, near.places.length, near.ground.length]).toEqual([1, 2, 1]);
  const { properties, geometry } = near.places.feature(1).toGeoJSON(271, 148, 9);
  const [lng, lat] = geometry.coordinates;
  expect(properties.name).toBe('Tøyen');
  expect(distanceM(oslo, { lat, lng })).toBeLessThan(5);
});

describe('land made from the sea', () => {
  const { land } = splitSea(readSea(dataDir));
  const encloses = (ring, lat, lng) =>
    ring.filter(([x1, y1], index) => {
      const [x0, y0] = ring.at(index - 1);
      return y0 > lat !== y1 > lat && lng < x0 + ((lat - y0) / (y1 - y0)) * (x1 - x0);
    }).length % 2;

  it.each([
    ['Lillehammer', 61.115, 10.466, true],
    ['Tromsøya', 69.67, 18.95, true],
    ['Karelia, in the corner of the box', 57, 33.5, true],
    ['Jutland', 56.5, 9.4, true],
    ['Sognefjorden', 61.13, 6.5, false],
    ['Skagerrak', 58, 9.5, false],
  ])('is right at %s', (_name, lat, lng, isLand) => {
    const found = land.features.some(({ geometry }) => encloses(geometry.coordinates[0], lat, lng));
    expect(found).toBe(isLand);
  });
});

it('rounds a corner within its reach and keeps the ring closed', () => {
  const [ring] = soften(rectangle([10, 60, 11, 61]), 100).features[0].geometry.coordinates;
  const fromCorner = ring.map(([lng, lat]) => distanceM({ lat, lng }, { lat: 60, lng: 10 }));
  expect(Math.min(...fromCorner)).toBeGreaterThan(50);
  expect(Math.min(...fromCorner)).toBeLessThan(100);
  expect(ring.at(-1)).toEqual(ring[0]);
});

describe('labels', () => {
  it('show a lone small town before a larger suburb', () => {
    const town = (name, size, northM) => ({
      name,
      size,
      kind: 'town',
      ...shifted(oslo, northM, 0),
    });
    const places = [town('City', 700_000, 0), town('Suburb', 20_000, 4e3), town('Lone', 900, 3e5)];
    const zooms = placeLabels(places).features.map(({ properties }) => properties.minZoom);
    expect(zooms).toEqual([0, 8, 2]);
  });

  it('name the large fjords, and Sognefjorden before Trollfjorden', () => {
    const labels = placeLabels([], readFjords(dataDir)).features.map(
      ({ properties }) => properties,
    );
    expect(labels).toContainEqual(
      expect.objectContaining({ kind: 'fjord', name: 'Sognefjorden', minZoom: 6 }),
    );
    expect(labels).toContainEqual(
      expect.objectContaining({ kind: 'fjord', name: 'Trollfjorden', minZoom: 8 }),
    );
  });

  it('keep Norwegian and Sámi letters, and lose those that have no glyph file', () => {
    const name = 'Kárášjohka – Čáhcesuolu, Værøy, Å, đŋŧž ǥǩʒ';
    expect(drawable(name.normalize('NFD'))).toBe(name);
    expect(drawable('Sushi 寿司 🍣')).toBe('Sushi');
  });

  it('have a glyph file for every block that they can use', () => {
    const file = (font, block) => `glyphs/${font}/${block * 256}-${block * 256 + 255}.pbf`;
    const needed = [
      ...TEXT_BLOCKS.flatMap(block =>
        [MAP_FONTS.regular, MAP_FONTS.strong].map(f => file(f, block)),
      ),
      ...Object.values(PLACE_ICONS).map(codePoint => file(MAP_FONTS.icons, codePoint >> 8)),
    ];
    expect(needed.filter(name => !existsSync(path.join(dataDir, name)))).toEqual([]);
  });
});
