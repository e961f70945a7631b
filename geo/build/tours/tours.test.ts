import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { distanceM } from '@domain/shared/geometry';
import { sightsNear } from '../../device';
import { openBase } from '../../open';
import { toXy } from '../../routing/mesh/plane';
import { openTerrain } from '../../routing/mesh/terrain';
import { DEFAULT_DIRECTORIES } from '../directories';
import { readFjords, readHarbours } from '../places';
import { checkTours } from '.';
import { readTours } from './list';

const { dataDir, outDir } = DEFAULT_DIRECTORIES;
const geo = openBase(outDir);
const { mesh } = openTerrain(outDir);
const harbours = readHarbours(dataDir);
const FLAM_QUAY = harbours.find(({ name }) => name === 'Flåm kai');

const isOnWater = point => mesh.snap(toXy(point), 0, 'water') !== null;

describe('the bundled tours', () => {
  const report = vi.fn();
  const tours = readTours(dataDir, harbours, report).map(({ place }) => place);

  test('all have their quays', () => {
    expect(report).not.toHaveBeenCalled();
    expect(tours.length).toBeGreaterThanOrEqual(20);
  });

  test('stop on open water', () => {
    expect(tours.flatMap(({ tour }) => tour.stops).filter(stop => !isOnWater(stop))).toEqual([]);
  });

  test.each(tours)('$name routes leg by leg, by boat and by yacht', ({ tour }) => {
    const points = [tour.pickup, ...tour.stops, tour.dropoff];
    for (const [index, to] of points.slice(1).entries()) {
      for (const vessel of ['boat', 'yacht'] as const) {
        const route = geo.water(points[index], to, vessel);
        expect(route.distanceM, to.label).toBeLessThan(2.5 * distanceM(points[index], to));
      }
    }
  });

  test.each(['fjord cruise', 'Fjordtur', 'båttur', 'boat tour'])(
    '"%s" finds the nearest tours',
    text => {
      const [first, second] = geo.search(text, { near: FLAM_QUAY });
      expect([first.tour.pickup.label, second.tour.pickup.label]).toEqual(['Flåm kai', 'Flåm kai']);
    },
  );

  test('are found by their town', () => {
    expect(geo.search('fjord cruise Bergen', { near: FLAM_QUAY })[0].label).toBe(
      'Osterfjord and Mostraumen',
    );
  });

  test('lead the suggestions at Flåm quay, before the sights nearby', () => {
    expect(sightsNear(FLAM_QUAY, 'en', 10).map(({ label }) => label)).toEqual([
      'Nærøyfjord from Flåm',
      'Aurlandsfjord and Undredal',
      'Stegastein',
      'Undredal',
      'Stalheim',
    ]);
  });

  test('do not name a point on their quay', () => {
    expect(geo.locate(FLAM_QUAY).label).toBe('Flåm kai');
  });
});

describe('the bundled fjords', () => {
  const fjords = readFjords(dataDir);

  test('are labelled on the water', () => {
    expect(fjords.filter(fjord => !isOnWater(fjord))).toEqual([]);
  });

  test.each(fjords)(
    '$name comes first for its name in either language',
    ({ name, nameEn = name }) => {
      expect(geo.search(name, { language: 'nb' })[0].label).toBe(name);
      expect(geo.search(nameEn, { language: 'nb' })[0].label).toBe(name);
    },
  );

  test('lead to a quay where one is near', () => {
    expect(geo.harboursNear(geo.search('Sognefjorden')[0], 1)).toMatchObject([
      { label: 'Vik kai' },
    ]);
  });
});

describe("an operator's tours.csv", () => {
  const listsDir = mkdtempSync(join(tmpdir(), 'fjordvei-tours-'));
  for (const file of [
    'border.json',
    'towns.json',
    'airports.json',
    'tide-stations.json',
    'places.csv',
    'harbours.csv',
  ]) {
    copyFileSync(join(dataDir, file), join(listsDir, file));
  }
  afterAll(() => rmSync(listsDir, { recursive: true }));

  function writeTours(...routes: string[]) {
    const stopColumns = [1, 2, 3].map(n => `stop${n};stop${n}_lat;stop${n}_lng`).join(';');
    const rows = routes.map(route => `Tur;Tour;Fin;Fine;${route}`);
    const header = `name;name_en;line_nb;line_en;from_quay;to_quay;${stopColumns}`;
    writeFileSync(join(listsDir, 'tours.csv'), [header, ...rows].join('\n'));
  }

  test('names a quay in any case', () => {
    writeTours('FLÅM KAI;undredal  kai;A;60,9068;7,18');
    expect(readTours(listsDir, harbours)[0].place.tour).toMatchObject({
      pickup: { label: 'Flåm kai' },
      stops: [{ label: 'A', lat: 60.9068, lng: 7.18 }],
      dropoff: { label: 'Undredal kai' },
    });
  });

  test('reports and skips a tour from an unlisted quay', () => {
    const report = vi.fn();
    writeTours('Flåm kai;Nykaia;A;60,9068;7,18');
    expect(readTours(listsDir, harbours, report)).toEqual([]);
    expect(report).toHaveBeenCalledWith(
      'tours.csv, line 2: Tur is left out, since no harbour is named Nykaia',
    );
  });

  test('refuses a repeated name', () => {
    writeTours(...Array(2).fill('Flåm kai;Flåm kai;A;60,9068;7,18'));
    expect(() => readTours(listsDir, harbours)).toThrow('line 3: Tur is already on line 2');
  });

  test.each([
    ['', 'stop1 is empty'],
    ['A;60,9068;7,18;B;60,95', 'give stop2, stop2_lat and stop2_lng, or none'],
    ['A;7,18;60,9068', 'A has lat and lng the wrong way round'],
    ['A;58,9;11,05', 'A at 58.9, 11.05 is outside Norway'],
    ['A;60,9;7,3', 'A at 60.9, 7.3 is on land'],
    ['A;60,9068;7,18;B;60,9069;7,18', 'A and B are under 50 m apart'],
    ['A;59,43;10,54', 'Flåm kai and A are over 100 km apart'],
  ])('refuses the stops "%s"', (stops, message) => {
    writeTours(`Flåm kai;Flåm kai;${stops}`);
    const context = { ...DEFAULT_DIRECTORIES, dataDir: listsDir, report: () => {} };
    expect(() => checkTours(context)).toThrow(`tours.csv, line 2: ${message}`);
  });

  test('refuses a stop on a lake', () => {
    writeTours('Aker Brygge;Aker Brygge;Mjøsa;60,68;11,03');
    const context = { ...DEFAULT_DIRECTORIES, dataDir: listsDir, report: () => {} };
    expect(() => checkTours(context)).toThrow('no boat can sail between Aker Brygge and Mjøsa');
  });
});
