import { mkdirSync, readdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createDirectories, packOf } from '../../../test/osm/pack';
import { encodePbf } from '../../../test/osm/pbf';
import { Sketch } from '../../../test/osm/sketch';
import { gridTown } from '../../../test/osm/town';
import { InputError } from '../../inputError';
import { readJson } from '../../storage/jsonFiles';
import { ensurePack } from '../ensurePack';
import { readStamp, writeStamp } from '../fingerprint';
import { SIZE_LIMIT_MB } from './extracts';

const town = gridTown(100, 1814);
const whole = town.toPbf();
const trip = [
  [50, 0],
  [850, 800],
].map(town.at);

function streetAt(origin, tags = {}) {
  const map = new Sketch(origin);
  map.way({ highway: 'residential', ...tags }, [0, 0], [500, 0]);
  return map;
}

it('adds nothing to the server without an extract', () => {
  const { geo, packDir } = packOf();
  expect(readdirSync(join(packDir, 'server'))).not.toContain('areas');
  expect(readJson(join(packDir, 'app/map.json'))).toEqual({ areas: [] });
  expect(geo.road(...trip).estimated).toBe(true);
});

describe('a bad extract is refused before anything is built, and the last pack stays', () => {
  async function expectRefusal(directories, message) {
    mkdirSync(directories.outDir);
    writeStamp(directories.outDir, 'last good');
    const lines = [];
    const error = await ensurePack({ ...directories, report: line => lines.push(line) }).catch(
      one => one,
    );
    expect(error).toBeInstanceOf(InputError);
    expect(error.message).toContain(message);
    expect([lines, readStamp(directories.outDir)]).toEqual([[], 'last good']);
  }

  it.each([
    ['is truncated', whole.subarray(0, -1)],
    ['is truncated', whole.subarray(0, 30)],
    ['is empty', ''],
    ['is not an OpenStreetMap extract in PBF format', '<?xml version="1.0"?><osm></osm>'],
    ['is not an OpenStreetMap extract in PBF format', 'PK'],
    ['is damaged', Buffer.from(whole).fill(0, 1000, 1100)],
    ['is damaged', Buffer.concat([whole, Buffer.alloc(100)])],
    ['is a history file', town.toPbf({ features: ['HistoricalInformation'] })],
    ['covers an area outside Norway', streetAt({ lat: 58.94, lng: 11.17 }).toPbf()],
    ['covers an area outside Norway', streetAt({ lat: 78.22, lng: 15.63 }).toPbf()],
  ])('%s (%#)', (fault, content) =>
    expectRefusal(
      createDirectories({ 'a.osm.pbf': whole, 'b.osm.pbf': content }),
      `b.osm.pbf ${fault}`,
    ),
  );

  it.each([
    [['a.osm.pbf'], SIZE_LIMIT_MB.national + 1, 'a.osm.pbf is too large: 2001 MB'],
    [['a.osm.pbf', 'b.osm.pbf'], 76, 'The 2 extracts together are too large: 152 MB'],
    [['a.osm.pbf', 'b.osm.pbf'], 151, 'but a.osm.pbf and b.osm.pbf are'],
    [
      ['norway-260101.osm.pbf', 'norway-latest.osm.pbf'],
      1,
      'Only one file may be the national one',
    ],
  ])('%j of %i MB each', (names, megabytes, message) => {
    const directories = createDirectories(Object.fromEntries(names.map(name => [name, whole])));
    for (const name of names) truncateSync(join(directories.areasDir, name), megabytes * 1e6);
    return expectRefusal(directories, message);
  });
});

it('refuses a file that ends neatly after its nodes', () => {
  const nodes = town.elements().filter(({ type }) => type === 'node');
  expect(() => packOf(encodePbf(nodes))).toThrow('0.osm.pbf holds no streets');
});

describe('gives the same answers as one whole extract', () => {
  const answers = ({ geo }) => [
    geo.road(...trip).distanceM,
    geo.road(...trip.toReversed()).distanceM,
    geo.road(...trip).estimated,
    geo.search('Sfogata 5').map(({ label }) => label),
  ];
  const expected = answers(packOf(whole));
  const halves = options => [
    town.cut([-10, -10], [610, 1100], options),
    town.cut([390, -10], [1100, 1100], options),
  ];

  it.each([
    ['for the same file twice', [whole, whole]],
    ['for a part of it beside the whole', [whole, town.cut([190, 190], [510, 510])]],
    ['for two overlapping halves', halves()],
    ['for two halves whose ways were shortened', halves({ shortened: true })],
    ['for a file in another order', [encodePbf(town.elements().toReversed())]],
  ])('%s', (_, extracts) => {
    expect(answers(packOf(...extracts))).toEqual(expected);
  });
});

it('believes the newer of two extracts', () => {
  const map = streetAt(undefined, { name: 'Gamleveien' });
  const renamed = map
    .elements()
    .map(one => ({ ...one, tags: one.tags && { ...one.tags, name: 'Nyveien' } }));
  const { geo } = packOf(map.toPbf({ madeAt: 1000 }), encodePbf(renamed, { madeAt: 2000 }));
  expect(['Gamleveien', 'Nyveien'].map(name => geo.search(name)[0]?.label)).toEqual([
    undefined,
    'Nyveien',
  ]);
});

it('invents no road across the part of a way that is cut off', () => {
  const map = new Sketch();
  map.way({ highway: 'residential' }, [0, 0], [0, 900], [300, 1500], [600, 900], [600, 0], [0, 0]);
  const { geo } = packOf(map.cut([-100, -100], [700, 1000]));
  expect(geo.road(map.at([0, 900]), map.at([600, 900])).distanceM).toBe(2400);
});
