import { defineConfig } from '@playwright/test';
import { fromRoot } from '../../scripts/root';
import { launchOptions } from './support/chromium';

/** Acceptance check 11 uses the sweep's measurements, and runs with the other ten. */
const LARGEST_TEXT_SPEC = '**/sweep/largestText.spec.ts';

/** With these, the pages of a pooled context reuse its bytecode. No test runs long enough to gain from a JIT. */
const COMPILE_ONCE_ARGS = [
  '--process-per-site',
  '--js-flags=--no-flush-bytecode --no-script-streaming --no-opt --no-maglev',
];

export default defineConfig({
  testMatch: '**/*.spec.ts',
  projects: [
    // A run empties its output directory, so each project has its own.
    {
      name: 'flows',
      testDir: '..',
      testMatch: ['**/test/e2e/**/*.spec.ts', LARGEST_TEXT_SPEC],
      outputDir: fromRoot('test-results/flows'),
    },
    {
      name: 'sweep',
      testDir: '../sweep',
      testIgnore: LARGEST_TEXT_SPEC,
      outputDir: fromRoot('test-results/sweep'),
    },
  ],
  outputDir: fromRoot('test-results'),
  globalSetup: fromRoot('test/e2e/support/globalSetup.ts'),
  // The tests share the server's clock and its drivers.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(COMPILE_ONCE_ARGS),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
