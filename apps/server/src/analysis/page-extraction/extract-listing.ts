import { LIMITS, type ExtractedListing } from '@worthrobe/contract';
import { decodeBuffer } from 'encoding-sniffer';
import { findHeading } from './heading';
import { detectListingState } from './listing-state';
import { readPageMarkup } from './markup/page-markup';
import { findPageError, type PageErrorCode } from './page-kind';
import { parsePage } from './parse-page';
import { selectPrice } from './price/select-price';
import { extractAttributes } from './product-attributes';
import { findSiteRule } from './site-rules';
import { selectTitle } from './title';

export interface PageInput {
  bytes: Uint8Array;
  url: string;
  /** From the Content-Type header. */
  charset?: string;
  /** `YYYY-MM-DD`; completes a sale date that has no year. */
  today: string;
}

export type PageExtraction =
  | {
      status: 'extracted';
      listing: ExtractedListing;
      /** The item sold for an undisclosed offer, so the price is only its ask. */
      isBestOffer: boolean;
    }
  | { status: 'failed'; errorCode: PageErrorCode };

/** PostgreSQL stores neither NUL nor an unpaired surrogate, and JSON escapes can produce both. */
function removeUnstorableText(listing: ExtractedListing): ExtractedListing {
  const entries = Object.entries(listing).map(([field, value]) => [
    field,
    typeof value === 'string' ? value.replace(/[\p{Cc}\p{Cs}]/gu, '') : value,
  ]);
  return Object.fromEntries(entries) as ExtractedListing;
}

export function extractListing({ bytes, url, charset, today }: PageInput): PageExtraction {
  const html = decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  const page = parsePage(html, new URL(url));
  const markup = readPageMarkup(page);
  const siteRule = findSiteRule(page.url);
  const context = { page, markup, siteRule, heading: findHeading(page, markup, siteRule) };

  const price = selectPrice(context);
  const errorCode = findPageError(context, price);
  const title = selectTitle(context).slice(0, LIMITS.maxSourceTitleLength);
  if (errorCode !== undefined || title === '') {
    return { status: 'failed', errorCode: errorCode ?? 'link_not_a_product' };
  }

  const { state, saleDate, isPriceProvisional } = detectListingState(context, price, today);
  const listing = removeUnstorableText({
    title,
    ...extractAttributes(context, title),
    priceCents: price?.cents ?? null,
    currency: price?.currency ?? null,
    priceConfirmed: price?.isConfirmed === true && !isPriceProvisional,
    state,
    saleDate,
  });
  return { status: 'extracted', listing, isBestOffer: state === 'sold' && isPriceProvisional };
}
