import { copyToRaster, cv, withAllocations } from '../opencv';
import type { Raster } from '../raster';
import { CROP_ENLARGEMENT } from './bar-pattern';
import { averageScanLines } from './scan-lines';

const SCAN_LINE_COUNT = 28;
/** Wider than the widest bar, so that each window holds both ink and paper. */
const CONTRAST_WINDOW_WIDTH = 61 * CROP_ENLARGEMENT;
/** A fraction of the paper's brightness. It keeps noise in the quiet zone from becoming bars. */
const MIN_CONTRAST = 0.05;
/** Ink spreads on some labels and is thin on others. */
const INK_THRESHOLDS = [0.3, 0.4, 0.5, 0.6, 0.7];

/** Unsharp masks across the bars; `sigma` is in pixels of the photo. */
const SHARPENINGS = [0.8, 1.2, 1.7, 2.3].flatMap((sigma) =>
  [1.5, 5].map((amount) => ({ sigma, amount })),
);

/** Black-and-white scan lines across upright bars, one image for each sharpening and ink threshold. */
export function binarizeBars(bars: Raster): Raster[] {
  return withAllocations((track) => {
    const lines = track(averageScanLines(bars, SCAN_LINE_COUNT));
    const window = track(cv.Mat.ones(1, CONTRAST_WINDOW_WIDTH, cv.CV_8U));
    const paper = track(new cv.Mat());
    const contrast = track(new cv.Mat());
    cv.dilate(lines, paper, window);
    cv.erode(lines, contrast, window);
    cv.addWeighted(paper, 1 + MIN_CONTRAST, contrast, -1, 0, contrast);

    const ink = track(new cv.Mat());
    const binary = track(new cv.Mat());
    return SHARPENINGS.flatMap(({ sigma, amount }) => {
      cv.GaussianBlur(lines, ink, new cv.Size(0, 1), sigma * CROP_ENLARGEMENT);
      cv.addWeighted(lines, 1 + amount, ink, -amount, 0, ink);
      cv.subtract(paper, ink, ink);
      cv.divide(ink, contrast, ink);
      return INK_THRESHOLDS.map((threshold) => {
        cv.threshold(ink, binary, threshold, 255, cv.THRESH_BINARY_INV);
        binary.convertTo(binary, cv.CV_8U);
        return copyToRaster(binary);
      });
    });
  });
}
