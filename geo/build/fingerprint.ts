import { createHash } from 'node:crypto';
import {
  createReadStream,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { GEO_DIR, type Directories } from './directories';

const STAMP = 'fingerprint';
/** Paths under geo/ that hold no code that a build runs. */
const NOT_BUILD_CODE = /^(pack.*|data|areas|sources|cli)$|\.test\.ts$/;

/** A hash of everything that a pack is made from: the data, the areas and the code. */
export async function fingerprintOf({ dataDir, areasDir }: Directories): Promise<string> {
  const inputs = [
    { dir: dataDir, files: filesIn(dataDir) },
    { dir: areasDir, files: filesIn(areasDir) },
    { dir: GEO_DIR, files: filesIn(GEO_DIR, NOT_BUILD_CODE).filter(file => file.endsWith('.ts')) },
  ];
  const hash = createHash('sha256');
  for (const { dir, files } of inputs) {
    for (const file of files) {
      hash.update(`\0${file}\0`);
      for await (const chunk of createReadStream(join(dir, file))) hash.update(chunk);
    }
  }
  return hash.digest('hex');
}

/** Undefined when the directory holds no pack. */
export function readStamp(packDir: string): string | undefined {
  const file = join(packDir, STAMP);
  return existsSync(file) ? readFileSync(file, 'utf8') : undefined;
}

export function writeStamp(packDir: string, fingerprint: string): void {
  writeFileSync(join(packDir, STAMP), fingerprint);
}

function filesIn(root: string, leaveOut?: RegExp, directory = ''): string[] {
  if (!existsSync(root)) return [];
  return readdirSync(join(root, directory))
    .filter(name => !name.startsWith('.'))
    .map(name => join(directory, name))
    .filter(path => !leaveOut?.test(path))
    .sort()
    .flatMap(path =>
      statSync(join(root, path)).isDirectory() ? filesIn(root, leaveOut, path) : path,
    );
}
