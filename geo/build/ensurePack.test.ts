import {
  appendFileSync,
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { beforeAll, beforeEach, describe, expect, inject, it, vi } from 'vitest';
import { gridTown } from '../../test/osm/town';
import { openGeo } from '../open';
import { readJson } from '../storage/jsonFiles';
import { ensurePack } from './ensurePack';
import { fingerprintOf, readStamp, writeStamp } from './fingerprint';
import { DEFAULT_DIRECTORIES } from './directories';

/** A copy of the data, and an empty pack that is stamped as up to date. */
async function createStampedDirectories() {
  const root = mkdtempSync(join(inject('temporaryDirectory'), 'pack-'));
  const created = {
    dataDir: join(root, 'data'),
    areasDir: join(root, 'areas'),
    outDir: join(root, 'pack'),
  };
  cpSync(DEFAULT_DIRECTORIES.dataDir, created.dataDir, { recursive: true });
  mkdirSync(created.areasDir);
  mkdirSync(created.outDir);
  writeStamp(created.outDir, await fingerprintOf(created));
  return created;
}

let directories;
beforeEach(async () => {
  directories = await createStampedDirectories();
});

const listSiblings = ({ outDir }) => readdirSync(dirname(outDir)).sort();
const addLink = ({ dataDir }, row) => appendFileSync(join(dataDir, 'road-links.csv'), `${row}\n`);

it('builds nothing when a file is touched but the same', async () => {
  utimesSync(join(directories.dataDir, 'road-links.csv'), 1, 1);
  const report = vi.fn();
  expect(await ensurePack({ ...directories, report })).toBe(directories.outDir);
  expect(report).not.toHaveBeenCalled();
});

it('counts a new row in a list as a change', async () => {
  addLink(directories, 'Øybåten,ferry,59.9035,10.7410,59.8955,10.7310');
  expect(await fingerprintOf(directories)).not.toBe(readStamp(directories.outDir));
});

it('counts a new area as a change', async () => {
  writeFileSync(join(directories.areasDir, 'town.osm.pbf'), 'bytes');
  expect(await fingerprintOf(directories)).not.toBe(readStamp(directories.outDir));
});

describe('a rebuild after a list has changed and an area was added', () => {
  const town = gridTown(100, 1814);
  const reportLines = [];
  let rebuilt;

  beforeAll(async () => {
    rebuilt = await createStampedDirectories();
    const abandoned = `${rebuilt.outDir}-building-abcdef`;
    mkdirSync(abandoned);
    utimesSync(abandoned, 1, 1);
    addLink(rebuilt, 'Øybåten,ferry,59.9035,10.7410,59.8955,10.7310');
    const areaFiles = { 'Min by.osm.pbf': town.toPbf(), 'README.md': '', '.DS_Store': '' };
    for (const [name, content] of Object.entries(areaFiles)) {
      writeFileSync(join(rebuilt.areasDir, name), content);
    }
    await ensurePack({ ...rebuilt, report: line => reportLines.push(line) });
  }, 180_000);

  it("routes over the list's new ferry", () => {
    const geo = openGeo(rebuilt.outDir);
    const toHovedoya = geo.road({ lat: 59.912, lng: 10.746 }, { lat: 59.8955, lng: 10.732 });
    expect(toHovedoya.durationS).toBeGreaterThan(15 * 60);
  });

  it("routes along the area's streets", () => {
    const route = openGeo(rebuilt.outDir).road(town.at([50, 0]), town.at([850, 800]));
    expect(route.estimated).toBe(false);
  });

  it("adds the area to the app's map", () => {
    expect(readJson(join(rebuilt.outDir, 'app/map.json')).areas).toHaveLength(1);
  });

  it('reports what it found', () => {
    expect(reportLines.join('\n')).toMatch(
      /Reading Min by.osm.pbf.*Roads: \d+ km.*100 addresses, 20 streets.*\d MB to the app.*Pack: /s,
    );
  });

  it('stamps the pack with the new fingerprint', async () => {
    expect(readStamp(rebuilt.outDir)).toBe(await fingerprintOf(rebuilt));
  });

  it("removes its own working directory and an abandoned build's", () => {
    expect(listSiblings(rebuilt)).toEqual(['areas', 'data', 'pack']);
  });
});

it('keeps the last good pack when a row is bad', async () => {
  const before = readStamp(directories.outDir);
  addLink(directories, 'Brua,bridge,59.9,ti,59.91,10.71');
  await expect(ensurePack(directories)).rejects.toThrow(/^road-links.csv, line \d+: from_lng "ti"/);
  expect(readStamp(directories.outDir)).toBe(before);
  expect(listSiblings(directories)).toEqual(['areas', 'data', 'pack']);
});

it('never replaces a directory that is not a pack', async () => {
  await expect(ensurePack({ ...directories, outDir: directories.dataDir })).rejects.toThrow(
    'holds other files than a pack',
  );
  expect(existsSync(join(directories.dataDir, 'road-links.csv'))).toBe(true);
});

it('refuses a mistyped areas directory rather than building without streets', async () => {
  await expect(
    ensurePack({ ...directories, areasDir: join(directories.areasDir, '../araes') }),
  ).rejects.toThrow('There is no directory');
});
