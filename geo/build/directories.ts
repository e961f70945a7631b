import { join } from 'node:path';

export interface Directories {
  dataDir: string;
  areasDir: string;
  outDir: string;
}

export const GEO_DIR = join(__dirname, '..');

export const DEFAULT_DIRECTORIES: Directories = {
  dataDir: join(GEO_DIR, 'data'),
  areasDir: join(GEO_DIR, 'areas'),
  outDir: join(GEO_DIR, 'pack'),
};
