import { detectBrand } from '../label/brand-detection';
import { openCvInitialization } from '../opencv';
import { decodeGrayscale } from '../raster';
import { detectLines } from './line-detection';
import { createReadingAdder, type ReadLine } from './line-reading';
import { selectCodeLines, selectWordLines, sortByPriority } from './line-selection';
import { CODE_PASSES, WORD_PASSES } from './ocr-passes';
import { readInBestDirection } from './reading-direction';
import type { LineReader } from './tesseract';
import type { TextLine } from './text-line';

const WORKING_SIDE_LENGTH = 1600;
const MAX_ENLARGEMENT = 4;
const MAX_LINE_COUNT = 32;
/** In pixels of crop width, of which one core reads about 10,000 a second. */
const BUDGETS = { firstPass: 10_000, words: 8000, codes: 6000 };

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
    sortByPriority(detectLines(image, MAX_LINE_COUNT)),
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
