import type { ExtractedListing, LinkErrorCode } from '@worthrobe/contract';
import { PRICE_TYPE_BY_LISTING_STATE, toUtcCalendarDate } from '@worthrobe/valuation';
import { eq } from 'drizzle-orm';
import {
  buildSearchQuery,
  compareCloseness,
  extractFeatures,
  matchProduct,
  type ProductDescription,
} from '../../../analysis/product-matching';
import type { Executor } from '../../../infrastructure/database';
import type { Dependencies } from '../../../infrastructure/dependencies';
import { lookUpSearchKeys, matchLookups } from '../key-lookup';
import { savePageListing } from '../listing-storage';
import { buildProduct } from '../product-storage';
import { type SitePageRow, sitePages, type SiteRow, sites } from '../tables';
import { createCrawlPolicy, postponeRequests, reserveRequest } from './crawl-policy';

export type FetchedListing =
  | { status: 'extracted'; listing: ExtractedListing; finalUrl: string }
  | { status: 'failed'; errorCode: LinkErrorCode; retryAfterSeconds: number | null };

export interface PageFetchDependencies extends Pick<Dependencies, 'database' | 'clock'> {
  fetchListing: (url: string) => Promise<FetchedListing>;
}

interface SitePage {
  page: SitePageRow;
  site: SiteRow;
}

const MAX_PAGE_COUNT_PER_PIECE = 8;
/** Under a day, so that each daily refresh reads a page again. */
const MAX_PAGE_AGE_MS = 20 * 60 * 60 * 1000;
const RETRY_DELAY_MS = 10 * 60 * 1000;
const TRANSIENT_ERROR_CODES: readonly LinkErrorCode[] = ['link_timeout', 'link_unreachable'];

/** Of the few pages whose URLs best match the piece, those that have not been read lately. */
async function listDuePages(
  executor: Executor,
  piece: ProductDescription,
  now: Date,
): Promise<SitePage[]> {
  const features = extractFeatures(piece);
  const { identityKeys, nameKeys, modelKeys } = buildSearchQuery(features);
  // A brand's own site leaves the brand out of its URLs.
  const modelWords = modelKeys.filter((key) => nameKeys.includes(key));
  const searchQuery = { identityKeys, nameKeys, modelKeys: modelWords };
  const candidates = await executor
    .select()
    .from(sitePages)
    .where(
      matchLookups(
        sitePages.urlHash,
        lookUpSearchKeys(sitePages.urlHash, sitePages.searchKeys, searchQuery),
      ),
    );

  const pages = candidates
    .map((page) => ({
      page,
      ...matchProduct(
        features,
        extractFeatures({ title: page.title, category: features.category }),
      ),
    }))
    .filter(({ match }) => match !== 'excluded')
    .sort(
      (left, right) => compareCloseness(left, right) || left.page.url.localeCompare(right.page.url),
    )
    .slice(0, MAX_PAGE_COUNT_PER_PIECE)
    .map(({ page }) => page)
    .filter(({ nextFetchAt }) => nextFetchAt === null || nextFetchAt <= now);
  if (pages.length === 0) return [];

  const siteRows = await executor.select().from(sites);
  return pages.flatMap((page) => {
    const site = siteRows.find(({ id }) => id === page.siteId);
    return site && createCrawlPolicy(site).isAllowed(page.url) ? { page, site } : [];
  });
}

export async function hasSitePagesToFetch(
  executor: Executor,
  piece: ProductDescription,
  now: Date,
): Promise<boolean> {
  return (await listDuePages(executor, piece, now)).length > 0;
}

/** A page without a price leaves the stored price and its date as they are. So does a stored sale. */
async function storeListing(
  { database, clock }: PageFetchDependencies,
  { page, site }: SitePage,
  extracted: ExtractedListing,
): Promise<void> {
  const { priceCents, currency, state, saleDate } = extracted;
  if (priceCents === null || currency === null) return;
  const observedAt = clock.now();
  const priceDate = state === 'ask' ? toUtcCalendarDate(observedAt) : saleDate;
  const listing = {
    ...extracted,
    url: page.url,
    priceCents,
    currency,
    priceType: PRICE_TYPE_BY_LISTING_STATE[state],
    priceDate,
    observedAt,
  };
  await database.transaction((transaction) =>
    savePageListing(transaction, listing, buildProduct(listing), site.id),
  );
}

/** Returns the time to try again when the site allows no request now. */
async function fetchPage(
  dependencies: PageFetchDependencies,
  sitePage: SitePage,
): Promise<Date | null> {
  const { database, clock, fetchListing } = dependencies;
  const { page, site } = sitePage;
  const retryAt = await reserveRequest(database, site, clock.now());
  if (retryAt !== null) return retryAt;

  const result = await fetchListing(page.url);
  if (result.status === 'failed' && result.retryAfterSeconds !== null) {
    return postponeRequests(database, site.id, clock.now(), result.retryAfterSeconds);
  }
  if (result.status === 'extracted' && createCrawlPolicy(site).isAllowed(result.finalUrl)) {
    await storeListing(dependencies, sitePage, result.listing);
  }
  const isTransient =
    result.status === 'failed' && TRANSIENT_ERROR_CODES.includes(result.errorCode);
  const delayMs = isTransient ? RETRY_DELAY_MS : MAX_PAGE_AGE_MS;
  await database
    .update(sitePages)
    .set({ nextFetchAt: new Date(clock.now().getTime() + delayMs) })
    .where(eq(sitePages.urlHash, page.urlHash));
  return null;
}

/**
 * Fetches the listed sites' pages that match the piece, and stores their listings. It never waits:
 * `retryAt` is set when a crawl delay or a Retry-After has left pages for a later call.
 */
export async function fetchSitePages(
  dependencies: PageFetchDependencies,
  piece: ProductDescription,
): Promise<{ retryAt: Date | null }> {
  const retryTimes: number[] = [];
  for (const sitePage of await listDuePages(
    dependencies.database,
    piece,
    dependencies.clock.now(),
  )) {
    const retryAt = await fetchPage(dependencies, sitePage);
    if (retryAt !== null) retryTimes.push(retryAt.getTime());
  }
  return { retryAt: retryTimes.length > 0 ? new Date(Math.min(...retryTimes)) : null };
}
