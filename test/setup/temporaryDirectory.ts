import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    /** Removed at the end of the test run. */
    temporaryDirectory: string;
  }
}

export default (project: TestProject) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'fjordvei-tests-'));
  project.provide('temporaryDirectory', directory);
  return () => rmSync(directory, { recursive: true });
};
