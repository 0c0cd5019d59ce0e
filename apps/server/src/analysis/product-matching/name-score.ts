import type { ProductFeatures } from './product-features';
import { listMissingWords } from './word-sets';

export function scoreNames(left: ProductFeatures, right: ProductFeatures): number {
  const missingCount = listMissingWords(left, right).length + listMissingWords(right, left).length;
  return 1 - missingCount / Math.max(1, left.nameWords.length + right.nameWords.length);
}
