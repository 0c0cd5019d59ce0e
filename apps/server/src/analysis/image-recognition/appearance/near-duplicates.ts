import { createMat, cv, type Mat, resizeMat, withAllocations } from '../opencv';
import { computeQuantile } from '../statistics';
import { COLOR_SIDE_LENGTH, computeDeltaE, getLabColor } from './color-features';

const KEYPOINT_SIDE_LENGTH = 320;
const KEYPOINT_BORDER = 16;
const MAX_KEYPOINT_COUNT = 300;
const DESCRIPTOR_SIZE_BYTES = 32;
const MAX_HAMMING_DISTANCE = 64;
const MAX_REPROJECTION_ERROR = 0.01;
const MIN_INLIER_COUNT = 15;
const MIN_OVERLAP = 0.45;
/** The second limit catches a small part in another color, such as a logo. */
const COLOR_LIMITS = [
  { quantile: 0.9, maxDeltaE: 8 },
  { quantile: 0.97, maxDeltaE: 16 },
];
const IDENTITY_TRANSFORM: AffineTransform = [1, 0, 0, 0, 1, 0];
const COMPARISON_BLUR_SIGMA = 0.8;

/** What is needed to verify that two images are copies of one picture. */
export interface Fingerprint {
  /** Alternating x and y of the ORB keypoints, as fractions of the width and the height. */
  points: Float32Array;
  descriptors: Uint8Array;
  /** A square Lab thumbnail of COLOR_SIDE_LENGTH. */
  thumbnail: Uint8Array;
}

/** The rows of a 2 by 3 matrix. */
type AffineTransform = [number, number, number, number, number, number];

export function computeFingerprint(gray: Mat, thumbnail: Uint8Array): Fingerprint {
  return withAllocations((track) => {
    const scale = KEYPOINT_SIDE_LENGTH / Math.max(gray.cols, gray.rows);
    const scaled = track(resizeMat(gray, gray.cols * scale, gray.rows * scale));
    const { cols: width, rows: height } = scaled;
    // A white product on white has too little contrast for corners, and ORB skips the borders.
    cv.normalize(scaled, scaled, 0, 255, cv.NORM_MINMAX);
    const padded = track(new cv.Mat());
    const border = KEYPOINT_BORDER;
    cv.copyMakeBorder(scaled, padded, border, border, border, border, cv.BORDER_REPLICATE);

    const orb = track(new cv.ORB(MAX_KEYPOINT_COUNT));
    const keypoints = track(new cv.KeyPointVector());
    const descriptors = track(new cv.Mat());
    orb.detectAndCompute(padded, track(new cv.Mat()), keypoints, descriptors);

    const points = Array.from(
      { length: keypoints.size() },
      (_, index) => keypoints.get(index).pt,
    ).flatMap(({ x, y }) => [(x - border + 0.5) / width, (y - border + 0.5) / height]);
    return { points: Float32Array.from(points), descriptors: descriptors.data.slice(), thumbnail };
  });
}

/** The transform from reference to query coordinates that enough keypoints agree on. */
function estimateTransform(query: Fingerprint, reference: Fingerprint): AffineTransform | null {
  if (Math.min(query.points.length, reference.points.length) < 2 * MIN_INLIER_COUNT) return null;
  return withAllocations((track) => {
    const toMat = ({ descriptors }: Fingerprint): Mat =>
      track(
        createMat({
          width: DESCRIPTOR_SIZE_BYTES,
          height: descriptors.length / DESCRIPTOR_SIZE_BYTES,
          channelCount: 1,
          pixels: descriptors,
        }),
      );
    const matchVector = track(new cv.DMatchVector());
    track(new cv.BFMatcher(cv.NORM_HAMMING, true)).match(
      toMat(query),
      toMat(reference),
      matchVector,
    );
    const matches = Array.from({ length: matchVector.size() }, (_, index) =>
      matchVector.get(index),
    ).filter(({ distance }) => distance <= MAX_HAMMING_DISTANCE);
    if (matches.length < MIN_INLIER_COUNT) return null;

    const toPointMat = ({ points }: Fingerprint, indexes: number[]): Mat =>
      track(
        cv.matFromArray(
          indexes.length,
          1,
          cv.CV_32FC2,
          indexes.flatMap((index) => [...points.subarray(2 * index, 2 * index + 2)]),
        ),
      );
    const inliers = track(new cv.Mat());
    const transform = track(
      cv.estimateAffine2D(
        toPointMat(
          reference,
          matches.map(({ trainIdx }) => trainIdx),
        ),
        toPointMat(
          query,
          matches.map(({ queryIdx }) => queryIdx),
        ),
        inliers,
        cv.RANSAC,
        MAX_REPROJECTION_ERROR,
      ),
    );
    if (transform.empty() || cv.countNonZero(inliers) < MIN_INLIER_COUNT) return null;
    return [...transform.data64F] as AffineTransform;
  });
}

