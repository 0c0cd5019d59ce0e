import { randomUUID } from 'node:crypto';
import { hashUrl } from '../market-index';
import type { PieceRow } from '../pieces/tables';
import type { SourceRow } from './tables';

type RequiredColumns = Pick<SourceRow, 'pieceId' | 'url' | 'origin' | 'status' | 'createdAt'>;

/** A new row whose derived columns are blank until the piece's evidence is refreshed. */
export function createSourceRow(columns: RequiredColumns & Partial<SourceRow>): SourceRow {
  return {
    id: randomUUID(),
    urlHash: hashUrl(columns.url),
    observedAt: columns.createdAt,
    isPieceLink: false,
    listingId: null,
    submitted: {},
    extracted: null,
    redirectUrl: null,
    isBestOffer: false,
    extractionErrorCode: null,
    approval: null,
    rejectionReason: null,
    revision: 0,
    title: '',
    priceCents: null,
    currency: 'USD',
    priceUsdCents: null,
    exchangeRate: null,
    priceType: 'unknown',
    priceConfirmed: false,
    priceDate: null,
    match: 'similar',
    matchedProduct: null,
    matchReason: null,
    size: null,
    isOtherSize: false,
    condition: null,
    ...columns,
  };
}

export function isIndexSource(row: SourceRow): boolean {
  return row.origin === 'research' && !row.isPieceLink;
}

/** Identifies the listing, whichever link led to it. */
export function getPageUrlHash({ urlHash, redirectUrl }: SourceRow): string {
  return redirectUrl === null ? urlHash : hashUrl(redirectUrl);
}

/** The hashes of the source's link and of the page that it led to. */
export function listUrlHashes(row: SourceRow): string[] {
  return [row.urlHash, getPageUrlHash(row)];
}

/** Null without a usable link: the form's pattern accepts some that `URL` rejects. */
export function getLinkUrlHash({ sourceUrl }: PieceRow): string | null {
  return sourceUrl !== null && URL.canParse(sourceUrl) ? hashUrl(sourceUrl) : null;
}
