import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The total size of the files in `directory` and below it. */
export function measureDirectoryBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(name => statSync(join(directory, name)))
    .reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);
}
