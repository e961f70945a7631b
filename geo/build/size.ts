import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { BuildContext } from '../types';

export const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

export function bytesIn(dir: string): number {
  return readdirSync(dir, { recursive: true, encoding: 'utf8' })
    .map(name => statSync(join(dir, name)))
    .reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);
}

export function reportSize({ outDir, report }: BuildContext): void {
  const sizeOf = (part: string) => megabytes(bytesIn(join(outDir, part)));
  report(`Pack: ${sizeOf('app')} in the app, ${sizeOf('server')} with the functions`);
}
