import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { gapM, lineLengthM, toXy } from '../../routing/mesh/plane';
import { openTerrain } from '../../routing/mesh/terrain';
import { isOverland } from '../../routing/mesh/ways';
import { DEFAULT_DIRECTORIES } from '../directories';
import { readBorder } from '../places';
import { drawnWays } from './drawnWays';
import { drivableBodies, linkWays } from './links';
import { weave } from './weave';

const { dataDir, outDir } = DEFAULT_DIRECTORIES;
const { mesh } = openTerrain(outDir);
const terrain = { mesh, network: weave(mesh, []) };
const border = readBorder(dataDir);
const dir = mkdtempSync(join(tmpdir(), 'links-'));
afterAll(() => rmSync(dir, { recursive: true }));

const HEADER = 'name,kind,from_lat,from_lng,to_lat,to_lng';
const FERRY = 'Øybåten,ferry,59.9035,10.7410,59.8955,10.7310';

function read(...lines) {
  writeFileSync(join(dir, 'road-links.csv'), lines.join('\r\n'));
  return linkWays(join(dir, 'road-links.csv'), terrain, border);
}

describe("the operator's road links", () => {
  it('open an island to cars', () => {
    const hovedoya = mesh.bodyOf(mesh.locate(toXy({ lat: 59.8955, lng: 10.731 })).triangle);
    expect(drivableBodies(mesh, read(HEADER))[hovedoya]).toBe(0);
    expect(drivableBodies(mesh, read(HEADER, FERRY))[hovedoya]).toBe(1);
  });

  it('read the same when saved from a Norwegian spreadsheet', () => {
    const saved = read(
      '\uFEFFName;Kind;From lat;From lng;To lat;To lng',
      ';;;;;',
      'Øybåten;Ferry;59,9035;10,741;59,8955;10,731',
      '',
    );
    expect(saved).toEqual(read(HEADER, FERRY));
  });

  it.each([
    ['X,cable car,59.9,10.7,59.91,10.71', 'kind "cable car": must be one of bridge, tunnel'],
    ['X,bridge,59.9,10.7,,10.71', 'to_lat is empty'],
    ['X,bridge,10.74,59.91,59.92,10.74', 'X has an end outside Norway, at 10.74, 59.91'],
    ['X,bridge,59.3,10.58,59.3,10.68', 'X has an end over 1000 m from land, at 59.3, 10.58'],
    ['X,tunnel,59.92,10.74,59.92,10.74', 'X starts and ends at the same point'],
    ['X,bridge,59.92,10.74,60.92,10.94', 'X is 112 km long, and a bridge can be at most 10 km'],
    ['X,ferry,60.19,11.1,60.2,11.15', 'X has no water between its ends'],
    ['X,road,59.912,10.73,59.86,10.66', 'X crosses water'],
  ])('stop at %s', (row, cause) => {
    expect(() => read(HEADER, FERRY, row)).toThrow(`road-links.csv, line 3: ${cause}`);
  });
});

describe('the listed road links', () => {
  const ways = linkWays(join(dataDir, 'road-links.csv'), terrain, border);
  const linesWhere = isWrong => ways.flatMap((way, row) => (isWrong(way) ? [row + 2] : []));

  it('all lead to the mainland', () => {
    const drivable = drivableBodies(mesh, ways);
    expect(linesWhere(({ line }) => !drivable[mesh.bodyOf(line[0].triangle)])).toEqual([]);
  });

  it('have water under every bridge', () => {
    expect(linesWhere(({ kind, line }) => kind === 'bridge' && mesh.sightLine(...line))).toEqual(
      [],
    );
  });

  it('have no ferry that must sail round an island to reach its quay', () => {
    const detours = ({ line }) => lineLengthM(line) > 1.6 * gapM(line[0], line.at(-1));
    expect(linesWhere(way => way.kind === 'ferry' && detours(way))).toEqual([]);
  });

  it('keep every road on land', () => {
    const getsWet = ({ line }) => line.some(spot => mesh.isWet(spot.triangle));
    expect(linesWhere(way => isOverland(way.kind) && getsWet(way))).toEqual([]);
  });

  it('are all in the pack, for the map to draw', () => {
    const drawn = drawnWays(outDir).features.map(way => [
      way.properties.kind,
      way.geometry.coordinates.length,
    ]);
    expect(drawn.slice(0, ways.length)).toEqual(ways.map(way => [way.kind, way.line.length]));
  });
});
