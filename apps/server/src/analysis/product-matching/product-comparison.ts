import { compareCodes } from './code-comparison';
import { scoreNames } from './name-score';
import type { ProductFeatures } from './product-features';
import { areDisjoint } from './word-sets';

export interface ProductComparison {
  decidedBy: 'barcode' | 'brand' | 'code' | 'name';
  isSameProduct: boolean;
  /** How alike the names and attributes are, from 0 to 1. */
  nameScore: number;
}

const MIN_SAME_PRODUCT_SCORE = 0.7;

/** Whether two descriptions probably mean one product. Identifiers decide before names do. */
export function compareProducts(left: ProductFeatures, right: ProductFeatures): ProductComparison {
  const nameScore = scoreNames(left, right);
  if (left.barcode !== null && left.barcode === right.barcode) {
    return { decidedBy: 'barcode', isSameProduct: true, nameScore };
  }
  if (areDisjoint(left.brandKeys, right.brandKeys)) {
    return { decidedBy: 'brand', isSameProduct: false, nameScore };
  }
  const codeAgreement = compareCodes(left, right);
  if (codeAgreement !== 'unknown') {
    return { decidedBy: 'code', isSameProduct: codeAgreement === 'same', nameScore };
  }
  return { decidedBy: 'name', isSameProduct: nameScore >= MIN_SAME_PRODUCT_SCORE, nameScore };
}
