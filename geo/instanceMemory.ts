import { existsSync } from 'node:fs';
import { areaFiles } from './storage/areaFiles';
import { measureDirectoryBytes } from './storage/directorySize';

/** A loaded pack takes about twice its size on disk, and the rest of an instance serves requests. */
const MAX_SMALL_AREAS_BYTES = 120e6;

/** The memory for a Cloud Function that opens the pack in `packDir`. Reads only file sizes. */
export function choosePackMemory(packDir: string): '1GiB' | '2GiB' {
  const { dir } = areaFiles(packDir);
  return existsSync(dir) && measureDirectoryBytes(dir) > MAX_SMALL_AREAS_BYTES ? '2GiB' : '1GiB';
}
