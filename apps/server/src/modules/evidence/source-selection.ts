import { isDeepStrictEqual } from 'node:util';
import { toUtcCalendarDate } from '@worthrobe/valuation';
import {
  buildSearchQuery,
  describePiece,
  extractFeatures,
  type ProductDescription,
} from '../../analysis/product-matching';
import { selectListings, type IndexReader, type SelectedListing } from '../market-index';
import type { PieceRow } from '../pieces/tables';
import { getCalendarDateInTimeZone } from '../users/time-zones';
import type { UserWrite } from '../users/user-write';
import { rejectDuplicateSources } from './duplicate-sources';
import { deriveMatch, describeListing } from './source-match';
import { derivePrice } from './source-price';
import { createSourceRow, getLinkUrlHash, isIndexSource, listUrlHashes } from './source-rows';
import type { ResearchState, SourceRow } from './tables';

/** A piece with what earlier research stored for it. */
export interface StoredResearch {
  piece: PieceRow;
  /** Oldest first. */
  storedRows: readonly SourceRow[];
  state: ResearchState | undefined;
}

/** Derives the columns of a submitted source or of the piece's own link. */
export function deriveSourceRow(
  { user, now }: UserWrite,
  row: SourceRow,
  product: ProductDescription,
): SourceRow {
  const { title, size = null, condition = null } = describeListing(row);
  const dates = {
    observedDate: getCalendarDateInTimeZone(row.observedAt, user.timeZone),
    today: getCalendarDateInTimeZone(now, user.timeZone),
  };
  const matchedRow = { ...row, ...deriveMatch(row, product), matchedProduct: product };
  return { ...matchedRow, title, size, condition, ...derivePrice(matchedRow, dates) };
}

function getListingColumns(listing: SelectedListing): Partial<SourceRow> & Pick<SourceRow, 'url'> {
  return {
    listingId: listing.listingId,
    url: listing.url,
    observedAt: listing.observedAt,
    title: listing.title,
    priceCents: listing.priceCents,
    currency: listing.currency,
    priceType: listing.priceType,
    priceConfirmed: listing.priceConfirmed,
    priceDate: listing.priceDate,
    match: listing.match,
    matchReason: listing.match === 'exact' ? null : listing.matchReason,
    size: listing.size,
    isOtherSize: listing.isOtherSize,
    condition: listing.condition,
  };
}

/** The piece's submitted sources and own link, then the market index's current selection. */
export async function selectSourceRows(
  write: UserWrite,
  indexReader: IndexReader,
  { piece, storedRows, state }: StoredResearch,
  today: string,
): Promise<SourceRow[]> {
  const product = describePiece(piece);
  const linkUrlHash = getLinkUrlHash(piece);
  const ownRows = rejectDuplicateSources(
    storedRows
      .filter((row) => (row.isPieceLink ? row.urlHash === linkUrlHash : !isIndexSource(row)))
      .map((row) => deriveSourceRow(write, row, product)),
  );
  if (piece.status === 'pending_identification') return ownRows;

  const utcToday = toUtcCalendarDate(write.now);
  const listings = await selectListings(indexReader, product, {
    // An undated listing takes the UTC date, which can be the owner's tomorrow.
    today: today > utcToday ? today : utcToday,
    similarListingIds: state?.similarListingIds,
    // An unread link must not displace the price that the index holds for the same page.
    excludedUrlHashes: ownRows.filter((row) => row.priceCents !== null).flatMap(listUrlHashes),
  });
  const indexRows = listings.map((listing): SourceRow => {
    const columns = getListingColumns(listing);
    const storedRow = storedRows.find(
      (row) => isIndexSource(row) && row.listingId === listing.listingId,
    );
    if (storedRow) return { ...storedRow, ...columns };
    return createSourceRow({
      ...columns,
      pieceId: piece.id,
      origin: 'research',
      status: 'active',
      createdAt: write.now,
    });
  });
  return [...ownRows, ...indexRows];
}

/** The columns of the research state that no longer fit the piece. */
export function deriveStateChanges({ piece, state }: StoredResearch): Partial<ResearchState> {
  // The earlier link's source is dropped, so restoring that link must fetch it again.
  const hasLinkChanged =
    Boolean(state?.linkUrlHash) && state?.linkUrlHash !== getLinkUrlHash(piece);
  const linkChanges = hasLinkChanged ? { linkUrlHash: null, linkFetchedAt: null } : {};
  if (piece.status === 'pending_identification') return linkChanges;

  const productKeys = buildSearchQuery(extractFeatures(describePiece(piece))).identityKeys;
  return isDeepStrictEqual(productKeys, state?.productKeys)
    ? linkChanges
    : { ...linkChanges, productKeys };
}
