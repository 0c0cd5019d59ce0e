import cv from '@techstark/opencv-js';
import type { Raster } from './raster';
import type { RotatedBox } from './rotated-box';

/** `cv` is a thenable that resolves to itself, so awaiting it directly would never return. */
export const openCvInitialization = new Promise<void>((resolve) => {
  cv.onRuntimeInitialized = resolve;
});

export { cv };

export type Mat = InstanceType<typeof cv.Mat>;
export type TrackAllocation = <Allocation extends { delete: () => void }>(
  allocation: Allocation,
) => Allocation;

/** OpenCV objects live outside the garbage collector; those passed to `track` are freed on return. */
export function withAllocations<Result>(operation: (track: TrackAllocation) => Result): Result {
  const allocations: { delete: () => void }[] = [];
  try {
    return operation((allocation) => {
      allocations.push(allocation);
      return allocation;
    });
  } finally {
    for (const allocation of allocations) allocation.delete();
  }
}

export function createMat({ width, height, channelCount, pixels }: Raster): Mat {
  const mat = new cv.Mat(height, width, channelCount === 1 ? cv.CV_8UC1 : cv.CV_8UC3);
  mat.data.set(pixels);
  return mat;
}

/** `mat` must be continuous, which a region of interest is not. */
export function copyToRaster(mat: Mat): Raster {
  return {
    width: mat.cols,
    height: mat.rows,
    channelCount: mat.channels() === 1 ? 1 : 3,
    pixels: mat.data.slice(),
  };
}

export function resizeMat(source: Mat, width: number, height: number): Mat {
  const resized = new cv.Mat();
  const size = new cv.Size(Math.max(1, Math.round(width)), Math.max(1, Math.round(height)));
  cv.resize(source, resized, size, 0, 0, height < source.rows ? cv.INTER_AREA : cv.INTER_CUBIC);
  return resized;
}

/** An unsharp mask, in place. */
export function sharpenMat(mat: Mat, sigma: number, amount: number): void {
  withAllocations((track) => {
    const blurred = track(new cv.Mat());
    cv.GaussianBlur(mat, blurred, new cv.Size(0, 0), sigma);
    cv.addWeighted(mat, 1 + amount, blurred, -amount, 0, mat);
  });
}

/** Cuts out a rotated rectangle, turns it upright and enlarges it by `scale`. */
export function cropRotated(source: Mat, box: RotatedBox, scale = 1): Mat {
  return withAllocations((track) => {
    const size = new cv.Size(Math.round(box.width * scale), Math.round(box.height * scale));
    const cos = Math.cos(box.angle) / scale;
    const sin = Math.sin(box.angle) / scale;
    const originX = Math.round(box.x - (cos * (size.width - 1) - sin * (size.height - 1)) / 2);
    const originY = Math.round(box.y - (sin * (size.width - 1) + cos * (size.height - 1)) / 2);
    const transform = track(
      cv.matFromArray(2, 3, cv.CV_64F, [cos, -sin, originX, sin, cos, originY]),
    );
    const crop = new cv.Mat();
    cv.warpAffine(
      source,
      crop,
      transform,
      size,
      cv.INTER_CUBIC | cv.WARP_INVERSE_MAP,
      cv.BORDER_REPLICATE,
    );
    return crop;
  });
}
