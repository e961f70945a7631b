import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { applyClosures } from './closures';

const directory = mkdtempSync(join(tmpdir(), 'closures-'));
afterAll(() => rmSync(directory, { recursive: true }));

const WAYS = ['Fv63 Valldal–Trollstigen', 'E6 Otta–Dombås'].map(name => ({
  name,
  kind: 'road',
  line: [],
}));

function applyRows(...rows: string[]) {
  const file = join(directory, 'seasonal-roads.csv');
  writeFileSync(file, ['name,closed', ...rows].join('\n'));
  return applyClosures(file, WAYS);
}

it('closes the named link alone, whatever its case and dash', () => {
  const ways = applyRows('fv63 valldal - trollstigen,Jan-Feb');
  expect(ways.map(({ closedSeason }) => closedSeason)).toEqual([
    '1'.repeat(60).padEnd(366, '0'),
    undefined,
  ]);
});

it.each([
  [['Trollstigen,Nov-May'], 'line 2: Trollstigen is not in road-links.csv'],
  [['E6 Otta–Dombås,01.11-31.05'], 'must be months or dates'],
  [['E6 Otta–Dombås,Jan', 'E6 Otta–Dombås,Feb'], 'line 3: E6 Otta–Dombås is listed twice'],
])('refuses the rows %j', (rows, message) => {
  expect(() => applyRows(...rows)).toThrow(message);
});
