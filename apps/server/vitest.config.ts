import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    name: 'server',
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file has its own database and dependencies, so files can share loaded modules.
    isolate: false,
    // Worker threads load TypeScript source.
    execArgv: ['--require', 'tsx/cjs'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
