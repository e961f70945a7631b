import path from 'node:path';
import { defineConfig } from 'vitest/config';

// The same aliases as `paths` in tsconfig.base.json.
const alias = {
  '@': path.join(import.meta.dirname, 'src'),
  '@domain': path.join(import.meta.dirname, 'domain'),
  '@geo': path.join(import.meta.dirname, 'geo'),
};

const unitTimeouts = { testTimeout: 60_000, hookTimeout: 120_000 };
// Without isolation, each worker imports the Firebase SDK once.
const againstEmulator = { isolate: false, testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: { alias },
  test: {
    teardownTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            '{functions,src,dev,scripts,bench}/**/*.test.ts',
            'test/e2e/*.test.ts',
            'test/{lint,native}/*.test.ts',
          ],
          globalSetup: ['test/setup/pack.ts'],
          ...unitTimeouts,
        },
      },
      {
        extends: true,
        test: {
          name: 'unit-pure',
          include: ['{domain,geo}/**/*.test.ts'],
          globalSetup: ['test/setup/pack.ts', 'test/setup/temporaryDirectory.ts'],
          // These modules keep no state, so each worker imports them once.
          isolate: false,
          ...unitTimeouts,
        },
      },
      {
        extends: true,
        test: {
          name: 'rules',
          include: ['test/rules/**/*.test.ts'],
          globalSetup: ['test/setup/rules.ts'],
          // These files share one emulator project and clear it.
          fileParallelism: false,
          ...againstEmulator,
        },
      },
      {
        extends: true,
        // These tests start and stop the emulators themselves.
        test: { name: 'emulator', include: ['test/emulator/*.test.ts'], testTimeout: 180_000 },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/{server,simulation}/**/*.test.ts'],
          globalSetup: [
            'test/setup/pack.ts',
            'test/setup/temporaryDirectory.ts',
            'test/setup/server.ts',
          ],
          // Each test has its own emulator project.
          maxWorkers: 2,
          sequence: { groupOrder: 1 },
          ...againstEmulator,
        },
      },
    ],
  },
});
