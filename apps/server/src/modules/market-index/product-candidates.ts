import { sql } from 'drizzle-orm';
import type { ProductFeatures, SearchQuery } from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import { lookUpSearchKeys, matchLookups } from './key-lookup';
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
  // Seed products have no listings. They show that a name is ambiguous, but a popular model has
  // enough of them to fill a capped lookup, so the products with listings get lookups of their own.
  const { identityKeys, nameKeys, modelKeys } = query;
  const { id, searchKeys } = products;
  const lookups = [
    ...lookUpSearchKeys(id, searchKeys, { identityKeys, nameKeys }),
    ...lookUpSearchKeys(id, searchKeys, { nameKeys, modelKeys }, sql`${listingCount} > 0`),
  ];
  return executor
    .select({ productId: id, features: products.features, listingCount })
    .from(products)
    .where(matchLookups(id, lookups));
}
