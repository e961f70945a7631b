import { ESLint } from 'eslint';
import { expect, it } from 'vitest';
import { fromRoot } from '../../scripts/root';

const eslint = new ESLint({
  cwd: fromRoot(),
  ruleFilter: ({ ruleId }) => /no-restricted-(paths|imports)$/.test(ruleId),
});

async function lintImport(directory: string, source: string): Promise<(string | null)[]> {
  const filePath = fromRoot(directory, 'example.ts');
  const results = await eslint.lintText(`import '${source}';\n`, { filePath });
  return results.flatMap(({ messages }) => messages.map(({ ruleId }) => ruleId));
}

it.each([
  ['src/services', '@/modules/auth'],
  ['src/services', '@/components'],
  ['src/components', '@/modules/ride'],
  ['src/components', '@/map/TripMap'],
  ['src/navigation', '@/modules/ride'],
  ['src/modules/ride', '@/app/App'],
  ['src/modules/ride', '@/phone/location'],
  ['src/phone', '@/app/App'],
  ['src/modules/booking', '@/modules/ride'],
  ['src/modules/ride', '@/modules/driver'],
  ['src/modules/driver', '../ride'],
  ['src/modules/ride', '@/modules/booking/queries'],
  ['src/app', '@/modules/booking/queries'],
  ['src/app', '../../dev/controls'],
  ['src/app', '../../functions/registry'],
  ['functions/core', '../rides'],
  ['functions/firebase', '../payments'],
  ['functions/jobs', '../rentals'],
  ['functions/mail', '../receipts'],
  ['functions/bookings', '../payments'],
  ['functions/receipts', '../accounts'],
  ['functions/rides', '../rentals'],
  ['functions/rides', '../registry'],
  ['functions/rides', '@/services/commands'],
  ['domain/ride', '@geo/device'],
  ['dev', '../test/emulator/forTests'],
])('rejects a file in %s that imports the path %s', async (directory, source) => {
  expect(await lintImport(directory, source)).toEqual(['import-x/no-restricted-paths']);
});

it.each([
  ['src/modules/ride/screens', '../../../theme'],
  ['src/modules/ride/screens', 'firebase/firestore'],
  ['src/components', 'firebase/auth'],
])('rejects a file in %s that imports the name %s', async (directory, source) => {
  expect(await lintImport(directory, source)).toEqual(['@typescript-eslint/no-restricted-imports']);
});

it.each([
  ['src/app', '@/modules/ride'],
  ['src/modules/ride', '@/modules/booking'],
  ['src/modules/booking', './queries'],
  ['src/services', 'firebase/firestore'],
  ['functions/rides', '../payments'],
  ['dev/standIns', '@/app/App'],
  ['test/e2e', '../../dev/controls'],
])('accepts a file in %s that imports %s', async (directory, source) => {
  expect(await lintImport(directory, source)).toEqual([]);
});
