import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { InputError } from '../inputError';
import { fingerprintOf, readStamp, writeStamp } from './fingerprint';
import { DEFAULT_FOLDERS, type Folders } from './folders';
import { STEPS } from './steps';

export interface PackOptions extends Partial<Folders> {
  /** Builds even when the pack is up to date. */
  force?: boolean;
  report?(line: string): void;
}

/**
 * Builds the pack unless it is up to date, and returns its folder. The new pack is made beside
 * the old one and takes its place only when whole, so a failure leaves the last good pack.
 */
export async function ensurePack(options: PackOptions = {}): Promise<string> {
  const { force = false, report = () => {} } = options;
  const dataDir = resolve(options.dataDir ?? DEFAULT_FOLDERS.dataDir);
  const areasDir = resolve(options.areasDir ?? DEFAULT_FOLDERS.areasDir);
  const outDir = resolve(options.outDir ?? DEFAULT_FOLDERS.outDir);
  for (const dir of [options.dataDir, options.areasDir]) {
    if (dir && !existsSync(dir)) throw new InputError(`There is no folder ${dir}.`);
  }
  if (existsSync(outDir) && !readStamp(outDir) && readdirSync(outDir).length > 0) {
    throw new InputError(`${outDir} holds other files than a pack. Name a new or empty folder.`);
  }

  const fingerprint = await fingerprintOf({ dataDir, areasDir, outDir });
  const isNeeded = () => force || readStamp(outDir) !== fingerprint;
  if (!isNeeded()) return outDir;

  mkdirSync(dirname(outDir), { recursive: true });
  const workDir = mkdtempSync(`${outDir}-`);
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
