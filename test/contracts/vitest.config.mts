import { defineConfig } from 'vitest/config';
import rootConfig from '../../vitest.config.mjs';

// Runs an operator's `*.test.ts` files in this directory. They call a vendor's sandbox, so they are
// no part of `npm test`.
export default defineConfig({
  ...rootConfig,
  test: { include: ['test/contracts/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
