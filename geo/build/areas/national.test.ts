import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { linkBasePack } from '../../../scripts/basePack';
import { createDirectories } from '../../../test/osm/pack';
import { encodePbf } from '../../../test/osm/pbf';
import { Sketch } from '../../../test/osm/sketch';
import { gridTown } from '../../../test/osm/town';
import { contains } from '../../mapPack';
import { openGeo } from '../../open';
import { measureDirectoryBytes } from '../../storage/directorySize';
import { readJson } from '../../storage/jsonFiles';
import { buildAreas, checkAreas } from '.';
import { MAX_UNFILTERED_BYTES } from './osmium';

const ORIGINS = {
  oslo: { lat: 59.94, lng: 10.75 },
  // In both Oslo's square and Lillestrøm's.
  lorenskog: { lat: 59.93, lng: 10.955 },
  trondheim: { lat: 63.41, lng: 10.42 },
  roros: { lat: 62.575, lng: 11.385 },
  longyearbyen: { lat: 78.22, lng: 15.63 },
  charlottenberg: { lat: 59.88, lng: 12.35 },
};
const towns = Object.fromEntries(
  Object.entries(ORIGINS).map(([name, origin]) => [name, gridTown(144, 1814, origin)]),
);
const hasOsmium = !spawnSync('osmium', ['--version']).error;

function encodeCountry(...extraSketches) {
  const elements = [...Object.values(towns), ...extraSketches].flatMap(town => town.elements());
  return encodePbf(
    ['node', 'way', 'relation'].flatMap(type => elements.filter(one => one.type === type)),
  );
}

/** Nodes that nothing uses, with enough incompressible text to make the file need osmium. */
function drawPadding() {
  const map = new Sketch();
  for (let index = 0; index < MAX_UNFILTERED_BYTES / 700; index++) {
    map.node([index, 0], { note: randomBytes(750).toString('base64') });
  }
  return map;
}

function prepareBuild(extract, dataFiles = {}) {
  const directories = createDirectories({ 'norway-latest.osm.pbf': extract });
  const dataDir = join(directories.areasDir, '../data');
  cpSync(directories.dataDir, dataDir, { recursive: true });
  for (const [name, text] of Object.entries(dataFiles)) writeFileSync(join(dataDir, name), text);
  return { ...directories, dataDir, report: vi.fn() };
}

function buildPack(extract, dataFiles?) {
  const context = prepareBuild(extract, dataFiles);
  const { outDir } = context;
  linkBasePack(outDir);
  buildAreas(context);
  const manifest = readJson(join(outDir, 'app/map.json'));
  const measureTiles = name => {
    const directory = join(outDir, 'app/tiles', name);
    return existsSync(directory) ? measureDirectoryBytes(directory) : 0;
  };
  return {
    outDir,
    manifest,
    geo: openGeo(outDir),
    log: context.report.mock.calls.join('\n'),
    bytes: { streets: measureTiles('streets'), roads: measureTiles('roads') },
    townsWithStreets: Object.keys(ORIGINS).filter(name =>
      manifest.areas.some(({ bounds }) => contains(bounds, ORIGINS[name])),
    ),
  };
}

const country = encodeCountry();
const pack = buildPack(country);
const buildWithBudget = bytes =>
  buildPack(country, { 'map-budget.json': JSON.stringify({ budgetMb: bytes / 1e6 }) });

