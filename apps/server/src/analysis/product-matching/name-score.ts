import { listNameSignals, type NameSignals } from './name-signals';
// Written by `npm run eval -- matching-weights DIRECTORY`.
import weightsByCategory from './name-weights.json';
import type { ProductFeatures } from './product-features';

/** A logistic regression: the probability that `weights` give to `signals`. */
export function computeProbability(signals: NameSignals, weights: NameSignals): number {
  let sum = 0;
  for (const name in signals) sum += (signals[name] ?? 0) * (weights[name] ?? 0);
  return 1 / (1 + Math.exp(-sum));
}

/** The probability that two descriptions mean one product, from their names and attributes. */
export function scoreNames(left: ProductFeatures, right: ProductFeatures): number {
  const weights = left.category === 'watch' ? weightsByCategory.watch : weightsByCategory.other;
  return computeProbability(listNameSignals(left, right), weights);
}
