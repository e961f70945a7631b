import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { buildAreas } from '@geo/build/areas';
import { DEFAULT_FOLDERS } from '@geo/build/folders';
import { openGeo } from '@geo/open';
import { linkBasePack } from '../../scripts/basePack';

const root = mkdtempSync(join(tmpdir(), 'areas-'));
afterAll(() => rmSync(root, { recursive: true }));

/** Folders for a build, with these files among the areas. */
export function foldersWith(files: Record<string, Buffer | string>) {
  const dir = mkdtempSync(join(root, 'build-'));
  const areasDir = join(dir, 'areas');
  mkdirSync(areasDir);
  for (const [name, content] of Object.entries(files)) writeFileSync(join(areasDir, name), content);
  return { dataDir: DEFAULT_FOLDERS.dataDir, areasDir, outDir: join(dir, 'pack') };
}

/** Adds extracts to a copy of the base, which is quicker than building a whole pack. */
export function packOf(...extracts: Buffer[]) {
  const folders = foldersWith(
    Object.fromEntries(extracts.map((bytes, index) => [`${index}.osm.pbf`, bytes])),
  );
  linkBasePack(folders.outDir);
  buildAreas({ ...folders, report: () => {} });
  return { geo: openGeo(folders.outDir), packDir: folders.outDir };
}
