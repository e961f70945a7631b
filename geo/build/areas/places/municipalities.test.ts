import { describe, expect, test } from 'vitest';
import { summarizeSearch } from '@domain/shared/places';
import { packOf } from '../../../../test/osm/pack';
import { Sketch } from '../../../../test/osm/sketch';

/** Kautokeino lies west of the origin and Karasjok east of it. One street and post town span both. */
const map = new Sketch({ lat: 69.25, lng: 24.3 });
const shared = map.way({}, [0, -3000], [0, -500], [0, 500], [0, 3000]);

function addMunicipality(name, east) {
  const outer = map.way({}, [0, -3000], [east, -3000], [east, 3000], [0, 3000]);
  map.relation(
    { type: 'boundary', boundary: 'administrative', admin_level: '7', name },
    [shared, outer].map(ref => ({ type: 'way', role: 'outer', ref })),
  );
}

function addHouse(number, east) {
  map.node([east, 10], {
    'addr:street': 'Viddevegen',
    'addr:housenumber': number,
    'addr:city': 'MIDTVIDDA',
  });
}

addMunicipality('Guovdageaidnu - Kautokeino', -3000);
addMunicipality('Kárášjohka - Karasjok', 3000);
map.way({ highway: 'residential', name: 'Viddevegen' }, [-800, 0], [-400, 0], [800, 0]);
addHouse('1', -600);
addHouse('2', 600);
map.node([700, 50], { tourism: 'hotel', name: 'Viddestua' });

const whole = packOf(map.toPbf()).geo;
const cut = packOf(map.cut([-1000, -1000], [1000, 1000])).geo;

describe.each([
  ['whole', whole],
  ['cut', cut],
])('with %s boundaries', (_, geo) => {
  test.each([
    ['Viddevegen 1', 'Kautokeino'],
    ['Viddevegen 2', 'Karasjok'],
    ['Viddestua', 'Karasjok'],
  ])('%s is in %s', (label, municipality) => {
    expect(geo.search(label)[0]).toMatchObject({ label, municipality });
  });

  test.each(['Karasjok', 'Karasjok kommune', 'Karasjohka', 'Midtvidda'])(
    'an address is found in %s',
    town => {
      expect(geo.search(`Viddevegen 2, ${town}`)[0]).toMatchObject({
        label: 'Viddevegen 2',
        match: 'exact',
      });
    },
  );
});

test('a cut boundary lets the neighbouring municipality find an address', () => {
  expect(cut.search('Viddevegen 2, Kautokeino')[0].label).toBe('Viddevegen 2');
});

test('a whole boundary does not', () => {
  expect(summarizeSearch(whole.search('Viddevegen 2, Kautokeino')).hasExactMatch).toBe(false);
});
