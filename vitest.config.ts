import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/test/**/*.test.ts'], isolate: false } },
      'apps/server/vitest.config.ts',
    ],
  },
});
