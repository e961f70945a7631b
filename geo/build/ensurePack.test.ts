import {
  appendFileSync,
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openGeo } from '../open';
import { ensurePack } from './ensurePack';
import { fingerprintOf, readStamp, writeStamp } from './fingerprint';
import { DEFAULT_DIRECTORIES } from './directories';

let root;
let directories;

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'pack-'));
  directories = {
    dataDir: join(root, 'data'),
    areasDir: join(root, 'areas'),
    outDir: join(root, 'pack'),
  };
  cpSync(DEFAULT_DIRECTORIES.dataDir, directories.dataDir, { recursive: true });
  mkdirSync(directories.areasDir);
  mkdirSync(directories.outDir);
  writeStamp(directories.outDir, await fingerprintOf(directories));
});
afterEach(() => rmSync(root, { recursive: true }));

const addLink = row => appendFileSync(join(directories.dataDir, 'road-links.csv'), `${row}\n`);

it('builds nothing when a file is touched but the same', async () => {
  utimesSync(join(directories.dataDir, 'road-links.csv'), 1, 1);
  const report = vi.fn();
  expect(await ensurePack({ ...directories, report })).toBe(directories.outDir);
  expect(report).not.toHaveBeenCalled();
});

it('counts a new area as a change', async () => {
  writeFileSync(join(directories.areasDir, 'town.osm.pbf'), 'bytes');
  expect(await fingerprintOf(directories)).not.toBe(readStamp(directories.outDir));
});

it('builds again when a list changes', { timeout: 180_000 }, async () => {
  const abandoned = join(root, 'pack-building-abcdef');
  mkdirSync(abandoned);
  utimesSync(abandoned, 1, 1);
  addLink('Øybåten,ferry,59.9035,10.7410,59.8955,10.7310');

  const geo = openGeo(await ensurePack(directories));
  const toHovedoya = geo.road({ lat: 59.912, lng: 10.746 }, { lat: 59.8955, lng: 10.732 });
  expect(toHovedoya.durationS).toBeGreaterThan(15 * 60);
  expect(readStamp(directories.outDir)).toBe(await fingerprintOf(directories));
  expect(readdirSync(root).sort()).toEqual(['areas', 'data', 'pack']);
});

it('keeps the last good pack when a row is bad', async () => {
  const before = readStamp(directories.outDir);
  addLink('Brua,bridge,59.9,ti,59.91,10.71');
  await expect(ensurePack(directories)).rejects.toThrow(/^road-links.csv, line \d+: from_lng "ti"/);
  expect(readStamp(directories.outDir)).toBe(before);
  expect(readdirSync(root).sort()).toEqual(['areas', 'data', 'pack']);
});

it('never replaces a directory that is not a pack', async () => {
  await expect(ensurePack({ ...directories, outDir: directories.dataDir })).rejects.toThrow(
    'holds other files than a pack',
  );
  expect(existsSync(join(directories.dataDir, 'road-links.csv'))).toBe(true);
});

it('refuses a mistyped areas directory rather than building without streets', async () => {
  await expect(ensurePack({ ...directories, areasDir: join(root, 'araes') })).rejects.toThrow(
    'There is no directory',
  );
});
