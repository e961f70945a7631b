import { describe, expect, it } from 'vitest';
import { distanceM } from '@domain/shared/geometry';
import { summarizeSearch } from '@domain/shared/places';
import { packOf } from '../../test/osm/pack';
import { Sketch } from '../../test/osm/sketch';

function addStreet(map, name, north, numbers, [postcode, city]) {
  map.way({ highway: 'residential', name }, [0, north], [150, north], [300, north]);
  numbers.forEach((number, at) =>
    map.node([30 * at, north + 10], {
      'addr:street': name,
      'addr:housenumber': number,
      'addr:postcode': postcode,
      'addr:city': city,
    }),
  );
}

const oslo = new Sketch({ lat: 59.913, lng: 10.74 });
addStreet(oslo, 'Karl Johans gate', 0, ['2', '22', '25'], ['0159', 'Oslo']);
addStreet(oslo, 'Storgata', 100, ['10B', '10 a', '12;14', '16-18', '100'], ['0155', 'OSLO']);
addStreet(oslo, 'Sørkedalsveien', 200, ['5'], ['0369', 'Oslo']);
addStreet(oslo, '7. juni-plassen', 300, ['1', '7'], ['0251', 'Oslo']);
addStreet(oslo, 'Tomme stredet', 400, [], []);
addStreet(oslo, 'Haakon VIIs gate', 500, ['1', '7'], ['0161', 'Oslo']);
addStreet(oslo, 'St. Olavs gate', 600, ['2'], ['0165', 'Oslo']);
oslo.way({ highway: 'footway', indoor: 'yes', name: 'Innegangen' }, [0, 700], [50, 700]);
const sameHouse = { 'addr:street': 'Karl Johans gate', 'addr:housenumber': '22' };
oslo.node([32, 14], { amenity: 'cafe', name: 'Geiranger', ...sameHouse });
oslo.node([200, 50], { tourism: 'hotel', name: 'Hotell Måken', 'name:en': 'Seagull Hotel' });
oslo.way(
  { building: 'yes', tourism: 'hotel', name: 'Hotell Måken' },
  [190, 40],
  [210, 40],
  [210, 60],
  [190, 40],
);
oslo.node([250, 150], { railway: 'station', station: 'subway', name: 'Prøvebakken' });
oslo.node([250, 250], { place: 'suburb', name: 'Prøvebakken' });
oslo.node([-300, -800], { amenity: 'ferry_terminal', name: 'Prøvekaia' });
oslo.node([-300, -1100], { amenity: 'ferry_terminal', name: 'Prøvekaia' });

const inland = new Sketch();
addStreet(inland, 'Storgata', 0, ['10B'], ['2435', 'NES I SKOGEN']);
inland.node([0, 500], { leisure: 'marina', name: 'Tjernet marina' });

const { geo } = packOf(oslo.toPbf(), inland.toPbf());
const near = oslo.at([0, 0]);
const labels = text => summarizeSearch(geo.search(text, { near })).places.map(({ label }) => label);

