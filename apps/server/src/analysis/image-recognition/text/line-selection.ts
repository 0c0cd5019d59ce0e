// Decides which lines are worth OCR time.
import { distance } from 'fastest-levenshtein';
import { hasCodeLikeText, selectStyleCode, tallyStyleCodes } from '../label/style-code-voting';
import type { ReadLine } from './line-reading';
import type { DetectedLine } from './line-scoring';
import { type OcrPass, WORD_PASSES } from './ocr-passes';
import { getBestReading } from './text-line';

const SETTLED_CONFIDENCE = 85;
const WORD_RETRY_LINE_COUNT = 12;
const CODE_RETRY_LINE_COUNT = 4;
/** OCR time grows with this ratio of width to height, and names and codes are short. */
const MAX_PREFERRED_ASPECT_RATIO = 11;
const SIZE_PATTERN = /\b(?:US|UK|EUR?|size) ?\d/i;

function isUnsettled(line: ReadLine): boolean {
  return getBestReading(line).confidence < SETTLED_CONFIDENCE;
}

function getPriority({ score, width, height }: DetectedLine): number {
  return score * Math.min(1, (MAX_PREFERRED_ASPECT_RATIO * height) / width) ** 0.7;
}

export function sortByPriority(lines: readonly DetectedLine[]): DetectedLine[] {
  return lines.toSorted((left, right) => getPriority(right) - getPriority(left));
}

/** A texture reads as different characters in every pass, and text as nearly the same ones. */
function isTexture({ readings }: ReadLine): boolean {
  const texts = readings.map(({ text }) => text.toUpperCase().replace(/[^A-Z\d]/g, ''));
  const isSimilar = (left: string, right: string): boolean =>
    left.length > 2 && distance(left, right) <= Math.max(left.length, right.length) / 2;
  return (
    texts.length > 2 &&
    !texts.some((text, index) => texts.slice(0, index).some((other) => isSimilar(text, other)))
  );
}

/** None once the code is certain. */
export function selectCodeLines(lines: readonly ReadLine[], brandName: string | null): ReadLine[] {
  const isCertain = selectStyleCode(tallyStyleCodes(lines, brandName), []) !== null;
  if (isCertain) return [];
  const hasCode = (line: ReadLine): number => Number(tallyStyleCodes([line], brandName).length > 0);
  return lines
    .filter(hasCodeLikeText)
    .sort((left, right) => hasCode(right) - hasCode(left))
    .slice(0, CODE_RETRY_LINE_COUNT);
}

/** With the brand certain, one more pass may still settle a model or a size. */
export function selectWordLines(
  lines: readonly ReadLine[],
  pass: OcrPass,
  isBrandCertain: boolean,
): ReadLine[] {
  if (!WORD_PASSES.slice(0, isBrandCertain ? 1 : undefined).includes(pass)) return [];
  return lines.filter(
    (line, index) =>
      isUnsettled(line) &&
      (pass.isFlipped || !isTexture(line)) &&
      (index < WORD_RETRY_LINE_COUNT || SIZE_PATTERN.test(getBestReading(line).text)),
  );
}
