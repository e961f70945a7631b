import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build, context } from 'esbuild';
import rootManifest from '../../package.json';
import { linkBasePack } from '../basePack';
import { fromRoot } from '../root';
import { esbuildOptions, FUNCTIONS_MANIFEST } from './esbuildOptions';

/** Builds the dev entry for the emulator. When watching, it returns the function that stops. */
export async function buildDevFunctions(
  outDir: string,
  { watch, withoutAreas }: { watch?: boolean; withoutAreas?: boolean },
): Promise<(() => Promise<void>) | undefined> {
  const manifest = { ...FUNCTIONS_MANIFEST, dependencies: rootManifest.dependencies };
  mkdirSync(outDir, { recursive: true });
  writeFileSync(path.join(outDir, 'package.json'), JSON.stringify(manifest));
  symlinkSync(fromRoot('node_modules'), path.join(outDir, 'node_modules'));
  if (withoutAreas) linkBasePack(path.join(outDir, 'pack'));
  else symlinkSync(fromRoot('geo/pack'), path.join(outDir, 'pack'));

  const options = esbuildOptions('dev/functions/index.ts', outDir);
  await build(options);
  if (!watch) return undefined;
  const watcher = await context(options);
  await watcher.watch();
  return () => watcher.dispose();
}
