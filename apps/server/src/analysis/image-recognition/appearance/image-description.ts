import sharp from 'sharp';
import type { ColorName } from '../../product-matching';
import {
  createMat,
  cv,
  type Mat,
  openCvInitialization,
  resizeMat,
  withAllocations,
} from '../opencv';
import { renderRaster } from '../raster';
import { type AppearanceDescriptor, computeSignature } from './appearance-descriptor';
import {
  COLOR_SIDE_LENGTH,
  computeColorHistogram,
  findDominantColors,
  weighForeground,
} from './color-features';
import { computeFingerprint, type Fingerprint } from './near-duplicates';
import { computeShapeFeatures, SHAPE_SIDE_LENGTH } from './shape-features';
import { findSubjectRegions, type Region } from './subject-regions';

const MAX_SIDE_LENGTH = 1280;

export interface Subject {
  descriptor: AppearanceDescriptor;
  mirroredDescriptor: AppearanceDescriptor;
  /** The signatures of `descriptor` and of `mirroredDescriptor`. */
  signatures: [string, string];
  fingerprint: Fingerprint;
  colors: ColorName[];
}

export interface ImageDescription {
  whole: Subject;
  /** The main pictures inside a screenshot or a collage, the largest first. */
  pictures: Subject[];
}

function createLabThumbnail(rgb: Mat): Uint8Array {
  return withAllocations((track) => {
    const thumbnail = track(resizeMat(rgb, COLOR_SIDE_LENGTH, COLOR_SIDE_LENGTH));
    cv.cvtColor(thumbnail, thumbnail, cv.COLOR_RGB2Lab);
    return thumbnail.data.slice();
  });
}

function describeRegion(
  rgb: Mat,
  { x, y, width, height }: Region,
  surroundings: Uint8Array,
): Subject {
  return withAllocations((track) => {
    const subject = track(rgb.roi(new cv.Rect(x, y, width, height)));
    const thumbnail = createLabThumbnail(subject);
    const foreground = weighForeground(thumbnail, surroundings);
    const color = computeColorHistogram(foreground);

    const gray = track(new cv.Mat());
    cv.cvtColor(subject, gray, cv.COLOR_RGB2GRAY);
    const square = track(resizeMat(gray, SHAPE_SIDE_LENGTH, SHAPE_SIDE_LENGTH));
    const mirrored = track(new cv.Mat());
    cv.flip(square, mirrored, 1);
    const descriptor = { ...computeShapeFeatures(square.data), color };
    const mirroredDescriptor = { ...computeShapeFeatures(mirrored.data), color };
    return {
      descriptor,
      mirroredDescriptor,
      signatures: [computeSignature(descriptor), computeSignature(mirroredDescriptor)],
      fingerprint: computeFingerprint(gray, thumbnail),
      colors: findDominantColors(foreground),
    };
  });
}

export async function describeImage(imageBytes: Uint8Array): Promise<ImageDescription> {
  const options = { fit: 'inside', withoutEnlargement: true } as const;
  const image = await renderRaster(
    sharp(imageBytes).resize(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH, options),
  );
  await openCvInitialization;

  return withAllocations((track) => {
    const rgb = track(createMat(image));
    const surroundings = createLabThumbnail(rgb);
    const { whole, pictures } = findSubjectRegions(rgb);

    return {
      whole: describeRegion(rgb, whole, surroundings),
      pictures: pictures.map((region) => describeRegion(rgb, region, surroundings)),
    };
  });
}
