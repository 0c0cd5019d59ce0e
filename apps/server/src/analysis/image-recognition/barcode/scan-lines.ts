import { createMat, cv, type Mat, withAllocations } from '../opencv';
import type { Raster } from '../raster';

const GAMMA = 2.2;

/**
 * Averages upright bars into `lineCount` rows, which removes noise. The values are linear light from
 * 0 to 1, because defocus mixes light and not gray values.
 */
export function averageScanLines(bars: Raster, lineCount: number): Mat {
  return withAllocations((track) => {
    const lines = new cv.Mat();
    track(createMat(bars)).convertTo(lines, cv.CV_32F, 1 / 255);
    cv.pow(lines, GAMMA, lines);
    cv.resize(lines, lines, new cv.Size(bars.width, lineCount), 0, 0, cv.INTER_AREA);
    return lines;
  });
}
