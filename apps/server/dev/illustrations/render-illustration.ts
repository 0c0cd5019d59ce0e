import { readFile } from 'node:fs/promises';
import type { Category } from '@worthrobe/contract';
import sharp from 'sharp';

const IMAGE_SIZE_PX = 800;

/** Hex colors: the main one, the second one and the trim. */
export type IllustrationColors = readonly [string, string, string];

/** A category's illustration as a JPEG on a gradient. Each SVG lists its colors in a comment. */
export async function renderIllustration(
  category: Category,
  colors?: IllustrationColors,
  [gradientStart, gradientEnd]: readonly [string, string] = ['#F1EDE6', '#CFC8BC'],
): Promise<Buffer> {
  const svg = await readFile(new URL(`${category}.svg`, import.meta.url), 'utf8');
  const originalColors: string[] = /<!--.*-->/.exec(svg)?.[0].match(/#\w{6}/g) ?? [];
  const background = `<linearGradient id="backgroundGradient" x2="1" y2="1">
      <stop stop-color="${gradientStart}"/><stop offset="1" stop-color="${gradientEnd}"/>
    </linearGradient><rect width="200" height="200" fill="url(#backgroundGradient)"/>`;
  const illustration = svg
    .replace(/#\w{6}/g, (color) => colors?.[originalColors.indexOf(color)] ?? color)
    .replace(/<!--.*-->/, background)
    .replace('<svg ', `<svg width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" `);
  return sharp(Buffer.from(illustration)).jpeg({ quality: 88 }).toBuffer();
}