/** ΔE at each thumbnail pixel that both images cover, or null when they overlap too little. */
function measureColorDifferences(
  query: Fingerprint,
  reference: Fingerprint,
  transform: AffineTransform,
): number[] | null {
  const [xx, xy, xOffset, yx, yy, yOffset] = transform;
  const side = COLOR_SIDE_LENGTH;
  const toPixelOffset = (offset: number, first: number, second: number): number =>
    offset * side + (first + second - 1) / 2;
  const pixelTransform = [
    xx,
    xy,
    toPixelOffset(xOffset, xx, xy),
    yx,
    yy,
    toPixelOffset(yOffset, yx, yy),
  ];

  return withAllocations((track) => {
    const toMat = (pixels: Uint8Array): Mat =>
      track(createMat({ width: side, height: side, channelCount: 3, pixels }));
    const size = new cv.Size(side, side);
    const matrix = track(cv.matFromArray(2, 3, cv.CV_64F, pixelTransform));
    const [aligned, mask, expected] = [
      track(new cv.Mat()),
      track(new cv.Mat()),
      toMat(reference.thumbnail),
    ];
    cv.warpAffine(
      toMat(query.thumbnail),
      aligned,
      matrix,
      size,
      cv.INTER_LINEAR | cv.WARP_INVERSE_MAP,
      cv.BORDER_REPLICATE,
    );
    cv.warpAffine(
      track(cv.Mat.ones(side, side, cv.CV_8UC1)),
      mask,
      matrix,
      size,
      cv.INTER_NEAREST | cv.WARP_INVERSE_MAP,
    );
    for (const mat of [aligned, expected])
      cv.GaussianBlur(mat, mat, new cv.Size(0, 0), COMPARISON_BLUR_SIGMA);

    const [alignedPixels, expectedPixels] = [aligned.data, expected.data];
    const differences = [...mask.data].flatMap((isCovered, index) =>
      isCovered
        ? computeDeltaE(getLabColor(alignedPixels, index), getLabColor(expectedPixels, index))
        : [],
    );
    const referenceOverlap = differences.length / side ** 2;
    const queryOverlap = referenceOverlap * Math.abs(xx * yy - xy * yx);
    return Math.min(referenceOverlap, queryOverlap) >= MIN_OVERLAP ? differences : null;
  });
}

/** Keypoints alone also match another colorway in the same pose, so the aligned colors must agree. */
export function isNearDuplicate(query: Fingerprint, reference: Fingerprint): boolean {
  const transform = estimateTransform(query, reference);
  if (transform === null) return false;
  // Keypoints that cluster in one part give an imprecise transform, even for an uncropped copy.
  return [transform, IDENTITY_TRANSFORM].some((alignment) => {
    const differences = measureColorDifferences(query, reference, alignment);
    return (
      differences !== null &&
      COLOR_LIMITS.every(
        ({ quantile, maxDeltaE }) => computeQuantile(differences, quantile) < maxDeltaE,
      )
    );
  });
}
