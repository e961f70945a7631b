import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { InputError } from '../inputError';
import { checkTotalSize } from './areas/extracts';
import { fingerprintOf, readStamp, writeStamp } from './fingerprint';
import { DEFAULT_DIRECTORIES, type Directories } from './directories';
import { STEPS } from './steps';

const ABANDONED_AFTER_MS = 6 * 60 * 60 * 1000;

export interface PackOptions extends Partial<Directories> {
  /** Builds even when the pack is up to date. */
  force?: boolean;
  report?(line: string): void;
}

/**
 * Builds the pack unless it is up to date, and returns its directory. The new pack is made beside
 * the old one and takes its place only when whole, so a failure leaves the last good pack.
 */
export async function ensurePack(options: PackOptions = {}): Promise<string> {
  const { force = false, report = () => {} } = options;
  const dataDir = resolve(options.dataDir ?? DEFAULT_DIRECTORIES.dataDir);
  const areasDir = resolve(options.areasDir ?? DEFAULT_DIRECTORIES.areasDir);
  const outDir = resolve(options.outDir ?? DEFAULT_DIRECTORIES.outDir);
  for (const dir of [options.dataDir, options.areasDir]) {
    if (dir && !existsSync(dir)) throw new InputError(`There is no directory ${dir}.`);
  }
  if (existsSync(outDir) && !readStamp(outDir) && readdirSync(outDir).length > 0) {
    throw new InputError(`${outDir} holds other files than a pack. Name a new or empty directory.`);
  }

  // Before the fingerprint, which would read an oversized file to its end.
  checkTotalSize(areasDir);
  const fingerprint = await fingerprintOf({ dataDir, areasDir, outDir });
  const isNeeded = () => force || readStamp(outDir) !== fingerprint;
  if (!isNeeded()) return outDir;

  const workDir = newWorkDir(outDir);
  try {
    const newDir = join(workDir, 'new');
    mkdirSync(newDir);
    for (const step of STEPS) await step({ dataDir, areasDir, outDir: newDir, report });
    writeStamp(newDir, fingerprint);
    // Another process may have built the same pack meanwhile, and be reading it.
    if (isNeeded()) {
      if (existsSync(outDir)) renameSync(outDir, join(workDir, 'old'));
      renameSync(newDir, outDir);
    }
  } finally {
    rmSync(workDir, { recursive: true, force: true });
  }
  return outDir;
}

/** Also clears away what interrupted builds left behind. */
function newWorkDir(outDir: string): string {
  const parent = dirname(outDir);
  const prefix = `${basename(outDir)}-building-`;
  mkdirSync(parent, { recursive: true });
  for (const name of readdirSync(parent).filter(entry => entry.startsWith(prefix))) {
    const started = statSync(join(parent, name), { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (Date.now() - started > ABANDONED_AFTER_MS)
      rmSync(join(parent, name), { recursive: true, force: true });
  }
  return mkdtempSync(join(parent, prefix));
}
