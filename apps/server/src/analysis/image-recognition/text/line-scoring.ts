import type { Raster } from '../raster';
import { clampToUnit, computeMean, computeQuantile } from '../statistics';
import { fitCurvedAxis, fitStraightAxis } from './axis-fitting';
import { type Extent, measureExtent } from './glyph-chaining';
import type { Glyph } from './glyph-detection';
import {
  getAngleAt,
  getBoxPixel,
  type LineAxis,
  type LineBox,
  moveAxis,
  toLineOffset,
} from './line-box';

const MIN_LINE_HEIGHT = 8;
const MIN_ASPECT_RATIO = 1.8;
/** A word whose letters touch is one glyph. */
const MIN_COUNTED_GLYPH_COUNT = 2;
const MIN_COMPLEXITY = 0.2;
/** An arc also fits the ascenders and descenders of a straight line, so it must fit clearly better. */
const CURVED_SCORE_FACTOR = 0.85;

export interface DetectedLine extends LineBox {
  isLightText: boolean;
  score: number;
}

function measureExtentOnAxis(glyph: Glyph, axis: LineAxis): Extent {
  const { along, across } = toLineOffset(axis, glyph);
  const { start, end, top, bottom } = measureExtent(glyph, getAngleAt(axis, along), glyph);
  return { start: along + start, end: along + end, top: across + top, bottom: across + bottom };
}

/** Gray values along the line, `across` line heights below its center. */
function sampleRow(image: Raster, box: LineBox, across: number): number[] {
  const step = Math.max(box.height / 8, box.width / 96);
  const values: number[] = [];
  for (let along = -box.width / 2; along <= box.width / 2; along += step) {
    values.push(getBoxPixel(image, box, along, across * box.height));
  }
  return values;
}

function measureComplexity(chain: readonly Glyph[]): number {
  return computeMean(chain.map((glyph) => glyph.complexity));
}

function measureVariation(values: readonly number[]): number {
  return computeMean(values.map((value, index) => Math.abs(value - (values[index - 1] ?? value))));
}

function scoreOnAxis(
  chain: readonly Glyph[],
  axis: LineAxis,
  image: Raster,
  isLightText: boolean,
): DetectedLine | null {
  const extents = chain.map((glyph) => measureExtentOnAxis(glyph, axis));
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

  const box = { ...moveAxis(axis, (start + end) / 2, (top + bottom) / 2), width, height };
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
    Math.log(1 + Math.min(Math.max(chain.length, MIN_COUNTED_GLYPH_COUNT), 12)) *
    Math.min(measureComplexity(chain), 0.55) *
    (1.05 - marginNoise) *
    Math.log(1 + inkContrast) *
    Math.exp(-3 * misalignment);
  return { ...box, isLightText, score };
}

/** Returns the chain's box with a score for how text-like it is, or null when it cannot be text. */
export function scoreChain(
  chain: readonly Glyph[],
  image: Raster,
  isLightText: boolean,
): DetectedLine | null {
  if (measureComplexity(chain) < MIN_COMPLEXITY) return null;
  const straight = scoreOnAxis(chain, fitStraightAxis(chain), image, isLightText);
  const curvedAxis = fitCurvedAxis(chain);
  const curved = curvedAxis && scoreOnAxis(chain, curvedAxis, image, isLightText);
  const curvedScore = (curved?.score ?? 0) * CURVED_SCORE_FACTOR;
  return curved && curvedScore > (straight?.score ?? 0)
    ? { ...curved, score: curvedScore }
    : straight;
}
