import { defineConfig } from '@playwright/test';
import testConfig from '../e2e/playwright.config';

export default defineConfig({
  ...testConfig,
  timeout: 0,
  projects: [{ testMatch: 'screenshots.ts' }],
});
