import { join } from 'node:path';
import type { Browser, Page } from '@playwright/test';
import { signInPreview } from '../../apps/mobile/test/preview/sign-in';
import { signInAccount } from '../../apps/mobile/test/support/server-account';
import type { ServerUrls } from '../../apps/mobile/test/support/server-process';
import { emulateDevice, type SetDeviceWidth } from './devices';
import type { Scene, SceneContext } from './scene';

export type Theme = 'dark' | 'light';

export interface SceneOptions {
  browser: Browser;
  urls: ServerUrls;
  previewUrl: string;
  outputDirectory: string;
  themes: Theme[];
  widths: [number, ...number[]];
}

export interface Screenshot {
  label: string;
  path: string;
  width: number;
}

const ACTION_TIMEOUT_MS = 30_000;
/** Longer than a sheet's or a screen's transition. */
const TRANSITION_WAIT_MS = 400;
/** Long enough for layout callbacks and the renders that they cause. */
const LAYOUT_WAIT_MS = 150;

/** Ends at the first width, at which the scene continues. */
async function captureScreen(
  page: Page,
  setDeviceWidth: SetDeviceWidth,
  name: string,
  options: SceneOptions,
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  await page.waitForTimeout(TRANSITION_WAIT_MS);
  for (const width of options.widths) {
    await setDeviceWidth(width);
    for (const colorScheme of options.themes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_WAIT_MS);
      const label = `${name}-${colorScheme}-${width}`;
      const path = join(options.outputDirectory, `${label}.png`);
      await page.screenshot({ path });
      screenshots.push({ label, path, width });
    }
  }
  await setDeviceWidth(options.widths[0]);
  await page.waitForTimeout(LAYOUT_WAIT_MS);
  return screenshots;
}

/** A failed scene sets the exit code and captures the screen where it stopped. */
export async function runScene(scene: Scene, options: SceneOptions): Promise<Screenshot[]> {
  const { browser, urls, previewUrl } = options;
  const account = scene.account === null ? null : await signInAccount(urls, scene.account);
  const page = await browser.newPage({
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack ?? error.message}`));

  const setDeviceWidth = await emulateDevice(page);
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
      screenshots.push(...(await captureScreen(page, setDeviceWidth, name, options)));
    },
    async saveSharedFile(buttonName, fileName) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        context.pressButton(buttonName),
      ]);
      await download.saveAs(join(options.outputDirectory, fileName));
    },
  };
  try {
    await scene.prepare?.(context);
    await setDeviceWidth(options.widths[0]);
    await page.goto(scene.deviceFault ? `${previewUrl}?fault=${scene.deviceFault}` : previewUrl);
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
