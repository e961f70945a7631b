import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { fromRoot } from '../root';

/** Cloud Functions picks its runtime, nodejs24, from `engines`. */
export const FUNCTIONS_MANIFEST = {
  name: 'fjordvei-functions',
  private: true,
  main: 'index.js',
  engines: { node: '24' },
};

/** The project's own code becomes one file. Packages stay outside it and are installed. */
export function esbuildOptions(entry: string, outDir: string): BuildOptions {
  return {
    absWorkingDir: fromRoot(),
    entryPoints: [entry],
    outfile: path.join(outDir, FUNCTIONS_MANIFEST.main),
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
  };
}
