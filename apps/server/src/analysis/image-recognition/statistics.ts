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
