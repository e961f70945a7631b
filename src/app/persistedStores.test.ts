import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

function readSource(file) {
  return readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
}

test('every persisted store is imported by the module that opens them', () => {
  const storeNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => /^modules.*(?<!\.test)\.tsx?$/.test(file))
    .flatMap(file => [...readSource(file).matchAll(/export const (\w+) = createPersistedStore/g)])
    .map(([, name]) => name);
  const identifiers = readSource('app/persistedStores.ts').match(/\w+/g);

  expect(storeNames).toContain('useBookings');
  expect(identifiers).toEqual(expect.arrayContaining(storeNames));
});
