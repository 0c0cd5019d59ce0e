import type { Category } from '@worthrobe/contract';
import { getMainCodeKey } from './code-comparison';
import { listMissingDetails } from './model-names';
import { compareProducts } from './product-comparison';
import type { ProductDescription } from './product-description';
import { extractFeatures, type ProductFeatures } from './product-features';
import { subtract } from './word-sets';

const listFormat = new Intl.ListFormat('en-GB');

export function getCodeLabel(category: Category | null): string {
  return category === 'watch' ? 'reference number' : 'style code';
}

/** Such as "size and color"; null when the name singles out one product. */
export function describeMissingDetails(piece: ProductFeatures): string | null {
  return listFormat.format(listMissingDetails(piece)) || null;
}

/** What the owner can add so that exact matches become possible; null when nothing is missing. */
export function getIdentityHint(piece: ProductDescription): string | null {
  const features = extractFeatures(piece);
  const missingDetails = describeMissingDetails(features);
  const hasIdentifier = getMainCodeKey(features) !== null || features.barcode !== null;
  if (hasIdentifier || missingDetails === null) return null;
  return `Add the ${getCodeLabel(features.category)}, or the ${missingDetails}, to find exact matches.`;
}

/** Whether a piece is still one product after an edit: details were only added or reworded. */
export function isSameProduct(before: ProductDescription, after: ProductDescription): boolean {
  const [left, right] = [extractFeatures(before), extractFeatures(after)];
  const comparison = compareProducts(left, right);
  if (comparison.decidedBy !== 'name') return comparison.isSameProduct;

  const listCaseSizes = ({ category, size }: ProductFeatures): string[] =>
    category === 'watch' && size !== null ? [size] : [];
  const wasReplaced = (oldValues: string[], newValues: string[]): boolean =>
    subtract(oldValues, newValues).length > 0 && subtract(newValues, oldValues).length > 0;
  return !(
    wasReplaced([...left.nameWords, ...left.colors], [...right.nameWords, ...right.colors]) ||
    wasReplaced(left.materials, right.materials) ||
    wasReplaced(listCaseSizes(left), listCaseSizes(right))
  );
}
