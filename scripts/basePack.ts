import { mkdirSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { areaFiles } from '@geo/storage/areaFiles';
import { DEFAULT_DIRECTORIES } from '@geo/build/directories';

/** Makes `packDir` the server's part of the built pack, without the operator's areas. */
export function linkBasePack(packDir: string): void {
  const built = DEFAULT_DIRECTORIES.outDir;
  mkdirSync(path.join(packDir, 'server'), { recursive: true });
  for (const name of readdirSync(path.join(built, 'server'))) {
    const part = path.join(built, 'server', name);
    if (part !== areaFiles(built).dir) symlinkSync(part, path.join(packDir, 'server', name));
  }
}
