import { sql } from 'drizzle-orm';
import type { ProductFeatures, SearchQuery } from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import { matchSearchKeys } from './key-lookup';
import { products } from './tables';

export interface Candidate {
  productId: string;
  features: ProductFeatures;
  /** Counted up to MAX_LISTING_COUNT. */
  listingCount: number;
}

export const MAX_LISTING_COUNT = 2;

export function findCandidates(
  executor: Executor,
  query: Partial<SearchQuery>,
): Promise<Candidate[]> {
  const listingCount = sql`(
    select count(*) from (
      select from listings where listings.product_id = products.id limit ${MAX_LISTING_COUNT}
    ) as first_listings
  )`.mapWith(Number);
  return executor
    .select({ productId: products.id, features: products.features, listingCount })
    .from(products)
    .where(matchSearchKeys(products.id, products.searchKeys, query));
}
