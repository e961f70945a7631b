import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    projects: [
      { test: { name: 'unit', include: ['{domain,geo,functions,src,dev,scripts}/**/*.test.ts'] } },
    ],
  },
});
