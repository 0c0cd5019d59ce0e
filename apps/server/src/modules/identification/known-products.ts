import type { CatalogProduct } from '@worthrobe/contract';
import { and, arrayOverlaps, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { findColors } from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import {
  findProductsByBarcode,
  findProductsByStyleCode,
  getProductsByIds,
  listings,
} from '../market-index';
import { pieces } from '../pieces/tables';

const MAX_OWN_PIECE_COUNT = 10;

/** A product of the market index, or the identity of one of the user's own pieces. */
export type KnownProduct = Omit<CatalogProduct, 'id'>;

export interface Searcher {
  executor: Executor;
  ownerId: string;
}

async function findOwnPieces(
  { executor, ownerId }: Searcher,
  condition: SQL | undefined,
): Promise<KnownProduct[]> {
  const { name, brand, model, colorway, styleCode, category } = pieces;
  const rows = await executor
    .select({ name, brand, model, colorway, styleCode, category })
    .from(pieces)
    .where(and(eq(pieces.ownerId, ownerId), ne(pieces.status, 'pending_identification'), condition))
    .orderBy(desc(pieces.createdAt))
    .limit(MAX_OWN_PIECE_COUNT);
  return rows.map((row) => ({ ...row, colors: findColors(row.colorway ?? '') }));
}

export async function findByBarcode(searcher: Searcher, gtin: string): Promise<KnownProduct[]> {
  const hasBarcode = sql`lpad(regexp_replace(${pieces.barcode}, '\\D', '', 'g'), 14, '0') = ${gtin}`;
  return [
    ...(await findProductsByBarcode(searcher.executor, gtin)),
    ...(await findOwnPieces(searcher, hasBarcode)),
  ];
}

export async function findByStyleCode(
  searcher: Searcher,
  styleCode: string,
  brandName: string,
): Promise<KnownProduct[]> {
  const hasStyleCode = sql`regexp_replace(upper(${pieces.styleCode}), '[^A-Z0-9]', '', 'g') = ${styleCode.replace(/[^A-Z\d]/g, '')}`;
  return [
    ...(await findProductsByStyleCode(searcher.executor, styleCode, brandName)),
    ...(await findOwnPieces(searcher, hasStyleCode)),
  ];
}

export async function findByPhotoKeys(
  searcher: Searcher,
  photoKeys: string[],
): Promise<KnownProduct[]> {
  return photoKeys.length === 0
    ? []
    : findOwnPieces(searcher, arrayOverlaps(pieces.photoKeys, photoKeys));
}

/** Each listing's product, by listing id. */
export async function findListedProducts(
  executor: Executor,
  listingIds: string[],
): Promise<Map<string, CatalogProduct>> {
  const rows = await executor
    .select({ listingId: listings.id, productId: listings.productId })
    .from(listings)
    .where(inArray(listings.id, listingIds));
  const products = await getProductsByIds(
    executor,
    rows.map(({ productId }) => productId),
  );
  return new Map(
    rows.flatMap(({ listingId, productId }) =>
      products.filter(({ id }) => id === productId).map((product) => [listingId, product]),
    ),
  );
}
