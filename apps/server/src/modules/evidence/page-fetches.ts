import type { Dependencies } from '../../infrastructure/dependencies';
import { enqueueJob } from '../../infrastructure/job-queue';
import {
  fetchListing,
  RESEARCH_HOST_RATE_LIMIT,
  type ListingResult,
} from '../link-import/fetch-listing';
import { hashUrl } from '../market-index';
import type { PieceRow } from '../pieces/tables';
import { beginUserWrite, type UserWrite } from '../users/user-write';
import { refreshChangedEvidence, refreshEvidence } from './evidence-refresh';
import { shareListing, unshareListing } from './index-sharing';
import { extractSourceJob } from './jobs';
import { findRedirectUrl } from './redirects';
import {
  findPieceSource,
  findResearchState,
  listOwnedPieces,
  listSourceRows,
  saveResearchState,
  updateSourceRow,
} from './source-queries';
import { createSourceRow, getPageUrlHash, isIndexSource } from './source-rows';
import { sources, type SourceRow } from './tables';

/** Runs nothing for a user who was deleted after the job was enqueued. */
export async function runOwnerWrite(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  ownerId: string,
  action: (write: UserWrite) => Promise<void>,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const write = await beginUserWrite(transaction, ownerId, clock.now());
    if (write) await action(write);
  });
}

/** When our own limit on requests to the host deferred the fetch, the time to repeat it. */
function getDeferralTime(result: ListingResult, now: Date): Date | null {
  if (result.status === 'extracted' || result.errorCode !== 'link_timeout') return null;
  if (result.retryAfterSeconds === null) return null;
  return new Date(now.getTime() + result.retryAfterSeconds * 1000);
}

function getResultColumns(url: string, result: ListingResult): Partial<SourceRow> {
  const redirectUrl = findRedirectUrl(url, result);
  return result.status === 'extracted'
    ? { redirectUrl, extracted: result.listing, isBestOffer: result.isBestOffer }
    : { redirectUrl, extractionErrorCode: result.errorCode };
}

export async function extractSource(
  dependencies: Dependencies,
  payload: { ownerId: string; sourceId: string },
): Promise<void> {
  const { database, clock } = dependencies;
  const submission = await findPieceSource(database, payload.sourceId);
  if (submission === null) return;

  const result = await fetchListing(dependencies, submission.source.url);
  const runAt = getDeferralTime(result, clock.now());
  if (runAt) return enqueueJob(database, extractSourceJob, payload, { runAt });

  await runOwnerWrite(dependencies, payload.ownerId, async (write) => {
    const current = await findPieceSource(write.transaction, payload.sourceId);
    if (current === null) return;
    const { source, piece } = current;
    const columns = getResultColumns(source.url, result);
    await updateSourceRow(write.transaction, source.id, columns);

    // A moderator can decide before the page has been read.
    const { approval } = source;
    const readSource = { ...source, ...columns };
    if (getPageUrlHash(readSource) !== getPageUrlHash(source)) await unshareListing(write, source);
    if (approval) await shareListing(write, { ...readSource, approval });
    await refreshEvidence(write, piece);
  });
}

/** A failed fetch, or a page that has lost its price, never erases or re-dates a price. */
async function storeLinkResult(
  { transaction, now }: UserWrite,
  { pieceId, url }: { pieceId: string; url: string },
  result: ListingResult,
): Promise<void> {
  const urlHash = hashUrl(url);
  const isFirstFetch = (await findResearchState(transaction, pieceId))?.linkUrlHash !== urlHash;
  await saveResearchState(transaction, pieceId, { linkUrlHash: urlHash, linkFetchedAt: now });

  const storedRow = (await listSourceRows(transaction, [pieceId])).find(
    (row) => row.urlHash === urlHash && !isIndexSource(row),
  );
  const linkColumns = { pieceId, url, isPieceLink: true, createdAt: now };
  if (result.status === 'failed') {
    // After the first fetch, a missing row means that the owner withdrew it.
    if (storedRow || !isFirstFetch) return;
    await transaction.insert(sources).values(
      createSourceRow({
        ...linkColumns,
        origin: 'user',
        status: 'pending',
        ...getResultColumns(url, result),
      }),
    );
    return;
  }

  const columns = {
    origin: 'research',
    status: 'active',
    ...getResultColumns(url, result),
    extractionErrorCode: null,
    observedAt: now,
  } as const;
  if (!storedRow) {
    await transaction.insert(sources).values(createSourceRow({ ...linkColumns, ...columns }));
    return;
  }
  const hasLostPrice = result.listing.priceCents === null && storedRow.priceCents !== null;
  if (storedRow.isPieceLink && !hasLostPrice) {
    await updateSourceRow(transaction, storedRow.id, columns);
  }
}

/** Returns the time to call it again when the fetch was deferred. */
export async function fetchPieceLink(
  dependencies: Dependencies,
  piece: PieceRow,
): Promise<Date | null> {
  const { id: pieceId, ownerId, sourceUrl: url } = piece;
  if (url === null) return null;

  const result = await fetchListing(dependencies, url, RESEARCH_HOST_RATE_LIMIT);
  const runAt = getDeferralTime(result, dependencies.clock.now());
  if (runAt) return runAt;

  await runOwnerWrite(dependencies, ownerId, async (write) => {
    const [currentPiece] = await listOwnedPieces(write.transaction, ownerId, [pieceId]);
    if (currentPiece?.sourceUrl !== url) return;
    await storeLinkResult(write, { pieceId, url }, result);
    await refreshChangedEvidence(write, [currentPiece]);
  });
  return null;
}
