import { isDeepStrictEqual } from 'node:util';
import type { Estimate, Evidence } from '@worthrobe/contract';
import { computeEstimate, toUtcCalendarDate } from '@worthrobe/valuation';
import { inArray } from 'drizzle-orm';
import {
  buildSearchQuery,
  describePiece,
  extractFeatures,
  getIdentityHint,
  type ProductDescription,
} from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import { loadRateLookup } from '../exchange-rates/queries';
import { selectListings, type SelectedListing } from '../market-index';
import { updatePieceRow } from '../pieces/queries';
import type { PieceRow } from '../pieces/tables';
import { getCalendarDateInTimeZone } from '../users/time-zones';
import type { UserWrite } from '../users/user-write';
import { rejectDuplicateSources } from './duplicate-sources';
import { deriveMatch, describeListing } from './source-match';
import { convertPrice, derivePrice } from './source-price';
import {
  findResearchState,
  listSourceRows,
  saveResearchState,
  toSource,
  updateSourceRow,
} from './source-queries';
import { createSourceRow, getLinkUrlHash, isIndexSource, listUrlHashes } from './source-rows';
import { sources, type SourceRow } from './tables';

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
async function selectSourceRows(
  write: UserWrite,
  piece: PieceRow,
  storedRows: readonly SourceRow[],
  today: string,
): Promise<SourceRow[]> {
  const product = describePiece(piece);
  const linkUrlHash = getLinkUrlHash(piece);
  const ownRows = rejectDuplicateSources(
    storedRows
      .filter((row) => (row.isPieceLink ? row.urlHash === linkUrlHash : !isIndexSource(row)))
      .map((row) => deriveSourceRow(write, row, product)),
  );

  const state = await findResearchState(write.transaction, piece.id);
  if (state?.linkUrlHash && state.linkUrlHash !== linkUrlHash) {
    // The earlier link's source is dropped here, so restoring that link must fetch it again.
    await saveResearchState(write.transaction, piece.id, {
      linkUrlHash: null,
      linkFetchedAt: null,
    });
  }
  if (piece.status === 'pending_identification') return ownRows;

  const productKeys = buildSearchQuery(extractFeatures(product)).identityKeys;
  if (!isDeepStrictEqual(productKeys, state?.productKeys)) {
    await saveResearchState(write.transaction, piece.id, { productKeys });
  }

  const utcToday = toUtcCalendarDate(write.now);
  const listings = await selectListings(write.transaction, product, {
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

/** Returns whether any row was written. */
async function saveSourceRows(
  executor: Executor,
  storedRows: readonly SourceRow[],
  nextRows: readonly SourceRow[],
): Promise<boolean> {
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const removedIds = [...storedById.keys()].filter((id) => !nextRows.some((row) => row.id === id));
  const addedRows = nextRows.filter((row) => !storedById.has(row.id));
  const changedRows = nextRows.filter(
    (row) => !isDeepStrictEqual(row, storedById.get(row.id) ?? row),
  );

  if (removedIds.length > 0) await executor.delete(sources).where(inArray(sources.id, removedIds));
  if (addedRows.length > 0) await executor.insert(sources).values(addedRows);
  for (const row of changedRows) await updateSourceRow(executor, row.id, row);
  return removedIds.length + addedRows.length + changedRows.length > 0;
}

function computePieceEstimate(piece: PieceRow, rows: readonly SourceRow[], now: Date): Estimate {
  const estimate = computeEstimate(rows, now.toISOString());
  const needsHint = estimate.exactCount === 0 && piece.status !== 'pending_identification';
  const identityHint = needsHint ? getIdentityHint(describePiece(piece)) : null;
  return identityHint === null ? estimate : { ...estimate, identityHint };
}

/**
 * Selects the piece's sources again, recomputes its estimate and marks it for the next sync.
 * With `skipsUnchanged`, a piece whose evidence is the same is not written.
 */
export async function refreshEvidence(
  write: UserWrite,
  piece: PieceRow,
  { skipsUnchanged = false } = {},
): Promise<Evidence> {
  const { transaction, user, now } = write;
  const today = getCalendarDateInTimeZone(now, user.timeZone);
  const storedRows = await listSourceRows(transaction, [piece.id]);
  const selectedRows = await selectSourceRows(write, piece, storedRows, today);
  const getRate = await loadRateLookup(
    transaction,
    selectedRows.map(({ currency }) => ({ currency, date: today })),
  );
  const rows = selectedRows.map((row) => ({ ...row, ...convertPrice(row, getRate, today) }));

  const haveSourcesChanged = await saveSourceRows(transaction, storedRows, rows);
  const estimate = computePieceEstimate(piece, rows, now);
  const isUnchanged =
    !haveSourcesChanged &&
    isDeepStrictEqual({ ...piece.estimate, computedAt: estimate.computedAt }, estimate);
  if (skipsUnchanged && isUnchanged)
    return { sources: rows.map(toSource), estimate: piece.estimate };

  await updatePieceRow(write, piece.id, { estimate });
  return { sources: rows.map(toSource), estimate };
}
