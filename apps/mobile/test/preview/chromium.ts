import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath = String(process.env.PATH)
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find((path) => existsSync(path));
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
  };
}
