import { join } from 'node:path';
import { measureDirectoryBytes } from '../storage/directorySize';
import type { BuildContext } from '../types';

export const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

export function reportSize({ outDir, report }: BuildContext): void {
  const sizeOf = (part: string) => megabytes(measureDirectoryBytes(join(outDir, part)));
  report(`Pack: ${sizeOf('app')} in the app, ${sizeOf('server')} with the functions`);
}
