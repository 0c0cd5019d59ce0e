import { createMat, cv, withAllocations } from '../opencv';
import type { Raster } from '../raster';
import { chainGlyphs } from './glyph-chaining';
import { detectGlyphs } from './glyph-detection';
import { getAngleAt, toImagePoint, toLineOffset } from './line-box';
import { type DetectedLine, scoreChain } from './line-scoring';

const MIN_SCORE = 1.3;
const MAX_COVERAGE = 0.7;
/** Fractions of a line's width at which its coverage is tested. */
const PROBE_OFFSETS = [-0.45, -0.35, -0.25, -0.15, -0.05, 0.05, 0.15, 0.25, 0.35, 0.45];
const MAX_HEIGHT_RATIO = 1.7;
const DOMINANT_SCORE_RATIO = 1.5;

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

/** The fraction of `candidate` that lies on `lines`: along them, or across them when `isCrossing`. */
function measureCoverage(
  candidate: DetectedLine,
  lines: readonly DetectedLine[],
  isCrossing: boolean,
): number {
  const coveredProbes = PROBE_OFFSETS.filter((fraction) => {
    const offset = fraction * candidate.width;
    const point = toImagePoint(candidate, offset, 0);
    return lines.some((line) => {
      const { along, across } = toLineOffset(line, point);
      const isParallel =
        Math.abs(Math.sin(getAngleAt(candidate, offset) - getAngleAt(line, along))) < 0.3;
      const maxAcross = isCrossing
        ? line.height * 0.7
        : Math.max(line.height, candidate.height) * 0.45;
      return (
        isParallel !== isCrossing &&
        Math.abs(along) < line.width / 2 &&
        Math.abs(across) < maxAcross
      );
    });
  });
  return coveredProbes.length / PROBE_OFFSETS.length;
}

/** True for a line that was found already, and for a column of letters across better lines. */
function isRedundant(candidate: DetectedLine, lines: readonly DetectedLine[]): boolean {
  const { height, score, isLightText } = candidate;
  const samePolarity = lines.filter((line) => line.isLightText === isLightText);
  const isDuplicate = samePolarity.some(
    (line) =>
      Math.max(height / line.height, line.height / height) < MAX_HEIGHT_RATIO &&
      measureCoverage(candidate, [line], false) > MAX_COVERAGE,
  );
  const dominant = samePolarity.filter((line) => line.score > score * DOMINANT_SCORE_RATIO);
  return isDuplicate || measureCoverage(candidate, dominant, true) >= 0.5;
}

/** Finds lines of text at any angle and in both polarities, the most text-like first. */
export function detectLines(image: Raster, maxLineCount: number): DetectedLine[] {
  const candidates = detectAtEveryThreshold(image).sort((left, right) => right.score - left.score);
  const lines: DetectedLine[] = [];
  for (const candidate of candidates) {
    if (lines.length === maxLineCount || candidate.score < MIN_SCORE) break;
    if (!isRedundant(candidate, lines)) lines.push(candidate);
  }
  return lines;
}
