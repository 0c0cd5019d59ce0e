import { readFileSync } from 'node:fs';
import type { Browser } from '@playwright/test';
import type { Screenshot } from './run-scene';

const COLUMN_COUNT = 6;
const SCREENSHOTS_PER_SHEET = COLUMN_COUNT * 2;

function renderFigure({ label, path }: Screenshot): string {
  const source = `data:image/png;base64,${readFileSync(path, 'base64')} 2x`;
  return `<figure style="margin:0"><figcaption>${label}</figcaption><img srcset="${source}"></figure>`;
}

/** Writes `<pathPrefix>-1.png` and so on, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const paths: string[] = [];
  for (let index = 0; index < screenshots.length; index += SCREENSHOTS_PER_SHEET) {
    const figures = screenshots.slice(index, index + SCREENSHOTS_PER_SHEET).map(renderFigure);
    const columnCount = Math.min(figures.length, COLUMN_COUNT);
    await page.setContent(
      `<main style="display:inline-grid;grid-template-columns:repeat(${columnCount},max-content);
        gap:12px;padding:12px;background:#777;color:#fff;font:16px/24px sans-serif">
        ${figures.join('')}</main>`,
    );
    const path = `${pathPrefix}-${paths.length + 1}.png`;
    await page.locator('main').screenshot({ path });
    paths.push(path);
  }
  await page.close();
  return paths;
}
