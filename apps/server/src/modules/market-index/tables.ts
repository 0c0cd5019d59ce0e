import type { Category, Condition, PriceType } from '@worthrobe/contract';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ProductFeatures, Wear } from '../../analysis/product-matching';
import { bigintColumn, timestampColumn } from '../../infrastructure/columns';

// No table here refers to a user, a piece or a source.

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Equal for descriptions that the matcher cannot tell apart. */
    identityHash: text().notNull().unique(),
    name: text().notNull(),
    brand: text(),
    brandKey: text(),
    model: text(),
    colorway: text(),
    styleCode: text(),
    category: text().$type<Category>().notNull(),
    colors: text().array().notNull(),
    features: jsonb().$type<ProductFeatures>().notNull(),
    searchKeys: text().array().notNull(),
    /** Set for the products that users can search: seeded, or confirmed by a moderator. */
    catalogText: text(),
    isSeeded: boolean().notNull().default(false),
  },
  (table) => [
    // Without a pending list, a lookup after a large import stays fast.
    index().using('gin', table.searchKeys).with({ fastupdate: false }),
    index('products_catalog_index').on(table.brandKey).where(isNotNull(table.catalogText)),
  ],
);
export type ProductRow = typeof products.$inferSelect;

export type ListingOrigin = 'approved' | 'import' | 'site';

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey().defaultRandom(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    origin: text().$type<ListingOrigin>().notNull(),
    /** Storing the same page or the same imported row again gives the same hash. */
    identityHash: text().notNull().unique(),
    siteId: uuid().references(() => sites.id, { onDelete: 'cascade' }),
    url: text().notNull(),
    /** Null when `url` is a whole file's origin and not the listing's own page. */
    urlHash: text(),
    title: text().notNull(),
    imageUrl: text(),
    priceCents: bigintColumn().notNull(),
    currency: text().notNull(),
    priceType: text().$type<PriceType>().notNull(),
    isSale: boolean().notNull(),
    priceConfirmed: boolean().notNull(),
    priceDate: date(),
    /** Orders listings by recency, also those without a `priceDate`. */
    sortDate: date().notNull(),
    size: text(),
    fitSize: text(),
    condition: text().$type<Condition>(),
    wear: text().$type<Wear>().notNull(),
    observedAt: timestampColumn().notNull(),
  },
  (table) => [
    index('listings_newest_index').on(
      table.productId,
      table.isSale,
      table.wear,
      table.sortDate,
      table.identityHash,
    ),
    index('listings_newest_of_size_index')
      .on(table.productId, table.fitSize, table.wear, table.sortDate, table.identityHash)
      .where(sql`${table.isSale}`),
    index().on(table.siteId).where(isNotNull(table.siteId)),
  ],
);
export type ListingRow = typeof listings.$inferSelect;

export const sites = pgTable('sites', {
  id: uuid().primaryKey().defaultRandom(),
  origin: text().notNull().unique(),
  /** Given by the operator, in place of the sitemaps that robots.txt names. */
  sitemapUrl: text(),
  robotsText: text().notNull(),
  /** No request before this time: the crawl delay, or a Retry-After. */
  nextFetchAt: timestampColumn().notNull(),
});
export type SiteRow = typeof sites.$inferSelect;

export const sitePages = pgTable(
  'site_pages',
  {
    urlHash: text().primaryKey(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id, { onDelete: 'cascade' }),
    url: text().notNull(),
    /** The words of the URL's path. */
    title: text().notNull(),
    searchKeys: text().array().notNull(),
    /** The last time that a sitemap listed the page. */
    listedAt: timestampColumn().notNull(),
    /** Null until the first fetch. */
    nextFetchAt: timestampColumn(),
  },
  (table) => [index().using('gin', table.searchKeys), index().on(table.siteId)],
);
export type SitePageRow = typeof sitePages.$inferSelect;

export const catalogVersions = pgTable('catalog_versions', { contentHash: text().primaryKey() });
