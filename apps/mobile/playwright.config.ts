import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/preview/chromium';

export default defineConfig({
  testDir: 'test/preview',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: getLaunchOptions(), viewport: { width: 390, height: 844 } },
});
