import { type ProductFeatures, removeFitSize } from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import { listNewestListings, type NewestListingsQuery } from './listing-queries';
import { findMatchingProducts, type MatchedProduct } from './product-search';
import type { ListingRow } from './tables';

export interface IndexReader {
  findMatchingProducts(piece: ProductFeatures): Promise<readonly MatchedProduct[]>;
  listNewestListings(query: NewestListingsQuery): Promise<readonly ListingRow[]>;
}

function memoize<Input, Result>(compute: (input: Input) => Result): (input: Input) => Result {
  const resultsByInput = new Map<string, Result>();
  return (input) => {
    const key = JSON.stringify(input);
    const result = resultsByInput.get(key) ?? compute(input);
    resultsByInput.set(key, result);
    return result;
  };
}

/**
 * Runs each distinct lookup once, so that pieces of one product share their research. A repeated
 * lookup does not see later writes to the index, so use a reader for one batch of pieces only.
 */
export function createIndexReader(executor: Executor): IndexReader {
  const findProducts = memoize((piece: ProductFeatures) => findMatchingProducts(executor, piece));
  return {
    findMatchingProducts: (piece) => findProducts(removeFitSize(piece)),
    listNewestListings: memoize((query) => listNewestListings(executor, query)),
  };
}
