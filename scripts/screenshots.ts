import { mkdir, readdir, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { z } from 'zod';
import { getLaunchOptions } from '../apps/mobile/test/preview/chromium';
import { startServerProcess } from '../apps/mobile/test/support/server-process';
import { writeContactSheets } from './screenshots/contact-sheet';
import { buildPreview, startPreviewServer } from './screenshots/preview-server';
import { runScene, type SceneOptions } from './screenshots/run-scene';
import type { Scene } from './screenshots/scene';

const SCENE_DIRECTORY = join(import.meta.dirname, 'screenshots/scenes');
/** A worker keeps a server and a browser page busy. */
const WORKER_COUNT = Math.ceil(availableParallelism() / 2);

interface CaptureOptions extends Omit<SceneOptions, 'urls' | 'previewUrl'> {
  buildDirectory: string;
}

interface SceneGroup {
  groupName: string;
  scenes: Scene[];
}

/** A filter is a scene file's name, optionally followed by `/` and part of a scene's name. */
async function loadSceneGroups(filters: string[]): Promise<SceneGroup[]> {
  const parsedFilters = filters.map((filter) => filter.split('/'));
  const groupNames = new Set(parsedFilters.map(([groupName = '']) => groupName));
  return Promise.all(
    [...groupNames].map(async (groupName) => {
      const { scenes } = (await import(join(SCENE_DIRECTORY, `${groupName}.ts`))) as SceneGroup;
      const isSelected = ({ name }: Scene): boolean =>
        parsedFilters.some(([group, part = '']) => group === groupName && name.includes(part));
      return { groupName, scenes: scenes.filter(isSelected) };
    }),
  );
}

/** Each group has a server of its own, so its scenes see no data from another group. */
async function captureGroup(
  { groupName, scenes }: SceneGroup,
  { buildDirectory, ...options }: CaptureOptions,
): Promise<void> {
  const outputDirectory = join(options.outputDirectory, groupName);
  await mkdir(outputDirectory, { recursive: true });
  const usesSeedAccount = scenes.some(({ account }) => account?.email);
  // The child process also ends when this one does, after an error.
  const server = await startServerProcess(usesSeedAccount ? ['--seed'] : []);
  const preview = await startPreviewServer(buildDirectory, server.urls.serverUrl);
  const sceneOptions = { ...options, outputDirectory, urls: server.urls, previewUrl: preview.url };
  const screenshots = [];
  for (const scene of scenes) {
    screenshots.push(...(await runScene(scene, sceneOptions)));
  }
  await Promise.all([preview.stop(), server.stop()]);
  for (const width of options.widths) {
    const paths = await writeContactSheets(
      options.browser,
      screenshots.filter((screenshot) => screenshot.width === width),
      `${outputDirectory}-${width}`,
    );
    console.log(paths.join('\n'));
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    widths: { type: 'string', default: '320,390,430' },
    themes: { type: 'string', default: 'dark,light' },
    output: { type: 'string', default: 'screenshots' },
  },
});
const widthSchema = z.int().min(240);
const widths = z.tuple([widthSchema], widthSchema).parse(values.widths.split(',').map(Number));
const themes = z.array(z.enum(['dark', 'light'])).parse(values.themes.split(','));
const allGroupNames = (await readdir(SCENE_DIRECTORY)).map((name) => basename(name, '.ts'));
const filters = positionals.length > 0 ? positionals : allGroupNames;
const remainingGroups = (await loadSceneGroups(filters)).values();

const buildDirectory = await buildPreview();
const browser = await chromium.launch(getLaunchOptions());
const options = { browser, buildDirectory, outputDirectory: values.output, themes, widths };

/** The workers share one iterator, so each group is captured once. */
async function runWorker(): Promise<void> {
  for (const group of remainingGroups) await captureGroup(group, options);
}

await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
await Promise.all([browser.close(), rm(buildDirectory, { recursive: true })]);
