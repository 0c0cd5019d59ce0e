import { standardize } from '../statistics';
import { CROP_ENLARGEMENT } from './bar-pattern';
import { MODULE_COUNT } from './ean13';

export const SAMPLES_PER_MODULE = 4;
/** Sampled on each side of the barcode. */
export const PADDING_MODULE_COUNT = 8;

const MAX_EXTENT_COUNT = 4;
const MIN_MODULE_WIDTH = 0.9 * CROP_ENLARGEMENT;
/** A fraction of the steepest edge near the line's center, which is among the bars. */
const MIN_EDGE_STEEPNESS = 0.15;
const CENTER_RADIUS = 30 * CROP_ENLARGEMENT;
const QUIET_ZONE_MODULE_COUNT = 5;
const DIGIT_MODULE_COUNT = 7;

/** Where a barcode may lie on a scan line. */
interface Extent {
  start: number;
  moduleWidth: number;
}

/** The positions before the line's center at which it turns darker. */
function findLeadingEdges(line: Float32Array): number[] {
  const center = Math.floor(line.length / 2);
  const slopes = line.map(
    (value, index) => (line[index - 2] ?? value) - (line[index + 2] ?? value),
  );
  const minSlope =
    MIN_EDGE_STEEPNESS *
    Math.max(...slopes.subarray(center - CENTER_RADIUS, center + CENTER_RADIUS));
  return [...slopes.subarray(0, center).entries()]
    .filter(([index, slope]) => {
      const isPeak = slope > (slopes[index - 1] ?? 0) && slope >= (slopes[index + 1] ?? 0);
      return isPeak && slope > minSlope;
    })
    .map(([index]) => index);
}

function getBrightness(line: Float32Array, extent: Extent, moduleOffset: number): number {
  const index = Math.round(extent.start + moduleOffset * extent.moduleWidth);
  return line[Math.min(line.length - 1, Math.max(0, index))] ?? 0;
}

/** Above 0 when the quiet zone before the start is brighter than any digit in the first half. */
function scoreStart(line: Float32Array, extent: Extent): number {
  let quietZone = Infinity;
  for (let offset = 1.5; offset < QUIET_ZONE_MODULE_COUNT + 1; offset += 0.5) {
    quietZone = Math.min(quietZone, getBrightness(line, extent, -offset));
  }
  let brightestDigit = 0;
  for (let digitOffset = 0; digitOffset < MODULE_COUNT / 2; digitOffset += 2) {
    let sum = 0;
    for (let offset = 0.5; offset < DIGIT_MODULE_COUNT; offset += 1) {
      sum += getBrightness(line, extent, digitOffset + offset);
    }
    brightestDigit = Math.max(brightestDigit, sum / DIGIT_MODULE_COUNT);
  }
  return 1 - brightestDigit / quietZone;
}

function findExtents(line: Float32Array): Extent[] {
  const reversed = line.toReversed();
  const endMargins = findLeadingEdges(reversed);
  return findLeadingEdges(line)
    .flatMap((start) =>
      endMargins.flatMap((endMargin) => {
        const moduleWidth = (line.length - 1 - endMargin - start) / MODULE_COUNT;
        if (moduleWidth < MIN_MODULE_WIDTH) return [];
        const score = Math.min(
          scoreStart(line, { start, moduleWidth }),
          scoreStart(reversed, { start: endMargin, moduleWidth }),
        );
        return score > 0 ? { start, moduleWidth, score } : [];
      }),
    )
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_EXTENT_COUNT);
}

/** Ink relative to the paper, whose brightness is interpolated between the two quiet zones. */
function sampleInk(line: Float32Array, extent: Extent): number[] {
  const paperAtStart = getBrightness(line, extent, -QUIET_ZONE_MODULE_COUNT / 2);
  const paperAtEnd = getBrightness(line, extent, MODULE_COUNT + QUIET_ZONE_MODULE_COUNT / 2);
  const length = (MODULE_COUNT + 2 * PADDING_MODULE_COUNT) * SAMPLES_PER_MODULE;
  return Array.from({ length }, (_, index) => {
    const offset = (index + 0.5) / SAMPLES_PER_MODULE - PADDING_MODULE_COUNT;
    const paper = paperAtStart + ((paperAtEnd - paperAtStart) * offset) / MODULE_COUNT;
    return 1 - getBrightness(line, extent, offset) / paper;
  });
}

/** For each likely extent and both reading directions, the ink in standard deviations of the bars. */
export function sampleBarcodes(line: Float32Array): Float32Array[] {
  const padding = PADDING_MODULE_COUNT * SAMPLES_PER_MODULE;
  return findExtents(line).flatMap((extent) => {
    const ink = sampleInk(line, extent);
    const samples = standardize(ink, ink.slice(padding, -padding));
    return [samples, samples.toReversed()];
  });
}
