import type { ExtractedListing, LinkErrorCode } from '@worthrobe/contract';
import { toUtcCalendarDate } from '@worthrobe/valuation';
import { LRUCache } from 'lru-cache';
import { getDomain } from 'tldts';
import { pageExtractionTask } from '../../analysis/page-extraction';
import type { Dependencies } from '../../infrastructure/dependencies';
import {
  HttpClientError,
  parseRetryAfter,
  type HttpClient,
  type HttpClientErrorCode,
  type HttpResponse,
} from '../../infrastructure/http-client';
import type { RateLimit } from '../../infrastructure/rate-limiter';
import { WorkerTaskError } from '../../infrastructure/worker-pool';

export type ListingResult =
  | { status: 'extracted'; listing: ExtractedListing; isBestOffer: boolean; finalUrl: string }
  | {
      status: 'failed';
      errorCode: LinkErrorCode;
      retryAfterSeconds: number | null;
      /** Where the link led before it failed, in order. */
      redirectUrls: string[];
    };

export type ListingDependencies = Pick<
  Dependencies,
  'httpClient' | 'workerPools' | 'rateLimiter' | 'clock'
>;

export const HOST_RATE_LIMIT: RateLimit = { name: 'link_host', maxCount: 120, windowSeconds: 60 };
/** Counted apart, so that the research of a large import cannot block a user who waits for a link. */
export const RESEARCH_HOST_RATE_LIMIT: RateLimit = { ...HOST_RATE_LIMIT, name: 'research_host' };

const CACHE_OPTIONS = { max: 2000, ttl: 5 * 60 * 1000 };
const BLOCKED_STATUSES = [401, 403, 406, 418, 429, 451, 503];
const NOT_FOUND_STATUSES = [404, 410];
const ERROR_CODES: Record<HttpClientErrorCode, LinkErrorCode> = {
  not_allowed: 'link_not_allowed',
  timeout: 'link_timeout',
  too_large: 'link_too_large',
  too_many_redirects: 'link_unreachable',
  unreachable: 'link_unreachable',
};

/** One cache for each client, so that a result is reused only under the policy that allowed it. */
const cachesByClient = new WeakMap<HttpClient, LRUCache<string, ListingResult>>();

function createFailure(
  errorCode: LinkErrorCode,
  retryAfterSeconds: number | null = null,
): ListingResult {
  return { status: 'failed', errorCode, retryAfterSeconds, redirectUrls: [] };
}

async function extractResponse(
  { workerPools, clock }: ListingDependencies,
  response: HttpResponse,
): Promise<ListingResult> {
  if (NOT_FOUND_STATUSES.includes(response.status)) return createFailure('link_not_found');
  if (response.status >= 300) {
    const isBlocked = BLOCKED_STATUSES.includes(response.status);
    const errorCode = isBlocked ? 'link_blocked' : 'link_unreachable';
    return createFailure(errorCode, parseRetryAfter(response, clock.now()));
  }
  const contentType = response.headers.get('content-type') ?? 'text/html';
  if (!/html/i.test(contentType)) return createFailure('link_not_a_product');

  const extraction = await workerPools.run(pageExtractionTask, {
    bytes: response.body,
    url: response.url,
    charset: /charset=["']?([\w-]+)/i.exec(contentType)?.[1],
    today: toUtcCalendarDate(clock.now()),
  });
  return extraction.status === 'failed'
    ? createFailure(extraction.errorCode)
    : { ...extraction, finalUrl: response.url };
}

async function fetchUncachedListing(
  dependencies: ListingDependencies,
  url: URL,
  hostRateLimit: RateLimit,
  onRedirect: (url: string) => void,
): Promise<ListingResult> {
  const host = getDomain(url.hostname, { allowPrivateDomains: true }) ?? url.host;
  const retryAfterSeconds = await dependencies.rateLimiter.consume(hostRateLimit, host);
  if (retryAfterSeconds !== null) return createFailure('link_timeout', retryAfterSeconds);

  try {
    const accept = 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.5';
    return await extractResponse(
      dependencies,
      await dependencies.httpClient.get(url.href, { accept, onRedirect }),
    );
  } catch (error) {
    if (error instanceof HttpClientError) return createFailure(ERROR_CODES[error.code]);
    if (error instanceof WorkerTaskError) return createFailure('link_timeout');
    throw error;
  }
}

/**
 * Fetches a page and extracts its listing. A page that cannot be read is a result, not an error.
 * The rate limiter takes its own database connection, so call this outside a transaction.
 */
export async function fetchListing(
  dependencies: ListingDependencies,
  urlText: string,
  hostRateLimit = HOST_RATE_LIMIT,
): Promise<ListingResult> {
  const url = URL.parse(urlText);
  if (!url) return createFailure('link_not_allowed');
  url.hash = '';

  const cache = cachesByClient.get(dependencies.httpClient) ?? new LRUCache(CACHE_OPTIONS);
  cachesByClient.set(dependencies.httpClient, cache);
  const cachedResult = cache.get(url.href);
  if (cachedResult) return cachedResult;

  const redirectUrls: string[] = [];
  const result = await fetchUncachedListing(dependencies, url, hostRateLimit, (redirectUrl) =>
    redirectUrls.push(redirectUrl),
  );
  // Failures are not cached, so that a retry reaches the site.
  if (result.status === 'failed') return { ...result, redirectUrls };
  cache.set(url.href, result);
  return result;
}
