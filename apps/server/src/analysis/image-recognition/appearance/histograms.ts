import { computeSum } from '../statistics';

/** Adds `weight` to the bins around a fractional position, in proportion to their nearness. */
export function addInterpolated(
  histogram: Float32Array,
  binCounts: readonly [number, number, number],
  position: readonly [number, number, number],
  weight: number,
): void {
  for (let corner = 0; corner < 8; corner += 1) {
    let index = 0;
    let share = weight;
    for (let axis = 0; axis < 3; axis += 1) {
      const coordinate = position[axis] ?? 0;
      const binCount = binCounts[axis] ?? 0;
      const bin = Math.floor(coordinate) + ((corner >> axis) & 1);
      share *= bin < 0 || bin >= binCount ? 0 : 1 - Math.abs(coordinate - bin);
      index = index * binCount + bin;
    }
    if (share > 0) histogram[index] = (histogram[index] ?? 0) + share;
  }
}

export function incrementBin(histogram: Float32Array, index: number): void {
  histogram[index] = (histogram[index] ?? 0) + 1;
}

function toUnitVector(values: Float32Array): Float32Array {
  const length = Math.sqrt(computeSum(values.map((value) => value * value))) || 1;
  return values.map((value) => value / length);
}

/** Square roots keep the largest bins from deciding every comparison. */
export function normalizeHistogram(histogram: Float32Array): Float32Array {
  return toUnitVector(histogram.map(Math.sqrt));
}

export function subtractMean(values: Float32Array): Float32Array {
  const mean = computeSum(values) / values.length;
  return toUnitVector(values.map((value) => value - mean));
}
