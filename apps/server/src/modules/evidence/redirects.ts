import { httpUrlSchema } from '@worthrobe/contract';
import { suggestFromUrl } from '../../analysis/page-extraction';
import type { ListingResult } from '../link-import/fetch-listing';
import { isMarketplaceItemUrl } from '../market-index';

/** More than "sign-in" or "access-denied" has. */
const MIN_NAME_WORD_COUNT = 3;
const ITEM_NUMBER_PATTERN = /\d{5}/;

function getSiteHost(url: string): string {
  return new URL(url).host.replace(/^(?:www|m)\./, '');
}

/** A sign-in page or a challenge stands in for many listings, so its URL identifies none. */
function isListingUrl(url: string): boolean {
  const { name, styleCode } = suggestFromUrl(url);
  return (
    isMarketplaceItemUrl(url) ||
    ITEM_NUMBER_PATTERN.test(new URL(url).pathname) ||
    styleCode !== null ||
    (name?.split(' ').length ?? 0) >= MIN_NAME_WORD_COUNT
  );
}

/** A site that refuses the server can redirect it further, so only its first URL is considered. */
function findUnreadListingUrl(url: string, redirectUrls: readonly string[]): string | undefined {
  const urls = [url, ...redirectUrls.filter((target) => httpUrlSchema.safeParse(target).success)];
  const hosts = urls.map(getSiteHost);
  return urls.find(
    (target, index) => index > 0 && hosts[index] !== hosts[index - 1] && isListingUrl(target),
  );
}

/** The listing on another site that `url` led to, as a short link does; else null. */
export function findRedirectUrl(url: string, result: ListingResult): string | null {
  const targetUrl =
    result.status === 'extracted'
      ? result.finalUrl
      : findUnreadListingUrl(url, result.redirectUrls);
  // A site can send all of its ended listings to one page, so a redirect within it identifies none.
  return targetUrl === undefined || getSiteHost(targetUrl) === getSiteHost(url) ? null : targetUrl;
}
