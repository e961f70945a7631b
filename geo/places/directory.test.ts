import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { shifted } from '@domain/shared/geometry';
import { summarizeSearch } from '@domain/shared/places';
import { readBorder, readPlaces } from '../build/places';
import { createDirectory } from './directory';

const dataDir = join(__dirname, '../data');
const sources = { border: () => readBorder(dataDir), places: () => readPlaces(dataDir) };
const directory = createDirectory(sources);
const at = text => directory.search(text)[0];

test.each([
  ['Halden', 59.12, 11.39, true],
  ['Røst', 67.52, 12.1, true],
  ['a boat on the Oslofjord', 59.5, 10.55, true],
  ['Kirkenes', 69.73, 30.05, true],
  ['Strömstad', 58.94, 11.17, false],
  ['Kilpisjärvi', 69.05, 20.79, false],
  ['Longyearbyen', 78.22, 15.63, false],
  ['Jan Mayen', 70.98, -8.5, false],
])('whether %s is in Norway', (_, lat, lng, inside) => {
  expect(directory.inNorway({ lat, lng })).toBe(inside);
});

test('the border check reads no places, and the border only once', () => {
  const spies = { border: vi.fn(sources.border), places: vi.fn(sources.places) };
  const fresh = createDirectory(spies);
  fresh.inNorway({ lat: 60, lng: 10 });
  fresh.inNorway({ lat: 61, lng: 10 });
  expect(spies.border).toHaveBeenCalledOnce();
  expect(spies.places).not.toHaveBeenCalled();
});

test('a found place is named in the language asked for', () => {
  expect(directory.search('north cape', { language: 'nb' })[0].label).toBe('Nordkapp');
  expect(directory.search('nordkapp', { language: 'en' })[0].label).toBe('North Cape');
  expect(directory.search('Strömstad', { language: 'nb' })[0].municipality).toBe('Sverige');
  expect(at('Strömstad')).toMatchObject({ municipality: 'Sweden', inNorway: false });
});

test('a point is called by the spot it is on, a place near it, or its coordinates', () => {
  expect(directory.locate(shifted(at('Aker Brygge'), -30, 0))).toEqual({
    label: 'Aker Brygge',
    municipality: 'Oslo',
    inNorway: true,
  });
  expect(directory.locate(at('Karasjok'), 'en').label).toBe('Near Karasjok');
  expect(directory.locate(at('Karasjok'), 'nb').label).toBe('Nær Karasjok');
  expect(directory.locate({ lat: 51.5, lng: -0.12 })).toEqual({
    label: '51.5000, -0.1200',
    inNorway: false,
  });
});

test('a point is never named after a place across the border', () => {
  const westOfStorlien = { lat: 63.33, lng: 12 };
  expect(directory.locate(westOfStorlien)).toEqual({ label: 'Near Meråker', inNorway: true });
  expect(directory.locate(at('Storlien'))).toMatchObject({
    label: 'Near Storlien',
    inNorway: false,
  });
});

test('harbours within a distance come nearest first', () => {
  const labels = withinM => directory.harboursNear(at('Bryggen'), withinM).map(stop => stop.label);
  expect(labels(50)).toEqual(['Bryggen kai']);
  expect(labels(400)).toEqual(['Bryggen kai', 'Bergen havn', 'Strandkaiterminalen']);
  expect(directory.harboursNear(at('Røros'), 2000)).toEqual([]);
});

test.each([
  'Bryggen',
  'Aker Brygge',
  'Nesoddtangen',
  'Hovedøya',
  'Frammuseet',
  'Flåm',
  'Geiranger',
])('%s is within 200 m of a quay', name =>
  expect(directory.harboursNear(at(name), 200)).not.toEqual([]),
);

test('sights come nearest first with their line, but not those within a short walk', () => {
  const sights = directory.sightsNear(at('Operahuset'), 'en', 3);
  expect(sights.map(sight => sight.label)).toEqual([
    'Vigeland Park',
    'Norwegian Folk Museum',
    'Holmenkollen',
  ]);
  expect(sights[0].line).toContain('sculptures');
  expect(directory.sightsNear(at('Operahuset'), 'nb', 1)[0].line).toContain('skulpturer');
});

test.each([
  ['Bryggen i Bergen, Norway', true],
  ['tromsoe', true],
  ['OSL', true],
  ['akerbrygge', true],
  ['Strömstad, Sverige', true],
  ['lilleh', false],
  ['stavnger', false],
  ['Thereses gate 20', false],
  ['Karl Johans gate 22', false],
])('whether "%s" has an exact match: %s', (text, expected) => {
  expect(summarizeSearch(directory.search(text)).hasExactMatch).toBe(expected);
});

test.each([
  ['Nygårdsgaten 5, Bergen', 'Bergen'],
  ['nygardsgaten 5 5015 bergen norway', 'Bergen'],
  ['Bergen, Nygårdsgaten 5', 'Bergen'],
  ['Thereses gate 20, Bislett, Oslo', 'Bislett'],
  ['Nordlandsveien 1 Mo i Rana', 'Mo i Rana'],
  ['Thereses gate 20', undefined],
  ['Hamar gate 4', undefined],
])('a pin for "%s" starts at %s', (text, expected) => {
  expect(summarizeSearch(directory.search(text)).pinStart?.label).toBe(expected);
});

test('the town of an unknown address is not listed as a result', () => {
  expect(summarizeSearch(directory.search('Nygårdsgaten 5, Bergen')).places).toEqual([]);
});

test.each([
  ['North Cape', 'nb', 'Nordkapp'],
  ['Nordkapp', 'en', 'North Cape'],
  ['North Cape, Nordkapp', 'nb', 'Nordkapp, Nordkapp'],
  ['Hytta', 'en', 'Hytta'],
])('a stop stored as "%s" is translated to %s as "%s"', (label, language, expected) => {
  const { lat, lng } = at('North Cape');
  expect(directory.translatePlace({ label, lat, lng }, language).label).toBe(expected);
});

test.each([
  ['Grünerløkka', 'Grünerløkka, Oslo'],
  ['Flåm kai', 'Flåm'],
  ['OSL', 'Oslo lufthavn, Gardermoen'],
])('the district of %s is %s', (text, expected) => {
  expect(directory.nameDistrict(at(text))).toBe(expected);
});

test.each([
  ['5743 Flåm', 'Flåm'],
  ['Bergen 5003', 'Bergen'],
  ['Bryggen, NO-5003 Bergen, Norway', 'Bryggen'],
  ['Romsa', 'Tromsø'],
  ['Deatnu', 'Tana Bru'],
  ['cahcesuolu', 'Vadsø'],
  ['Vesisaari', 'Vadsø'],
  ['Ulriken', 'Ulriken Cable Car'],
])('"%s" is an exact match for %s', (text, label) => {
  expect(at(text)).toMatchObject({ label, match: 'exact' });
});

test.each(['59.911, 10.7531', '10.7531, 59.911'])(
  '"%s" finds that point, named as a pin is',
  text => {
    expect(directory.search(text)).toMatchObject([
      { label: 'Oslo Central Station', lat: 59.911, lng: 10.7531, match: 'exact' },
    ]);
  },
);

test('coordinates abroad find a point outside Norway', () => {
  expect(at('59.33, 18.07').inNorway).toBe(false);
});
