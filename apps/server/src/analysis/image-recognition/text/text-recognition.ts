import { detectBrand } from '../label/brand-detection';
import { hasCodeLikeText, selectStyleCode, tallyStyleCodes } from '../label/style-code-voting';
import { openCvInitialization } from '../opencv';
import { decodeGrayscale } from '../raster';
import { detectLines } from './line-detection';
import { createReadingAdder, type ReadLine } from './line-reading';
import { CODE_PASSES, type OcrPass, WORD_PASSES } from './ocr-passes';
import { readInBestDirection } from './reading-direction';
import type { LineReader } from './tesseract';
import { getBestReading, type TextLine } from './text-line';

const WORKING_SIDE_LENGTH = 1600;
const MAX_ENLARGEMENT = 4;
const MAX_LINE_COUNT = 28;
const SETTLED_CONFIDENCE = 85;
const WORD_RETRY_LINE_COUNT = 8;
const CODE_RETRY_LINE_COUNT = 4;
const SIZE_PATTERN = /\b(?:US|UK|EUR?|size) ?\d/i;
/** In pixels of crop width, of which one core reads about 10,000 a second. */
const BUDGETS = { firstPass: 9000, words: 6000, codes: 6000 };

function isUnsettled(line: ReadLine): boolean {
  return getBestReading(line).confidence < SETTLED_CONFIDENCE;
}

/** None once the code is certain. */
function selectCodeLines(lines: readonly ReadLine[], brandName: string | null): ReadLine[] {
  const isCertain = selectStyleCode(tallyStyleCodes(lines, brandName), []) !== null;
  if (isCertain) return [];
  const hasCode = (line: ReadLine): number => Number(tallyStyleCodes([line], brandName).length > 0);
  return lines
    .filter(hasCodeLikeText)
    .sort((left, right) => hasCode(right) - hasCode(left))
    .slice(0, CODE_RETRY_LINE_COUNT);
}

/** With the brand certain, one more pass may still settle a model or a size. */
function selectWordLines(
  lines: readonly ReadLine[],
  pass: OcrPass,
  isBrandCertain: boolean,
): ReadLine[] {
  if (!WORD_PASSES.slice(0, isBrandCertain ? 1 : undefined).includes(pass)) return [];
  return lines.filter(
    (line, index) =>
      isUnsettled(line) &&
      (index < WORD_RETRY_LINE_COUNT || SIZE_PATTERN.test(getBestReading(line).text)),
  );
}

function toTextLine({ x, y, width, height, angle, readings }: ReadLine): TextLine {
  return { x, y, width, height, angle, readings: readings.filter(({ text }) => text !== '') };
}

/** Reads every detected line once, and then again those that the result still depends on. */
export async function recognizeText(
  imageBytes: Uint8Array,
  reader: LineReader,
): Promise<TextLine[]> {
  await openCvInitialization;
  const image = await decodeGrayscale(imageBytes, WORKING_SIDE_LENGTH, MAX_ENLARGEMENT);
  const lines = await readInBestDirection(
    detectLines(image, MAX_LINE_COUNT),
    createReadingAdder(image, reader, BUDGETS.firstPass),
  );

  const addWordReading = createReadingAdder(image, reader, BUDGETS.words);
  for (const pass of WORD_PASSES) {
    for (const line of selectWordLines(lines, pass, detectBrand(lines)?.isCertain ?? false)) {
      lines[lines.indexOf(line)] = await addWordReading(line, pass);
    }
  }
  const addCodeReading = createReadingAdder(image, reader, BUDGETS.codes);
  for (const pass of CODE_PASSES) {
    for (const line of selectCodeLines(lines, detectBrand(lines)?.name ?? null)) {
      lines[lines.indexOf(line)] = await addCodeReading(line, pass);
    }
  }
  return lines.map(toTextLine).filter(({ readings }) => readings.length > 0);
}
