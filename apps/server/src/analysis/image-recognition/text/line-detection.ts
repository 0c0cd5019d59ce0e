import { createMat, cv, withAllocations } from '../opencv';
import type { Raster } from '../raster';
import { chainGlyphs } from './glyph-chaining';
import { detectGlyphs } from './glyph-detection';
import { measureCoverage } from '../rotated-box';
import { type DetectedLine, scoreChain } from './line-scoring';

const MIN_SCORE = 1.3;
const MAX_COVERAGE = 0.7;

/** The radius of the local mean, and the differences from it that count as ink. */
const THRESHOLDS = [
  { radius: 10, levels: [6, 18] },
  { radius: 32, levels: [10, 28, 55] },
];

function detectAtEveryThreshold(image: Raster): DetectedLine[] {
  return withAllocations((track) => {
    const gray = track(createMat(image));
    const mean = track(new cv.Mat());
    const difference = track(new cv.Mat());
    const binary = track(new cv.Mat());
    const lines: DetectedLine[] = [];

    for (const { radius, levels } of THRESHOLDS) {
      cv.blur(gray, mean, new cv.Size(2 * radius + 1, 2 * radius + 1));
      for (const isLightText of [false, true]) {
        cv.subtract(isLightText ? gray : mean, isLightText ? mean : gray, difference);
        for (const level of levels) {
          cv.threshold(difference, binary, level, 255, cv.THRESH_BINARY);
          const chains = chainGlyphs(detectGlyphs(binary));
          lines.push(...chains.flatMap((chain) => scoreChain(chain, image, isLightText) ?? []));
        }
      }
    }
    return lines;
  });
}

/** Finds lines of text at any angle and in both polarities, the most text-like first. */
export function detectLines(image: Raster, maxLineCount: number): DetectedLine[] {
  const candidates = detectAtEveryThreshold(image).sort((left, right) => right.score - left.score);
  const lines: DetectedLine[] = [];
  for (const candidate of candidates) {
    if (lines.length === maxLineCount || candidate.score < MIN_SCORE) break;
    const isCovered = lines.some(
      (line) =>
        line.isLightText === candidate.isLightText &&
        measureCoverage(candidate, line) > MAX_COVERAGE,
    );
    if (!isCovered) lines.push(candidate);
  }
  return lines;
}
