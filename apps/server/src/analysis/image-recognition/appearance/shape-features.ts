import type { AppearanceDescriptor } from './appearance-descriptor';
import { addInterpolated, incrementBin, normalizeHistogram, subtractMean } from './histograms';

/** The side length of the square grayscale image that these functions take. */
export const SHAPE_SIDE_LENGTH = 96;

const CELL_COUNT = 8;
const DIRECTION_COUNT = 8;
const NO_DIRECTION = DIRECTION_COUNT;
const NOISE_LEVEL = 2;
const MIN_EDGE_MAGNITUDE = 10;
const MIN_PATTERN_DIFFERENCE = 3;
const PAIR_DISTANCE = 3;
const STRIDE = SHAPE_SIDE_LENGTH;
const PAIR_OFFSETS = [1, STRIDE, STRIDE + 1, STRIDE - 1].map((offset) => offset * PAIR_DISTANCE);
const NEIGHBOR_OFFSETS = [-STRIDE - 1, -STRIDE, -STRIDE + 1, 1, STRIDE + 1, STRIDE, STRIDE - 1, -1];

interface Gradient {
  magnitude: number;
  /** From 0 to 1 over a half turn, because a light and a dark product have the same shape. */
  direction: number;
}

function listInnerIndexes(margin: number): number[] {
  const length = SHAPE_SIDE_LENGTH - 2 * margin;
  return Array.from(
    { length: length * length },
    (_, index) => (Math.floor(index / length) + margin) * STRIDE + (index % length) + margin,
  );
}

const INNER_INDEXES = listInnerIndexes(1);
const PAIR_INDEXES = listInnerIndexes(PAIR_DISTANCE);

function getGradient(gray: Uint8Array, index: number): Gradient {
  const x = (gray[index + 1] ?? 0) - (gray[index - 1] ?? 0);
  const y = (gray[index + STRIDE] ?? 0) - (gray[index - STRIDE] ?? 0);
  return { magnitude: Math.sqrt(x * x + y * y), direction: (Math.atan2(y, x) / Math.PI + 2) % 1 };
}

function computeGradientHistogram(gray: Uint8Array): Float32Array {
  const histogram = new Float32Array(CELL_COUNT * CELL_COUNT * DIRECTION_COUNT);
  const binCounts = [CELL_COUNT, CELL_COUNT, DIRECTION_COUNT] as const;
  const toCell = (coordinate: number): number => ((coordinate + 0.5) / STRIDE) * CELL_COUNT - 0.5;

  for (const index of INNER_INDEXES) {
    const { magnitude, direction } = getGradient(gray, index);
    if (magnitude <= NOISE_LEVEL) continue;
    const weight = Math.sqrt(magnitude - NOISE_LEVEL);
    const [row, column, bin] = [
      toCell(Math.floor(index / STRIDE)),
      toCell(index % STRIDE),
      direction * DIRECTION_COUNT,
    ];
    addInterpolated(histogram, binCounts, [row, column, bin], weight);
    // Directions wrap around, so the last bin borders on the first.
    if (bin > DIRECTION_COUNT - 1)
      addInterpolated(histogram, binCounts, [row, column, bin - DIRECTION_COUNT], weight);
  }
  return histogram;
}

function computeDirectionPairHistogram(gray: Uint8Array): Float32Array {
  const directions = new Uint8Array(gray.length).fill(NO_DIRECTION);
  for (const index of INNER_INDEXES) {
    const { magnitude, direction } = getGradient(gray, index);
    if (magnitude > MIN_EDGE_MAGNITUDE)
      directions[index] = Math.round(direction * DIRECTION_COUNT) % DIRECTION_COUNT;
  }

  const valueCount = DIRECTION_COUNT + 1;
  const histogram = new Float32Array(PAIR_OFFSETS.length * valueCount * valueCount);
  for (const [offsetIndex, offset] of PAIR_OFFSETS.entries()) {
    for (const index of PAIR_INDEXES) {
      const first = directions[index] ?? NO_DIRECTION;
      const second = directions[index + offset] ?? NO_DIRECTION;
      if (first === NO_DIRECTION && second === NO_DIRECTION) continue;
      incrementBin(histogram, (offsetIndex * valueCount + first) * valueCount + second);
    }
  }
  return histogram;
}

function computeBinaryPatternHistogram(gray: Uint8Array): Float32Array {
  const histogram = new Float32Array(2 ** NEIGHBOR_OFFSETS.length);
  for (const index of INNER_INDEXES) {
    const threshold = (gray[index] ?? 0) + MIN_PATTERN_DIFFERENCE;
    const pattern = NEIGHBOR_OFFSETS.reduce(
      (bits, offset) => (bits << 1) | Number((gray[index + offset] ?? 0) > threshold),
      0,
    );
    if (pattern !== 0) incrementBin(histogram, pattern);
  }
  return histogram;
}

export function computeShapeFeatures(gray: Uint8Array): Omit<AppearanceDescriptor, 'color'> {
  return {
    shape: subtractMean(normalizeHistogram(computeGradientHistogram(gray))),
    contours: normalizeHistogram(computeDirectionPairHistogram(gray)),
    texture: normalizeHistogram(computeBinaryPatternHistogram(gray)),
  };
}
