import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { generateEmail } from '../support/server-account';
import { startServerProcess } from '../support/server-process';
import { signInPreview } from './sign-in';

test('the preview starts and signs in to a new closet', async ({ page }) => {
  const server = await startServerProcess();
  process.env.SERVER_URL = server.urls.serverUrl;
  const { createServer } = await import('vite');
  const preview = await createServer({
    configFile: join(__dirname, '../../dev/preview/vite.config.mjs'),
    server: { port: 0 },
  });
  page.on('pageerror', (error) => {
    throw error;
  });
  try {
    await preview.listen();
    await page.goto(preview.resolvedUrls?.local[0] ?? '');
    await signInPreview(page, server.urls, generateEmail());

    await expect(page.getByText('Add your first piece')).toBeVisible();
  } finally {
    await Promise.all([preview.close(), server.stop()]);
  }
});
