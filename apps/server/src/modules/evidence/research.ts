import { setTimeout } from 'node:timers/promises';
import type { Evidence } from '@worthrobe/contract';
import { describePiece } from '../../analysis/product-matching';
import { splitIntoBatches, type Executor } from '../../infrastructure/database';
import type { Dependencies } from '../../infrastructure/dependencies';
import {
  BACKGROUND_PRIORITY,
  enqueueJob,
  type EnqueueOptions,
} from '../../infrastructure/job-queue';
import { writeDailySnapshot } from '../history/snapshots';
import { fetchListing, RESEARCH_HOST_RATE_LIMIT } from '../link-import/fetch-listing';
import { fetchSitePages } from '../market-index';
import { getOwnedPiece } from '../pieces/queries';
import type { PieceRow } from '../pieces/tables';
import { runUserWrite } from '../users/user-write';
import { listDueFetches, type DueFetch } from './due-fetches';
import { refreshChangedEvidence, refreshEvidence } from './evidence-refresh';
import { fetchPiecePagesJob } from './jobs';
import { fetchPieceLink, runOwnerWrite } from './page-fetches';
import { listOwnedPieces } from './source-queries';

/** Leaves half of the app's 10 s timeout for the queries and the network. */
const FETCH_DEADLINE_MS = 5000;
const MAX_LINK_AGE_ON_REQUEST_MS = 5 * 60 * 1000;
/** A transaction holds the owner's lock, so their own writes wait for at most this many pieces. */
export const PIECES_PER_TRANSACTION = 50;
const BACKOFF_UNIT_MS = 60_000;
const MAX_BACKOFF_EXPONENT = 6;

function enqueuePageFetch(
  executor: Executor,
  { id: pieceId, ownerId }: PieceRow,
  { deferralCount = 0, ...options }: EnqueueOptions & { deferralCount?: number } = {},
): Promise<void> {
  const jobKey = `${fetchPiecePagesJob.name}:${pieceId}`;
  return enqueueJob(
    executor,
    fetchPiecePagesJob,
    { ownerId, pieceId, deferralCount },
    { ...options, jobKey },
  );
}

/** Spreads the retries, or every link of a large import would retry in each rate limit window. */
function addBackoff(retryAt: Date, deferralCount: number): Date {
  const maxDelayMs = (2 ** Math.min(deferralCount, MAX_BACKOFF_EXPONENT) - 1) * BACKOFF_UNIT_MS;
  return new Date(retryAt.getTime() + Math.random() * maxDelayMs);
}

/** Resolves to false when a host's request limit or crawl delay left pages for a later job. */
export async function fetchPages(
  dependencies: Dependencies,
  { piece, hasLink, hasSitePages }: DueFetch,
  deferralCount = 0,
): Promise<boolean> {
  const linkRetryAt = hasLink ? await fetchPieceLink(dependencies, piece) : null;
  const siteResult = hasSitePages
    ? await fetchSitePages(
        {
          ...dependencies,
          fetchListing: (url) => fetchListing(dependencies, url, RESEARCH_HOST_RATE_LIMIT),
        },
        describePiece(piece),
      )
    : null;

  const runAt = linkRetryAt ? addBackoff(linkRetryAt, deferralCount) : siteResult?.retryAt;
  if (!runAt) return true;
  await enqueuePageFetch(dependencies.database, piece, {
    runAt,
    priority: BACKGROUND_PRIORITY,
    deferralCount: deferralCount + Number(linkRetryAt !== null),
  });
  return false;
}

/** Researches pieces from the market index and enqueues their page fetches. Writes no snapshot. */
export async function researchPieces(
  dependencies: Dependencies,
  ownerId: string,
  pieceIds: readonly string[],
): Promise<void> {
  const priority = pieceIds.length > 1 ? BACKGROUND_PRIORITY : 0;
  for (const batch of splitIntoBatches(pieceIds, PIECES_PER_TRANSACTION)) {
    await runOwnerWrite(dependencies, ownerId, async (write) => {
      const { transaction, now } = write;
      const pieces = await listOwnedPieces(transaction, ownerId, batch);
      await refreshChangedEvidence(write, pieces);
      for (const { piece } of await listDueFetches(transaction, pieces, now)) {
        await enqueuePageFetch(transaction, piece, { priority });
      }
    });
  }
}

/** Researches pieces from the market index, in one transaction. Fetches no page. */
export function researchWithoutFetches(
  dependencies: Dependencies,
  ownerId: string,
  pieceIds: readonly string[],
): Promise<void> {
  return runOwnerWrite(dependencies, ownerId, async (write) =>
    refreshChangedEvidence(write, await listOwnedPieces(write.transaction, ownerId, pieceIds)),
  );
}

/** Researches one piece and waits for its page fetches. Writes no snapshot. */
export async function researchPieceWithFetches(
  dependencies: Dependencies,
  { ownerId, pieceId, deferralCount }: { ownerId: string; pieceId: string; deferralCount?: number },
): Promise<void> {
  const { database, clock } = dependencies;
  const pieces = await listOwnedPieces(database, ownerId, [pieceId]);
  if (pieces.length === 0) return;

  const [dueFetch] = await listDueFetches(database, pieces, clock.now());
  if (dueFetch) await fetchPages(dependencies, dueFetch, deferralCount);
  await researchWithoutFetches(dependencies, ownerId, [pieceId]);
}

/** Resolves to false when the fetches fail, are deferred or outlast the deadline. They are not cancelled. */
function fetchPagesWithinDeadline(
  dependencies: Dependencies,
  dueFetch: DueFetch,
): Promise<boolean> {
  const completion = fetchPages(dependencies, dueFetch).catch((error: unknown) => {
    dependencies.logger.error({ error, pieceId: dueFetch.piece.id }, 'Research fetch failed');
    return false;
  });
  return Promise.race([completion, setTimeout(FETCH_DEADLINE_MS, false, { ref: false })]);
}

/** The owner's Refresh: responds within the app's timeout and writes the day's first snapshot. */
export async function researchPieceOnRequest(
  dependencies: Dependencies,
  { ownerId, pieceId }: { ownerId: string; pieceId: string },
): Promise<Evidence & { isFetching: boolean }> {
  const { database, clock } = dependencies;
  const piece = await getOwnedPiece(database, ownerId, pieceId);
  const [dueFetch] = await listDueFetches(database, [piece], clock.now(), {
    maxLinkAgeMs: MAX_LINK_AGE_ON_REQUEST_MS,
  });
  const isFetching = dueFetch ? !(await fetchPagesWithinDeadline(dependencies, dueFetch)) : false;

  const evidence = await runUserWrite(dependencies, ownerId, async (write) => {
    const currentPiece = await getOwnedPiece(write.transaction, ownerId, pieceId);
    if (isFetching) await enqueuePageFetch(write.transaction, currentPiece);
    return refreshEvidence(write, currentPiece);
  });
  await writeDailySnapshot(database, piece.closetId, clock.now());
  return { ...evidence, isFetching };
}
