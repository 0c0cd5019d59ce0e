import { copyToRaster, createMat, cropRotated, cv, resizeMat, withAllocations } from './opencv';
import type { Raster } from './raster';

const SEARCH_SIDE_LENGTH = 512;
const WINDOW_SIDE_LENGTH = 35;
const HALF_WEIGHT_GRADIENT = 8;
const MIN_COHERENCE = 0.5;
const MIN_CROP_WIDTH = 720;
const MIN_CROP_HEIGHT = 400;
const CROP_ASPECT_RATIO = 3;
const QUARTER_TURN = Math.PI / 2;
const MAX_UNCORRECTED_TILT = 0.15;

/** Each gradient as a vector of at most unit length at twice its angle, so both edges of a bar add up. */
function computeDoubledGradients({ width, pixels }: Raster): Float32Array {
  const vectors = new Float32Array(pixels.length * 2);
  for (let index = width; index < pixels.length - width; index += 1) {
    const x = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
    const y = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
    const energy = x * x + y * y + HALF_WEIGHT_GRADIENT ** 2;
    vectors[2 * index] = (x * x - y * y) / energy;
    vectors[2 * index + 1] = (2 * x * y) / energy;
  }
  return vectors;
}

/** The area around the densest parallel edges with its bars upright, or null when there is none. */
export function cropBarPattern(image: Raster): Raster | null {
  return withAllocations((track) => {
    const source = track(createMat(image));
    const longerSide = Math.max(image.width, image.height);
    const scale = Math.min(1, SEARCH_SIDE_LENGTH / longerSide);
    const small = copyToRaster(track(resizeMat(source, image.width * scale, image.height * scale)));

    const field = track(new cv.Mat(small.height, small.width, cv.CV_32FC2));
    field.data32F.set(computeDoubledGradients(small));
    cv.blur(field, field, new cv.Size(WINDOW_SIDE_LENGTH, WINDOW_SIDE_LENGTH));

    const vectors = field.data32F;
    let peak = { index: 0, coherence: 0, angle: 0 };
    for (let index = 0; index < small.pixels.length; index += 1) {
      const x = vectors[2 * index] ?? 0;
      const y = vectors[2 * index + 1] ?? 0;
      const coherence = Math.sqrt(x * x + y * y);
      if (coherence > peak.coherence) peak = { index, coherence, angle: Math.atan2(y, x) / 2 };
    }
    if (peak.coherence < MIN_COHERENCE) return null;

    // The peak can lie at either end of the barcode.
    const width = Math.min(longerSide * 1.5, Math.max(MIN_CROP_WIDTH, longerSide * 0.6));
    const squareAngle = Math.round(peak.angle / QUARTER_TURN) * QUARTER_TURN;
    const box = {
      x: (peak.index % small.width) / scale,
      y: Math.floor(peak.index / small.width) / scale,
      width,
      height: Math.max(MIN_CROP_HEIGHT, width / CROP_ASPECT_RATIO),
      // Resampling blurs thin bars, and ZXing reads a slight tilt as it is.
      angle: Math.abs(peak.angle - squareAngle) < MAX_UNCORRECTED_TILT ? squareAngle : peak.angle,
    };
    return copyToRaster(track(cropRotated(source, box)));
  });
}
