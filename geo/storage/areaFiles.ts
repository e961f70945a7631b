import { join } from 'node:path';

type AreaFiles = Record<'dir' | 'list' | 'graph', string>;

/** Where a pack keeps the server's part of the areas. Without an extract, there is no `dir`. */
export function areaFiles(packDir: string): AreaFiles {
  const dir = join(packDir, 'server', 'areas');
  return {
    dir,
    list: join(dir, 'areas.json'),
    graph: join(dir, 'graph'),
  };
}
