import {
  copyToRaster,
  createMat,
  cropRotated,
  cv,
  resizeMat,
  sharpenMat,
  withAllocations,
} from '../opencv';
import type { Raster } from '../raster';
import { computeQuantile } from '../statistics';
import type { DetectedLine } from './line-scoring';

const GLYPH_HEIGHT = 30;
const SIDE_MARGIN = 0.6;
const BORDER_WIDTH = 6;

export interface CropOptions {
  /** Stretches condensed type, or narrows wide type. */
  widthScale: number;
  /** A fraction of the line height. */
  verticalMargin: number;
  /** The strength of an unsharp mask, for small type that was enlarged. */
  sharpening: number;
}

function stretchContrast(crop: Raster, isLightText: boolean): Raster {
  const darkest = computeQuantile(crop.pixels, isLightText ? 0.25 : 0.02);
  const lightest = computeQuantile(crop.pixels, isLightText ? 0.98 : 0.75);
  const pixels = crop.pixels.map((value) => {
    const stretched = Math.min(
      255,
      Math.max(0, (255 * (value - darkest)) / (lightest - darkest + 1)),
    );
    return isLightText ? 255 - stretched : stretched;
  });
  return { ...crop, pixels };
}

function addWhiteBorder(crop: Raster): Raster {
  return withAllocations((track) => {
    const bordered = track(new cv.Mat());
    const width = BORDER_WIDTH;
    cv.copyMakeBorder(
      track(createMat(crop)),
      bordered,
      width,
      width,
      width,
      width,
      cv.BORDER_CONSTANT,
      new cv.Scalar(255),
    );
    return copyToRaster(bordered);
  });
}

/** Renders a line deskewed, dark on light and at the glyph height that Tesseract reads best. */
export function cropLine(image: Raster, line: DetectedLine, options: CropOptions): Raster {
  const crop = withAllocations((track) => {
    const width = line.width + 2 * SIDE_MARGIN * line.height;
    const height = line.height * (1 + 2 * options.verticalMargin);
    const deskewed = track(cropRotated(track(createMat(image)), { ...line, width, height }));
    const scale = GLYPH_HEIGHT / line.height;
    const scaled = track(resizeMat(deskewed, width * scale * options.widthScale, height * scale));
    if (options.sharpening > 0) sharpenMat(scaled, GLYPH_HEIGHT / 8, options.sharpening);
    return copyToRaster(scaled);
  });
  return addWhiteBorder(stretchContrast(crop, line.isLightText));
}
