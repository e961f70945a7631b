import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inject } from 'vitest';
import { buildAreas } from '@geo/build/areas';
import { DEFAULT_DIRECTORIES } from '@geo/build/directories';
import { openGeo } from '@geo/open';
import { linkBasePack } from '../../scripts/basePack';

/** Directories for a build, with these files among the areas. */
export function createDirectories(files: Record<string, Buffer | string>) {
  const dir = mkdtempSync(join(inject('temporaryDirectory'), 'build-'));
  const areasDir = join(dir, 'areas');
  mkdirSync(areasDir);
  for (const [name, content] of Object.entries(files)) writeFileSync(join(areasDir, name), content);
  return { dataDir: DEFAULT_DIRECTORIES.dataDir, areasDir, outDir: join(dir, 'pack') };
}

/** Adds extracts to a copy of the base, which is quicker than building a whole pack. */
export function packOf(...extracts: Buffer[]) {
  const directories = createDirectories(
    Object.fromEntries(extracts.map((bytes, index) => [`${index}.osm.pbf`, bytes])),
  );
  linkBasePack(directories.outDir);
  buildAreas({ ...directories, report: () => {} });
  return { geo: openGeo(directories.outDir), packDir: directories.outDir };
}
