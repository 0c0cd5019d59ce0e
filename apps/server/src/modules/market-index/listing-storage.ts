import { LIMITS, type PriceType } from '@worthrobe/contract';
import { toUtcCalendarDate } from '@worthrobe/valuation';
import { and, eq, or } from 'drizzle-orm';
import {
  getFitSize,
  getIdentityHint,
  getWear,
  type ProductDescription,
} from '../../analysis/product-matching';
import { type Executor, getFirstRow } from '../../infrastructure/database';
import { BACKGROUND_PRIORITY, enqueueJob } from '../../infrastructure/job-queue';
import { listingImageJob } from './jobs';
import {
  buildCatalogProduct,
  buildProduct,
  deleteProductIfUnused,
  type NewProduct,
  saveProducts,
} from './product-storage';
import { listings } from './tables';
import { hashText, hashUrl, removeTrackingParameters } from './urls';

export interface ListingInput extends ProductDescription {
  url: string;
  priceCents: number;
  currency: string;
  priceType: PriceType;
  priceConfirmed: boolean;
  priceDate: string | null;
  observedAt: Date;
  imageUrl?: string | null;
}

export type NewListing = typeof listings.$inferInsert;

export function buildListingColumns(
  listing: ListingInput,
  product: NewProduct,
  productIdsByHash: ReadonlyMap<string, string>,
): Omit<NewListing, 'origin' | 'identityHash'> {
  const { url, priceCents, currency, priceType, priceConfirmed, priceDate, observedAt } = listing;
  const productId = productIdsByHash.get(product.identityHash);
  if (productId === undefined)
    throw new Error(`No product has identityHash ${product.identityHash}`);
  return {
    productId,
    url,
    urlHash: hashUrl(url),
    title: [...listing.title].slice(0, LIMITS.maxSourceTitleLength).join(''),
    imageUrl: listing.imageUrl ?? null,
    priceCents,
    currency,
    priceType,
    isSale: priceType === 'sold',
    priceConfirmed,
    priceDate,
    sortDate: priceDate ?? toUtcCalendarDate(observedAt),
    size: listing.size ?? null,
    fitSize: getFitSize(listing, product.category),
    condition: listing.condition ?? null,
    wear: getWear(listing.condition),
    observedAt,
  };
}

/** Stores a page's listing, or replaces the one that this origin stored for the same page. */
export async function savePageListing(
  executor: Executor,
  listing: ListingInput,
  product: NewProduct,
  siteId: string | null,
): Promise<string> {
  const origin = siteId === null ? 'approved' : 'site';
  const identityHash = hashText(`${origin}:${hashUrl(listing.url)}`);
  const [previous] = await executor
    .select()
    .from(listings)
    .where(eq(listings.identityHash, identityHash));
  // A completed sale is final; a site can later show another item or a new offer on its page.
  if (origin === 'site' && previous?.isSale) return previous.id;
  const columns = buildListingColumns(listing, product, await saveProducts(executor, [product]));

  const { id: listingId } = getFirstRow(
    await executor
      .insert(listings)
      .values({ ...columns, origin, identityHash, siteId })
      .onConflictDoUpdate({ target: listings.identityHash, set: columns })
      .returning({ id: listings.id }),
  );
  if (previous !== undefined && previous.productId !== columns.productId) {
    await deleteProductIfUnused(executor, previous.productId);
  }
  if (columns.imageUrl && columns.imageUrl !== previous?.imageUrl) {
    await enqueueJob(executor, listingImageJob, { listingId }, { priority: BACKGROUND_PRIORITY });
  }
  return listingId;
}

/**
 * The piece's own name is used for matching only when no model or code says which product it is.
 * It can be private, so it never becomes the product's name, which other users see.
 */
function buildConfirmedProduct(listing: ListingInput, piece: ProductDescription): NewProduct {
  const identity = {
    ...piece,
    styleCode: piece.styleCode ?? listing.styleCode,
    barcode: piece.barcode ?? listing.barcode,
    size: piece.category === 'watch' || piece.category === 'bag' ? piece.size : null,
  };
  const { brand, model } = identity;
  if (brand && model && getIdentityHint({ ...identity, title: '' }) === null) {
    return buildCatalogProduct(identity);
  }
  const hasIdentifier = Boolean(piece.styleCode ?? piece.barcode);
  const description = hasIdentifier ? { ...identity, title: listing.title } : identity;
  return { ...buildProduct(description, true), name: listing.title };
}

/**
 * Adds or updates the listing of an approved source. `confirmedProduct` is the piece that the
 * moderator judged an exact match; it then says which product the listing is.
 */
export function saveApprovedListing(
  executor: Executor,
  {
    listing,
    confirmedProduct,
  }: { listing: ListingInput; confirmedProduct: ProductDescription | null },
): Promise<string> {
  const product =
    confirmedProduct !== null && getIdentityHint(confirmedProduct) === null
      ? buildConfirmedProduct(listing, confirmedProduct)
      : buildProduct(listing);
  const url = removeTrackingParameters(listing.url);
  return savePageListing(executor, { ...listing, url }, product, null);
}

/** Leaves imported listings and those of listed sites in place. */
export async function removeApprovedListing(executor: Executor, listingId: string): Promise<void> {
  const [removed] = await executor
    .delete(listings)
    .where(and(eq(listings.id, listingId), eq(listings.origin, 'approved')))
    .returning({ productId: listings.productId });
  if (removed !== undefined) await deleteProductIfUnused(executor, removed.productId);
}

/** Removes every listing with this URL, whatever its origin, and returns their number. */
export async function removeListingsByUrl(executor: Executor, url: string): Promise<number> {
  const removed = await executor
    .delete(listings)
    .where(or(eq(listings.url, url), eq(listings.urlHash, hashUrl(url))))
    .returning({ productId: listings.productId });
  for (const productId of new Set(removed.map((listing) => listing.productId))) {
    await deleteProductIfUnused(executor, productId);
  }
  return removed.length;
}

export async function getListingImage(
  executor: Executor,
  listingId: string,
): Promise<{ productId: string; imageUrl: string } | null> {
  const [row] = await executor
    .select({ productId: listings.productId, imageUrl: listings.imageUrl })
    .from(listings)
    .where(eq(listings.id, listingId));
  return row?.imageUrl ? { productId: row.productId, imageUrl: row.imageUrl } : null;
}