describe('search', () => {
  it.each([
    ['Karl Johans gate 22', 'Karl Johans gate 22'],
    ['karl johansgt 22', 'Karl Johans gate 22'],
    ['Karl Johans gt. 22, Oslo', 'Karl Johans gate 22'],
    ['KARL JOHANSGATE22', 'Karl Johans gate 22'],
    ['22 karl johan', 'Karl Johans gate 22'],
    ['Karl Johans gate 22 i Oslo', 'Karl Johans gate 22'],
    ['Karl Johnas gate 2', 'Karl Johans gate 2'],
    ['Karl Johans gate nr. 25, 3. etg', 'Karl Johans gate 25'],
    ['Storgata 10 B, 0155 Oslo', 'Storgata 10B'],
    ['storgaten 10a H0203', 'Storgata 10A'],
    ['Storgt. 10', 'Storgata 10A'],
    ['Storgata 14', 'Storgata 14'],
    ['Storgata 16-18', 'Storgata 16-18'],
    ['Storgata 77', 'Storgata'],
    ['sorkedalsvn 5', 'Sørkedalsveien 5'],
    ['Sørkedalsvegen 5', 'Sørkedalsveien 5'],
    ['7. juni-plassen 1', '7. juni-plassen 1'],
    ['7. juni-plassen', '7. juni-plassen'],
    ['tomme str', 'Tomme stredet'],
    ['maken', 'Seagull Hotel'],
    ['Karl Johans street 22', 'Karl Johans gate 22'],
    ['Storgata 10-B', 'Storgata 10B'],
    ['Storgata 10, oppg. B', 'Storgata 10B'],
    ['Storgata 10 inngang b', 'Storgata 10B'],
    ['Storgata 10B, 0150 Oslo', 'Storgata 10B'],
    ['Storgata 10B, Prøvebakken', 'Storgata 10B'],
    ['storgata 10 b provebakken oslo', 'Storgata 10B'],
    ['c/o Hansen, Storgata 10B, 2. etg', 'Storgata 10B'],
    ['Hotell Måken, Karl Johans gate 25, 0159 Oslo, Norway', 'Karl Johans gate 25'],
    ['Haakon 7 gate 1', 'Haakon VIIs gate 1'],
    ['Håkon den syvendes gt 7', 'Haakon VIIs gate 7'],
    ['Sankt Olavs gate 2', 'St. Olavs gate 2'],
  ])('%s finds %s first', (text, label) => {
    expect(geo.search(text, { near })[0]).toMatchObject({
      label,
      municipality: 'Oslo',
      inNorway: true,
    });
  });

  it.each(['Prøvebakken stasjon', 'Prøvebakken T-bane'])(
    '%s finds the station, not the district of the same name',
    text => {
      expect(geo.search(text)[0]).toMatchObject({ label: 'Prøvebakken', kind: 'station' });
    },
  );

  it.each([
    'Storgata 10B, 2000 Lillestrøm',
    'Storgata 10B Tromsø',
    'Tromsø, Storgata 10B',
    'Storgata 10B, 9999 Ukjentby',
    'Storgata 10B, 2000 Norway',
  ])('%s returns no address in another town', text => {
    expect(labels(text)).toEqual([]);
  });

  it('does not list an indoor passage as a street', () => {
    expect(labels('Innegangen')).toEqual([]);
  });

  it('gives the position of the house', () => {
    const [found] = geo.search('Karl Johans gate 25');
    expect(found.kind).toBe('address');
    expect(distanceM(found, oslo.at([60, 10]))).toBeLessThan(0.1);
  });

  it('tells two streets of one name apart by postcode, by town, or by nearness', () => {
    const towns = [
      geo.search('Storgata 10B 2435', { near }),
      geo.search('Storgata 10B, Nes i Skogen', { near }),
      geo.search('Storgata 10B', { near: inland.at([0, 0]) }),
    ].map(([first]) => first.municipality);
    expect(towns).toEqual(Array(3).fill('Nes i Skogen'));
  });

  it('offers longer numbers while one is being typed', () => {
    expect(labels('Karl Johans gate 2').map(label => label.split(' ').at(-1))).toEqual([
      '2',
      '22',
      '25',
    ]);
  });

  it.each(['Karl Johans gate', 'Karl Johans gate 22', 'Seagull Hotel', 'Prøvekaia'])(
    'lists %s once',
    name => {
      expect(labels(name).filter(label => label === name)).toHaveLength(1);
    },
  );

  it('puts a village before a café that is named after it', () => {
    const kinds = geo.search('Geiranger', { near }).map(({ kind }) => kind);
    expect(kinds.indexOf('restaurant')).toBeGreaterThan(0);
  });

  it.each(['', '22', '1 '.repeat(200)])('finds nothing in text that names no street (%#)', text => {
    expect(labels(text)).toEqual([]);
  });
});

it('calls a pin by the nearest address', () => {
  const label = point => geo.locate(point).label;
  expect(label(oslo.at([35, 0]))).toBe('Karl Johans gate 22');
  expect(label(inland.at([0, -300]))).toBe('Near Storgata 10B');
  expect(label(inland.at([0, -3000]))).not.toContain('Storgata');
});

it('adds quays to the harbours, but not a marina on water that no boat can reach', () => {
  expect(geo.harboursNear(oslo.at([-300, -800]), 50)).toMatchObject([{ label: 'Prøvekaia' }]);
  expect(geo.search('Prøvekaia')[0].kind).toBe('harbour');
  expect(geo.harboursNear(inland.at([0, 500]), 200)).toEqual([]);
});
