import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../../../infrastructure/dependencies';
import { buildListingColumns, type ListingInput } from '../listing-storage';
import { buildProduct, type NewProduct, saveProducts } from '../product-storage';
import { listings, products } from '../tables';
import { canonicalizeUrl, hashText } from '../urls';
import type { ListingRecord } from './listing-file';
import { parseListingRow, type RowOptions } from './listing-row';

export interface ImportCounts {
  rowCount: number;
  addedCount: number;
  existingCount: number;
  errorCount: number;
}

export interface ImportOptions extends RowOptions {
  onRowError?: (rowNumber: number, message: string) => void;
  onProgress?: (counts: ImportCounts) => void;
}

interface PendingListing {
  listing: ListingInput;
  product: NewProduct;
  identityHash: string;
  hasOwnUrl: boolean;
}

const BATCH_SIZE = 1000;
const PRODUCT_CACHE_SIZE = 10_000;
const UNDATED_SORT_DATE = '1970-01-01';

/** Sales files repeat a few products many times, so each description is parsed once. */
function createProductBuilder(): (listing: ListingInput) => NewProduct {
  const cache = new LRUCache<string, NewProduct>({ max: PRODUCT_CACHE_SIZE });
  return (listing) => {
    const { title, brand, model, colorway, styleCode, barcode, category, size } = listing;
    const key = JSON.stringify([title, brand, model, colorway, styleCode, barcode, category, size]);
    const product = cache.get(key) ?? buildProduct(listing);
    cache.set(key, product);
    return product;
  };
}

/**
 * Hashes a row's content with the number of identical rows before it. Identical rows in one file
 * are thus separate sales, and importing the file again gives the same hashes.
 */
function createRowHasher(): (listing: ListingInput, hasOwnUrl: boolean) => string {
  const countsByContent = new Map<string, number>();
  return (
    { title, size, condition, priceCents, currency, priceType, priceDate, url },
    hasOwnUrl,
  ) => {
    const page = hasOwnUrl ? canonicalizeUrl(url) : null;
    const contentHash = hashText(
      JSON.stringify([title, size, condition, priceCents, currency, priceType, priceDate, page]),
    );
    const occurrence = (countsByContent.get(contentHash) ?? 0) + 1;
    countsByContent.set(contentHash, occurrence);
    return `${contentHash}:${occurrence}`;
  };
}

function saveBatch(
  database: Dependencies['database'],
  batch: readonly PendingListing[],
): Promise<number> {
  return database.transaction(async (transaction) => {
    const productIds = await saveProducts(
      transaction,
      batch.map(({ product }) => product),
    );
    const rows = batch.map(({ listing, product, identityHash, hasOwnUrl }) => {
      const columns = buildListingColumns(listing, product, productIds);
      return {
        ...columns,
        origin: 'import' as const,
        identityHash,
        urlHash: hasOwnUrl ? columns.urlHash : null,
        // A price with no date may be of any age, so it ranks after every dated one.
        sortDate: listing.priceDate ?? UNDATED_SORT_DATE,
      };
    });
    const { rowCount } = await transaction.insert(listings).values(rows).onConflictDoNothing();
    return rowCount ?? 0;
  });
}

/** Commits batch by batch, so an interrupted import continues when it is run again. */
export async function importListings(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  records: AsyncIterable<ListingRecord> | Iterable<ListingRecord>,
  options: ImportOptions = {},
): Promise<ImportCounts> {
  const counts = { rowCount: 0, addedCount: 0, existingCount: 0, errorCount: 0 };
  const now = clock.now();
  const buildCachedProduct = createProductBuilder();
  const hashRow = createRowHasher();
  const batch: PendingListing[] = [];

  async function flushBatch(): Promise<void> {
    const pending = batch.splice(0);
    const addedCount = await saveBatch(database, pending);
    counts.addedCount += addedCount;
    counts.existingCount += pending.length - addedCount;
    options.onProgress?.(counts);
  }

  for await (const record of records) {
    counts.rowCount += 1;
    const result = parseListingRow(record, options, now);
    if ('error' in result) {
      counts.errorCount += 1;
      options.onRowError?.(record.rowNumber, result.error);
      continue;
    }
    const { listing } = result;
    const hasOwnUrl = record.cells.url !== '';
    const identityHash = hashRow(listing, hasOwnUrl);
    batch.push({ listing, product: buildCachedProduct(listing), identityHash, hasOwnUrl });
    if (batch.length === BATCH_SIZE) await flushBatch();
  }
  if (batch.length > 0) await flushBatch();

  // Until the statistics are renewed, the planner takes the tables for as small as they were.
  if (counts.addedCount >= BATCH_SIZE)
    await database.execute(sql`analyze ${products}, ${listings}`);
  return counts;
}
