import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database';
import { type ListingRow, listings } from './tables';

export interface NewestListingsQuery {
  /** Later listings are left out. */
  latestDate: string;
  /** The products of which `deepLimit` listings are read, and as many sales of each of `fitSizes`. */
  deepProductIds: readonly string[];
  deepLimit: number;
  fitSizes: readonly string[];
  shallowProductIds: readonly string[];
  shallowLimit: number;
}

/** One short index scan for each product, wear and value, however many listings a product has. */
function selectNewestIds(
  productIds: readonly string[],
  values: SQL,
  condition: SQL,
  latestDate: string,
  limit: number,
): SQL {
  return sql`
    select newest.id
    from unnest(${sql.param(productIds)}::uuid[]) as product(id),
      unnest(array['new', 'used', 'unknown']) as wear(value),
      unnest(${values}) as filter(value),
      lateral (
        select id from listings
        where product_id = product.id and wear = wear.value and ${condition}
          and sort_date <= ${latestDate}
        order by sort_date desc, identity_hash desc
        limit ${limit}
      ) as newest`;
}

/** The newest sales and the newest other prices of each product, for each wear. */
export function listNewestListings(
  executor: Executor,
  query: NewestListingsQuery,
): Promise<ListingRow[]> {
  const { latestDate, deepProductIds, deepLimit, shallowProductIds, shallowLimit } = query;
  const saleFlags = sql`array[true, false]`;
  const hasSaleFlag = sql`is_sale = filter.value`;
  const fitSizes = sql`${sql.param(query.fitSizes)}::text[]`;
  const isSaleOfSize = sql`is_sale and fit_size = filter.value`;
  const ids = sql.join(
    [
      selectNewestIds(deepProductIds, saleFlags, hasSaleFlag, latestDate, deepLimit),
      selectNewestIds(deepProductIds, fitSizes, isSaleOfSize, latestDate, deepLimit),
      selectNewestIds(shallowProductIds, saleFlags, hasSaleFlag, latestDate, shallowLimit),
    ],
    sql` union `,
  );
  return executor
    .select()
    .from(listings)
    .where(sql`${listings.id} = any(array(${ids}))`)
    .execute();
}
