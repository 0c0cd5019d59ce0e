import type { Raster } from '../raster';
import { clampToUnit, computeMean, computeQuantile, computeSum } from '../statistics';
import { measureExtent } from './glyph-chaining';
import type { Glyph } from './glyph-detection';
import { getBoxPixel, type RotatedBox } from '../rotated-box';

const MIN_LINE_HEIGHT = 8;
const MIN_ASPECT_RATIO = 1.8;
const MIN_COMPLEXITY = 0.2;

export interface DetectedLine extends RotatedBox {
  isLightText: boolean;
  score: number;
}

/** The principal axis of the glyph centers, from -90° to 90°. */
function fitAngle(chain: readonly Glyph[]): number {
  const meanX = computeMean(chain.map(({ x }) => x));
  const meanY = computeMean(chain.map(({ y }) => y));
  const covariance = computeSum(chain.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const spread = computeSum(chain.map(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2));
  return Math.atan2(2 * covariance, spread) / 2;
}

/** Gray values along the line, `across` line heights below its center. */
function sampleRow(image: Raster, box: RotatedBox, across: number): number[] {
  const step = Math.max(box.height / 8, box.width / 96);
  const values: number[] = [];
  for (let along = -box.width / 2; along <= box.width / 2; along += step) {
    values.push(getBoxPixel(image, box, along, across * box.height));
  }
  return values;
}

function measureVariation(values: readonly number[]): number {
  return computeMean(values.map((value, index) => Math.abs(value - (values[index - 1] ?? value))));
}

/** Returns the chain's box with a score for how text-like it is, or null when it cannot be text. */
export function scoreChain(
  chain: readonly Glyph[],
  image: Raster,
  isLightText: boolean,
): DetectedLine | null {
  const complexity = computeMean(chain.map((glyph) => glyph.complexity));
  if (complexity < MIN_COMPLEXITY) return null;

  const angle = fitAngle(chain);
  const extents = chain.map((glyph) => measureExtent(glyph, angle));
  const start = Math.min(...extents.map((extent) => extent.start));
  const end = Math.max(...extents.map((extent) => extent.end));
  const top = computeQuantile(
    extents.map((extent) => extent.top),
    0.2,
  );
  const bottom = computeQuantile(
    extents.map((extent) => extent.bottom),
    0.7,
  );
  const width = end - start + 1;
  const height = bottom - top + 1;
  if (height < MIN_LINE_HEIGHT || width < height * MIN_ASPECT_RATIO) return null;

  const along = (start + end) / 2;
  const across = (top + bottom) / 2;
  const x = along * Math.cos(angle) - across * Math.sin(angle);
  const y = along * Math.sin(angle) + across * Math.cos(angle);
  const box = { x, y, width, height, angle };

  const innerRows = [-0.25, 0, 0.25].map((offset) => sampleRow(image, box, offset));
  const marginRows = [-0.68, 0.68].map((offset) => sampleRow(image, box, offset));
  const innerVariation = computeMean(innerRows.map(measureVariation));
  const marginVariation = computeMean(marginRows.map(measureVariation));
  const marginNoise = clampToUnit(marginVariation / (innerVariation + 1));
  const inkContrast =
    (computeMean(innerRows.flat()) - computeMean(marginRows.flat())) * (isLightText ? 1 : -1);
  if (inkContrast <= 0) return null;
  const misalignment = computeMean(
    extents.map(
      (extent) => (Math.abs(extent.top - top) + Math.abs(extent.bottom - bottom)) / height,
    ),
  );

  const score =
    Math.log(1 + Math.min(width / height, 12)) *
    Math.log(1 + Math.min(chain.length, 12)) *
    Math.min(complexity, 0.55) *
    (1.05 - marginNoise) *
    Math.log(1 + inkContrast) *
    Math.exp(-3 * misalignment);
  return { ...box, isLightText, score };
}
