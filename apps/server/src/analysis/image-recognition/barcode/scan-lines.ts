import { createMat, cv, type Mat, withAllocations } from '../opencv';
import type { Raster } from '../raster';

const GAMMA = 2.2;
const LIGHT_BY_GRAY_VALUE = Array.from({ length: 256 }, (_, value) => (value / 255) ** GAMMA);

/**
 * Averages upright bars into `lineCount` rows, which removes noise. The values are linear light from
 * 0 to 1, because defocus mixes light and not gray values.
 */
export function averageScanLines(bars: Raster, lineCount: number): Mat {
  return withAllocations((track) => {
    const lines = new cv.Mat();
    const lookupTable = track(cv.matFromArray(1, 256, cv.CV_32F, LIGHT_BY_GRAY_VALUE));
    cv.LUT(track(createMat(bars)), lookupTable, lines);
    cv.resize(lines, lines, new cv.Size(bars.width, lineCount), 0, 0, cv.INTER_AREA);
    return lines;
  });
}
