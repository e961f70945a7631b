import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readPlaces } from '../build/places';
import { createSearch } from './search';

const places = readPlaces(join(__dirname, '../data'));
const search = createSearch(places);
const first = (text, options?) => search(text, options)[0]?.row;

describe('in the bundled places', () => {
  test.each([
    [
      'Bryggen',
      ['Bryggen Bergen', 'bergen bryggen', ' BRYGGEN ,Bergen ', 'Bryggen i Bergen, Norway'],
    ],
    ['Tromsø', ['tromso', 'tromsoe', 'TROMSØ', 'Tromsö', 'troms', 'tormso']],
    ['Ålesund', ['aalesund', 'alesund', 'A\u030Alesund', 'åles', 'aalesnd']],
    ['Flåm', ['flaam', 'flam']],
    ['Å', ['Å', 'å', 'a', 'Å i Lofoten', 'aa moskenes']],
    ['Trondheim lufthavn, Værnes', ['vaernes', 'varnes', 'Værnes flyplass', 'trd']],
    [
      'Oslo lufthavn, Gardermoen',
      ['OSL', 'Gardermoen', 'Oslo airport', 'airport oslo', 'gardemoen', 'gard'],
    ],
    ['Oslo S', ['oslo s', 'Oslo sentralstasjon', 'oslo central', 'Oslo train station']],
    ['Oslo', ['Oslo', 'Olso', 'Oslo sentrum', 'Oslo, Norge']],
    ['Stavanger', ['stavnger', 'stavangger', 'stavamger', 'tsavanger', 'tavanger', 'stava']],
    ['Lillehammer', ['lilleh', 'lillwham', 'lille hammer', 'lilehamer']],
    [
      'Aker Brygge',
      ['akerbrygge', 'aker b', 'brygge aker', 'aker bryge', 'akernbrygge', 'akerb rygge'],
    ],
    ['Karasjok', ['Kárášjohka', 'karasjohka']],
    ['Preikestolen, stistart', ['Preikestolen', 'pulpit rock']],
    ['Reine', ['Reine, Lofoten', 'reine nordland']],
    ['Nusfjord', ['Nusfjord i Lofoten']],
    ['Innbygda', ['Trysil']],
    ['Flåm kai', ['flam harbour', 'Flåm havn', 'flåm ki']],
    ['Andenes', ['Andenes', 'adnenes']],
    ['Göteborg', ['Gothenburg', 'goteborg', 'Gøteborg', 'Göteborg, Sverige']],
  ])('%s comes first', (name, texts) => {
    for (const text of texts) expect(first(text)?.name, text).toBe(name);
  });

  test('every place comes first for its name and municipality', () => {
    const missed = places.filter(({ name, municipality }) => {
      const found = first(`${name}, ${municipality}`);
      return found?.name !== name || found.municipality !== municipality;
    });
    expect(missed.map(place => place.name)).toEqual([]);
  });

  test('the start of a name beats the county that is spelt the same', () => {
    expect(first('troms', { near: first('Harstad') }).name).toBe('Tromsø');
  });

  test('a kind alone gives the nearest of that kind', () => {
    expect(first('flyplass', { near: first('Bodø') }).name).toBe('Bodø lufthavn');
    expect(first('togstasjon', { near: first('Voss') }).name).toBe('Voss stasjon');
  });

  test.each(['', '  , ', '🚕', 'xyzzy', 'b e r g v', 'Oslo '.repeat(17), 'o'.repeat(100_000)])(
    'text that names nothing finds nothing (%#)',
    text => expect(search(text)).toEqual([]),
  );

  test('any text gives distinct places within the limit, led by the same one', () => {
    const starts = fc
      .tuple(fc.constantFrom(...places), fc.nat(12))
      .map(([place, length]) => place.name.slice(0, length));
    const property = fc.property(fc.oneof(starts, fc.string({ unit: 'binary' })), text => {
      const rows = search(text, { limit: 5 }).map(match => match.row);
      expect(rows.length).toBeLessThanOrEqual(5);
      expect(new Set(rows).size).toBe(rows.length);
      expect(first(text, { limit: 1 })).toBe(rows[0]);
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});

describe('ranking', () => {
  const place = (name, municipality, more = {}) => ({
    name,
    municipality,
    kind: 'town',
    size: 1000,
    lat: 60,
    lng: 10,
    ...more,
  });
  const order = (rows, text, options?) =>
    createSearch(rows)(text, options).map(({ row }) => row.municipality);

  test('of namesakes the larger comes first, unless the smaller is much nearer', () => {
    const rows = [place('Vik', 'North', { lat: 65 }), place('Vik', 'South', { size: 5000 })];
    expect(order(rows, 'Vik')).toEqual(['South', 'North']);
    expect(order(rows, 'Vik', { near: { lat: 64.9, lng: 10 } })).toEqual(['North', 'South']);
  });

  test('a foreign town never beats an equal Norwegian match, however large and near', () => {
    const rows = [
      place('Sandviken', 'Sverige', { foreign: true, size: 1e6 }),
      place('Sandviken', 'Bergen', { lat: 70 }),
    ];
    for (const text of ['Sandviken', 'sandv', 'sandvikken']) {
      expect(order(rows, text, { near: rows[0] })).toEqual(['Bergen', 'Sverige']);
    }
    expect(order(rows, 'Sandviken Sverige')).toEqual(['Sverige']);
  });

  test('a foreign name in full beats the start of a Norwegian one', () => {
    const rows = [place('Malmöya', 'Oslo'), place('Malmö', 'Sverige', { foreign: true })];
    expect(order(rows, 'Malmö')).toEqual(['Sverige', 'Oslo']);
  });

  test('the spelling as typed beats a respelling', () => {
    const rows = [place('Røa', 'Oslo', { size: 1e5 }), place('Roa', 'Lunner')];
    expect(order(rows, 'roa')).toEqual(['Lunner', 'Oslo']);
    expect(order(rows, 'røa')).toEqual(['Oslo']);
  });

  test('keywords tell namesakes apart, and a wrong digit is not forgiven', () => {
    const rows = [
      place('Storgata', 'Oslo', { keywords: '0155' }),
      place('Storgata', 'Tromsø', { keywords: '9008' }),
    ];
    expect(order(rows, 'Storgata, 9008')).toEqual(['Tromsø']);
    expect(order(rows, 'Storgata, 9009')).toEqual([]);
  });
});
