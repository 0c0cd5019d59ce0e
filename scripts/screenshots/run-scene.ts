import { join } from 'node:path';
import type { Browser, Page } from '@playwright/test';
import { signInPreview } from '../../apps/mobile/test/preview/sign-in';
import { signInAccount } from '../../apps/mobile/test/support/server-account';
import type { ServerUrls } from '../../apps/mobile/test/support/server-process';
import type { Scene, SceneContext } from './scene';

export type Theme = 'dark' | 'light';

export interface SceneOptions {
  browser: Browser;
  urls: ServerUrls;
  previewUrl: string;
  outputDirectory: string;
  themes: Theme[];
  widths: number[];
}

export interface Screenshot {
  label: string;
  path: string;
}

const ACTION_TIMEOUT_MS = 30_000;
/** Longer than a sheet's or a screen's transition. */
const SETTLE_DURATION_MS = 400;
const MIN_HEIGHT = 568;

/** Below 360 the phone has no notch or home indicator. */
async function emulatePhone(page: Page, width: number): Promise<void> {
  const isSmall = width < 360;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isSmall ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 },
  });
  await page.setViewportSize({ width, height: isSmall ? MIN_HEIGHT : Math.round(width * 2.164) });
}

async function captureScreen(
  page: Page,
  name: string,
  options: SceneOptions,
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  for (const width of options.widths) {
    await emulatePhone(page, width);
    for (const colorScheme of options.themes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const label = `${name}-${colorScheme}-${width}`;
      const path = join(options.outputDirectory, `${label}.png`);
      await page.screenshot({ path });
      screenshots.push({ label, path });
    }
  }
  return screenshots;
}

/** A failed scene sets the exit code and captures the screen where it stopped. */
export async function runScene(scene: Scene, options: SceneOptions): Promise<Screenshot[]> {
  const { browser, urls, previewUrl } = options;
  const account = scene.account === null ? null : await signInAccount(urls, scene.account);
  const page = await browser.newPage({
    deviceScaleFactor: 2,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack ?? error.message}`));

  const screenshots: Screenshot[] = [];
  const context: SceneContext = {
    page,
    urls,
    getAccount() {
      if (account === null) throw new Error(`Scene ${scene.name} is signed out`);
      return account;
    },
    createAccount: (accountOptions) => signInAccount(urls, accountOptions),
    pressButton: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    async capture(name) {
      screenshots.push(...(await captureScreen(page, name, options)));
    },
  };
  try {
    await scene.prepare?.(context);
    await emulatePhone(page, options.widths[0] ?? 0);
    await page.goto(previewUrl);
    if (account !== null) await signInPreview(page, urls, account.email);
    await scene.run(context);
  } catch (error) {
    console.error(`Scene ${scene.name} failed: ${String(error)}`);
    process.exitCode = 1;
    await context.capture(`${scene.name}-failed`);
  }
  await page.close();
  return screenshots;
}
