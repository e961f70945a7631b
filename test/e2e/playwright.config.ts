import { defineConfig } from '@playwright/test';
import { fromRoot } from '../../scripts/root';
import { launchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  projects: [
    // `npm test` runs the two at the same time, and a run empties its output directory.
    { name: 'flows', testDir: '.', outputDir: fromRoot('test-results/flows') },
    { name: 'sweep', testDir: '../sweep', outputDir: fromRoot('test-results/sweep') },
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
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
