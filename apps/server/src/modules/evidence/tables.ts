import type {
  ApprovedValues,
  Condition,
  ExchangeRate,
  ExtractedListing,
  LinkErrorCode,
  Match,
  PriceType,
  Source,
  SourceChanges,
  SourceStatus,
} from '@worthrobe/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ProductDescription } from '../../analysis/product-matching';
import { bigintColumn, timestampColumn } from '../../infrastructure/columns';
import { pieces } from '../pieces/tables';

export interface Approval extends ApprovedValues {
  /** The piece as the moderator saw it. */
  product: ProductDescription;
}

export const sources = pgTable(
  'sources',
  {
    id: uuid().primaryKey(),
    pieceId: uuid()
      .notNull()
      .references(() => pieces.id, { onDelete: 'cascade' }),
    origin: text().$type<Source['origin']>().notNull(),
    status: text().$type<SourceStatus>().notNull(),
    url: text().notNull(),
    urlHash: text().notNull(),
    observedAt: timestampColumn().notNull(),
    createdAt: timestampColumn().notNull(),
    /** Made from the piece's `sourceUrl`, and replaced when that changes. */
    isPieceLink: boolean().notNull(),
    /**
     * The market index listing that research selected, or that an approval added. It is no
     * foreign key: removing a listing would lock other users' rows outside their user write.
     */
    listingId: uuid(),
    submitted: jsonb().$type<SourceChanges>().notNull(),
    extracted: jsonb().$type<ExtractedListing>(),
    /** Where `url` led, when it redirected to another site, as a short link does. */
    redirectUrl: text(),
    /** The page shows a sale by best offer, so its price is the ask and not what was paid. */
    isBestOffer: boolean().notNull(),
    extractionErrorCode: text().$type<LinkErrorCode>(),
    approval: jsonb().$type<Approval>(),
    rejectionReason: text(),
    /** Incremented by each edit, decision and undo, and when the piece changes under review. */
    revision: integer().notNull(),

    // The columns below are derived each time the piece's evidence is refreshed.
    title: text().notNull(),
    priceCents: bigintColumn(),
    currency: text().notNull(),
    priceUsdCents: bigintColumn(),
    exchangeRate: jsonb().$type<ExchangeRate>(),
    priceType: text().$type<PriceType>().notNull(),
    priceConfirmed: boolean().notNull(),
    priceDate: date(),
    match: text().$type<Match>().notNull(),
    /** The piece that `match` was derived for; null for a source from the market index. */
    matchedProduct: jsonb().$type<ProductDescription>(),
    matchReason: text(),
    size: text(),
    isOtherSize: boolean().notNull(),
    condition: text().$type<Condition>(),
  },
  (table) => [
    index().on(table.pieceId),
    uniqueIndex()
      .on(table.pieceId, table.urlHash)
      .where(sql`${table.origin} = 'user'`),
    index().on(table.listingId),
    index()
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);
export type SourceRow = typeof sources.$inferSelect;

/** What research keeps for a piece between runs. */
export const researchStates = pgTable(
  'research_states',
  {
    pieceId: uuid()
      .primaryKey()
      .references(() => pieces.id, { onDelete: 'cascade' }),
    /** Finds the other pieces of a product, the most specific key first. */
    productKeys: text().array().notNull().default([]),
    /** The listings that the owner marked "Not my piece". */
    similarListingIds: uuid().array().notNull().default([]),
    /** The URL hash of the piece's last fetched link, and when it was fetched. */
    linkUrlHash: text(),
    linkFetchedAt: timestampColumn(),
  },
  (table) => [index().using('gin', table.productKeys)],
);
export type ResearchState = typeof researchStates.$inferSelect;
