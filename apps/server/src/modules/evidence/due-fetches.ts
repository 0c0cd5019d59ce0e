import { and, eq } from 'drizzle-orm';
import { describePiece } from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import { hasListedSites, hasSitePagesToFetch } from '../market-index';
import type { PieceRow } from '../pieces/tables';
import { listResearchStates } from './source-queries';
import { getLinkUrlHash } from './source-rows';
import { sources, type ResearchState } from './tables';

/** Under a day, so that each daily refresh reads the link again. */
const MAX_LINK_AGE_MS = 20 * 60 * 60 * 1000;

/** At least one of the two flags is set. */
export interface DueFetch {
  piece: PieceRow;
  hasLink: boolean;
  hasSitePages: boolean;
}

async function isLinkFetchDue(
  executor: Executor,
  piece: PieceRow,
  state: ResearchState | undefined,
  fetchedBefore: Date,
): Promise<boolean> {
  const urlHash = getLinkUrlHash(piece);
  if (urlHash === null) return false;
  if (state?.linkUrlHash !== urlHash || state.linkFetchedAt === null) return true;
  if (state.linkFetchedAt > fetchedBefore) return false;

  // A completed sale is final. The page can later show another item or a new offer.
  const saleCount = await executor.$count(
    sources,
    and(eq(sources.pieceId, piece.id), eq(sources.urlHash, urlHash), eq(sources.priceType, 'sold')),
  );
  return saleCount === 0;
}

/** The first `maxCount` of `pieces` that have a page to fetch, in the same order. */
export async function listDueFetches(
  executor: Executor,
  pieces: readonly PieceRow[],
  now: Date,
  { maxLinkAgeMs = MAX_LINK_AGE_MS, maxCount = Infinity } = {},
): Promise<DueFetch[]> {
  const fetchedBefore = new Date(now.getTime() - maxLinkAgeMs);
  const linkedIds = pieces.filter((piece) => piece.sourceUrl !== null).map((piece) => piece.id);
  const statesByPieceId = await listResearchStates(executor, linkedIds);
  const hasSites = await hasListedSites(executor);

  const dueFetches: DueFetch[] = [];
  for (const piece of pieces) {
    const state = statesByPieceId.get(piece.id);
    const hasLink = await isLinkFetchDue(executor, piece, state, fetchedBefore);
    const hasSitePages =
      hasSites &&
      piece.status !== 'pending_identification' &&
      (await hasSitePagesToFetch(executor, describePiece(piece), now));
    if (hasLink || hasSitePages) dueFetches.push({ piece, hasLink, hasSitePages });
    if (dueFetches.length === maxCount) break;
  }
  return dueFetches;
}
