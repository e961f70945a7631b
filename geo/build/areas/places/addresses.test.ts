import { describe, expect, test } from 'vitest';
import { distanceM } from '@domain/shared/geometry';
import { summarizeSearch } from '@domain/shared/places';
import { openLocalPlaces } from '@geo/places/local';
import { packOf } from '../../../../test/osm/pack';
import { Sketch } from '../../../../test/osm/sketch';

const BERGEN = { lat: 60.39, lng: 5.32 };
const map = new Sketch({ lat: 59.93, lng: 10.76 });
const near = map.at([0, 0]);

function addHouse(spot, street, number) {
  map.node(spot, {
    'addr:street': street,
    'addr:housenumber': number,
    'addr:postcode': '0555',
    'addr:city': 'Oslo',
  });
}

function addStreet(name, north, numbers, tags = {}) {
  map.way({ highway: 'residential', name, ...tags }, [0, north], [200, north], [400, north]);
  numbers.forEach((number, index) => addHouse([40 * index, north + 10], name, number));
}

addStreet('Løytnant Moes veg', 0, ['7']);
addStreet('Sør-Livegen', 100, ['9']);
addStreet('Waldemar Holts gate', 200, ['3']);
addStreet('Dr. Lunds vei', 300, ['4']);
addStreet('Verksgata', 400, ['10A', '10B', '20–26', '31-34', '41/7']);
addStreet('Elgvegen', 500, ['11'], {
  'name:se': 'Ealgageaidnu',
  'name:fkv': 'Hirventie',
  alt_name: 'Tråkket',
});
addStreet('Bergensgata', 600, ['1']);
addStreet('Dalsvegen', 700, ['1204']);
addStreet('Tunvegen', 800, []);
addHouse([0, 810], 'Tunvegen', '1');
addHouse([400, 810], 'Tunvegen', '9');
map.way({ 'addr:interpolation': 'odd' }, [400, 810], [150, 810], [0, 810]);
addStreet('Bakvegen', 900, []);
addHouse([120, 890], 'Tunvegen', '50');
map.node([600, 0], { place: 'village', name: 'Myrbygda', 'name:sma': 'Pluevie' });
map.node([600, 500], { place: 'hamlet', name: 'Sáttoluokta - Sandbukta' });

const tromso = new Sketch({ lat: 69.69, lng: 18.97 });
tromso.way({ highway: 'residential', name: 'Rypestien' }, [0, 0], [200, 0]);
tromso.node([0, 10], {
  'addr:street': 'Rypestien',
  'addr:housenumber': '2',
  'addr:city': 'Tromsø',
});

const { geo, packDir } = packOf(map.toPbf(), tromso.toPbf());
const search = (text, from = near) => summarizeSearch(geo.search(text, { near: from }));

test.each([
  ['løytnant moesvei 7', 'Løytnant Moes veg 7'],
  ['Loytnantmoesveien 7', 'Løytnant Moes veg 7'],
  ['Sørliveien 9', 'Sør-Livegen 9'],
  ['sør li vn. 9', 'Sør-Livegen 9'],
  ['Wdm. Holtsgt. 3', 'Waldemar Holts gate 3'],
  ['Doktor Lundsveg 4', 'Dr. Lunds vei 4'],
  ['Verks gaten 10a', 'Verksgata 10A'],
  ['Verksgata 24', 'Verksgata 20-26'],
  ['Verksgata 20 — 26', 'Verksgata 20-26'],
  ['Verksgata 32', 'Verksgata 31-34'],
  ['Verksgata 41/7', 'Verksgata 41/7'],
  ['Ealgageaidnu 11', 'Elgvegen 11'],
  ['Hirventie 11', 'Elgvegen 11'],
  ['Tråkket 11', 'Elgvegen 11'],
  ['Rypestien 2, Romsa', 'Rypestien 2'],
  ['Pluevie', 'Myrbygda'],
  ['Sandbukta', 'Sáttoluokta - Sandbukta'],
  ['Verksgata 10B, Oslo, 0150', 'Verksgata 10B'],
  ['0150 Oslo, Verksgata 10B', 'Verksgata 10B'],
  ['Verksgata 10B 0150', 'Verksgata 10B'],
  ['Verksgata 10B, 9999 Oslo', 'Verksgata 10B'],
  ['Dalsvegen 1204', 'Dalsvegen 1204'],
  ['Dalsvegen 1204, 0150 Oslo', 'Dalsvegen 1204'],
  ['5003 Bergen', 'Bergen'],
])('"%s" is an exact match for %s', (text, label) => {
  expect(search(text).places[0]).toMatchObject({ label, match: 'exact' });
});

test('the stem of a typed street is not taken for the start of another', () => {
  expect(search('Berggaten 1').places).toEqual([]);
});

test('a typed range finds its first house', () => {
  expect(search('Verksgata 10–12').places[0].label).toBe('Verksgata 10A');
});

test('an interpolated house lies in proportion along its line', () => {
  const [found] = search('Tunvegen 7').places;
  expect(found.label).toBe('Tunvegen 7');
  expect(distanceM(found, map.at([300, 810]))).toBeLessThan(1);
});

describe('an address that is not mapped', () => {
  test.each([
    ['Verksgata 77', 'Verksgata'],
    ['Verksgata 23', 'Verksgata'],
    ['Verksgata 77, 0150 Oslo', 'Verksgata'],
    ['Tunvegen 4', 'Tunvegen'],
    ['Dalsvegen 1100', 'Dalsvegen'],
  ])('"%s" has no exact match, and a pin for it starts on %s', (text, label) => {
    expect(search(text)).toMatchObject({
      hasExactMatch: false,
      pinStart: { label, match: 'street' },
    });
  });

  test('starts a pin at another entrance of the same number', () => {
    expect(search('Verksgata 10C')).toMatchObject({
      hasExactMatch: false,
      pinStart: { label: 'Verksgata 10A' },
    });
  });

  test('starts a pin in a village that only the extract has', () => {
    expect(search('Ukjentstien 3, Myrbygda').pinStart.label).toBe('Myrbygda');
  });
});

describe('an address far from the rider', () => {
  test('is listed, but is neither exact nor where a pin starts', () => {
    expect(search('Elgvegen 11', BERGEN)).toMatchObject({
      places: [{ label: 'Elgvegen 11', municipality: 'Oslo' }],
      hasExactMatch: false,
      pinStart: null,
    });
  });

  test.each(['Elgvegen 11, Oslo', 'Elgvegen 11 0555', 'Elgvegen 11, Torshov'])(
    'is exact as "%s"',
    text => {
      expect(search(text, BERGEN).hasExactMatch).toBe(true);
    },
  );
});

describe('findStreetAccess', () => {
  const { findStreetAccess } = openLocalPlaces(packDir);

  test("gives the nearest point of a house's own street, though another street is nearer", () => {
    expect(distanceM(findStreetAccess(map.at([120, 890])), map.at([120, 800]))).toBeLessThan(1);
  });

  test('gives nothing for a point that is no house', () => {
    expect(findStreetAccess(map.at([140, 890]))).toBeUndefined();
  });
});
