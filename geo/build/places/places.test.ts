import { copyFileSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { openGazetteer } from '../../places/gazetteer';
import { buildPlaces, readPlaces } from '.';

const dataDir = mkdtempSync(join(tmpdir(), 'fjordvei-places-'));
const outDir = join(dataDir, 'pack');
for (const file of ['border.json', 'towns.json', 'airports.json', 'tide-stations.json']) {
  copyFileSync(join(__dirname, '../../data', file), join(dataDir, file));
}
beforeEach(() => rmSync(outDir, { recursive: true, force: true }));
afterAll(() => rmSync(dataDir, { recursive: true }));

function build({ places = '', harbours = '' }) {
  const placeColumns = 'name;municipality;lat;lng;kind;size;line_nb;line_en;aliases;name_en';
  writeFileSync(join(dataDir, 'places.csv'), `${placeColumns}\n${places}`);
  writeFileSync(join(dataDir, 'harbours.csv'), `name;municipality;lat;lng;aliases\n${harbours}`);
  buildPlaces({ dataDir, outDir, areasDir: dataDir, report: () => {} });
  return openGazetteer(outDir);
}

test("the operator's rows reach search and the harbour rule", () => {
  const gazetteer = build({ harbours: 'Nykaia;Oslo;59,9;10,72;Pir 9 / Sørkaia' });
  const quay = { label: 'Nykaia', lat: 59.9, lng: 10.72 };
  expect(gazetteer.search('sorkaia')[0]).toMatchObject({ ...quay, kind: 'harbour' });
  expect(gazetteer.harboursNear(quay, 200)).toEqual([quay]);
});

test('a listed place replaces the clipped one of that name and municipality', () => {
  const found = build({ places: 'hamar;HAMAR;60,8;11,1;town' }).search('Hamar');
  expect(found.filter(place => /^hamar$/i.test(place.label))).toMatchObject([{ lat: 60.8 }]);
});

test.each(['12000', '12 000', '12.000', '12,000', '12000,00'])('a size of %s is 12000', size => {
  build({ places: `Nyby;Oslo;59,9;10,7;town;${size}` });
  expect(readPlaces(dataDir).find(place => place.name === 'Nyby').size).toBe(12_000);
});

test.each([
  [
    { places: 'A;Oslo;10,7;59,9;sight' },
    'places.csv, line 2: A has lat and lng the wrong way round',
  ],
  [{ places: 'A;Oslo;59,3;18;sight' }, 'places.csv, line 2: A at 59.3, 18 is outside Norway'],
  [{ places: 'A;Sweden;59,9;10,7;town' }, 'line 2: A at 59.9, 10.7 is in Norway, not Sverige'],
  [
    { places: 'A;Oslo;59,9;10,7;sight\n\na;oslo;59,8;10,7;sight' },
    'line 4: a in oslo is already on line 2',
  ],
  [{ places: 'A;Oslo;59,9;10,7;sight;;Fint' }, 'line 2: give both line_nb and line_en'],
  [{ places: 'A;Oslo;59,9;10,7;sight;1,5' }, 'line 2: size "1,5": must be a whole number'],
  [{ places: '?;Oslo;59,9;10,7;sight' }, 'line 2: name "?": needs a letter'],
  [
    { harbours: 'A;Sverige;58,94;11,17' },
    'harbours.csv, line 2: A at 58.94, 11.17 is outside Norway',
  ],
])('a bad row stops the build before it writes (%#)', (lists, message) => {
  expect(() => build(lists)).toThrow(message);
  expect(existsSync(outDir)).toBe(false);
});
