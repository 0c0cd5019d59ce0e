import { unescape } from 'node:querystring';
import { setTimeout } from 'node:timers/promises';
import { and, eq, lt } from 'drizzle-orm';
import { extractFeatures, listIndexKeys } from '../../../analysis/product-matching';
import { splitIntoBatches } from '../../../infrastructure/database';
import type { Dependencies } from '../../../infrastructure/dependencies';
import { parseRetryAfter } from '../../../infrastructure/http-client';
import { type SiteRow, sitePages } from '../tables';
import { hashUrl } from '../urls';
import { createCrawlPolicy, postponeRequests, reserveRequest } from './crawl-policy';
import { MAX_SITEMAP_SIZE_BYTES, parseSitemap, type Sitemap } from './sitemap-parsing';

export type SiteDependencies = Pick<Dependencies, 'database' | 'httpClient' | 'clock'>;

export const MAX_SITEMAP_COUNT = 200;
export const MAX_PAGE_COUNT = 500_000;

const SITEMAP_TIMEOUT_MS = 60_000;
const MAX_WAIT_MS = 120_000;
const BATCH_SIZE = 250;
const MAX_TITLE_SEGMENT_COUNT = 3;

/** "/products/dunk-low-dd1391-100.html" gives "dunk low dd1391 100". */
function getPageTitle(url: string): string {
  const segments = new URL(url).pathname.split('/').filter(Boolean).slice(-MAX_TITLE_SEGMENT_COUNT);
  return unescape(segments.join(' '))
    .replace(/\.[a-z]{3,5}$|\bproducts?\b/g, '')
    .replace(/[^\p{L}\d.]+/gu, ' ')
    .trim();
}

/** Waits out a crawl delay, and throws when the site has asked for a longer pause. */
export async function waitForRequest(dependencies: SiteDependencies, site: SiteRow): Promise<void> {
  const now = dependencies.clock.now();
  const retryAt = await reserveRequest(dependencies.database, site, now);
  if (retryAt === null) return;
  const waitMs = retryAt.getTime() - now.getTime();
  if (waitMs > MAX_WAIT_MS)
    throw new Error(`${site.origin} allows no request before ${retryAt.toISOString()}`);
  await setTimeout(waitMs);
  await waitForRequest(dependencies, site);
}

async function fetchSitemap(
  dependencies: SiteDependencies,
  site: SiteRow,
  url: string,
): Promise<Sitemap> {
  const { database, httpClient, clock } = dependencies;
  await waitForRequest(dependencies, site);
  const response = await httpClient.get(url, {
    timeoutMs: SITEMAP_TIMEOUT_MS,
    maxSizeBytes: MAX_SITEMAP_SIZE_BYTES,
  });
  if (response.status === 200) return parseSitemap(response.body);
  const retryAfterSeconds = parseRetryAfter(response, clock.now());
  if (retryAfterSeconds !== null)
    await postponeRequests(database, site.id, clock.now(), retryAfterSeconds);
  throw new Error(`${url} answered with status ${response.status}`);
}

async function savePages(
  { database }: SiteDependencies,
  siteId: string,
  urls: readonly string[],
  listedAt: Date,
): Promise<void> {
  const urlsByHash = new Map(urls.map((url) => [hashUrl(url), url]));
  for (const batch of splitIntoBatches([...urlsByHash], BATCH_SIZE)) {
    const rows = batch.map(([urlHash, url]) => {
      const title = getPageTitle(url);
      return {
        urlHash,
        siteId,
        url,
        title,
        searchKeys: listIndexKeys(extractFeatures({ title })),
        listedAt,
      };
    });
    await database
      .insert(sitePages)
      .values(rows)
      .onConflictDoUpdate({ target: sitePages.urlHash, set: { listedAt } });
  }
}

/**
 * Stores the page URLs that the site's sitemaps list and robots.txt allows. Pages that are no
 * longer listed are removed only after every sitemap has been read.
 */
export async function refreshSitePages(
  dependencies: SiteDependencies,
  site: SiteRow,
): Promise<{ isTruncated: boolean }> {
  const policy = createCrawlPolicy(site);
  const listedAt = dependencies.clock.now();
  const defaultUrls =
    policy.sitemapUrls.length > 0 ? policy.sitemapUrls : [`${site.origin}/sitemap.xml`];
  // A Set iterates over what is added meanwhile, and an index that lists itself adds nothing.
  const sitemapUrls = new Set(site.sitemapUrl === null ? defaultUrls : [site.sitemapUrl]);
  let sitemapCount = 0;
  let pageCount = 0;

  for (const url of sitemapUrls) {
    if (sitemapCount === MAX_SITEMAP_COUNT || pageCount === MAX_PAGE_COUNT)
      return { isTruncated: true };
    if (policy.isDisallowed(url)) continue;
    const sitemap = await fetchSitemap(dependencies, site, url);
    const pageUrls = sitemap.pageUrls.filter(policy.isAllowed).slice(0, MAX_PAGE_COUNT - pageCount);
    await savePages(dependencies, site.id, pageUrls, listedAt);
    for (const nestedUrl of sitemap.sitemapUrls) sitemapUrls.add(nestedUrl);
    sitemapCount += 1;
    pageCount += pageUrls.length;
  }
  await dependencies.database
    .delete(sitePages)
    .where(and(eq(sitePages.siteId, site.id), lt(sitePages.listedAt, listedAt)));
  return { isTruncated: pageCount === MAX_PAGE_COUNT };
}