describe('the national file', () => {
  it('gives street tiles to the listed towns, and roads to the rest', () => {
    expect(pack.townsWithStreets).toEqual(['oslo', 'lorenskog', 'trondheim']);
    expect(pack.manifest.hasCountryRoads).toBe(true);
    const rorosTile = '11/1088/564.pbf';
    expect(existsSync(join(pack.outDir, 'app/tiles/roads', rorosTile))).toBe(true);
    expect(existsSync(join(pack.outDir, 'app/tiles/streets', rorosTile))).toBe(false);
  });

  it('gives addresses and routes to a town that is not listed', () => {
    const [address] = pack.geo.search('Sfogata 5, Røros');
    expect(address).toMatchObject({ label: 'Sfogata 5', municipality: 'Røros' });
    expect(pack.geo.road(ORIGINS.roros, address).estimated).toBe(false);
  });

  it('leaves out Svalbard and Sweden', () => {
    expect(pack.log).toContain('Search: 576 addresses');
    for (const town of [towns.longyearbyen, towns.charlottenberg]) {
      expect(
        pack.geo.road(town.at([0, 0]), town.at([800, 0]), { underWay: true })?.estimated,
      ).not.toBe(false);
    }
  });

  it('reports what each part adds, and leaves no work files', () => {
    expect(pack.log).toMatch(/Roads: .* MB to the functions.*Search: .* MB to the functions/s);
    expect(pack.log).toMatch(
      /Streets of Oslo, Trondheim, Lillestrøm: .*local roads: .* MB to the app/s,
    );
    expect(readdirSync(pack.outDir)).toEqual(['app', 'server']);
  });

  it.each([
    ['name;municipality;radius_km\nRØROS;;2,5', ['roros']],
    ['name,municipality,radius_km', []],
  ])("follows the operator's list %j", (list, expected) => {
    expect(buildPack(country, { 'street-towns.csv': list }).townsWithStreets).toEqual(expected);
  });
});

describe('a budget that is too small', () => {
  it('costs the lesser roads first', () => {
    const budgetBytes = pack.bytes.streets + pack.bytes.roads - 1;
    const { bytes, log } = buildWithBudget(budgetBytes);
    expect(bytes.streets).toBe(pack.bytes.streets);
    expect(bytes.streets + bytes.roads).toBeLessThanOrEqual(budgetBytes);
    expect(log).toMatch(/road names: .* over the budget and left out/);
  });

  it('then costs the last towns of the list', () => {
    const budgetBytes = pack.bytes.streets - 1000;
    const { bytes, log, townsWithStreets } = buildWithBudget(budgetBytes);
    expect(townsWithStreets).toEqual(['oslo', 'lorenskog']);
    expect(bytes.streets + bytes.roads).toBeLessThanOrEqual(budgetBytes);
    expect(log).toContain('Over the budget, and left out: Trondheim, Lillestrøm');
  });
});

it.each([
  [
    'street-towns.csv',
    'name,municipality,radius_km\nOslo,,\nBregen,,',
    'line 3: Bregen is not a known place',
  ],
  [
    'street-towns.csv',
    'name,municipality,radius_km\nStockholm,,',
    'Stockholm is not a known place in Norway',
  ],
  ['street-towns.csv', 'name,municipality,radius_km\nStraumen,,', 'Give its municipality'],
  ['street-towns.csv', 'name,municipality,radius_km\nOslo,,5000', 'must be from 0.5 to 30'],
  ['map-budget.json', '{ "budgetMb": "100 MB" }', 'map-budget.json must read'],
  ['map-budget.json', '100 MB', 'map-budget.json must read'],
])('refuses %s with %j before it builds', (name, text, message) => {
  expect(() => checkAreas(prepareBuild(country, { [name]: text }))).toThrow(message);
});

describe('a large national file', () => {
  const large = encodeCountry(drawPadding());

  it('is refused at once when osmium is missing', () => {
    vi.stubEnv('PATH', '/nonexistent');
    onTestFinished(() => void vi.unstubAllEnvs());
    expect(() => checkAreas(prepareBuild(large))).toThrow('norway-latest.osm.pbf needs osmium');
  });

  it.skipIf(!hasOsmium)('gives the same pack through osmium', { timeout: 60_000 }, () => {
    const filtered = buildPack(large);
    const listTotals = ({ log }) => log.match(/^ {2}(Roads|Search): .*/gm);
    expect(listTotals(filtered)).toEqual(listTotals(pack));
    expect(filtered.manifest).toEqual(pack.manifest);
    expect(filtered.bytes).toEqual(pack.bytes);
  });
});
