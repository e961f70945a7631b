import { mkdirSync, mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { choosePackMemory } from './instanceMemory';
import { areaFiles } from './storage/areaFiles';

it.each([
  [30, '1GiB'],
  [250, '2GiB'],
])('gives a pack with %i MB of areas %s', (megabytes, expected) => {
  const packDir = mkdtempSync(join(tmpdir(), 'memory-'));
  onTestFinished(() => rmSync(packDir, { recursive: true }));
  const file = join(areaFiles(packDir).graph, 'array');
  mkdirSync(areaFiles(packDir).graph, { recursive: true });
  writeFileSync(file, '');
  truncateSync(file, megabytes * 1e6);
  expect(choosePackMemory(packDir)).toBe(expected);
});

it('gives a pack without areas 1GiB', () => {
  expect(choosePackMemory(join(tmpdir(), 'no-such-pack'))).toBe('1GiB');
});
