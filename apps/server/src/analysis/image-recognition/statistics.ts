export function computeSum(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum;
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** The nearest-rank quantile; 0 for no values. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  const sorted = Float32Array.from(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * fraction))] ?? 0;
}

export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Expresses `values` in standard deviations from the mean of `population`. */
export function standardize(
  values: readonly number[],
  population: readonly number[],
): Float32Array {
  const mean = computeMean(population);
  const deviation = Math.sqrt(computeMean(population.map((value) => (value - mean) ** 2)));
  return Float32Array.from(values, (value) => (value - mean) / deviation);
}
