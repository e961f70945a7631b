import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transform } from 'esbuild';
import { fromRoot } from '../../scripts/root';
import {
  BROWSER_ENTRY,
  BROWSER_METRO_CONFIG,
  createFileCountReporter,
  loadBrowserConfig,
  type ProgressListener,
} from './metro';

interface CachedBundle {
  code: string;
  /** The files that `code` depends on, relative to the checkout. */
  inputs: string[];
  inputHash: string;
}

const CACHE_FILE = fromRoot('.cache/browser/bundle.json');
/** The lock file stands for everything in node_modules. */
const CONFIG_FILES = [
  'package-lock.json',
  'babel.config.js',
  'metro.config.js',
  BROWSER_METRO_CONFIG,
];

/** The browser preview's release bundle. Metro runs only if one of its inputs has changed. */
export async function getReleaseBundle(onProgress?: ProgressListener): Promise<string> {
  if (existsSync(CACHE_FILE)) {
    const cached = JSON.parse(readFileSync(CACHE_FILE, 'utf8')) as CachedBundle;
    if (cached.inputHash === hashFiles(cached.inputs)) return cached.code;
  }
  const bundle = await buildBundle(onProgress);
  // The rename is atomic, so a concurrent test run never reads a partial file.
  const temporaryFile = `${CACHE_FILE}.${process.pid}`;
  mkdirSync(path.dirname(CACHE_FILE), { recursive: true });
  writeFileSync(temporaryFile, JSON.stringify(bundle));
  renameSync(temporaryFile, CACHE_FILE);
  return bundle.code;
}

async function buildBundle(onProgress?: ProgressListener): Promise<CachedBundle> {
  const { runBuild } = await import('metro');
  const config = await loadBrowserConfig(onProgress);
  const inputs = new Set(CONFIG_FILES);
  function recordInput(module: { path: string }): boolean {
    const isProjectFile = path.isAbsolute(module.path) && !module.path.includes('node_modules');
    if (isProjectFile) inputs.add(path.relative(fromRoot(), module.path));
    return true;
  }
  const { code } = await runBuild(
    { ...config, serializer: { ...config.serializer, processModuleFilter: recordInput } },
    {
      entry: `${BROWSER_ENTRY}.tsx`,
      platform: 'web',
      dev: false,
      // As for phones, where Hermes compiles the unminified code.
      minify: false,
      onProgress: createFileCountReporter(onProgress),
    },
  );
  // Indentation and comments are over a third of the source, which every page load decodes and hashes.
  const compacted = await transform(code, {
    minifyWhitespace: true,
    legalComments: 'none',
  });
  return { code: compacted.code, inputs: [...inputs], inputHash: hashFiles([...inputs]) };
}

function hashFiles(files: string[]): string {
  const hash = createHash('sha1');
  for (const file of files) {
    if (existsSync(fromRoot(file))) hash.update(file).update(readFileSync(fromRoot(file)));
  }
  return hash.digest('hex');
}
