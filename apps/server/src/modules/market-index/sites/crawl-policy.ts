import { and, eq, lte, sql } from 'drizzle-orm';
import robotsParser from 'robots-parser';
import type { Executor } from '../../../infrastructure/database';
import { type HttpClient, USER_AGENT_TOKEN } from '../../../infrastructure/http-client';
import { type SiteRow, sites } from '../tables';

export interface CrawlPolicy {
  /** False for every URL of another origin. */
  isAllowed: (url: string) => boolean;
  /** Also false for a URL of another origin, where a site may keep its sitemaps. */
  isDisallowed: (url: string) => boolean;
  crawlDelayMs: number;
  sitemapUrls: string[];
}

/** The least that RFC 9309 requires a crawler to read. */
const MAX_ROBOTS_SIZE_BYTES = 512 * 1024;
/** Keeps an absurd delay a valid date. */
const MAX_DELAY_MS = 365 * 24 * 60 * 60 * 1000;

/** A missing file allows everything. A server error allows nothing, so it throws (RFC 9309). */
export async function fetchRobotsText(httpClient: HttpClient, origin: string): Promise<string> {
  const { status, body } = await httpClient.get(`${origin}/robots.txt`, {
    accept: 'text/plain',
    maxSizeBytes: MAX_ROBOTS_SIZE_BYTES,
  });
  if (status === 429 || status >= 500)
    throw new Error(`${origin}/robots.txt answered with status ${status}`);
  return status === 200 ? body.toString('utf8').replaceAll('\0', '') : '';
}

export function createCrawlPolicy({
  origin,
  robotsText,
}: Pick<SiteRow, 'origin' | 'robotsText'>): CrawlPolicy {
  const robots = robotsParser(`${origin}/robots.txt`, robotsText);
  return {
    isAllowed: (url) => robots.isAllowed(url, USER_AGENT_TOKEN) === true,
    isDisallowed: (url) => robots.isAllowed(url, USER_AGENT_TOKEN) === false,
    crawlDelayMs: Math.min((robots.getCrawlDelay(USER_AGENT_TOKEN) ?? 0) * 1000, MAX_DELAY_MS),
    sitemapUrls: robots.getSitemaps(),
  };
}

/**
 * Reserves the site's next request for the caller, across all processes. Returns null on success,
 * and otherwise the time to try again.
 */
export async function reserveRequest(
  executor: Executor,
  site: SiteRow,
  now: Date,
): Promise<Date | null> {
  const nextFetchAt = new Date(now.getTime() + createCrawlPolicy(site).crawlDelayMs);
  const reserved = await executor
    .update(sites)
    .set({ nextFetchAt })
    .where(and(eq(sites.id, site.id), lte(sites.nextFetchAt, now)))
    .returning({ id: sites.id });
  if (reserved.length > 0) return null;
  const [current] = await executor.select().from(sites).where(eq(sites.id, site.id));
  return current?.nextFetchAt ?? nextFetchAt;
}

/** Records a Retry-After, and returns the time at which it ends. */
export async function postponeRequests(
  executor: Executor,
  siteId: string,
  now: Date,
  retryAfterSeconds: number,
): Promise<Date> {
  const retryAt = new Date(now.getTime() + Math.min(retryAfterSeconds * 1000, MAX_DELAY_MS));
  await executor
    .update(sites)
    .set({ nextFetchAt: sql`greatest(${sites.nextFetchAt}, ${retryAt})` })
    .where(eq(sites.id, siteId));
  return retryAt;
}
