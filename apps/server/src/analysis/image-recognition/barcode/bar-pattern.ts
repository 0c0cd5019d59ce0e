import { copyToRaster, createMat, cropRotated, cv, resizeMat, withAllocations } from '../opencv';
import type { Raster } from '../raster';

const SEARCH_SIDE_LENGTH = 512;
const WINDOW_SIDE_LENGTH = 51;
const HALF_WEIGHT_GRADIENT = 4;
const MIN_COHERENCE = 0.5;
const CROP_WIDTH = 800;
const CROP_HEIGHT = 140;
/** Edges between pixels decide a thin bar's width, so a crop is sampled more finely than its source. */
export const CROP_ENLARGEMENT = 3;

/** A point among parallel edges, as fractions of the image's size, and the direction across them. */
interface BarPattern {
  x: number;
  y: number;
  angle: number;
}

/** Each gradient as a vector of at most unit length at twice its angle, so both edges of a bar add up. */
function computeDoubledGradients({ width, height, pixels }: Raster): Float32Array {
  const vectors = new Float32Array(pixels.length * 2);
  for (let row = 1; row < height - 1; row += 1) {
    for (let index = row * width + 1; index < (row + 1) * width - 1; index += 1) {
      const x = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
      const y = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
      const energy = x * x + y * y + HALF_WEIGHT_GRADIENT ** 2;
      vectors[2 * index] = (x * x - y * y) / energy;
      vectors[2 * index + 1] = (2 * x * y) / energy;
    }
  }
  return vectors;
}

function findBarPattern(image: Raster): BarPattern | null {
  const { width, height } = image;
  return withAllocations((track) => {
    const field = track(new cv.Mat(height, width, cv.CV_32FC2));
    field.data32F.set(computeDoubledGradients(image));
    const window = new cv.Size(WINDOW_SIDE_LENGTH, WINDOW_SIDE_LENGTH);
    cv.blur(field, field, window, new cv.Point(-1, -1), cv.BORDER_CONSTANT);

    const vectors = field.data32F;
    let pattern: BarPattern | null = null;
    let maxCoherence = MIN_COHERENCE;
    for (let index = 0; index < width * height; index += 1) {
      const x = vectors[2 * index] ?? 0;
      const y = vectors[2 * index + 1] ?? 0;
      const coherence = Math.sqrt(x * x + y * y);
      if (coherence <= maxCoherence) continue;
      maxCoherence = coherence;
      pattern = {
        x: (index % width) / width,
        y: Math.floor(index / width) / height,
        angle: Math.atan2(y, x) / 2,
      };
    }
    return pattern;
  });
}

function cropAround(image: Raster, { x, y, angle }: BarPattern): Raster {
  // The pattern's point can lie at either end of the barcode.
  const width = Math.min(CROP_WIDTH, 2 * Math.max(image.width, image.height));
  const box = { x: x * image.width, y: y * image.height, width, height: CROP_HEIGHT, angle };
  return withAllocations((track) =>
    copyToRaster(track(cropRotated(track(createMat(image)), box, CROP_ENLARGEMENT))),
  );
}

/**
 * The area around the densest parallel edges, with its bars upright. A large photo gives two crops,
 * for a barcode that fills it and for a small one.
 */
export function cropBarPattern(image: Raster): Raster[] {
  const scale = Math.min(1, SEARCH_SIDE_LENGTH / Math.max(image.width, image.height));
  const reduced = withAllocations((track) =>
    copyToRaster(
      track(resizeMat(track(createMat(image)), image.width * scale, image.height * scale)),
    ),
  );
  const pattern = findBarPattern(reduced);
  if (pattern === null) return [];
  return (scale < 1 ? [reduced, image] : [image]).map((source) => cropAround(source, pattern));
}
